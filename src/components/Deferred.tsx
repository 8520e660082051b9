import { useDeferredValue, type ReactNode } from 'react';

/** Mounts content that starts below the fold in a background render, after the screen's first. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) ? children : null;
}
