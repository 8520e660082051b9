import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { ConfirmProvider } from '../components/ConfirmProvider';
import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { createNavigationTheme } from '../theme/navigationTheme';
import { RootStack, type RouteDefinition } from './defineRoute';
import { createLinking } from './linking';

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
          <RootStack.Navigator screenOptions={{ headerShown: false }}>
            {routes.map((route) => route.element)}
          </RootStack.Navigator>
        </BottomSheetModalProvider>
      </ConfirmProvider>
    </NavigationContainer>
  );
}
