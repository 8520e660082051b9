import type { Message } from '@garaa/domain/chats/message';
import { getPairId, userSchema } from '@garaa/domain/users/user';
import { Timestamp } from 'firebase-admin/firestore';
import {
  getConversationReference,
  getMessageCollection,
} from '../../../functions/chats/conversations';
import { buildConversationDocument } from '../../../functions/chats/startConversation';
import { firestore } from '../../../functions/core/admin';
import { requireDocument } from '../../../functions/core/documents';
import { getUserReference } from '../../../functions/users/users';

/** Writes an empty conversation of two existing users, and resolves with its id. */
export async function writeConversation(
  [creatorId, peerId]: [string, string],
  vacancyId: string | null = null,
): Promise<string> {
  const creator = await requireDocument(getUserReference(creatorId), userSchema);
  const peer = await requireDocument(getUserReference(peerId), userSchema);
  const conversationId = getPairId(creatorId, peerId);
  await getConversationReference(conversationId).set(
    await buildConversationDocument(creator, peer, vacancyId),
  );
  return conversationId;
}

export async function writeMessages(conversationId: string, messages: Message[]): Promise<void> {
  const batch = firestore.batch();
  for (const { id, sentAt, ...fields } of messages) {
    const reference = getMessageCollection(conversationId).doc(id);
    batch.set(reference, { ...fields, sentAt: Timestamp.fromMillis(sentAt) });
  }
  await batch.commit();
}
