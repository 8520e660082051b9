import { launchImageLibrary } from 'react-native-image-picker';
import { photoPicker } from './photoPicker';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

function pickWithResponse(response) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return photoPicker.pickPhoto();
}

function pickAsset(overrides = {}) {
  const asset = { uri: 'file:///a', type: 'image/jpeg', width: 1600, height: 1200, fileSize: 9000 };
  return pickWithResponse({ assets: [{ ...asset, ...overrides }] });
}

test('returns the picked photo', async () => {
  expect(await pickAsset()).toEqual({
    uri: 'file:///a',
    mimeType: 'image/jpeg',
    width: 1600,
    height: 1200,
  });
});

test('requests a re-encoded photo of at most 1,600 px', async () => {
  await pickAsset();
  expect(launchImageLibrary).toHaveBeenLastCalledWith(
    expect.objectContaining({ maxWidth: 1600, maxHeight: 1600, quality: 0.8 }),
  );
});

test.each([
  ['image/jpg', 'image/jpeg'],
  ['image/heic', 'image/jpeg'],
  ['image/png', 'image/png'],
])('reports a resized %s as %s', async (type, expectedMimeType) => {
  expect(await pickAsset({ type })).toMatchObject({ mimeType: expectedMimeType });
});

test('opens one picker for a double tap', async () => {
  jest.mocked(launchImageLibrary).mockClear();
  await Promise.all([pickAsset(), pickAsset()]);
  expect(launchImageLibrary).toHaveBeenCalledTimes(1);
});

test('returns null when the picker is cancelled', async () => {
  expect(await pickWithResponse({ didCancel: true })).toBeNull();
});

test.each([
  ['an 11 MB file', { fileSize: 11 * 1024 * 1024 }, 'photo_too_large'],
  ['a 0×0 asset', { width: 0, height: 0 }, 'photo_unreadable'],
  ['a non-image', { type: 'application/pdf' }, 'photo_unreadable'],
  ['an original that was not resized', { width: 4032, height: 3024 }, 'photo_unreadable'],
  ['an asset without a URI', { uri: undefined }, 'photo_unreadable'],
])('rejects %s', async (_description, overrides, expectedCode) => {
  await expect(pickAsset(overrides)).rejects.toMatchObject({ code: expectedCode });
});

test.each([
  [{ errorCode: 'permission' }, 'photo_permission_denied'],
  [{ errorCode: 'others', errorMessage: 'Unsupported file type' }, 'photo_unreadable'],
  [{ assets: [] }, 'photo_unreadable'],
])('rejects the response %j with %s', async (response, expectedCode) => {
  await expect(pickWithResponse(response)).rejects.toMatchObject({ code: expectedCode });
});
