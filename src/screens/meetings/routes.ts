import type { RouteDefinition } from '../../navigation/types';

declare module '../../navigation/types' {
  interface RouteParams {
    Meeting: { meetingId: string };
    MeetingList: undefined;
    MeetingEditor: { meetingId?: string; seriesId?: string } | undefined;
    SeriesSchedule: { seriesId: string };
  }
}

export const meetingRoutes: RouteDefinition[] = [];
