import { AppError } from '@garaa/domain/common/errors';
import type { Auth } from 'firebase/auth';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import type { Functions } from 'firebase/functions';

export interface FirebaseHandles {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function requireUserId({ auth }: FirebaseHandles): string {
  if (!auth.currentUser) throw new AppError('unauthenticated', 'auth.currentUser is null');
  return auth.currentUser.uid;
}

/** The SDK cannot see the phone's connectivity, and would wait out a back-off of up to a minute. */
export function setFirestoreOnline(
  { firestore }: FirebaseHandles,
  isOnline: boolean,
): Promise<void> {
  return isOnline ? enableNetwork(firestore) : disableNetwork(firestore);
}
