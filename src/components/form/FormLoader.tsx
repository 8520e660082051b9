import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { PendingScreen } from '../PendingScreen';
import type { ScreenProps } from '../Screen';

interface FormLoaderProps<Data> {
  title: string;
  /** The icon of the form that follows. */
  backIcon?: ScreenProps['backIcon'];
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactElement;
}

/**
 * Shows a form once the data that it starts from is current: saving a form made from a stale copy
 * would undo an edit from another phone. The data then stays fixed, so no refetch can discard the input.
 */
export function FormLoader<Data>({
  title,
  backIcon = 'close',
  query,
  children,
}: FormLoaderProps<Data>): ReactElement {
  const [data, setData] = useState<Data>();
  if (data !== undefined) return children(data);
  if (query.data !== undefined && !query.isFetching) setData(query.data);
  return <PendingScreen title={title} backIcon={backIcon} query={query} />;
}
