import dayjs from 'dayjs';

import { addDays } from '../dates';
import { getProgrammeDate, type Programme } from './programme';

export interface PlannerDay {
  date: string;
  /** Undefined for a Sunday that has no meeting yet. */
  programme?: Programme;
}

/** Returns the next `weekCount` Sundays from `today`, and any meeting on another day among them. */
export function listPlannerDays(
  programmes: readonly Programme[],
  today: string,
  weekCount: number,
  timeZone: string,
): PlannerDay[] {
  const firstSunday = addDays(today, (7 - dayjs.utc(today).day()) % 7);
  const sundays = Array.from({ length: weekCount }, (_, index) => addDays(firstSunday, 7 * index));
  const endDate = addDays(firstSunday, 7 * (weekCount - 1));
  const plannedDays = programmes
    .map((programme) => ({ date: getProgrammeDate(programme, timeZone), programme }))
    .filter(({ date }) => date >= today && date <= endDate);
  const unplannedDays = sundays
    .filter((sunday) => !plannedDays.some(({ date }) => date === sunday))
    .map((date) => ({ date }));
  return [...plannedDays, ...unplannedDays].sort((first, second) => first.date.localeCompare(second.date));
}

/** The first Sunday of a month is customarily a fast Sunday. */
export function isFirstSunday(date: string): boolean {
  return dayjs.utc(date).date() <= 7;
}
