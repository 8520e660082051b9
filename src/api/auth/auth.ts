import {
  deleteAccountContract,
  requestDeletionCodeContract,
} from '@garaa/domain/auth/accountDeletion';
import { completeOnboardingContract, type Onboarding } from '@garaa/domain/auth/onboarding';
import { requestSignInCodeContract, verifySignInCodeContract } from '@garaa/domain/auth/signIn';
import type { Role } from '@garaa/domain/users/user';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { invokeCallable } from '../core/callables';
import type { FirebaseHandles } from '../core/firebase';

export function watchUserId(
  { auth }: FirebaseHandles,
  onUserId: (userId: string | null) => void,
): () => void {
  return onAuthStateChanged(auth, (user) => onUserId(user?.uid ?? null));
}

export function requestSignInCode(firebase: FirebaseHandles, email: string): Promise<null> {
  return invokeCallable(firebase, requestSignInCodeContract, { email });
}

export async function signInWithCode(
  firebase: FirebaseHandles,
  email: string,
  code: string,
  requestId?: string,
): Promise<void> {
  const input = { email, code, requestId };
  const { token } = await invokeCallable(firebase, verifySignInCodeContract, input);
  await signInWithCustomToken(firebase.auth, token);
}

/** Refreshes the ID token if its role claim, which the rules read, differs from `role`. */
export async function refreshRoleClaim({ auth }: FirebaseHandles, role: Role): Promise<void> {
  const token = await auth.currentUser?.getIdTokenResult();
  if (token?.claims.role !== role) await auth.currentUser?.getIdToken(true);
}

export async function completeOnboarding(
  firebase: FirebaseHandles,
  onboarding: Onboarding,
): Promise<void> {
  await invokeCallable(firebase, completeOnboardingContract, onboarding);
  await refreshRoleClaim(firebase, onboarding.role);
}

export async function getIdToken({ auth }: Pick<FirebaseHandles, 'auth'>): Promise<string> {
  return (await auth.currentUser?.getIdToken()) ?? '';
}

export function signOutUser({ auth }: FirebaseHandles): Promise<void> {
  return signOut(auth);
}

export function requestDeletionCode(firebase: FirebaseHandles): Promise<null> {
  return invokeCallable(firebase, requestDeletionCodeContract, null);
}

export async function deleteAccount(firebase: FirebaseHandles, code: string): Promise<void> {
  await invokeCallable(firebase, deleteAccountContract, { code });
  await signOutUser(firebase);
}

/** The signed-in user's id, once the stored session has been restored. */
export async function restoreUserId({ auth }: FirebaseHandles): Promise<string | null> {
  await auth.authStateReady();
  return auth.currentUser?.uid ?? null;
}
