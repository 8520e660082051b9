import type { Application } from '@garaa/domain/applications/application';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { CardSkeleton } from '../../../components/CardSkeleton';
import { Divider } from '../../../components/Divider';
import { CvSections } from '../../../components/profile/CvSections';
import { QueryContent } from '../../../components/QueryContent';
import { ScrollContent } from '../../../components/ScrollContent';
import { getUserSubtitle } from '../../../i18n/profileText';
import { useApplicantDetails } from '../../../queries/applications/applicants';
import { AccessEnded } from './AccessEnded';
import { ApplicantContact } from './ApplicantContact';
import { ApplicantIdentity } from './ApplicantIdentity';
import { ApplicantTags } from './ApplicantTags';
import { InterviewDetails } from './InterviewDetails';
import { ProgressCard } from './ProgressCard';

/** Mounting this opens the application; unmounting it drops the applicant's details from memory. */
export function ApplicantProfile({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const { query, isDenied } = useApplicantDetails(application.id);
  const subtitle = query.data ? getUserSubtitle(query.data) : application.applicantHeadline;

  if (isDenied) {
    return (
      <ScrollContent onRefresh={query.refetch}>
        <AccessEnded application={application} reason="denied" />
      </ScrollContent>
    );
  }
  return (
    <ScrollContent onRefresh={query.refetch}>
      <Card gap="md">
        <ApplicantIdentity application={application} subtitle={subtitle} />
        <ApplicantTags application={application} />
        {application.interview && (
          <>
            <Divider />
            <InterviewDetails interview={application.interview} />
          </>
        )}
      </Card>
      <QueryContent isInline query={query} skeleton={<CardSkeleton count={3} />}>
        {(details) => (
          <>
            <ApplicantContact application={application} details={details} />
            {details.coverNote !== null && (
              <Card title={t('applications.detail.coverNote')}>
                <AppText variant="small" color="secondary" selectable>
                  {details.coverNote}
                </AppText>
              </Card>
            )}
            <CvSections entries={details.cvEntries} />
          </>
        )}
      </QueryContent>
      <ProgressCard application={application} />
    </ScrollContent>
  );
}
