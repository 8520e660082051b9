import { MATCH_LEVELS, type MatchLevel } from '../search/wordMatcher';
import { filterByAttributes, type FilterContext, type VacancyFilters } from './filters';
import { listQueryKeys } from './queryKeys';
import { createKeyMatcher } from './searchKeys';
import { sortVacancies, type VacancySort } from './sortVacancies';
import { isVacancyOpen, type VacancySummary } from './vacancy';
import type { Posting, VacancyIndex } from './vacancyIndex';

export interface SearchResult {
  vacancies: VacancySummary[];
  /** Anything but `exact` means that the query was read as having a typo. */
  matchLevel: MatchLevel;
}

/** The vacancies that match every one of `queryKeys` at `level`, unordered and maybe repeated. */
function intersectPostings(
  postings: Posting[],
  queryKeys: string[],
  level: MatchLevel,
): VacancySummary[] {
  const [key, ...otherKeys] = queryKeys;
  if (key === undefined) return [];
  const wordPostings = postings.filter(createKeyMatcher(key, level));
  const wordMatches = wordPostings.flatMap(({ vacancies }) => vacancies);
  if (wordMatches.length === 0 || otherKeys.length === 0) return wordMatches;
  const otherMatches = new Set(intersectPostings(postings, otherKeys, level));
  return wordMatches.filter((vacancy) => otherMatches.has(vacancy));
}

/**
 * The open vacancies that match `query`, at the strictest level that finds any. The level depends
 * on the text alone: a filter that hides the right jobs must not bring in similarly spelled ones.
 */
export function searchText(
  index: VacancyIndex,
  query: string,
  sort: VacancySort,
  nowMs: number,
): SearchResult {
  const order = sortVacancies(index, sort);
  const isOpen = (vacancy: VacancySummary): boolean => isVacancyOpen(vacancy, nowMs);
  const queryKeys = listQueryKeys(query);
  if (queryKeys.length === 0) return { vacancies: order.filter(isOpen), matchLevel: 'exact' };

  const postings = Array.from(index.postings.values());
  for (const matchLevel of MATCH_LEVELS) {
    const matches = new Set(intersectPostings(postings, queryKeys, matchLevel));
    if (matches.size === 0) continue;
    const vacancies = order.filter((vacancy) => matches.has(vacancy)).filter(isOpen);
    if (vacancies.length > 0) return { vacancies, matchLevel };
  }
  return { vacancies: [], matchLevel: 'exact' };
}

/** Every open vacancy that passes `filters`, in `sort` order. */
export function searchVacancies(
  index: VacancyIndex,
  filters: VacancyFilters,
  sort: VacancySort,
  context: FilterContext,
): SearchResult {
  const { vacancies, matchLevel } = searchText(index, filters.query, sort, context.nowMs);
  return { vacancies: filterByAttributes(vacancies, filters, context.availability), matchLevel };
}
