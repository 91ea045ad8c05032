import type { RouteDefinition } from '../../navigation/types';

declare module '../../navigation/types' {
  interface RouteParams {
    MeetingDetail: { meetingId: string };
    Transcript: { meetingId: string; recordingId?: string; startSec?: number };
  }
}

export const archiveRoutes: RouteDefinition[] = [];
