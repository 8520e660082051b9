import { POLICY_VERSION } from '@garaa/domain/auth/onboarding';
import type { CityCode } from '@garaa/domain/common/locations';
import { buildNameSearchKeys } from '@garaa/domain/search/nameKeys';
import type { Role } from '@garaa/domain/users/user';
import { FieldValue } from 'firebase-admin/firestore';
import { getIdentityReference } from '../auth/identities';
import { firestore } from '../core/admin';
import { getCvReference } from '../profile/cvs';
import { syncAuthUser } from './syncAuthUser';
import { findUser, getAccountReference, getUserReference } from './users';

export interface NewAccount {
  id: string;
  email: string;
  role: Role;
  displayName: string;
  city: CityCode;
}

/** Creates the user with their private document and empty CV. An existing user is unchanged. */
export async function createAccount({
  id,
  email,
  role,
  displayName,
  city,
}: NewAccount): Promise<void> {
  // The app leaves onboarding as soon as the document exists, so a failure to set the claim must
  // come first. A claim alone grants nothing.
  await syncAuthUser(id, role);
  const now = FieldValue.serverTimestamp();
  await firestore.runTransaction(async (transaction) => {
    if (await findUser(id, transaction)) return;
    transaction.set(getUserReference(id), {
      role,
      displayName,
      nameKeys: buildNameSearchKeys(displayName),
      headline: null,
      city,
      avatarKey: null,
      visibility: role === 'student' ? 'connections' : 'public',
      companyId: null,
      isSuspended: false,
      createdAt: now,
    });
    transaction.set(getAccountReference(id), {
      email,
      phone: null,
      availability: null,
      consent: { policyVersion: POLICY_VERSION, consentedAt: now },
    });
    transaction.set(getCvReference(id), { userId: id, updatedAt: now });
    transaction.set(getIdentityReference(email), { userId: id, email });
  });
  // A concurrent call may have stored another role.
  await syncAuthUser(id);
}
