import type { Schedule, Weekday } from '@garaa/domain/jobs/schedule';
import type { SalaryPeriod, VacancyType } from '@garaa/domain/jobs/vacancy';

/** A job that several companies can advertise. */
export interface Role extends Schedule {
  title: string;
  type: VacancyType;
  salary: [min: number, max: number | null, period: SalaryPeriod] | null;
  description: string;
  requirements: string[];
}

export const WORKWEEK: Weekday[] = ['mon', 'tue', 'wed', 'thu', 'fri'];
export const WEEKEND: Weekday[] = ['sat', 'sun'];
export const ODD_DAYS: Weekday[] = ['mon', 'wed', 'fri'];
export const EVEN_DAYS: Weekday[] = ['tue', 'thu', 'sat'];
