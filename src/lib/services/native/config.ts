import Constants from 'expo-constants';

import type { AppConfig } from '../types';

interface BuildConfig extends AppConfig {
  sentryDsn: string | undefined;
}

/** Reads the values that app.config.ts embedded at build time. */
export function readBuildConfig(): BuildConfig {
  const { version, extra } = Constants.expoConfig ?? {};
  if (!extra?.apiUrl) {
    throw new Error('extra.apiUrl is missing from the app config; set API_URL and rebuild');
  }
  if (!version) {
    throw new Error('version is missing from the app config');
  }
  return { apiUrl: extra.apiUrl, appVersion: version, sentryDsn: extra.sentryDsn };
}
