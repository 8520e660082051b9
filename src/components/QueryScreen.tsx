import type { ReactElement, ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { PendingScreen } from './PendingScreen';
import { getVisibleData, type QueryState } from './queryState';
import { Screen } from './Screen';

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
  skeleton,
  children,
}: QueryScreenProps<Data>): ReactElement {
  const data = getVisibleData(query);
  if (data === undefined) return <PendingScreen title={title} query={query} skeleton={skeleton} />;
  if (data !== null) return children(data);
  return (
    <Screen title={title}>
      <ErrorState code="not_found" />
    </Screen>
  );
}
