import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../context/CurrentUserContext';
import { useUnreadChatCount } from '../queries/chats/useUnreadChatCount';
import { useSubmitFinishedTests } from '../queries/exams/submissions';
import { usePrefetchVacancyIndex } from '../queries/jobs/vacancyIndex';
import { useLessonCacheEviction } from '../queries/learning/useLessonCacheEviction';
import { ChatsScreen } from '../screens/chats/ChatsScreen';
import { ConsoleScreen } from '../screens/console/ConsoleScreen';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { LearnScreen } from '../screens/learn/LearnScreen';
import { NetworkScreen } from '../screens/network/NetworkScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { TabParamList } from './types';
import { usePushMessages } from './usePushMessages';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <FloatingTabBar {...props} />;
}

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const unreadChatCount = useUnreadChatCount();
  usePushMessages();
  useSubmitFinishedTests();
  usePrefetchVacancyIndex();
  useLessonCacheEviction();

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`navigation.tabs.${route.name}`),
      })}
    >
      <Tabs.Screen name="Feed" component={FeedScreen} />
      <Tabs.Screen name="Jobs" component={JobsScreen} />
      {role === 'employer' ? (
        <Tabs.Screen name="Console" component={ConsoleScreen} />
      ) : (
        <Tabs.Screen name="Learn" component={LearnScreen} />
      )}
      <Tabs.Screen name="Network" component={NetworkScreen} />
      <Tabs.Screen
        name="Chats"
        component={ChatsScreen}
        options={{ tabBarBadge: unreadChatCount }}
      />
    </Tabs.Navigator>
  );
}
