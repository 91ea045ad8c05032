import type { RouteDefinition } from '../../navigation/types';
import { HymnListScreen } from './HymnListScreen';
import { PlannerScreen } from './PlannerScreen';
import { ProgrammeOrderScreen } from './ProgrammeOrderScreen';
import { ProgrammeScreen } from './ProgrammeScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    SacramentPlanner: undefined;
    Programme: { meetingId: string };
    ProgrammeOrder: { meetingId: string };
    HymnList: undefined;
  }
}

export const sacramentRoutes: RouteDefinition[] = [
  {
    name: 'SacramentPlanner',
    component: PlannerScreen,
    titleKey: 'sacrament.planner.title',
    path: 'planner',
  },
  {
    name: 'Programme',
    component: ProgrammeScreen,
    titleKey: 'sacrament.programme.title',
    path: 'programmes/:meetingId',
  },
  {
    name: 'ProgrammeOrder',
    component: ProgrammeOrderScreen,
    titleKey: 'sacrament.programme.order',
    path: 'programmes/:meetingId/order',
  },
  { name: 'HymnList', component: HymnListScreen, titleKey: 'sacrament.hymns.title', path: 'hymns' },
];
