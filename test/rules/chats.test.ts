import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';
import { watchLatestMessages } from '../../src/api/chats/messages';
import { buildUserDocument } from '../helpers/buildUserDocument';
import { buildMessages } from '../helpers/chatBuilders';
import { readFirstValue } from '../helpers/readFirstValue';
import { assertFails, assertSucceeds, getFirestoreAs, writeDocuments } from '../helpers/rules';

const UUID = '11111111-1111-4111-8111-111111111111';
const CONVERSATION = 'conversations/anu_bat';
const STORED_MESSAGE = `${CONVERSATION}/messages/22222222-2222-4222-8222-222222222222`;
const TEXT = { text: 'Сайн уу?', photoKey: null, photoAspectRatio: null };
const PHOTO = { text: null, photoKey: `anu_chat_${UUID}`, photoAspectRatio: 1.5 };

beforeEach(() =>
  writeDocuments({
    'users/anu': buildUserDocument(),
    'users/bat': buildUserDocument({ visibility: 'private' }),
    'users/eve': buildUserDocument({ role: 'editor' }),
    [CONVERSATION]: { memberIds: ['anu', 'bat'] },
    [STORED_MESSAGE]: { ...TEXT, senderId: 'bat', sentAt: Timestamp.fromMillis(2000) },
    [`${CONVERSATION}/receipts/bat`]: { readUntil: Timestamp.fromMillis(2000) },
  }),
);

function sendAs(userId: string, overrides = {}, path = `${CONVERSATION}/messages/${UUID}`) {
  const message = { ...TEXT, senderId: userId, sentAt: serverTimestamp(), ...overrides };
  return setDoc(doc(getFirestoreAs(userId), path), message);
}

function saveReceiptAs(userId: string, ownerId: string, readUntilMs: number) {
  const reference = doc(getFirestoreAs(userId), `${CONVERSATION}/receipts/${ownerId}`);
  return setDoc(reference, { readUntil: Timestamp.fromMillis(readUntilMs) });
}

function listConversationsAs(userId: string, memberId: string) {
  const conversations = collection(getFirestoreAs(userId), 'conversations');
  return getDocs(query(conversations, where('memberIds', 'array-contains', memberId)));
}

describe('a conversation', () => {
  it('is readable by a member', () =>
    assertSucceeds(getDoc(doc(getFirestoreAs('anu'), CONVERSATION))));

  it('can be awaited by a member before it exists', () =>
    assertSucceeds(getDoc(doc(getFirestoreAs('anu'), 'conversations/anu_eve'))));

  it.each(['eve', null])('is not readable by userId=%s', (userId) =>
    assertFails(getDoc(doc(getFirestoreAs(userId), CONVERSATION))),
  );

  it('is listed for a member', () => assertSucceeds(listConversationsAs('anu', 'anu')));

  it('is not listed for a non-member', () => assertFails(listConversationsAs('eve', 'anu')));

  it('is not created by a client', () =>
    assertFails(
      setDoc(doc(getFirestoreAs('anu'), 'conversations/anu_eve'), { memberIds: ['anu', 'eve'] }),
    ));

  it('is not edited by a member', () =>
    assertFails(
      updateDoc(doc(getFirestoreAs('anu'), CONVERSATION), { 'readUntil.bat': Timestamp.now() }),
    ));
});

describe('the chat badge', () => {
  const getBadgeAs = (userId) => doc(getFirestoreAs(userId), 'users/anu/badges/chats');

  it('is readable by its owner', () => assertSucceeds(getDoc(getBadgeAs('anu'))));

  it.each(['bat', 'eve', null])('is not readable by userId=%s', (userId) =>
    assertFails(getDoc(getBadgeAs(userId))),
  );

  it('is not written by its owner', () =>
    assertFails(setDoc(getBadgeAs('anu'), { unreadPeerIds: [] })));
});

