import {
  decideCourseAccessContract,
  requestCourseAccessContract,
  type AccessRequest,
  type AccessStatus,
} from '@garaa/domain/learning/access';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import type { PageCursor } from '../../api/core/pages';
import {
  fetchAccessRequests,
  watchEntitledCourseIds,
  watchOwnAccessRequests,
} from '../../api/learning/access';
import { useServices } from '../../context/ServicesContext';
import { useCallableMutation, type CallableMutation } from '../core/useCallableMutation';
import { useLiveQuery } from '../core/useLiveQuery';
import { usePagedQuery } from '../core/usePagedQuery';

const REQUEST_QUEUE_KEY = ['accessRequests', 'queue'];

export function useEntitledCourseIdsQuery(): UseQueryResult<string[]> {
  const { firebase } = useServices();
  return useLiveQuery({
    queryKey: ['entitlements'],
    createWatch: () => watchEntitledCourseIds(firebase),
  });
}

/** The status of the user's request for the course, or null if there is none. */
export function useAccessStatusQuery(courseId: string): UseQueryResult<AccessStatus | null> {
  const { firebase } = useServices();
  return useLiveQuery({
    queryKey: ['accessRequests', 'own'],
    createWatch: () => watchOwnAccessRequests(firebase),
    select: (requests) => requests.find((request) => request.courseId === courseId)?.status ?? null,
  });
}

export function useAccessRequestsQuery(
  status: AccessStatus,
): UseInfiniteQueryResult<AccessRequest[]> {
  const { firebase } = useServices();
  return usePagedQuery({
    queryKey: [...REQUEST_QUEUE_KEY, status],
    fetchPage: (cursor: PageCursor | null) => fetchAccessRequests(firebase, status, cursor),
    staleTime: 0,
    meta: { isPersisted: false },
  });
}

export function useRequestAccessMutation(): CallableMutation<typeof requestCourseAccessContract> {
  return useCallableMutation(requestCourseAccessContract);
}

export function useDecideAccessMutation(): CallableMutation<typeof decideCourseAccessContract> {
  return useCallableMutation(decideCourseAccessContract, [REQUEST_QUEUE_KEY]);
}
