import { MINUTE_MS } from '@garaa/domain/common/dates';
import { AppError, errorCodeSchema } from '@garaa/domain/common/errors';
import { mediaKeySchema } from '@garaa/domain/media/media';
import { z } from 'zod';
import { getIdToken } from '../api/auth/auth';
import type { FirebaseHandles } from '../api/core/firebase';
import type { FileStore, MediaStore } from './types';

export const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

const uploadReplySchema = z.object({ key: mediaKeySchema });
const refusalSchema = z.object({ code: errorCodeSchema, message: z.string() });

interface HttpMediaStoreOptions {
  auth: FirebaseHandles['auth'];
  fileStore: FileStore;
  /** The URL of the `media` function, without a trailing slash. */
  mediaUrl: string;
}

/** Resolves with the stored key. Uses XMLHttpRequest because `fetch` reports no upload progress. */
function putBytes(
  url: string,
  idToken: string,
  bytes: Uint8Array<ArrayBuffer>,
  onProgress?: (fraction: number) => void,
): Promise<string> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    request.responseType = 'json';
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.setRequestHeader('Authorization', `Bearer ${idToken}`);
    request.setRequestHeader('Content-Type', 'application/octet-stream');
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onloadend = () => {
      const reply = uploadReplySchema.safeParse(request.response).data;
      const refusal = refusalSchema.safeParse(request.response).data;
      if (reply) resolve(reply.key);
      else if (refusal) reject(new AppError(refusal.code, refusal.message));
      else reject(new AppError('unavailable', `Upload failed: status=${request.status}`));
    };
    request.send(bytes);
  });
}

export function createHttpMediaStore({
  auth,
  fileStore,
  mediaUrl,
}: HttpMediaStoreOptions): MediaStore {
  return {
    async upload(file, key, onProgress) {
      const bytes = await fileStore.readBytes(file).catch((error: unknown) => {
        throw new AppError('upload_failed', `Cannot read the file to upload: ${String(error)}`);
      });
      return putBytes(`${mediaUrl}/${key}`, await getIdToken({ auth }), bytes, onProgress);
    },
    urlFor: (key, size = 'full') => `${mediaUrl}/${key}?size=${size}`,
  };
}
