import type { Notification, NotificationKind } from '@garaa/domain/notifications/notification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { getNotificationText } from '../../../i18n/notificationText';
import { formatRelativeTime } from '../../../i18n/relativeTime';
import type { Tone } from '../../../theme/colors';
import { createStyles } from '../../../theme/createStyles';

const TILES_BY_KIND: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  job_alert: { icon: 'briefcase-search-outline', tone: 'blue' },
  application_submitted: { icon: 'file-account-outline', tone: 'blue' },
  application_viewed: { icon: 'eye-outline', tone: 'amber' },
  application_shortlisted: { icon: 'star-outline', tone: 'violet' },
  application_interview: { icon: 'calendar-clock-outline', tone: 'blue' },
  application_offered: { icon: 'party-popper', tone: 'green' },
  application_rejected: { icon: 'email-open-outline', tone: 'neutral' },
  application_withdrawn: { icon: 'undo-variant', tone: 'neutral' },
  cv_viewed: { icon: 'eye-outline', tone: 'amber' },
  connection_requested: { icon: 'account-plus-outline', tone: 'violet' },
  connection_accepted: { icon: 'account-check-outline', tone: 'green' },
  message_text: { icon: 'chat-outline', tone: 'blue' },
  message_photo: { icon: 'image-outline', tone: 'blue' },
  team_joined: { icon: 'account-group-outline', tone: 'green' },
  team_removed: { icon: 'account-minus-outline', tone: 'neutral' },
  ownership_transferred: { icon: 'key-outline', tone: 'amber' },
  company_verified: { icon: 'check-decagram-outline', tone: 'blue' },
  post_commented: { icon: 'comment-outline', tone: 'violet' },
  event_changed: { icon: 'calendar-edit-outline', tone: 'amber' },
  event_cancelled: { icon: 'calendar-remove-outline', tone: 'red' },
  content_removed: { icon: 'shield-alert-outline', tone: 'red' },
  access_granted: { icon: 'lock-open-variant-outline', tone: 'green' },
  access_declined: { icon: 'lock-outline', tone: 'neutral' },
  access_revoked: { icon: 'lock-outline', tone: 'neutral' },
};

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, isRead, createdAt } = notification;
  const { title, body } = getNotificationText(notification);
  const label = [title, body, ...(isRead ? [] : [t('notifications.unread')])].join('. ');

  return (
    <Touchable accessibilityLabel={label} onPress={onPress}>
      <Row gap="md" paddingY="md" align="flex-start">
        <IconTile {...TILES_BY_KIND[kind]} />
        <Column flex gap="xxs">
          <AppText weight={isRead ? 'regular' : 'semiBold'}>{title}</AppText>
          <AppText variant="small" color="secondary" numberOfLines={2}>
            {body}
          </AppText>
          <AppText variant="caption" color={isRead ? 'secondary' : 'primary'}>
            {formatRelativeTime(createdAt)}
          </AppText>
        </Column>
        {!isRead && <View style={styles.unreadDot} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: 5,
    marginTop: 6,
    backgroundColor: colors.primary,
  },
}));
