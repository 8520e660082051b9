import { matchesText } from '../search/matchesText';
import { getPeer, type Conversation, type Peer } from './conversation';
import { toPreviewText } from './message';
import type { OutboxEntry } from './outboxEntry';
import { getStoredStatus, type DeliveryStatus } from './thread';

export interface ChatListItem {
  peer: Peer;
  hasVacancy: boolean;
  /** Null for a photo. */
  previewText: string | null;
  lastMessageAt: number;
  /** Null when the last message is incoming. */
  status: DeliveryStatus | null;
  unreadCount: number;
  isBlocked: boolean;
}

export type ChatFilter = 'all' | 'unread' | 'employers' | 'candidates';

interface ChatListSources {
  userId: string;
  conversations: readonly Conversation[];
  /** Oldest first. */
  entries: readonly OutboxEntry[];
  blockedUserIds: ReadonlySet<string>;
}

/** One row per peer, newest first. An unsent message shows as its conversation's last. */
export function buildChatList(sources: ChatListSources): ChatListItem[] {
  const { userId, conversations, entries, blockedUserIds } = sources;
  const itemsByPeerId = new Map<string, ChatListItem>();

  for (const conversation of conversations) {
    const { lastMessage, lastMessageAt, readUntil, unreadCounts, vacancyId } = conversation;
    if (lastMessage === null || lastMessageAt === null) continue;
    const peer = getPeer(conversation, userId);
    const isBlocked = blockedUserIds.has(peer.id);
    const isOwn = lastMessage.senderId === userId;
    itemsByPeerId.set(peer.id, {
      peer,
      hasVacancy: vacancyId !== null,
      previewText: lastMessage.text,
      lastMessageAt,
      status: isOwn ? getStoredStatus(lastMessageAt, readUntil[peer.id] ?? 0) : null,
      unreadCount: isBlocked ? 0 : (unreadCounts[userId] ?? 0),
      isBlocked,
    });
  }

  for (const { peer, vacancyId, text, createdAt, status } of entries) {
    const item = itemsByPeerId.get(peer.id);
    // A failure stays visible until the user resolves it, even behind later messages.
    if (item?.status === 'failed') continue;
    if (status === 'sent' && item && item.lastMessageAt >= createdAt) continue;
    itemsByPeerId.set(peer.id, {
      ...(item ?? {
        peer,
        hasVacancy: vacancyId !== null,
        unreadCount: 0,
        isBlocked: blockedUserIds.has(peer.id),
      }),
      previewText: text && toPreviewText(text),
      lastMessageAt: Math.max(createdAt, item?.lastMessageAt ?? 0),
      status,
    });
  }
  return [...itemsByPeerId.values()].sort(
    (left, right) => right.lastMessageAt - left.lastMessageAt,
  );
}

const FILTER_PREDICATES: Record<ChatFilter, (item: ChatListItem) => boolean> = {
  all: () => true,
  unread: ({ unreadCount }) => unreadCount > 0,
  employers: ({ peer }) => peer.company !== null,
  candidates: ({ peer, hasVacancy }) => hasVacancy && peer.company === null,
};

/** `searchText` matches the peer's name or company, in Cyrillic or Latin letters. */
export function filterChatList(
  items: readonly ChatListItem[],
  filter: ChatFilter,
  searchText = '',
): ChatListItem[] {
  return items
    .filter(FILTER_PREDICATES[filter])
    .filter(({ peer }) =>
      matchesText(searchText, `${peer.displayName} ${peer.company?.name ?? ''}`),
    );
}

interface UnreadSources extends Omit<ChatListSources, 'entries'> {
  unreadPeerIds: readonly string[];
}

/** `conversations` are the loaded ones. They override `unreadPeerIds`, so the rows and count agree. */
export function countUnreadChats(sources: UnreadSources): number {
  const { userId, conversations, blockedUserIds, unreadPeerIds } = sources;
  const peerIds = new Set(unreadPeerIds);
  for (const conversation of conversations) {
    const peerId = getPeer(conversation, userId).id;
    if (conversation.unreadCounts[userId]) peerIds.add(peerId);
    else peerIds.delete(peerId);
  }
  return [...peerIds].filter((peerId) => !blockedUserIds.has(peerId)).length;
}
