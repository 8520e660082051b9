import { AppError } from '@garaa/domain/common/errors';
import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX, THUMBNAIL_EDGE_PX } from '@garaa/domain/media/media';
import type { EncodedMedia } from './mediaStorage';

const MAX_INPUT_PIXELS = 64_000_000;
const JPEG_QUALITY = 80;
const JPEG_OR_PNG_SIGNATURE = /^(ffd8ff|89504e47)/;
const HEIC_BRAND = /^ftyp(hei|hev|mif|msf)/;

async function resizePhoto(bytes: Buffer, edgePx: number): Promise<Buffer> {
  // Imported on use, so that functions that handle no photos start faster.
  const { default: sharp } = await import('sharp');
  return sharp(bytes, { autoOrient: true, limitInputPixels: MAX_INPUT_PIXELS })
    .resize(edgePx, edgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch((error: unknown) => {
      throw new AppError('photo_unreadable', `Photo decoding failed: ${String(error)}`);
    });
}

/** Re-encodes a JPEG or PNG upright, without metadata, at full and thumbnail size. */
export async function encodePhoto(bytes: Buffer): Promise<EncodedMedia> {
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw new AppError('photo_too_large', `byteCount=${bytes.length} exceeds ${MAX_PHOTO_BYTES}`);
  }
  if (HEIC_BRAND.test(bytes.toString('latin1', 4, 12))) {
    throw new AppError('photo_heic_unconverted', 'HEIC must be converted to JPEG before upload');
  }
  if (!JPEG_OR_PNG_SIGNATURE.test(bytes.toString('hex', 0, 4))) {
    throw new AppError('photo_unreadable', 'The file is neither JPEG nor PNG');
  }
  const full = await resizePhoto(bytes, MAX_PHOTO_EDGE_PX);
  const thumbnail = await resizePhoto(full, THUMBNAIL_EDGE_PX);
  return { contentType: 'image/jpeg', variants: { full, thumbnail } };
}
