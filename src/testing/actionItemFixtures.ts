import { type ActionItem, type ActionItemFilter, selectActionItems } from '../lib/actionItems/rules';
import { addDays, getToday } from '../lib/dates';
import type { FakeHandlers } from './fakeApi';
import { CURRENT_MEMBER_ID, OTHER_MEMBER_ID, TIME_ZONE } from './fixtures';

export function buildActionItem(overrides: Partial<ActionItem> = {}): ActionItem {
  return {
    id: 'item-hall',
    title: 'Reserve the hall',
    assigneeId: CURRENT_MEMBER_ID,
    assignedBy: OTHER_MEMBER_ID,
    reassignedBy: null,
    dueDate: null,
    status: 'open',
    isOverdue: false,
    createdAt: '2027-01-03T16:00:00Z',
    finishedAt: null,
    commentCount: 0,
    meetingId: null,
    meetingTitle: null,
    meetingStartsAt: null,
    seriesId: null,
    ...overrides,
  };
}

export function getDateFromToday(dayCount: number): string {
  return addDays(getToday(TIME_ZONE), dayCount);
}

/** Answers the reads of `items`. Writes have no handler, so they stay queued. */
export function buildActionItemHandlers(items: ActionItem[]): FakeHandlers {
  const counts = { open: 0, inProgress: 0, done: 0, cancelled: 0, overdue: 0 };
  return {
    'GET /action-items': ({ query }: { query: ActionItemFilter }) => ({
      items: selectActionItems(items, query, CURRENT_MEMBER_ID),
      nextCursor: null,
    }),
    'GET /action-items/counts': { mine: counts, assignedByMe: counts, all: counts },
    'GET /action-items/{action_item_id}': ({ url }) => items.find(({ id }) => url.endsWith(id)),
    'GET /comments': { items: [], nextCursor: null },
  };
}
