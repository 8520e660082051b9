import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { RouteProps } from '../../navigation/types';
import { useApplicationQuery } from '../../queries/applications/applicants';
import { MemberScreen } from './components/MemberScreen';
import { StageChangeForm } from './components/StageChangeForm';

export function StageChangeScreen({ route }: RouteProps<'StageChange'>): ReactElement {
  const { t } = useTranslation();
  const { applicationId, stage } = route.params;
  const query = useApplicationQuery(applicationId);
  return (
    <MemberScreen title={t('applications.stageChange.title')} query={query}>
      {(application) => <StageChangeForm application={application} preferredStage={stage} />}
    </MemberScreen>
  );
}
