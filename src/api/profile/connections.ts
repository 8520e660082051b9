import {
  answerConnectionContract,
  connectionSchema,
  getOtherPerson,
  removeConnectionContract,
  requestConnectionContract,
  type Connection,
  type Person,
} from '@garaa/domain/profile/connection';
import { getPairId } from '@garaa/domain/users/user';
import { collection, doc, limit, orderBy, query, where, type Query } from 'firebase/firestore';
import { invokeCallable } from '../core/callables';
import { fetchCount } from '../core/documents';
import { requireUserId, type FirebaseHandles } from '../core/firebase';
import { fetchPage, type Page, type PageCursor } from '../core/pages';
import { watchDocument, watchDocuments, type Watch } from '../core/watch';

/** Older requests appear as newer ones are answered. */
const MAX_PENDING_COUNT = 100;
const MAX_CONNECTION_COUNT = 10_000;

export type ConnectionAction = 'request' | 'cancel' | 'accept' | 'decline' | 'remove';

function buildStatusQuery(firebase: FirebaseHandles, status: Connection['status']): Query {
  return query(
    collection(firebase.firestore, 'connections'),
    where('memberIds', 'array-contains', requireUserId(firebase)),
    where('status', '==', status),
  );
}

function buildRecentQuery(source: Query, maxCount: number): Query {
  return query(source, orderBy('updatedAt', 'desc'), limit(maxCount));
}

export async function fetchConnectedPeople(
  firebase: FirebaseHandles,
  cursor: PageCursor | null,
): Promise<Page<Person>> {
  const userId = requireUserId(firebase);
  const page = await fetchPage(buildStatusQuery(firebase, 'accepted'), connectionSchema, {
    orderField: 'updatedAt',
    cursor,
  });
  return { ...page, items: page.items.map((connection) => getOtherPerson(connection, userId)) };
}

export function fetchConnectionCount(firebase: FirebaseHandles): Promise<number> {
  return fetchCount(buildRecentQuery(buildStatusQuery(firebase, 'accepted'), MAX_CONNECTION_COUNT));
}

export function watchPendingConnections(firebase: FirebaseHandles): Watch<Connection[]> {
  const pending = buildRecentQuery(buildStatusQuery(firebase, 'pending'), MAX_PENDING_COUNT);
  return watchDocuments(pending, connectionSchema);
}

export function watchConnection(
  firebase: FirebaseHandles,
  userId: string,
): Watch<Connection | null> {
  const pairId = getPairId(requireUserId(firebase), userId);
  return watchDocument(doc(firebase.firestore, 'connections', pairId), connectionSchema);
}

export function changeConnection(
  firebase: FirebaseHandles,
  userId: string,
  action: ConnectionAction,
): Promise<null> {
  switch (action) {
    case 'request':
      return invokeCallable(firebase, requestConnectionContract, { userId });
    case 'accept':
      return invokeCallable(firebase, answerConnectionContract, { userId, status: 'accepted' });
    case 'decline':
      return invokeCallable(firebase, answerConnectionContract, { userId, status: 'declined' });
    case 'cancel':
    case 'remove':
      return invokeCallable(firebase, removeConnectionContract, { userId });
  }
}
