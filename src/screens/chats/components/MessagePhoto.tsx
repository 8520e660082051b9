import type { ThreadItem } from '@garaa/domain/chats/thread';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { MediaImage } from '../../../components/MediaImage';
import { ProgressRing } from '../../../components/ProgressRing';
import { useServices } from '../../../context/ServicesContext';
import { createStyles } from '../../../theme/createStyles';

const MAX_WIDTH = 228;
const MAX_HEIGHT = 300;

export function MessagePhoto({ item }: { item: ThreadItem }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fileStore } = useServices();
  const { photoKey, localPhoto, status, uploadProgress } = item;
  const aspectRatio = item.photoAspectRatio ?? 1;
  const width = Math.min(MAX_WIDTH, MAX_HEIGHT * aspectRatio);

  return (
    <View style={[styles.frame, { width, height: width / aspectRatio }]}>
      {photoKey && (
        <MediaImage
          mediaKey={photoKey}
          size="thumbnail"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
      {localPhoto && (
        <Image source={{ uri: fileStore.getUri(localPhoto) }} style={StyleSheet.absoluteFill} />
      )}
      {status === 'sending' && (
        <View style={styles.progress}>
          <ProgressRing
            size={40}
            progress={uploadProgress}
            accessibilityLabel={t('chats.message.uploading')}
          >
            <Icon name="arrow-up" size={18} color="primary" />
          </ProgressRing>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.muted },
  progress: { padding: spacing.xs, borderRadius: radii.full, backgroundColor: colors.card },
}));
