import { appendOlderPage, mergeLatestPage } from '@garaa/domain/chats/history';
import { MESSAGE_PAGE_SIZE, type Message } from '@garaa/domain/chats/message';
import { useQuery, type QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchOlderMessages, watchLatestMessages } from '../../api/chats/messages';
import type { PaginatedQueryState, QueryState } from '../../components/queryState';
import { useServices } from '../../context/ServicesContext';
import { useLiveQuery } from '../core/useLiveQuery';

const NO_MESSAGES: Message[] = [];

export interface MessageHistory {
  /** Newest first. */
  messages: Message[];
  latestQuery: QueryState;
  olderQuery: PaginatedQueryState;
}

/** Of the newest page, which is live while its thread is open and kept for offline use. */
export function getLatestMessagesKey(peerId: string): QueryKey {
  return ['chats', 'messages', peerId];
}

/** The newest page, and the older pages that the screen has loaded. */
export function useMessageHistory(peerId: string): MessageHistory {
  const { firebase } = useServices();
  const latestQuery = useLiveQuery({
    queryKey: getLatestMessagesKey(peerId),
    createWatch: () => watchLatestMessages(firebase, peerId),
  });
  const latestPage = latestQuery.data;
  const [mergedPage, setMergedPage] = useState(latestPage);
  const [history, setHistory] = useState(latestPage);
  if (latestPage !== mergedPage) {
    setMergedPage(latestPage);
    setHistory(latestPage && mergeLatestPage(history, latestPage));
  }

  // A prefetched copy may be shorter than a page, and then the listener brings the rest.
  const cursor = history && history.items.length >= MESSAGE_PAGE_SIZE ? history.nextCursor : null;
  const { data, error, fetchStatus, refetch } = useQuery({
    queryKey: ['chats', 'olderMessages', peerId, cursor],
    queryFn: async () => ({ cursor, page: await fetchOlderMessages(firebase, peerId, cursor) }),
    enabled: false,
    gcTime: 0,
    meta: { isPersisted: false },
  });

  async function fetchNextPage(): Promise<void> {
    if (cursor === null) return;
    const older = (await refetch({ cancelRefetch: false })).data;
    // The observer answers for its current cursor, which differs once the history was replaced.
    if (older?.cursor?.id !== cursor.id) return;
    setHistory((current) => current && appendOlderPage(current, cursor, older.page));
  }

  return {
    messages: history?.items ?? NO_MESSAGES,
    latestQuery,
    olderQuery: {
      data,
      error,
      fetchStatus,
      refetch,
      hasNextPage: cursor !== null,
      isFetchingNextPage: fetchStatus === 'fetching',
      isFetchNextPageError: error !== null,
      fetchNextPage,
    },
  };
}
