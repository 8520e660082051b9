import type { CityCode, DistrictCode } from '../common/locations';
import {
  filterByAttributes,
  listActiveFilters,
  removeFilter,
  type FilterContext,
  type FilterName,
  type VacancyFilters,
} from './filters';
import { getMonthlySalary } from './salary';
import type { Shift } from './schedule';
import { searchText, searchVacancies } from './searchVacancies';
import type { VacancySummary, VacancyType } from './vacancy';
import type { VacancyIndex } from './vacancyIndex';

/** The minimum salaries that the filter sheet offers, in MNT a month. */
export const MIN_SALARY_OPTIONS = [
  1_000_000, 1_500_000, 2_000_000, 2_500_000, 3_000_000, 4_000_000,
];

/** Each option's result count under the other filters. An absent option has none. */
export interface FacetCounts {
  totalCount: number;
  types: Map<VacancyType, number>;
  cities: Map<CityCode, number>;
  districts: Map<DistrictCode | null, number>;
  minSalaries: Map<number, number>;
  shifts: Map<Shift, number>;
  fitsFreeTimeCount: number;
}

function countValues<Value>(values: Value[]): Map<Value, number> {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return counts;
}

function countMinSalaries(vacancies: VacancySummary[]): Map<number, number> {
  const salaryCounts = [...countValues(vacancies.map(getMonthlySalary))];
  return new Map(
    MIN_SALARY_OPTIONS.map((minSalary) => [
      minSalary,
      salaryCounts.reduce(
        (sum, [salary, count]) => ((salary ?? 0) >= minSalary ? sum + count : sum),
        0,
      ),
    ]),
  );
}

export function countFacets(
  index: VacancyIndex,
  filters: VacancyFilters,
  context: FilterContext,
): FacetCounts {
  const { vacancies } = searchText(index, filters.query, { by: 'newest' }, context.nowMs);
  const filterWith = (overrides: Partial<VacancyFilters>): VacancySummary[] =>
    filterByAttributes(vacancies, { ...filters, ...overrides }, context.availability);
  const inAnyLocation = filterWith({ city: null, districts: [] });
  return {
    totalCount: filterWith({}).length,
    types: countValues(filterWith({ types: [] }).map(({ type }) => type)),
    cities: countValues(inAnyLocation.map(({ city }) => city)),
    districts: countValues(inAnyLocation.map(({ district }) => district)),
    minSalaries: countMinSalaries(filterWith({ minSalary: null })),
    shifts: countValues(filterWith({ shifts: [] }).flatMap(({ shifts }) => shifts)),
    fitsFreeTimeCount: filterWith({ fitsFreeTime: true }).length,
  };
}

export interface FilterRemoval {
  name: FilterName;
  resultCount: number;
}

/**
 * The one filter whose removal brings the most results, or null when no single removal helps.
 * The query states what the user wants, so it is offered only when nothing else helps.
 */
export function suggestFilterRemoval(
  index: VacancyIndex,
  filters: VacancyFilters,
  context: FilterContext,
): FilterRemoval | null {
  const removals = listActiveFilters(filters)
    .map((name) => {
      const result = searchVacancies(index, removeFilter(filters, name), { by: 'newest' }, context);
      return { name, resultCount: result.vacancies.length };
    })
    .filter(({ resultCount }) => resultCount > 0)
    .sort((left, right) => right.resultCount - left.resultCount);
  return removals.find(({ name }) => name !== 'query') ?? removals[0] ?? null;
}
