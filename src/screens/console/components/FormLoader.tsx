import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { DetailSkeleton } from '../../../components/DetailSkeleton';
import { QueryFallback } from '../../../components/QueryFallback';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';

interface FormLoaderProps<Data> {
  title: string;
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactElement;
}

/**
 * Shows a form once the data that it starts from is current: saving a form made from a stale copy
 * would undo a colleague's edit. The data then stays fixed, so no refetch can discard the input.
 */
export function FormLoader<Data>({ title, query, children }: FormLoaderProps<Data>): ReactElement {
  const [data, setData] = useState<Data>();
  if (data !== undefined) return children(data);
  if (query.data !== undefined && !query.isFetching) setData(query.data);
  return (
    <Screen title={title} backIcon="close">
      <ScrollContent>
        <QueryFallback query={query} skeleton={<DetailSkeleton />} />
      </ScrollContent>
    </Screen>
  );
}
