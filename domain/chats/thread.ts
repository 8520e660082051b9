import { getDay } from '../common/dates';
import type { ErrorCode } from '../common/errors';
import type { LocalPhoto } from '../media/media';
import { getPhotoAspectRatio, type Message } from './message';
import type { OutboxEntry } from './outboxEntry';

export type DeliveryStatus = OutboxEntry['status'] | 'read';

/** A bubble: a stored message, or one that is still in the outbox. */
export interface ThreadItem extends Message {
  /** Null for an incoming message. */
  status: DeliveryStatus | null;
  errorCode: ErrorCode | null;
  localPhoto: LocalPhoto | null;
  uploadProgress: number;
  isFirstOfDay: boolean;
}

interface ThreadSources {
  userId: string;
  /** Newest first, in the server's order. */
  messages: readonly Message[];
  /** The outbox entries of this conversation, oldest first. */
  entries: readonly OutboxEntry[];
  peerReadUntil: number;
}

export function getStoredStatus(sentAt: number, peerReadUntil: number): DeliveryStatus {
  return sentAt <= peerReadUntil ? 'read' : 'sent';
}

/** Entries sent before one that the listener has delivered are in an older page, and not pending. */
function listPendingEntries({ messages, entries }: ThreadSources): OutboxEntry[] {
  const storedIds = new Set(messages.map(({ id }) => id));
  const lastStoredIndex = entries.map(({ id }) => storedIds.has(id)).lastIndexOf(true);
  return entries.filter(
    ({ id, status }, index) => !storedIds.has(id) && (status !== 'sent' || index > lastStoredIndex),
  );
}

/** The bubbles of a conversation, newest first: the outbox, then the stored messages. */
export function buildThread(sources: ThreadSources): ThreadItem[] {
  const { userId, messages, peerReadUntil } = sources;
  const pendingItems = listPendingEntries(sources).map((entry) => ({
    id: entry.id,
    senderId: userId,
    text: entry.text,
    photoKey: null,
    photoAspectRatio: entry.photo && getPhotoAspectRatio(entry.photo),
    // Keeps the day separators in order under a slow clock.
    sentAt: Math.max(entry.createdAt, messages[0]?.sentAt ?? 0),
    status: entry.status,
    errorCode: entry.errorCode,
    localPhoto: entry.photo,
    uploadProgress: entry.uploadProgress,
  }));
  const storedItems = messages.map((message) => ({
    ...message,
    status: message.senderId === userId ? getStoredStatus(message.sentAt, peerReadUntil) : null,
    errorCode: null,
    localPhoto: null,
    uploadProgress: 1,
  }));
  const items = [...pendingItems.reverse(), ...storedItems];
  return items.map((item, index) => {
    const previous = items[index + 1];
    return { ...item, isFirstOfDay: !previous || getDay(previous.sentAt) !== getDay(item.sentAt) };
  });
}
