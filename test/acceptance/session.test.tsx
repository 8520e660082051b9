import { fireEvent, screen } from '@testing-library/react-native';
import { answerDialog } from '../helpers/answerDialog';
import { createTestUser } from '../helpers/createTestUser';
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
