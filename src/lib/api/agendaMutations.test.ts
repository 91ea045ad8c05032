import { CURRENT_MEMBER_ID } from '../../testing/fixtures';
import { buildAgenda, buildAgendaItem, MEETING_ID } from '../../testing/meetingFixtures';
import type { Agenda } from './agenda';
import { applyAgendaMutation } from './agendaMutations';
import type { Mutation } from './endpoints';

const path = { meeting_id: MEETING_ID };
const agenda = buildAgenda({}, [
  buildAgendaItem({ id: 'a' }),
  buildAgendaItem({ id: 'b' }),
  buildAgendaItem({ id: 'prayer', origin: 'closing' }),
]);
const addition: Mutation = {
  endpoint: 'POST /agenda-items',
  body: { id: 'new', meetingId: MEETING_ID, title: 'Choir' },
};
const liveMutations: Mutation[] = [
  {
    endpoint: 'POST /meetings/{meeting_id}/start',
    path,
    body: { occurredAt: '2027-01-17T14:30:00Z', itemId: 'a' },
  },
  {
    endpoint: 'PUT /meetings/{meeting_id}/current-item',
    path,
    body: { occurredAt: '2027-01-17T14:35:00Z', itemId: 'b', finishedItemId: 'a' },
  },
  {
    endpoint: 'PUT /meetings/{meeting_id}/current-item',
    path,
    body: { occurredAt: '2027-01-17T14:36:00Z', itemId: 'a' },
  },
];

function applyMutations(initialAgenda: Agenda, ...mutations: Mutation[]) {
  return mutations.reduce(
    (current, mutation) => applyAgendaMutation(current, mutation, CURRENT_MEMBER_ID),
    initialAgenda,
  );
}

function listIds({ items }: Agenda) {
  return items.map(({ id }) => id);
}

test('a new item goes before the closing items', () => {
  expect(listIds(applyMutations(agenda, addition))).toEqual(['a', 'b', 'new', 'prayer']);
});

test('an item that the response already has is not added again', () => {
  expect(applyMutations(agenda, addition, addition).items).toHaveLength(4);
});

test('a move after a missing anchor leaves the order to the server', () => {
  const move: Mutation = {
    endpoint: 'POST /agenda-items/{item_id}/move',
    path: { item_id: 'b' },
    body: { afterItemId: 'deleted' },
  };
  expect(listIds(applyMutations(agenda, move))).toEqual(['a', 'b', 'prayer']);
});

test('live changes record each item’s time', () => {
  expect(applyMutations(agenda, ...liveMutations)).toMatchObject({
    meeting: { status: 'live', currentItemId: 'a' },
    items: [{ elapsedSec: 300, done: false }, { elapsedSec: 60 }, { startedAt: null }],
  });
});

test('live changes that the response already has are not counted again', () => {
  const liveAgenda = applyMutations(agenda, ...liveMutations);
  expect(applyMutations(liveAgenda, ...liveMutations)).toEqual(liveAgenda);
});

test('another meeting’s changes are ignored', () => {
  const otherAgenda = buildAgenda({ id: 'meeting-2' });
  expect(applyMutations(otherAgenda, addition, ...liveMutations)).toBe(otherAgenda);
});

test('an approved agenda shows no queued edit', () => {
  const approvedAgenda = buildAgenda({ status: 'approved' });
  expect(applyMutations(approvedAgenda, addition)).toBe(approvedAgenda);
});
