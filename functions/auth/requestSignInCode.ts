import { requestSignInCodeContract } from '@garaa/domain/auth/signIn';
import { HOUR_MS } from '@garaa/domain/common/dates';
import { definePublicCallable } from '../core/callable';
import { enforceRateLimit } from '../core/rateLimit';
import { issueEmailCode } from './emailCodes';

// A campus or a mobile carrier puts many students behind one address.
const CALLER_RATE_LIMIT = { maxCount: 200, windowMs: HOUR_MS };

/** Never looks the address up, so the reply is the same whether or not it has an account. */
export const requestSignInCode = definePublicCallable(
  requestSignInCodeContract,
  async ({ email }, { ipAddress }) => {
    await enforceRateLimit(`requestSignInCode:${ipAddress}`, CALLER_RATE_LIMIT);
    await issueEmailCode('signIn', email);
    return null;
  },
);
