import { getBackoffMs } from '@garaa/domain/common/async';
import type { MediaSize } from '@garaa/domain/media/media';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';

interface MediaImageProps extends Pick<ImageProps, 'style' | 'contentFit' | 'onError' | 'onLoad'> {
  mediaKey: string;
  size?: MediaSize;
  /** Empty for a decorative image. */
  accessibilityLabel: string;
}

/** Repeats a failed download, with back-off, for as long as it is mounted. */
export function MediaImage({
  mediaKey,
  size,
  style,
  onError,
  ...imageProps
}: MediaImageProps): ReactElement {
  const { mediaStore } = useServices();
  const { colors } = useTheme();
  const [attemptCount, setAttemptCount] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) return;
    const timer = setTimeout(() => {
      setHasFailed(false);
      setAttemptCount(attemptCount + 1);
    }, getBackoffMs(attemptCount));
    return () => clearTimeout(timer);
  }, [hasFailed, attemptCount]);

  return (
    <Image
      key={attemptCount}
      {...imageProps}
      accessible={imageProps.accessibilityLabel !== ''}
      source={{ uri: mediaStore.urlFor(mediaKey, size) }}
      recyclingKey={mediaKey}
      onError={(event) => {
        setHasFailed(true);
        onError?.(event);
      }}
      style={[{ backgroundColor: colors.muted }, style]}
    />
  );
}
