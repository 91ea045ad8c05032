import type { RouteDefinition } from '../../navigation/types';
import { ActionDetailScreen } from './ActionDetailScreen';
import { ActionEditorScreen } from './ActionEditorScreen';
import { ActionListScreen } from './ActionListScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    ActionList: undefined;
    ActionDetail: { actionItemId: string };
    ActionEditor:
      { actionItemId?: string; meetingId?: string; title?: string; assigneeId?: string } | undefined;
  }
}

export const actionRoutes: RouteDefinition[] = [
  { name: 'ActionList', component: ActionListScreen, titleKey: 'common.tabs.actions', path: 'actions' },
  {
    name: 'ActionEditor',
    component: ActionEditorScreen,
    titleKey: 'actions.editor.newTitle',
    path: 'actions/editor',
  },
  {
    name: 'ActionDetail',
    component: ActionDetailScreen,
    titleKey: 'actions.detail.title',
    path: 'actions/:actionItemId',
  },
];
