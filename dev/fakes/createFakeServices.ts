import type { FirebaseHandles } from '../../src/api/core/firebase';
import type { AppServices } from '../../src/services/types';
import { FakeAudioFilePicker } from './FakeAudioFilePicker';
import { FakeAudioPlayer } from './FakeAudioPlayer';
import { FakeConnectivityMonitor } from './FakeConnectivityMonitor';
import { FakeCrashReporter } from './FakeCrashReporter';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeFileStore } from './FakeFileStore';
import { FakeLocalNotifier } from './FakeLocalNotifier';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakeMediaStore } from './FakeMediaStore';
import { FakePdfExporter } from './FakePdfExporter';
import { FakePhotoPicker } from './FakePhotoPicker';
import { FakePushService } from './FakePushService';
import { FakeSystemActions } from './FakeSystemActions';
import { FakeVacancyMap } from './FakeVacancyMap';

export interface FakeServices extends AppServices {
  mediaStore: FakeMediaStore;
  pushService: FakePushService;
  localNotifier: FakeLocalNotifier;
  locationProvider: FakeLocationProvider;
  photoPicker: FakePhotoPicker;
  audioFilePicker: FakeAudioFilePicker;
  fileStore: FakeFileStore;
  connectivityMonitor: FakeConnectivityMonitor;
  crashReporter: FakeCrashReporter;
  pdfExporter: FakePdfExporter;
  systemActions: FakeSystemActions;
}

export function createFakeServices(
  firebase: FirebaseHandles,
  overrides: Partial<FakeServices> = {},
): FakeServices {
  return {
    firebase,
    mediaStore: new FakeMediaStore(),
    pushService: new FakePushService(),
    localNotifier: new FakeLocalNotifier(),
    locationProvider: new FakeLocationProvider(),
    photoPicker: new FakePhotoPicker(),
    audioFilePicker: new FakeAudioFilePicker(),
    fileStore: new FakeFileStore(),
    connectivityMonitor: new FakeConnectivityMonitor(),
    crashReporter: new FakeCrashReporter(),
    pdfExporter: new FakePdfExporter(),
    systemActions: new FakeSystemActions(),
    VacancyMap: FakeVacancyMap,
    AudioPlayer: FakeAudioPlayer,
    DatePicker: FakeDatePicker,
    ...overrides,
  };
}
