import { z } from 'zod';
import { daySchema, idSchema } from '../common/fields';

export const MAX_CV_TITLE_LENGTH = 100;
export const MAX_CV_DESCRIPTION_LENGTH = 1000;
export const MAX_SECTION_ENTRY_COUNT = 20;
/** The read limit. It exceeds four full sections, since two phones can add an entry at once. */
export const MAX_CV_ENTRY_COUNT = 100;
export const SKILL_LEVELS = [1, 2, 3, 4, 5] as const;

export const cvSectionSchema = z.enum(['education', 'experience', 'skill', 'project']);
export type CvSection = z.infer<typeof cvSectionSchema>;

export const skillLevelSchema = z.literal(SKILL_LEVELS);
export type SkillLevel = z.infer<typeof skillLevelSchema>;

/**
 * `cvs/{userId}/entries/{id}`. A skill has only a title and a level. Any other entry has a
 * `startDate`, and is ongoing while its `endDate` is null.
 */
export const cvEntrySchema = z.object({
  id: idSchema,
  section: cvSectionSchema,
  title: z.string(),
  organisation: z.string().nullable(),
  // The rules check a date's format but not the calendar, and one bad date must not hide a CV.
  startDate: daySchema.nullable().catch(null),
  endDate: daySchema.nullable().catch(null),
  description: z.string().nullable(),
  level: skillLevelSchema.nullable(),
});
export type CvEntry = z.infer<typeof cvEntrySchema>;

export interface CvSectionEntries {
  section: CvSection;
  entries: CvEntry[];
}

const ONGOING_END_DATE = '9999-12-31';

function compareEntries(left: CvEntry, right: CvEntry): number {
  return (
    (right.level ?? 0) - (left.level ?? 0) ||
    (right.endDate ?? ONGOING_END_DATE).localeCompare(left.endDate ?? ONGOING_END_DATE) ||
    (right.startDate ?? '').localeCompare(left.startDate ?? '') ||
    left.id.localeCompare(right.id)
  );
}

/** Skills from the highest level; other entries ongoing first, then from the most recent. */
export function listSectionEntries(entries: readonly CvEntry[], section: CvSection): CvEntry[] {
  return entries.filter((entry) => entry.section === section).sort(compareEntries);
}

/** The sections that have an entry, in the order of a printed CV. */
export function groupCvEntries(entries: readonly CvEntry[]): CvSectionEntries[] {
  return cvSectionSchema.options
    .map((section) => ({ section, entries: listSectionEntries(entries, section) }))
    .filter((group) => group.entries.length > 0);
}