describe('reading messages', () => {
  const listAs = (userId) =>
    getDocs(collection(getFirestoreAs(userId), `${CONVERSATION}/messages`));

  it('allows a member', () => assertSucceeds(listAs('anu')));

  it.each(['eve', null])('denies userId=%s', (userId) => assertFails(listAs(userId)));

  // This project has no triggers, which 10,000 messages would keep busy for minutes.
  it('takes one page to open a conversation of 10,000 messages', async () => {
    const entries = buildMessages('bat', 10_000, Date.now()).map(({ id, sentAt, ...fields }) => [
      `${CONVERSATION}/messages/${id}`,
      { ...fields, sentAt: Timestamp.fromMillis(sentAt) },
    ]);
    while (entries.length > 0) await writeDocuments(Object.fromEntries(entries.splice(0, 500)));
    const firebase = { auth: { currentUser: { uid: 'anu' } }, firestore: getFirestoreAs('anu') };
    const { items } = await readFirstValue(watchLatestMessages(firebase, 'bat'));
    expect([items.length, items[0].text, items[19].text]).toEqual([20, 'm10000', 'm9981']);
  }, 180_000);

  it('denies a query across conversations', () =>
    assertFails(getDocs(collectionGroup(getFirestoreAs('eve'), 'messages'))));
});

describe('sending', () => {
  it.each([
    ['a text to a private member', {}],
    ['4,000 characters', { text: 'ө'.repeat(4000) }],
    ['only an emoji', { text: '👍' }],
    ['an own photo', PHOTO],
  ])('allows %s', (_, overrides) => assertSucceeds(sendAs('anu', overrides)));

  it.each([
    ['a forged sender', { senderId: 'bat' }],
    ['a forged timestamp', { sentAt: Timestamp.fromMillis(1000) }],
    ['4,001 characters', { text: 'ө'.repeat(4001) }],
    ['only whitespace', { text: ' \n ' }],
    ['neither text nor photo', { text: null }],
    ["another user's photo", { ...PHOTO, photoKey: `bat_chat_${UUID}` }],
    ['an aspect ratio that is not a number', { ...PHOTO, photoAspectRatio: NaN }],
    ['an extra field', { readBy: ['bat'] }],
  ])('denies %s', (_, overrides) => assertFails(sendAs('anu', overrides)));

  it('denies an id that the recipient could not parse', () =>
    assertFails(sendAs('anu', {}, `${CONVERSATION}/messages/a b`)));

  it('denies a non-member', () => assertFails(sendAs('eve')));

  it('denies a conversation that the server has not started', () =>
    assertFails(sendAs('anu', {}, `conversations/anu_eve/messages/${UUID}`)));

  it('denies a deleted recipient', async () => {
    await writeDocuments({ 'conversations/anu_gone': { memberIds: ['anu', 'gone'] } });
    await assertFails(sendAs('anu', {}, `conversations/anu_gone/messages/${UUID}`));
  });

  it('denies a suspended sender', async () => {
    await writeDocuments({ 'users/anu': buildUserDocument({ isSuspended: true }) });
    await assertFails(sendAs('anu'));
  });

  it.each(['anu', 'bat'])('denies senderId=%s once anu has blocked bat', async (senderId) => {
    await writeDocuments({ 'users/anu/blocks/bat': { blockedId: 'bat' } });
    await assertFails(sendAs(senderId));
  });
});

describe.each(['anu', 'bat'])("bat's stored message, for userId=%s,", (userId) => {
  it('cannot be overwritten', () => assertFails(sendAs(userId, {}, STORED_MESSAGE)));

  it('cannot be deleted', () =>
    assertFails(deleteDoc(doc(getFirestoreAs(userId), STORED_MESSAGE))));
});

describe('a read receipt', () => {
  it('is created by its owner', () => assertSucceeds(saveReceiptAs('anu', 'anu', 2000)));

  it('moves forward', () => assertSucceeds(saveReceiptAs('bat', 'bat', 3000)));

  it('does not move back', () => assertFails(saveReceiptAs('bat', 'bat', 1000)));

  it('does not move into the future', () =>
    assertFails(saveReceiptAs('bat', 'bat', Date.now() + 3_600_000)));

  it('is not moved by the other member', () => assertFails(saveReceiptAs('anu', 'bat', 3000)));

  it('is not created by a non-member', () => assertFails(saveReceiptAs('eve', 'eve', 2000)));
});
