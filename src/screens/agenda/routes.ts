import type { RouteDefinition } from '../../navigation/types';

declare module '../../navigation/types' {
  interface RouteParams {
    Agenda: { meetingId: string };
  }
}

export const agendaRoutes: RouteDefinition[] = [];
