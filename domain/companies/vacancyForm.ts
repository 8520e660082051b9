import type { z } from 'zod';
import { getDayEndMs } from '../common/dates';
import { formatAmount } from '../jobs/salary';
import type { Vacancy } from '../jobs/vacancy';
import { toCompanySummary, type Company } from './company';
import { toLocationInput } from './locationInput';
import { typedSalarySchema } from './salaryInput';
import {
  isDeadlinePast,
  toVacancyContent,
  vacancyInputSchema,
  type VacancyInput,
} from './vacancyInput';

/** The callable's input, with the salary as typed text. */
export const vacancyFormSchema = vacancyInputSchema.extend({ salary: typedSalarySchema });
export type VacancyFormValues = z.input<typeof vacancyFormSchema>;

/** A new vacancy starts at the company's address. */
export function createBlankValues(
  vacancyId: string,
  company: Company,
  contactUserId: string,
): VacancyFormValues {
  return {
    vacancyId,
    title: '',
    type: 'part_time',
    description: '',
    requirements: [],
    salary: { salaryMin: '', salaryMax: '', salaryPeriod: 'hour' },
    weekdays: [],
    shifts: [],
    location: toLocationInput(company),
    contactUserId,
    deadline: null,
  };
}

function toAmountText(amount: number | null): string {
  return amount === null ? '' : formatAmount(amount);
}

export function toEditValues(vacancy: Vacancy): VacancyFormValues {
  const { title, type, description, requirements, weekdays, shifts } = vacancy;
  return {
    vacancyId: vacancy.id,
    title,
    type,
    description,
    requirements,
    salary: {
      salaryMin: toAmountText(vacancy.salaryMin),
      salaryMax: toAmountText(vacancy.salaryMax),
      salaryPeriod: vacancy.salaryPeriod,
    },
    weekdays,
    shifts,
    location: toLocationInput(vacancy),
    contactUserId: vacancy.contactUserId,
    deadline: vacancy.deadline,
  };
}

/** A copy of `source` under a new id, without a deadline that has passed. */
export function toDuplicateValues(
  vacancyId: string,
  source: Vacancy,
  nowMs: number,
): VacancyFormValues {
  const deadline = isDeadlinePast(source.deadline, nowMs) ? null : source.deadline;
  return { ...toEditValues(source), vacancyId, deadline };
}

/** The vacancy that publishing `input` at `nowMs` would store. */
export function buildPreviewVacancy(
  input: VacancyInput,
  company: Company,
  contactName: string,
  nowMs: number,
): Vacancy {
  return {
    ...toVacancyContent(input),
    id: input.vacancyId,
    companyId: company.id,
    company: toCompanySummary(company),
    contactName,
    deadlineEndsAt: input.deadline === null ? null : getDayEndMs(input.deadline),
    status: 'open',
    createdAt: nowMs,
    updatedAt: nowMs,
  };
}
