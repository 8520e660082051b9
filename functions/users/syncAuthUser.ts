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

/** Creates the Auth user if it is missing, and copies the user document's role to its claim. */
export async function syncAuthUser(userId: string): Promise<void> {
  await ignoreAuthError(auth.createUser({ uid: userId }), 'auth/uid-already-exists');
  const user = await findUser(userId);
  if (user) await auth.setCustomUserClaims(userId, { role: user.role });
}
