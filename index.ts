import { App } from './App';
import { parseConfiguration } from './src/services/native/configuration';
import { createNativeServices } from './src/services/native/createNativeServices';
import { registerApp } from './src/services/native/registerApp';

// The bundler inlines only a variable that is written out as `process.env.NAME`.
const configuration = parseConfiguration({
  EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  EXPO_PUBLIC_SENTRY_DSN: process.env.EXPO_PUBLIC_SENTRY_DSN,
  EXPO_PUBLIC_MAPBOX_TOKEN: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
});

registerApp(App, createNativeServices(configuration));
