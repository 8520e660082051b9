import type { Application } from '@garaa/domain/applications/application';
import { formatTime } from '@garaa/domain/common/dates';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getDisplayName } from '../../i18n/displayName';
import { formatRelativeDay } from '../../i18n/relativeTime';
import { useUpcomingInterviewsQuery } from '../../queries/applications/interviews';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Column } from '../Column';
import { ListGroup } from '../ListGroup';
import { ListRow } from '../ListRow';
import { Section } from '../Section';

const COLLAPSED_ROW_COUNT = 2;

function InterviewRow({ application }: { application: Application }): ReactElement {
  const navigation = useNavigation();
  const { id, applicant, vacancy, interview } = application;
  const name = getDisplayName(applicant);
  return (
    <ListRow
      title={name}
      subtitle={vacancy.title}
      leading={<Avatar name={name} mediaKey={applicant.avatarKey} size={40} />}
      trailing={
        interview && (
          <Column align="flex-end" gap="xxs">
            <AppText variant="subheading" color="primary">
              {formatTime(interview.startsAt)}
            </AppText>
            <AppText variant="caption" color="secondary">
              {formatRelativeDay(interview.startsAt)}
            </AppText>
          </Column>
        )
      }
      onPress={() => navigation.navigate('ApplicantDetail', { applicationId: id })}
    />
  );
}

/** A section of the console; nothing while no interview is scheduled. */
export function UpcomingInterviews({ companyId }: { companyId: string }): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: applications = [] } = useUpcomingInterviewsQuery(companyId);
  if (applications.length === 0) return null;

  const shown = isExpanded ? applications : applications.slice(0, COLLAPSED_ROW_COUNT);
  const toggleAction = {
    label: t(isExpanded ? 'applications.interview.collapse' : 'common.seeAll'),
    onPress: () => setIsExpanded(!isExpanded),
  };
  return (
    <Section
      title={t('applications.interview.upcoming')}
      action={applications.length > COLLAPSED_ROW_COUNT ? toggleAction : undefined}
    >
      <ListGroup>
        {shown.map((application) => (
          <InterviewRow key={application.id} application={application} />
        ))}
      </ListGroup>
    </Section>
  );
}
