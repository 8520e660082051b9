import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Refetches the queries under `queryKey` after a write. */
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  // An invalidation restarts a refetch, but would reuse a first load that began before the write.
  await queryClient.cancelQueries({ queryKey, predicate: ({ state }) => state.data === undefined });
  await queryClient.invalidateQueries({ queryKey });
}
