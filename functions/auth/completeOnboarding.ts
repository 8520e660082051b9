import { completeOnboardingContract } from '@garaa/domain/auth/onboarding';
import { AppError } from '@garaa/domain/common/errors';
import { definePublicCallable } from '../core/callable';
import { createAccount } from '../users/createAccount';
import { requireVerifiedEmail } from './identities';

/** Repeating it changes nothing, so the role is chosen once. */
export const completeOnboarding = definePublicCallable(
  completeOnboardingContract,
  async ({ role, displayName, city }, { userId }) => {
    if (!userId) throw new AppError('unauthenticated', 'completeOnboarding requires an ID token');
    const email = await requireVerifiedEmail(userId);
    await createAccount({ id: userId, email, role, displayName, city });
    return null;
  },
);
