import {
  MAX_NEW_CONVERSATIONS_PER_DAY,
  startConversationContract,
} from '@garaa/domain/chats/conversation';
import { getDay, toTimeMs } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import { vacancySchema } from '@garaa/domain/jobs/vacancy';
import { getPairId, toUserSummary, type User } from '@garaa/domain/users/user';
import {
  FieldValue,
  Timestamp,
  type DocumentData,
  type Transaction,
} from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { findDocument } from '../core/documents';
import { getConversationCollection, getConversationReference } from './conversations';
import { findCompanySummary, requirePeer } from './peers';

/** Counts stored conversations, so that a retry or a reply uses none of the limit. */
async function assertUnderDailyLimit(userId: string, transaction: Transaction): Promise<void> {
  const dayStart = Timestamp.fromMillis(toTimeMs(getDay(Date.now())));
  const createdToday = getConversationCollection()
    .where('creatorId', '==', userId)
    .where('createdAt', '>=', dayStart);
  const { count } = (await transaction.get(createdToday.count())).data();
  if (count >= MAX_NEW_CONVERSATIONS_PER_DAY) {
    throw new AppError('chat_limit_reached', `userId=${userId} started count=${count} today`);
  }
}

/** Only a vacancy of a member's company is pinned, so that nobody poses as its employer. */
async function canPinVacancy(vacancyId: string, members: User[]): Promise<boolean> {
  const vacancy = await findDocument(firestore.doc(`vacancies/${vacancyId}`), vacancySchema);
  return members.some(({ companyId }) => companyId === vacancy?.companyId);
}

export async function buildConversationDocument(
  creator: User,
  peer: User,
  vacancyId: string | null,
): Promise<DocumentData> {
  return {
    memberIds: [creator.id, peer.id],
    members: { [creator.id]: toUserSummary(creator), [peer.id]: toUserSummary(peer) },
    companies: {
      [creator.id]: await findCompanySummary(creator),
      [peer.id]: await findCompanySummary(peer),
    },
    vacancyId,
    lastMessage: null,
    lastMessageAt: null,
    unreadCounts: {},
    readUntil: {},
    creatorId: creator.id,
    createdAt: FieldValue.serverTimestamp(),
  };
}

export const startConversation = defineCallable(
  startConversationContract,
  {},
  async ({ userId, vacancyId }, sender) => {
    const peer = await requirePeer(sender, userId);
    const isPinned = vacancyId !== null && (await canPinVacancy(vacancyId, [sender, peer]));
    const reference = getConversationReference(getPairId(sender.id, peer.id));

    await firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(reference)).exists) {
        if (isPinned) transaction.update(reference, { vacancyId });
        return;
      }
      await assertUnderDailyLimit(sender.id, transaction);
      const document = await buildConversationDocument(sender, peer, isPinned ? vacancyId : null);
      transaction.create(reference, document);
    });
    return null;
  },
);
