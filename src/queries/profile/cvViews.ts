import type { CvView } from '@garaa/domain/profile/cvView';
import { useMutation, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { isTransientError } from '../../api/core/errors';
import type { PageCursor } from '../../api/core/pages';
import { fetchCvViews, recordProfileCvView } from '../../api/profile/cv';
import { useServices } from '../../context/ServicesContext';
import { usePagedQuery } from '../core/usePagedQuery';

export const CV_VIEWS_KEY = ['cvViews'];
const MAX_RETRY_COUNT = 3;

export function useCvViewsQuery(): UseInfiniteQueryResult<CvView[]> {
  const { firebase } = useServices();
  return usePagedQuery({
    queryKey: CV_VIEWS_KEY,
    fetchPage: (cursor: PageCursor | null) => fetchCvViews(firebase, cursor),
    staleTime: 0,
  });
}

/**
 * Records a company member's view once `isEnabled`. The viewer did not ask for this
 * write, so it waits for a connection and retries instead of showing a toast.
 */
export function useRecordCvView(ownerId: string, isEnabled: boolean): void {
  const { firebase } = useServices();
  const { mutate } = useMutation({
    mutationFn: (userId: string) => recordProfileCvView(firebase, userId),
    networkMode: 'online',
    retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
  });
  useEffect(() => {
    if (isEnabled) mutate(ownerId);
  }, [isEnabled, mutate, ownerId]);
}
