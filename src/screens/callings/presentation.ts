import dayjs from 'dayjs';

import { type Calling, type CallingStatus, getLatestDate } from '../../lib/callings/steps';
import { countDays, formatDate } from '../../lib/dates';
import { i18n } from '../../locales';
import type { TintName } from '../../theme';

export const STATUS_TINTS: Record<CallingStatus, TintName> = {
  proposed: 'neutral',
  approved: 'person',
  extended: 'sacrament',
  sustained: 'council',
  setApart: 'success',
  released: 'neutral',
  declined: 'neutral',
  withdrawn: 'neutral',
};

/** Returns text such as "12 days", "5 months" or "2 years, 1 month". */
export function formatTimeServed(startDate: string, endDate: string): string {
  const monthCount = dayjs.utc(endDate).diff(dayjs.utc(startDate), 'month');
  if (monthCount < 1)
    return i18n.t('callings.duration.day', { count: Math.max(0, countDays(startDate, endDate)) });
  const [years, months] = [Math.floor(monthCount / 12), monthCount % 12];
  return [
    years > 0 && i18n.t('callings.duration.year', { count: years }),
    months > 0 && i18n.t('callings.duration.month', { count: months }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** Returns the period of a sustained calling, and otherwise the date of its latest step. */
export function formatPeriod(calling: Calling, today: string): string {
  const { sustainedAt, releasedAt } = calling;
  if (!sustainedAt) return formatDate(getLatestDate(calling), 'date');
  return i18n.t(releasedAt ? 'callings.period.past' : 'callings.period.current', {
    start: formatDate(sustainedAt, 'date'),
    end: releasedAt && formatDate(releasedAt, 'date'),
    duration: formatTimeServed(sustainedAt, releasedAt ?? today),
  });
}
