import { i18n } from '../../locales';
import { fromZonedTime } from '../dates';
import { useEnqueueMutation } from '../offline/hooks';
import { useServices } from '../services/ServicesContext';
import { useToday } from '../useToday';
import { useAgenda } from './agenda';
import { applyMeetingMutation, buildCreatedMeeting } from './agendaMutations';
import type { Mutation, Schemas } from './endpoints';
import { useCurrentMember } from './me';
import type { QueryState } from './queryState';
import type { StandingItem } from './schedules';
import { type ListState, useApiList } from './useApiList';

export type Meeting = Schemas['MeetingRead'];
export type MeetingSummary = Schemas['MeetingSummary'];
export type MeetingStatus = Schemas['MeetingStatus'];
type MeetingPeriod = Schemas['MeetingPeriod'];

export function isPlanned({ status }: MeetingSummary): boolean {
  return status === 'draft' || status === 'scheduled';
}

export function hasEnded({ status }: { status: MeetingStatus }): boolean {
  return status === 'processing' || status === 'review' || status === 'approved';
}

/** Shares the agenda's request and cache entry. */
export function useMeeting(
  meetingId: string,
  options?: Parameters<typeof useAgenda>[1],
): QueryState<Meeting> {
  const query = useAgenda(meetingId, options);
  return { ...query, data: query.data?.meeting };
}

function applyListMutation(meetings: MeetingSummary[], mutation: Mutation): MeetingSummary[] {
  if (mutation.endpoint !== 'POST /meetings') {
    return meetings.map((meeting) => applyMeetingMutation(meeting, mutation));
  }
  const isListed = meetings.some(({ id }) => id === mutation.body.id);
  return isListed ? meetings : [...meetings, buildCreatedMeeting(mutation.body)];
}

function isInPeriod(meeting: MeetingSummary, period: MeetingPeriod, startOfTodayMs: number): boolean {
  if (period === 'unapproved') return hasEnded(meeting) && meeting.status !== 'approved';
  const isUpcoming =
    meeting.status === 'live' || (!hasEnded(meeting) && Date.parse(meeting.startsAt) >= startOfTodayMs);
  return isUpcoming === (period === 'upcoming');
}

function useMeetingPages(query: { period: MeetingPeriod; seriesId?: string }, isEnabled: boolean) {
  return useApiList('GET /meetings', { query }, { applyMutation: applyListMutation, isEnabled });
}

/** Upcoming meetings come earliest first, and the others latest first. */
export function useMeetingList(
  period: MeetingPeriod,
  { seriesId, isEnabled = true }: { seriesId?: string; isEnabled?: boolean } = {},
): ListState<MeetingSummary> {
  const { timeZone } = useCurrentMember();
  const today = useToday();
  const list = useMeetingPages({ period, seriesId }, isEnabled);
  // Offline, a series filter is applied to the unfiltered list, and a meeting that ended is still
  // in the cached upcoming list.
  const unfilteredList = useMeetingPages({ period }, isEnabled);
  const upcomingList = useMeetingPages({ period: 'upcoming' }, isEnabled);
  const cachedMeetings = list.data ?? (list.isOffline || list.error ? unfilteredList.data : undefined);
  if (!cachedMeetings) return list;

  const candidates =
    period === 'upcoming' ? cachedMeetings : [...(upcomingList.data ?? []), ...cachedMeetings];
  const startOfTodayMs = Date.parse(fromZonedTime(today, '00:00', timeZone));
  const direction = period === 'upcoming' ? 1 : -1;
  const data = [...new Map(candidates.map((meeting) => [meeting.id, meeting])).values()]
    .filter((meeting) => isInPeriod(meeting, period, startOfTodayMs))
    .filter((meeting) => !seriesId || meeting.seriesId === seriesId)
    .sort((first, second) => direction * (Date.parse(first.startsAt) - Date.parse(second.startsAt)));
  return { ...list, data };
}

interface MeetingActions {
  /** Returns the new meeting's id. */
  createMeeting(
    fields: Omit<Schemas['MeetingCreate'], 'id' | 'agendaItemIds'>,
    standingItems?: readonly StandingItem[],
  ): string;
  updateMeeting(meeting: MeetingSummary, changes: Schemas['MeetingPatch']): void;
  scheduleMeeting(meeting: MeetingSummary): void;
  cancelMeeting(meeting: MeetingSummary): void;
}

export function useMeetingActions(): MeetingActions {
  const { ids } = useServices();
  const enqueueMutation = useEnqueueMutation();
  return {
    createMeeting(fields, standingItems = []) {
      const id = ids.createUuid();
      const agendaItemIds = Object.fromEntries(standingItems.map((item) => [item.id, ids.createUuid()]));
      enqueueMutation(
        { endpoint: 'POST /meetings', body: { ...fields, id, agendaItemIds } },
        { label: i18n.t('meetings.sync.create'), text: fields.title },
      );
      return id;
    },
    updateMeeting({ id, title }, changes) {
      const text = [changes.title, changes.location].filter(Boolean).join('\n') || undefined;
      enqueueMutation(
        { endpoint: 'PATCH /meetings/{meeting_id}', path: { meeting_id: id }, body: changes },
        { label: i18n.t('meetings.sync.update', { title }), text },
      );
    },
    scheduleMeeting({ id, title }) {
      enqueueMutation(
        { endpoint: 'POST /meetings/{meeting_id}/schedule', path: { meeting_id: id } },
        { label: i18n.t('meetings.sync.publish', { title }) },
      );
    },
    cancelMeeting({ id, title }) {
      enqueueMutation(
        { endpoint: 'POST /meetings/{meeting_id}/cancel', path: { meeting_id: id } },
        { label: i18n.t('meetings.sync.cancel', { title }) },
      );
    },
  };
}
