import type { Peer } from '@garaa/domain/chats/conversation';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { IconButton } from '../../../components/IconButton';
import { PhotoErrorBanner } from '../../../components/PhotoErrorBanner';
import { Row } from '../../../components/Row';
import { StickyFooter } from '../../../components/StickyFooter';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { useComposer } from '../../../queries/chats/useComposer';
import { createStyles } from '../../../theme/createStyles';
import { typography } from '../../../theme/typography';

const MAX_INPUT_HEIGHT = 128;

interface ComposerProps {
  peer: Peer;
  vacancyIdToPin: string | null;
  hasPrivacyNotice: boolean;
}

export function Composer({ peer, vacancyIdToPin, hasPrivacyNotice }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const { fileStore } = useServices();
  const composer = useComposer(peer, vacancyIdToPin);
  const { error, photo } = composer;

  const notice = (
    <>
      {hasPrivacyNotice && (
        <Banner icon="lock-outline" message={t('chats.composer.privateNotice')} />
      )}
      {composer.isTooLong && <Banner tone="red" message={t('errors.message_too_long')} />}
      {!!error && <PhotoErrorBanner error={error} />}
      {photo && (
        <Row gap="md">
          <Image source={{ uri: fileStore.getUri(photo) }} style={styles.thumbnail} />
          <AppText variant="label" flex>
            {t('chats.composer.attachedPhoto')}
          </AppText>
          <IconButton
            icon="close"
            accessibilityLabel={t('chats.composer.removePhoto')}
            onPress={composer.removePhoto}
          />
        </Row>
      )}
    </>
  );

  return (
    <StickyFooter notice={notice}>
      <Row flex align="flex-end" gap="xs">
        <IconButton
          icon="image-outline"
          variant="muted"
          isRound
          accessibilityLabel={t('chats.composer.attachPhoto')}
          onPress={() => void composer.pickPhoto()}
        />
        <View style={styles.field}>
          <TextInput
            multiline
            aria-label={t('chats.composer.placeholder')}
            placeholder={t('chats.composer.placeholder')}
            placeholderTextColor={colors.secondary}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            value={composer.text}
            onChangeText={composer.setText}
            style={styles.input}
          />
        </View>
        <IconButton
          icon="send"
          variant="filled"
          isRound
          isDisabled={!composer.canSend}
          accessibilityLabel={t('common.send')}
          onPress={() => void composer.sendDraft()}
        />
      </Row>
    </StickyFooter>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  thumbnail: { width: 56, height: 56, borderRadius: radii.control },
  field: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: sizes.touchTarget / 2,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  input: {
    ...typography.body,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingTop: 10,
    paddingBottom: 10,
    color: colors.text,
  },
}));
