import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import type { FirebaseHandles } from '../../src/api/core/firebase';
import { ConfirmProvider } from '../../src/components/ConfirmProvider';
import { ToastHost } from '../../src/components/ToastHost';
import { ServicesContext } from '../../src/context/ServicesContext';
import { ThemeProvider } from '../../src/context/ThemeContext';
import '../../src/i18n';

function refuseFirebase(): never {
  throw new Error('A unit test has no Firebase client. Use renderApp in test/acceptance/.');
}

const UNAVAILABLE_FIREBASE: FirebaseHandles = {
  get auth() {
    return refuseFirebase();
  },
  get firestore() {
    return refuseFirebase();
  },
  get functions() {
    return refuseFirebase();
  },
};

/** The `wrapper` option of `render` and `renderHook`: the app's providers, without an account. */
export function createProviders(overrides: Partial<FakeServices> = {}) {
  const services = createFakeServices(UNAVAILABLE_FIREBASE, overrides);
  // An infinite gcTime schedules no timer, which would keep Jest running.
  const options = { retry: false, gcTime: Infinity };
  const queryClient = new QueryClient({ defaultOptions: { queries: options, mutations: options } });

  function Providers({ children }: PropsWithChildren) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaProvider>
            <ThemeProvider>
              <ConfirmProvider>
                <NavigationContainer>
                  <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                </NavigationContainer>
              </ConfirmProvider>
              <ToastHost />
            </ThemeProvider>
          </SafeAreaProvider>
        </QueryClientProvider>
      </ServicesContext>
    );
  }
  return { wrapper: Providers, services, queryClient };
}

export function renderWithProviders(element: ReactElement, overrides?: Partial<FakeServices>) {
  const { wrapper, services, queryClient } = createProviders(overrides);
  return { ...render(element, { wrapper }), services, queryClient };
}
