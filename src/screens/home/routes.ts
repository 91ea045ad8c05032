import type { RouteDefinition } from '../../navigation/types';
import { HomeScreen } from './HomeScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Home: undefined;
  }
}

export const homeRoutes: RouteDefinition[] = [
  { name: 'Home', component: HomeScreen, titleKey: 'common.tabs.meetings', path: '' },
];
