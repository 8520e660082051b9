import { z } from 'zod';
import { createLineSchema } from '../common/fields';
import { createUniquenessCheck } from './uniqueItems';

/** A word with its pronunciation and Mongolian meaning. */
export const wordDefinitionSchema = z.object({
  word: createLineSchema(1, 60),
  reading: createLineSchema(0, 80).default(''),
  meaning: createLineSchema(1, 160),
});
export type WordDefinition = z.infer<typeof wordDefinitionSchema>;

export const vocabularyWordSchema = wordDefinitionSchema.extend({
  example: createLineSchema(1, 200),
  exampleTranslation: createLineSchema(1, 240),
});
export type VocabularyWord = z.infer<typeof vocabularyWordSchema>;

export const vocabularyContentSchema = z.object({
  words: z
    .array(vocabularyWordSchema)
    .min(1)
    .max(40)
    .superRefine(createUniquenessCheck(({ word }) => word.toLowerCase())),
});
export type VocabularyContent = z.infer<typeof vocabularyContentSchema>;
