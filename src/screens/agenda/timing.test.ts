import { buildAgenda, buildAgendaItem } from '../../testing/meetingFixtures';
import { getNextItem, getPace } from './timing';

/** Three ten-minute items, planned from 14:30, with the second one current. */
function buildLiveAgenda(startedAt: string, currentItemStartedAt: string) {
  return buildAgenda({ status: 'live', currentItemId: 'b', startedAt, currentItemStartedAt }, [
    buildAgendaItem({ id: 'a', done: true }),
    buildAgendaItem({ id: 'b' }),
    buildAgendaItem({ id: 'c' }),
  ]);
}

test.each([
  { name: 'an item finished early', start: '14:30', itemStart: '14:36', now: '14:40', expectedDelay: -4 },
  { name: 'an item running over', start: '14:30', itemStart: '14:40', now: '14:53', expectedDelay: 3 },
  { name: 'a late start', start: '14:35', itemStart: '14:45', now: '14:46', expectedDelay: 5 },
  { name: 'a start hours later', start: '18:00', itemStart: '18:10', now: '18:11', expectedDelay: 0 },
])('the delay after $name is $expectedDelay minutes', ({ start, itemStart, now, expectedDelay }) => {
  const toInstant = (time: string) => `2027-01-17T${time}:00Z`;
  const agenda = buildLiveAgenda(toInstant(start), toInstant(itemStart));
  expect(getPace(agenda, Date.parse(toInstant(now))).delayMinutes).toBe(expectedDelay);
});

test('a skipped item comes up after the last one', () => {
  const agenda = buildAgenda({ currentItemId: 'b' }, [
    buildAgendaItem({ id: 'a' }),
    buildAgendaItem({ id: 'b' }),
  ]);
  expect(getNextItem(agenda)?.id).toBe('a');
});
