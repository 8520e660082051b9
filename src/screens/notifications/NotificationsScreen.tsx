import type { Notification } from '@garaa/domain/notifications/notification';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { PaginatedList } from '../../components/PaginatedList';
import { Screen } from '../../components/Screen';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useOpenLink } from '../../navigation/useOpenLink';
import { useOpenTab } from '../../navigation/useOpenTab';
import { useIsOnline } from '../../queries/core/useIsOnline';
import {
  useMarkAllNotificationsReadMutation,
  useMarkNotificationReadMutation,
  useNotificationsQuery,
} from '../../queries/notifications/notifications';
import { NotificationRow } from './components/NotificationRow';

export function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useNotificationsQuery();
  const markRead = useMarkNotificationReadMutation();
  const markAllRead = useMarkAllNotificationsReadMutation();
  const isOnline = useIsOnline();
  const openLink = useOpenLink();
  const openTab = useOpenTab();
  const emptyTab = useCurrentUser().role === 'employer' ? 'Console' : 'Jobs';
  const notifications = query.data ?? [];

  function openNotification({ id, isRead, link }: Notification): void {
    if (!isRead && isOnline) markRead.mutate(id);
    openLink(link);
  }

  const markAllButton = notifications.some(({ isRead }) => !isRead) && (
    <IconButton
      icon="check-all"
      variant="outlined"
      accessibilityLabel={t('notifications.markAllRead')}
      isDisabled={markAllRead.isPending}
      onPress={() => markAllRead.mutate()}
    />
  );

  return (
    <Screen title={t('notifications.title')} actions={markAllButton}>
      <PaginatedList
        isGrouped
        query={query}
        items={notifications}
        keyExtractor={({ id }) => id}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.emptyTitle')}
            message={t(`notifications.empty.${emptyTab}.message`)}
            action={{
              label: t(`notifications.empty.${emptyTab}.action`),
              onPress: () => openTab(emptyTab),
            }}
          />
        }
      />
    </Screen>
  );
}
