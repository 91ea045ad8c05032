import type { RouteDefinition } from '../../navigation/types';
import { MeetingEditorScreen } from './MeetingEditorScreen';
import { MeetingListScreen } from './MeetingListScreen';
import { MeetingScreen } from './MeetingScreen';
import { SeriesScheduleScreen } from './SeriesScheduleScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Meeting: { meetingId: string };
    MeetingList: undefined;
    MeetingEditor: { meetingId?: string; seriesId?: string } | undefined;
    SeriesSchedule: { seriesId: string };
  }
}

export const meetingRoutes: RouteDefinition[] = [
  { name: 'Meeting', component: MeetingScreen, titleKey: 'meetings.meeting', path: 'meetings/:meetingId' },
  { name: 'MeetingList', component: MeetingListScreen, titleKey: 'meetings.list.title', path: 'meetings' },
  { name: 'MeetingEditor', component: MeetingEditorScreen, titleKey: 'meetings.new', path: 'meeting-editor' },
  {
    name: 'SeriesSchedule',
    component: SeriesScheduleScreen,
    titleKey: 'meetings.schedule.title',
    path: 'series/:seriesId/schedule',
  },
];
