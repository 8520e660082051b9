import type { ReactElement, ReactNode } from 'react';
import { ErrorState } from '../../../components/ErrorState';
import { QueryFallback } from '../../../components/QueryFallback';
import { getVisibleData, type QueryState } from '../../../components/queryState';
import { DetailSkeleton } from '../../../components/DetailSkeleton';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';

export interface QueryScreenProps<Data> {
  title: string;
  query: QueryState<Data | null>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactElement;
}

/** A titled page for a query's loading, error and not-found states; `children` draws its own page. */
export function QueryScreen<Data>({
  title,
  query,
  skeleton = <DetailSkeleton />,
  children,
}: QueryScreenProps<Data>): ReactElement {
  const data = getVisibleData(query);
  if (data !== undefined && data !== null) return children(data);
  return (
    <Screen title={title}>
      <ScrollContent>
        {data === null ? (
          <ErrorState code="not_found" />
        ) : (
          <QueryFallback query={query} skeleton={skeleton} />
        )}
      </ScrollContent>
    </Screen>
  );
}
