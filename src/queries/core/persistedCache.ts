import type { Query, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';
import type { AccountStorage } from '../../storage/accountStorage';

// Each query has its own entry: the whole cache would exceed Android's 2 MB limit for one, and
// every change would serialise all of it.

/** Increment when the shape of any cached result changes; older entries are then refetched. */
export const CACHE_VERSION = 2;
const KEY_PREFIX = 'query:';
const MAX_ENTRY_COUNT = 300;
const MAX_PAGE_COUNT = 2;
const WRITE_DELAY_MS = 200;

const entrySchema = z.object({
  version: z.literal(CACHE_VERSION),
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  updatedAt: z.number(),
});
const infiniteDataSchema = z.object({
  pages: z.array(z.unknown()),
  pageParams: z.array(z.unknown()),
});

function limitPages(data: unknown): unknown {
  const infiniteData = infiniteDataSchema.safeParse(data).data;
  if (!infiniteData) return data;
  return {
    pages: infiniteData.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: infiniteData.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

/** Loads the newest stored results as stale data, and drops the rest and any corrupt ones. */
export async function restoreCache(
  queryClient: QueryClient,
  storage: AccountStorage,
): Promise<void> {
  const keys = await storage.listKeys(KEY_PREFIX);
  const stored = await Promise.all(
    keys.map(async (key) => ({ key, entry: await storage.read(key, entrySchema) })),
  );
  stored.sort((left, right) => (right.entry?.updatedAt ?? 0) - (left.entry?.updatedAt ?? 0));
  for (const [index, { key, entry }] of stored.entries()) {
    if (entry && index < MAX_ENTRY_COUNT) {
      queryClient.setQueryData(entry.queryKey, entry.data, { updatedAt: entry.updatedAt });
    } else {
      await storage.remove(key);
    }
  }
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

export async function clearCache(storage: AccountStorage): Promise<void> {
  for (const key of await storage.listKeys(KEY_PREFIX)) await storage.remove(key);
}

/** Stores each changed result, except of queries with `meta: { isPersisted: false }`. */
export function persistCache(queryClient: QueryClient, storage: AccountStorage): () => void {
  const queryCache = queryClient.getQueryCache();
  const timersByHash = new Map<string, ReturnType<typeof setTimeout>>();

  function writeEntry(queryHash: string): Promise<void> {
    const query: Query | undefined = queryCache.get(queryHash);
    if (query?.state.data === undefined) return storage.remove(KEY_PREFIX + queryHash);
    return storage.write(KEY_PREFIX + queryHash, {
      version: CACHE_VERSION,
      queryKey: query.queryKey,
      data: limitPages(query.state.data),
      updatedAt: query.state.dataUpdatedAt,
    });
  }

  const unsubscribe = queryCache.subscribe((event) => {
    const { queryHash, meta } = event.query;
    const hasDataChanged =
      event.type === 'removed' ||
      (event.type === 'updated' && ['success', 'setState'].includes(event.action.type));
    if (!hasDataChanged || meta?.isPersisted === false || timersByHash.has(queryHash)) return;
    // A first result is not held back: without the user's, an offline start could open nothing.
    const delayMs = event.query.state.dataUpdateCount === 1 ? 0 : WRITE_DELAY_MS;
    const timer = setTimeout(() => {
      timersByHash.delete(queryHash);
      // With storage full the result stays in memory and is refetched after a restart.
      writeEntry(queryHash).catch(() => undefined);
    }, delayMs);
    timersByHash.set(queryHash, timer);
  });

  return () => {
    unsubscribe();
    timersByHash.forEach(clearTimeout);
  };
}
