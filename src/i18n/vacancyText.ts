import type { Coordinates } from '@garaa/domain/common/geo';
import { formatSalaryRange, type Salary } from '@garaa/domain/jobs/salary';
import { SHIFTS, WEEKDAYS, type Shift, type Weekday } from '@garaa/domain/jobs/schedule';
import { getDistanceKm } from '@garaa/domain/jobs/sortVacancies';
import type { VacancySummary } from '@garaa/domain/jobs/vacancy';
import { i18n } from '.';

const MIN_WEEKDAY_RANGE_LENGTH = 4;
const MAX_DECIMAL_DISTANCE_KM = 10;

/** `9,000–11,000₮ / цаг`, or the word for a salary that is not stated. */
export function formatSalary(salary: Salary): string {
  const range = formatSalaryRange(salary);
  if (range === null) return i18n.t('jobs.salaryNotStated');
  return `${range} / ${i18n.t(`jobs.salaryPeriods.${salary.salaryPeriod}`)}`;
}

/** `Да, Лх, Ба`, or `Да–Ба` for a run of days; empty for none. */
export function formatWeekdays(weekdays: Weekday[]): string {
  const ordered = WEEKDAYS.filter((weekday) => weekdays.includes(weekday));
  if (ordered.length === WEEKDAYS.length) return i18n.t('jobs.everyDay');
  const labels = ordered.map((weekday) => i18n.t(`jobs.weekdays.${weekday}`));
  const isRange =
    ordered.length >= MIN_WEEKDAY_RANGE_LENGTH && WEEKDAYS.join().includes(ordered.join());
  return isRange ? `${labels[0]}–${labels.at(-1)}` : labels.join(', ');
}

/** `Өдөр, Орой`; empty for none. */
export function formatShifts(shifts: Shift[]): string {
  return SHIFTS.filter((shift) => shifts.includes(shift))
    .map((shift) => i18n.t(`jobs.shifts.${shift}`))
    .join(', ');
}

/** `0.8 км` or `23 км`; null without an origin or a map pin. */
export function formatDistance(
  vacancy: VacancySummary,
  origin?: Coordinates | null,
): string | null {
  const distanceKm = origin ? getDistanceKm(vacancy, origin) : null;
  if (distanceKm === null) return null;
  const distance = distanceKm.toFixed(distanceKm < MAX_DECIMAL_DISTANCE_KM ? 1 : 0);
  return i18n.t('jobs.distanceKm', { distance });
}
