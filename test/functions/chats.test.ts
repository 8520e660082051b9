import { conversationSchema } from '@garaa/domain/chats/conversation';
import { DAY_MS } from '@garaa/domain/common/dates';
import { getPairId } from '@garaa/domain/users/user';
import { setLogLevel } from 'firebase/firestore';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { FakeMediaStore } from '../../dev/fakes/FakeMediaStore';
import { SAMPLE_PHOTO } from '../../dev/fakes/FakePhotoPicker';
import { backfillChatBadges, getChatBadgeReference } from '../../functions/chats/chatBadges';
import { getConversationReference, removeMessage } from '../../functions/chats/conversations';
import { handleMessageCreated } from '../../functions/chats/onChatWritten';
import { firestore } from '../../functions/core/admin';
import { requireDocument } from '../../functions/core/documents';
import { findMedia, storeMedia } from '../../functions/media/mediaStorage';
import { eraseAccount } from '../../functions/users/eraseAccount';
import { getBlockReference, getUserReference } from '../../functions/users/users';
import {
  fetchPeer,
  saveReceipt,
  startConversation,
  watchConversations,
} from '../../src/api/chats/conversations';
import { watchLatestApplication } from '../../src/api/chats/latestApplication';
import { fetchOlderMessages } from '../../src/api/chats/messages';
import { createHiringEmployer, createTestApplication } from '../helpers/applicationFactories';
import { createTestChat, readStoredTexts, sendTestMessage } from '../helpers/chatFactories';
import { createTestUser } from '../helpers/createTestUser';
import { expectErrorCode } from '../helpers/expectErrorCode';
import { readFirstValue } from '../helpers/readFirstValue';
import { waitUntil } from '../helpers/waitUntil';

// The SDK logs the refused write that precedes each first message.
setLogLevel('error');

const SENT = { status: 'sent' };
const REFUSED = { status: 'failed', errorCode: 'chat_unavailable' };

function readConversation(conversationId: string) {
  return requireDocument(getConversationReference(conversationId), conversationSchema);
}

function waitForConversation(conversationId: string, expectedFields: object) {
  return waitUntil(async () =>
    expect(await readConversation(conversationId)).toMatchObject(expectedFields),
  );
}

async function readPushes(userId: string) {
  const { docs } = await getUserReference(userId).collection('notifications').get();
  return docs.map((snapshot) => snapshot.data());
}

async function deleteAccount(userId: string) {
  await getUserReference(userId).delete();
  await firestore.doc(`accountDeletions/${userId}`).set({ companyId: null });
  await eraseAccount(userId);
}

