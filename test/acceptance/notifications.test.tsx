import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pushService } from '../../functions/notifications/pushService';
import { getUserReference } from '../../functions/users/users';
import { createTestUser } from '../helpers/createTestUser';
import { renderApp } from '../helpers/renderApp';

const NOTIFICATION = {
  id: 'first',
  kind: 'access_granted',
  actorId: null,
  actorName: '',
  subject: '<b>&" {{actorName}}',
  link: 'settings',
};

async function renderInbox() {
  const user = await createTestUser();
  await pushService.send({ ...NOTIFICATION, recipientId: user.id });
  const app = await renderApp({ user, link: 'notifications' });
  await screen.findByText('Сургалт нээгдлээ');
  const reference = getUserReference(user.id).collection('notifications').doc('first');
  return { app, reference };
}

it('shows markup and placeholders in a subject as text', async () => {
  await renderInbox();
  expect(screen.getByText('<b>&" {{actorName}}')).toBeOnTheScreen();
});

it('opens the subject of a pressed entry', async () => {
  await renderInbox();
  fireEvent.press(screen.getByText('Сургалт нээгдлээ'));
  expect(await screen.findByText('Харагдах байдал')).toBeOnTheScreen();
});

it('points an employer with an empty inbox to the console', async () => {
  await renderApp({ user: await createTestUser({ role: 'employer' }), link: 'notifications' });
  fireEvent.press(await screen.findByText('Зараа удирдах'));
  expect(await screen.findByRole('tab', { name: 'Удирдлага', selected: true })).toBeOnTheScreen();
});

it('shows the cached list under the banner after an offline start', async () => {
  const { app } = await renderInbox();
  await waitFor(async () => expect(String(await AsyncStorage.getAllKeys())).toContain('inbox'));
  act(() => app.connectivityMonitor.setOnline(false));
  await app.restartApp({ link: 'notifications' });
  expect(await screen.findByText('Сургалт нээгдлээ')).toBeOnTheScreen();
  expect(screen.getByText('Офлайн · хадгалсан мэдээлэл харагдаж байна')).toBeOnTheScreen();
});

it('accepts a write again after a reconnection', async () => {
  const { app, reference } = await renderInbox();
  act(() => app.connectivityMonitor.setOnline(false));
  fireEvent.press(screen.getByLabelText('Бүгдийг уншсан болгох'));
  await screen.findByText('Интернэтгүй байна. Холбогдоод дахин оролдоно уу.');
  act(() => app.connectivityMonitor.setOnline(true));
  await waitFor(() => expect(screen.getByLabelText('Бүгдийг уншсан болгох')).toBeEnabled());
  fireEvent.press(screen.getByLabelText('Бүгдийг уншсан болгох'));
  await waitFor(async () => expect((await reference.get()).get('isRead')).toBe(true));
});

it('shows no push whose subject is on the screen', async () => {
  const { app } = await renderInbox();
  app.pushService.emit({ id: 'open', title: '', body: '', link: 'notifications' });
  app.pushService.emit({ id: 'other', title: '', body: '', link: 'settings' });
  expect(app.localNotifier.shownMessages.map(({ id }) => id)).toEqual(['other']);
});
