import { AppError } from '@garaa/domain/common/errors';
import type { ReportReason } from '@garaa/domain/moderation/report';
import { toUserSummary } from '@garaa/domain/users/user';
import { FieldValue } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { findUser, getUserReference } from '../users/users';
import { suspensions } from './references';

/** The rules and callables read `isSuspended` on each request, so access ends at once. */
export function suspendUser(userId: string, reason: ReportReason): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const user = await findUser(userId, transaction);
    if (!user) return;
    if (user.role === 'editor') {
      throw new AppError('editor_not_suspendable', `userId=${userId} has role=editor`);
    }
    transaction.update(getUserReference(userId), { isSuspended: true });
    transaction.set(suspensions.doc(userId), {
      user: toUserSummary(user),
      reason,
      createdAt: FieldValue.serverTimestamp(),
    });
  });
}
