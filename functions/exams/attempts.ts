import { AppError } from '@garaa/domain/common/errors';
import { testAttemptSchema, type Submission, type TestAttempt } from '@garaa/domain/exams/attempt';
import { getScorePercent, scoreTest } from '@garaa/domain/exams/scoring';
import type { Lesson } from '@garaa/domain/learning/course';
import { Timestamp, type CollectionReference } from 'firebase-admin/firestore';
import { createOnce, findDocuments, requireDocument } from '../core/documents';
import { recordLessonProgress } from '../learning/recordLessonProgress';
import { getUserReference } from '../users/users';
import { requirePracticeTest } from './practiceTests';

/** How far back to look for an earlier attempt at the same skill. */
const MAX_COMPARED_ATTEMPT_COUNT = 20;

export function getAttemptCollection(userId: string): CollectionReference {
  return getUserReference(userId).collection('testAttempts');
}

/** Scores `submission` against the version that it used. The first write of an id wins. */
export async function storeAttempt(
  userId: string,
  lesson: Lesson,
  { id, ...submission }: Submission,
  finishedAtMs: number,
): Promise<TestAttempt> {
  const attempts = getAttemptCollection(userId);
  const [test, previousAttempts] = await Promise.all([
    requirePracticeTest(lesson.id, submission.version),
    findDocuments(
      attempts
        .where('lessonId', '==', lesson.id)
        .orderBy('finishedAt', 'desc')
        .limit(MAX_COMPARED_ATTEMPT_COUNT),
      testAttemptSchema,
    ),
  ]);
  const result = scoreTest(
    test,
    submission,
    previousAttempts.map((attempt) => attempt.result),
  );
  if (result.skills.length === 0) {
    throw new AppError('invalid_input', `lessonId=${lesson.id} has no skill=${submission.skill}`);
  }
  const score = getScorePercent(result);

  // Written first: once the attempt exists, a retry returns it without writing anything.
  if (submission.skill === null) await recordLessonProgress(userId, lesson, score, finishedAtMs);
  const latestStartMs = finishedAtMs - submission.durationMs;
  await createOnce(attempts.doc(id), {
    ...submission,
    userId,
    exam: test.exam,
    score,
    result,
    // The phone's clock may be wrong.
    startedAt: Timestamp.fromMillis(Math.max(Math.min(submission.startedAt, latestStartMs), 0)),
    finishedAt: Timestamp.fromMillis(finishedAtMs),
  });
  return requireDocument(attempts.doc(id), testAttemptSchema);
}
