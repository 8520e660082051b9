import { createSession, type SessionSetup, type TestSession } from '@garaa/domain/exams/session';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createId } from '../../api/core/ids';
import { showErrorToast } from '../../components/toast';
import { useAccountStorage } from '../../context/AccountContext';
import {
  readSession,
  readSessions,
  removeSession,
  replaceSession,
  writeSessionState,
} from '../../storage/testSessions';
import { createSessionStore, type SessionStore } from './sessionStore';

/** The prefix of the queries that summarise stored sessions outside the runner. */
export const SESSIONS_KEY = ['testSessions'];

const STORAGE_QUERY_OPTIONS = {
  networkMode: 'always',
  meta: { isPersisted: false },
} as const;

export function useSessionQuery(lessonId: string): UseQueryResult<TestSession | null> {
  const storage = useAccountStorage();
  return useQuery({
    ...STORAGE_QUERY_OPTIONS,
    queryKey: [...SESSIONS_KEY, 'lesson', lessonId],
    queryFn: () => readSession(storage, lessonId),
  });
}

/** The stored sessions of all lessons: unfinished, or finished and not yet submitted. */
export function useSessionsQuery(): UseQueryResult<TestSession[]> {
  const storage = useAccountStorage();
  return useQuery({
    ...STORAGE_QUERY_OPTIONS,
    queryKey: [...SESSIONS_KEY, 'all'],
    queryFn: () => readSessions(storage),
  });
}

interface SessionCommands {
  /** Replaces any stored session of the lesson. Rejects with `storage_full`. */
  startSession: (setup: Pick<SessionSetup, 'paper' | 'skill'>) => Promise<void>;
  discardSession: () => Promise<void>;
}

export function useSessionCommands(lessonId: string): SessionCommands {
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  return {
    async startSession(setup) {
      const startedAt = Date.now();
      await replaceSession(
        storage,
        createSession({ ...setup, lessonId, attemptId: createId(), startedAt }),
      );
      void queryClient.invalidateQueries({ queryKey: SESSIONS_KEY });
    },
    async discardSession() {
      await removeSession(storage, lessonId);
      await queryClient.invalidateQueries({ queryKey: SESSIONS_KEY });
    },
  };
}

/** Opens the lesson's stored session for the runner, and stores every change to it. */
export function useSessionStoreQuery(lessonId: string): UseQueryResult<SessionStore | null> {
  const storage = useAccountStorage();
  const queryClient = useQueryClient();
  useEffect(
    () => () => void queryClient.invalidateQueries({ queryKey: SESSIONS_KEY }),
    [queryClient],
  );

  async function openStore(): Promise<SessionStore | null> {
    const storedSession = await readSession(storage, lessonId);
    if (!storedSession) return null;
    // Every tick writes, so a full disk is reported once rather than each second.
    let hasWriteFailed = false;
    return createSessionStore(storedSession, async (session) => {
      try {
        await writeSessionState(storage, session);
        hasWriteFailed = false;
      } catch (error) {
        if (!hasWriteFailed) showErrorToast(error);
        hasWriteFailed = true;
      }
    });
  }

  return useQuery({
    ...STORAGE_QUERY_OPTIONS,
    queryKey: ['testSessionStore', lessonId],
    queryFn: openStore,
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });
}
