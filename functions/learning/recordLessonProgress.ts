import type { Lesson } from '@garaa/domain/learning/course';
import { Timestamp } from 'firebase-admin/firestore';
import { getLessonProgressReference } from './references';

/** Marks the lesson completed. `score` is the percentage of correct answers, or null. */
export async function recordLessonProgress(
  userId: string,
  { id, courseId }: Pick<Lesson, 'id' | 'courseId'>,
  score: number | null,
  completedAtMs = Date.now(),
): Promise<void> {
  const completedAt = Timestamp.fromMillis(completedAtMs);
  await getLessonProgressReference(userId, id).set({ courseId, score, completedAt });
}
