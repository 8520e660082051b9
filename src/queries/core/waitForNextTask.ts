/**
 * Firestore prepares a request in microtasks, which run before the current render is drawn.
 * Awaiting this first lets a screen draw its cached content, and then start its reads.
 */
export function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
