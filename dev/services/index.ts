import { createSignIn } from '../../src/lib/services/native/signIn';
import type { AppConfig, Services } from '../../src/lib/services/types';
import { audioFiles } from './audioFiles';
import { BrowserDatePicker } from './BrowserDatePicker';
import { calendar } from './calendar';
import { documents } from './documents';
import { createLocalStorageStore } from './localStorageStore';
import { microphone } from './microphone';
import { network } from './network';
import { createNotifications } from './notifications';
import { playback } from './playback';
import { printing } from './printing';
import { sharing } from './sharing';

export const AUTH_REDIRECT_PATH = '/auth';

export function createBrowserServices(config: AppConfig): Services {
  return {
    config,
    secureStore: createLocalStorageStore('secure'),
    storage: createLocalStorageStore('storage'),
    ids: { createUuid: () => crypto.randomUUID() },
    network,
    signIn: createSignIn(config.apiUrl, location.origin + AUTH_REDIRECT_PATH),
    datePicker: { DatePicker: BrowserDatePicker },
    sharing,
    printing,
    documents,
    calendar,
    microphone,
    audioFiles,
    playback,
    notifications: createNotifications(),
    systemSettings: { open: async () => window.alert('On a phone, this opens the system settings.') },
    deviceLock: {
      isAvailable: async () => true,
      authenticate: async (promptMessage) => window.confirm(promptMessage),
      setAppSwitcherHidden: async () => {},
    },
    crashReporter: { start() {}, reportError: (error) => console.error(error) },
    // The preview has no equivalent of these.
    haptics: { confirm() {}, setEnabled() {} },
    keepAwake: { activate: async () => {}, deactivate: async () => {} },
    splashScreen: { hide() {} },
  };
}
