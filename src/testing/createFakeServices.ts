import { createElement } from 'react';
import { View } from 'react-native';

import type {
  AuthorizationGrant,
  CalendarEvent,
  DatePickerProps,
  PaperSize,
  PdfOptions,
  PickedFile,
  Reminder,
  Services,
  TextFile,
} from '../lib/services/types';
import { createFakeAudioServices } from './createFakeAudioServices';

let uuidCount = 0;

function createSequentialUuid() {
  uuidCount += 1;
  return `00000000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
}

function createFakeStore() {
  const values = new Map<string, string>();
  return {
    getItem: jest.fn(async (key: string) => values.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => {
      values.set(key, value);
    }),
    removeItem: jest.fn(async (key: string) => {
      values.delete(key);
    }),
    getAllKeys: jest.fn(async () => [...values.keys()]),
  };
}

function createFakeNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      listener(isOnline);
      return () => void listeners.delete(listener);
    },
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

function createFakeNotifications() {
  const listeners = new Set<(url: string) => void>();
  return {
    requestPermission: jest.fn(async () => true),
    replaceScheduled: jest.fn(async (_reminders: Reminder[]) => {}),
    show: jest.fn(async (_notification: Omit<Reminder, 'fireAt'>) => {}),
    subscribeToOpen(listener: (url: string) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    /** Simulates a tap on a notification that links to `url`. */
    emitOpen(url: string) {
      listeners.forEach((listener) => listener(url));
    },
  };
}

/** Pick a date with `fireEvent(screen.getByTestId('date-picker'), 'confirm', date)`. */
function FakeDatePicker(props: DatePickerProps) {
  return createElement(View, { testID: 'date-picker', ...props });
}

/** Creates in-memory services for a device that is online and grants every permission. */
export function createFakeServices() {
  return {
    config: { apiUrl: 'http://api.test', appVersion: '1.0.0' },
    secureStore: createFakeStore(),
    storage: createFakeStore(),
    ids: { createUuid: jest.fn(createSequentialUuid) },
    network: createFakeNetwork(),
    signIn: {
      authorize: jest.fn(async (): Promise<AuthorizationGrant | null> => ({
        code: 'test-code',
        codeVerifier: 'test-code-verifier',
        redirectUri: 'councilbook://auth',
      })),
    },
    datePicker: { DatePicker: FakeDatePicker },
    haptics: { confirm: jest.fn(), setEnabled: jest.fn((_isEnabled: boolean) => {}) },
    keepAwake: {
      activate: jest.fn(async (_tag: string) => {}),
      deactivate: jest.fn(async (_tag: string) => {}),
    },
    systemSettings: { open: jest.fn(async () => {}) },
    sharing: {
      shareText: jest.fn(async (_text: string) => {}),
      shareFile: jest.fn(async (_file: TextFile) => {}),
    },
    printing: {
      printHtml: jest.fn(async (_html: string, _paperSize: PaperSize) => {}),
      sharePdf: jest.fn(async (_options: PdfOptions) => {}),
    },
    documents: { pickTextFile: jest.fn(async (): Promise<PickedFile | null> => null) },
    calendar: { addEvent: jest.fn(async (_event: CalendarEvent) => true) },
    notifications: createFakeNotifications(),
    deviceLock: {
      isAvailable: jest.fn(async (): Promise<boolean> => true),
      authenticate: jest.fn(async (_promptMessage: string): Promise<boolean> => true),
      setAppSwitcherHidden: jest.fn(async (_isHidden: boolean) => {}),
    },
    crashReporter: { start: jest.fn(), reportError: jest.fn((_error: unknown) => {}) },
    splashScreen: { hide: jest.fn() },
    ...createFakeAudioServices(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
