import type { Notification } from '@garaa/domain/notifications/notification';
import { getNotificationText } from '../../i18n/notificationText';
import type { PushMessage } from '../types';

/** Words the unread notifications, oldest first, keeping only the newest of each subject. */
export function toPushMessages(notifications: Notification[]): PushMessage[] {
  const unread = notifications
    .filter(({ isRead }) => !isRead)
    .sort((left, right) => left.createdAt - right.createdAt);
  const newestByLink = new Map(unread.map((notification) => [notification.link, notification]));
  return [...newestByLink.values()].map((notification) => ({
    id: notification.id,
    link: notification.link,
    ...getNotificationText(notification),
  }));
}
