import type { TestSession } from '@garaa/domain/exams/session';
import { reduceSession, type SessionAction } from '@garaa/domain/exams/sessionActions';
import { useSyncExternalStore } from 'react';

/** A running test. It lives outside React state, so that a tick renders only the timers. */
export interface SessionStore {
  getSession: () => TestSession;
  subscribe: (listener: () => void) => () => void;
  dispatch: (action: SessionAction) => void;
}

export function createSessionStore(
  initialSession: TestSession,
  onChange: (session: TestSession) => void,
): SessionStore {
  let session = initialSession;
  const listeners = new Set<() => void>();
  return {
    getSession: () => session,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    dispatch(action) {
      const nextSession = reduceSession(session, action);
      if (nextSession === session) return;
      session = nextSession;
      onChange(session);
      listeners.forEach((listener) => listener());
    },
  };
}

/** Renders again only when the selected value changes, so `select` must not create an object. */
export function useSessionValue<Value>(
  store: SessionStore,
  select: (session: TestSession) => Value,
): Value {
  return useSyncExternalStore(store.subscribe, () => select(store.getSession()));
}
