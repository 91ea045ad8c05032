import type { Agenda, AgendaItem } from '../lib/api/agenda';
import type { Meeting } from '../lib/api/meetings';
import { CURRENT_MEMBER_ID } from './fixtures';

export const MEETING_ID = 'meeting-1';

export function buildMeeting(overrides: Partial<Meeting> = {}): Meeting {
  return {
    id: MEETING_ID,
    seriesId: 'series-council',
    title: 'Ward Council',
    startsAt: '2027-01-17T14:30:00Z',
    location: 'Council room',
    status: 'scheduled',
    recordingEnabled: false,
    currentItemId: null,
    currentItemStartedAt: null,
    startedAt: null,
    endedAt: null,
    minutesText: null,
    approvedBy: null,
    approvedAt: null,
    reopenedBy: null,
    reopenedAt: null,
    revision: 1,
    ...overrides,
  };
}

export function buildAgendaItem(overrides: Partial<AgendaItem> = {}): AgendaItem {
  return {
    id: 'item-1',
    meetingId: MEETING_ID,
    position: 0,
    title: 'Youth temple trip',
    presenterId: null,
    minutes: 10,
    notes: '',
    done: false,
    offRecord: false,
    origin: 'added',
    createdBy: CURRENT_MEMBER_ID,
    startedAt: null,
    endedAt: null,
    elapsedSec: 0,
    ...overrides,
  };
}

export function buildAgenda(meeting: Partial<Meeting> = {}, items: AgendaItem[] = []): Agenda {
  return { meeting: buildMeeting(meeting), items, attendance: [] };
}
