import { requestDeletionCodeContract } from '@garaa/domain/auth/accountDeletion';
import { defineCallable } from '../core/callable';
import { assertAccountDeletable } from './assertAccountDeletable';
import { issueEmailCode } from './emailCodes';
import { requireVerifiedEmail } from './identities';

export const requestDeletionCode = defineCallable(
  requestDeletionCodeContract,
  { allowsSuspended: true },
  async (_input, user) => {
    await assertAccountDeletable(user);
    await issueEmailCode('deleteAccount', await requireVerifiedEmail(user.id));
    return null;
  },
);
