import type { QueryState } from '../../components/queryState';

/** One state for several queries. `data` is undefined until each of them has its own. */
export function combineQueries<Data>(
  queries: readonly QueryState[],
  data: Data | undefined,
): QueryState<Data> {
  const incompleteQueries = queries.filter((query) => query.data === undefined);
  const blockingQuery = incompleteQueries.find((query) => query.error) ?? incompleteQueries[0];
  return {
    data,
    error: blockingQuery?.error ?? null,
    fetchStatus: blockingQuery?.fetchStatus ?? 'idle',
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
