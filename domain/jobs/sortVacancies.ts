import { z } from 'zod';
import { calculateDistanceKm, type Coordinates } from '../common/geo';
import { getMonthlySalary } from './salary';
import { getCoordinates, type VacancySummary } from './vacancy';
import type { VacancyIndex } from './vacancyIndex';

export const sortNameSchema = z.enum(['newest', 'salary', 'nearest']);
export type SortName = z.infer<typeof sortNameSchema>;

export type VacancySort = { by: 'newest' | 'salary' } | { by: 'nearest'; origin: Coordinates };

/** Null when the vacancy has no map pin. */
export function getDistanceKm(vacancy: VacancySummary, origin: Coordinates): number | null {
  const coordinates = getCoordinates(vacancy);
  return coordinates && calculateDistanceKm(origin, coordinates);
}

/** Ascending by `getRank`, with null last. Ties keep their given order. */
function sortByRank(
  vacancies: VacancySummary[],
  getRank: (vacancy: VacancySummary) => number | null,
): VacancySummary[] {
  const groups = new Map<number, VacancySummary[]>();
  for (const vacancy of vacancies) {
    const rank = getRank(vacancy) ?? Infinity;
    const group = groups.get(rank);
    if (group) group.push(vacancy);
    else groups.set(rank, [vacancy]);
  }
  // A typed array sorts natively, without a comparator call per pair.
  const ranks = Array.from(Float64Array.from(groups.keys()).sort());
  return ranks.flatMap((rank) => groups.get(rank) ?? []);
}

function getSalaryRank(vacancy: VacancySummary): number | null {
  const monthlySalary = getMonthlySalary(vacancy);
  return monthlySalary === null ? null : -monthlySalary;
}

// The order does not depend on the query, so typing filters an order that is computed once.
const lastOrderByIndex = new WeakMap<VacancyIndex, { sortKey: string; order: VacancySummary[] }>();

/** All of the index in `sort` order: no salary or pin last, and ties newest first. */
export function sortVacancies(index: VacancyIndex, sort: VacancySort): VacancySummary[] {
  if (sort.by === 'newest') return index.vacancies;
  const sortKey = JSON.stringify(sort);
  const lastOrder = lastOrderByIndex.get(index);
  if (lastOrder?.sortKey === sortKey) return lastOrder.order;
  const order = sortByRank(
    index.vacancies,
    sort.by === 'nearest' ? (vacancy) => getDistanceKm(vacancy, sort.origin) : getSalaryRank,
  );
  lastOrderByIndex.set(index, { sortKey, order });
  return order;
}
