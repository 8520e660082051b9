import { HOUR_MS } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import { answerConnectionContract } from '@garaa/domain/profile/connection';
import { FieldValue } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import {
  deleteConnectionNotifications,
  findConnection,
  getConnectionReference,
  notifyOfConnection,
} from './connections';

export const answerConnection = defineCallable(
  answerConnectionContract,
  { rateLimit: { maxCount: 200, windowMs: HOUR_MS } },
  async ({ userId, status }, addressee) => {
    await firestore.runTransaction(async (transaction) => {
      const connection = await findConnection(addressee.id, userId, transaction);
      const isAddressee = connection?.addresseeId === addressee.id;
      const isRetry = isAddressee && connection.status === status;
      if (isRetry) return;
      if (!isAddressee || connection.status !== 'pending') {
        throw new AppError('connection_request_missing', `No request from userId=${userId}`);
      }
      transaction.update(getConnectionReference(addressee.id, userId), {
        status,
        updatedAt: FieldValue.serverTimestamp(),
      });
      if (status === 'declined') deleteConnectionNotifications(connection, transaction);
    });
    if (status === 'accepted') await notifyOfConnection('connection_accepted', addressee, userId);
    return null;
  },
);
