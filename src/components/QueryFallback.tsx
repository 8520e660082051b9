import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import type { QueryState } from './queryState';

interface QueryFallbackProps {
  query: QueryState;
  skeleton: ReactNode;
  isCompact?: boolean;
}

/** What a query without data shows: the offline state, its error or the skeleton. */
export function QueryFallback({ query, skeleton, isCompact }: QueryFallbackProps): ReactNode {
  if (query.fetchStatus === 'paused') return <ErrorState code="offline" isCompact={isCompact} />;
  if (query.error && query.fetchStatus === 'idle') {
    return <ErrorState error={query.error} onRetry={query.refetch} isCompact={isCompact} />;
  }
  return skeleton;
}
