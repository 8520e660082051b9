import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useBlockedUserIds } from '../profile/blocks';

// Fewer rows may not fill the screen, and a list that cannot scroll asks for no further page.
const MIN_VISIBLE_COUNT = 5;

export interface FilteredList<Item> {
  query: UseInfiniteQueryResult<Item[]>;
  items: Item[];
}

/** Hides the items of blocked authors, and loads further pages while too few items remain. */
export function useUnblockedItems<Item>(
  query: UseInfiniteQueryResult<Item[]>,
  getAuthorId: (item: Item) => string | null,
): FilteredList<Item> {
  const blockedUserIds = useBlockedUserIds();
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = query;
  const items = useMemo(
    () => (data ?? []).filter((item) => !blockedUserIds.has(getAuthorId(item) ?? '')),
    [data, blockedUserIds, getAuthorId],
  );

  const shouldLoadMore =
    items.length < MIN_VISIBLE_COUNT && hasNextPage && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (shouldLoadMore) void fetchNextPage();
  }, [shouldLoadMore, fetchNextPage, data]);

  return { query, items };
}
