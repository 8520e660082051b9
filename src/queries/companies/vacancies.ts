import {
  reopenVacancyContract,
  saveVacancyContract,
  type ManagedVacancy,
} from '@garaa/domain/companies/vacancyInput';
import type { VacancyStatus } from '@garaa/domain/jobs/vacancy';
import { useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';
import {
  fetchCompanyVacancies,
  fetchVacancyCounts,
  type VacancyCounts,
} from '../../api/companies/vacancies';
import type { PageCursor } from '../../api/core/pages';
import { useServices } from '../../context/ServicesContext';
import { useCallableMutation, type CallableMutation } from '../core/useCallableMutation';
import { usePagedQuery } from '../core/usePagedQuery';
import { FEED_KEY } from '../feed/postCache';
import { VACANCIES_KEY } from '../jobs/vacancies';

export function useCompanyVacanciesQuery(
  companyId: string,
  status: VacancyStatus,
): UseInfiniteQueryResult<ManagedVacancy[]> {
  const { firebase } = useServices();
  return usePagedQuery({
    queryKey: [...VACANCIES_KEY, 'company', companyId, status],
    fetchPage: (cursor: PageCursor | null) =>
      fetchCompanyVacancies(firebase, companyId, status, cursor),
  });
}

export function useVacancyCountsQuery(companyId: string): UseQueryResult<VacancyCounts> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: [...VACANCIES_KEY, 'companyCounts', companyId],
    queryFn: () => fetchVacancyCounts(firebase, companyId),
  });
}

export function useSaveVacancyMutation(): CallableMutation<typeof saveVacancyContract> {
  return useCallableMutation(saveVacancyContract, [VACANCIES_KEY, FEED_KEY]);
}

export function useReopenVacancyMutation(): CallableMutation<typeof reopenVacancyContract> {
  return useCallableMutation(reopenVacancyContract, [VACANCIES_KEY, FEED_KEY]);
}
