import { useEffect, useMemo } from 'react';

import { i18n } from '../../locales';
import { type ActionItemOverlay, createActionItemOverlay } from '../actionItems/overlay';
import {
  type ActionItem,
  type ActionItemFilter,
  type ActionItemStatus,
  isOverdue,
  isUnfinished,
  selectActionItems,
} from '../actionItems/rules';
import { useEnqueueMutation, useUnreflectedMutations } from '../offline/hooks';
import { useServices } from '../services/ServicesContext';
import { useUserSession } from '../session/UserSessionContext';
import { useToday } from '../useToday';
import { getCachedActionItems } from './cachedRecords';
import type { Schemas } from './endpoints';
import { useCurrentMember } from './me';
import type { QueryState } from './queryState';
import { type ListState, useApiList } from './useApiList';
import { useApiQuery } from './useApiQuery';

export type { ActionItem };
export type ActionItemFields = Pick<ActionItem, 'title' | 'assigneeId' | 'dueDate'>;

export const MY_UNFINISHED_ITEMS: ActionItemFilter = { scope: 'mine', status: 'unfinished' };

export function useActionItemOverlay(): ActionItemOverlay {
  const { queryClient } = useUserSession();
  const memberId = useCurrentMember().member.id;
  return useMemo(() => createActionItemOverlay(queryClient, memberId), [queryClient, memberId]);
}

export function useActionItems(filter: ActionItemFilter, { isEnabled = true } = {}): ListState<ActionItem> {
  const memberId = useCurrentMember().member.id;
  const overlay = useActionItemOverlay();
  const { scope, status, meetingId, seriesId } = filter;
  // 'open' and 'inProgress' are taken from the unfinished list, which is always cached for offline use.
  const requestedStatus = status && isUnfinished(status) ? 'unfinished' : status;
  const list = useApiList(
    'GET /action-items',
    { query: { ...filter, status: requestedStatus } },
    { applyMutation: overlay.applyToList, isEnabled },
  );

  // A narrowed list can be too short to scroll, and one with every status is read as a whole.
  const needsEveryPage = !status || status !== requestedStatus;
  const { data: items, hasMore, isFetching, error, loadMore } = list;
  useEffect(() => {
    if (needsEveryPage && hasMore && !isFetching && !error) loadMore();
  }, [needsEveryPage, hasMore, isFetching, error, loadMore]);

  const data = useMemo(
    () => items && selectActionItems(items, { scope, status, meetingId, seriesId }, memberId),
    [items, scope, status, meetingId, seriesId, memberId],
  );
  return { ...list, data };
}

/** Starts from a list's cached copy, so that an item opens at once and offline. */
export function useActionItem(itemId: string): QueryState<ActionItem> {
  const { queryClient } = useUserSession();
  const overlay = useActionItemOverlay();
  const query = useApiQuery(
    'GET /action-items/{action_item_id}',
    { path: { action_item_id: itemId } },
    {
      applyMutation: overlay.applyToItem,
      createFromMutation: (mutation) => {
        const item = overlay.createItem(mutation);
        return item?.id === itemId ? item : undefined;
      },
    },
  );
  const cached = useMemo(() => getCachedActionItems(queryClient).get(itemId), [queryClient, itemId]);
  const mutations = useUnreflectedMutations(cached?.sequence, Boolean(cached));
  if (!cached || cached.updatedAt <= query.updatedAt) return query;

  const data = mutations.reduce((item, mutation) => overlay.applyToItem(item, mutation), cached.value);
  return { ...query, data, updatedAt: cached.updatedAt, isHidden: false };
}

export function useActionItemCounts(): QueryState<Schemas['ActionItemCounts']> {
  return useApiQuery('GET /action-items/counts', {});
}

export function useOverdueCount(): number {
  const today = useToday();
  return useActionItems(MY_UNFINISHED_ITEMS).data?.filter((item) => isOverdue(item, today)).length ?? 0;
}

interface ActionItemMutations {
  createItem(fields: ActionItemFields, meetingId?: string): void;
  updateItem(item: ActionItem, changes: Partial<ActionItemFields>): void;
  changeStatus(item: ActionItem, status: Exclude<ActionItemStatus, 'cancelled'>): void;
  cancelItem(item: ActionItem, reason: string): void;
}

/** Every change is queued, so each works offline. */
export function useActionItemMutations(): ActionItemMutations {
  const { ids } = useServices();
  const { api } = useUserSession();
  const enqueueMutation = useEnqueueMutation();
  const getTimestamp = () => new Date(api.getServerTime()).toISOString();

  function patchItem(item: ActionItem, body: Schemas['ActionItemPatch'], label: string, text: string) {
    enqueueMutation(
      { endpoint: 'PATCH /action-items/{action_item_id}', path: { action_item_id: item.id }, body },
      { label, text },
    );
  }

  return {
    createItem(fields, meetingId) {
      const body = { ...fields, id: ids.createUuid(), meetingId, createdAt: getTimestamp() };
      enqueueMutation(
        { endpoint: 'POST /action-items', body },
        { label: i18n.t('actions.queue.create'), text: fields.title },
      );
    },
    updateItem(item, changes) {
      patchItem(item, changes, i18n.t('actions.queue.update'), changes.title ?? item.title);
    },
    changeStatus(item, status) {
      patchItem(item, { status, changedAt: getTimestamp() }, i18n.t(`actions.queue.${status}`), item.title);
    },
    cancelItem(item, reason) {
      const comment = { id: ids.createUuid(), body: reason };
      const label = i18n.t('actions.queue.cancel', { title: item.title });
      patchItem(item, { status: 'cancelled', comment, changedAt: getTimestamp() }, label, reason);
    },
  };
}
