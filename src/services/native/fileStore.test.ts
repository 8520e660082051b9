import { contentsByUri, directoryUris } from '../../../test/setup/mockExpoFileSystem';
import { fileStore } from './fileStore';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/setup/mockExpoFileSystem'));

const pickedPhoto = { uri: 'file:///cache/a.jpg', mimeType: 'image/jpeg', width: 4, height: 3 };

async function readText(file) {
  return Buffer.from(await fileStore.readBytes(file)).toString();
}

beforeEach(() => {
  directoryUris.clear();
  contentsByUri.clear();
  contentsByUri.set(pickedPhoto.uri, 'pixels');
});

test('reads a retained file after the system purges the cache', async () => {
  const retainedPhoto = await fileStore.retain(pickedPhoto);
  contentsByUri.delete(pickedPhoto.uri);
  expect(await readText(retainedPhoto)).toBe('pixels');
});

test('keeps the other fields of a retained file', async () => {
  expect(await fileStore.retain(pickedPhoto)).toMatchObject({ width: 4, height: 3 });
});

test('reads a file retained before an update moved the container', async () => {
  contentsByUri.set('file:///documents/retained/b.jpg', 'older pixels');
  const file = { uri: 'file:///previous-container/retained/b.jpg', mimeType: 'image/jpeg' };
  expect(await readText(file)).toBe('older pixels');
});

test('keeps a second copy when the first is released', async () => {
  const firstCopy = await fileStore.retain(pickedPhoto);
  const secondCopy = await fileStore.retain(firstCopy);
  await fileStore.release(firstCopy);
  expect(await readText(secondCopy)).toBe('pixels');
});

test('deletes a released file and tolerates a repeated release', async () => {
  const retainedPhoto = await fileStore.retain(pickedPhoto);
  await fileStore.release(retainedPhoto);
  await fileStore.release(retainedPhoto);
  expect([...contentsByUri.keys()]).toEqual(['file:///cache/a.jpg']);
});

test('does not delete a file that was never retained', async () => {
  await fileStore.release(pickedPhoto);
  expect(await readText(pickedPhoto)).toBe('pixels');
});

test('deletes every retained file and tolerates a repeated call', async () => {
  await fileStore.retain(pickedPhoto);
  await fileStore.releaseAll();
  await fileStore.releaseAll();
  expect([...contentsByUri.keys()]).toEqual(['file:///cache/a.jpg']);
});
