import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence, signInWithCustomToken } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import { App } from '../../App';
import { createEmulatorToken } from '../../dev/emulators/createEmulatorToken';
import { createFakeServices, type FakeServices } from '../../dev/fakes/createFakeServices';
import { createTestClient } from './createTestClient';

interface RenderAppOptions {
  /** Signed in before the first render. Omit it to start signed out. */
  user?: { id: string };
  /** The deep link that launches the app, without the scheme: `jobs/abc`. */
  link?: string;
  services?: Partial<FakeServices>;
}

export interface RenderedApp extends FakeServices {
  /** Launches the app again with a new Firebase client. AsyncStorage and the fakes are kept. */
  restartApp(options?: { link?: string }): Promise<void>;
}

function launchApp(services: FakeServices, link?: string): void {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link ? `garaa://${link}` : null);
  render(<App services={services} />);
}

/** Renders the real app against the emulators, and returns the fakes that it was given. */
export async function renderApp({
  user,
  link,
  services,
}: RenderAppOptions = {}): Promise<RenderedApp> {
  // Auth stores its session under the app's name, so a restart reuses the name.
  const appName = randomUUID();
  const createClient = () => createTestClient(appName, getReactNativePersistence(AsyncStorage));

  const app: RenderedApp = {
    ...createFakeServices(createClient(), services),
    async restartApp(options = {}) {
      screen.unmount();
      await deleteApp(app.firebase.auth.app);
      app.firebase = createClient();
      launchApp({ ...app }, options.link);
    },
  };
  if (user) await signInWithCustomToken(app.firebase.auth, createEmulatorToken(user.id));
  launchApp({ ...app }, link);
  return app;
}
