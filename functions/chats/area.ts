import type { Query } from 'firebase-admin/firestore';
import { firestore } from '../core/admin';
import type { Area } from '../core/area';
import { deleteDocuments, forEachPage } from '../core/documents';
import { findUser } from '../users/users';
import {
  getConversationCollection,
  getConversationReference,
  getMemberIds,
  getMessageCollection,
  getReceiptReference,
} from './conversations';
import { getChatPeer } from './getChatPeer';
import { refreshConversation } from './refreshConversation';
import { startConversation } from './startConversation';

function buildMemberQuery(userId: string): Query {
  return getConversationCollection().where('memberIds', 'array-contains', userId);
}

/** The other member keeps the conversation and their own messages; without one, it is deleted. */
async function removeMember(conversationId: string, userId: string): Promise<void> {
  const reference = getConversationReference(conversationId);
  const peerId = getMemberIds(conversationId).find((id) => id !== userId);
  if (!peerId || !(await findUser(peerId))) return firestore.recursiveDelete(reference);

  await deleteDocuments(getMessageCollection(conversationId).where('senderId', '==', userId));
  await getReceiptReference(conversationId, userId).delete();
  await reference.update({ [`companies.${userId}`]: null });
  await refreshConversation(conversationId);
}

export const chatsArea: Area = {
  callables: [getChatPeer, startConversation],

  listSummaryCopies: (userId) => [{ query: buildMemberQuery(userId), field: `members.${userId}` }],

  deleteUserData: ({ userId }) =>
    forEachPage(buildMemberQuery(userId), (conversations) =>
      Promise.all(conversations.map(({ id }) => removeMember(id, userId))),
    ),
};
