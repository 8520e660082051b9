import { getPairId } from '@garaa/domain/users/user';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { setLogLevel } from 'firebase/firestore';
import { Linking } from 'react-native';
import { writeMessages } from '../../dev/seed/chats/writeConversation';
import { getConversationReference } from '../../functions/chats/conversations';
import { MessageText } from '../../src/screens/chats/components/MessageText';
import { createHiringEmployer, createTestApplication } from '../helpers/applicationFactories';
import { buildMessages, buildOutboxEntry, buildPeer } from '../helpers/chatBuilders';
import { createTestChat, readStoredTexts, sendTestMessage } from '../helpers/chatFactories';
import { findComposer, findMessageList, listMessageTexts, submitText } from '../helpers/chatScreen';
import { createTestUser } from '../helpers/createTestUser';
import { renderApp } from '../helpers/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
// Wraps the real component, to count renders.
jest.mock('../../src/screens/chats/components/MessageText', () => ({
  MessageText: jest.fn(
    jest.requireActual('../../src/screens/chats/components/MessageText').MessageText,
  ),
}));

// The SDK logs the refused write of a first or repeated message.
setLogLevel('error');

/** The app on a conversation whose one message is from the peer. */
async function openChat(firstText = 'Сайн уу?') {
  const chat = await createTestChat();
  await sendTestMessage(chat.peer, chat.user, { text: firstText });
  const link = `chats/${chat.peer.id}`;
  const app = await renderApp({ user: chat.user, link });
  await findMessageList();
  return { ...chat, app, link };
}

function waitForStoredTexts(conversationId: string, expectedTexts: (string | null)[]) {
  return waitFor(async () => expect(await readStoredTexts(conversationId)).toEqual(expectedTexts));
}

function waitForStorageKey(keyPart: string) {
  return waitFor(async () => expect(String(await AsyncStorage.getAllKeys())).toContain(keyPart));
}

it('shows a message from another device within 2 seconds', async () => {
  const { user, peer } = await openChat();
  await sendTestMessage(peer, user, { text: 'Хаана байна?' });
  expect(await screen.findByText('Хаана байна?', {}, { timeout: 2000 })).toBeOnTheScreen();
});

it('marks an incoming message as read for its sender', async () => {
  const { user, conversationId } = await openChat();
  await waitFor(async () => {
    const conversation = await getConversationReference(conversationId).get();
    expect(conversation.get(`readUntil.${user.id}`)).toEqual(
      conversation.get('lastMessageAt').toMillis(),
    );
    expect(conversation.get(`unreadCounts.${user.id}`)).toBe(0);
  });
});

it('sends a first message written offline after a restart, from another screen', async () => {
  const [user, peer] = [await createTestUser(), await createTestUser()];
  const app = await renderApp({ user, link: `chats/${peer.id}` });
  await findComposer();
  act(() => app.connectivityMonitor.setOnline(false));
  await submitText('Сайн уу?');
  await waitForStorageKey(`${user.id}:outbox:`);
  await app.restartApp({ link: 'settings' });
  act(() => app.connectivityMonitor.setOnline(true));
  await waitForStoredTexts(getPairId(user.id, peer.id), ['Сайн уу?']);
});

it('keeps one message when the app is killed between the commit and the acknowledgement', async () => {
  const { user, peer, app, link, conversationId } = await openChat();
  const id = '11111111-1111-4111-8111-111111111111';
  const key = `account:${user.id}:outbox:${id}`;
  const entry = buildOutboxEntry({ id, text: 'За', peer: buildPeer(peer.id) });
  await AsyncStorage.setItem(key, JSON.stringify(entry));
  await sendTestMessage(user, peer, entry);
  await app.restartApp({ link });
  await waitFor(async () => expect(await AsyncStorage.getItem(key)).toBeNull());
  expect(await readStoredTexts(conversationId)).toEqual(['Сайн уу?', 'За']);
});

it('leaves no gap after more than a page arrives while the app is suspended', async () => {
  const { peer, app, conversationId } = await openChat();
  act(() => app.connectivityMonitor.setOnline(false));
  const messages = buildMessages(peer.id, 35, Date.now());
  await writeMessages(conversationId, messages);
  act(() => app.connectivityMonitor.setOnline(true));
  await waitFor(() => expect(listMessageTexts()).toContain('m35'));
  fireEvent(screen.getByTestId('message-list'), 'endReached');
  const expectedTexts = ['Сайн уу?', ...messages.map(({ text }) => text)];
  await waitFor(() => expect(listMessageTexts()).toEqual(expectedTexts));
});

it('shows recent history and the draft after an offline start', async () => {
  const { peer, app, link } = await openChat();
  fireEvent.changeText(await findComposer(), 'Ноорог');
  await waitForStorageKey(`"messages","${peer.id}"`);
  await waitForStorageKey(`"conversation","${peer.id}"`);
  act(() => app.connectivityMonitor.setOnline(false));
  await app.restartApp({ link });
  await findMessageList();
  expect(listMessageTexts()).toEqual(['Сайн уу?']);
  expect(await screen.findByDisplayValue('Ноорог')).toBeOnTheScreen();
});

