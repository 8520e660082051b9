import { withTimeout } from '@garaa/domain/common/async';
import { SECOND_MS } from '@garaa/domain/common/dates';
import { submitTestContract, type TestAttempt } from '@garaa/domain/exams/attempt';
import { buildSubmission, type TestSession } from '@garaa/domain/exams/session';
import {
  useQueries,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { invokeCallable } from '../../api/core/callables';
import { REQUEST_TIMEOUT_MS } from '../../api/core/documents';
import { isTransientError } from '../../api/core/errors';
import { useAccountStorage } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { readSession, removeSession } from '../../storage/testSessions';
import { SESSIONS_KEY, useSessionsQuery } from './sessions';
import { getAttemptKey, getAttemptsKey } from './tests';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/**
 * Submitting is idempotent, so it is a query: it waits for a connection, is shared by every screen
 * that shows it, and runs again after a failure.
 */
function useSubmissionOptions(): (session: TestSession) => UseQueryOptions<TestAttempt> {
  const { firebase } = useServices();
  const storage = useAccountStorage();
  const queryClient = useQueryClient();

  async function submitSession(session: TestSession): Promise<TestAttempt> {
    const attempt = await withTimeout(
      invokeCallable(firebase, submitTestContract, buildSubmission(session)),
      REQUEST_TIMEOUT_MS,
    );
    queryClient.setQueryData(getAttemptKey(attempt.id), attempt);
    // The student may have discarded this session and started another meanwhile.
    const storedSession = await readSession(storage, attempt.lessonId);
    if (storedSession?.setup.attemptId === attempt.id)
      await removeSession(storage, attempt.lessonId);
    void queryClient.invalidateQueries({ queryKey: SESSIONS_KEY });
    void queryClient.invalidateQueries({ queryKey: getAttemptsKey(attempt.lessonId) });
    return attempt;
  }

  return (session) => ({
    queryKey: ['testSubmission', session.setup.attemptId],
    queryFn: () => submitSession(session),
    staleTime: Infinity,
    refetchInterval: ({ state }) => isTransientError(state.error) && RETRY_INTERVAL_MS,
    meta: { isPersisted: false },
  });
}

export function useSubmissionQuery(finishedSession: TestSession): UseQueryResult<TestAttempt> {
  const getOptions = useSubmissionOptions();
  return useQuery(getOptions(finishedSession));
}

/** Submits the tests that were finished offline, whichever screen is open. */
export function useSubmitFinishedTests(): void {
  const getOptions = useSubmissionOptions();
  const { data: sessions = [] } = useSessionsQuery();
  const finishedSessions = sessions.filter(({ progress }) => progress.phase === 'finished');
  useQueries({ queries: finishedSessions.map(getOptions) });
}
