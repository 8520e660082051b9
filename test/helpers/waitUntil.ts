import { setTimeout as sleep } from 'node:timers/promises';

/** Long enough for a function's cold start on a busy two-core machine. */
export const WAIT_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 100;

/**
 * Repeats `check` until it neither throws nor returns false or null, and resolves with its result.
 * After `timeoutMs` it rejects with the last failure, so an `expect` inside reports its difference.
 */
export async function waitUntil<Result>(
  check: () => Result | false | null | Promise<Result | false | null>,
  timeoutMs = WAIT_TIMEOUT_MS,
): Promise<Result> {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    try {
      const result = await check();
      if (result !== false && result !== null) return result;
      throw new Error(`Condition not met within timeoutMs=${timeoutMs}: ${check}`);
    } catch (error) {
      if (performance.now() >= deadline) throw error;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
