import type { Notification } from '@garaa/domain/notifications/notification';
import { requireUserId, type FirebaseHandles } from '../../api/core/firebase';
import {
  acknowledgePush,
  registerDevice,
  unregisterDevice,
  watchPendingPushes,
} from '../../api/notifications/pushes';
import type { PushMessage, PushService, Unsubscribe } from '../types';
import { ensureDeviceToken, readDeviceToken } from './deviceToken';
import { toPushMessages } from './toPushMessages';

/** Receives pushes by listening for notifications that are pending for this installation. */
export function createFirestorePushService(firebase: FirebaseHandles): PushService {
  const handlers = new Set<(message: PushMessage) => void>();
  const deliveredIds = new Set<string>();
  let token: string | null = null;
  let stopListening: Unsubscribe | null = null;

  function deliverPushes(deviceToken: string, notifications: Notification[]): void {
    const undelivered = notifications.filter(({ id }) => !deliveredIds.has(`${deviceToken}:${id}`));
    for (const { id } of undelivered) {
      deliveredIds.add(`${deviceToken}:${id}`);
      // An unacknowledged push is delivered again after a restart.
      acknowledgePush(firebase, deviceToken, id).catch(() => undefined);
    }
    for (const message of toPushMessages(undelivered))
      handlers.forEach((handle) => handle(message));
  }

  function restartListener(): void {
    stopListening?.();
    stopListening = null;
    const deviceToken = token;
    if (deviceToken === null || handlers.size === 0) return;
    stopListening = watchPendingPushes(firebase, deviceToken)(
      (notifications) => deliverPushes(deviceToken, notifications),
      () => undefined,
    );
  }

  return {
    async register() {
      const deviceToken = await ensureDeviceToken(requireUserId(firebase));
      token = deviceToken;
      restartListener();
      await registerDevice(firebase, deviceToken);
      return deviceToken;
    },
    async unregister() {
      token = null;
      restartListener();
      const deviceToken = await readDeviceToken(requireUserId(firebase));
      if (deviceToken) await unregisterDevice(firebase, deviceToken);
    },
    onMessage(handler) {
      handlers.add(handler);
      restartListener();
      return () => {
        handlers.delete(handler);
        restartListener();
      };
    },
  };
}