describe('starting a conversation', () => {
  it('makes one conversation when both users send first at once', async () => {
    const [first, second] = [await createTestUser(), await createTestUser()];
    await Promise.all([
      sendTestMessage(first, second, { text: 'a' }),
      sendTestMessage(second, first, { text: 'b' }),
    ]);
    expect((await readStoredTexts(getPairId(first.id, second.id))).sort()).toEqual(['a', 'b']);
  });

  it('lists no conversation before its first message', async () => {
    const { peer } = await createTestChat();
    expect((await readFirstValue(watchConversations(peer.firebase, 50))).conversations).toEqual([]);
  });

  it.each([{ visibility: 'private' }, { isSuspended: true }] as const)(
    'refuses a user with %j',
    async (fields) => {
      expect(await sendTestMessage(await createTestUser(), await createTestUser(fields))).toEqual(
        REFUSED,
      );
    },
  );

  it("withholds a private user's name", async () => {
    const [user, peer] = [await createTestUser(), await createTestUser({ visibility: 'private' })];
    expect(await fetchPeer(user.firebase, peer.id)).toBeNull();
  });

  it.each([
    ['open', SENT],
    ['closed', REFUSED],
  ] as const)(
    'answers for the private contact of a vacancy that is %s',
    async (status, expectedResult) => {
      const { employer } = await createHiringEmployer({ status });
      await getUserReference(employer.id).update({ visibility: 'private' });
      expect(await sendTestMessage(await createTestUser(), employer)).toEqual(expectedResult);
    },
  );

  it.each([
    ['submitted', SENT],
    ['withdrawn', REFUSED],
  ] as const)('answers for a private applicant at stage=%s', async (stage, expectedResult) => {
    const { employer, vacancy } = await createHiringEmployer();
    const student = await createTestUser({ visibility: 'private' });
    await createTestApplication(vacancy, student.user, { stage });
    expect(await sendTestMessage(employer, student)).toEqual(expectedResult);
  });

  it("pins the contact's vacancy", async () => {
    const { employer, vacancy } = await createHiringEmployer();
    const student = await createTestUser();
    await sendTestMessage(student, employer, { vacancyId: vacancy.id });
    expect((await readConversation(getPairId(student.id, employer.id))).vacancyId).toBe(vacancy.id);
  });

  it("pins no vacancy of a stranger's company", async () => {
    const { vacancy } = await createHiringEmployer();
    const { user, peer, conversationId } = await createTestChat();
    await startConversation(user.firebase, peer.id, vacancy.id);
    expect((await readConversation(conversationId)).vacancyId).toBeNull();
  });

  it("shows both members the application's stage", async () => {
    const { employer, company, vacancy } = await createHiringEmployer();
    const student = await createTestUser();
    await createTestApplication(vacancy, student.user, { stage: 'shortlisted' });
    const subject = { companyId: company.id, vacancyId: vacancy.id, userId: student.id };
    const applications = [student, employer].map(({ firebase }) =>
      readFirstValue(watchLatestApplication(firebase, subject)),
    );
    expect(await Promise.all(applications)).toMatchObject([
      { stage: 'shortlisted' },
      { stage: 'shortlisted' },
    ]);
  });
});

describe('the daily limit', () => {
  async function createUserWithConversations(createdAtMs: number) {
    const user = await createTestUser();
    const batch = firestore.batch();
    for (let index = 0; index < 30; index += 1) {
      const fields = { creatorId: user.id, createdAt: Timestamp.fromMillis(createdAtMs) };
      batch.set(getConversationReference(getPairId(user.id, `peer${index}`)), fields);
    }
    await batch.commit();
    return user;
  }

  it('refuses the 31st conversation of a day', async () => {
    const [user, peer] = [await createUserWithConversations(Date.now()), await createTestUser()];
    await expectErrorCode(startConversation(user.firebase, peer.id, null), 'chat_limit_reached');
  });

  it("does not count yesterday's conversations", async () => {
    const user = await createUserWithConversations(Date.now() - DAY_MS);
    expect(await sendTestMessage(user, await createTestUser())).toEqual(SENT);
  });
});

describe('sending', () => {
  it('reports a repeated send as sent and stores one message', async () => {
    const { user, peer, conversationId } = await createTestChat();
    const id = randomUUID();
    await sendTestMessage(user, peer, { id });
    expect(await sendTestMessage(user, peer, { id })).toEqual(SENT);
    expect(await readStoredTexts(conversationId)).toEqual(['Сайн уу?']);
  });

  it("stores messages in the server's order although the sender's clock is a day behind", async () => {
    const { user, peer, conversationId } = await createTestChat();
    await sendTestMessage(peer, user, { text: 'a', createdAt: Date.now() });
    await sendTestMessage(user, peer, { text: 'b', createdAt: Date.now() - DAY_MS });
    expect(await readStoredTexts(conversationId)).toEqual(['a', 'b']);
  });

  it('uploads no photo for a recipient who has blocked the sender', async () => {
    const { user, peer } = await createTestChat();
    await getBlockReference(peer.id, user.id).set({ blockedId: user.id });
    const mediaStore = new FakeMediaStore();
    const photoFields = { text: null, photo: SAMPLE_PHOTO };
    expect(await sendTestMessage(user, peer, photoFields, mediaStore)).toEqual(REFUSED);
    expect(mediaStore.attemptCount).toBe(0);
  });
});

