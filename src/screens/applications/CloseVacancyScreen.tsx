import type { Vacancy } from '@garaa/domain/jobs/vacancy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryScreen } from '../../components/QueryScreen';
import type { RouteProps } from '../../navigation/types';
import { useApplicantCountsQuery } from '../../queries/applications/applicantCounts';
import { useVacancyQuery } from '../../queries/jobs/vacancies';
import { CloseVacancyForm } from './components/CloseVacancyForm';
import { MemberScreen } from './components/MemberScreen';

function CountedVacancy({ title, vacancy }: { title: string; vacancy: Vacancy }): ReactElement {
  const query = useApplicantCountsQuery(vacancy.companyId, vacancy.id);
  return (
    <QueryScreen title={title} query={query}>
      {(counts) => <CloseVacancyForm vacancy={vacancy} counts={counts} />}
    </QueryScreen>
  );
}

export function CloseVacancyScreen({ route }: RouteProps<'CloseVacancy'>): ReactElement {
  const { t } = useTranslation();
  const query = useVacancyQuery(route.params.vacancyId);
  const title = t('applications.close.title');
  return (
    <MemberScreen title={title} query={query}>
      {(vacancy) => <CountedVacancy title={title} vacancy={vacancy} />}
    </MemberScreen>
  );
}
