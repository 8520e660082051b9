import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUnreadNotificationCount } from '../queries/notifications/notifications';
import { IconButton, type IconButtonVariant } from './IconButton';

/** The header's bell, with the unread count. */
export function NotificationsButton({
  variant = 'onGradient',
}: {
  variant?: IconButtonVariant;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      isRound
      icon="bell-outline"
      variant={variant}
      badgeCount={useUnreadNotificationCount()}
      accessibilityLabel={t('notifications.open')}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
