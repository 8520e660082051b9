import { AppError } from '@garaa/domain/common/errors';
import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE_PX, type LocalPhoto } from '@garaa/domain/media/media';
import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import { z } from 'zod';
import type { PhotoPicker } from '../types';

// An undecodable file has no size, and Android returns the original when resizing fails.
const edgeSchema = z.number().transform(Math.round).pipe(z.number().min(1).max(MAX_PHOTO_EDGE_PX));

const resizedAssetSchema = z.object({
  uri: z.string(),
  type: z.enum(['image/jpeg', 'image/jpg', 'image/png', 'image/heic', 'image/heif', 'image/webp']),
  width: edgeSchema,
  height: edgeSchema,
});

function parsePhoto(asset: Asset = {}): LocalPhoto {
  if ((asset.fileSize ?? 0) > MAX_PHOTO_BYTES) {
    throw new AppError(
      'photo_too_large',
      `Photo exceeds the limit: fileSize=${asset.fileSize} maxBytes=${MAX_PHOTO_BYTES}`,
    );
  }
  const resizedAsset = resizedAssetSchema.safeParse(asset).data;
  if (!resizedAsset) {
    throw new AppError(
      'photo_unreadable',
      `Unusable photo: type=${asset.type} width=${asset.width} height=${asset.height}`,
    );
  }
  const { uri, type, width, height } = resizedAsset;
  // The picker encodes everything except PNG as JPEG, but Android reports the original type.
  return { uri, mimeType: type === 'image/png' ? type : 'image/jpeg', width, height };
}

async function launchPicker(): Promise<LocalPhoto | null> {
  const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary({
    mediaType: 'photo',
    selectionLimit: 1,
    maxWidth: MAX_PHOTO_EDGE_PX,
    maxHeight: MAX_PHOTO_EDGE_PX,
    // A quality below 1 re-encodes a small photo too, which converts HEIC.
    quality: 0.8,
  });
  if (didCancel) return null;
  if (errorCode) {
    throw new AppError(
      errorCode === 'permission' ? 'photo_permission_denied' : 'photo_unreadable',
      `Photo picker failed: errorCode=${errorCode} errorMessage=${errorMessage}`,
    );
  }
  return parsePhoto(assets?.[0]);
}

// The library holds one callback: a double tap would open two pickers, and calling it twice crashes.
let isPickerOpen = false;

export const photoPicker: PhotoPicker = {
  async pickPhoto() {
    if (isPickerOpen) return null;
    isPickerOpen = true;
    try {
      return await launchPicker();
    } finally {
      isPickerOpen = false;
    }
  },
};
