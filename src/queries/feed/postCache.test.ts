import { applyLike } from '@garaa/domain/feed/post';
import { QueryClient } from '@tanstack/react-query';
import { FEED_KEY, findListedPost, removeListedPost, updateCachedPost } from './postCache';

const POST = { id: 'first', isLiked: false, likeCount: 0 };
const FEED = { pages: [{ items: [{ kind: 'post', post: POST }] }], pageParams: [null] };

/** Runs `changeCache` while a fetch of the unchanged feed is in flight. */
async function changeDuringFetch(changeCache) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const pendingFetch = queryClient.fetchQuery({ queryKey: FEED_KEY, queryFn: async () => FEED });
  changeCache(queryClient);
  await pendingFetch;
  return findListedPost(queryClient, POST.id);
}

it('keeps a like that a fetch in flight did not see', async () => {
  const post = await changeDuringFetch((queryClient) =>
    updateCachedPost(queryClient, POST.id, (cachedPost) => applyLike(cachedPost, true)),
  );
  expect(post).toEqual({ id: 'first', isLiked: true, likeCount: 1 });
});

it('keeps a deletion that a fetch in flight did not see', async () => {
  const post = await changeDuringFetch((queryClient) => removeListedPost(queryClient, POST.id));
  expect(post).toBeUndefined();
});

it('removes a deleted post from the items buffered for the next page', () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const nextCursor = { readers: [{ buffer: [{ kind: 'post', post: POST }] }] };
  queryClient.setQueryData(FEED_KEY, { pages: [{ items: [], nextCursor }], pageParams: [null] });
  removeListedPost(queryClient, POST.id);
  expect(queryClient.getQueryData(FEED_KEY).pages[0].nextCursor.readers[0].buffer).toEqual([]);
});
