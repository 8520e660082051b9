import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ApplicationsParamList } from '../screens/applications/routes';
import type { AuthParamList } from '../screens/auth/routes';
import type { ChatsParamList } from '../screens/chats/routes';
import type { ConsoleParamList } from '../screens/console/routes';
import type { ExamsParamList } from '../screens/exams/routes';
import type { FeedParamList } from '../screens/feed/routes';
import type { JobsParamList } from '../screens/jobs/routes';
import type { LearnParamList } from '../screens/learn/routes';
import type { ModerationParamList } from '../screens/moderation/routes';
import type { NetworkParamList } from '../screens/network/routes';
import type { NotificationsParamList } from '../screens/notifications/routes';
import type { ProfileParamList } from '../screens/profile/routes';
import type { SettingsParamList } from '../screens/settings/routes';

export type TabParamList = {
  Feed: undefined;
  /** Applied once: `action` focuses the search field or sorts by distance; `filters` is JSON. */
  Jobs: { action?: 'search' | 'nearest'; filters?: string } | undefined;
  Learn: undefined;
  Console: undefined;
  Network: { section?: 'people' | 'clubs' | 'events' | 'companies' } | undefined;
  Chats: undefined;
};

export type RootParamList = {
  Main: NavigatorScreenParams<TabParamList> | undefined;
} & ApplicationsParamList &
  AuthParamList &
  ChatsParamList &
  ConsoleParamList &
  ExamsParamList &
  FeedParamList &
  JobsParamList &
  LearnParamList &
  ModerationParamList &
  NetworkParamList &
  NotificationsParamList &
  ProfileParamList &
  SettingsParamList;

export type RouteProps<Name extends keyof RootParamList> = NativeStackScreenProps<
  RootParamList,
  Name
>;

export type TabRouteProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RouteProps<'Main'>
>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation()`
    interface RootParamList extends AppParamList {}
  }
}
