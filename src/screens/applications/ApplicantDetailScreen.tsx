import { hasApplicantAccess, type Application } from '@garaa/domain/applications/application';
import { listNextStages } from '@garaa/domain/applications/stages';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { RouteProps } from '../../navigation/types';
import { useApplicationQuery } from '../../queries/applications/applicants';
import { AccessEnded } from './components/AccessEnded';
import { ApplicantHeader } from './components/ApplicantHeader';
import { ApplicantProfile } from './components/ApplicantProfile';
import { MemberScreen } from './components/MemberScreen';

export function ApplicantDetailScreen({
  route,
  navigation,
}: RouteProps<'ApplicantDetail'>): ReactElement {
  const { t } = useTranslation();
  const { applicationId } = route.params;
  const query = useApplicationQuery(applicationId);
  const [nowMs] = useState(Date.now);
  const title = t('applications.detail.title');

  function renderActions({ stage }: Application): ReactElement | null {
    if (listNextStages(stage, 'employer').length === 0) return null;
    return (
      <>
        <Button
          variant="secondary"
          color="red"
          label={t('applications.detail.reject')}
          onPress={() => navigation.navigate('StageChange', { applicationId, stage: 'rejected' })}
        />
        <Button
          flex
          label={t('applications.detail.advance')}
          onPress={() => navigation.navigate('StageChange', { applicationId })}
        />
      </>
    );
  }

  return (
    <MemberScreen title={title} query={query}>
      {(application) => (
        <Screen
          header={
            <ApplicantHeader
              application={application}
              canMessage={hasApplicantAccess(application, nowMs)}
            />
          }
          footer={renderActions(application)}
        >
          {hasApplicantAccess(application, nowMs) ? (
            <ApplicantProfile application={application} />
          ) : (
            <ScrollContent>
              <AccessEnded
                application={application}
                reason={application.stage === 'withdrawn' ? 'withdrawn' : 'expired'}
              />
            </ScrollContent>
          )}
        </Screen>
      )}
    </MemberScreen>
  );
}
