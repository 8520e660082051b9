import type { ThreadItem } from '@garaa/domain/chats/thread';
import { formatTime } from '@garaa/domain/common/dates';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { joinFacts } from '../../../i18n/joinFacts';
import { createStyles } from '../../../theme/createStyles';
import { DaySeparator } from './DaySeparator';
import { MessagePhoto } from './MessagePhoto';
import { MessageText } from './MessageText';
import { SendFailure } from './SendFailure';
import { STATUS_ICONS } from './statusIcons';

interface MessageRowProps extends ThreadItem {
  peerName: string;
  onOpenMenu: (item: ThreadItem) => void;
}

// The thread rebuilds every item on each change, so `memo` compares the item's fields as props.
export const MessageRow = memo(function MessageRow({
  peerName,
  onOpenMenu,
  ...item
}: MessageRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { text, photoKey, status, errorCode } = item;
  const isOwn = status !== null;
  const isFailed = status === 'failed';
  const isFilled = isOwn && !isFailed;
  const isPhoto = text === null;
  const time = formatTime(item.sentAt);
  const statusLabel = status && t(`chats.status.${status}`);
  const openMenu = (): void => onOpenMenu(item);
  const bubbleMetaColor = isFailed ? 'red' : 'secondary';
  const metaColor = isFilled || isPhoto ? 'onPrimary' : bubbleMetaColor;

  return (
    <Column gap="xs" paddingY="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      {item.isFirstOfDay && <DaySeparator sentAt={item.sentAt} />}
      <Touchable
        role={photoKey ? 'button' : 'article'}
        accessibilityLabel={joinFacts(
          isOwn ? t('chats.message.own') : peerName,
          text ?? t('chats.message.photo'),
          time,
          statusLabel,
        )}
        accessibilityActions={[{ name: 'longpress', label: t('chats.message.actions') }]}
        onAccessibilityAction={openMenu}
        onLongPress={openMenu}
        onPress={() => photoKey && navigation.navigate('PhotoViewer', { mediaKey: photoKey })}
        style={[
          styles.bubble,
          isOwn ? styles.own : styles.incoming,
          isFailed && styles.failed,
          isPhoto && styles.photo,
        ]}
      >
        {isPhoto ? (
          <MessagePhoto item={item} />
        ) : (
          <MessageText text={text} isFilled={isFilled} onLongPress={openMenu} />
        )}
        <Row gap="xs" justify="flex-end" style={isPhoto && styles.photoMeta}>
          <AppText variant="micro" weight="regular" color={metaColor}>
            {status === 'sending' || isFailed ? statusLabel : time}
          </AppText>
          {status && <Icon name={STATUS_ICONS[status]} size={14} color={metaColor} />}
        </Row>
      </Touchable>
      {errorCode && isFailed && <SendFailure messageId={item.id} errorCode={errorCode} />}
      {errorCode && !isFailed && (
        <AppText role="alert" variant="caption" color="amber" align="right">
          {t('chats.message.interrupted')}
        </AppText>
      )}
    </Column>
  );
});

const TAIL_RADIUS = 4;

const useStyles = createStyles(({ colors, radii, spacing, tones }) => ({
  bubble: {
    maxWidth: '80%',
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  own: {
    borderBottomRightRadius: TAIL_RADIUS,
    borderColor: colors.primaryFill,
    backgroundColor: colors.primaryFill,
  },
  incoming: {
    borderBottomLeftRadius: TAIL_RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  failed: { borderColor: tones.red.background, backgroundColor: tones.red.background },
  photo: { paddingHorizontal: 0, paddingVertical: 0, borderWidth: 0 },
  photoMeta: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.full,
    backgroundColor: colors.backdrop,
  },
}));
