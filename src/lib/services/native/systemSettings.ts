import { openSettings } from 'expo-linking';

import type { SystemSettingsService } from '../types';

export const systemSettings: SystemSettingsService = { open: () => openSettings() };
