import type { Application } from '@garaa/domain/applications/application';
import type { UseQueryResult } from '@tanstack/react-query';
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

/** The user's latest attempt at a vacancy, live; null if they have not applied. */
export function useLatestApplication(vacancyId: string): UseQueryResult<Application | null> {
  const { firebase } = useServices();
  return useLiveQuery({
    queryKey: ['applications', 'latest', vacancyId],
    createWatch: () => watchLatestApplication(firebase, vacancyId),
  });
}

/** The user's applications, last changed first. The first page is live; older ones are paged. */
export function useOwnApplications(): { query: PaginatedQueryState; applications: Application[] } {
  const { firebase } = useServices();
  const { data, error, fetchStatus, refetch } = useLiveQuery({
    queryKey: ['applications', 'recent'],
    createWatch: () => watchRecentApplications(firebase),
  });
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
