import { buildMediaKey, MEDIA_TOKEN_LENGTH, type MediaPurpose } from '@garaa/domain/media/media';
import sharp from 'sharp';
import { hashToId } from '../../functions/core/hash';
import { encodePhoto } from '../../functions/media/encodePhoto';
import { findMedia, storeMedia } from '../../functions/media/mediaStorage';

/** Stores a drawing as an uploaded photo, and resolves with a key derived from `svg`. */
export async function seedPhoto(
  uploaderId: string,
  purpose: MediaPurpose,
  svg: string,
): Promise<string> {
  const key = buildMediaKey(uploaderId, purpose, hashToId(svg).slice(0, MEDIA_TOKEN_LENGTH));
  if (await findMedia(key)) return key;
  const png = await sharp(Buffer.from(svg)).png().toBuffer();
  // As in an upload, a logo belongs to its company and outlives the uploader's account.
  await storeMedia(key, purpose === 'logo' ? null : uploaderId, await encodePhoto(png));
  return key;
}
