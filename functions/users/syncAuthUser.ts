import type { Role } from '@garaa/domain/users/user';
import { FirebaseAuthError } from 'firebase-admin/auth';
import { auth } from '../core/admin';
import { findUser } from './users';

export async function ignoreAuthError(
  operation: Promise<unknown>,
  ignoredCode: string,
): Promise<void> {
  try {
    await operation;
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === ignoredCode)) throw error;
  }
}

/**
 * Creates the Auth user if it is missing, and copies the user document's role to its claim.
 * `pendingRole` is claimed while there is no user document.
 */
export async function syncAuthUser(userId: string, pendingRole?: Role): Promise<void> {
  await ignoreAuthError(auth.createUser({ uid: userId }), 'auth/uid-already-exists');
  const role = (await findUser(userId))?.role ?? pendingRole;
  if (role) await auth.setCustomUserClaims(userId, { role });
}
