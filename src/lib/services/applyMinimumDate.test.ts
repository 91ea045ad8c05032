import { applyMinimumDate } from './applyMinimumDate';

const minimumDate = new Date(2027, 0, 10, 15, 0);

test('the minimum allows its whole day', () => {
  const value = new Date(2027, 0, 10, 9, 0);

  expect(applyMinimumDate({ mode: 'date', value, minimumDate })).toEqual({
    value,
    minimumDate: new Date(2027, 0, 10),
  });
});

test('an earlier value moves to the first allowed day and keeps its time', () => {
  const { value } = applyMinimumDate({ mode: 'date', value: new Date(2027, 0, 3, 9, 30), minimumDate });

  expect(value).toEqual(new Date(2027, 0, 10, 9, 30));
});

test('time mode has no minimum', () => {
  const value = new Date(2027, 0, 3, 9, 30);

  expect(applyMinimumDate({ mode: 'time', value, minimumDate })).toEqual({ value });
});
