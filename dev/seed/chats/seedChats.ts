import type { Message } from '@garaa/domain/chats/message';
import { DAY_MS, getDay, MINUTE_MS, toTimeMs } from '@garaa/domain/common/dates';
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

/** Messages are dated back from this time, so that none is sent in the night. */
function getLatestDaytimeMs(nowMs: number): number {
  const isEarly = nowMs < toTimeMs(getDay(nowMs), '11:00');
  return Math.min(nowMs, toTimeMs(getDay(isEarly ? nowMs - DAY_MS : nowMs), '14:38'));
}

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
    sentAt: getLatestDaytimeMs(Date.now()) - ageMinutes * MINUTE_MS,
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
