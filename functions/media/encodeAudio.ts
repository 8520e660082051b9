import { AppError } from '@garaa/domain/common/errors';
import { MAX_AUDIO_BYTES } from '@garaa/domain/media/media';
import type { EncodedMedia } from './mediaStorage';

// An ID3 tag, or the sync word of an MPEG layer III frame.
const MP3_SIGNATURE = /^(494433|ff[ef][23ab])/;

/** Accepts an MP3 or M4A clip by its signature and stores it unchanged. */
export function encodeAudio(bytes: Buffer): EncodedMedia {
  if (bytes.length > MAX_AUDIO_BYTES) {
    throw new AppError('audio_too_large', `byteCount=${bytes.length} exceeds ${MAX_AUDIO_BYTES}`);
  }
  const variants = { full: bytes };
  if (MP3_SIGNATURE.test(bytes.toString('hex', 0, 3)))
    return { contentType: 'audio/mpeg', variants };
  if (bytes.toString('latin1', 4, 8) === 'ftyp') return { contentType: 'audio/mp4', variants };
  throw new AppError('audio_unsupported', 'The file is neither MP3 nor M4A');
}
