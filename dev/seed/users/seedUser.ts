import { CAPITAL_CODE, type CityCode } from '@garaa/domain/common/locations';
import type { User } from '@garaa/domain/users/user';
import { createAccount } from '../../../functions/users/createAccount';
import { getAccountReference, getUserReference } from '../../../functions/users/users';

export interface SeedUser
  extends
    Pick<User, 'id' | 'role' | 'displayName'>,
    Partial<Pick<User, 'headline' | 'visibility' | 'companyId'>> {
  city?: CityCode;
  phone?: string;
}

/** Creates the account `{id}@example.mn` as onboarding does, then applies the optional fields. */
export async function seedUser({
  id,
  role,
  city = CAPITAL_CODE,
  phone,
  ...profile
}: SeedUser): Promise<void> {
  await createAccount({
    id,
    email: `${id}@example.mn`,
    role,
    displayName: profile.displayName,
    city,
  });
  await getUserReference(id).update(profile);
  if (phone) await getAccountReference(id).update({ phone });
}
