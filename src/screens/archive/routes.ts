import type { RouteDefinition } from '../../navigation/types';
import { MinutesScreen } from '../review/MinutesScreen';
import { TranscriptScreen } from './TranscriptScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    MeetingDetail: { meetingId: string };
    Transcript: { meetingId: string; recordingId?: string; startSec?: number };
  }
}

export const archiveRoutes: RouteDefinition[] = [
  {
    name: 'MeetingDetail',
    component: MinutesScreen,
    titleKey: 'archive.title',
    path: 'meetings/:meetingId/minutes',
  },
  {
    name: 'Transcript',
    component: TranscriptScreen,
    titleKey: 'archive.transcript.title',
    path: 'meetings/:meetingId/transcript',
  },
];
