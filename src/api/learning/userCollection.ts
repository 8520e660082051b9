import { collection, type CollectionReference } from 'firebase/firestore';
import { requireUserId, type FirebaseHandles } from '../core/firebase';

export function getUserCollection(
  firebase: FirebaseHandles,
  name: 'entitlements' | 'lessonProgress' | 'reviewCards',
): CollectionReference {
  return collection(firebase.firestore, 'users', requireUserId(firebase), name);
}
