import { getErrorCode } from '../api/core/errors';

/** The part of a React Query result that the loading and error states need. */
export interface QueryState<Data = unknown> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: 'fetching' | 'paused' | 'idle';
  refetch: () => unknown;
}

export interface PaginatedQueryState extends QueryState {
  hasNextPage?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
}

/** Cached data outlives a failed refetch, unless the server says that it is gone or off limits. */
export function getVisibleData<Data>({ data, error }: QueryState<Data>): Data | undefined {
  const isRevoked = !!error && ['not_found', 'forbidden'].includes(getErrorCode(error));
  return isRevoked ? undefined : data;
}
