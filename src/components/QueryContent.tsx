import type { ReactNode } from 'react';
import { DetailSkeleton } from './DetailSkeleton';
import { QueryFallback } from './QueryFallback';
import { getVisibleData, type QueryState } from './queryState';
import { ScrollContent } from './ScrollContent';

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** For one section of a padded page. By default the fallback is the page's whole body. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

export function QueryContent<Data>({
  query,
  skeleton = <DetailSkeleton />,
  isInline,
  children,
}: QueryContentProps<Data>): ReactNode {
  const data = getVisibleData(query);
  if (data !== undefined) return children(data);
  const fallback = <QueryFallback query={query} skeleton={skeleton} isCompact={isInline} />;
  return isInline ? fallback : <ScrollContent>{fallback}</ScrollContent>;
}
