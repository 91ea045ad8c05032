import { buildCalling, buildExtendedCalling } from '../../testing/callingFixtures';
import type { Calling } from './steps';
import { hasUnconfirmedBusiness, listWardBusiness } from './wardBusiness';

function listActions(...callings: Calling[]) {
  return listWardBusiness(callings, 'meeting-1', '2020-03-08').map(({ action, isAnnounced }) => [
    action,
    isAnnounced,
  ]);
}

test('releases come before sustainings', () => {
  expect(listActions(buildExtendedCalling(), buildCalling({ plannedReleaseDate: '2020-03-08' }))).toEqual([
    ['release', false],
    ['sustain', false],
  ]);
});

test('what this meeting announced stays listed', () => {
  expect(listActions(buildCalling({ sustainedMeetingId: 'meeting-1' }))).toEqual([['sustain', true]]);
});

test.each([
  ['a release planned for later', buildCalling({ plannedReleaseDate: '2020-03-09' })],
  ['a calling extended after the meeting', buildExtendedCalling({ extendedAt: '2020-03-09' })],
  ['a declined calling', buildExtendedCalling({ status: 'declined' })],
  ['what another meeting announced', buildCalling({ sustainedMeetingId: 'meeting-2' })],
])('%s is not business', (_, calling) => {
  expect(listActions(calling)).toEqual([]);
});

test.each([
  ['2020-03-07', true],
  ['2020-03-08', false],
])('for a calling extended on %s, a reminder to confirm is %s', (extendedAt, expected) => {
  const callings = [buildExtendedCalling({ extendedAt })];

  expect(hasUnconfirmedBusiness(callings, 'meeting-1', '2020-03-08')).toBe(expected);
});
