import { getPhotoAspectRatio } from '@garaa/domain/feed/post';
import type { LocalPhoto } from '@garaa/domain/media/media';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Column';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { PhotoErrorBanner } from '../../../components/PhotoErrorBanner';
import { ProgressBar } from '../../../components/ProgressBar';
import { useServices } from '../../../context/ServicesContext';
import { radii, spacing } from '../../../theme/metrics';

interface PhotoAttachmentProps {
  photo: LocalPhoto | null;
  uploadProgress: number | null;
  /** Receives a retained file, which outlasts a restart. */
  onChange: (photo: LocalPhoto | null) => void;
}

export function PhotoAttachment({
  photo,
  uploadProgress,
  onChange,
}: PhotoAttachmentProps): ReactElement {
  const { t } = useTranslation();
  const { photoPicker, fileStore } = useServices();
  const [pickError, setPickError] = useState<unknown>(null);

  async function pickPhoto(): Promise<void> {
    setPickError(null);
    try {
      const pickedPhoto = await photoPicker.pickPhoto();
      if (pickedPhoto) onChange(await fileStore.retain(pickedPhoto));
    } catch (error) {
      setPickError(error);
    }
  }

  if (!photo) {
    return (
      <>
        {pickError !== null && <PhotoErrorBanner error={pickError} />}
        <ListGroup>
          <ListRow
            icon="image-plus-outline"
            tone="green"
            title={t('feed.composer.addPhoto')}
            subtitle={t('feed.composer.photoHint')}
            onPress={pickPhoto}
          />
        </ListGroup>
      </>
    );
  }
  return (
    <Column>
      {uploadProgress !== null && (
        <ProgressBar progress={uploadProgress} accessibilityLabel={t('feed.composer.uploading')} />
      )}
      <Column>
        <Image
          accessible
          accessibilityLabel={t('feed.post.photo')}
          source={{ uri: fileStore.getUri(photo) }}
          style={{ aspectRatio: getPhotoAspectRatio(photo), borderRadius: radii.card }}
        />
        <Column style={{ position: 'absolute', top: spacing.xs, right: spacing.xs }}>
          <IconButton
            isRound
            icon="close"
            variant="outlined"
            accessibilityLabel={t('feed.composer.removePhoto')}
            onPress={() => onChange(null)}
          />
        </Column>
      </Column>
    </Column>
  );
}
