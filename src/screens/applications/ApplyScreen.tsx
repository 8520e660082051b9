import { getNextAttemptNumber, MAX_ATTEMPT_COUNT } from '@garaa/domain/applications/application';
import { isFinalStage } from '@garaa/domain/applications/stages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/QueryScreen';
import { useCurrentUser } from '../../context/CurrentUserContext';
import type { RouteProps } from '../../navigation/types';
import { useLatestApplication } from '../../queries/applications/ownApplications';
import { useVacancyQuery } from '../../queries/jobs/vacancies';
import { ApplicationSent } from './components/ApplicationSent';
import { ApplyForm } from './components/ApplyForm';
import { NoticeScreen } from './components/NoticeScreen';

export function ApplyScreen({ route }: RouteProps<'Apply'>): ReactElement {
  const { t } = useTranslation();
  const { vacancyId } = route.params;
  const { role } = useCurrentUser();
  const vacancyQuery = useVacancyQuery(vacancyId);
  const latestQuery = useLatestApplication(vacancyId);
  const latest = latestQuery.data ?? null;
  const attemptNumber = getNextAttemptNumber(latest);
  const title = t('applications.apply.title');

  // The listener decides, so a write that commits after its timeout still ends as success.
  if (latest && !isFinalStage(latest.stage)) return <ApplicationSent application={latest} />;
  if (role !== 'student') {
    return (
      <NoticeScreen
        screenTitle={title}
        icon="school-outline"
        title={t('applications.apply.studentsOnlyTitle')}
        message={t('applications.apply.studentsOnlyMessage')}
      />
    );
  }
  if (attemptNumber === null) {
    return (
      <NoticeScreen
        screenTitle={title}
        icon="file-check-outline"
        title={t('applications.apply.limitTitle')}
        message={t('applications.apply.limitMessage', { maxCount: MAX_ATTEMPT_COUNT })}
      />
    );
  }
  const query = latestQuery.data === undefined ? { ...latestQuery, data: undefined } : vacancyQuery;
  return (
    <QueryScreen title={title} query={query}>
      {(vacancy) => <ApplyForm vacancy={vacancy} attemptNumber={attemptNumber} />}
    </QueryScreen>
  );
}
