import type { RouteDefinition } from '../../navigation/types';
import { CallingDetailScreen } from './CallingDetailScreen';
import { CallingEditorScreen } from './CallingEditorScreen';
import { CallingListScreen } from './CallingListScreen';
import { PersonHistoryScreen } from './PersonHistoryScreen';
import { PositionScreen } from './PositionScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    CallingList: undefined;
    CallingDetail: { callingId: string };
    CallingEditor: { callingId?: string; unit?: string; position?: string } | undefined;
    CallingPosition: { unit: string; position: string };
    /** Shows the callings of the person who has this one. */
    CallingPerson: { callingId: string };
  }
}

export const callingRoutes: RouteDefinition[] = [
  { name: 'CallingList', component: CallingListScreen, titleKey: 'common.tabs.callings', path: 'callings' },
  {
    name: 'CallingDetail',
    component: CallingDetailScreen,
    titleKey: 'callings.detail.title',
    path: 'callings/:callingId',
  },
  {
    name: 'CallingEditor',
    component: CallingEditorScreen,
    titleKey: 'callings.editor.newTitle',
    path: 'calling-editor',
  },
  {
    name: 'CallingPosition',
    component: PositionScreen,
    titleKey: 'callings.position.title',
    path: 'position',
  },
  {
    name: 'CallingPerson',
    component: PersonHistoryScreen,
    titleKey: 'callings.person.title',
    path: 'callings/:callingId/person',
  },
];
