import { DAY_MS } from '@garaa/domain/common/dates';
import { buildMediaKey } from '@garaa/domain/media/media';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { writeMessages } from '../../dev/seed/chats/writeConversation';
import { getCompanyReference } from '../../functions/companies/references';
import { firestore } from '../../functions/core/admin';
import { findMedia, setAttachDeadline } from '../../functions/media/mediaStorage';
import { deleteAbandonedUploads } from '../../functions/media/unusedPhotos';
import { uploadMedia } from '../../functions/media/uploadMedia';
import { updateUser } from '../../src/api/users/users';
import { createTestChat } from '../helpers/chatFactories';
import { createTestPost } from '../helpers/communityFactories';
import { createTestOwner } from '../helpers/companyFactories';
import { createTestUser } from '../helpers/createTestUser';

let owner;
let company;
let photoBytes;

beforeAll(async () => {
  ({ owner, company } = await createTestOwner());
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
  photoBytes = await image.png().toBuffer();
});

const uploadPhoto = (purpose, token = randomUUID()) =>
  uploadMedia(owner.user, buildMediaKey(owner.id, purpose, token), photoBytes);
const runCleanupAfterDays = (dayCount) => deleteAbandonedUploads(Date.now() + dayCount * DAY_MS);

async function attachToMessage(photoKey) {
  const { user, conversationId } = await createTestChat();
  const message = { id: randomUUID(), senderId: user.id, text: null, sentAt: 1 };
  await writeMessages(conversationId, [{ ...message, photoKey, photoAspectRatio: 1 }]);
}

describe.each([
  ['avatar', (avatarKey) => updateUser(owner.firebase, { avatarKey })],
  ['logo', (logoKey) => getCompanyReference(company.id).update({ logoKey })],
  ['post', (photoKey) => createTestPost(owner.user, { photoKey, photoAspectRatio: 1 })],
  ['chat', attachToMessage],
])('a photo of purpose=%s', (purpose, attachPhoto) => {
  it('is deleted when it is unattached after 7 days', async () => {
    const key = await uploadPhoto(purpose);
    await runCleanupAfterDays(7);
    expect(await findMedia(key)).toBeNull();
  });

  it('is kept when it is attached', async () => {
    const key = await uploadPhoto(purpose);
    await attachPhoto(key);
    await runCleanupAfterDays(7);
    expect(await findMedia(key)).not.toBeNull();
  });
});

it('keeps an unattached photo after 6 days', async () => {
  const key = await uploadPhoto('post');
  await runCleanupAfterDays(6);
  expect(await findMedia(key)).not.toBeNull();
});

it('restarts the 7 days when an upload is repeated', async () => {
  const token = randomUUID();
  const key = await uploadPhoto('chat', token);
  await setAttachDeadline(key, Timestamp.fromMillis(0));
  await uploadPhoto('chat', token);
  await runCleanupAfterDays(6);
  expect(await findMedia(key)).not.toBeNull();
});

it('clears the deadline of an attached photo, so that it is checked once', async () => {
  const photoKey = await uploadPhoto('post');
  await createTestPost(owner.user, { photoKey, photoAspectRatio: 1 });
  await runCleanupAfterDays(7);
  expect((await firestore.doc(`media/${photoKey}`).get()).get('attachDeadline')).toBeNull();
});

it('keeps a file that was stored with no deadline field', async () => {
  const key = buildMediaKey(owner.id, 'post', randomUUID());
  const fields = { ownerId: owner.id, contentType: 'image/jpeg', byteCounts: { full: 1 } };
  await firestore.doc(`media/${key}`).set(fields);
  await runCleanupAfterDays(365);
  expect(await findMedia(key)).not.toBeNull();
});

it('keeps an audio clip', async () => {
  const { id, user } = await createTestUser({ role: 'editor' });
  const key = await uploadMedia(user, buildMediaKey(id, 'audio', randomUUID()), Buffer.from('ID3'));
  await runCleanupAfterDays(365);
  expect(await findMedia(key)).not.toBeNull();
});
