import { createLineSchema } from '@garaa/domain/common/fields';
import { z } from 'zod';

const voiceSchema = z.enum(['en-female', 'en-male', 'ja', 'ko']);
export type Voice = z.infer<typeof voiceSchema>;

const audioLineSchema = z.strictObject({
  voice: voiceSchema,
  speaker: createLineSchema(1, 40).optional(),
  text: createLineSchema(1, 3000),
  /** Required in a listening lesson, whose transcript shows it. */
  translation: createLineSchema(1, 800).optional(),
  /** Spoken in place of `text`, for words that the engine mispronounces. */
  pronunciation: createLineSchema(1, 3000).optional(),
  /** The silence after the line. */
  pauseSeconds: z.number().min(0).max(120).optional(),
});

/** The value of an `audio` key, anywhere in a lesson file. */
export const audioScriptSchema = z.strictObject({
  /** A file name in the course's audio directory. */
  file: z.string().regex(/^[a-z0-9-]+\.mp3$/),
  lines: z.array(audioLineSchema).min(1),
  /** The speed relative to the engine's default; below 1 is slower. */
  rate: z.number().min(0.5).max(1.5).optional(),
});
export type AudioScript = z.infer<typeof audioScriptSchema>;
