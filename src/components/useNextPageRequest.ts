import { useEffect, useRef } from 'react';
import { useStableCallback } from '../queries/core/useStableCallback';
import type { PaginatedQueryState } from './queryState';

/** A list reports its end only once, so a request during a refetch is kept until that ends. */
export function useNextPageRequest(query: PaginatedQueryState): () => void {
  const isWaitingRef = useRef(false);
  const isIdle = query.fetchStatus === 'idle';

  const requestNextPage = useStableCallback(() => {
    isWaitingRef.current = !isIdle && !query.isFetchingNextPage;
    if (isIdle && query.hasNextPage && !query.isFetchNextPageError) query.fetchNextPage?.();
  });

  useEffect(() => {
    if (isIdle && isWaitingRef.current) requestNextPage();
  }, [isIdle, requestNextPage]);
  return requestNextPage;
}
