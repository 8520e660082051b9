import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { ConfirmProvider } from '../components/ConfirmProvider';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { createNavigationTheme } from '../theme/navigationTheme';
import { RootStack, type RouteDefinition } from './defineRoute';
import { createLinking } from './linking';

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26 a swipe anywhere goes back, which would take the drags that turn a page or seek.
  fullScreenGestureEnabled: false,
};

/** One stack of `routes`, which starts at the first. */
export function AppNavigator({ routes }: { routes: RouteDefinition[] }): ReactElement {
  const theme = useTheme();
  const { systemActions } = useServices();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const linking = useMemo(() => createLinking(routes), [routes]);

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      onReady={() => systemActions.hideSplashScreen()}
    >
      <ConfirmProvider>
        <BottomSheetModalProvider>
          <RootStack.Navigator screenOptions={SCREEN_OPTIONS}>
            {routes.map((route) => route.element)}
          </RootStack.Navigator>
        </BottomSheetModalProvider>
      </ConfirmProvider>
    </NavigationContainer>
  );
}
