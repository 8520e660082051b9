import type { VacancySummary } from '@garaa/domain/jobs/vacancy';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchVacancySummaries } from '../../api/jobs/vacancies';
import type { QueryState } from '../../components/queryState';
import { useServices } from '../../context/ServicesContext';
import { useSavedVacancyIdsQuery } from './savedVacancies';
import { VACANCIES_KEY } from './vacancies';
import { useVacancyIndexQuery } from './vacancyIndex';

/** The saved vacancies, most recently saved first. Only those absent from the index are read. */
export function useSavedVacanciesQuery(): QueryState<VacancySummary[]> {
  const { firebase } = useServices();
  const idsQuery = useSavedVacancyIdsQuery();
  const indexQuery = useVacancyIndexQuery();
  const savedIds = idsQuery.data;
  const index = indexQuery.data;

  const indexed = useMemo(() => {
    const savedIdSet = new Set(savedIds);
    return index?.vacancies.filter(({ id }) => savedIdSet.has(id));
  }, [index, savedIds]);
  const closedIds =
    (indexed && savedIds?.filter((id) => indexed.every((vacancy) => vacancy.id !== id))) ?? [];
  const closedQuery = useQuery({
    queryKey: [...VACANCIES_KEY, 'summaries', closedIds],
    queryFn: () => fetchVacancySummaries(firebase, closedIds),
    enabled: closedIds.length > 0,
    placeholderData: keepPreviousData,
  });

  const queries = [idsQuery, indexQuery, ...(closedIds.length > 0 ? [closedQuery] : [])];
  // Offline, the open vacancies are listed even if the closed ones were never read.
  const blockingQuery = queries.find(
    (query) => query.data === undefined && !(query === closedQuery && query.isPaused),
  );
  const vacancies = [...(indexed ?? []), ...(closedQuery.data ?? [])];
  const { error, fetchStatus } = blockingQuery ?? idsQuery;
  return {
    data: blockingQuery
      ? undefined
      : savedIds?.flatMap((id) => vacancies.find((vacancy) => vacancy.id === id) ?? []),
    error,
    fetchStatus,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
