import { DAY_MS } from '@garaa/domain/common/dates';
import { isListedInInbox, type Notification } from '@garaa/domain/notifications/notification';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { createOnce } from '../core/documents';
import { getUserReference } from '../users/users';

const INBOX_RETENTION_MS = 90 * DAY_MS;
const UNLISTED_RETENTION_MS = 3 * DAY_MS;
const MAX_SUBJECT_LENGTH = 120;
const MAX_DEVICE_COUNT = 10;

export interface NewNotification extends Omit<Notification, 'isRead' | 'createdAt'> {
  /** Derived from the event, so that a replayed event finds it and notifies nobody twice. */
  id: string;
  recipientId: string;
  /** The user named by `actorName`; their notifications are deleted with their account. */
  actorId: string | null;
}

/** The server side of push delivery. A hosted provider would be another implementation. */
export interface PushService {
  /** Stores the notification and pushes it to each of the recipient's installations, once. */
  send(notification: NewNotification): Promise<void>;
}

/** Stores the notification once. With no `pendingTokens` it reaches only the inbox. */
export async function storeNotification(
  { id, recipientId, ...content }: NewNotification,
  pendingTokens: string[] = [],
): Promise<void> {
  const recipient = await getUserReference(recipientId).get();
  if (!recipient.exists) return;
  const isListed = isListedInInbox(content.kind);
  await createOnce(recipient.ref.collection('notifications').doc(id), {
    ...content,
    subject: Array.from(content.subject).slice(0, MAX_SUBJECT_LENGTH).join(''),
    isListed,
    isRead: false,
    pendingTokens,
    createdAt: FieldValue.serverTimestamp(),
    expiresAt: Timestamp.fromMillis(
      Date.now() + (isListed ? INBOX_RETENTION_MS : UNLISTED_RETENTION_MS),
    ),
  });
}

/** Marks the document as pending for each installation, which removes its token on delivery. */
export const pushService: PushService = {
  async send(notification) {
    const devices = await getUserReference(notification.recipientId)
      .collection('devices')
      .orderBy('registeredAt', 'desc')
      .limit(MAX_DEVICE_COUNT)
      .get();
    await storeNotification(
      notification,
      devices.docs.map((device) => device.id),
    );
  },
};
