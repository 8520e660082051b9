import {
  MAX_NEW_CONVERSATIONS_PER_DAY,
  startConversationContract,
} from '@garaa/domain/chats/conversation';
import { getDay, toTimeMs } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import { vacancySchema } from '@garaa/domain/jobs/vacancy';
import { getPairId, toUserSummary, type User } from '@garaa/domain/users/user';
import { FieldValue, Timestamp, type Transaction } from 'firebase-admin/firestore';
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

export const startConversation = defineCallable(
  startConversationContract,
  {},
  async ({ userId, vacancyId }, sender) => {
    const peer = await requirePeer(sender, userId);
    const [senderCompany, peerCompany, isPinned] = await Promise.all([
      findCompanySummary(sender),
      findCompanySummary(peer),
      vacancyId !== null && canPinVacancy(vacancyId, [sender, peer]),
    ]);
    const reference = getConversationReference(getPairId(sender.id, peer.id));

    await firestore.runTransaction(async (transaction) => {
      if ((await transaction.get(reference)).exists) {
        if (isPinned) transaction.update(reference, { vacancyId });
        return;
      }
      await assertUnderDailyLimit(sender.id, transaction);
      transaction.create(reference, {
        memberIds: [sender.id, peer.id],
        members: { [sender.id]: toUserSummary(sender), [peer.id]: toUserSummary(peer) },
        companies: { [sender.id]: senderCompany, [peer.id]: peerCompany },
        vacancyId: isPinned ? vacancyId : null,
        lastMessage: null,
        lastMessageAt: null,
        unreadCounts: {},
        readUntil: {},
        creatorId: sender.id,
        createdAt: FieldValue.serverTimestamp(),
      });
    });
    return null;
  },
);
