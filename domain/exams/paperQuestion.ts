import { z } from 'zod';

import { createLineSchema, createTextSchema } from '../common/fields';
import { createUniquenessCheck } from '../learning/uniqueItems';

export const MAX_OPTION_COUNT = 5;
/** Of a question's tiles, accepted answers or checklist. */
export const MAX_LIST_LENGTH = 10;

export const optionSchema = createLineSchema(1, 400);

export const lettersSchema = z
  .string()
  .trim()
  .max(15)
  .regex(/^[A-Za-z]+$/, 'letters_only');

export function createOptionsSchema(maxCount: number): z.ZodArray<z.ZodString> {
  return z
    .array(optionSchema)
    .min(2)
    .max(maxCount)
    .superRefine(createUniquenessCheck((option) => option));
}

const basePaperSchema = z.object({ prompt: createTextSchema(1, 3000) });

export const choicePaperSchema = basePaperSchema.extend({
  type: z.literal('choice'),
  options: createOptionsSchema(MAX_OPTION_COUNT),
});

/** Answered with one of the group's `matchingOptions`. */
export const matchingPaperSchema = basePaperSchema.extend({ type: z.literal('matching') });

export const trueFalseNotGivenPaperSchema = basePaperSchema.extend({
  type: z.literal('trueFalseNotGiven'),
});

export const textPaperSchema = basePaperSchema.extend({
  type: z.literal('text'),
  wordLimit: z.int().min(1).max(5),
});

export const numberPaperSchema = basePaperSchema.extend({ type: z.literal('number') });

/** The student types the `missingLetterCount` letters that follow `prefix`. */
export const wordCompletionPaperSchema = basePaperSchema.extend({
  type: z.literal('wordCompletion'),
  prefix: lettersSchema,
  missingLetterCount: z.int().min(1).max(15),
});

/** The student orders `tiles` between the fixed `prefix` and `suffix`; a tile may be left over. */
export const sentenceBuildingPaperSchema = basePaperSchema.extend({
  type: z.literal('sentenceBuilding'),
  prefix: createLineSchema(1, 100).optional(),
  tiles: z.array(createLineSchema(1, 40)).min(3).max(MAX_LIST_LENGTH),
  suffix: createLineSchema(1, 100).optional(),
});

export const writingPaperSchema = basePaperSchema.extend({
  type: z.literal('writing'),
  minutes: z.int().min(1).max(60),
  minWordCount: z.int().min(1).max(500).optional(),
});

export const speakingPaperSchema = basePaperSchema.extend({
  type: z.literal('speaking'),
  preparationSeconds: z.int().min(0).max(120),
  responseSeconds: z.int().min(5).max(600),
});

/** What a student may see before finishing. Parsing a full question drops its key fields. */
export const paperQuestionSchema = z.discriminatedUnion('type', [
  choicePaperSchema,
  matchingPaperSchema,
  trueFalseNotGivenPaperSchema,
  textPaperSchema,
  numberPaperSchema,
  wordCompletionPaperSchema,
  sentenceBuildingPaperSchema,
  writingPaperSchema,
  speakingPaperSchema,
]);

export const questionTypeSchema = z.enum(
  paperQuestionSchema.options.map(({ shape }) => shape.type.value),
);

export type PaperQuestion = z.infer<typeof paperQuestionSchema>;
export type QuestionType = PaperQuestion['type'];
