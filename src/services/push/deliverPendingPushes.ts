import { restoreUserId } from '../../api/auth/auth';
import type { FirebaseHandles } from '../../api/core/firebase';
import { acknowledgePush, fetchPendingPushes } from '../../api/notifications/pushes';
import type { LocalNotifier } from '../types';
import { readDeviceToken } from './deviceToken';
import { toPushMessages } from './toPushMessages';

/** The background task's single check: shows what arrived while the app was not running. */
export async function deliverPendingPushes(
  firebase: FirebaseHandles,
  localNotifier: LocalNotifier,
): Promise<void> {
  const userId = await restoreUserId(firebase);
  const token = userId && (await readDeviceToken(userId));
  if (!token) return;
  const notifications = await fetchPendingPushes(firebase, token);
  for (const message of toPushMessages(notifications)) await localNotifier.show(message);
  await Promise.all(notifications.map(({ id }) => acknowledgePush(firebase, token, id)));
}
