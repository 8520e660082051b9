import { createTerm, type MatchLevel } from '../search/wordMatcher';
import { filterByAttributes, type FilterContext, type VacancyFilters } from './filters';
import { listQueryKeys } from './queryKeys';
import { buildSearchKeys, createKeyMatcher } from './searchKeys';
import { isVacancyOpen, type VacancySummary } from './vacancy';

/**
 * Whether a search with `filters` lists `vacancy`. One vacancy cannot show that a query needs
 * typo tolerance, so a job alert stores the `matchLevel` of the search that it was created from.
 */
export function matchesVacancy(
  vacancy: VacancySummary,
  filters: VacancyFilters,
  context: FilterContext,
  matchLevel: MatchLevel = 'exact',
): boolean {
  if (!isVacancyOpen(vacancy, context.nowMs)) return false;
  if (filterByAttributes([vacancy], filters, context.availability).length === 0) return false;
  const terms = buildSearchKeys(vacancy).map(createTerm);
  return listQueryKeys(filters.query).every((key) => terms.some(createKeyMatcher(key, matchLevel)));
}
