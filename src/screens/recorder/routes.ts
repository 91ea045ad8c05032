import type { RouteDefinition } from '../../navigation/types';

declare module '../../navigation/types' {
  interface RouteParams {
    Recorder: { meetingId: string };
    Processing: { meetingId: string };
  }
}

export const recorderRoutes: RouteDefinition[] = [];
