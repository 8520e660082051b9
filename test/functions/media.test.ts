import { buildMediaKey } from '@garaa/domain/media/media';
import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { MEDIA_URL } from '../../dev/emulators/addresses';
import { signInCodeSecret } from '../../functions/auth/parameters';
import { storeMedia } from '../../functions/media/mediaStorage';
import { uploadMedia } from '../../functions/media/uploadMedia';
import { onUserUpdated } from '../../functions/users/onUserUpdated';
import { updateUser } from '../../src/api/users/users';
import { createTestUser } from '../helpers/createTestUser';
import { expectErrorCode } from '../helpers/expectErrorCode';
import { waitUntil } from '../helpers/waitUntil';

let student;
let editor;

beforeAll(async () => {
  student = await createTestUser();
  editor = await createTestUser({ role: 'editor' });
});

const createImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });
const createKey = (user, purpose = 'post') => buildMediaKey(user.id, purpose, randomUUID());

/** Resolves with the reply: the stored `key`, or a refusal's `code`. */
async function uploadBytes(user, key, body) {
  const idToken = (await user?.firebase.auth.currentUser.getIdToken()) ?? '';
  const headers = {
    Authorization: `Bearer ${idToken}`,
    'Content-Type': 'application/octet-stream',
  };
  const response = await fetch(`${MEDIA_URL}/${key}`, { method: 'PUT', headers, body });
  return response.json();
}

async function downloadMetadata(key, size = 'full') {
  const response = await fetch(`${MEDIA_URL}/${key}?size=${size}`);
  return sharp(Buffer.from(await response.arrayBuffer())).metadata();
}

async function uploadPhoto(image, purpose = 'post') {
  return (await uploadBytes(student, createKey(student, purpose), await image.toBuffer())).key;
}

it.each([6, 8])('stores EXIF orientation %i upright, within 1,600 px', async (orientation) => {
  const key = await uploadPhoto(createImage(3200, 2400).withMetadata({ orientation }).jpeg());
  expect(await downloadMetadata(key)).toMatchObject({ width: 1200, height: 1600 });
});

it('strips GPS tags', async () => {
  const key = await uploadPhoto(
    createImage(20, 20)
      .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '47/1 55/1 0/1' } })
      .jpeg(),
  );
  expect((await downloadMetadata(key)).exif).toBeUndefined();
});

it('makes a 480 px thumbnail', async () => {
  const key = await uploadPhoto(createImage(1600, 800).png());
  expect(await downloadMetadata(key, 'thumbnail')).toMatchObject({ width: 480, height: 240 });
});

it('serves nothing under the requested key', async () => {
  const requestedKey = createKey(student);
  await uploadBytes(student, requestedKey, await createImage(10, 10).png().toBuffer());
  expect((await fetch(`${MEDIA_URL}/${requestedKey}`)).status).toBe(404);
});

it('derives a key that depends on the secret', async () => {
  const [requestedKey, bytes] = [createKey(student), await createImage(10, 10).png().toBuffer()];
  const key = await uploadMedia(student.user, requestedKey, bytes);
  jest.spyOn(signInCodeSecret, 'value').mockReturnValueOnce('another-secret');
  expect(await uploadMedia(student.user, requestedKey, bytes)).not.toBe(key);
});

it('serves a file that is stored under a uuid', async () => {
  const key = createKey(student);
  const full = await createImage(10, 10).jpeg().toBuffer();
  await storeMedia(key, student.id, { contentType: 'image/jpeg', variants: { full } });
  expect((await downloadMetadata(key)).width).toBe(10);
});

it('answers a repeated upload with the first file', async () => {
  const requestedKey = createKey(student);
  await uploadBytes(student, requestedKey, await createImage(10, 10).png().toBuffer());
  const { key } = await uploadBytes(
    student,
    requestedKey,
    await createImage(20, 20).png().toBuffer(),
  );
  expect((await downloadMetadata(key)).width).toBe(10);
});

it('gives one key to a retry that overlaps the first upload', async () => {
  const [requestedKey, bytes] = [createKey(student), await createImage(10, 10).png().toBuffer()];
  const sendUpload = () => uploadMedia(student.user, requestedKey, bytes);
  const [firstKey, secondKey] = await Promise.all([sendUpload(), sendUpload()]);
  expect(secondKey).toBe(firstKey);
});

it.each([
  ['a text file', Buffer.from('not an image'), 'photo_unreadable'],
  ['a truncated JPEG', Buffer.from('ffd8ffe000', 'hex'), 'photo_unreadable'],
  ['an unconverted HEIC', Buffer.from('\0\0\0\x18ftypheic'), 'photo_heic_unconverted'],
  ['11 MB', Buffer.alloc(11 * 1024 * 1024), 'photo_too_large'],
])('names the cause when refusing %s', async (_name, bytes, expectedCode) => {
  expect((await uploadBytes(student, createKey(student), bytes)).code).toBe(expectedCode);
});

it("refuses another user's key", async () => {
  expect((await uploadBytes(student, createKey(editor), 'x')).code).toBe('forbidden');
});

it('refuses a signed-out upload', async () => {
  expect((await uploadBytes(null, createKey(student), 'x')).code).toBe('unauthenticated');
});

it('refuses audio from a student', async () => {
  expect((await uploadBytes(student, createKey(student, 'audio'), 'ID3')).code).toBe('forbidden');
});

it('refuses the 121st upload in an hour', async () => {
  const { user } = await createTestUser();
  const uploadText = () => uploadMedia(user, createKey(user), Buffer.from('text'));
  // A fixed clock keeps every upload in one window.
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  for (let count = 0; count < 120; count += 1) {
    await expectErrorCode(uploadText(), 'photo_unreadable');
  }
  await expectErrorCode(uploadText(), 'rate_limited');
  clock.mockRestore();
});

it('serves a byte range that spans two chunks', async () => {
  const audio = Buffer.concat([Buffer.from('ID3'), randomBytes(1_200_000)]);
  const { key } = await uploadBytes(editor, createKey(editor, 'audio'), audio);
  const response = await fetch(`${MEDIA_URL}/${key}`, {
    headers: { Range: 'bytes=1048570-1048589' },
  });
  expect([response.status, Buffer.from(await response.arrayBuffer())]).toEqual([
    206,
    audio.subarray(1048570, 1048590),
  ]);
});

it('deletes an avatar when it is replaced', async () => {
  const avatarKey = await uploadPhoto(createImage(10, 10).png(), 'avatar');
  await updateUser(student.firebase, { avatarKey });
  await updateUser(student.firebase, { avatarKey: null });
  await waitUntil(async () => expect((await fetch(`${MEDIA_URL}/${avatarKey}`)).status).toBe(404));
});

it('keeps the current avatar when an event of its removal arrives late', async () => {
  const avatarKey = await uploadPhoto(createImage(10, 10).png(), 'avatar');
  await updateUser(student.firebase, { avatarKey });
  const before = { data: () => ({ ...student.user, avatarKey }) };
  const after = { data: () => student.user };
  await onUserUpdated.run({ params: { userId: student.id }, data: { before, after } });
  expect((await downloadMetadata(avatarKey)).width).toBe(10);
});
