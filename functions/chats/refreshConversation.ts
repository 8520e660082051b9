import { MAX_UNREAD_COUNT, type Conversation } from '@garaa/domain/chats/conversation';
import { messageSchema, receiptSchema, toPreviewText } from '@garaa/domain/chats/message';
import type { CompanySummary } from '@garaa/domain/companies/company';
import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { findDocument, parseDocument } from '../core/documents';
import { findUser } from '../users/users';
import { updateChatBadges } from './chatBadges';
import {
  getConversationReference,
  getMemberIds,
  getMessageCollection,
  getReceiptReference,
} from './conversations';
import { findCompanySummary } from './peers';

interface ReadState {
  userId: string;
  readUntil: number;
  unreadCount: number;
}

async function readReadState(conversationId: string, userId: string): Promise<ReadState> {
  const receipt = await findDocument(getReceiptReference(conversationId, userId), receiptSchema);
  const readUntil = receipt?.readUntil ?? 0;
  const peerId = getMemberIds(conversationId).find((id) => id !== userId);
  const unread = await getMessageCollection(conversationId)
    .where('senderId', '==', peerId)
    // A receipt holds whole milliseconds, while `sentAt` may be finer.
    .where('sentAt', '>=', Timestamp.fromMillis(readUntil + 1))
    .limit(MAX_UNREAD_COUNT)
    .count()
    .get();
  return { userId, readUntil, unreadCount: unread.data().count };
}

/** Whether the stored conversation already reflects every write before `time`. */
export function isRefreshedAfter(conversation: DocumentSnapshot, time: Timestamp): boolean {
  const refreshedAt: unknown = conversation.get('refreshedAt');
  return refreshedAt instanceof Timestamp && refreshedAt > time;
}

async function readCompany(userId: string): Promise<CompanySummary | null> {
  const user = await findUser(userId);
  return user && findCompanySummary(user);
}

/**
 * Recomputes what the conversation copies from its messages and receipts, and resolves with each
 * member's read state. The run that started last has seen every write, so only it may store its
 * result: duplicate and reordered events agree, and no lock delays a message.
 */
export async function refreshConversation(
  conversationId: string,
): Promise<Pick<Conversation, 'readUntil' | 'unreadCounts'>> {
  const { docs, readTime: startedAt } = await getMessageCollection(conversationId)
    .orderBy('sentAt', 'desc')
    .limit(1)
    .get();
  const message = docs[0] && parseDocument(docs[0], messageSchema);
  const [readStates, senderCompany] = await Promise.all([
    Promise.all(getMemberIds(conversationId).map((id) => readReadState(conversationId, id))),
    message && readCompany(message.senderId),
  ]);

  const unreadCounts = Object.fromEntries(
    readStates.map((state) => [state.userId, state.unreadCount]),
  );
  const readUntil = Object.fromEntries(readStates.map((state) => [state.userId, state.readUntil]));

  const reference = getConversationReference(conversationId);
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    if (!snapshot.exists || isRefreshedAfter(snapshot, startedAt)) return;
    await updateChatBadges(transaction, conversationId, snapshot.get('unreadCounts'), unreadCounts);
    transaction.update(reference, {
      lastMessage: message
        ? {
            id: message.id,
            senderId: message.senderId,
            text: message.text && toPreviewText(message.text),
          }
        : null,
      lastMessageAt: message ? Timestamp.fromMillis(message.sentAt) : null,
      unreadCounts,
      readUntil,
      ...(message && { [`companies.${message.senderId}`]: senderCompany }),
      refreshedAt: startedAt,
    });
  });
  return { readUntil, unreadCounts };
}
