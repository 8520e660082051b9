import { verifySignInCodeContract } from '@garaa/domain/auth/signIn';
import { auth } from '../core/admin';
import { definePublicCallable } from '../core/callable';
import { syncAuthUser } from '../users/syncAuthUser';
import { consumeEmailCode } from './emailCodes';
import { assignUserId } from './identities';

/** A suspended user is signed in too, so that they can delete the account; all else is denied. */
export const verifySignInCode = definePublicCallable(
  verifySignInCodeContract,
  async ({ email, code, requestId }) => {
    await consumeEmailCode('signIn', email, code, requestId);
    const userId = await assignUserId(email);
    await syncAuthUser(userId);
    // A claim inside the token would override every later change of role.
    return { token: await auth.createCustomToken(userId) };
  },
);
