import type { Agenda, AgendaItem } from '../../lib/api/agenda';
import { MINUTE_MS, SECOND_MS } from '../../lib/useServerTime';
import { i18n } from '../../locales';

/** A meeting that starts further than this from its planned time is paced from its actual start. */
const MAX_START_DEVIATION_MS = 30 * MINUTE_MS;

export function sumMinutes(items: readonly AgendaItem[]): number {
  return items.reduce((total, { minutes }) => total + minutes, 0);
}

export function describeAgendaLength(items: readonly AgendaItem[]): string {
  const itemCount = i18n.t('agenda.itemCount', { count: items.length });
  return items.length === 0
    ? itemCount
    : `${itemCount} · ${i18n.t('agenda.minutesShort', { count: sumMinutes(items) })}`;
}

/** Returns when the item at `index` is planned to start; for `items.length`, when the meeting ends. */
export function getPlannedTime({ meeting, items }: Agenda, index = items.length): number {
  return Date.parse(meeting.startsAt) + sumMinutes(items.slice(0, index)) * MINUTE_MS;
}

export function getCurrentItem({ meeting, items }: Agenda): AgendaItem | undefined {
  return items.find(({ id }) => id === meeting.currentItemId);
}

/** Returns the first unfinished item after the current one, or else the first one that was skipped. */
export function getNextItem({ meeting, items }: Agenda): AgendaItem | undefined {
  const currentIndex = items.findIndex(({ id }) => id === meeting.currentItemId);
  const candidates = [...items.slice(currentIndex + 1), ...items.slice(0, Math.max(0, currentIndex))];
  return candidates.find(({ done }) => !done);
}

export function getElapsedSec({ meeting }: Agenda, item: AgendaItem, nowMs: number): number {
  const { currentItemId, currentItemStartedAt } = meeting;
  if (item.id !== currentItemId || !currentItemStartedAt) return item.elapsedSec;
  return item.elapsedSec + Math.max(0, Math.floor((nowMs - Date.parse(currentItemStartedAt)) / SECOND_MS));
}

/** Assumes that each unfinished item takes the rest of its time. `delayMinutes` is negative when ahead. */
export function getPace(agenda: Agenda, nowMs: number): { projectedEndMs: number; delayMinutes: number } {
  const { meeting, items } = agenda;
  const remainingSec = items
    .filter(({ done }) => !done)
    .reduce((total, item) => total + Math.max(0, item.minutes * 60 - getElapsedSec(agenda, item, nowMs)), 0);
  const projectedEndMs = nowMs + remainingSec * SECOND_MS;
  const startDeviationMs = Date.parse(meeting.startedAt ?? meeting.startsAt) - Date.parse(meeting.startsAt);
  const plannedEndMs =
    getPlannedTime(agenda) + (Math.abs(startDeviationMs) > MAX_START_DEVIATION_MS ? startDeviationMs : 0);
  return { projectedEndMs, delayMinutes: Math.round((projectedEndMs - plannedEndMs) / MINUTE_MS) };
}

/** Returns the nearest item before the current one that has been current. */
export function getPreviousItem({ meeting, items }: Agenda): AgendaItem | undefined {
  const currentIndex = items.findIndex(({ id }) => id === meeting.currentItemId);
  return (currentIndex < 0 ? items : items.slice(0, currentIndex)).findLast(({ endedAt }) => endedAt);
}
