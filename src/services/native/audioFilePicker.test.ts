import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { audioFilePicker } from './audioFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

function pickFileOfSize(size) {
  jest.mocked(File).mockImplementation(() => ({ size }));
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///cache/a.mp3', name: 'a.mp3', mimeType: 'audio/mpeg' }],
  });
  return audioFilePicker.pickAudioFile();
}

test('returns a file of exactly 9 MB', async () => {
  expect(await pickFileOfSize(9_437_184)).toEqual({
    uri: 'file:///cache/a.mp3',
    mimeType: 'audio/mpeg',
  });
});

test('rejects a larger file although the provider reports no size', async () => {
  await expect(pickFileOfSize(9_437_185)).rejects.toMatchObject({ code: 'audio_too_large' });
});

test('returns null when the picker is cancelled', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await audioFilePicker.pickAudioFile()).toBeNull();
});
