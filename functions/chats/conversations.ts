import { messageSchema, type Message } from '@garaa/domain/chats/message';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { findDocument } from '../core/documents';

export function getConversationCollection(): CollectionReference {
  return firestore.collection('conversations');
}

export function getConversationReference(conversationId: string): DocumentReference {
  return getConversationCollection().doc(conversationId);
}

export function getMessageCollection(conversationId: string): CollectionReference {
  return getConversationReference(conversationId).collection('messages');
}

export function getReceiptReference(conversationId: string, userId: string): DocumentReference {
  return getConversationReference(conversationId).collection('receipts').doc(userId);
}

/** A conversation's id is `getPairId` of its members, and no user id contains an underscore. */
export function getMemberIds(conversationId: string): string[] {
  return conversationId.split('_');
}

export function findMessage(conversationId: string, messageId: string): Promise<Message | null> {
  return findDocument(getMessageCollection(conversationId).doc(messageId), messageSchema);
}

/** A trigger then deletes its photo and push, and updates the conversation. Safe to repeat. */
export async function removeMessage(conversationId: string, messageId: string): Promise<void> {
  await getMessageCollection(conversationId).doc(messageId).delete();
}
