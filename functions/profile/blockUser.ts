import { HOUR_MS } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import { blockUserContract, MAX_BLOCK_COUNT } from '@garaa/domain/profile/block';
import { toUserSummary, userSchema } from '@garaa/domain/users/user';
import { FieldValue } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { requireDocument } from '../core/documents';
import { getBlockReference, getUserReference } from '../users/users';
import { canSeeSummary } from './canSeeSummary';
import { deleteConnection, findConnection } from './connections';

export const blockUser = defineCallable(
  blockUserContract,
  { rateLimit: { maxCount: 60, windowMs: HOUR_MS } },
  async ({ userId }, blocker) => {
    if (userId === blocker.id) throw new AppError('invalid_input', 'userId is the caller');
    const reference = getBlockReference(blocker.id, userId);
    const { count } = (await reference.parent.count().get()).data();
    if (count >= MAX_BLOCK_COUNT) {
      throw new AppError('block_limit_reached', `Block count=${count} max=${MAX_BLOCK_COUNT}`);
    }

    await firestore.runTransaction(async (transaction) => {
      const isRetry = (await transaction.get(reference)).exists;
      if (isRetry) return;
      const connection = await findConnection(blocker.id, userId, transaction);
      const user = await requireDocument(getUserReference(userId), userSchema, transaction);
      // Anyone can block any id, so a block must not disclose whose private profile it is.
      const hasSummary = await canSeeSummary(blocker.id, user);
      transaction.create(reference, {
        blockedId: userId,
        blocked: hasSummary ? toUserSummary(user) : null,
        hasSummary,
        createdAt: FieldValue.serverTimestamp(),
      });
      // A declined request stays, or blocking and unblocking would end its cooldown.
      if (connection && connection.status !== 'declined') deleteConnection(connection, transaction);
    });
    return null;
  },
);
