import type { Calling } from '../lib/callings/steps';
import type { Part, PartKind, Programme } from '../lib/sacrament/programme';
import type { FakeHandlers } from './fakeApi';
import { buildSeries } from './fixtures';
import { buildAgenda, MEETING_ID } from './meetingFixtures';

/** A sustained calling. */
export function buildCalling(overrides: Partial<Calling> = {}): Calling {
  return {
    id: 'calling-1',
    orgId: 'org-1',
    unit: 'Primary',
    position: 'Primary Teacher',
    memberId: null,
    memberName: 'Laura Chen',
    status: 'sustained',
    changedAt: '2020-01-05T18:00:00Z',
    proposedAt: null,
    approvedAt: null,
    extendedAt: '2020-01-01',
    sustainedAt: '2020-01-05',
    setApartAt: null,
    releasedAt: null,
    declinedAt: null,
    withdrawnAt: null,
    sustainedMeetingId: null,
    releasedMeetingId: null,
    plannedReleaseDate: null,
    ...overrides,
  };
}

export function buildExtendedCalling(overrides: Partial<Calling> = {}): Calling {
  return buildCalling({
    id: 'calling-2',
    memberName: 'Grace Kim',
    status: 'extended',
    sustainedAt: null,
    ...overrides,
  });
}

export function buildPart(kind: PartKind | null, overrides: Partial<Part> = {}): Part {
  return {
    id: `part-${kind}`,
    kind,
    sundayKind: kind === 'speaker' ? 'regular' : null,
    title: '',
    memberId: null,
    invitation: null,
    topic: '',
    hymnNumber: null,
    hymnTitle: '',
    minutes: 5,
    notes: '',
    offRecord: false,
    createdBy: null,
    ...overrides,
  };
}

/** A regular Sunday in the past. */
export function buildProgramme(overrides: Partial<Programme> = {}): Programme {
  const kinds = ['openingHymn', 'invocation', 'wardBusiness', 'speaker', 'closingHymn'] as const;
  return {
    meetingId: MEETING_ID,
    seriesId: 'series-sacrament',
    title: 'Sacrament Meeting',
    startsAt: '2020-03-08T17:00:00Z',
    location: 'Chapel',
    status: 'scheduled',
    kind: 'regular',
    theme: '',
    parts: kinds.map((kind) => buildPart(kind)),
    ...overrides,
  };
}

export function buildCallingHandlers(callings: Calling[]): FakeHandlers {
  return { 'GET /callings': { items: callings, nextCursor: null }, 'GET /positions': [] };
}

export function buildProgrammeHandlers(programme: Programme, callings: Calling[] = []): FakeHandlers {
  return {
    ...buildCallingHandlers(callings),
    'GET /series': [buildSeries({ id: programme.seriesId, name: 'Sacrament Meeting', type: 'sacrament' })],
    'GET /programmes': { items: [programme], nextCursor: null },
    'GET /programmes/{meeting_id}': programme,
    'GET /meetings/{meeting_id}/agenda': buildAgenda(),
    'GET /participation': [],
    'GET /hymns': [],
  };
}
