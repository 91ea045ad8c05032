import { Platform } from 'react-native';

import type { Services } from '../types';
import { AndroidDatePicker } from './AndroidDatePicker';
import { audioFiles } from './audioFiles';
import { calendar } from './calendar';
import { readBuildConfig } from './config';
import { createCrashReporter } from './crashReporter';
import { deviceLock } from './deviceLock';
import { documents } from './documents';
import { createHaptics } from './haptics';
import { ids } from './ids';
import { IosDatePicker } from './IosDatePicker';
import { keepAwake } from './keepAwake';
import { microphone } from './microphone';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { playback } from './playback';
import { printing } from './printing';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { createSignIn } from './signIn';
import { createSplashScreen } from './splashScreen';
import { createStorage } from './storage';
import { systemSettings } from './systemSettings';
import { deleteStaleTemporaryFiles } from './temporaryFiles';

const { apiUrl, appVersion, sentryDsn } = readBuildConfig();

deleteStaleTemporaryFiles();

export const nativeServices: Services = {
  config: { apiUrl, appVersion },
  secureStore,
  storage: createStorage(secureStore),
  ids,
  network: createNetwork(apiUrl),
  signIn: createSignIn(apiUrl, 'councilbook://auth'),
  datePicker: { DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker },
  haptics: createHaptics(),
  keepAwake,
  systemSettings,
  sharing,
  printing,
  documents,
  calendar,
  notifications: createNotifications(),
  deviceLock,
  crashReporter: createCrashReporter(sentryDsn),
  splashScreen: createSplashScreen(),
  microphone,
  audioFiles,
  playback,
};
