import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';
import type { AppServices } from '../types';
import { registerPushTask } from './registerPushTask';

/** Registers the root component and the background task. Call while the entry module loads. */
export function registerApp(
  App: ComponentType<{ services: AppServices }>,
  services: AppServices,
): void {
  // The app hides the splash screen once it has restored the session.
  void SplashScreen.preventAutoHideAsync();
  registerPushTask(services);
  registerRootComponent(() => <App services={services} />);
}
