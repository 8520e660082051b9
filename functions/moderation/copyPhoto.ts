import { buildMediaKey } from '@garaa/domain/media/media';
import { randomUUID } from 'node:crypto';
import { findMedia, readMediaBytes, storeMedia } from '../media/mediaStorage';

// No account has this id, so no client can upload, attach or delete a copy.
const COPY_UPLOADER_ID = 'moderation';

/** Resolves with the key of a copy that outlives the original, or null if the photo is gone. */
export async function copyPhoto(photoKey: string): Promise<string | null> {
  const photo = await findMedia(photoKey);
  if (!photo) return null;
  const full = await readMediaBytes(photoKey, 'full', 0, photo.byteCounts.full - 1);
  const copyKey = buildMediaKey(COPY_UPLOADER_ID, 'post', randomUUID());
  await storeMedia(copyKey, null, { contentType: photo.contentType, variants: { full } });
  return copyKey;
}
