import { z } from 'zod';
import { createLineSchema, createTextSchema } from '../common/fields';
import { checkQuestionsSchema } from './checkQuestion';

const transcriptLineSchema = z.object({
  speaker: createLineSchema(0, 40).default(''),
  text: createLineSchema(1, 600),
  translation: createLineSchema(1, 800),
});
export type TranscriptLine = z.infer<typeof transcriptLineSchema>;

/** The audio itself is referenced by the lesson's `audioKey`. */
export const listeningContentSchema = z.object({
  /** The situation and what to listen for, shown above the player. */
  introduction: createTextSchema(1, 600),
  questions: checkQuestionsSchema,
  transcript: z.array(transcriptLineSchema).min(1).max(60),
});
export type ListeningContent = z.infer<typeof listeningContentSchema>;
