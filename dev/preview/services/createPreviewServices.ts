import { FUNCTIONS_REGION } from '@garaa/domain/common/callable';
import { initializeApp } from 'firebase/app';
import { browserSessionPersistence, initializeAuth } from 'firebase/auth';
import { initializeFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseHandles } from '../../../src/api/core/firebase';
import { createHttpMediaStore } from '../../../src/services/createHttpMediaStore';
import { createFirestorePushService } from '../../../src/services/push/createFirestorePushService';
import type { AppServices } from '../../../src/services/types';
import { EMULATOR_FIREBASE_OPTIONS, MEDIA_URL } from '../../emulators/addresses';
import { connectEmulators } from '../../emulators/connectEmulators';
import { SvgVacancyMap } from '../map/SvgVacancyMap';
import { BrowserAudioPlayer } from './BrowserAudioPlayer';
import { BrowserDatePicker } from './BrowserDatePicker';
import { bindBrowserStateToSwitch, connectivityMonitor } from './connectivity';
import { audioFilePicker, fileStore, photoPicker } from './filePickers';
import { pdfExporter } from './pdfExporter';
import { createLocalNotifier, locationProvider, systemActions } from './system';

function createEmulatedFirebase(): FirebaseHandles {
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS);
  return connectEmulators({
    // A session per tab lets two users run side by side.
    auth: initializeAuth(app, { persistence: browserSessionPersistence }),
    firestore: initializeFirestore(app, {}),
    functions: getFunctions(app, FUNCTIONS_REGION),
  });
}

export function createPreviewServices(): AppServices {
  bindBrowserStateToSwitch();
  const firebase = createEmulatedFirebase();
  return {
    firebase,
    mediaStore: createHttpMediaStore({ auth: firebase.auth, fileStore, mediaUrl: MEDIA_URL }),
    pushService: createFirestorePushService(firebase),
    localNotifier: createLocalNotifier(),
    locationProvider,
    photoPicker,
    audioFilePicker,
    fileStore,
    connectivityMonitor,
    crashReporter: { reportError: (error) => console.error(error) },
    pdfExporter,
    systemActions,
    VacancyMap: SvgVacancyMap,
    AudioPlayer: BrowserAudioPlayer,
    DatePicker: BrowserDatePicker,
  };
}
