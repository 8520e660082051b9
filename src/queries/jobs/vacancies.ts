import type { Vacancy } from '@garaa/domain/jobs/vacancy';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchVacancy } from '../../api/jobs/vacancies';
import { useServices } from '../../context/ServicesContext';

export const VACANCIES_KEY = ['vacancies'];

/** Waits while `vacancyId` is undefined. */
export function useVacancyQuery(vacancyId: string | undefined): UseQueryResult<Vacancy> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: [...VACANCIES_KEY, 'detail', vacancyId],
    queryFn: () => fetchVacancy(firebase, vacancyId ?? ''),
    enabled: vacancyId !== undefined,
    // The list follows every change, so the page that it opens must not lag behind it.
    staleTime: 0,
  });
}
