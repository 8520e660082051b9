import { useQueryClient } from '@tanstack/react-query';
import { ACCEPTED_CONNECTIONS_KEY } from './connections';
import { getCvKey } from './cv';
import { CV_VIEWS_KEY } from './cvViews';
import { getProfileKey } from './people';

/** Refetches whichever parts of a profile are on screen, for pull to refresh. */
export function useRefreshProfile(userId: string): () => Promise<unknown> {
  const queryClient = useQueryClient();
  const queryKeys = [
    getProfileKey(userId),
    getCvKey(userId),
    CV_VIEWS_KEY,
    ACCEPTED_CONNECTIONS_KEY,
  ];
  return () =>
    Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}
