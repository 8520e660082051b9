import { z } from 'zod';

import { createLineSchema, createTextSchema } from '../common/fields';
import {
  choicePaperSchema,
  lettersSchema,
  matchingPaperSchema,
  MAX_LIST_LENGTH,
  numberPaperSchema,
  optionSchema,
  sentenceBuildingPaperSchema,
  speakingPaperSchema,
  textPaperSchema,
  trueFalseNotGivenPaperSchema,
  wordCompletionPaperSchema,
  writingPaperSchema,
} from './paperQuestion';
import { canBuildSentence, countWords } from './words';

export const TRUE_FALSE_NOT_GIVEN_ANSWERS = ['true', 'false', 'notGiven'] as const;

const explanation = createTextSchema(1, 1500);

const selfAssessmentFields = {
  modelAnswer: createTextSchema(1, 5000),
  checklist: z.array(createLineSchema(1, 200)).min(1).max(MAX_LIST_LENGTH),
  explanation,
};

/** An integer, decimal or fraction of at most 5 characters, not counting a minus sign. */
const numberAnswerSchema = z
  .string()
  .trim()
  .regex(/^-?(?=.{1,5}$)(\d+|\d*\.\d+|\d+\/[1-9]\d*)$/, 'number_answer_invalid');

function createAcceptedAnswersSchema(answerSchema: z.ZodString): z.ZodArray<z.ZodString> {
  return z.array(answerSchema).min(1).max(MAX_LIST_LENGTH);
}

const choiceQuestionSchema = choicePaperSchema
  .extend({ answer: optionSchema, explanation })
  .refine(({ options, answer }) => options.includes(answer), {
    path: ['answer'],
    message: 'answer_not_in_choices',
    params: { description: 'answer must be one of options' },
  });

const textQuestionSchema = textPaperSchema
  .extend({ acceptedAnswers: createAcceptedAnswersSchema(createLineSchema(1, 80)), explanation })
  .refine(
    ({ acceptedAnswers, wordLimit }) =>
      acceptedAnswers.every((answer) => countWords(answer) <= wordLimit),
    {
      path: ['acceptedAnswers'],
      message: 'answer_over_word_limit',
      params: { description: 'acceptedAnswers must not exceed wordLimit' },
    },
  );

/** `answer` holds the missing letters only. */
const wordCompletionQuestionSchema = wordCompletionPaperSchema
  .extend({
    answer: lettersSchema,
    explanation,
  })
  .refine(({ answer, missingLetterCount }) => answer.length === missingLetterCount, {
    path: ['answer'],
    error: 'answer must have missingLetterCount letters',
  });

/** An accepted answer is the ordered tiles joined by spaces, without `prefix` and `suffix`. */
const sentenceBuildingQuestionSchema = sentenceBuildingPaperSchema
  .extend({ acceptedAnswers: createAcceptedAnswersSchema(createLineSchema(1, 400)), explanation })
  .refine(
    ({ acceptedAnswers, tiles }) =>
      acceptedAnswers.every((answer) => canBuildSentence(answer, tiles)),
    {
      path: ['acceptedAnswers'],
      message: 'answer_not_from_tiles',
      params: { description: 'acceptedAnswers must be sequences of tiles' },
    },
  );

/** One numbered item with its key. Writing and speaking are self-assessed; the rest score 1 point. */
export const questionSchema = z.discriminatedUnion('type', [
  choiceQuestionSchema,
  matchingPaperSchema.extend({ answer: optionSchema, explanation }),
  trueFalseNotGivenPaperSchema.extend({
    answer: z.enum(TRUE_FALSE_NOT_GIVEN_ANSWERS),
    explanation,
  }),
  textQuestionSchema,
  numberPaperSchema.extend({
    acceptedAnswers: createAcceptedAnswersSchema(numberAnswerSchema),
    explanation,
  }),
  wordCompletionQuestionSchema,
  sentenceBuildingQuestionSchema,
  writingPaperSchema.extend(selfAssessmentFields),
  speakingPaperSchema.extend(selfAssessmentFields),
]);

export type Question = z.infer<typeof questionSchema>;
