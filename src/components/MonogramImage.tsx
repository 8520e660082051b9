import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { selectTone } from '../theme/seededColors';
import { IconTile } from './IconTile';
import { MediaImage } from './MediaImage';

export interface NamedImageProps {
  name: string;
  mediaKey?: string | null;
  size?: number;
}

interface MonogramImageProps extends NamedImageProps {
  monogram: string;
  isRound?: boolean;
}

/** A photo over its monogram, which stays visible while the photo loads or if it fails. */
export function MonogramImage({
  name,
  mediaKey,
  size = 44,
  monogram,
  isRound,
}: MonogramImageProps): ReactElement {
  const { colors } = useTheme();
  const photo = !!mediaKey && (
    <MediaImage
      mediaKey={mediaKey}
      size="thumbnail"
      accessibilityLabel=""
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.transparent }]}
    />
  );
  return (
    <IconTile
      aria-hidden
      text={monogram}
      tone={selectTone(name)}
      size={size}
      isRound={isRound}
      overlay={photo}
    />
  );
}
