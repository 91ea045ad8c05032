import type { RouteDefinition } from '../../navigation/types';
import { ProcessingScreen } from './ProcessingScreen';
import { RecorderScreen } from './RecorderScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Recorder: { meetingId: string };
    Processing: { meetingId: string };
  }
}

export const recorderRoutes: RouteDefinition[] = [
  {
    name: 'Recorder',
    component: RecorderScreen,
    titleKey: 'recorder.title',
    path: 'meetings/:meetingId/recorder',
  },
  {
    name: 'Processing',
    component: ProcessingScreen,
    titleKey: 'recorder.processing.title',
    path: 'meetings/:meetingId/processing',
  },
];
