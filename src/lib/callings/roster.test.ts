import { buildCalling, buildExtendedCalling } from '../../testing/callingFixtures';
import { buildRoster } from './roster';

const TEACHER = { unit: 'Primary', position: 'Primary Teacher' };
const released = buildCalling({ id: 'released', status: 'released', releasedAt: '2021-01-01' });

test.each([
  ['a needed position without a holder', [], true, true],
  ['a position that was never filled', [], null, false],
  ['a position whose holder was released', [released], null, true],
  ['a released position that is not needed', [released], false, false],
  ['a position that still has another holder', [released, buildCalling()], null, false],
  ['a position with only a candidate', [buildExtendedCalling()], null, false],
])('the vacancy of %s', (_, callings, isNeeded, expected) => {
  expect(buildRoster(callings, [{ ...TEACHER, isNeeded }])[0]?.isVacant).toBe(expected);
});

test('a typed position follows the usual ones', () => {
  const roster = buildRoster([buildCalling({ position: 'Greeter' })], [{ ...TEACHER, isNeeded: null }]);
  expect(roster.map(({ position }) => position)).toEqual(['Primary Teacher', 'Greeter']);
});
