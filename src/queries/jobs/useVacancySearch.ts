import type { Coordinates } from '@garaa/domain/common/geo';
import type { FilterContext, VacancyFilters } from '@garaa/domain/jobs/filters';
import { searchVacancies, type SearchResult } from '@garaa/domain/jobs/searchVacancies';
import type { SortName } from '@garaa/domain/jobs/sortVacancies';
import { useMemo } from 'react';
import type { QueryState } from '../../components/queryState';
import { useNowMs } from '../../components/useNowMs';
import { useAccountQuery } from '../users/account';
import { useVacancyIndexQuery } from './vacancyIndex';

export function useFilterContext(): FilterContext {
  const availability = useAccountQuery().data?.availability ?? null;
  const nowMs = useNowMs();
  return useMemo(() => ({ nowMs, availability }), [nowMs, availability]);
}

/** Searches the index on the phone, and so reads no document. `origin` serves `nearest`. */
export function useVacancySearch(
  filters: VacancyFilters,
  sortName: SortName,
  { lat, lng }: Coordinates,
): QueryState<SearchResult> {
  const { data: index, error, fetchStatus, refetch } = useVacancyIndexQuery();
  const context = useFilterContext();
  const data = useMemo(() => {
    const sort = sortName === 'nearest' ? { by: sortName, origin: { lat, lng } } : { by: sortName };
    return index && searchVacancies(index, filters, sort, context);
  }, [context, filters, index, lat, lng, sortName]);
  return { data, error, fetchStatus, refetch };
}
