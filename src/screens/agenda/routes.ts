import type { RouteDefinition } from '../../navigation/types';
import { AgendaScreen } from './AgendaScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Agenda: { meetingId: string };
  }
}

export const agendaRoutes: RouteDefinition[] = [
  { name: 'Agenda', component: AgendaScreen, titleKey: 'agenda.title', path: 'meetings/:meetingId/agenda' },
];
