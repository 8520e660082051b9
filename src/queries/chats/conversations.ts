import type { Stage } from '@garaa/domain/applications/stages';
import { clearUnreadCount, type Conversation } from '@garaa/domain/chats/conversation';
import type { VacancySummary } from '@garaa/domain/jobs/vacancy';
import type { QueryClient, QueryKey, UseQueryResult } from '@tanstack/react-query';
import { watchApplicationStage } from '../../api/chats/applicationStage';
import {
  watchConversation,
  watchConversations,
  type ConversationList,
} from '../../api/chats/conversations';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useServices } from '../../context/ServicesContext';
import { useLiveQuery } from '../core/useLiveQuery';

export const CONVERSATION_PAGE_SIZE = 50;
const CONVERSATIONS_KEY = ['chats', 'list'] as const;

export function getConversationsKey(maxCount: number): QueryKey {
  return [...CONVERSATIONS_KEY, maxCount];
}

/** The server recounts only after the receipt reaches it, which takes seconds or a connection. */
export function clearCachedUnreadCount(
  queryClient: QueryClient,
  conversationId: string,
  userId: string,
  readUntil: number,
): void {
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

export function useConversationsQuery(
  maxCount = CONVERSATION_PAGE_SIZE,
): UseQueryResult<ConversationList> {
  const { firebase } = useServices();
  return useLiveQuery({
    queryKey: getConversationsKey(maxCount),
    createWatch: () => watchConversations(firebase, maxCount),
    meta: { isPersisted: maxCount === CONVERSATION_PAGE_SIZE },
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

/** The stage of the peer's application if the vacancy is the user's company's, else of the user's. */
export function useApplicationStage(vacancy: VacancySummary, peerId: string): Stage | null {
  const { firebase } = useServices();
  const user = useCurrentUser();
  const { id: vacancyId, companyId } = vacancy;
  const userId = user.companyId === companyId ? peerId : user.id;
  const { data } = useLiveQuery({
    queryKey: ['chats', 'stage', vacancyId, userId],
    createWatch: () => watchApplicationStage(firebase, { companyId, vacancyId, userId }),
    meta: { isPersisted: userId === user.id },
  });
  return data ?? null;
}
