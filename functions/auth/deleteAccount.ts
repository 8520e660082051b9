import { deleteAccountContract } from '@garaa/domain/auth/accountDeletion';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { getUserReference } from '../users/users';
import { assertAccountDeletable } from './assertAccountDeletable';
import { consumeEmailCode } from './emailCodes';
import { getIdentityReference, requireVerifiedEmail } from './identities';

/** Ends the account's access in one commit; a retried trigger then erases its data. */
export const deleteAccount = defineCallable(deleteAccountContract, {}, async ({ code }, user) => {
  await assertAccountDeletable(user);
  const email = await requireVerifiedEmail(user.id);
  await consumeEmailCode('deleteAccount', email, code);
  await firestore
    .batch()
    .delete(getUserReference(user.id))
    .delete(getIdentityReference(email))
    .set(firestore.doc(`accountDeletions/${user.id}`), { companyId: user.companyId })
    .commit();
  return null;
});
