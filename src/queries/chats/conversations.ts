import {
  clearUnreadCount,
  type ChatBadge,
  type Conversation,
} from '@garaa/domain/chats/conversation';
import type { VacancySummary } from '@garaa/domain/jobs/vacancy';
import { getPairId } from '@garaa/domain/users/user';
import type { QueryClient, QueryKey, UseQueryResult } from '@tanstack/react-query';
import {
  watchChatBadge,
  watchConversation,
  watchConversations,
  type ConversationList,
} from '../../api/chats/conversations';
import { watchLatestApplication, type ApplicationStatus } from '../../api/chats/latestApplication';
import { PAGE_SIZE } from '../../api/core/pages';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useServices } from '../../context/ServicesContext';
import { useLiveQuery } from '../core/useLiveQuery';

const CHAT_BADGE_KEY = ['chats', 'badge'] as const;
const CONVERSATIONS_KEY = ['chats', 'list'] as const;

export function getConversationsKey(maxCount: number): QueryKey {
  return [...CONVERSATIONS_KEY, maxCount];
}

/** The server recounts only after the receipt reaches it, which takes seconds or a connection. */
export function clearCachedUnreadCount(
  queryClient: QueryClient,
  userId: string,
  peerId: string,
  readUntil: number,
): void {
  const conversationId = getPairId(userId, peerId);
  queryClient.setQueryData<ChatBadge | null>(
    CHAT_BADGE_KEY,
    (badge) => badge && { unreadPeerIds: badge.unreadPeerIds.filter((id) => id !== peerId) },
  );
  queryClient.setQueriesData<ConversationList>(
    { queryKey: CONVERSATIONS_KEY },
    (list) =>
      list && {
        ...list,
        conversations: list.conversations.map((conversation) =>
          conversation.id === conversationId
            ? clearUnreadCount(conversation, userId, readUntil)
            : conversation,
        ),
      },
  );
}

export function useChatBadgeQuery(): UseQueryResult<ChatBadge | null> {
  const { firebase } = useServices();
  return useLiveQuery({ queryKey: CHAT_BADGE_KEY, createWatch: () => watchChatBadge(firebase) });
}

export function useConversationsQuery(maxCount = PAGE_SIZE): UseQueryResult<ConversationList> {
  const { firebase } = useServices();
  return useLiveQuery({
    queryKey: getConversationsKey(maxCount),
    createWatch: () => watchConversations(firebase, maxCount),
    meta: { isPersisted: maxCount === PAGE_SIZE },
  });
}

/** Null until the first message. The list's copy serves meanwhile, and offline. */
export function useConversation(peerId: string): Conversation | null | undefined {
  const { firebase } = useServices();
  const listed = useConversationsQuery().data?.conversations.find(({ memberIds }) =>
    memberIds.includes(peerId),
  );
  const { data } = useLiveQuery({
    queryKey: ['chats', 'conversation', peerId],
    createWatch: () => watchConversation(firebase, peerId),
  });
  return listed ?? data;
}

/** The peer's application if the vacancy is the user's company's, else the user's. */
export function useLatestApplication(
  vacancy: VacancySummary,
  peerId: string,
): ApplicationStatus | null {
  const { firebase } = useServices();
  const user = useCurrentUser();
  const { id: vacancyId, companyId } = vacancy;
  const userId = user.companyId === companyId ? peerId : user.id;
  const { data } = useLiveQuery({
    queryKey: ['chats', 'application', vacancyId, userId],
    createWatch: () => watchLatestApplication(firebase, { companyId, vacancyId, userId }),
    meta: { isPersisted: userId === user.id },
  });
  return data ?? null;
}
