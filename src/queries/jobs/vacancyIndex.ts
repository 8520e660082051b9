import { HOUR_MS } from '@garaa/domain/common/dates';
import { isVacancyOpen, type VacancySummary } from '@garaa/domain/jobs/vacancy';
import type { VacancyIndex } from '@garaa/domain/jobs/vacancyIndex';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { watchChangePage } from '../../api/jobs/vacancyIndex';
import { useAccountStorage } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { applyChangePage, readLocalIndex, storeChanges, type LocalIndex } from './localIndex';
import { syncIndex } from './syncIndex';

const INDEX_KEY = ['vacancyIndex'];

function useLocalIndexQuery<Selected>(
  select: (local: LocalIndex) => Selected,
): UseQueryResult<Selected> {
  const { firebase } = useServices();
  const storage = useAccountStorage();
  const queryClient = useQueryClient();

  async function restoreIndex(): Promise<LocalIndex | null> {
    const stored = await readLocalIndex(storage);
    // The stored copy is searchable while the sync runs, and remains if the sync fails.
    if (stored) queryClient.setQueryData(INDEX_KEY, stored, { updatedAt: 0 });
    return stored;
  }

  return useQuery({
    queryKey: INDEX_KEY,
    queryFn: async () =>
      syncIndex(
        firebase,
        storage,
        queryClient.getQueryData<LocalIndex>(INDEX_KEY) ?? (await restoreIndex()),
      ),
    select,
    networkMode: 'offlineFirst',
    // The listener of `usePrefetchVacancyIndex` keeps it current.
    staleTime: HOUR_MS,
    structuralSharing: false,
    meta: { isPersisted: false },
  });
}

function selectIndex({ index }: LocalIndex): VacancyIndex {
  return index;
}

function filterOpen(vacancies: readonly VacancySummary[]): VacancySummary[] {
  const nowMs = Date.now();
  return vacancies.filter((vacancy) => isVacancyOpen(vacancy, nowMs));
}

function selectOpenVacancies({ index }: LocalIndex): VacancySummary[] {
  return filterOpen(index.vacancies);
}

export function useVacancyIndexQuery(): UseQueryResult<VacancyIndex> {
  return useLocalIndexQuery(selectIndex);
}

/** Every open vacancy, newest first, from the index on the phone. */
export function useOpenVacanciesQuery(): UseQueryResult<VacancySummary[]> {
  return useLocalIndexQuery(selectOpenVacancies);
}

/** One company's open vacancies, newest first. */
export function useCompanyOpenVacanciesQuery(companyId: string): UseQueryResult<VacancySummary[]> {
  const selectCompanyVacancies = useCallback(
    ({ index }: LocalIndex) =>
      filterOpen(index.vacancies.filter((vacancy) => vacancy.companyId === companyId)),
    [companyId],
  );
  return useLocalIndexQuery(selectCompanyVacancies);
}

/** Loads the index and applies each change as it happens. Call it once, above the screens. */
export function usePrefetchVacancyIndex(): void {
  const { firebase } = useServices();
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  const { isFetching } = useLocalIndexQuery(Boolean);

  // The listener stops during a sync and restarts from the position that the sync reached.
  useEffect(() => {
    const start = queryClient.getQueryData<LocalIndex>(INDEX_KEY);
    if (isFetching || !start) return undefined;
    return watchChangePage(firebase, start)(
      (page) => {
        const local = queryClient.getQueryData<LocalIndex>(INDEX_KEY);
        if (!local || page.vacancies.length === 0) return;
        const updated = applyChangePage(local, page);
        queryClient.setQueryData(INDEX_KEY, updated);
        void storeChanges(storage, updated);
        if (page.isFull) void queryClient.invalidateQueries({ queryKey: INDEX_KEY });
      },
      // The watch resubscribes, and the index stays usable meanwhile.
      () => undefined,
    );
  }, [firebase, isFetching, queryClient, storage]);
}
