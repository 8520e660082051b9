import { z } from 'zod';
import type { CallableContract } from '../common/callable';
import { toTimeMs } from '../common/dates';
import { createLineSchema, createTextSchema, idSchema } from '../common/fields';
import { MAX_ADDRESS_LENGTH } from '../jobs/vacancy';
import { cvEntrySchema } from '../profile/cv';
import { accountSchema } from '../users/account';
import { userSchema } from '../users/user';
import { stageSchema } from './stages';

export const MAX_STAGE_NOTE_LENGTH = 500;

const applicationInputSchema = z.object({ applicationId: idSchema });

export const stageNoteSchema = createTextSchema(1, MAX_STAGE_NOTE_LENGTH);

export const interviewInputSchema = z.object({
  startsAt: z.int().max(toTimeMs('2100-01-01')),
  address: createLineSchema(1, MAX_ADDRESS_LENGTH),
});

/** What a company sees of an applicant while `hasApplicantAccess` holds. */
const applicantDetailsSchema = z.object({
  ...userSchema.pick({ role: true, headline: true, city: true }).shape,
  ...accountSchema.pick({ email: true, phone: true }).shape,
  coverNote: z.string().nullable(),
  cvEntries: z.array(cvEntrySchema),
});
export type ApplicantDetails = z.infer<typeof applicantDetailsSchema>;

export const openApplicationContract = {
  name: 'openApplication',
  input: applicationInputSchema,
  output: applicantDetailsSchema,
} satisfies CallableContract;

export const changeStageContract = {
  name: 'changeStage',
  input: applicationInputSchema
    .extend({
      stage: stageSchema,
      note: stageNoteSchema.nullable(),
      interview: interviewInputSchema.nullable(),
    })
    .refine(({ stage, interview }) => (stage === 'interview') === (interview !== null), {
      path: ['interview'],
    }),
  output: z.null(),
} satisfies CallableContract;
export type ChangeStageInput = z.infer<typeof changeStageContract.input>;

export const withdrawApplicationContract = {
  name: 'withdrawApplication',
  input: applicationInputSchema,
  output: z.null(),
} satisfies CallableContract;

export const closeVacancyContract = {
  name: 'closeVacancy',
  /** With a `rejectionNote`, every application that has no final stage is rejected. */
  input: z.object({ vacancyId: idSchema, rejectionNote: stageNoteSchema.nullable() }),
  output: z.object({ rejectedCount: z.number() }),
} satisfies CallableContract;
export type CloseVacancyInput = z.infer<typeof closeVacancyContract.input>;
