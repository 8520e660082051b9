import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ToastHost } from './src/components/ToastHost';
import { ServicesContext } from './src/context/ServicesContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { i18n } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import { handleCrash } from './src/queries/core/handleCrash';
import { useDeviceState } from './src/queries/core/useDeviceState';
import { CrashScreen } from './src/screens/settings/CrashScreen';
import type { AppServices } from './src/services/types';

export function App({ services }: { services: AppServices }): ReactElement {
  useDeviceState(services);
  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <ErrorBoundary
                  FallbackComponent={CrashScreen}
                  onError={(error) => void handleCrash(services, error)}
                >
                  <RootNavigator />
                </ErrorBoundary>
                <ToastHost />
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </ServicesContext>
  );
}
