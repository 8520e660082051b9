import { createTerm, type Term } from '../search/wordMatcher';
import { buildSearchKeys } from './searchKeys';
import { vacancySummarySchema, type VacancySummary } from './vacancy';

/** A folded word and the vacancies that contain it. */
export interface Posting extends Term {
  vacancies: VacancySummary[];
}

/** The open vacancies in memory. Immutable, so it can be a memoization key. */
export interface VacancyIndex {
  /** Newest first. Includes vacancies whose deadline has passed since; searches omit those. */
  vacancies: VacancySummary[];
  postings: Map<string, Posting>;
  /** Vacancies updated after this time must be applied with `applyVacancyChanges`. */
  watermarkMs: number;
}

export function compareNewest(left: VacancySummary, right: VacancySummary): number {
  return right.createdAt - left.createdAt || (left.id < right.id ? -1 : 1);
}

/** Mutates `postings`, so it is only for an index under construction. */
export function addToPostings(
  postings: Map<string, Posting>,
  keys: string[],
  vacancy: VacancySummary,
): void {
  for (const key of keys) {
    const posting = postings.get(key);
    if (posting) posting.vacancies.push(vacancy);
    else postings.set(key, { ...createTerm(key), vacancies: [vacancy] });
  }
}

function mergeNewest(existing: VacancySummary[], added: VacancySummary[]): VacancySummary[] {
  const pending = [...added].sort(compareNewest).reverse();
  const merged: VacancySummary[] = [];
  let next = pending.pop();
  for (const vacancy of existing) {
    while (next && compareNewest(next, vacancy) < 0) {
      merged.push(next);
      next = pending.pop();
    }
    merged.push(vacancy);
  }
  return merged.concat(next ?? [], pending.reverse());
}

/**
 * A new index in which `changes`, in `updatedAt` order, replace or add their vacancies and closed
 * ones are removed. Applying a change twice is harmless. Only the affected postings are copied.
 */
export function applyVacancyChanges(index: VacancyIndex, changes: VacancySummary[]): VacancyIndex {
  if (changes.length === 0) return index;
  const changeById = new Map(changes.map((change) => [change.id, change]));
  const isUnchanged = ({ id }: VacancySummary): boolean => !changeById.has(id);
  const replaced = index.vacancies.filter(({ id }) => changeById.has(id));
  const added = [...changeById.values()]
    .filter(({ status }) => status === 'open')
    .map((change) => vacancySummarySchema.parse(change))
    .map((vacancy) => ({ vacancy, keys: buildSearchKeys(vacancy) }));

  const postings = new Map(index.postings);
  const affectedKeys = [...replaced.flatMap(buildSearchKeys), ...added.flatMap(({ keys }) => keys)];
  for (const key of new Set(affectedKeys)) {
    const posting = postings.get(key);
    if (posting)
      postings.set(key, { ...posting, vacancies: posting.vacancies.filter(isUnchanged) });
  }
  for (const { vacancy, keys } of added) addToPostings(postings, keys, vacancy);

  const vacancies = mergeNewest(
    index.vacancies.filter(isUnchanged),
    added.map(({ vacancy }) => vacancy),
  );
  return { ...index, vacancies, postings };
}
