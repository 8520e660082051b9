import { z } from 'zod';
import { createLineSchema, createTextSchema } from '../common/fields';
import { checkQuestionsSchema } from './checkQuestion';
import { createUniquenessCheck } from './uniqueItems';

const grammarExampleSchema = z.object({
  text: createTextSchema(1, 800),
  reading: createLineSchema(0, 300).default(''),
  /** The translation of `text`, or a remark on it when it is already in Mongolian. */
  translation: createTextSchema(0, 600).default(''),
});
export type GrammarExample = z.infer<typeof grammarExampleSchema>;

const grammarSectionSchema = z.object({
  heading: createLineSchema(1, 100),
  /** Plain text without markup; line breaks are displayed. */
  body: createTextSchema(1, 2000),
  examples: z
    .array(grammarExampleSchema)
    .max(12)
    .superRefine(createUniquenessCheck((example) => example.text))
    .default([]),
  tip: createTextSchema(0, 600).default(''),
});
export type GrammarSection = z.infer<typeof grammarSectionSchema>;

/** Structured text with a short check. AI skills and exam strategy lessons use it too. */
export const grammarContentSchema = z.object({
  sections: z
    .array(grammarSectionSchema)
    .min(1)
    .max(10)
    .superRefine(createUniquenessCheck((section) => section.heading)),
  questions: checkQuestionsSchema,
});
export type GrammarContent = z.infer<typeof grammarContentSchema>;
