import type { RouteDefinition } from '../../navigation/types';
import { CallingListScreen } from './CallingListScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    CallingList: undefined;
  }
}

export const callingRoutes: RouteDefinition[] = [
  { name: 'CallingList', component: CallingListScreen, titleKey: 'common.tabs.callings', path: 'callings' },
];
