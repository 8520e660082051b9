import type { Notification } from '@garaa/domain/notifications/notification';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { PageCursor } from '../../api/core/pages';
import {
  fetchNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  watchUnreadNotificationCount,
} from '../../api/notifications/notifications';
import { useServices } from '../../context/ServicesContext';
import { useAppMutation, type AppMutation } from '../core/useAppMutation';
import { useLiveQuery } from '../core/useLiveQuery';
import { usePagedQuery } from '../core/usePagedQuery';

const INBOX_KEY = ['notifications', 'inbox'];

export function useNotificationsQuery(): UseInfiniteQueryResult<Notification[]> {
  const { firebase } = useServices();
  return usePagedQuery({
    queryKey: INBOX_KEY,
    fetchPage: (cursor: PageCursor | null) => fetchNotifications(firebase, cursor),
    staleTime: 0,
  });
}

export function useUnreadNotificationCount(): number {
  const { firebase } = useServices();
  const { data } = useLiveQuery({
    queryKey: ['notifications', 'unreadCount'],
    createWatch: () => watchUnreadNotificationCount(firebase),
  });
  return data ?? 0;
}

export function useMarkNotificationReadMutation(): AppMutation<string, void> {
  const { firebase } = useServices();
  return useAppMutation({
    mutationFn: (id: string) => markNotificationRead(firebase, id),
    invalidates: [INBOX_KEY],
  });
}

export function useMarkAllNotificationsReadMutation(): AppMutation<void, void> {
  const { firebase } = useServices();
  return useAppMutation({
    mutationFn: () => markAllNotificationsRead(firebase),
    invalidates: [INBOX_KEY],
  });
}
