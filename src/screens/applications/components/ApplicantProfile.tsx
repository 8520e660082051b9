import type { Application } from '@garaa/domain/applications/application';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CardSkeleton } from '../../../components/CardSkeleton';
import { LinkedText } from '../../../components/LinkedText';
import { CvSections } from '../../../components/profile/CvSections';
import { QueryContent } from '../../../components/QueryContent';
import { ScrollContent } from '../../../components/ScrollContent';
import { getUserSubtitle } from '../../../i18n/profileText';
import { useApplicantDetails } from '../../../queries/applications/applicants';
import { AccessEnded } from './AccessEnded';
import { ApplicantContact } from './ApplicantContact';
import { ApplicantTags } from './ApplicantTags';
import { InterviewDetails } from './InterviewDetails';
import { ProgressCard } from './ProgressCard';

/** Mounting this opens the application; unmounting it drops the applicant's details from memory. */
export function ApplicantProfile({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const { query, isDenied } = useApplicantDetails(application.id);

  if (isDenied) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        <AccessEnded application={application} reason="denied" />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent onRefresh={query.refetch}>
      {application.interview && (
        <Card title={t('applications.interview.upcoming')}>
          <InterviewDetails interview={application.interview} />
        </Card>
      )}
      <QueryContent isInline query={query} skeleton={<CardSkeleton count={3} />}>
        {(details) => (
          <>
            <Card>
              <AppText variant="bodyStrong">{getUserSubtitle(details)}</AppText>
              <ApplicantTags application={application} />
            </Card>
            {details.coverNote !== null && (
              <Card title={t('applications.detail.coverNote')}>
                <LinkedText selectable variant="small" text={details.coverNote} />
              </Card>
            )}
            <CvSections entries={details.cvEntries} />
            <ApplicantContact phone={details.phone} email={details.email} />
          </>
        )}
      </QueryContent>
      <ProgressCard application={application} />
    </ScrollContent>
  );
}
