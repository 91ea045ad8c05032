import type { RecurrenceRule } from '../../lib/api/schedules';
import { listNextDates } from './recurrence';

const weeklyRule: RecurrenceRule = {
  frequency: 'weekly',
  weekday: 0,
  weeksOfMonth: [],
  localTime: '09:00',
  startsOn: '2027-03-01',
  location: '',
  recordingEnabled: false,
};

test.each<[Partial<RecurrenceRule>, string[]]>([
  [{}, ['2027-03-14', '2027-03-21', '2027-03-28']],
  [{ frequency: 'biweekly' }, ['2027-03-21', '2027-04-04', '2027-04-18']],
  [{ frequency: 'monthly', weeksOfMonth: [1, 3] }, ['2027-03-21', '2027-04-04', '2027-04-18']],
  [{ frequency: 'monthly', weeksOfMonth: [-1] }, ['2027-03-28', '2027-04-25', '2027-05-30']],
])('the preview of %j is %j', (fields, expectedDates) => {
  expect(listNextDates({ ...weeklyRule, ...fields }, '2027-03-10')).toEqual(expectedDates);
});
