import { withTimeout } from '@garaa/domain/common/async';
import {
  hashKey,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { REQUEST_TIMEOUT_MS } from '../../api/core/documents';
import type { Watch } from '../../api/core/watch';
import { useStableCallback } from './useStableCallback';
import { waitForNextTask } from './waitForNextTask';

export interface LiveQueryOptions<Data, Selected> {
  queryKey: QueryKey;
  createWatch: () => Watch<Data>;
  select?: (data: Data) => Selected;
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  meta?: { isPersisted?: boolean };
}

/** Starts `watch` after the current render is drawn, unless it has been stopped by then. */
function deferWatch<Data>(watch: Watch<Data>): Watch<Data> {
  return (onData, onError) => {
    let isStopped = false;
    let stop: (() => void) | undefined;
    void waitForNextTask().then(() => {
      if (!isStopped) stop = watch(onData, onError);
    });
    return () => {
      isStopped = true;
      stop?.();
    };
  };
}

async function readFirstValue<Data>(watch: Watch<Data>): Promise<Data> {
  let stop: (() => void) | undefined;
  const firstValue = new Promise<Data>((resolve, reject) => {
    stop = watch(resolve, reject);
  });
  return withTimeout(firstValue, REQUEST_TIMEOUT_MS).finally(stop);
}

/**
 * A query that a listener keeps current while it is mounted. The Firestore SDK serves identical
 * listeners from one stream, so neither the first read nor a second observer costs extra reads.
 */
export function useLiveQuery<Data, Selected = Data>({
  createWatch,
  enabled = true,
  ...options
}: LiveQueryOptions<Data, Selected>): UseQueryResult<Selected> {
  const queryClient = useQueryClient();
  const { queryKey } = options;
  const queryHash = hashKey(queryKey);

  const subscribe = useStableCallback(() =>
    deferWatch(createWatch())(
      (data) => queryClient.setQueryData(queryKey, () => data),
      // The refetch fails in the same way and so puts the query in its error state.
      () => void queryClient.refetchQueries({ queryKey, exact: true }, { cancelRefetch: false }),
    ),
  );
  useEffect(() => (enabled ? subscribe() : undefined), [enabled, queryHash, subscribe]);

  return useQuery({
    ...options,
    enabled,
    queryFn: () => readFirstValue(deferWatch(createWatch())),
  });
}
