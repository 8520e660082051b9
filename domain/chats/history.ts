import type { Conversation } from './conversation';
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

/**
 * The time from which messages are worth fetching for offline use, or null if none is. It is that
 * of the newest stored message, whose repetition shows that the result adjoins the stored ones.
 * With nothing stored, it is that of the last read message, if any message is unread.
 */
export function getPrefetchStartMs(
  { lastMessageAt, unreadCounts, readUntil }: Conversation,
  userId: string,
  newestStored: Message | undefined,
): number | null {
  if (newestStored) return newestStored.sentAt < (lastMessageAt ?? 0) ? newestStored.sentAt : null;
  return unreadCounts[userId] ? (readUntil[userId] ?? 0) : null;
}
