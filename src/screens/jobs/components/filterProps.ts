import type { VacancyFilters } from '@garaa/domain/jobs/filters';

export interface FilterProps {
  filters: VacancyFilters;
  onChange: (filters: VacancyFilters) => void;
}

/** `values` without `value` if it has it, and with it otherwise. */
export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
