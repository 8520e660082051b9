import { getTestReviewContract, testAttemptSchema } from '@garaa/domain/exams/attempt';
import { selectSections } from '@garaa/domain/exams/items';
import { defineCallable } from '../core/callable';
import { requireDocument } from '../core/documents';
import { requireLessonAccess } from '../learning/requireLessonAccess';
import { getAttemptCollection } from './attempts';
import { requirePracticeTest } from './practiceTests';

/** The only way for a student to see keys: those of the sections of a finished attempt. */
export const getTestReview = defineCallable(
  getTestReviewContract,
  {},
  async ({ attemptId }, user) => {
    const { lessonId, version, skill, answers } = await requireDocument(
      getAttemptCollection(user.id).doc(attemptId),
      testAttemptSchema,
    );
    await requireLessonAccess(user, lessonId);
    const test = await requirePracticeTest(lessonId, version);
    return { answers, sections: selectSections(test.sections, skill) };
  },
);
