import type { LocalPhoto } from '@garaa/domain/media/media';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Button } from '../Button';
import { Column } from '../Column';
import { CompanyLogo } from '../CompanyLogo';
import { getTileRadius, IconTile } from '../IconTile';
import { PhotoErrorBanner } from '../PhotoErrorBanner';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';

const AVATAR_SIZE = 96;

interface AvatarFieldProps {
  name: string;
  mediaKey: string | null;
  /** Picked but not yet uploaded; shown instead of `mediaKey`. */
  photo: LocalPhoto | null;
  progress: number | null;
  isDisabled: boolean;
  /** A company's square logo instead of a person's round avatar. */
  isLogo?: boolean;
  onPick: (photo: LocalPhoto) => void;
  onRemove: () => void;
}

export function AvatarField({
  name,
  mediaKey,
  photo,
  progress,
  isDisabled,
  isLogo,
  onPick,
  onRemove,
}: AvatarFieldProps): ReactElement {
  const { t } = useTranslation();
  const { photoPicker, fileStore } = useServices();
  const [pickerError, setPickerError] = useState<unknown>(null);
  const StoredImage = isLogo ? CompanyLogo : Avatar;
  const labels = isLogo ? 'companies.form' : 'profile.form';
  const hasAvatar = photo !== null || mediaKey !== null;
  const storedImage =
    isLogo && !hasAvatar && name.trim() === '' ? (
      <IconTile icon="domain" size={AVATAR_SIZE} />
    ) : (
      <StoredImage name={name} mediaKey={mediaKey} size={AVATAR_SIZE} />
    );

  async function pickPhoto(): Promise<void> {
    setPickerError(null);
    try {
      const pickedPhoto = await photoPicker.pickPhoto();
      if (pickedPhoto) onPick(pickedPhoto);
    } catch (error) {
      setPickerError(error);
    }
  }

  return (
    <Column gap="md">
      <Column align="center" gap="md">
        {photo ? (
          <Image
            source={{ uri: fileStore.getUri(photo) }}
            accessibilityLabel={name}
            style={{
              width: AVATAR_SIZE,
              height: AVATAR_SIZE,
              borderRadius: getTileRadius(AVATAR_SIZE, !isLogo),
            }}
          />
        ) : (
          storedImage
        )}
        <Row wrap justify="center">
          <Button
            size="small"
            variant="tonal"
            icon="camera-outline"
            label={t(hasAvatar ? `${labels}.changePhoto` : `${labels}.addPhoto`)}
            isDisabled={isDisabled}
            onPress={pickPhoto}
          />
          {hasAvatar && (
            <Button
              size="small"
              variant="secondary"
              color="red"
              label={t(`${labels}.removePhoto`)}
              isDisabled={isDisabled}
              onPress={onRemove}
            />
          )}
        </Row>
      </Column>
      {progress !== null && (
        <Column gap="xs" align="center">
          <ProgressBar progress={progress} accessibilityLabel={t('profile.form.uploading')} />
          <AppText variant="caption" color="secondary">
            {t('profile.form.uploading')}
          </AppText>
        </Column>
      )}
      {pickerError !== null && <PhotoErrorBanner error={pickerError} />}
    </Column>
  );
}
