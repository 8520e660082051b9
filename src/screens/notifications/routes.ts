import { defineRoute, type RouteDefinition } from '../../navigation/defineRoute';
import { NotificationsScreen } from './NotificationsScreen';

export type NotificationsParamList = { Notifications: undefined };

export const NOTIFICATIONS_ROUTES: RouteDefinition[] = [
  defineRoute('Notifications', 'notifications', NotificationsScreen),
];
