import { DAY_MS } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import { getConnectionState, requestConnectionContract } from '@garaa/domain/profile/connection';
import { toUserSummary, type User } from '@garaa/domain/users/user';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { findUser, isBlockedEitherWay } from '../users/users';
import { findConnection, getConnectionReference, notifyOfConnection } from './connections';

/** One error for every cause, so that the caller cannot tell a block from a private profile. */
async function requireAddressee(
  requesterId: string,
  addresseeId: string,
  transaction: Transaction,
): Promise<User> {
  const addressee = await findUser(addresseeId, transaction);
  const isBlocked = await isBlockedEitherWay(requesterId, addresseeId, transaction);
  if (!addressee || addressee.isSuspended || addressee.visibility === 'private' || isBlocked) {
    throw new AppError('connection_unavailable', `userId=${addresseeId} cannot be requested`);
  }
  return addressee;
}

export const requestConnection = defineCallable(
  requestConnectionContract,
  { rateLimit: { maxCount: 50, windowMs: DAY_MS } },
  async ({ userId }, requester) => {
    if (userId === requester.id) throw new AppError('invalid_input', 'userId is the caller');
    const reference = getConnectionReference(requester.id, userId);
    const updatedAt = FieldValue.serverTimestamp();

    const notificationKind = await firestore.runTransaction(async (transaction) => {
      const connection = await findConnection(requester.id, userId, transaction);
      switch (getConnectionState(connection, requester.id, Date.now())) {
        case 'connected':
        case 'outgoing':
          return null;
        case 'cooldown':
          throw new AppError('connection_declined', `userId=${userId} declined recently`);
        case 'incoming':
          transaction.update(reference, { status: 'accepted', updatedAt });
          return 'connection_accepted';
        case 'none':
          transaction.set(reference, {
            memberIds: [requester.id, userId],
            requesterId: requester.id,
            addresseeId: userId,
            requester: toUserSummary(requester),
            addressee: toUserSummary(await requireAddressee(requester.id, userId, transaction)),
            status: 'pending',
            updatedAt,
          });
          return 'connection_requested';
      }
    });

    if (notificationKind) await notifyOfConnection(notificationKind, requester, userId);
    return null;
  },
);
