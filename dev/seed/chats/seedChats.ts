import type { Message } from '@garaa/domain/chats/message';
import { MINUTE_MS } from '@garaa/domain/common/dates';
import { Timestamp } from 'firebase-admin/firestore';
import { getReceiptReference } from '../../../functions/chats/conversations';
import { refreshConversation } from '../../../functions/chats/refreshConversation';
import { seedPhoto } from '../seedPhoto';
import {
  SAMPLE_CONVERSATIONS,
  SAMPLE_PHOTO_ASPECT_RATIO,
  SAMPLE_PHOTO_SVG,
  type SampleConversation,
  type SampleMessage,
} from './sampleConversations';
import { writeConversation, writeMessages } from './writeConversation';

async function buildMessage(
  [senderId, ageMinutes, text]: SampleMessage,
  index: number,
): Promise<Message> {
  const isPhoto = text === null;
  return {
    id: `message-${index + 1}`,
    senderId,
    text,
    photoKey: isPhoto ? await seedPhoto(senderId, 'chat', SAMPLE_PHOTO_SVG) : null,
    photoAspectRatio: isPhoto ? SAMPLE_PHOTO_ASPECT_RATIO : null,
    sentAt: Date.now() - ageMinutes * MINUTE_MS,
  };
}

async function seedConversation(sample: SampleConversation): Promise<void> {
  const conversationId = await writeConversation(sample.memberIds, sample.vacancyId);
  const messages = await Promise.all(sample.messages.map(buildMessage));
  await writeMessages(conversationId, messages);

  const lastRead = messages.at(-1 - (sample.unreadCount ?? 0));
  const receipt = { readUntil: Timestamp.fromMillis(lastRead?.sentAt ?? 0) };
  for (const userId of sample.memberIds) {
    await getReceiptReference(conversationId, userId).set(receipt);
  }
  await refreshConversation(conversationId);
}

export async function seedChats(): Promise<void> {
  await Promise.all(SAMPLE_CONVERSATIONS.map(seedConversation));
}
