import { i18n } from '../../locales';
import { useEnqueueMutation } from '../offline/hooks';
import type { Mutation, Schemas } from './endpoints';
import type { QueryState } from './queryState';
import { useApiQuery } from './useApiQuery';

export type SeriesSchedule = Schemas['SeriesScheduleRead'];
export type RecurrenceRule = Schemas['RecurrenceRule'];
export type StandingItem = Schemas['StandingItemFields'];

export const MAX_STANDING_ITEM_COUNT = 30;
const SCHEDULES_STALE_TIME_MS = 60_000;

function applyScheduleMutation(schedules: SeriesSchedule[], mutation: Mutation): SeriesSchedule[] {
  if (mutation.endpoint !== 'PUT /series-schedules/{series_id}') return schedules;
  const seriesId = mutation.path.series_id;
  return [...schedules.filter((schedule) => schedule.seriesId !== seriesId), { seriesId, ...mutation.body }];
}

/** The recurrence and standing items of every visible series. */
export function useSchedules({ isEnabled = true } = {}): QueryState<SeriesSchedule[]> {
  return useApiQuery(
    'GET /series-schedules',
    {},
    { applyMutation: applyScheduleMutation, staleTimeMs: SCHEDULES_STALE_TIME_MS, isEnabled },
  );
}

/** A series that `schedules` lacks was created on this phone, and has an empty schedule. */
export function findSchedule(
  schedules: readonly SeriesSchedule[] | undefined,
  seriesId: string,
): SeriesSchedule {
  const schedule = schedules?.find((candidate) => candidate.seriesId === seriesId);
  return schedule ?? { seriesId, recurrence: null, standingItems: [] };
}

export function useSaveSchedule(): (schedule: SeriesSchedule) => void {
  const enqueueMutation = useEnqueueMutation();
  return ({ seriesId, ...body }) =>
    enqueueMutation(
      { endpoint: 'PUT /series-schedules/{series_id}', path: { series_id: seriesId }, body },
      {
        label: i18n.t('meetings.sync.schedule'),
        text: body.standingItems.map(({ title }) => title).join('\n'),
      },
    );
}
