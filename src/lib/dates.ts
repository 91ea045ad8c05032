import dayjs, { type Dayjs } from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);
dayjs.extend(relativeTime);

/** The API's calendar date. */
export const DATE_FORMAT = 'YYYY-MM-DD';

export const DISPLAY_FORMATS = {
  time: 'h:mm A',
  shortDate: 'MMM D',
  date: 'MMM D, YYYY',
  weekdayDate: 'dddd, MMMM D',
  fullDate: 'dddd, MMMM D, YYYY',
  dateTime: 'ddd, MMM D · h:mm A',
} as const;

type Instant = string | number | Date;

const formatters = new Map<string, Intl.DateTimeFormat>();

/**
 * Returns the wall clock of `instant` in `timeZone`, for formatting and calendar arithmetic only.
 * dayjs's timezone plugin parses `toLocaleString` output, which Hermes does not guarantee to parse.
 */
export function toZonedTime(instant: Instant, timeZone: string): Dayjs {
  let formatter = formatters.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
    formatters.set(timeZone, formatter);
  }
  const numbers = formatter.format(new Date(instant)).match(/\d+/g) ?? [];
  const [month = 1, day, year = 1970, hour = 0, minute, second] = numbers.map(Number);
  // With `hour12: false`, some engines write midnight as 24.
  return dayjs.utc(Date.UTC(year, month - 1, day, hour % 24, minute, second));
}

/** Returns the ISO instant at which clocks in `timeZone` show `date` (YYYY-MM-DD) and `time` (HH:mm). */
export function fromZonedTime(date: string, time: string, timeZone: string): string {
  const wallClockMs = dayjs.utc(`${date}T${time}`).valueOf();
  const getOffsetMs = (instantMs: number) => toZonedTime(instantMs, timeZone).valueOf() - instantMs;
  // The second pass corrects a first estimate that falls across a daylight saving change.
  const estimateMs = wallClockMs - getOffsetMs(wallClockMs);
  return new Date(wallClockMs - getOffsetMs(estimateMs)).toISOString();
}

export function getToday(timeZone: string): string {
  return toZonedTime(Date.now(), timeZone).format(DATE_FORMAT);
}

export function formatInstant(
  instant: Instant,
  timeZone: string,
  format: keyof typeof DISPLAY_FORMATS,
): string {
  return toZonedTime(instant, timeZone).format(DISPLAY_FORMATS[format]);
}

export function formatDate(date: string, format: keyof typeof DISPLAY_FORMATS): string {
  return dayjs.utc(date).format(DISPLAY_FORMATS[format]);
}

/** Returns the number of days from `startDate` to `endDate`, both YYYY-MM-DD. */
export function countDays(startDate: string, endDate: string): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Returns text such as "5 minutes ago". */
export function formatAge(instant: Instant): string {
  return dayjs(Math.min(new Date(instant).getTime(), Date.now())).fromNow();
}

/** Returns m:ss, or h:mm:ss from one hour. */
export function formatDuration(totalSeconds: number): string {
  const seconds = Math.max(0, Math.floor(totalSeconds));
  const clock = dayjs.utc(seconds * 1000);
  return seconds < 3600 ? clock.format('m:ss') : `${Math.floor(seconds / 3600)}:${clock.format('mm:ss')}`;
}
