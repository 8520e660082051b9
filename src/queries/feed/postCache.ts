import type { FeedItem } from '@garaa/domain/feed/feedItem';
import type { ViewedPost } from '@garaa/domain/feed/post';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import type { Page, PageCursor } from '../../api/core/pages';
import type { FeedCursor } from '../../api/feed/feed';
import type { PagedData } from '../core/usePagedQuery';

/** The prefix of every list of feed items: the feed itself and each club's posts. */
export const FEED_KEY = ['feed'] as const;

type FeedPage = Page<FeedItem, FeedCursor | PageCursor>;
type FeedData = PagedData<FeedItem, FeedCursor | PageCursor>;
type ItemsUpdate = <Item extends FeedItem>(items: Item[]) => Item[];

export function getPostKey(postId: string): QueryKey {
  return ['post', postId];
}

function isPostItem(item: FeedItem, postId: string): item is Extract<FeedItem, { kind: 'post' }> {
  return item.kind === 'post' && item.post.id === postId;
}

/**
 * Applies an idempotent `update` now, and again after each fetch in flight, whose result was read
 * before the change and would overwrite it.
 */
function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data | undefined) => Data | undefined,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const applyUpdate = (): unknown => queryClient.setQueryData<Data>(query.queryKey, update);
    applyUpdate();
    // A failed fetch replaces nothing, and its query reports the error.
    if (query.state.fetchStatus !== 'idle') query.promise?.then(applyUpdate, () => undefined);
  }
}

/** The feed's cursor buffers items of the next page, which a club's list may already show. */
function updatePage({ items, nextCursor }: FeedPage, update: ItemsUpdate): FeedPage {
  if (!nextCursor || !('readers' in nextCursor)) return { items: update(items), nextCursor };
  const readers = nextCursor.readers.map((reader) => ({
    ...reader,
    buffer: update(reader.buffer),
  }));
  return { items: update(items), nextCursor: { readers } };
}

function updateLists(queryClient: QueryClient, update: ItemsUpdate): void {
  updateQueries<FeedData>(
    queryClient,
    FEED_KEY,
    (data) => data && { ...data, pages: data.pages.map((page) => updatePage(page, update)) },
  );
}

export function findListedPost(queryClient: QueryClient, postId: string): ViewedPost | undefined {
  return queryClient
    .getQueriesData<FeedData>({ queryKey: FEED_KEY })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => isPostItem(item, postId))?.post;
}

/** Applies an idempotent `update` to each copy of the post. Other items keep their identity. */
export function updateCachedPost(
  queryClient: QueryClient,
  postId: string,
  update: (post: ViewedPost) => ViewedPost,
): void {
  updateQueries<ViewedPost>(queryClient, getPostKey(postId), (post) => post && update(post));
  updateLists(queryClient, (items) =>
    items.map((item) => (isPostItem(item, postId) ? { ...item, post: update(item.post) } : item)),
  );
}

export function removeListedPost(queryClient: QueryClient, postId: string): void {
  updateLists(queryClient, (items) => items.filter((item) => !isPostItem(item, postId)));
}
