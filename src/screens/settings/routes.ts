import type { RouteDefinition } from '../../navigation/types';
import { SettingsScreen } from './SettingsScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Settings: undefined;
    Members: undefined;
    Invites: undefined;
    SeriesEditor: { seriesId?: string } | undefined;
  }
}

export const settingsRoutes: RouteDefinition[] = [
  { name: 'Settings', component: SettingsScreen, titleKey: 'common.tabs.settings', path: 'settings' },
];
