import { CACHE_VERSION } from '../../src/queries/core/persistedCache';

/** A stored inbox that is valid JSON of the wrong shape, so rendering it throws. */
export function buildMalformedCacheEntry(userId: string): [key: string, value: string] {
  const queryKey = ['notifications', 'inbox'];
  const data = { pages: [{ items: [null], nextCursor: null }], pageParams: [{ cursor: null }] };
  return [
    `account:${userId}:query:${JSON.stringify(queryKey)}`,
    JSON.stringify({ version: CACHE_VERSION, queryKey, data, updatedAt: Date.now() }),
  ];
}
