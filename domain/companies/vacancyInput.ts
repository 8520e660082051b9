import { z } from 'zod';
import type { CallableContract } from '../common/callable';
import { getDayEndMs } from '../common/dates';
import { createLineSchema, createTextSchema, daySchema, idSchema } from '../common/fields';
import { SHIFTS, shiftSchema, WEEKDAYS, weekdaySchema } from '../jobs/schedule';
import {
  MAX_REQUIREMENT_COUNT,
  MAX_REQUIREMENT_LENGTH,
  MAX_VACANCY_DESCRIPTION_LENGTH,
  MAX_VACANCY_TITLE_LENGTH,
  vacancySchema,
  vacancyTypeSchema,
  type Vacancy,
} from '../jobs/vacancy';
import { locationInputSchema, toStoredLocation } from './locationInput';
import { salaryInputSchema } from './salaryInput';

/** A vacancy as its company manages it. */
export const managedVacancySchema = vacancySchema.extend({
  isClosedByModerator: z.boolean().default(false),
});
export type ManagedVacancy = z.infer<typeof managedVacancySchema>;

export const vacancyInputSchema = z.object({
  /** Chosen by the client for a new vacancy, so that a retry creates one. */
  vacancyId: idSchema,
  title: createLineSchema(1, MAX_VACANCY_TITLE_LENGTH),
  type: vacancyTypeSchema,
  description: createTextSchema(1, MAX_VACANCY_DESCRIPTION_LENGTH),
  requirements: z.array(createLineSchema(0, MAX_REQUIREMENT_LENGTH)).max(MAX_REQUIREMENT_COUNT),
  salary: salaryInputSchema,
  weekdays: z.array(weekdaySchema).max(WEEKDAYS.length),
  shifts: z.array(shiftSchema).max(SHIFTS.length),
  location: locationInputSchema,
  contactUserId: idSchema,
  deadline: daySchema.nullable(),
});
export type VacancyInput = z.infer<typeof vacancyInputSchema>;

export const saveVacancyContract = {
  name: 'saveVacancy',
  input: vacancyInputSchema,
  output: z.null(),
} satisfies CallableContract;

export const reopenVacancyContract = {
  name: 'reopenVacancy',
  input: vacancyInputSchema.pick({ vacancyId: true, deadline: true }),
  output: z.null(),
} satisfies CallableContract;

export function isDeadlinePast(deadline: string | null, nowMs: number): boolean {
  return deadline !== null && nowMs >= getDayEndMs(deadline);
}

type ServerField = 'id' | 'companyId' | 'company' | 'contactName' | 'status' | `${string}At`;

/** The fields of a vacancy that its author chooses. The preview and the server share them. */
export function toVacancyContent(input: VacancyInput): Omit<Vacancy, ServerField> {
  const { title, type, description, contactUserId, deadline } = input;
  return {
    title,
    type,
    description,
    requirements: [...new Set(input.requirements)].filter((requirement) => requirement !== ''),
    ...input.salary,
    weekdays: WEEKDAYS.filter((weekday) => input.weekdays.includes(weekday)),
    shifts: SHIFTS.filter((shift) => input.shifts.includes(shift)),
    ...toStoredLocation(input.location),
    contactUserId,
    deadline,
  };
}
