import type { Conversation } from '@garaa/domain/chats/conversation';
import { FieldValue, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { forEachPage } from '../core/documents';
import { findUser, getUserReference } from '../users/users';
import { getConversationCollection, getMemberIds } from './conversations';

type UnreadCounts = Conversation['unreadCounts'];

export function getChatBadgeReference(userId: string): DocumentReference {
  return getUserReference(userId).collection('badges').doc('chats');
}

/**
 * Updates the badge of each member whose count changes from zero or to zero. It reads, so call it
 * before the transaction's other writes.
 */
export async function updateChatBadges(
  transaction: Transaction,
  conversationId: string,
  previousCounts: UnreadCounts,
  counts: UnreadCounts,
): Promise<void> {
  const memberIds = getMemberIds(conversationId);
  const changedIds = memberIds.filter((id) => Boolean(previousCounts[id]) !== Boolean(counts[id]));
  const users = await Promise.all(changedIds.map((id) => findUser(id, transaction)));
  // A late event must not write under an account that has been erased.
  for (const { id } of users.filter((user) => user !== null)) {
    const peerId = memberIds.find((memberId) => memberId !== id);
    const unreadPeerIds = counts[id]
      ? FieldValue.arrayUnion(peerId)
      : FieldValue.arrayRemove(peerId);
    transaction.set(getChatBadgeReference(id), { unreadPeerIds }, { merge: true });
  }
}

function backfillConversation(reference: DocumentReference): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    await updateChatBadges(transaction, reference.id, {}, snapshot.get('unreadCounts') ?? {});
  });
}

/** Adds the conversations that became unread before badges were stored. Safe to repeat. */
export function backfillChatBadges(): Promise<void> {
  return forEachPage(getConversationCollection(), async (snapshots) => {
    // In turn, since conversations of one user contend for their badge.
    for (const { ref } of snapshots) await backfillConversation(ref);
  });
}
