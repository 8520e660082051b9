import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { firestore } from '../../functions/core/admin';
import { findUser } from '../../functions/users/users';
import { deleteAccount, requestDeletionCode } from '../../src/api/auth/auth';
import { createHiringEmployer } from '../helpers/applicationFactories';
import { createTestChat, sendTestMessage } from '../helpers/chatFactories';
import { findMessageList, listMessageTexts } from '../helpers/chatScreen';
import { createTestUser } from '../helpers/createTestUser';
import { readSignInCode } from '../helpers/readSignInCode';
import { renderApp } from '../helpers/renderApp';
import { waitUntil } from '../helpers/waitUntil';

async function requestCodeOnScreen(user) {
  await renderApp({ user, link: 'settings/delete-account' });
  fireEvent.press(await screen.findByRole('button', { name: 'Баталгаажуулах код авах' }));
}

async function deleteOnAnotherPhone({ firebase, email }) {
  await requestDeletionCode(firebase);
  await deleteAccount(firebase, await readSignInCode(email));
}

it('deletes the account with the mailed code and returns to sign-in', async () => {
  const user = await createTestUser();
  await requestCodeOnScreen(user);

  const codeField = await screen.findByLabelText('Баталгаажуулах код');
  fireEvent.changeText(codeField, await readSignInCode(user.email));
  fireEvent.press(screen.getByRole('button', { name: 'Бүрмөсөн устгах' }));

  expect(await screen.findByText('Таны бүртгэлийг устгалаа.')).toBeOnTheScreen();
  expect(await screen.findByText('Код авах')).toBeOnTheScreen();
  expect(await findUser(user.id)).toBeNull();
});

it('lets a suspended user delete the account', async () => {
  const user = await createTestUser({ isSuspended: true });
  await renderApp({ user });

  fireEvent.press(await screen.findByRole('button', { name: 'Бүртгэл устгах' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Баталгаажуулах код авах' }));
  const codeField = await screen.findByLabelText('Баталгаажуулах код');
  fireEvent.changeText(codeField, await readSignInCode(user.email));
  fireEvent.press(screen.getByRole('button', { name: 'Бүрмөсөн устгах' }));

  expect(await screen.findByText('Код авах')).toBeOnTheScreen();
  expect(await findUser(user.id)).toBeNull();
});

it('tells an owner with an open vacancy what to do first', async () => {
  await requestCodeOnScreen((await createHiringEmployer()).employer);

  expect(await screen.findByText(/^Эхлээд компанийн эрхээ шилжүүлэх/)).toBeOnTheScreen();
});

it('signs out and clears a phone whose account was deleted on another', async () => {
  const user = await createTestUser();
  await renderApp({ user, link: 'settings' });
  await screen.findByText(user.email);

  await deleteOnAnotherPhone(user);

  await screen.findByText('Код авах');
  expect(String(await AsyncStorage.getAllKeys())).not.toContain(user.id);
});

it("opens the other member's conversation with only their own messages", async () => {
  const { user, peer } = await createTestChat();
  await sendTestMessage(peer, user, { text: 'Миний утас 9911 2233' });
  await sendTestMessage(user, peer, { text: 'Залгая' });
  await deleteOnAnotherPhone(peer);
  await waitUntil(async () => !(await firestore.doc(`accountDeletions/${peer.id}`).get()).exists);

  await renderApp({ user, link: 'chats' });
  fireEvent.press(await screen.findByText('Устгагдсан хэрэглэгч'));
  await findMessageList();

  expect(listMessageTexts()).toEqual(['Залгая']);
});
