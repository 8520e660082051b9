import { z } from 'zod';
import { createLineSchema } from '../common/fields';
import { cityCodeSchema, districtCodeSchema } from '../common/locations';
import { MAX_SALARY } from './parseSalary';
import { getMonthlySalary } from './salary';
import { fitsAvailability, SHIFTS, shiftSchema, type Availability, type Shift } from './schedule';
import { VACANCY_TYPES, vacancyTypeSchema, type VacancySummary } from './vacancy';

export const MAX_QUERY_LENGTH = 100;

/** An empty list or null leaves a filter off. Values within one list are alternatives. */
export const vacancyFiltersSchema = z.object({
  query: createLineSchema(0, MAX_QUERY_LENGTH),
  types: z.array(vacancyTypeSchema).max(VACANCY_TYPES.length),
  city: cityCodeSchema.nullable(),
  districts: z.array(districtCodeSchema).max(districtCodeSchema.options.length),
  /** MNT a month; see `toMonthlyAmount`. Vacancies without a salary do not reach any minimum. */
  minSalary: z.int().positive().max(MAX_SALARY).nullable(),
  shifts: z.array(shiftSchema).max(SHIFTS.length),
  fitsFreeTime: z.boolean(),
});
export type VacancyFilters = z.infer<typeof vacancyFiltersSchema>;

export const FILTER_NAMES = vacancyFiltersSchema.keyof().options;
export type FilterName = keyof VacancyFilters;

export const EMPTY_FILTERS: VacancyFilters = {
  query: '',
  types: [],
  city: null,
  districts: [],
  minSalary: null,
  shifts: [],
  fitsFreeTime: false,
};

/** What a match depends on besides the filters. */
export interface FilterContext {
  nowMs: number;
  /** Null until the student has filled in the grid; then nothing fits. */
  availability: Availability | null;
}

export function listActiveFilters(filters: VacancyFilters): FilterName[] {
  return FILTER_NAMES.filter((name) => {
    const value = name === 'query' ? filters.query.trim() : filters[name];
    return Array.isArray(value) ? value.length > 0 : Boolean(value);
  });
}

export function removeFilter(filters: VacancyFilters, name: FilterName): VacancyFilters {
  return { ...filters, [name]: EMPTY_FILTERS[name] };
}

/** The vacancies that pass every filter except `query`, in their given order. */
export function filterByAttributes(
  vacancies: VacancySummary[],
  filters: VacancyFilters,
  availability: Availability | null,
): VacancySummary[] {
  const { types, city, districts, minSalary, shifts, fitsFreeTime } = filters;
  const isSelectedShift = (shift: Shift): boolean => shifts.includes(shift);
  // One pass per active filter, cheapest first, so an inactive filter costs nothing.
  let matches = vacancies;
  if (city !== null) matches = matches.filter((vacancy) => vacancy.city === city);
  if (types.length > 0) matches = matches.filter(({ type }) => types.includes(type));
  if (districts.length > 0) {
    matches = matches.filter(({ district }) => district !== null && districts.includes(district));
  }
  if (minSalary !== null) {
    matches = matches.filter((vacancy) => (getMonthlySalary(vacancy) ?? 0) >= minSalary);
  }
  if (shifts.length > 0)
    matches = matches.filter((vacancy) => vacancy.shifts.some(isSelectedShift));
  if (fitsFreeTime) {
    matches = matches.filter(
      (vacancy) => availability !== null && fitsAvailability(vacancy, availability),
    );
  }
  return matches;
}
