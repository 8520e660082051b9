import { APPLICATIONS_ROUTES } from '../screens/applications/routes';
import { CHATS_ROUTES } from '../screens/chats/routes';
import { CONSOLE_ROUTES } from '../screens/console/routes';
import { EXAMS_ROUTES } from '../screens/exams/routes';
import { FEED_ROUTES } from '../screens/feed/routes';
import { JOBS_ROUTES } from '../screens/jobs/routes';
import { LEARN_ROUTES } from '../screens/learn/routes';
import { MODERATION_ROUTES } from '../screens/moderation/routes';
import { NETWORK_ROUTES } from '../screens/network/routes';
import { NOTIFICATIONS_ROUTES } from '../screens/notifications/routes';
import { PROFILE_ROUTES } from '../screens/profile/routes';
import { SETTINGS_ROUTES } from '../screens/settings/routes';
import { defineRoute, type RouteDefinition } from './defineRoute';
import { MainTabs } from './MainTabs';

/** Every screen but the tabs opens above them, and so hides the tab bar. */
export const SIGNED_IN_ROUTES: RouteDefinition[] = [
  defineRoute('Main', '', MainTabs),
  ...APPLICATIONS_ROUTES,
  ...CHATS_ROUTES,
  ...CONSOLE_ROUTES,
  ...EXAMS_ROUTES,
  ...FEED_ROUTES,
  ...JOBS_ROUTES,
  ...LEARN_ROUTES,
  ...MODERATION_ROUTES,
  ...NETWORK_ROUTES,
  ...NOTIFICATIONS_ROUTES,
  ...PROFILE_ROUTES,
  ...SETTINGS_ROUTES,
];
