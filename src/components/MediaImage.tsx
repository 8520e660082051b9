import type { MediaSize } from '@garaa/domain/media/media';
import { Image, type ImageProps } from 'expo-image';
import type { ReactElement } from 'react';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';

interface MediaImageProps extends Pick<ImageProps, 'style' | 'contentFit' | 'onError' | 'onLoad'> {
  mediaKey: string;
  size?: MediaSize;
  /** Empty for a decorative image. */
  accessibilityLabel: string;
}

export function MediaImage({
  mediaKey,
  size,
  style,
  ...imageProps
}: MediaImageProps): ReactElement {
  const { mediaStore } = useServices();
  const { colors } = useTheme();
  return (
    <Image
      {...imageProps}
      accessible={imageProps.accessibilityLabel !== ''}
      source={{ uri: mediaStore.urlFor(mediaKey, size) }}
      recyclingKey={mediaKey}
      style={[{ backgroundColor: colors.muted }, style]}
    />
  );
}
