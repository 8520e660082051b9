import { DAY_MS } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import {
  accessRequestSchema,
  getAccessRequestId,
  requestCourseAccessContract,
} from '@garaa/domain/learning/access';
import { courseSchema } from '@garaa/domain/learning/course';
import { toUserSummary } from '@garaa/domain/users/user';
import { FieldValue } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { findDocument, requireDocument } from '../core/documents';
import { getAccessRequestReference, getCourseReference } from './references';

/** Repeating a pending or granted request changes nothing. */
export const requestCourseAccess = defineCallable(
  requestCourseAccessContract,
  { roles: ['student', 'employer'], rateLimit: { maxCount: 20, windowMs: DAY_MS } },
  async ({ courseId, note }, user) => {
    const course = await requireDocument(getCourseReference(courseId), courseSchema);
    if (!course.isPublished) throw new AppError('not_found', `courseId=${courseId} is a draft`);
    const reference = getAccessRequestReference(getAccessRequestId(user.id, courseId));
    await firestore.runTransaction(async (transaction) => {
      const request = await findDocument(reference, accessRequestSchema, transaction);
      if (request?.status === 'pending' || request?.status === 'granted') return;
      transaction.set(reference, {
        userId: user.id,
        user: toUserSummary(user),
        courseId,
        courseTitle: course.title,
        note,
        status: 'pending',
        updatedAt: FieldValue.serverTimestamp(),
      });
    });
    return null;
  },
);
