import { Platform } from 'react-native';
import { createHttpMediaStore } from '../createHttpMediaStore';
import { createFirestorePushService } from '../push/createFirestorePushService';
import type { AppServices } from '../types';
import { AndroidDatePicker } from './AndroidDatePicker';
import { audioFilePicker } from './audioFilePicker';
import { AudioPlayer } from './AudioPlayer';
import type { NativeConfiguration } from './configuration';
import { createConnectivityMonitor } from './createConnectivityMonitor';
import { createCrashReporter } from './createCrashReporter';
import { createFirebase } from './createFirebase';
import { createLocalNotifier } from './createLocalNotifier';
import { createLocationProvider } from './createLocationProvider';
import { fileStore } from './fileStore';
import { IosDatePicker } from './IosDatePicker';
import { pdfExporter } from './pdfExporter';
import { photoPicker } from './photoPicker';
import { systemActions } from './systemActions';
import { createVacancyMap } from './VacancyMap';

export function createNativeServices(configuration: NativeConfiguration): AppServices {
  const { mediaUrl, sentryDsn, mapboxToken } = configuration;
  // First, so that a failure in the remaining set-up is reported.
  const crashReporter = createCrashReporter(sentryDsn);
  const firebase = createFirebase(configuration.firebase);

  return {
    firebase,
    mediaStore: createHttpMediaStore({ auth: firebase.auth, fileStore, mediaUrl }),
    pushService: createFirestorePushService(firebase),
    localNotifier: createLocalNotifier(),
    locationProvider: createLocationProvider(),
    photoPicker,
    audioFilePicker,
    fileStore,
    connectivityMonitor: createConnectivityMonitor(`${mediaUrl}/health`),
    crashReporter,
    pdfExporter,
    systemActions,
    VacancyMap: mapboxToken ? createVacancyMap(mapboxToken) : null,
    AudioPlayer,
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  };
}
