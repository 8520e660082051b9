import type { Message } from './message';

/** An unbroken run of a conversation's messages, newest first. */
export interface History<Cursor> {
  items: Message[];
  /** The position after the oldest item, or null at the start of the conversation. */
  nextCursor: Cursor | null;
}

/**
 * Applies the live page of newest messages. Loaded messages are kept only if they adjoin it: after
 * more than a page has arrived unseen, they are dropped and paged in again, so no gap can form.
 */
export function mergeLatestPage<Cursor>(
  history: History<Cursor> | undefined,
  page: History<Cursor>,
): History<Cursor> {
  if (!history || page.nextCursor === null) return page;
  const overlapIndex = history.items.findIndex(({ id }) => id === page.items.at(-1)?.id);
  if (overlapIndex === -1) return page;
  return {
    items: [...page.items, ...history.items.slice(overlapIndex + 1)],
    nextCursor: history.nextCursor,
  };
}

/** Ignores a page that was requested for a run of messages that has since been dropped. */
export function appendOlderPage<Cursor>(
  history: History<Cursor>,
  requestedCursor: Cursor,
  page: History<Cursor>,
): History<Cursor> {
  if (history.nextCursor !== requestedCursor) return history;
  return { items: [...history.items, ...page.items], nextCursor: page.nextCursor };
}
