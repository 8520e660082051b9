import { z } from 'zod';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
// A clip is stored in one Firestore commit, which is limited to 10 MiB.
export const MAX_AUDIO_BYTES = 9 * 1024 * 1024;
export const MAX_PHOTO_EDGE_PX = 1600;
export const THUMBNAIL_EDGE_PX = 480;

/** The deployed HTTP function that stores and serves media. */
export const MEDIA_FUNCTION_NAME = 'media';

const mediaPurposeSchema = z.enum(['avatar', 'logo', 'post', 'chat', 'audio']);
export type MediaPurpose = z.infer<typeof mediaPurposeSchema>;

export type MediaSize = 'full' | 'thumbnail';

/** The length of a key's last part, which is that of a uuid. */
export const MEDIA_TOKEN_LENGTH = 36;
const MEDIA_KEY_PATTERN = /^([A-Za-z0-9-]{1,128})_([a-z]+)_[0-9a-f-]{36}$/;

/** `{uploaderId}_{purpose}_{token}`. A key is written once, and knowing it grants read access. */
export const mediaKeySchema = z.string().regex(MEDIA_KEY_PATTERN);

export function buildMediaKey(uploaderId: string, purpose: MediaPurpose, token: string): string {
  return `${uploaderId}_${purpose}_${token}`;
}

/** The uploader and purpose that `key` names, or null if it is malformed. */
export function parseMediaKey(key: string): { uploaderId: string; purpose: MediaPurpose } | null {
  const [, uploaderId, purposeName] = MEDIA_KEY_PATTERN.exec(key) ?? [];
  const purpose = mediaPurposeSchema.safeParse(purposeName);
  return uploaderId && purpose.success ? { uploaderId, purpose: purpose.data } : null;
}

export function isOwnMediaKey(key: string, uploaderId: string, purpose: MediaPurpose): boolean {
  const parsedKey = parseMediaKey(key);
  return parsedKey?.uploaderId === uploaderId && parsedKey.purpose === purpose;
}

/** A file on the phone. Drafts and the chat outbox persist this reference. */
const localFileSchema = z.object({ uri: z.string(), mimeType: z.string() });
export type LocalFile = z.infer<typeof localFileSchema>;

export const localPhotoSchema = localFileSchema.extend({ width: z.number(), height: z.number() });
export type LocalPhoto = z.infer<typeof localPhotoSchema>;
