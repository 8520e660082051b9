import { z } from 'zod';
import type { CallableContract } from '../common/callable';
import { cityCodeSchema } from '../common/locations';
import { displayNameSchema, roleSchema } from '../users/user';

/** The date of the terms and privacy policy that a new user consents to. */
export const POLICY_VERSION = '2027-01-10';

export const onboardingSchema = z.object({
  role: roleSchema.exclude(['editor']),
  displayName: displayNameSchema,
  city: cityCodeSchema,
  hasConsented: z.boolean().refine((hasConsented) => hasConsented, 'consent_required'),
});
export type Onboarding = z.infer<typeof onboardingSchema>;

export const completeOnboardingContract = {
  name: 'completeOnboarding',
  input: onboardingSchema,
  output: z.null(),
} satisfies CallableContract;
