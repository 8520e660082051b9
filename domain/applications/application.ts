import { z } from 'zod';
import { DAY_MS } from '../common/dates';
import { createTextSchema, idSchema, timestampSchema } from '../common/fields';
import { toCompanySummary } from '../companies/company';
import { vacancySchema } from '../jobs/vacancy';
import { userSummarySchema, type User } from '../users/user';
import { isFinalStage, stageSchema } from './stages';

export const MAX_ATTEMPT_COUNT = 3;
export const MAX_COVER_NOTE_LENGTH = 1000;
export const ACCESS_DAYS_AFTER_ANSWER = 30;

const interviewSchema = z.object({ startsAt: timestampSchema, address: z.string() });
export type Interview = z.infer<typeof interviewSchema>;

const historyEntrySchema = z.object({
  stage: stageSchema,
  at: timestampSchema,
  /** The employer's note to the applicant. */
  note: z.string().nullable(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** The copy of a vacancy that its applications carry, so that a list reads no vacancy. */
export const vacancyCopySchema = vacancySchema.pick({
  title: true,
  company: true,
  contactUserId: true,
  status: true,
});
export type VacancyCopy = z.infer<typeof vacancyCopySchema>;

/**
 * `applications/{vacancyId}_{userId}_{attemptNumber}`. The company can read it for good, so the
 * cover note, the contact details and a private profile's headline are not on it.
 */
export const applicationSchema = z.object({
  id: idSchema,
  vacancyId: idSchema,
  companyId: idSchema,
  userId: idSchema,
  cvId: idSchema,
  attemptNumber: z.number(),
  vacancy: vacancyCopySchema,
  applicant: userSummarySchema,
  applicantHeadline: z.string().nullable(),
  hasCoverNote: z.boolean(),
  /** Null if the applicant's availability or the vacancy's schedule was unknown. */
  fitsSchedule: z.boolean().nullable(),
  stage: stageSchema,
  /** The changes after submission; `getStageHistory` adds the submission itself. */
  history: z.array(historyEntrySchema),
  /** Set only at the `interview` stage. */
  interview: interviewSchema.nullable(),
  createdAt: timestampSchema,
  /** The time of the last stage change. */
  updatedAt: timestampSchema,
});
export type Application = z.infer<typeof applicationSchema>;

/** `applications/{id}/private/coverNote`. */
export const coverNoteSchema = z.object({ text: z.string() });

export const applicationFormSchema = z.object({
  coverNote: createTextSchema(0, MAX_COVER_NOTE_LENGTH),
});

export function getApplicationId(vacancyId: string, userId: string, attemptNumber: number): string {
  return `${vacancyId}_${userId}_${attemptNumber}`;
}

export function toVacancyCopy({ title, company, contactUserId, status }: VacancyCopy): VacancyCopy {
  return { title, company: toCompanySummary(company), contactUserId, status };
}

export function getVisibleHeadline(user: Pick<User, 'headline' | 'visibility'>): string | null {
  return user.visibility === 'private' ? null : user.headline;
}

export function getStageHistory({
  createdAt,
  history,
}: Pick<Application, 'createdAt' | 'history'>): HistoryEntry[] {
  return [{ stage: 'submitted', at: createdAt, note: null }, ...history];
}

export function getViewedAt({ history }: Pick<Application, 'history'>): number | null {
  return history.find(({ stage }) => stage === 'viewed')?.at ?? null;
}

/** Whether the company may still see the applicant's profile, CV, cover note and contact details. */
export function hasApplicantAccess(
  { stage, updatedAt }: Pick<Application, 'stage' | 'updatedAt'>,
  nowMs: number,
): boolean {
  if (stage === 'withdrawn') return false;
  return !isFinalStage(stage) || nowMs < updatedAt + ACCESS_DAYS_AFTER_ANSWER * DAY_MS;
}

/** The attempt that may follow the user's `latest` one; null while it is active or the last. */
export function getNextAttemptNumber(
  latest: Pick<Application, 'stage' | 'attemptNumber'> | null,
): number | null {
  if (!latest) return 1;
  const canReapply = isFinalStage(latest.stage) && latest.attemptNumber < MAX_ATTEMPT_COUNT;
  return canReapply ? latest.attemptNumber + 1 : null;
}
