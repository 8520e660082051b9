import { z } from 'zod';
import { getDay } from '../common/dates';
import { createLineSchema, createTextSchema, daySchema } from '../common/fields';
import { cityCodeSchema } from '../common/locations';
import { phoneInputSchema } from '../users/phone';
import { displayNameSchema, MAX_HEADLINE_LENGTH } from '../users/user';
import {
  MAX_CV_DESCRIPTION_LENGTH,
  MAX_CV_TITLE_LENGTH,
  skillLevelSchema,
  type CvEntry,
} from './cv';

function toNullIfEmpty(text: string): string | null {
  return text === '' ? null : text;
}

export const profileFormSchema = z.object({
  displayName: displayNameSchema,
  headline: createLineSchema(0, MAX_HEADLINE_LENGTH).transform(toNullIfEmpty),
  city: cityCodeSchema,
  phone: phoneInputSchema,
});

const cvTitleSchema = createLineSchema(1, MAX_CV_TITLE_LENGTH);

const skillFormSchema = z
  .object({ section: z.literal('skill'), title: cvTitleSchema, level: skillLevelSchema })
  .transform((skill) => ({
    ...skill,
    organisation: null,
    startDate: null,
    endDate: null,
    description: null,
  }));

const datedEntryFormSchema = z
  .object({
    section: z.enum(['education', 'experience', 'project']),
    title: cvTitleSchema,
    organisation: createLineSchema(0, MAX_CV_TITLE_LENGTH).transform(toNullIfEmpty),
    startDate: daySchema,
    endDate: daySchema.nullable(),
    isOngoing: z.boolean(),
    description: createTextSchema(0, MAX_CV_DESCRIPTION_LENGTH).transform(toNullIfEmpty),
  })
  .refine(({ isOngoing, startDate }) => !isOngoing || startDate <= getDay(Date.now()), {
    path: ['startDate'],
    message: 'cv_start_in_future',
  })
  .refine(({ isOngoing, endDate }) => isOngoing || endDate !== null, {
    path: ['endDate'],
    message: 'cv_end_required',
  })
  .refine(({ isOngoing, startDate, endDate }) => isOngoing || !endDate || endDate >= startDate, {
    path: ['endDate'],
    message: 'cv_end_before_start',
  })
  .transform(({ isOngoing, endDate, ...entry }) => ({
    ...entry,
    endDate: isOngoing ? null : endDate,
    level: null,
  }));

/** Parses the entry form into the stored fields of a CvEntry. `otherEntries` are of its section. */
export function createCvEntryFormSchema(
  otherEntries: readonly CvEntry[],
): z.ZodType<Omit<CvEntry, 'id'>> {
  const otherTitles = otherEntries.map(({ title }) => title.toLowerCase());
  return z
    .discriminatedUnion('section', [skillFormSchema, datedEntryFormSchema])
    .refine(
      ({ section, title }) => section !== 'skill' || !otherTitles.includes(title.toLowerCase()),
      {
        path: ['title'],
        message: 'cv_skill_duplicate',
      },
    );
}
