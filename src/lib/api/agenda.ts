import { useCallback } from 'react';

import { i18n } from '../../locales';
import { useEnqueueMutation, useOfflineState } from '../offline/hooks';
import { useServices } from '../services/ServicesContext';
import { useUserSession } from '../session/UserSessionContext';
import {
  applyAgendaMutation,
  buildCreatedAgenda,
  getLastEventTime,
  type RestoreMutation,
} from './agendaMutations';
import type { Mutation, Schemas } from './endpoints';
import { useCurrentMember } from './me';
import type { QueryState } from './queryState';
import { findSchedule, useSchedules } from './schedules';
import { useApiQuery } from './useApiQuery';

export type Agenda = Schemas['AgendaRead'];
export type AgendaItem = Schemas['AgendaItemRead'];
type AgendaItemFields = Omit<Schemas['AgendaItemCreate'], 'id' | 'meetingId'>;

export const AGENDA_POLL_INTERVAL_MS = 3_000;
export const ITEM_MINUTES = { min: 1, max: 120, default: 5 } as const;

/** A meeting with its items, in order, and its attendance. */
export function useAgenda(
  meetingId: string,
  { isPolling = false, isEnabled = true } = {},
): QueryState<Agenda> {
  const memberId = useCurrentMember().member.id;
  const isCreationPending = useOfflineState(({ queue }) =>
    queue.pending.some(
      ({ mutation }) => mutation.endpoint === 'POST /meetings' && mutation.body.id === meetingId,
    ),
  );
  const schedules = useSchedules({ isEnabled: isCreationPending }).data;
  const applyMutation = useCallback(
    (agenda: Agenda, mutation: Mutation) => applyAgendaMutation(agenda, mutation, memberId),
    [memberId],
  );
  const createFromMutation = useCallback(
    (mutation: Mutation) =>
      mutation.endpoint === 'POST /meetings' && mutation.body.id === meetingId
        ? buildCreatedAgenda(mutation.body, findSchedule(schedules, mutation.body.seriesId).standingItems)
        : undefined,
    [meetingId, schedules],
  );
  return useApiQuery(
    'GET /meetings/{meeting_id}/agenda',
    { path: { meeting_id: meetingId } },
    {
      applyMutation,
      createFromMutation,
      pollIntervalMs: isPolling && AGENDA_POLL_INTERVAL_MS,
      staleTimeMs: isPolling ? 0 : undefined,
      isEnabled: isEnabled && !isCreationPending,
    },
  );
}

interface AgendaItemActions {
  addItem(meetingId: string, fields: AgendaItemFields): void;
  /** Pass only the fields that the user changed, so that others' edits of the rest survive. */
  updateItem(item: AgendaItem, changes: Schemas['AgendaItemPatch']): void;
  moveItem(item: AgendaItem, afterItemId: string | null): void;
  deleteItem(item: AgendaItem): void;
  /** `index` is where the item was before its deletion. */
  restoreItem(item: AgendaItem, index: number): void;
}

function joinTypedText({ title, notes }: { title?: string; notes?: string }): string | undefined {
  return [title, notes].filter(Boolean).join('\n\n') || undefined;
}

export function useAgendaItemActions(): AgendaItemActions {
  const { ids } = useServices();
  const enqueueMutation = useEnqueueMutation();
  return {
    addItem(meetingId, fields) {
      enqueueMutation(
        { endpoint: 'POST /agenda-items', body: { ...fields, id: ids.createUuid(), meetingId } },
        { label: i18n.t('agenda.sync.add'), text: joinTypedText(fields) },
      );
    },
    updateItem({ id, title }, changes) {
      enqueueMutation(
        { endpoint: 'PATCH /agenda-items/{item_id}', path: { item_id: id }, body: changes },
        { label: i18n.t('agenda.sync.update', { title }), text: joinTypedText(changes) },
      );
    },
    moveItem({ id, title }, afterItemId) {
      enqueueMutation(
        { endpoint: 'POST /agenda-items/{item_id}/move', path: { item_id: id }, body: { afterItemId } },
        { label: i18n.t('agenda.sync.move', { title }) },
      );
    },
    deleteItem({ id, title }) {
      enqueueMutation(
        { endpoint: 'DELETE /agenda-items/{item_id}', path: { item_id: id } },
        { label: i18n.t('agenda.sync.delete', { title }) },
      );
    },
    restoreItem(item, index) {
      const mutation: RestoreMutation = {
        endpoint: 'POST /agenda-items/{item_id}/restore',
        path: { item_id: item.id },
        preview: { item, index },
      };
      enqueueMutation(mutation, {
        label: i18n.t('agenda.sync.restore', { title: item.title }),
        text: joinTypedText(item),
      });
    },
  };
}

interface LiveActions {
  startMeeting(): void;
  changeCurrentItem(itemId: string | null, finishedItemId?: string): void;
  endMeeting(): void;
  setAttendance(memberId: string, isPresent: boolean): void;
}

export function useLiveActions(agenda: Agenda): LiveActions {
  const { api } = useUserSession();
  const enqueueMutation = useEnqueueMutation();
  const { id, title } = agenda.meeting;
  const path = { meeting_id: id };
  // Events stay in order even if this phone's clock is behind and has not been corrected yet.
  const getEventTime = () =>
    new Date(Math.max(api.getServerTime(), getLastEventTime(agenda) + 1)).toISOString();

  return {
    startMeeting() {
      const itemId = agenda.items.find(({ done }) => !done)?.id ?? null;
      enqueueMutation(
        { endpoint: 'POST /meetings/{meeting_id}/start', path, body: { occurredAt: getEventTime(), itemId } },
        { label: i18n.t('agenda.sync.start', { title }) },
      );
    },
    changeCurrentItem(itemId, finishedItemId) {
      const body = { occurredAt: getEventTime(), itemId, finishedItemId };
      enqueueMutation(
        { endpoint: 'PUT /meetings/{meeting_id}/current-item', path, body },
        { label: i18n.t('agenda.sync.currentItem', { title }) },
      );
    },
    endMeeting() {
      enqueueMutation(
        { endpoint: 'POST /meetings/{meeting_id}/end', path, body: { occurredAt: getEventTime() } },
        { label: i18n.t('agenda.sync.end', { title }) },
      );
    },
    setAttendance(memberId, isPresent) {
      enqueueMutation(
        {
          endpoint: 'PUT /meetings/{meeting_id}/attendance/{member_id}',
          path: { ...path, member_id: memberId },
          body: { present: isPresent },
        },
        { label: i18n.t('agenda.sync.attendance', { title }) },
      );
    },
  };
}
