import { getPhotoAspectRatio } from '@garaa/domain/feed/post';
import type { LocalPhoto } from '@garaa/domain/media/media';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../../../api/core/errors';
import { Banner } from '../../../components/Banner';
import { Column } from '../../../components/Column';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { showErrorToast } from '../../../components/toast';
import { useServices } from '../../../context/ServicesContext';
import { getErrorMessage } from '../../../i18n';
import { radii, spacing } from '../../../theme/metrics';

interface PhotoAttachmentProps {
  photo: LocalPhoto | null;
  uploadProgress: number | null;
  /** Receives a retained file, which outlasts a restart. */
  onChange: (photo: LocalPhoto | null) => void;
}

function PickErrorBanner({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const { systemActions } = useServices();
  const message = getErrorMessage(error);
  if (getErrorCode(error) !== 'photo_permission_denied') {
    return <Banner tone="red" message={message} />;
  }
  const openSettings = {
    label: t('feed.composer.openSettings'),
    onPress: () => systemActions.openSettings().catch(showErrorToast),
  };
  return <Banner tone="amber" icon="image-off-outline" message={message} action={openSettings} />;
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
        {pickError !== null && <PickErrorBanner error={pickError} />}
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
