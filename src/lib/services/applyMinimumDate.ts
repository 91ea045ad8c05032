import dayjs from 'dayjs';

import type { DatePickerProps } from './types';

type DatePickerRange = Pick<DatePickerProps, 'mode' | 'value' | 'minimumDate'>;

/**
 * Returns the value and minimum to open a picker with. `minimumDate` limits only the day, so that
 * a picker never changes the time of day to satisfy it.
 */
export function applyMinimumDate({
  mode,
  value,
  minimumDate,
}: DatePickerRange): Omit<DatePickerRange, 'mode'> {
  if (mode === 'time' || !minimumDate) {
    return { value };
  }
  const firstDay = dayjs(minimumDate).startOf('day');
  return {
    value: firstDay.isAfter(value)
      ? firstDay.hour(value.getHours()).minute(value.getMinutes()).toDate()
      : value,
    minimumDate: firstDay.toDate(),
  };
}
