import { HOUR_MS } from '@garaa/domain/common/dates';
import { submitTestContract, testAttemptSchema } from '@garaa/domain/exams/attempt';
import { defineCallable } from '../core/callable';
import { findDocument } from '../core/documents';
import { requireLessonAccess } from '../learning/requireLessonAccess';
import { getAttemptCollection, storeAttempt } from './attempts';

export const submitTest = defineCallable(
  submitTestContract,
  { rateLimit: { maxCount: 120, windowMs: HOUR_MS } },
  async (submission, user) => {
    const reference = getAttemptCollection(user.id).doc(submission.id);
    const storedAttempt = await findDocument(reference, testAttemptSchema);
    if (storedAttempt) return storedAttempt;
    const lesson = await requireLessonAccess(user, submission.lessonId);
    return storeAttempt(user.id, lesson, submission, Date.now());
  },
);
