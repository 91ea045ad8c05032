import { actionRoutes } from '../screens/actions/routes';
import { agendaRoutes } from '../screens/agenda/routes';
import { archiveRoutes } from '../screens/archive/routes';
import { callingRoutes } from '../screens/callings/routes';
import { homeRoutes } from '../screens/home/routes';
import { meetingRoutes } from '../screens/meetings/routes';
import { recorderRoutes } from '../screens/recorder/routes';
import { reviewRoutes } from '../screens/review/routes';
import { sacramentRoutes } from '../screens/sacrament/routes';
import { searchRoutes } from '../screens/search/routes';
import { settingsRoutes } from '../screens/settings/routes';
import type { RouteDefinition } from './types';

/** `routes` are the screens whose deep links open in the tab. */
export const TABS = [
  {
    name: 'meetings',
    icon: 'calendar',
    rootRoute: 'Home',
    routes: [
      ...homeRoutes,
      ...meetingRoutes,
      ...agendaRoutes,
      ...recorderRoutes,
      ...reviewRoutes,
      ...archiveRoutes,
      ...sacramentRoutes,
    ],
  },
  { name: 'actions', icon: 'checkmark-circle', rootRoute: 'ActionList', routes: actionRoutes },
  { name: 'callings', icon: 'people', rootRoute: 'CallingList', routes: callingRoutes },
  { name: 'search', icon: 'search', rootRoute: 'Search', routes: searchRoutes },
  { name: 'settings', icon: 'settings', rootRoute: 'Settings', routes: settingsRoutes },
] as const;

export const ALL_ROUTES: RouteDefinition[] = TABS.flatMap((tab) => [...tab.routes]);
