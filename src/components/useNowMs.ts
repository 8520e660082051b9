import { MINUTE_MS } from '@garaa/domain/common/dates';
import { useEffect, useState } from 'react';

/** The current time, updated each minute, so that an open screen notices a deadline pass. */
export function useNowMs(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return nowMs;
}
