import { accountSchema, type Account } from '@garaa/domain/users/account';
import { userSchema, type User } from '@garaa/domain/users/user';
import { doc, updateDoc, type DocumentReference } from 'firebase/firestore';
import { fetchDocument } from '../core/documents';
import { requireUserId, type FirebaseHandles } from '../core/firebase';
import { watchDocument, type Watch } from '../core/watch';

export type UserChanges = Partial<
  Pick<User, 'displayName' | 'headline' | 'city' | 'avatarKey' | 'visibility'>
>;
export type AccountChanges = Partial<Pick<Account, 'phone' | 'availability'>>;

export function getUserReference(
  { firestore }: FirebaseHandles,
  userId: string,
): DocumentReference {
  return doc(firestore, 'users', userId);
}

function getAccountReference(firebase: FirebaseHandles): DocumentReference {
  return doc(firebase.firestore, 'users', requireUserId(firebase), 'private', 'account');
}

export function watchUser(firebase: FirebaseHandles, userId: string): Watch<User | null> {
  return watchDocument(getUserReference(firebase, userId), userSchema);
}

export function updateUser(firebase: FirebaseHandles, changes: UserChanges): Promise<void> {
  return updateDoc(getUserReference(firebase, requireUserId(firebase)), changes);
}

export function fetchAccount(firebase: FirebaseHandles): Promise<Account> {
  return fetchDocument(getAccountReference(firebase), accountSchema);
}

export function updateAccount(firebase: FirebaseHandles, changes: AccountChanges): Promise<void> {
  return updateDoc(getAccountReference(firebase), changes);
}
