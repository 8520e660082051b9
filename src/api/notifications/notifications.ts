import { notificationSchema, type Notification } from '@garaa/domain/notifications/notification';
import {
  collection,
  doc,
  limit,
  query,
  updateDoc,
  where,
  writeBatch,
  type CollectionReference,
  type Query,
} from 'firebase/firestore';
import { fetchSnapshots } from '../core/documents';
import { requireUserId, type FirebaseHandles } from '../core/firebase';
import { fetchPage, type Page, type PageCursor } from '../core/pages';
import { watchSnapshots, type Watch } from '../core/watch';

/** The badge counts no further than this. */
const MAX_UNREAD_COUNT = 100;

export function getNotificationCollection(firebase: FirebaseHandles): CollectionReference {
  return collection(firebase.firestore, 'users', requireUserId(firebase), 'notifications');
}

function buildUnreadQuery(firebase: FirebaseHandles): Query {
  return query(
    getNotificationCollection(firebase),
    where('isListed', '==', true),
    where('isRead', '==', false),
    limit(MAX_UNREAD_COUNT),
  );
}

export function fetchNotifications(
  firebase: FirebaseHandles,
  cursor: PageCursor | null,
): Promise<Page<Notification>> {
  const inbox = query(getNotificationCollection(firebase), where('isListed', '==', true));
  return fetchPage(inbox, notificationSchema, { orderField: 'createdAt', cursor });
}

export function watchUnreadNotificationCount(firebase: FirebaseHandles): Watch<number> {
  return watchSnapshots(buildUnreadQuery(firebase), (snapshot) => snapshot.size);
}

export function markNotificationRead(firebase: FirebaseHandles, id: string): Promise<void> {
  return updateDoc(doc(getNotificationCollection(firebase), id), { isRead: true });
}

export async function markAllNotificationsRead(firebase: FirebaseHandles): Promise<void> {
  const snapshots = await fetchSnapshots(buildUnreadQuery(firebase));
  const batch = writeBatch(firebase.firestore);
  for (const snapshot of snapshots) batch.update(snapshot.ref, { isRead: true });
  await batch.commit();
  if (snapshots.length === MAX_UNREAD_COUNT) await markAllNotificationsRead(firebase);
}
