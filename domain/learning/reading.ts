import { z } from 'zod';
import { createTextSchema } from '../common/fields';
import { splitByGlossary } from './glossary';
import { createUniquenessCheck } from './uniqueItems';
import { wordDefinitionSchema } from './vocabulary';

const readingPageSchema = z
  .object({
    text: createTextSchema(1, 1500),
    translation: createTextSchema(1, 2000),
    /** Each `word` is spelled as it appears in `text`, inflection included. */
    glossary: z
      .array(wordDefinitionSchema)
      .max(40)
      .superRefine(createUniquenessCheck(({ word }) => word.toLowerCase())),
  })
  .superRefine(({ text, glossary }, context) => {
    const matchedWords = splitByGlossary(text, glossary).map(({ definition }) => definition?.word);
    glossary.forEach(({ word }, index) => {
      if (!matchedWords.includes(word)) {
        context.addIssue({
          code: 'custom',
          path: ['glossary', index, 'word'],
          message: 'word_not_on_page',
          params: {
            description: `Glossary word is absent from its page: word=${JSON.stringify(word)}`,
          },
        });
      }
    });
  });
export type ReadingPage = z.infer<typeof readingPageSchema>;

export const readingContentSchema = z.object({
  pages: z
    .array(readingPageSchema)
    .min(1)
    .max(20)
    .superRefine(createUniquenessCheck((page) => page.text)),
});
export type ReadingContent = z.infer<typeof readingContentSchema>;
