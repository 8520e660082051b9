import { z } from 'zod';
import { daySchema, idSchema, timestampSchema } from '../common/fields';
import type { Coordinates } from '../common/geo';
import { cityCodeSchema, districtCodeSchema } from '../common/locations';
import { companySummarySchema } from '../companies/company';
import { shiftSchema, weekdaySchema } from './schedule';

export const MAX_VACANCY_TITLE_LENGTH = 100;
export const MAX_VACANCY_DESCRIPTION_LENGTH = 4000;
export const MAX_REQUIREMENT_COUNT = 12;
export const MAX_REQUIREMENT_LENGTH = 200;
export const MAX_ADDRESS_LENGTH = 160;

export const vacancyTypeSchema = z.enum(['part_time', 'internship', 'full_time']);
export type VacancyType = z.infer<typeof vacancyTypeSchema>;
export const VACANCY_TYPES = vacancyTypeSchema.options;

export const salaryPeriodSchema = z.enum(['hour', 'day', 'month']);
export type SalaryPeriod = z.infer<typeof salaryPeriodSchema>;
export const SALARY_PERIODS = salaryPeriodSchema.options;

export const vacancyStatusSchema = z.enum(['open', 'closed']);
export type VacancyStatus = z.infer<typeof vacancyStatusSchema>;

/** What a list card, a map pin and the matcher need. Index rows and vacancies both satisfy it. */
export const vacancySummarySchema = z.object({
  id: idSchema,
  companyId: idSchema,
  company: companySummarySchema,
  title: z.string(),
  type: vacancyTypeSchema,
  salaryMin: z.number().nullable(),
  salaryMax: z.number().nullable(),
  salaryPeriod: salaryPeriodSchema,
  weekdays: z.array(weekdaySchema),
  shifts: z.array(shiftSchema),
  city: cityCodeSchema,
  district: districtCodeSchema.nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** `getDayEndMs(deadline)`, stored as a Timestamp so that the security rules can compare it. */
  deadlineEndsAt: timestampSchema.nullable(),
  status: vacancyStatusSchema,
  createdAt: timestampSchema,
});
export type VacancySummary = z.infer<typeof vacancySummarySchema>;

/** The document at `vacancies/{id}`. */
export const vacancySchema = vacancySummarySchema.extend({
  description: z.string(),
  requirements: z.array(z.string()),
  address: z.string(),
  contactUserId: idSchema,
  contactName: z.string(),
  deadline: daySchema.nullable(),
  updatedAt: timestampSchema,
});
export type Vacancy = z.infer<typeof vacancySchema>;

/** Whether the vacancy takes applications: not closed, and its deadline day has not ended. */
export function isVacancyOpen(
  vacancy: Pick<Vacancy, 'status' | 'deadlineEndsAt'>,
  nowMs: number,
): boolean {
  return (
    vacancy.status === 'open' && (vacancy.deadlineEndsAt === null || nowMs < vacancy.deadlineEndsAt)
  );
}

/** The map pin of a vacancy or a company, or null when it has none. */
export function getCoordinates({ lat, lng }: Pick<Vacancy, 'lat' | 'lng'>): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}
