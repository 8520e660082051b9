import { AppError } from '@garaa/domain/common/errors';
import { MAX_AUDIO_BYTES } from '@garaa/domain/media/media';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { AudioFilePicker } from '../types';

export const audioFilePicker: AudioFilePicker = {
  async pickAudioFile() {
    const { assets } = await getDocumentAsync({ type: 'audio/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    // A document provider may omit `asset.size`, so measure the copy.
    const { size } = new File(asset.uri);
    if (size > MAX_AUDIO_BYTES) {
      throw new AppError(
        'audio_too_large',
        `Audio file exceeds the limit: size=${size} maxBytes=${MAX_AUDIO_BYTES}`,
      );
    }
    return { uri: asset.uri, mimeType: asset.mimeType ?? 'application/octet-stream' };
  },
};
