import { DAY_MS, HOUR_MS } from '@garaa/domain/common/dates';
import { AppError } from '@garaa/domain/common/errors';
import {
  buildMediaKey,
  MEDIA_TOKEN_LENGTH,
  parseMediaKey,
  type MediaPurpose,
} from '@garaa/domain/media/media';
import type { Role, User } from '@garaa/domain/users/user';
import { Timestamp } from 'firebase-admin/firestore';
import { hashWithSecret } from '../auth/hashWithSecret';
import { enforceRateLimit } from '../core/rateLimit';
import { encodeAudio } from './encodeAudio';
import { encodePhoto } from './encodePhoto';
import { findMedia, setAttachDeadline, storeMedia } from './mediaStorage';

const UPLOAD_RATE_LIMIT = { maxCount: 120, windowMs: HOUR_MS };
const ATTACH_WINDOW_MS = 7 * DAY_MS;

/** Logos and audio belong to a company or a course, and outlive their uploader's account. */
const ROLE_BY_SHARED_PURPOSE: Partial<Record<MediaPurpose, Role>> = {
  logo: 'employer',
  audio: 'editor',
};

/**
 * Stores `bytes` and resolves with their key. The phone's ids are predictable, so the key's last
 * part is a keyed hash of `requestedKey`; a retry gets the same key and leaves the file unchanged.
 */
export async function uploadMedia(
  user: User,
  requestedKey: string,
  bytes: Buffer,
): Promise<string> {
  const parsedKey = parseMediaKey(requestedKey);
  if (parsedKey?.uploaderId !== user.id) {
    throw new AppError('forbidden', `The key does not belong to userId=${user.id}`);
  }
  const { purpose } = parsedKey;
  const requiredRole = ROLE_BY_SHARED_PURPOSE[purpose];
  if (requiredRole && requiredRole !== user.role) {
    throw new AppError('forbidden', `role=${user.role} cannot upload purpose=${purpose}`);
  }
  const token = hashWithSecret('mediaKey', requestedKey).slice(0, MEDIA_TOKEN_LENGTH);
  const key = buildMediaKey(user.id, purpose, token);
  // A test's audio keys are nested in its sections, where no query can look for one.
  const attachDeadline =
    purpose === 'audio' ? null : Timestamp.fromMillis(Date.now() + ATTACH_WINDOW_MS);

  if (await findMedia(key)) {
    await setAttachDeadline(key, attachDeadline);
    return key;
  }
  await enforceRateLimit(`uploadMedia:${user.id}`, UPLOAD_RATE_LIMIT);
  const encoded = purpose === 'audio' ? encodeAudio(bytes) : await encodePhoto(bytes);
  await storeMedia(key, requiredRole ? null : user.id, encoded, attachDeadline);
  return key;
}
