import { mediaKeySchema } from '@garaa/domain/media/media';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Zoom from 'react-native-zoom-reanimated';
import { BackButton } from '../../components/BackButton';
import { ErrorState } from '../../components/ErrorState';
import { LightStatusBar } from '../../components/LightStatusBar';
import { MediaImage } from '../../components/MediaImage';
import { Screen } from '../../components/Screen';
import { useTheme } from '../../context/ThemeContext';
import type { RouteProps } from '../../navigation/types';
import { createStyles } from '../../theme/createStyles';

const MAX_SCALE = 4;

export function PhotoViewerScreen({ route }: RouteProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const { colors, spacing } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [aspectRatio, setAspectRatio] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);
  const mediaKey = mediaKeySchema.safeParse(route.params.mediaKey).data;

  if (!mediaKey || hasFailed) {
    return (
      <Screen title={t('chats.message.photo')} backIcon="close">
        <ErrorState
          code={mediaKey ? 'unavailable' : 'not_found'}
          onRetry={() => setHasFailed(false)}
        />
      </Screen>
    );
  }

  // Sized to the photo, so that panning stops at its edges.
  const height = Math.min(window.height, aspectRatio ? window.width / aspectRatio : window.height);
  const width = aspectRatio ? height * aspectRatio : window.width;

  return (
    <View style={styles.page}>
      <LightStatusBar />
      {aspectRatio === undefined && (
        <ActivityIndicator
          accessible
          accessibilityLabel={t('common.loading')}
          color={colors.onPrimary}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Zoom maxScale={MAX_SCALE}>
        <MediaImage
          mediaKey={mediaKey}
          contentFit="contain"
          accessibilityLabel={t('chats.photoViewer.label')}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          onError={() => setHasFailed(true)}
          style={{ width, height, backgroundColor: colors.transparent }}
        />
      </Zoom>
      <View style={[styles.close, { top: top + spacing.sm }]}>
        <BackButton icon="close" variant="onGradient" />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  page: { flex: 1, backgroundColor: colors.photoBackdrop },
  // The backdrop keeps the button visible over a light photo.
  close: {
    position: 'absolute',
    left: sizes.gutter,
    borderRadius: radii.control,
    backgroundColor: colors.backdrop,
  },
}));
