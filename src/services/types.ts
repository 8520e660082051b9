import type { Coordinates } from '@garaa/domain/common/geo';
import type { LocalFile, LocalPhoto, MediaSize } from '@garaa/domain/media/media';
import type { ComponentType } from 'react';
import type { FirebaseHandles } from '../api/core/firebase';
import type { AudioPlayerProps, DatePickerProps, VacancyMapProps } from './componentTypes';

export type Unsubscribe = () => void;

export interface MediaStore {
  /**
   * Stores `file` and resolves with the key to attach, which the store derives from `key`.
   * Repeating a finished upload resolves with the same key.
   */
  upload(file: LocalFile, key: string, onProgress?: (fraction: number) => void): Promise<string>;
  urlFor(key: string, size?: MediaSize): string;
}

export interface PushMessage {
  id: string;
  title: string;
  body: string;
  /** The deep-link path of the subject, without the scheme: `jobs/abc`. */
  link: string;
}

export interface PushService {
  /** Registers this installation for the signed-in user and resolves with its token. */
  register(): Promise<string>;
  unregister(): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

/** The system's notification tray. */
export interface LocalNotifier {
  requestPermission(): Promise<boolean>;
  show(message: PushMessage): Promise<void>;
  dismissAll(): Promise<void>;
  /** Reports the link of each tapped notification, including the one that launched the app. */
  onOpen(handler: (link: string) => void): Unsubscribe;
}

export type PositionResult =
  | { status: 'available'; coordinates: Coordinates }
  | { status: 'denied' }
  | { status: 'unavailable' };

export interface LocationProvider {
  /** Shows the permission prompt if needed. Never rejects, but may never settle. */
  requestPosition(): Promise<PositionResult>;
}

export interface PhotoPicker {
  /**
   * Resolves with a photo of at most 1,600 px, or null if the user cancels. Rejects with an
   * AppError: `photo_permission_denied`, `photo_too_large` or `photo_unreadable`.
   */
  pickPhoto(): Promise<LocalPhoto | null>;
}

export interface AudioFilePicker {
  /** Resolves with null if the user cancels. Rejects with the AppError `audio_too_large`. */
  pickAudioFile(): Promise<LocalFile | null>;
}

export interface FileStore {
  /** The URI to display: a stored one goes stale when an iOS update moves the app's files. */
  getUri(file: LocalFile): string;
  readBytes(file: LocalFile): Promise<Uint8Array<ArrayBuffer>>;
  /** Copies a picked file to storage that the system does not purge. */
  retain<File extends LocalFile>(file: File): Promise<File>;
  /** Deletes a retained file; a missing file is not an error. */
  release(file: LocalFile): Promise<void>;
  releaseAll(): Promise<void>;
}

export interface ConnectivityMonitor {
  /** Calls `listener` with the current state and then on each change. Unknown counts as online. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface CrashReporter {
  /** Never throws. */
  reportError(error: unknown): void;
}

export interface PdfExporter {
  /** Prints `html` as an A4 PDF and offers it in the share sheet. The Rubik family is available. */
  exportPdf(html: string, fileName: string): Promise<void>;
}

export interface SystemActions {
  shareText(text: string): Promise<void>;
  openSettings(): Promise<void>;
  hideSplashScreen(): void;
  /** Sets the scheme of the parts that the system draws: keyboard, pickers and text menus. */
  setColorScheme(scheme: 'system' | 'light' | 'dark'): void;
}

/** Everything that differs between the phone, the browser preview and the tests. */
export interface AppServices {
  firebase: FirebaseHandles;
  mediaStore: MediaStore;
  pushService: PushService;
  localNotifier: LocalNotifier;
  locationProvider: LocationProvider;
  photoPicker: PhotoPicker;
  audioFilePicker: AudioFilePicker;
  fileStore: FileStore;
  connectivityMonitor: ConnectivityMonitor;
  crashReporter: CrashReporter;
  pdfExporter: PdfExporter;
  systemActions: SystemActions;
  /** Null when no Mapbox token is configured. */
  VacancyMap: ComponentType<VacancyMapProps> | null;
  AudioPlayer: ComponentType<AudioPlayerProps>;
  DatePicker: ComponentType<DatePickerProps>;
}
