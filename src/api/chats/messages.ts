import { MESSAGE_PAGE_SIZE, messageSchema, type Message } from '@garaa/domain/chats/message';
import { withTimeout } from '@garaa/domain/common/async';
import { AppError } from '@garaa/domain/common/errors';
import {
  collection,
  doc,
  getDocFromServer,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
  type CollectionReference,
  type DocumentSnapshot,
} from 'firebase/firestore';
import { fetchSnapshots, parseDocument, REQUEST_TIMEOUT_MS } from '../core/documents';
import type { FirebaseHandles } from '../core/firebase';
import {
  buildPageQuery,
  fetchPage,
  getPageCursor,
  type Page,
  type PageCursor,
} from '../core/pages';
import { watchSnapshots, type Watch } from '../core/watch';
import { getConversationReference } from './conversations';

const PAGE_OPTIONS = { orderField: 'sentAt', pageSize: MESSAGE_PAGE_SIZE };

function getMessageCollection(firebase: FirebaseHandles, peerId: string): CollectionReference {
  return collection(getConversationReference(firebase, peerId), 'messages');
}

/** Leaves out the writes that the server has yet to confirm. */
function parseMessages(snapshots: DocumentSnapshot[]): Message[] {
  return snapshots
    .filter(({ metadata }) => !metadata.hasPendingWrites)
    .map((snapshot) => parseDocument(snapshot, messageSchema));
}

/** The newest page, newest first. */
export function watchLatestMessages(
  firebase: FirebaseHandles,
  peerId: string,
): Watch<Page<Message>> {
  const source = getMessageCollection(firebase, peerId);
  return watchSnapshots(buildPageQuery(source, { ...PAGE_OPTIONS, cursor: null }), ({ docs }) => {
    const lastOfFullPage = docs[MESSAGE_PAGE_SIZE - 1];
    return {
      items: parseMessages(docs),
      nextCursor: lastOfFullPage ? getPageCursor(lastOfFullPage, PAGE_OPTIONS.orderField) : null,
    };
  });
}

/** The newest messages sent at or after `startMs`, one page at most. Null if there is none. */
export async function fetchMessagesSince(
  firebase: FirebaseHandles,
  peerId: string,
  startMs: number,
): Promise<Page<Message> | null> {
  const source = query(
    getMessageCollection(firebase, peerId),
    where('sentAt', '>=', Timestamp.fromMillis(startMs)),
  );
  const snapshots = await fetchSnapshots(buildPageQuery(source, { ...PAGE_OPTIONS, cursor: null }));
  const oldest = snapshots.at(-1);
  if (!oldest) return null;
  return {
    items: parseMessages(snapshots),
    nextCursor: getPageCursor(oldest, PAGE_OPTIONS.orderField),
  };
}

export function fetchOlderMessages(
  firebase: FirebaseHandles,
  peerId: string,
  cursor: PageCursor | null,
): Promise<Page<Message>> {
  const source = getMessageCollection(firebase, peerId);
  return fetchPage(source, messageSchema, { ...PAGE_OPTIONS, cursor });
}

/** Rejects with `forbidden` if the message exists, since the rules allow no update. */
export function writeMessage(
  firebase: FirebaseHandles,
  peerId: string,
  { id, ...fields }: Omit<Message, 'sentAt'>,
): Promise<void> {
  const reference = doc(getMessageCollection(firebase, peerId), id);
  const write = setDoc(reference, { ...fields, sentAt: serverTimestamp() });
  return withTimeout(write, REQUEST_TIMEOUT_MS);
}

export async function isMessageStored(
  firebase: FirebaseHandles,
  peerId: string,
  messageId: string,
): Promise<boolean> {
  const reference = doc(getMessageCollection(firebase, peerId), messageId);
  const snapshot = await withTimeout(getDocFromServer(reference), REQUEST_TIMEOUT_MS);
  if (snapshot.metadata.hasPendingWrites) {
    throw new AppError('unavailable', `An earlier write of messageId=${messageId} is unanswered`);
  }
  return snapshot.exists();
}
