// Expo compiles only this file; tsx lets it import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { darkTheme, lightTheme } from './src/theme/themes';

const APPLICATION_ID = 'org.councilbook.app';

const PERMISSION_TEXTS = {
  microphone:
    'Councilbook uses the microphone to record a meeting after you tap Record, and keeps recording if you leave the app.',
  faceId: 'Councilbook uses Face ID to unlock your meetings when you turn on the app lock.',
  calendar: 'Councilbook adds a meeting to your calendar when you ask it to.',
};

/** Libraries or Expo's template declare these, for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_CALENDAR',
  'android.permission.WRITE_CALENDAR',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
];

interface AppConfigOptions {
  apiUrl: string | undefined;
  sentryDsn?: string;
  /** Relative to the Expo project's root. */
  assetsDirectory: string;
}

export function createAppConfig({ apiUrl, sentryDsn, assetsDirectory }: AppConfigOptions): ExpoConfig {
  const plugins: ExpoConfig['plugins'] = [
    [
      'expo-audio',
      {
        microphonePermission: PERMISSION_TEXTS.microphone,
        enableBackgroundRecording: true,
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: PERMISSION_TEXTS.calendar,
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: PERMISSION_TEXTS.calendar,
        remindersPermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: PERMISSION_TEXTS.faceId }],
    ['expo-secure-store', { faceIDPermission: PERMISSION_TEXTS.faceId }],
    [
      'expo-notifications',
      {
        icon: `${assetsDirectory}/notification-icon.png`,
        color: lightTheme.colors.primary,
        enableRemoteNotifications: false,
      },
    ],
    [
      'expo-splash-screen',
      {
        image: `${assetsDirectory}/splash-icon.png`,
        imageWidth: 160,
        backgroundColor: lightTheme.colors.header,
        dark: { backgroundColor: darkTheme.colors.page },
      },
    ],
    'expo-localization',
    '@react-native-community/datetimepicker',
  ];
  if (sentryDsn) {
    // The plugin reads SENTRY_ORG, SENTRY_PROJECT and SENTRY_AUTH_TOKEN to upload source maps.
    plugins.push(['@sentry/react-native/expo', { disableAutoUpload: !process.env.SENTRY_AUTH_TOKEN }]);
  }

  return {
    name: 'Councilbook',
    slug: 'councilbook',
    scheme: 'councilbook',
    version,
    platforms: ['ios', 'android'],
    userInterfaceStyle: 'automatic',
    icon: `${assetsDirectory}/icon.png`,
    ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
    android: {
      package: APPLICATION_ID,
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetsDirectory}/adaptive-icon-monochrome.png`,
        backgroundColor: lightTheme.colors.primary,
      },
    },
    plugins,
    experiments: { reactCompiler: true },
    extra: { apiUrl: apiUrl?.replace(/\/+$/, ''), sentryDsn },
  };
}

export default function createProductionConfig(): ExpoConfig {
  const apiUrl = process.env.API_URL;
  if (!apiUrl && process.env.NODE_ENV === 'production') {
    throw new Error(
      'API_URL is not set. A production build needs it, for example API_URL=https://api.example.org',
    );
  }
  return createAppConfig({ apiUrl, sentryDsn: process.env.SENTRY_DSN, assetsDirectory: './assets' });
}
