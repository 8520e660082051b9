import { notificationSchema, type Notification } from '@garaa/domain/notifications/notification';
import {
  arrayRemove,
  deleteDoc,
  doc,
  limit,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
  type DocumentReference,
  type Query,
} from 'firebase/firestore';
import { fetchDocuments } from '../core/documents';
import { requireUserId, type FirebaseHandles } from '../core/firebase';
import { watchDocuments, type Watch } from '../core/watch';
import { getNotificationCollection } from './notifications';

const MAX_PENDING_COUNT = 50;

function getDeviceReference(firebase: FirebaseHandles, token: string): DocumentReference {
  return doc(firebase.firestore, 'users', requireUserId(firebase), 'devices', token);
}

function buildPendingQuery(firebase: FirebaseHandles, token: string): Query {
  return query(
    getNotificationCollection(firebase),
    where('pendingTokens', 'array-contains', token),
    limit(MAX_PENDING_COUNT),
  );
}

export function registerDevice(firebase: FirebaseHandles, token: string): Promise<void> {
  return setDoc(getDeviceReference(firebase, token), { registeredAt: serverTimestamp() });
}

export function unregisterDevice(firebase: FirebaseHandles, token: string): Promise<void> {
  return deleteDoc(getDeviceReference(firebase, token));
}

export function fetchPendingPushes(
  firebase: FirebaseHandles,
  token: string,
): Promise<Notification[]> {
  return fetchDocuments(buildPendingQuery(firebase, token), notificationSchema);
}

export function watchPendingPushes(
  firebase: FirebaseHandles,
  token: string,
): Watch<Notification[]> {
  return watchDocuments(buildPendingQuery(firebase, token), notificationSchema);
}

export function acknowledgePush(
  firebase: FirebaseHandles,
  token: string,
  id: string,
): Promise<void> {
  return updateDoc(doc(getNotificationCollection(firebase), id), {
    pendingTokens: arrayRemove(token),
  });
}
