import * as Notifications from 'expo-notifications';
import { createLocalNotifier } from './createLocalNotifier';

let mockLastResponse = null;

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: () => mockLastResponse,
  clearLastNotificationResponse: () => (mockLastResponse = null),
}));

const notifications = jest.mocked(Notifications);

function buildResponse(data) {
  return { notification: { request: { content: { data } } } };
}

function collectOpenedLinks() {
  const links = [];
  createLocalNotifier().onOpen((link) => links.push(link));
  return links;
}

function tapNotification(data) {
  notifications.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse(data));
}

beforeEach(() => jest.clearAllMocks());

test('reports a refused permission', async () => {
  notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  expect(await createLocalNotifier().requestPermission()).toBe(false);
});

test('creates the channel before the permission prompt', async () => {
  await createLocalNotifier().requestPermission();
  expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
    notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
  );
});

test('shows the text literally, under the id of the push', async () => {
  await createLocalNotifier().show({ id: 'p1', title: '<b>&"', body: '{{name}}', link: 'jobs/a' });
  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'p1',
    content: { title: '<b>&"', body: '{{name}}', data: { link: 'jobs/a' }, sound: true },
    trigger: { channelId: 'default' },
  });
});

test('shows a banner while the app is in the foreground', async () => {
  createLocalNotifier();
  const [{ handleNotification }] = notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('reports the link of a tapped notification', () => {
  const links = collectOpenedLinks();
  tapNotification({ link: 'jobs/a' });
  expect(links).toEqual(['jobs/a']);
});

test('ignores a notification without a link', () => {
  const links = collectOpenedLinks();
  tapNotification(undefined);
  expect(links).toEqual([]);
});

test('reports the notification that launched the app to the first subscriber only', () => {
  mockLastResponse = buildResponse({ link: 'chats/c' });
  expect([collectOpenedLinks(), collectOpenedLinks()]).toEqual([['chats/c'], []]);
});
