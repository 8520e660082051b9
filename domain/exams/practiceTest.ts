import { z } from 'zod';

import { createLineSchema, createTextSchema } from '../common/fields';
import { sumMinutes } from './items';
import { createOptionsSchema } from './paperQuestion';
import { questionSchema } from './question';

export const EXAMS = ['ielts', 'toefl', 'sat'] as const;
export const TEST_FORMATS = ['full', 'drill', 'diagnostic'] as const;
export const SKILLS = [
  'listening',
  'reading',
  'writing',
  'speaking',
  'readingWriting',
  'math',
] as const;

export type Exam = (typeof EXAMS)[number];
export type Skill = (typeof SKILLS)[number];

export const SKILLS_BY_EXAM: Record<Exam, readonly Skill[]> = {
  ielts: ['listening', 'reading', 'writing', 'speaking'],
  toefl: ['reading', 'listening', 'writing', 'speaking'],
  sat: ['readingWriting', 'math'],
};

export const MAX_SECTION_COUNT = 8;
export const MAX_GROUP_COUNT = 60;
export const MAX_GROUP_QUESTION_COUNT = 30;
export const MAX_MATCHING_OPTION_COUNT = 12;
/** The longest lesson. */
const MAX_TEST_MINUTES = 240;

export const figureSchema = z.object({
  svg: createTextSchema(1, 20_000).regex(/^<svg[\s>][\s\S]*<\/svg>$/, 'figure_invalid'),
  /** Read by screen readers in place of the drawing. */
  description: createTextSchema(1, 1000),
});

/** The material that a group's questions share, as a student sees it during the test. */
export const groupMaterialSchema = z.object({
  title: createLineSchema(1, 120).optional(),
  instructions: createTextSchema(1, 600).optional(),
  /** Plain text; a blank line separates paragraphs. */
  passage: createTextSchema(1, 10_000).optional(),
  figure: figureSchema.optional(),
  audioKey: createLineSchema(1, 300).optional(),
  matchingOptions: createOptionsSchema(MAX_MATCHING_OPTION_COUNT).optional(),
});

const questionGroupSchema = groupMaterialSchema
  .extend({
    /** Part of the key: shown only in the review. */
    transcript: createTextSchema(1, 10_000).optional(),
    questions: z.array(questionSchema).min(1).max(MAX_GROUP_QUESTION_COUNT),
  })
  .superRefine(({ questions, matchingOptions = [] }, context) => {
    questions.forEach((question, index) => {
      if (question.type === 'matching' && !matchingOptions.includes(question.answer)) {
        context.addIssue({
          code: 'custom',
          path: ['questions', index, 'answer'],
          message: 'answer_not_in_choices',
          params: { description: 'answer must be one of matchingOptions' },
        });
      }
    });
  });

export const sectionDetailsSchema = z.object({
  skill: z.enum(SKILLS),
  title: createLineSchema(1, 80),
  minutes: z.int().min(1).max(120),
  breakMinutesAfter: z.int().min(1).max(30).optional(),
  instructions: createTextSchema(1, 1000),
});

export const testSectionSchema = sectionDetailsSchema.extend({
  groups: z.array(questionGroupSchema).min(1).max(MAX_GROUP_COUNT),
});

/** A test as an editor writes it, answer keys included. */
export const practiceTestSchema = z
  .object({
    exam: z.enum(EXAMS),
    format: z.enum(TEST_FORMATS),
    sections: z.array(testSectionSchema).min(1).max(MAX_SECTION_COUNT),
  })
  .refine(({ sections }) => sumMinutes(sections) <= MAX_TEST_MINUTES, {
    path: ['sections'],
    message: 'test_too_long',
    params: { description: `sections must not exceed ${MAX_TEST_MINUTES} minutes in all` },
  })
  .superRefine(({ exam, sections }, context) => {
    sections.forEach(({ skill }, index) => {
      if (!SKILLS_BY_EXAM[exam].includes(skill)) {
        context.addIssue({
          code: 'custom',
          path: ['sections', index, 'skill'],
          message: 'skill_not_in_exam',
          params: { description: `skill ${skill} is not part of exam ${exam}` },
        });
      }
    });
  });

export type Figure = z.infer<typeof figureSchema>;
export type QuestionGroup = z.infer<typeof questionGroupSchema>;
export type TestSection = z.infer<typeof testSectionSchema>;
export type PracticeTest = z.infer<typeof practiceTestSchema>;
