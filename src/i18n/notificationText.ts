import type { Notification } from '@garaa/domain/notifications/notification';
import { i18n } from '.';

export function getNotificationText({ kind, actorName, subject }: Notification): {
  title: string;
  body: string;
} {
  return {
    title: i18n.t(`notifications.kinds.${kind}.title`, { actorName, subject }),
    body: i18n.t(`notifications.kinds.${kind}.body`, { actorName, subject }),
  };
}
