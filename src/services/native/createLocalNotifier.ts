import * as Notifications from 'expo-notifications';
import { i18n } from '../../i18n';
import type { LocalNotifier } from '../types';

const CHANNEL_ID = 'default';

/** Idempotent, and without effect on iOS. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('native.notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export function createLocalNotifier(): LocalNotifier {
  // Without a handler, a notification shown while the app is in the foreground is discarded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      // Android 13 shows the prompt only once a channel exists.
      await createChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted;
    },

    async show({ id, title, body, link }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        // A repeated identifier replaces the earlier notification.
        identifier: id,
        content: { title, body, data: { link }, sound: true },
        trigger: { channelId: CHANNEL_ID },
      });
    },

    dismissAll: () => Notifications.dismissAllNotificationsAsync(),

    onOpen(handler) {
      function handleResponse(response: Notifications.NotificationResponse): void {
        // Otherwise the next subscriber would open the same link again.
        Notifications.clearLastNotificationResponse();
        const link = response.notification.request.content.data?.link;
        if (typeof link === 'string') handler(link);
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
