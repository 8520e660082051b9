import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { answerDialog } from '../helpers/answerDialog';
import { createTestUser } from '../helpers/createTestUser';
import { buildMalformedCacheEntry } from '../helpers/malformedCacheEntry';
import { readSignInCode } from '../helpers/readSignInCode';
import { renderApp } from '../helpers/renderApp';

test('signs a user in with the e-mailed code', async () => {
  const { email } = await createTestUser();
  await renderApp();

  fireEvent.changeText(await screen.findByLabelText('И-мэйл хаяг'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Код авах' }));
  const codeField = await screen.findByLabelText('Баталгаажуулах код');
  fireEvent.changeText(codeField, await readSignInCode(email));

  expect(await screen.findByRole('tab', { name: 'Хүрээлэл' })).toBeOnTheScreen();
});

test('keeps a user signed in after a restart', async () => {
  const user = await createTestUser();
  const app = await renderApp({ user });
  await screen.findByRole('tab', { name: 'Хүрээлэл' });

  await app.restartApp({ link: 'settings' });

  expect(await screen.findByText(user.email)).toBeOnTheScreen();
});

test('keeps a user signed out after a sign-out and a restart', async () => {
  const app = await renderApp({ user: await createTestUser(), link: 'settings' });
  fireEvent.press(await screen.findByText('Гарах'));
  await answerDialog('Гарах');
  await screen.findByText('Код авах');

  await app.restartApp();

  expect(await screen.findByText('Код авах')).toBeOnTheScreen();
});

test('leaves nothing of an account on the phone after its sign-out', async () => {
  const user = await createTestUser();
  await renderApp({ user, link: 'settings' });
  const listAccountKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.includes(user.id));
  await waitFor(async () => expect(await listAccountKeys()).not.toEqual([]));

  fireEvent.press(await screen.findByText('Гарах'));
  await answerDialog('Гарах');
  await screen.findByText('Код авах');

  expect(await listAccountKeys()).toEqual([]);
});

test('tells a suspended user why the app is closed to them', async () => {
  await renderApp({ user: await createTestUser({ isSuspended: true }) });

  expect(await screen.findByText('Бүртгэлийг түдгэлзүүлсэн')).toBeOnTheScreen();
});

test('recovers by a restart from a cached value that crashes a screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const user = await createTestUser();
  await AsyncStorage.setItem(...buildMalformedCacheEntry(user.id));
  await renderApp({ user, link: 'notifications' });

  fireEvent.press(await screen.findByText('Дахин эхлүүлэх'));

  expect(await screen.findByText('Мэдэгдэл алга')).toBeOnTheScreen();
  consoleError.mockRestore();
});
