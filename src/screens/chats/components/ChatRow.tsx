import type { ChatListItem } from '@garaa/domain/chats/chatList';
import { countCalendarDays, formatTime } from '@garaa/domain/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Column } from '../../../components/Column';
import { CountBadge } from '../../../components/CountBadge';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { i18n } from '../../../i18n';
import { getDisplayName } from '../../../i18n/displayName';
import { joinFacts } from '../../../i18n/joinFacts';
import { formatRelativeDay } from '../../../i18n/relativeTime';
import { STATUS_ICONS } from './statusIcons';

const STATUS_COLORS = {
  sending: 'secondary',
  sent: 'secondary',
  read: 'primary',
  failed: 'red',
} as const;

function formatLastMessageTime(timeMs: number): string {
  const isToday = countCalendarDays(timeMs, Date.now()) === 0;
  return isToday ? formatTime(timeMs) : formatRelativeDay(timeMs);
}

function formatPreview({ isBlocked, previewText, status }: ChatListItem): string {
  if (isBlocked) return i18n.t('chats.list.blockedPreview');
  const text = previewText ?? i18n.t('chats.list.photoPreview');
  return status === null ? text : i18n.t('chats.list.ownPreview', { text });
}

interface ChatRowProps {
  item: ChatListItem;
  onPress: () => void;
}

export function ChatRow({ item, onPress }: ChatRowProps): ReactElement {
  const { t } = useTranslation();
  const { peer, status, unreadCount, isBlocked } = item;
  const name = getDisplayName(peer);
  const title = joinFacts(name, peer.company?.name ?? null);
  const preview = formatPreview(item);
  const time = formatLastMessageTime(item.lastMessageAt);
  const isUnread = unreadCount > 0;

  return (
    <Touchable
      accessibilityLabel={joinFacts(
        title,
        isUnread ? t('chats.list.unreadCount', { count: unreadCount }) : null,
      )}
      accessibilityHint={joinFacts(preview, time, status && t(`chats.status.${status}`))}
      onPress={() => onPress()}
    >
      <Row gap="md" paddingY="md">
        <Avatar name={name} mediaKey={peer.avatarKey} size={52} />
        <Column flex gap="xs">
          <Row>
            <AppText variant="bodyStrong" numberOfLines={1} flex>
              {title}
            </AppText>
            <AppText variant="caption" color={isUnread ? 'primary' : 'secondary'}>
              {time}
            </AppText>
          </Row>
          <Row>
            <AppText variant="small" color={isUnread ? 'text' : 'secondary'} numberOfLines={1} flex>
              {preview}
            </AppText>
            {isBlocked && <Icon name="cancel" size={18} />}
            {!isBlocked && status && (
              <Icon name={STATUS_ICONS[status]} size={18} color={STATUS_COLORS[status]} />
            )}
            <CountBadge count={unreadCount} />
          </Row>
        </Column>
      </Row>
    </Touchable>
  );
}
