import { HOUR_MS } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import { parseMediaKey, type MediaPurpose } from '@garaa/domain/media/media';
import type { Role, User } from '@garaa/domain/users/user';
import { enforceRateLimit } from '../core/rateLimit';
import { encodeAudio } from './encodeAudio';
import { encodePhoto } from './encodePhoto';
import { findMedia, storeMedia } from './mediaStorage';

const UPLOAD_RATE_LIMIT = { maxCount: 120, windowMs: HOUR_MS };

/** Logos and audio belong to a company or a course, and outlive their uploader's account. */
const ROLE_BY_SHARED_PURPOSE: Partial<Record<MediaPurpose, Role>> = {
  logo: 'employer',
  audio: 'editor',
};

/** Stores `bytes` under one of the user's own keys. A key that is already stored is unchanged. */
export async function uploadMedia(user: User, key: string, bytes: Buffer): Promise<void> {
  const parsedKey = parseMediaKey(key);
  if (parsedKey?.uploaderId !== user.id) {
    throw new AppError('forbidden', `The key does not belong to userId=${user.id}`);
  }
  const requiredRole = ROLE_BY_SHARED_PURPOSE[parsedKey.purpose];
  if (requiredRole && requiredRole !== user.role) {
    throw new AppError('forbidden', `role=${user.role} cannot upload purpose=${parsedKey.purpose}`);
  }
  if (await findMedia(key)) return;
  await enforceRateLimit(`uploadMedia:${user.id}`, UPLOAD_RATE_LIMIT);
  const encoded = parsedKey.purpose === 'audio' ? encodeAudio(bytes) : await encodePhoto(bytes);
  await storeMedia(key, requiredRole ? null : user.id, encoded);
}
