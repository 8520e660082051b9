import { SECOND_MS } from '@garaa/domain/common/dates';
import { AppState } from 'react-native';

/**
 * Reports the foreground time since the previous report, each second and on stopping. It reads the
 * monotonic clock, which changing the phone's time does not move.
 */
export function startTicker(onTick: (elapsedMs: number) => void): () => void {
  let isInForeground = AppState.currentState !== 'background';
  let previousMs = performance.now();

  function reportElapsedTime(): void {
    const nowMs = performance.now();
    const elapsedMs = nowMs - previousMs;
    previousMs = nowMs;
    if (isInForeground) onTick(elapsedMs);
  }

  const interval = setInterval(reportElapsedTime, SECOND_MS);
  const subscription = AppState.addEventListener('change', (state) => {
    reportElapsedTime();
    isInForeground = state !== 'background';
  });
  return () => {
    clearInterval(interval);
    subscription.remove();
    reportElapsedTime();
  };
}
