import { act, screen, waitFor } from '@testing-library/react-native';

import type { Meeting } from '../../lib/api/meetings';
import type { Member } from '../../lib/api/members';
import type { FakeHandlers, RecordedRequest } from '../../testing/fakeApi';
import { buildSeries, CURRENT_MEMBER_ID } from '../../testing/fixtures';
import { buildAgenda, buildMeeting } from '../../testing/meetingFixtures';
import { renderScreen } from '../../testing/renderScreen';
import { HomeScreen } from './HomeScreen';

function buildFutureMeetings(...overrides: Partial<Meeting>[]) {
  return overrides.map((fields, index) =>
    buildMeeting({
      id: `meeting-${index}`,
      title: `Meeting ${index}`,
      startsAt: `2099-01-1${index}T15:00:00Z`,
      ...fields,
    }),
  );
}

function renderHome(meetings: Meeting[], role: Member['role'] = 'leader', handlers?: FakeHandlers) {
  return renderScreen(HomeScreen, {
    role,
    handlers: {
      'GET /meetings': ({ query }: RecordedRequest) => ({
        items: query.period === 'upcoming' ? meetings : [],
        nextCursor: null,
      }),
      'GET /meetings/{meeting_id}/agenda': buildAgenda(),
      'GET /action-items': { items: [], nextCursor: null },
      ...handlers,
    },
  });
}

async function findMeetingTitles() {
  return (await screen.findAllByText(/^Meeting \d/)).map(({ children }) => children[0]);
}

test.each([
  { role: 'leader', buttonCount: 1 },
  { role: 'member', buttonCount: 0 },
] as const)(
  'an empty Home gives a $role $buttonCount Create meeting buttons',
  async ({ role, buttonCount }) => {
    await renderHome([], role);
    await screen.findByText('No meetings yet');
    expect(screen.queryAllByRole('button', { name: 'Create meeting' })).toHaveLength(buttonCount);
  },
);

test('the next three meetings put a live one first and skip a cancelled one', async () => {
  await renderHome(buildFutureMeetings({}, { status: 'cancelled' }, {}, {}, { status: 'live' }));
  expect(await findMeetingTitles()).toEqual(['Meeting 4', 'Meeting 0', 'Meeting 2']);
});

test('the next agenda of each series is prefetched', async () => {
  const { api } = await renderHome(buildFutureMeetings({}, {}, {}, {}, {}, { seriesId: 'series-other' }));
  await waitFor(() =>
    expect(api.getRequests('GET /meetings/{meeting_id}/agenda').map(({ url }) => url)).toContain(
      '/meetings/meeting-5/agenda',
    ),
  );
});

test('a meeting that ended offline waits for review', async () => {
  const { session } = await renderHome(buildFutureMeetings({ status: 'live' }));
  await screen.findByText('Happening now');
  const request = { path: { meeting_id: 'meeting-0' }, body: { occurredAt: '2099-01-10T16:00:00Z' } };
  await act(async () =>
    session.queue.enqueue({ endpoint: 'POST /meetings/{meeting_id}/end', ...request }, { label: 'End' }),
  );
  expect(await screen.findByRole('button', { name: /Meeting 0.*In review/ })).toBeOnTheScreen();
});

test('a member without meetings has their action items first', async () => {
  await renderHome([], 'member');
  await screen.findByText('No meetings yet');
  expect(screen.getAllByText(/^(My action items|No meetings yet)$/)[0]).toHaveTextContent('My action items');
});

test('an admin is reminded of a leader who is in no series', async () => {
  await renderHome(buildFutureMeetings({}), 'admin', {
    'GET /series': [buildSeries({ memberIds: [CURRENT_MEMBER_ID] })],
  });
  expect(await screen.findByText('Add Maria Santos to a series')).toBeOnTheScreen();
});

test('a leader in no series is told whom to ask, in place of Create meeting', async () => {
  await renderHome([], 'leader', { 'GET /series': [] });
  await screen.findByText(/Ask your admin to add you/);
  expect(screen.queryByRole('button', { name: 'Create meeting' })).toBeNull();
});
