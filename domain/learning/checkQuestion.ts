import { z } from 'zod';
import { createLineSchema, createTextSchema } from '../common/fields';
import { createUniquenessCheck } from './uniqueItems';

export const MAX_CHOICE_COUNT = 4;

const choiceSchema = createLineSchema(1, 300);

/** A practice question with immediate feedback. `answer` is the text of the correct choice. */
const checkQuestionSchema = z
  .object({
    prompt: createTextSchema(1, 600),
    choices: z
      .array(choiceSchema)
      .min(2)
      .max(MAX_CHOICE_COUNT)
      .superRefine(createUniquenessCheck((choice) => choice)),
    answer: choiceSchema,
    explanation: createTextSchema(1, 600),
  })
  .superRefine(({ choices, answer }, context) => {
    if (!choices.includes(answer)) {
      context.addIssue({
        code: 'custom',
        path: ['answer'],
        message: 'answer_not_in_choices',
        params: {
          description: `Answer is not among the choices: answer=${JSON.stringify(answer)}`,
        },
      });
    }
  });
export type CheckQuestion = z.infer<typeof checkQuestionSchema>;

export const checkQuestionsSchema = z
  .array(checkQuestionSchema)
  .min(1)
  .max(10)
  .superRefine(createUniquenessCheck((question) => question.prompt));
