import { CITIES, DISTRICTS } from '@garaa/domain/common/locations';
import {
  listActiveFilters,
  type FilterName,
  type VacancyFilters,
} from '@garaa/domain/jobs/filters';
import { formatAmount } from '@garaa/domain/jobs/salary';
import { i18n } from '.';
import { joinFacts } from './joinFacts';
import { formatShifts } from './vacancyText';

export function formatMinSalary(minSalary: number): string {
  return i18n.t('jobs.search.filters.minSalary', { amount: formatAmount(minSalary) });
}

/** The value of one active filter, such as `Сүхбаатар, Баянзүрх`. */
export function formatFilter(filters: VacancyFilters, name: FilterName): string {
  switch (name) {
    case 'query':
      return filters.query.trim();
    case 'types':
      return filters.types.map((type) => i18n.t(`jobs.types.${type}`)).join(', ');
    case 'city':
      return filters.city ? CITIES[filters.city].name : '';
    case 'districts':
      return filters.districts.map((district) => DISTRICTS[district].name).join(', ');
    case 'minSalary':
      return filters.minSalary ? formatMinSalary(filters.minSalary) : '';
    case 'shifts':
      return formatShifts(filters.shifts);
    case 'fitsFreeTime':
      return i18n.t('jobs.search.filters.fitsFreeTime');
  }
}

/** A search as an alert shows it: the first active filter, and then the others. */
export function describeSearch(filters: VacancyFilters): { title: string; subtitle: string } {
  const [title = i18n.t('jobs.alerts.allVacancies'), ...others] = listActiveFilters(filters).map(
    (name) => formatFilter(filters, name),
  );
  return { title, subtitle: joinFacts(...others) };
}
