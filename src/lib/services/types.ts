import type { ComponentType } from 'react';

import type { AudioFileService, MicrophoneService, PlaybackService } from './audioTypes';

export type Unsubscribe = () => void;

export interface AppConfig {
  /** The API's base URL, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
}

export interface KeyValueStore {
  /** Resolves to null only when `key` is absent. A failed read rejects. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The keychain, for small secrets. Keys may hold only letters, digits, ".", "-" and "_". */
export type SecureStoreService = KeyValueStore;

/** Encrypted storage for large values. Operations on one key run in call order. */
export interface StorageService extends KeyValueStore {
  getAllKeys(): Promise<string[]>;
}

export interface IdService {
  createUuid(): string;
}

export interface NetworkService {
  /**
   * Calls `listener` with the current state and on each change. `isOnline` describes the device's
   * connection, so it stays true while only the server is unreachable.
   */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface AuthorizationGrant {
  code: string;
  codeVerifier: string;
  redirectUri: string;
}

export interface SignInService {
  /** Opens the server's sign-in page. Resolves to null when the user cancels. */
  authorize(): Promise<AuthorizationGrant | null>;
}

export interface DatePickerProps {
  /** 'date' keeps the time of day of `value`; 'time' keeps its date. */
  mode: 'date' | 'time';
  value: Date;
  /** The first selectable day. Ignored in 'time' mode. */
  minimumDate?: Date;
  onConfirm(value: Date): void;
  onCancel(): void;
}

export interface DatePickerService {
  /** Open while mounted: unmount it in `onConfirm` and `onCancel`. */
  DatePicker: ComponentType<DatePickerProps>;
}

export interface HapticsService {
  confirm(): void;
  setEnabled(isEnabled: boolean): void;
}

export interface KeepAwakeService {
  /** Keeps the screen on until every activated `tag` is deactivated. */
  activate(tag: string): Promise<void>;
  deactivate(tag: string): Promise<void>;
}

export interface SystemSettingsService {
  /** Opens this app's page in the system settings. */
  open(): Promise<void>;
}

export interface TextFile {
  /** Includes the extension. */
  fileName: string;
  mimeType: string;
  content: string;
}

export interface SharingService {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
}

export type PaperSize = 'letter' | 'a4';

export interface PdfOptions {
  html: string;
  /** Includes the ".pdf" extension. */
  fileName: string;
  paperSize: PaperSize;
}

/** The service sets the page size and margins, so `html` needs no `@page` rule. */
export interface PrintingService {
  /** Resolves when the user cancels, too. */
  printHtml(html: string, paperSize: PaperSize): Promise<void>;
  sharePdf(options: PdfOptions): Promise<void>;
}

export interface PickedFile {
  name: string;
  base64: string;
}

export interface DocumentService {
  /** Resolves to null when the user cancels. Rejects with FileTooLargeError above 1 MB. */
  pickTextFile(): Promise<PickedFile | null>;
}

export interface CalendarEvent {
  title: string;
  startsAt: Date;
  endsAt: Date;
  location: string;
}

export interface CalendarService {
  /**
   * Opens the system's event form. Resolves to false when the event is known not to be saved;
   * Android does not report the outcome, so it resolves to true there.
   */
  addEvent(event: CalendarEvent): Promise<boolean>;
}

export interface Reminder {
  id: string;
  title: string;
  body: string;
  fireAt: Date;
  /** The deep link that `subscribeToOpen` reports when the user taps the notification. */
  url: string;
}

export interface NotificationService {
  requestPermission(): Promise<boolean>;
  /** Cancels every scheduled reminder, then schedules the earliest 64 future ones. */
  replaceScheduled(reminders: Reminder[]): Promise<void>;
  /** Shows a notification at once, if the user allows them. */
  show(notification: Omit<Reminder, 'fireAt'>): Promise<void>;
  /** Reports each tapped notification once, including the one that launched the app. */
  subscribeToOpen(listener: (url: string) => void): Unsubscribe;
}

export interface DeviceLockService {
  /** Resolves to true when the device has a passcode or enrolled biometrics. */
  isAvailable(): Promise<boolean>;
  authenticate(promptMessage: string): Promise<boolean>;
  /** On Android this also blocks screenshots. */
  setAppSwitcherHidden(isHidden: boolean): Promise<void>;
}

/** Neither method throws. */
export interface CrashReporterService {
  start(): void;
  reportError(error: unknown): void;
}

export interface SplashScreenService {
  /** The splash screen stays until this is called. */
  hide(): void;
}

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface Services {
  config: AppConfig;
  secureStore: SecureStoreService;
  storage: StorageService;
  ids: IdService;
  network: NetworkService;
  signIn: SignInService;
  datePicker: DatePickerService;
  haptics: HapticsService;
  keepAwake: KeepAwakeService;
  systemSettings: SystemSettingsService;
  sharing: SharingService;
  printing: PrintingService;
  documents: DocumentService;
  calendar: CalendarService;
  notifications: NotificationService;
  deviceLock: DeviceLockService;
  crashReporter: CrashReporterService;
  splashScreen: SplashScreenService;
  microphone: MicrophoneService;
  audioFiles: AudioFileService;
  playback: PlaybackService;
}