describe('the trigger', () => {
  it('counts the messages after the receipt as unread', async () => {
    const { user, peer, conversationId } = await createTestChat();
    for (const text of ['a', 'b', 'c']) await sendTestMessage(user, peer, { text });
    const { items } = await fetchOlderMessages(peer.firebase, user.id, null);
    await saveReceipt(peer.firebase, user.id, items[2].sentAt);
    await waitForConversation(conversationId, {
      lastMessage: { text: 'c' },
      unreadCounts: { [user.id]: 0, [peer.id]: 2 },
    });
  });

  it('pushes once for an event that is delivered twice', async () => {
    const { user, peer, conversationId } = await createTestChat();
    const id = randomUUID();
    await sendTestMessage(user, peer, { id });
    await Promise.all([1, 2].map(() => handleMessageCreated(conversationId, id)));
    expect(await readPushes(peer.id)).toMatchObject([
      { kind: 'message_text', actorName: 'Г.Ану', subject: 'Сайн уу?', link: `chats/${user.id}` },
    ]);
  });

  it("deletes a removed message's photo, push and preview", async () => {
    const { user, peer, conversationId } = await createTestChat();
    const id = randomUUID();
    const mediaStore = new FakeMediaStore();
    await sendTestMessage(user, peer, { id, text: null, photo: SAMPLE_PHOTO }, mediaStore);
    const [photoKey] = mediaStore.files.keys();
    const variants = { full: Buffer.from('photo') };
    await storeMedia(photoKey, user.id, { contentType: 'image/jpeg', variants });
    await waitUntil(async () => (await readPushes(peer.id)).length === 1);
    await removeMessage(conversationId, id);
    await waitUntil(async () => (await readPushes(peer.id)).length === 0);
    expect(await findMedia(photoKey)).toBeNull();
    await waitForConversation(conversationId, { lastMessage: null });
  });
});

describe("the recipient's badge", () => {
  async function readUnreadPeerIds(userId: string) {
    return (await getChatBadgeReference(userId).get()).get('unreadPeerIds');
  }

  function waitForUnreadPeerIds(userId: string, expectedIds: string[]) {
    return waitUntil(async () => expect(await readUnreadPeerIds(userId)).toEqual(expectedIds));
  }

  async function createUnreadChat() {
    const chat = await createTestChat();
    await sendTestMessage(chat.peer, chat.user);
    await waitForUnreadPeerIds(chat.user.id, [chat.peer.id]);
    return chat;
  }

  it('drops the sender once the messages are read', async () => {
    const { user, peer, conversationId } = await createUnreadChat();
    const { lastMessageAt } = await readConversation(conversationId);
    await saveReceipt(user.firebase, peer.id, lastMessageAt);
    await waitForUnreadPeerIds(user.id, []);
  });

  it('drops a sender who deletes their account', async () => {
    const { user, peer } = await createUnreadChat();
    await deleteAccount(peer.id);
    await waitForUnreadPeerIds(user.id, []);
  });

  it('is backfilled from a conversation that became unread before badges were stored', async () => {
    const { user, peer } = await createUnreadChat();
    await getChatBadgeReference(user.id).delete();
    await backfillChatBadges();
    expect(await readUnreadPeerIds(user.id)).toEqual([peer.id]);
  });

  it('is not written again for a deleted account', async () => {
    const { user } = await createUnreadChat();
    await deleteAccount(user.id);
    await backfillChatBadges();
    expect(await readUnreadPeerIds(user.id)).toBeUndefined();
  });
});

describe('account deletion', () => {
  it('leaves the other member their own messages and an anonymous peer', async () => {
    const { user, peer, conversationId } = await createTestChat();
    await sendTestMessage(peer, user, { text: 'kept' });
    await sendTestMessage(user, peer, { text: 'erased' });
    await deleteAccount(user.id);
    expect(await readStoredTexts(conversationId)).toEqual(['kept']);
    await waitForConversation(conversationId, {
      members: { [user.id]: { displayName: '' } },
      lastMessage: { text: 'kept' },
    });
  });

  it('deletes the conversation with its last member', async () => {
    const { user, peer, conversationId } = await createTestChat();
    await deleteAccount(user.id);
    await deleteAccount(peer.id);
    expect((await getConversationReference(conversationId).get()).exists).toBe(false);
  });
});
