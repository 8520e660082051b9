import { closeVacancyContract } from '@garaa/domain/applications/contracts';
import { createReportContract } from '@garaa/domain/moderation/report';
import { blockUserContract } from '@garaa/domain/profile/block';
import { requestConnectionContract } from '@garaa/domain/profile/connection';
import { signInWithCustomToken } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { createEmulatorToken } from '../../dev/emulators/createEmulatorToken';
import { withTriggersDisabled } from '../../dev/emulators/withTriggersDisabled';
import { writeMessages } from '../../dev/seed/chats/writeConversation';
import { seedAll } from '../../dev/seed/seedAll';
import { seedPhoto } from '../../dev/seed/seedPhoto';
import { auth, firestore } from '../../functions/core/admin';
import { hashToId } from '../../functions/core/hash';
import { profileArea } from '../../functions/profile/area';
import { eraseAccount } from '../../functions/users/eraseAccount';
import { deleteAccount, requestDeletionCode } from '../../src/api/auth/auth';
import { invokeCallable } from '../../src/api/core/callables';
import { registerDevice } from '../../src/api/notifications/pushes';
import { updateAccount, updateUser } from '../../src/api/users/users';
import { createTestPost, readField } from '../helpers/communityFactories';
import { createTestClient } from '../helpers/createTestClient';
import { listCountDifferences } from '../helpers/listCountDifferences';
import { readAllDocuments } from '../helpers/readAllDocuments';
import { readSignInCode } from '../helpers/readSignInCode';
import { waitUntil } from '../helpers/waitUntil';

// Three of the seed's people. The erasure of the last one is interrupted and repeated.
const STUDENT = { id: 'anu', displayName: 'Г.Ану', phone: '+97699110001' };
const OWNER = { id: 'saraa', displayName: 'Д.Сараа', phone: '+97699110010' };
const INTERRUPTED = { id: 'khulan', displayName: 'Н.Хулан', phone: '+97680110004' };
const DELETED_USERS = [STUDENT, OWNER, INTERRUPTED];

const PHOTO_SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>';

let documentsBefore;
let countDifferencesBefore;

async function signInAs(userId) {
  const client = createTestClient();
  await signInWithCustomToken(client.auth, createEmulatorToken(userId));
  return client;
}

/** Adds what the seed lacks, and what other users' actions copy from this one. */
async function addRemainingData({ id, displayName, phone }) {
  const [client, stranger] = [await signInAs(id), await signInAs('maral')];
  const avatarKey = await seedPhoto(id, 'avatar', PHOTO_SVG);
  await updateUser(client, { avatarKey });
  await updateAccount(client, { phone });
  await registerDevice(client, randomUUID());
  const photoKey = await seedPhoto(id, 'post', PHOTO_SVG);
  await createTestPost({ id, displayName, avatarKey }, { photoKey, photoAspectRatio: 1 });
  const photo = { photoKey: await seedPhoto(id, 'chat', PHOTO_SVG), photoAspectRatio: 1 };
  await writeMessages('anu_saraa', [{ id, senderId: id, text: null, sentAt: 1, ...photo }]);
  await invokeCallable(client, requestConnectionContract, { userId: 'anar' });
  const target = { targetType: 'user', targetId: id };
  await invokeCallable(stranger, createReportContract, { target, reason: 'spam', note: '' });
  await invokeCallable(stranger, blockUserContract, { userId: id });
}

async function closeOwnerVacancies() {
  const client = await signInAs(OWNER.id);
  const { docs } = await firestore
    .collection('vacancies')
    .where('companyId', '==', 'ugluu-coffee')
    .get();
  for (const { id } of docs) {
    await invokeCallable(client, closeVacancyContract, { vacancyId: id, rejectionNote: null });
  }
}

async function deleteWithMailedCode({ id }) {
  const client = await signInAs(id);
  await requestDeletionCode(client);
  await deleteAccount(client, await readSignInCode(`${id}@example.mn`));
}

/** The collections in which a path or field holds one of the ids, other than in a logo's key. */
function listCollectionsWithDeletedIds(documents) {
  const matches = documents.filter(({ json }) =>
    /["/_](anu|saraa|khulan)(?!_logo)["/_]/.test(json),
  );
  return [...new Set(matches.map(({ path }) => path.split('/').at(-2)))].sort();
}

beforeAll(async () => {
  await withTriggersDisabled(async () => {
    await seedAll({});
    for (const user of [STUDENT, OWNER]) await addRemainingData(user);
    await closeOwnerVacancies();
    documentsBefore = await readAllDocuments();
    countDifferencesBefore = await listCountDifferences();
    await deleteWithMailedCode(INTERRUPTED);
  });

  jest.spyOn(profileArea, 'deleteUserData').mockRejectedValueOnce(new Error('Interrupted'));
  await expect(eraseAccount(INTERRUPTED.id)).rejects.toThrow('Interrupted');
  await eraseAccount(INTERRUPTED.id);

  for (const user of [STUDENT, OWNER]) await deleteWithMailedCode(user);
  await waitUntil(
    async () => (await firestore.collection('accountDeletions').get()).empty,
    120_000,
  );
}, 300_000);

it('starts from data in every collection that can refer to a user', () => {
  expect(listCollectionsWithDeletedIds(documentsBefore).join(' ')).toBe(
    'accessRequests applications badges blocks chunks clubMemberships comments companies connections ' +
      'conversations cvs devices entitlements entries eventRegistrations jobAlerts ' +
      'lessonProgress media messages notifications postLikes posts private receipts reports ' +
      'reviewCards savedVacancies signInIdentities testAttempts users vacancies views',
  );
});

it.each(DELETED_USERS)(
  'leaves no name, e-mail, phone or photo of $id in the database',
  async ({ id, displayName, phone }) => {
    const email = `${id}@example.mn`;
    const keyPrefixes = ['avatar', 'post', 'chat'].map((purpose) => `${id}_${purpose}_`);
    const traces = [displayName, email, hashToId(email), phone.slice(-8), ...keyPrefixes];
    const documents = await readAllDocuments();
    const matches = documents.filter(({ json }) => traces.some((trace) => json.includes(trace)));
    expect(matches.map(({ path }) => path)).toEqual([]);
  },
);

it("keeps a deleted id only in others' conversations and in reports of their messages", async () => {
  await waitUntil(async () =>
    expect(listCollectionsWithDeletedIds(await readAllDocuments())).toEqual([
      'conversations',
      'messages',
      'receipts',
      'reports',
    ]),
  );
});

it('deletes the Auth users', async () => {
  const { users } = await auth.getUsers(DELETED_USERS.map(({ id }) => ({ uid: id })));
  expect(users).toEqual([]);
});

it('lowers every count by what was deleted', async () => {
  await waitUntil(async () => expect(await listCountDifferences()).toEqual(countDifferencesBefore));
});

it('passes the company to a remaining member', async () => {
  const ownerId = await readField(firestore.doc('companies/ugluu-coffee'), 'ownerId');
  expect(['tuvshin', 'uyanga']).toContain(ownerId);
});

it("keeps the company's logo", async () => {
  const logoKey = await readField(firestore.doc('companies/ugluu-coffee'), 'logoKey');
  expect(await readField(firestore.doc(`media/${logoKey}`), 'contentType')).toBe('image/jpeg');
});

it('deletes a conversation whose two members are both deleted', async () => {
  expect((await firestore.doc('conversations/anu_saraa').get()).exists).toBe(false);
});
