import type { Mutation, Schemas } from './endpoints';

type Agenda = Schemas['AgendaRead'];
type AgendaItem = Schemas['AgendaItemRead'];

/** Returns the fields that `mutation` sets on its meeting, or null when it does not change `meeting`. */
function getMeetingChanges(
  meeting: Schemas['MeetingSummary'],
  mutation: Mutation,
): Partial<Schemas['MeetingSummary']> | null {
  const { id, status } = meeting;
  switch (mutation.endpoint) {
    case 'PATCH /meetings/{meeting_id}':
      return mutation.path.meeting_id === id ? mutation.body : null;
    case 'POST /meetings/{meeting_id}/schedule':
      return mutation.path.meeting_id === id && status === 'draft' ? { status: 'scheduled' } : null;
    case 'POST /meetings/{meeting_id}/cancel':
      return mutation.path.meeting_id === id && (status === 'draft' || status === 'scheduled')
        ? { status: 'cancelled' }
        : null;
    case 'POST /meetings/{meeting_id}/start':
      return mutation.path.meeting_id === id && status === 'scheduled' ? { status: 'live' } : null;
    case 'POST /meetings/{meeting_id}/end':
      return mutation.path.meeting_id === id && status === 'live' ? { status: 'review' } : null;
    default:
      return null;
  }
}

export function applyMeetingMutation<M extends Schemas['MeetingSummary']>(meeting: M, mutation: Mutation): M {
  const changes = getMeetingChanges(meeting, mutation);
  return changes ? { ...meeting, ...changes } : meeting;
}

export function buildCreatedMeeting({
  agendaItemIds,
  ...fields
}: Schemas['MeetingCreate']): Schemas['MeetingRead'] {
  return {
    location: '',
    status: 'scheduled',
    recordingEnabled: false,
    ...fields,
    currentItemId: null,
    currentItemStartedAt: null,
    startedAt: null,
    endedAt: null,
    minutesText: null,
    approvedBy: null,
    approvedAt: null,
    reopenedBy: null,
    reopenedAt: null,
    revision: 0,
  };
}

/** Returns the agenda that the server builds for `body`, less what it carries over or takes from a template. */
export function buildCreatedAgenda(
  body: Schemas['MeetingCreate'],
  standingItems: readonly Schemas['StandingItemFields'][],
): Agenda {
  const items = standingItems.flatMap(({ id: standingItemId, isClosing, ...fields }): AgendaItem[] => {
    const id = body.agendaItemIds?.[standingItemId];
    if (!id) return [];
    return [
      { ...buildItem({ ...fields, id, meetingId: body.id }), origin: isClosing ? 'closing' : 'opening' },
    ];
  });
  return { meeting: buildCreatedMeeting(body), items, attendance: [] };
}

/**
 * Returns `agenda` as the server will hold it after `mutation` by `memberId`. The order of `items` is
 * the agenda's order; their `position` is not maintained.
 */
export function applyAgendaMutation(agenda: Agenda, mutation: Mutation, memberId: string): Agenda {
  if (agenda.meeting.status === 'approved') return agenda;
  const items = applyItemMutation(agenda, mutation, memberId);
  if (items !== agenda.items) return { ...agenda, items };
  const { path } = mutation as { path?: { meeting_id?: string } };
  if (path?.meeting_id !== agenda.meeting.id) return agenda;
  const timedAgenda = applyLiveMutation(agenda, mutation);
  return { ...timedAgenda, meeting: applyMeetingMutation(timedAgenda.meeting, mutation) };
}

/** Returns the time in milliseconds of the last start or change of item; 0 before the meeting starts. */
export function getLastEventTime({ meeting, items }: Agenda): number {
  const instants = [meeting.startedAt, meeting.currentItemStartedAt, ...items.map(({ endedAt }) => endedAt)];
  return Math.max(...instants.map((instant) => (instant ? Date.parse(instant) : 0)));
}

function buildItem(body: Schemas['AgendaItemCreate']): AgendaItem {
  return {
    presenterId: null,
    minutes: 5,
    notes: '',
    offRecord: false,
    ...body,
    position: 0,
    done: false,
    origin: 'added',
    createdBy: null,
    startedAt: null,
    endedAt: null,
    elapsedSec: 0,
  };
}

