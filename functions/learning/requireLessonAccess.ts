import { AppError } from '@garaa/domain/common/errors';
import { isFreeLesson, lessonSchema, type Lesson } from '@garaa/domain/learning/course';
import type { User } from '@garaa/domain/users/user';
import { requireDocument } from '../core/documents';
import { getEntitlementReference, getLessonReference } from './references';

/** The server's form of the rule `canOpenLesson`. Throws `not_found` or `lesson_locked`. */
export async function requireLessonAccess(user: User, lessonId: string): Promise<Lesson> {
  const lesson = await requireDocument(getLessonReference(lessonId), lessonSchema);
  if (user.role === 'editor') return lesson;
  if (!lesson.isVisible) throw new AppError('not_found', `lessonId=${lessonId} is unpublished`);
  if (isFreeLesson(lesson)) return lesson;
  const entitlement = await getEntitlementReference(user.id, lesson.courseId).get();
  if (entitlement.exists) return lesson;
  throw new AppError('lesson_locked', `userId=${user.id} lacks courseId=${lesson.courseId}`);
}
