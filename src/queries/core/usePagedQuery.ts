import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page, PageCursor } from '../../api/core/pages';
import { waitForNextTask } from './waitForNextTask';

/** The cached form of a paged query. */
export type PagedData<Item, Cursor = PageCursor> = InfiniteData<Page<Item, Cursor>>;

export interface PagedQueryOptions<Item, Cursor> {
  queryKey: QueryKey;
  fetchPage: (cursor: Cursor | null) => Promise<Page<Item, Cursor>>;
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  meta?: { isPersisted?: boolean };
}

function listItems<Item, Cursor>({ pages }: PagedData<Item, Cursor>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** An infinite query whose `data` is the items of all loaded pages. */
export function usePagedQuery<Item, Cursor = PageCursor>({
  fetchPage,
  ...options
}: PagedQueryOptions<Item, Cursor>): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery<Page<Item, Cursor>, Error, Item[], QueryKey, { cursor: Cursor | null }>({
    ...options,
    initialPageParam: { cursor: null },
    queryFn: async ({ pageParam }) => {
      await waitForNextTask();
      return fetchPage(pageParam.cursor);
    },
    getNextPageParam: ({ nextCursor }) => (nextCursor === null ? null : { cursor: nextCursor }),
    select: listItems,
  });
}

/** Applies `update` to the items of each cached page, for `setQueriesData`. */
export function updatePagedItems<Item, Cursor>(
  data: PagedData<Item, Cursor> | undefined,
  update: (items: Item[]) => Item[],
): PagedData<Item, Cursor> | undefined {
  return (
    data && { ...data, pages: data.pages.map((page) => ({ ...page, items: update(page.items) })) }
  );
}
