import { z } from 'zod';

import type { CallableContract } from '../common/callable';
import { DAY_MS } from '../common/dates';
import { idSchema, timestampSchema } from '../common/fields';
import { answersSchema } from './answers';
import { estimateSchema, tallySchema } from './estimates';
import { versionSchema } from './paper';
import { questionTypeSchema } from './paperQuestion';
import { EXAMS, SKILLS, testSectionSchema } from './practiceTest';

const skillScoreSchema = tallySchema.extend({ estimate: estimateSchema.nullable() });

const skillResultSchema = skillScoreSchema.extend({
  skill: z.enum(SKILLS),
  /** Writing and speaking tasks, which `questionCount` leaves out. */
  selfAssessedCount: z.number(),
  sections: z.array(tallySchema),
  /** The same skill in the user's latest earlier attempt at this test. */
  previous: skillScoreSchema.nullable(),
});
export type SkillResult = z.infer<typeof skillResultSchema>;

const testResultSchema = tallySchema.extend({
  skills: z.array(skillResultSchema),
  types: z.array(tallySchema.extend({ type: questionTypeSchema })),
});
export type TestResult = z.infer<typeof testResultSchema>;

const submissionSchema = z.object({
  /** Chosen when the test starts, so that submitting twice gives one attempt. */
  id: idSchema,
  lessonId: idSchema,
  version: versionSchema,
  /** Null for the whole test. */
  skill: z.enum(SKILLS).nullable(),
  answers: answersSchema,
  /** By the phone's clock. */
  startedAt: z.int(),
  /** Time spent on questions. */
  durationMs: z.int().min(0).max(DAY_MS),
});
export type Submission = z.infer<typeof submissionSchema>;

/** `users/{userId}/testAttempts/{id}`. */
export const testAttemptSchema = submissionSchema.extend({
  userId: idSchema,
  exam: z.enum(EXAMS),
  /** The percentage of correct answers, or null if nothing was machine-scored. */
  score: z.number().nullable(),
  result: testResultSchema,
  startedAt: timestampSchema,
  finishedAt: timestampSchema,
});
export type TestAttempt = z.infer<typeof testAttemptSchema>;

export const submitTestContract = {
  name: 'submitTest',
  input: submissionSchema,
  output: testAttemptSchema,
} satisfies CallableContract;

export const getTestReviewContract = {
  name: 'getTestReview',
  input: z.object({ attemptId: idSchema }),
  output: z.object({
    answers: answersSchema,
    /** Only the sections that the attempt covered, with their keys. */
    sections: z.array(testSectionSchema.extend({ index: z.number() })),
  }),
} satisfies CallableContract;
export type TestReview = z.infer<typeof getTestReviewContract.output>;
