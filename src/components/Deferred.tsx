import { useDeferredValue, type ReactNode } from 'react';

/** False in a component's first render, and true from the background render that follows it. */
export function useIsAfterFirstRender(): boolean {
  return useDeferredValue(true, false);
}

/** Mounts content that starts below the fold in a background render, after the screen's first. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useIsAfterFirstRender() ? children : null;
}
