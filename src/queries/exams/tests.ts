import { withTimeout } from '@garaa/domain/common/async';
import {
  getTestReviewContract,
  type TestAttempt,
  type TestReview,
} from '@garaa/domain/exams/attempt';
import type { Paper } from '@garaa/domain/exams/paper';
import {
  useQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { invokeCallable } from '../../api/core/callables';
import { REQUEST_TIMEOUT_MS } from '../../api/core/documents';
import type { PageCursor } from '../../api/core/pages';
import { fetchAttempt, fetchAttempts, fetchPaper } from '../../api/exams/tests';
import { useServices } from '../../context/ServicesContext';
import { usePagedQuery } from '../core/usePagedQuery';
import { getLessonContentKey } from '../learning/courses';

export function getAttemptKey(attemptId: string): QueryKey {
  return ['testAttempt', attemptId];
}

export function getAttemptsKey(lessonId: string): QueryKey {
  return ['testAttempts', lessonId];
}

export function usePaperQuery(lessonId: string): UseQueryResult<Paper> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: [...getLessonContentKey(lessonId), 'paper'],
    queryFn: () => fetchPaper(firebase, lessonId),
    staleTime: 0,
  });
}

export function useAttemptsQuery(lessonId: string): UseInfiniteQueryResult<TestAttempt[]> {
  const { firebase } = useServices();
  return usePagedQuery({
    queryKey: getAttemptsKey(lessonId),
    fetchPage: (cursor: PageCursor | null) => fetchAttempts(firebase, lessonId, cursor),
  });
}

export function useAttemptQuery(attemptId: string): UseQueryResult<TestAttempt> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: getAttemptKey(attemptId),
    queryFn: () => fetchAttempt(firebase, attemptId),
  });
}

export function useTestReviewQuery(
  lessonId: string,
  attemptId: string,
): UseQueryResult<TestReview> {
  const { firebase } = useServices();
  return useQuery({
    queryKey: [...getLessonContentKey(lessonId), 'review', attemptId],
    queryFn: () =>
      withTimeout(
        invokeCallable(firebase, getTestReviewContract, { attemptId }),
        REQUEST_TIMEOUT_MS,
      ),
    staleTime: Infinity,
  });
}
