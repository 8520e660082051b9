import { buildChatList, type ChatListItem } from '@garaa/domain/chats/chatList';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { PAGE_SIZE } from '../../api/core/pages';
import type { PaginatedQueryState } from '../../components/queryState';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useOutboxEntries } from '../../context/OutboxContext';
import { useIsOnline } from '../core/useIsOnline';
import { useStableCallback } from '../core/useStableCallback';
import { useBlockedUserIds } from '../profile/blocks';
import { getConversationsKey, useConversationsQuery } from './conversations';

export interface ChatList {
  query: PaginatedQueryState;
  items: ChatListItem[];
}

/**
 * Paging doubles the listener's limit, so that older rows stay live too. `shouldLoadAll` keeps
 * paging, because a search must cover every conversation.
 */
export function useChatList(shouldLoadAll = false): ChatList {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const entries = useOutboxEntries();
  const blockedUserIds = useBlockedUserIds();
  const isOnline = useIsOnline();
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const { data, error, fetchStatus, refetch } = useConversationsQuery(maxCount);

  const isFetchingNextPage = !!data && data.maxCount < maxCount;
  const hasNextPage = isOnline && !isFetchingNextPage && data?.conversations.length === maxCount;
  const fetchNextPage = useStableCallback(() => {
    // The rows stay on screen until the longer list arrives.
    queryClient.setQueryData(getConversationsKey(maxCount * 2), data);
    setMaxCount(maxCount * 2);
  });
  useEffect(() => {
    if (shouldLoadAll && hasNextPage) fetchNextPage();
  }, [fetchNextPage, hasNextPage, shouldLoadAll]);

  const items = useMemo(
    () =>
      buildChatList({
        userId: user.id,
        conversations: data?.conversations ?? [],
        entries,
        blockedUserIds,
      }),
    [blockedUserIds, data, entries, user.id],
  );
  const paging = { hasNextPage, isFetchingNextPage, fetchNextPage };
  return { query: { data, error, fetchStatus, refetch, ...paging }, items };
}
