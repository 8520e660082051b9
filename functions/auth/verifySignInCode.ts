import { verifySignInCodeContract } from '@garaa/domain/auth/signIn';
import { AppError } from '@garaa/domain/common/errors';
import { auth } from '../core/admin';
import { definePublicCallable } from '../core/callable';
import { syncAuthUser } from '../users/syncAuthUser';
import { findUser } from '../users/users';
import { consumeEmailCode } from './emailCodes';
import { assignUserId } from './identities';

export const verifySignInCode = definePublicCallable(
  verifySignInCodeContract,
  async ({ email, code }) => {
    await consumeEmailCode('signIn', email, code);
    const userId = await assignUserId(email);
    const user = await findUser(userId);
    if (user?.isSuspended) throw new AppError('suspended', `userId=${userId} is suspended`);
    await syncAuthUser(userId);
    // A claim inside the token would override every later change of role.
    return { token: await auth.createCustomToken(userId) };
  },
);
