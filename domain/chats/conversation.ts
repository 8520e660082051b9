import { z } from 'zod';
import type { CallableContract } from '../common/callable';
import { idSchema, timestampSchema } from '../common/fields';
import { companySummarySchema } from '../companies/company';
import { DELETED_USER_SUMMARY, userSummarySchema } from '../users/user';
import { messageSchema } from './message';

export const MAX_NEW_CONVERSATIONS_PER_DAY = 30;
/** Counting stops here; a badge shows it as 99+. */
export const MAX_UNREAD_COUNT = 100;

/** `conversations/{getPairId(…)}`, written by the server. Each record is keyed by member id. */
export const conversationSchema = z.object({
  id: z.string(),
  memberIds: z.tuple([idSchema, idSchema]),
  members: z.record(z.string(), userSummarySchema),
  /** The company that each member belonged to at their latest message. */
  companies: z.record(z.string(), companySummarySchema.nullable()),
  /** The vacancy pinned above the thread. */
  vacancyId: idSchema.nullable(),
  /** Its text is shortened, and null for a photo. */
  lastMessage: messageSchema.pick({ id: true, senderId: true, text: true }).nullable(),
  lastMessageAt: timestampSchema.nullable(),
  unreadCounts: z.record(z.string(), z.number()),
  /** Copies of the read receipts in epoch milliseconds, so that a list reads no receipt. */
  readUntil: z.record(z.string(), z.number()),
});
export type Conversation = z.infer<typeof conversationSchema>;

/** `users/{id}/badges/chats`, written by the server: one read covers every conversation. */
export const chatBadgeSchema = z.object({ unreadPeerIds: z.array(idSchema) });
export type ChatBadge = z.infer<typeof chatBadgeSchema>;

/** The other member of a conversation. */
export const peerSchema = userSummarySchema.extend({
  id: idSchema,
  company: companySummarySchema.nullable(),
});
export type Peer = z.infer<typeof peerSchema>;

export function getPeer({ memberIds, members, companies }: Conversation, userId: string): Peer {
  const id = memberIds[0] === userId ? memberIds[1] : memberIds[0];
  return { id, ...(members[id] ?? DELETED_USER_SUMMARY), company: companies[id] ?? null };
}

/** Leaves the count if a message is newer than `readUntil`, since that one may be unread. */
export function clearUnreadCount(
  conversation: Conversation,
  userId: string,
  readUntil: number,
): Conversation {
  if ((conversation.lastMessageAt ?? 0) > readUntil) return conversation;
  return { ...conversation, unreadCounts: { ...conversation.unreadCounts, [userId]: 0 } };
}

/** Describes a user whom the caller may message, and otherwise throws `chat_unavailable`. */
export const getChatPeerContract = {
  name: 'getChatPeer',
  input: z.object({ userId: idSchema }),
  output: peerSchema,
} satisfies CallableContract;

/** Creates the pair's conversation unless it exists, and pins `vacancyId`. Safe to repeat. */
export const startConversationContract = {
  name: 'startConversation',
  input: z.object({ userId: idSchema, vacancyId: idSchema.nullable() }),
  output: z.null(),
} satisfies CallableContract;
