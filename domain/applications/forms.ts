import { z } from 'zod';
import { toTimeMs } from '../common/dates';
import { createTextSchema, daySchema } from '../common/fields';
import { interviewInputSchema, MAX_STAGE_NOTE_LENGTH, stageNoteSchema } from './contracts';
import { stageSchema } from './stages';

const noteSchema = createTextSchema(0, MAX_STAGE_NOTE_LENGTH).transform((note) => note || null);

const interviewFormSchema = z
  .object({ day: daySchema, time: z.iso.time(), address: interviewInputSchema.shape.address })
  .transform(({ day, time, address }) => ({ startsAt: toTimeMs(day, time), address }))
  .refine(({ startsAt }) => startsAt > Date.now(), { path: ['time'], error: 'interview_in_past' });

export const stageChangeFormSchema = z.discriminatedUnion('stage', [
  z.object({ stage: z.literal('interview'), note: noteSchema, interview: interviewFormSchema }),
  z.object({
    stage: stageSchema.exclude(['interview']),
    note: noteSchema,
    interview: z.unknown().transform(() => null),
  }),
]);

export const closeVacancyFormSchema = z
  .discriminatedUnion('shouldReject', [
    z.object({ shouldReject: z.literal(true), note: stageNoteSchema }),
    z.object({ shouldReject: z.literal(false) }),
  ])
  .transform((values) => ({ rejectionNote: values.shouldReject ? values.note : null }));
