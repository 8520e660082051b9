// The entry of debug builds, named in MainApplication.kt and AppDelegate.swift.
import { App } from '../../App';
import { createNativeServices } from '../../src/services/native/createNativeServices';
import { registerApp } from '../../src/services/native/registerApp';
import { EMULATOR_FIREBASE_OPTIONS, MEDIA_URL } from '../emulators/addresses';
import { connectEmulators } from '../emulators/connectEmulators';
import { addDevMenuItems } from './addDevMenuItems';

const services = createNativeServices({
  firebase: EMULATOR_FIREBASE_OPTIONS,
  mediaUrl: MEDIA_URL,
  mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
});

connectEmulators(services.firebase);
addDevMenuItems(services.firebase.auth);
registerApp(App, services);
