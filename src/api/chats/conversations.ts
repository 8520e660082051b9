import {
  chatBadgeSchema,
  conversationSchema,
  getChatPeerContract,
  startConversationContract,
  type ChatBadge,
  type Conversation,
  type Peer,
} from '@garaa/domain/chats/conversation';
import { withTimeout } from '@garaa/domain/common/async';
import { getPairId } from '@garaa/domain/users/user';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  setDoc,
  Timestamp,
  where,
  type DocumentReference,
} from 'firebase/firestore';
import { invokeCallable } from '../core/callables';
import { parseDocument, REQUEST_TIMEOUT_MS } from '../core/documents';
import { getErrorCode } from '../core/errors';
import { requireUserId, type FirebaseHandles } from '../core/firebase';
import { watchDocument, watchSnapshots, type Watch } from '../core/watch';

export interface ConversationList {
  conversations: Conversation[];
  /** The limit of the query that produced it. */
  maxCount: number;
}

export function getConversationReference(
  firebase: FirebaseHandles,
  peerId: string,
): DocumentReference {
  return doc(firebase.firestore, 'conversations', getPairId(requireUserId(firebase), peerId));
}

/** The newest conversations. One without a message has a null `lastMessageAt` and is left out. */
export function watchConversations(
  firebase: FirebaseHandles,
  maxCount: number,
): Watch<ConversationList> {
  return watchSnapshots(
    query(
      collection(firebase.firestore, 'conversations'),
      where('memberIds', 'array-contains', requireUserId(firebase)),
      where('lastMessageAt', '>', Timestamp.fromMillis(0)),
      orderBy('lastMessageAt', 'desc'),
      limit(maxCount),
    ),
    ({ docs }) => ({
      conversations: docs.map((snapshot) => parseDocument(snapshot, conversationSchema)),
      maxCount,
    }),
  );
}

export function watchConversation(
  firebase: FirebaseHandles,
  peerId: string,
): Watch<Conversation | null> {
  return watchDocument(getConversationReference(firebase, peerId), conversationSchema);
}

/** Null until the user's first unread message. */
export function watchChatBadge(firebase: FirebaseHandles): Watch<ChatBadge | null> {
  const reference = doc(firebase.firestore, 'users', requireUserId(firebase), 'badges', 'chats');
  return watchDocument(reference, chatBadgeSchema);
}

/** Resolves with null for a user whom the signed-in user may not message. */
export async function fetchPeer(firebase: FirebaseHandles, userId: string): Promise<Peer | null> {
  try {
    const request = invokeCallable(firebase, getChatPeerContract, { userId });
    return await withTimeout(request, REQUEST_TIMEOUT_MS);
  } catch (error) {
    if (getErrorCode(error) === 'chat_unavailable') return null;
    throw error;
  }
}

export function startConversation(
  firebase: FirebaseHandles,
  userId: string,
  vacancyId: string | null,
): Promise<null> {
  const request = invokeCallable(firebase, startConversationContract, { userId, vacancyId });
  return withTimeout(request, REQUEST_TIMEOUT_MS);
}

/** While offline, the SDK holds the write until it reconnects. */
export async function saveReceipt(
  firebase: FirebaseHandles,
  peerId: string,
  readUntilMs: number,
): Promise<void> {
  const conversation = getConversationReference(firebase, peerId);
  try {
    await setDoc(doc(conversation, 'receipts', requireUserId(firebase)), {
      readUntil: Timestamp.fromMillis(readUntilMs),
    });
  } catch (error) {
    // A receipt only moves forward, and another phone of this user may be ahead.
    if (getErrorCode(error) !== 'forbidden') throw error;
  }
}
