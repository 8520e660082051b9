import type { Lesson } from '@garaa/domain/learning/course';
import { lessonProgressSchema, type LessonProgress } from '@garaa/domain/learning/progress';
import { doc, limit, orderBy, query, serverTimestamp, setDoc } from 'firebase/firestore';
import type { FirebaseHandles } from '../core/firebase';
import { watchDocuments, type Watch } from '../core/watch';
import { getUserCollection } from './userCollection';

const MAX_PROGRESS_COUNT = 2000;

/** The latest completion comes first. */
export function watchLessonProgress(firebase: FirebaseHandles): Watch<LessonProgress[]> {
  const progress = query(
    getUserCollection(firebase, 'lessonProgress'),
    orderBy('completedAt', 'desc'),
    limit(MAX_PROGRESS_COUNT),
  );
  return watchDocuments(progress, lessonProgressSchema);
}

export function saveLessonProgress(
  firebase: FirebaseHandles,
  { id, courseId }: Pick<Lesson, 'id' | 'courseId'>,
  score: number | null,
): Promise<void> {
  const reference = doc(getUserCollection(firebase, 'lessonProgress'), id);
  return setDoc(reference, { courseId, score, completedAt: serverTimestamp() });
}
