import { AppError } from '@garaa/domain/common/errors';
import {
  MAX_AUDIO_BYTES,
  MAX_PHOTO_BYTES,
  MAX_PHOTO_EDGE_PX,
  type LocalPhoto,
} from '@garaa/domain/media/media';
import type { AudioFilePicker, FileStore, PhotoPicker } from '../../../src/services/types';
import { getSwitches } from '../switches';

const JPEG_QUALITY = 0.8;

function chooseFile(accept: string): Promise<File | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function resizePhoto(file: File): Promise<LocalPhoto> {
  const bitmap = await createImageBitmap(file).catch(() => {
    throw new AppError('photo_unreadable', `Cannot decode image: type=${file.type}`);
  });
  const scale = Math.min(1, MAX_PHOTO_EDGE_PX / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  const mimeType = file.type === 'image/png' ? 'image/png' : 'image/jpeg';
  return { uri: canvas.toDataURL(mimeType, JPEG_QUALITY), mimeType, width, height };
}

function readAsDataUri(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.addEventListener('load', () => resolve(String(reader.result)));
    reader.addEventListener('error', () => reject(reader.error));
    reader.readAsDataURL(file);
  });
}

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    if (!getSwitches().photos) {
      throw new AppError('photo_permission_denied', 'The photos switch is off');
    }
    const file = await chooseFile('image/*');
    if (!file) return null;
    if (file.size > MAX_PHOTO_BYTES) {
      throw new AppError('photo_too_large', `size=${file.size} exceeds ${MAX_PHOTO_BYTES} bytes`);
    }
    return resizePhoto(file);
  },
};

export const audioFilePicker: AudioFilePicker = {
  async pickAudioFile() {
    const file = await chooseFile('audio/*');
    if (!file) return null;
    if (file.size > MAX_AUDIO_BYTES) {
      throw new AppError('audio_too_large', `size=${file.size} exceeds ${MAX_AUDIO_BYTES} bytes`);
    }
    return { uri: await readAsDataUri(file), mimeType: file.type };
  },
};

/** A picked file's data URI contains its bytes, so there is nothing to copy or delete. */
export const fileStore: FileStore = {
  getUri: (file) => file.uri,
  readBytes: async (file) => new Uint8Array(await (await fetch(file.uri)).arrayBuffer()),
  retain: async (file) => file,
  release: async () => {},
  releaseAll: async () => {},
};
