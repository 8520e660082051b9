import { deleteAccountContract } from '@garaa/domain/auth/accountDeletion';
import { FieldValue } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { getUserReference } from '../users/users';
import { assertAccountDeletable } from './assertAccountDeletable';
import { consumeEmailCode } from './emailCodes';
import {
  getIdentityReference,
  getSuspendedAddressReference,
  requireVerifiedEmail,
} from './identities';

/** Ends the account's access in one commit; a retried trigger then erases its data. */
export const deleteAccount = defineCallable(
  deleteAccountContract,
  { allowsSuspended: true },
  async ({ code }, user) => {
    await assertAccountDeletable(user);
    const email = await requireVerifiedEmail(user.id);
    await consumeEmailCode('deleteAccount', email, code);
    const batch = firestore
      .batch()
      .delete(getUserReference(user.id))
      .delete(getIdentityReference(email))
      .set(firestore.doc(`accountDeletions/${user.id}`), { companyId: user.companyId });
    if (user.isSuspended) {
      batch.set(getSuspendedAddressReference(email), { createdAt: FieldValue.serverTimestamp() });
    }
    await batch.commit();
    return null;
  },
);
