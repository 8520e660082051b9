import { getPeer, type Conversation } from '@garaa/domain/chats/conversation';
import { getPrefetchStartMs, mergeLatestPage } from '@garaa/domain/chats/history';
import type { Message } from '@garaa/domain/chats/message';
import { useQueries, useQueryClient } from '@tanstack/react-query';
import { fetchMessagesSince } from '../../api/chats/messages';
import type { Page } from '../../api/core/pages';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useServices } from '../../context/ServicesContext';
import { useConversationsQuery } from './conversations';
import { getLatestMessagesKey } from './useMessageHistory';

const PREFETCHED_CONVERSATION_COUNT = 5;
/** A longer copy is replaced instead of extended. Opening its thread resets it to one page. */
const MAX_STORED_MESSAGE_COUNT = 100;

/** Stores the messages that the phone lacks of the newest conversations, for offline use. */
export function usePrefetchMessages(): void {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  const conversations = useConversationsQuery().data?.conversations ?? [];

  async function prefetchMessages(conversation: Conversation): Promise<null> {
    const peerId = getPeer(conversation, userId).id;
    const queryKey = getLatestMessagesKey(peerId);
    const stored = queryClient.getQueryData<Page<Message>>(queryKey);
    const base = stored && stored.items.length < MAX_STORED_MESSAGE_COUNT ? stored : undefined;
    const startMs = getPrefetchStartMs(conversation, userId, base?.items[0]);
    if (startMs === null) return null;

    const page = await fetchMessagesSince(firebase, peerId, startMs);
    // The listener of an open thread may have stored a newer page meanwhile.
    if (page && queryClient.getQueryData(queryKey) === stored) {
      queryClient.setQueryData(queryKey, mergeLatestPage(base, page));
    }
    return null;
  }

  useQueries({
    queries: conversations.slice(0, PREFETCHED_CONVERSATION_COUNT).map((conversation) => ({
      queryKey: ['chats', 'prefetch', conversation.id, conversation.lastMessage?.id],
      queryFn: () => prefetchMessages(conversation),
      staleTime: Infinity,
      gcTime: 0,
      meta: { isPersisted: false },
    })),
  });
}