function insertItem(items: AgendaItem[], index: number, item: AgendaItem): AgendaItem[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

function updateItem(items: AgendaItem[], itemId: unknown, changes: Partial<AgendaItem>): AgendaItem[] {
  return items.map((item) => (item.id === itemId ? { ...item, ...changes } : item));
}

function applyItemMutation({ meeting, items }: Agenda, mutation: Mutation, memberId: string): AgendaItem[] {
  const findItem = (itemId: string) => items.find(({ id }) => id === itemId);
  switch (mutation.endpoint) {
    case 'POST /agenda-items': {
      if (mutation.body.meetingId !== meeting.id || findItem(mutation.body.id)) return items;
      const index = items.findLastIndex(({ origin }) => origin !== 'closing') + 1;
      return insertItem(items, index, { ...buildItem(mutation.body), createdBy: memberId });
    }
    case 'PATCH /agenda-items/{item_id}':
      return findItem(mutation.path.item_id)
        ? updateItem(items, mutation.path.item_id, mutation.body)
        : items;
    case 'POST /agenda-items/{item_id}/move': {
      const { afterItemId } = mutation.body;
      const item = findItem(mutation.path.item_id);
      if (!item || (afterItemId && !findItem(afterItemId))) return items;
      const otherItems = items.filter((other) => other !== item);
      return insertItem(otherItems, otherItems.findIndex(({ id }) => id === afterItemId) + 1, item);
    }
    case 'DELETE /agenda-items/{item_id}':
      return findItem(mutation.path.item_id) ? items.filter(({ id }) => id !== mutation.path.item_id) : items;
    case 'POST /agenda-items/{item_id}/restore': {
      const { item, index } = (mutation as RestoreMutation).preview;
      return item.meetingId !== meeting.id || findItem(item.id) ? items : insertItem(items, index, item);
    }
    default:
      return items;
  }
}

/** `preview` is not sent. It shows the item until the server returns it, which a cached agenda may lack. */
export type RestoreMutation = Extract<Mutation, { endpoint: 'POST /agenda-items/{item_id}/restore' }> & {
  preview: { item: AgendaItem; index: number };
};

function applyLiveMutation(agenda: Agenda, mutation: Mutation): Agenda {
  const { meeting } = agenda;
  switch (mutation.endpoint) {
    case 'POST /meetings/{meeting_id}/start': {
      if (meeting.status !== 'scheduled') return agenda;
      const { itemId = null, occurredAt } = mutation.body;
      return switchCurrentItem(
        { ...agenda, meeting: { ...meeting, startedAt: occurredAt } },
        itemId,
        occurredAt,
      );
    }
    case 'PUT /meetings/{meeting_id}/current-item': {
      const { itemId, finishedItemId, occurredAt } = mutation.body;
      // An agenda that has an event at or after `occurredAt` already reflects this change.
      if (meeting.status !== 'live' || Date.parse(occurredAt) <= getLastEventTime(agenda)) return agenda;
      const finished = { ...agenda, items: updateItem(agenda.items, finishedItemId, { done: true }) };
      return itemId === meeting.currentItemId ? finished : switchCurrentItem(finished, itemId, occurredAt);
    }
    case 'POST /meetings/{meeting_id}/end': {
      if (meeting.status !== 'live') return agenda;
      const { occurredAt } = mutation.body;
      return switchCurrentItem({ ...agenda, meeting: { ...meeting, endedAt: occurredAt } }, null, occurredAt);
    }
    case 'PUT /meetings/{meeting_id}/attendance/{member_id}': {
      const memberId = mutation.path.member_id;
      const otherRows = agenda.attendance.filter((row) => row.memberId !== memberId);
      return { ...agenda, attendance: [...otherRows, { memberId, present: mutation.body.present }] };
    }
    default:
      return agenda;
  }
}

function switchCurrentItem(agenda: Agenda, itemId: string | null, instant: string): Agenda {
  const { currentItemId, currentItemStartedAt } = agenda.meeting;
  const intervalMs = Math.max(0, Date.parse(instant) - Date.parse(currentItemStartedAt ?? instant));
  const items = agenda.items.map((item) => {
    if (item.id === itemId)
      return { ...item, startedAt: item.startedAt ?? instant, endedAt: null, done: false };
    if (item.id !== currentItemId) return item;
    return { ...item, endedAt: instant, elapsedSec: item.elapsedSec + Math.round(intervalMs / 1000) };
  });
  const hasItem = items.some(({ id }) => id === itemId);
  const meeting = {
    ...agenda.meeting,
    currentItemId: hasItem ? itemId : null,
    currentItemStartedAt: hasItem ? instant : null,
  };
  return { ...agenda, meeting, items };
}
