import { formatDuration, formatInstant, fromZonedTime, toZonedTime } from './dates';

test.each([
  ['2027-03-07', '2027-03-07T16:00:00.000Z'],
  ['2027-03-14', '2027-03-14T15:00:00.000Z'],
  ['2027-11-07', '2027-11-07T16:00:00.000Z'],
])('9:00 in Denver on %s is %s', (date, expected) => {
  expect(fromZonedTime(date, '09:00', 'America/Denver')).toBe(expected);
});

test('midnight belongs to the day that it starts', () => {
  expect(toZonedTime('2027-01-10T07:00:00Z', 'America/Denver').format('YYYY-MM-DD HH:mm')).toBe(
    '2027-01-10 00:00',
  );
});

test('an instant is formatted in the given zone', () => {
  expect(formatInstant('2027-01-10T20:00:00Z', 'Pacific/Tongatapu', 'dateTime')).toBe(
    'Mon, Jan 11 · 9:00 AM',
  );
});

test.each([
  [-1, '0:00'],
  [65.9, '1:05'],
  [14_400, '4:00:00'],
])('%d seconds are formatted as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
