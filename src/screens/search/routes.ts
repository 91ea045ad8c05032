import type { RouteDefinition } from '../../navigation/types';
import { SearchScreen } from './SearchScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Search: undefined;
  }
}

export const searchRoutes: RouteDefinition[] = [
  { name: 'Search', component: SearchScreen, titleKey: 'common.tabs.search', path: 'search' },
];
