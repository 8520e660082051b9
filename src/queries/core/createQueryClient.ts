import { SECOND_MS } from '@garaa/domain/common/dates';
import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { getErrorCode } from '../../api/core/errors';
import type { CrashReporter } from '../../services/types';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { isPersisted?: boolean };
  }
}

export function createQueryClient(crashReporter: CrashReporter): QueryClient {
  function reportUnexpectedError(error: Error): void {
    if (getErrorCode(error) === 'unexpected') crashReporter.reportError(error);
  }

  return new QueryClient({
    queryCache: new QueryCache({
      onError(error, query) {
        reportUnexpectedError(error);
        // What the server now denies or no longer has must not stay readable on the phone.
        if (['forbidden', 'not_found'].includes(getErrorCode(error)))
          query.setState({ data: undefined });
      },
    }),
    mutationCache: new MutationCache({ onError: reportUnexpectedError }),
    defaultOptions: {
      queries: {
        staleTime: 30 * SECOND_MS,
        // Results stay for offline use; `restoreCache` bounds their number at each start.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && getErrorCode(error) === 'unavailable',
      },
      // `useAppMutation` refuses an offline write; the default mode would queue it.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
