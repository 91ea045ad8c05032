import type { QueryClient } from '@tanstack/react-query';

import { getCachedActionItems, getCachedMeetings } from '../api/cachedRecords';
import type { Mutation } from '../api/endpoints';
import { type ActionItem, isUnfinished } from './rules';

/** Shows this phone's unsent edits in the cached action items. Each function is idempotent. */
export interface ActionItemOverlay {
  createItem(mutation: Mutation): ActionItem | undefined;
  applyToItem(item: ActionItem, mutation: Mutation): ActionItem;
  /** Also adds a changed item from another cached list, so the caller must filter the result. */
  applyToList(items: ActionItem[], mutation: Mutation): ActionItem[];
}

export function createActionItemOverlay(queryClient: QueryClient, memberId: string): ActionItemOverlay {
  function createItem(mutation: Mutation): ActionItem | undefined {
    if (mutation.endpoint !== 'POST /action-items') return undefined;
    const { id, title, assigneeId, dueDate = null, meetingId = null, createdAt } = mutation.body;
    const meeting = meetingId ? getCachedMeetings(queryClient).get(meetingId)?.value : undefined;
    return {
      id,
      title,
      assigneeId,
      assignedBy: memberId,
      reassignedBy: null,
      dueDate,
      status: 'open',
      isOverdue: false,
      createdAt: createdAt ?? new Date().toISOString(),
      finishedAt: null,
      commentCount: 0,
      meetingId,
      meetingTitle: meeting?.title ?? null,
      meetingStartsAt: meeting?.startsAt ?? null,
      seriesId: meeting?.seriesId ?? null,
    };
  }

  function applyToItem(item: ActionItem, mutation: Mutation): ActionItem {
    if (mutation.endpoint !== 'PATCH /action-items/{action_item_id}') return item;
    if (mutation.path.action_item_id !== item.id) return item;
    const { comment: _comment, changedAt = null, ...changes } = mutation.body;
    const changedItem = { ...item, ...changes };
    if (changedItem.assigneeId !== item.assigneeId) changedItem.reassignedBy = memberId;
    if (changedItem.status !== item.status) {
      changedItem.finishedAt = isUnfinished(changedItem.status) ? null : changedAt;
    }
    return changedItem;
  }

  function applyToList(items: ActionItem[], mutation: Mutation): ActionItem[] {
    const createdItem = createItem(mutation);
    if (createdItem) return items.some(({ id }) => id === createdItem.id) ? items : [...items, createdItem];
    if (mutation.endpoint !== 'PATCH /action-items/{action_item_id}') return items;

    const itemId = mutation.path.action_item_id;
    if (items.some(({ id }) => id === itemId)) return items.map((item) => applyToItem(item, mutation));
    const cachedItem = getCachedActionItems(queryClient).get(itemId)?.value;
    return cachedItem ? [...items, applyToItem(cachedItem, mutation)] : items;
  }

  return { createItem, applyToItem, applyToList };
}
