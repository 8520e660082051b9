import type { ReactElement } from 'react';
import { DetailSkeleton } from '../../../components/DetailSkeleton';
import { QueryFallback } from '../../../components/QueryFallback';
import type { QueryState } from '../../../components/queryState';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';

interface PendingScreenProps {
  title: string;
  query: QueryState;
}

/** The loading, error or offline page of a screen whose header depends on its data. */
export function PendingScreen({ title, query }: PendingScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      </ScrollContent>
    </Screen>
  );
}
