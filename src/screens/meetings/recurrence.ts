import dayjs from 'dayjs';

import type { RecurrenceRule } from '../../lib/api/schedules';
import { addDays, countDays } from '../../lib/dates';

export type Repetition = RecurrenceRule['frequency'] | 'never';
export type WeekOfMonth = RecurrenceRule['weeksOfMonth'][number];

export const REPETITIONS: Repetition[] = ['never', 'weekly', 'biweekly', 'monthly'];
export const WEEKS_OF_MONTH: WeekOfMonth[] = [1, 2, 3, 4, -1];
export const DEFAULT_TIME = '09:00';
const LAST_WEEK = -1;
const PREVIEW_DAY_COUNT = 100;

/** 0 is Sunday. */
export function getWeekday(date: string): number {
  return dayjs.utc(date).day();
}

export function formatWeekday(weekday: number): string {
  return dayjs.utc(0).day(weekday).format('dddd');
}

/** A fifth occurrence of a weekday counts as the last. */
export function getWeekOfMonth(date: string): WeekOfMonth {
  return WEEKS_OF_MONTH[Math.floor((dayjs.utc(date).date() - 1) / 7)] ?? LAST_WEEK;
}

function isOccurrenceDate(rule: RecurrenceRule, date: string): boolean {
  if (getWeekday(date) !== rule.weekday) return false;
  switch (rule.frequency) {
    case 'weekly':
      return true;
    case 'biweekly':
      return Math.floor(countDays(rule.startsOn, date) / 7) % 2 === 0;
    case 'monthly': {
      const isLastWeek = dayjs.utc(addDays(date, 7)).date() <= 7;
      return rule.weeksOfMonth.some(
        (week) => week === getWeekOfMonth(date) || (week === LAST_WEEK && isLastWeek),
      );
    }
  }
}

/** Previews the first three dates from `today` on. The server generates the meetings. */
export function listNextDates(rule: RecurrenceRule, today: string): string[] {
  const firstDate = rule.startsOn > today ? rule.startsOn : today;
  return Array.from({ length: PREVIEW_DAY_COUNT }, (_, offset) => addDays(firstDate, offset))
    .filter((date) => isOccurrenceDate(rule, date))
    .slice(0, 3);
}
