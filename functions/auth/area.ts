import type { Area } from '../core/area';
import { completeOnboarding } from './completeOnboarding';
import { deleteAccount } from './deleteAccount';
import { requestDeletionCode } from './requestDeletionCode';
import { requestSignInCode } from './requestSignInCode';
import { verifySignInCode } from './verifySignInCode';

export const authArea: Area = {
  callables: [
    requestSignInCode,
    verifySignInCode,
    completeOnboarding,
    requestDeletionCode,
    deleteAccount,
  ],
};