describe('a message that arrived while only the list was open, once offline,', () => {
  beforeEach(async () => {
    const { user, peer } = await createTestChat();
    await sendTestMessage(peer, user);
    const app = await renderApp({ user, link: 'chats' });
    const row = await screen.findByLabelText('О.Номин · 1 уншаагүй зурвас');
    await waitForStorageKey(`"messages","${peer.id}"`);
    act(() => app.connectivityMonitor.setOnline(false));
    fireEvent.press(row);
    await findMessageList();
  });

  it('is readable', () => {
    expect(listMessageTexts()).toEqual(['Сайн уу?']);
  });

  it('is no longer listed as unread after it is read', async () => {
    fireEvent.press(screen.getByLabelText('Буцах'));
    expect(await screen.findByRole('button', { name: 'Уншаагүй' })).toBeOnTheScreen();
  });
});

it('re-renders no earlier bubble when a message arrives', async () => {
  const { user, peer } = await openChat();
  await screen.findByText('Сайн уу?');
  jest.mocked(MessageText).mockClear();
  await sendTestMessage(peer, user, { text: 'Хаана байна?' });
  await screen.findByText('Хаана байна?');
  const renderedTexts = jest.mocked(MessageText).mock.calls.map(([{ text }]) => text);
  expect(renderedTexts).not.toContain('Сайн уу?');
});

it('releases the retained copy of a photo once it is sent', async () => {
  const { app, conversationId } = await openChat();
  const resumeUploads = app.mediaStore.pauseUploads();
  fireEvent.press(screen.getByLabelText('Зураг хавсаргах'));
  await screen.findByText('Хавсаргасан зураг');
  fireEvent.press(screen.getByLabelText('Илгээх'));
  await waitFor(() => expect(app.fileStore.retainedUris.size).toBe(1));
  resumeUploads();
  await waitForStoredTexts(conversationId, ['Сайн уу?', null]);
  await waitFor(() => expect(app.fileStore.retainedUris.size).toBe(0));
});

it('keeps a message in the composer when storage is full', async () => {
  await openChat();
  const setItem = jest.mocked(AsyncStorage.setItem);
  const storeItem = setItem.getMockImplementation();
  setItem.mockImplementation(async (key, value) =>
    key.includes(':outbox:') ? Promise.reject(new Error('disk full')) : storeItem(key, value),
  );
  try {
    await submitText('За');
    await screen.findByText('Утсанд хадгалж чадсангүй. Сул зай гаргаад дахин оролдоно уу.');
    expect(await findComposer()).toHaveDisplayValue('За');
  } finally {
    setItem.mockImplementation(storeItem);
  }
});

it('explains and withholds a text of 4,001 characters', async () => {
  await openChat();
  await submitText('ө'.repeat(4001));
  expect(screen.getByText(/4,000 тэмдэгтээс урт/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Илгээх')).toBeDisabled();
});

it('links only web addresses, without the closing full stop', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await openChat('1,500,000₮, Node.js: Https://example.mn/a.');
  fireEvent.press(screen.getByText('1,500,000₮, Node.js:'));
  fireEvent.press(screen.getByText('Https://example.mn/a'));
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([['https://example.mn/a']]);
});

it("opens the peer's profile from the header", async () => {
  await openChat();
  fireEvent.press(screen.getByRole('button', { name: 'О.Номин' }));
  expect(await screen.findByRole('heading', { name: 'Профайл' })).toBeOnTheScreen();
});

it("opens the applicant's CV from an employer's pinned vacancy", async () => {
  const [{ employer, vacancy }, student] = await Promise.all([
    createHiringEmployer(),
    createTestUser(),
  ]);
  await createTestApplication(vacancy, student.user, { coverNote: 'Оройд чөлөөтэй' });
  await renderApp({ user: employer, link: `chats/${student.id}?vacancyId=${vacancy.id}` });
  fireEvent.press(await screen.findByText('Шинэ'));
  expect(await screen.findByText('Оройд чөлөөтэй')).toBeOnTheScreen();
});

it('copies a long-pressed message', async () => {
  await openChat();
  fireEvent(screen.getByText('Сайн уу?'), 'longPress');
  fireEvent.press(await screen.findByText('Хуулах'));
  expect(setStringAsync).toHaveBeenCalledWith('Сайн уу?');
});

it('shows the history of a deleted peer without a composer', async () => {
  const { peer, conversationId } = await openChat();
  await getConversationReference(conversationId).update({ [`members.${peer.id}.displayName`]: '' });
  await screen.findByText(/бүртгэлээ устгасан тул/);
  expect(screen.queryByLabelText('Зурвас бичих')).toBeNull();
});

// Jest has no keyboard, so this checks only the layout that lifts the composer on both platforms.
it('places the composer in a view that pads for the keyboard', async () => {
  await openChat();
  const paddedView = screen.UNSAFE_getByProps({ behavior: 'padding' });
  expect(paddedView.findAllByProps({ placeholder: 'Зурвас бичих' })).not.toEqual([]);
});
