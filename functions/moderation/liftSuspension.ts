import { liftSuspensionContract } from '@garaa/domain/moderation/suspension';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { getUserReference } from '../users/users';
import { suspensions } from './references';

export const liftSuspension = defineCallable(
  liftSuspensionContract,
  { roles: ['editor'] },
  async ({ userId }) => {
    await firestore.runTransaction(async (transaction) => {
      const suspension = await transaction.get(suspensions.doc(userId));
      if (!suspension.exists) return;
      transaction.update(getUserReference(userId), { isSuspended: false });
      transaction.delete(suspension.ref);
    });
    return null;
  },
);
