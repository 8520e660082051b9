import { conversationSchema, getPeer, MAX_UNREAD_COUNT } from '@garaa/domain/chats/conversation';
import { messageSchema, toPreviewText, type Message } from '@garaa/domain/chats/message';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { firestore, TRIGGER_OPTIONS } from '../core/admin';
import { parseDocument } from '../core/documents';
import { deleteMedia } from '../media/mediaStorage';
import { pushService } from '../notifications/pushService';
import { getUserReference } from '../users/users';
import { getConversationReference, getMemberIds, getMessageCollection } from './conversations';
import { isRefreshedAfter, refreshConversation } from './refreshConversation';

function getPushId({ senderId, id }: Message): string {
  return `message_${senderId}_${id}`;
}

export async function handleMessageCreated(
  conversationId: string,
  messageId: string,
): Promise<void> {
  const [conversationSnapshot, messageSnapshot] = await firestore.getAll(
    getConversationReference(conversationId),
    getMessageCollection(conversationId).doc(messageId),
  );
  // A late event may concern a message that has since been removed.
  if (!conversationSnapshot?.exists || !messageSnapshot?.createTime) return;
  const conversation = parseDocument(conversationSnapshot, conversationSchema);
  const message = parseDocument(messageSnapshot, messageSchema);
  const recipientId = getPeer(conversation, message.senderId).id;
  const sender = getPeer(conversation, recipientId);

  // One refresh serves a whole burst, such as an outbox that drains.
  const { readUntil, unreadCounts } = isRefreshedAfter(
    conversationSnapshot,
    messageSnapshot.createTime,
  )
    ? conversation
    : await refreshConversation(conversationId);
  if ((readUntil[recipientId] ?? 0) >= message.sentAt) return;
  // Rules cannot limit the rate of messages, so pushes stop until the recipient reads them.
  if ((unreadCounts[recipientId] ?? 0) >= MAX_UNREAD_COUNT) return;

  await pushService.send({
    id: getPushId(message),
    recipientId,
    kind: message.text === null ? 'message_photo' : 'message_text',
    actorId: sender.id,
    actorName: sender.displayName,
    subject: toPreviewText(message.text ?? ''),
    link: `chats/${sender.id}`,
  });
}

async function handleMessageDeleted(conversationId: string, message: Message): Promise<void> {
  await refreshConversation(conversationId);
  if (message.photoKey) await deleteMedia(message.photoKey);
  const recipientId = getMemberIds(conversationId).find((id) => id !== message.senderId);
  if (!recipientId) return;
  await getUserReference(recipientId).collection('notifications').doc(getPushId(message)).delete();
}

/** One trigger serves both subcollections: `messages` and `receipts`. */
export const onChatWritten = onDocumentWritten(
  { ...TRIGGER_OPTIONS, document: 'conversations/{conversationId}/{collectionId}/{documentId}' },
  async ({ data, params: { conversationId, collectionId, documentId } }) => {
    if (collectionId !== 'messages') await refreshConversation(conversationId);
    else if (data?.after.exists) await handleMessageCreated(conversationId, documentId);
    else if (data) {
      await handleMessageDeleted(conversationId, parseDocument(data.before, messageSchema));
    }
  },
);
