// Expo compiles only this file; tsx lets it import other TypeScript files.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { createAppConfig } from '../app.config';
import { DEV_API_URL } from './apiUrl';

const config: ExpoConfig = {
  ...createAppConfig({ apiUrl: DEV_API_URL, assetsDirectory: '../assets' }),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};

export default config;
