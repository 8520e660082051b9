import type { Application } from '@garaa/domain/applications/application';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  fetchOwnApplications,
  OWN_APPLICATION_PAGE_SIZE,
  watchLatestApplication,
  watchRecentApplications,
} from '../../api/applications/ownApplications';
import type { PageCursor } from '../../api/core/pages';
import type { PaginatedQueryState } from '../../components/queryState';
import { useServices } from '../../context/ServicesContext';
import { useLiveQuery } from '../core/useLiveQuery';
import { usePagedQuery } from '../core/usePagedQuery';

const LATEST_KEY = ['applications', 'latest'];

/** The user's latest attempt at a vacancy, live; null if they have not applied. */
export function useLatestApplication(vacancyId: string): UseQueryResult<Application | null> {
  const { firebase } = useServices();
  return useLiveQuery({
    queryKey: [...LATEST_KEY, vacancyId],
    createWatch: () => watchLatestApplication(firebase, vacancyId),
  });
}

/** Otherwise Apply would open on the cached stage of an application that has since ended. */
function useLatestCacheUpdate(applications: Application[] | undefined): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    queryClient.setQueriesData<Application | null>({ queryKey: LATEST_KEY }, (cached) =>
      applications?.find(({ id, updatedAt }) => id === cached?.id && updatedAt > cached.updatedAt),
    );
  }, [applications, queryClient]);
}

/** The user's applications, last changed first. The first page is live; older ones are paged. */
export function useOwnApplications(): { query: PaginatedQueryState; applications: Application[] } {
  const { firebase } = useServices();
  const { data, error, fetchStatus, refetch } = useLiveQuery({
    queryKey: ['applications', 'recent'],
    createWatch: () => watchRecentApplications(firebase),
  });
  useLatestCacheUpdate(data);
  const recent = data ?? [];
  const hasOlder = recent.length === OWN_APPLICATION_PAGE_SIZE;
  const paged = usePagedQuery({
    queryKey: ['applications', 'paged'],
    fetchPage: (cursor: PageCursor | null) => fetchOwnApplications(firebase, cursor),
    enabled: hasOlder,
  });
  const recentIds = new Set(recent.map(({ id }) => id));
  const older = (hasOlder && paged.data?.filter(({ id }) => !recentIds.has(id))) || [];
  const { hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage } = paged;
  const paging = { hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage };
  return {
    query: { data, error, fetchStatus, refetch, ...paging },
    applications: [...recent, ...older],
  };
}
