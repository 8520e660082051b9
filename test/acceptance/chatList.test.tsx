import { getPairId } from '@garaa/domain/users/user';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { getDocsFromServer } from 'firebase/firestore';
import { Timestamp } from 'firebase-admin/firestore';
import { writeMessages } from '../../dev/seed/chats/writeConversation';
import { getConversationReference, getReceiptReference } from '../../functions/chats/conversations';
import { refreshConversation } from '../../functions/chats/refreshConversation';
import { chats } from '../../src/i18n/mn/chats';
import { buildConversation, buildMessages, buildPeer } from '../helpers/chatBuilders';
import { createTestChat, sendTestMessage } from '../helpers/chatFactories';
import { findMessageList, listMessageTexts } from '../helpers/chatScreen';
import { renderApp } from '../helpers/renderApp';

// Wraps the real implementation, to list what is fetched.
jest.mock('firebase/firestore', () => {
  const sdk = jest.requireActual('firebase/firestore');
  return { ...sdk, getDocsFromServer: jest.fn(sdk.getDocsFromServer) };
});

async function listFetchedTexts() {
  const results = jest.mocked(getDocsFromServer).mock.results;
  const snapshots = await Promise.all(results.map(({ value }) => value));
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter(({ ref }) => ref.parent.id === 'messages')
    .map((snapshot) => snapshot.get('text'));
}

describe('an unread conversation beyond the first page', () => {
  beforeEach(async () => {
    const { user, peer, conversationId } = await createTestChat();
    await writeMessages(conversationId, buildMessages(peer.id, 1, 1000));
    await refreshConversation(conversationId);
    for (let index = 0; index < 20; index += 1) {
      const peerId = `peer-${index}`;
      await getConversationReference(getPairId(user.id, peerId)).set({
        ...buildConversation(buildPeer(peerId)),
        memberIds: [user.id, peerId],
        lastMessageAt: Timestamp.now(),
      });
    }
    await renderApp({ user, link: 'chats' });
    await screen.findByText('peer-19');
  });

  it('is counted in the tab badge', async () => {
    expect(await within(screen.getByRole('tab', { name: 'Чат' })).findByText('1')).toBeTruthy();
  });

  it('is found by a search', async () => {
    fireEvent.changeText(screen.getByPlaceholderText(chats.list.search), 'nomin');
    expect(await screen.findByText('О.Номин')).toBeOnTheScreen();
  });
});

describe('a thread of 22 messages, the last two unread,', () => {
  let chat;
  let app;

  function waitForStoredText(text: string) {
    const key = `account:${chat.user.id}:query:["chats","messages","${chat.peer.id}"]`;
    return waitFor(async () => expect(await AsyncStorage.getItem(key)).toContain(`"${text}"`));
  }

  beforeEach(async () => {
    chat = await createTestChat();
    const messages = buildMessages(chat.peer.id, 22, 1000);
    await getReceiptReference(chat.conversationId, chat.user.id).set({
      readUntil: Timestamp.fromMillis(messages[19].sentAt),
    });
    await writeMessages(chat.conversationId, messages);
    await refreshConversation(chat.conversationId);
    jest.mocked(getDocsFromServer).mockClear();
    app = await renderApp({ user: chat.user, link: 'chats' });
    await waitForStoredText('m22');
  });

  it('is prefetched from the last read message on', async () => {
    expect(await listFetchedTexts()).toEqual(['m22', 'm21', 'm20']);
  });

  it('stays readable offline together with a later message', async () => {
    await sendTestMessage(chat.peer, chat.user, { text: 'm23' });
    await waitForStoredText('m23');
    act(() => app.connectivityMonitor.setOnline(false));
    fireEvent.press(screen.getByText('О.Номин'));
    await findMessageList();
    expect(listMessageTexts()).toEqual(['m20', 'm21', 'm22', 'm23']);
  });

  it('opens with a full page while online', async () => {
    fireEvent.press(screen.getByText('О.Номин'));
    await findMessageList();
    await waitFor(() => expect(listMessageTexts()).toHaveLength(20));
  });
});
