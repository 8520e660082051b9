import { withTimeout } from '@garaa/domain/common/async';
import { AppError } from '@garaa/domain/common/errors';
import { onlineManager, useMutation, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';
import { REQUEST_TIMEOUT_MS } from '../../api/core/documents';
import { showErrorToast } from '../../components/toast';
import { refreshQueries } from './refreshQueries';

export interface AppMutationOptions<Input, Result> {
  /** A timed-out write may still commit, so a retry must address the same document id. */
  mutationFn: (input: Input) => Promise<Result>;
  /** Prefixes of the queries to refetch afterwards, whether or not the write succeeded. */
  invalidates?: readonly QueryKey[];
  onSuccess?: (result: Result, input: Input) => void;
  timeoutMs?: number;
}

export interface AppMutation<Input, Result> {
  /** For a button: shows any failure as a toast. */
  mutate: (input: Input, onSuccess?: (result: Result) => void) => void;
  /** For a form: rejects, and the form shows the failure. */
  mutateAsync: (input: Input) => Promise<Result>;
  isPending: boolean;
  /** The input of the latest call. */
  variables: Input | undefined;
}

function assertOnline(): void {
  if (!onlineManager.isOnline()) throw new AppError('offline', 'Writes are blocked while offline');
}

/** The one way to write: refused offline, bounded by a timeout, and followed by a refetch. */
export function useAppMutation<Input = void, Result = void>({
  mutationFn,
  invalidates = [],
  onSuccess,
  timeoutMs = REQUEST_TIMEOUT_MS,
}: AppMutationOptions<Input, Result>): AppMutation<Input, Result> {
  const queryClient = useQueryClient();
  const { mutateAsync, isPending, variables } = useMutation({
    mutationFn: (input: Input) => {
      assertOnline();
      return withTimeout(mutationFn(input), timeoutMs);
    },
    onSuccess,
    onSettled() {
      for (const queryKey of invalidates) void refreshQueries(queryClient, queryKey);
    },
  });
  const mutate = useCallback(
    (input: Input, onInputSuccess?: (result: Result) => void) => {
      mutateAsync(input).then(onInputSuccess, showErrorToast);
    },
    [mutateAsync],
  );
  return { mutate, mutateAsync, isPending, variables };
}
