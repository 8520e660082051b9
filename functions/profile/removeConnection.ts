import { getConnectionState, removeConnectionContract } from '@garaa/domain/profile/connection';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { deleteConnection, findConnection } from './connections';

export const removeConnection = defineCallable(
  removeConnectionContract,
  {},
  async ({ userId }, user) => {
    await firestore.runTransaction(async (transaction) => {
      const connection = await findConnection(user.id, userId, transaction);
      if (!connection) return;
      const state = getConnectionState(connection, user.id, Date.now());
      // A declined request stays, or removing it would end its cooldown.
      if (state === 'connected' || state === 'outgoing') deleteConnection(connection, transaction);
    });
    return null;
  },
);
