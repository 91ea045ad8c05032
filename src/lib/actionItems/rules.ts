import type { Schemas } from '../api/endpoints';
import type { CurrentMember } from '../api/me';
import { countDays } from '../dates';

export type ActionItem = Schemas['ActionItemRead'];
export type ActionItemStatus = Schemas['ActionItemStatus'];
export type ActionItemScope = Schemas['ActionItemScope'];
type StatusFilter = Schemas['ActionItemStatusFilter'];

export interface ActionItemFilter {
  /** Defaults to 'all' within a meeting or series, and otherwise to 'mine'. */
  scope?: ActionItemScope;
  status?: StatusFilter;
  meetingId?: string;
  seriesId?: string;
}

export const DUE_GROUPS = ['overdue', 'thisWeek', 'later', 'undated'] as const;
export type DueGroup = (typeof DUE_GROUPS)[number];

const WEEK_DAY_COUNT = 7;
const LAST_DATE = '9999-12-31';

export function isUnfinished(status: StatusFilter): boolean {
  return status !== 'done' && status !== 'cancelled';
}

/** The response's own `isOverdue` goes stale in the cache, so the app derives it from `today`. */
export function isOverdue(item: ActionItem, today: string): boolean {
  return isUnfinished(item.status) && item.dueDate !== null && item.dueDate < today;
}

export function getDueGroup({ dueDate }: ActionItem, today: string): DueGroup {
  if (dueDate === null) return 'undated';
  if (dueDate < today) return 'overdue';
  return countDays(today, dueDate) <= WEEK_DAY_COUNT ? 'thisWeek' : 'later';
}

/** Filters and sorts as `GET /action-items` does, so that an unsent edit moves an item between lists. */
export function selectActionItems(
  items: readonly ActionItem[],
  { meetingId, seriesId, status, scope = (meetingId ?? seriesId) ? 'all' : 'mine' }: ActionItemFilter,
  memberId: string,
): ActionItem[] {
  return items
    .filter(
      (item) =>
        (!meetingId || item.meetingId === meetingId) &&
        (!seriesId || item.seriesId === seriesId) &&
        (!status || (status === 'unfinished' ? isUnfinished(item.status) : item.status === status)) &&
        (scope !== 'mine' || item.assigneeId === memberId) &&
        (scope !== 'assignedByMe' || [item.assignedBy, item.reassignedBy].includes(memberId)),
    )
    .sort(!status || isUnfinished(status) ? compareDueDates : compareFinishTimes);
}

function compareDueDates(first: ActionItem, second: ActionItem): number {
  return (
    (first.dueDate ?? LAST_DATE).localeCompare(second.dueDate ?? LAST_DATE) ||
    Date.parse(first.createdAt) - Date.parse(second.createdAt)
  );
}

function compareFinishTimes(first: ActionItem, second: ActionItem): number {
  return Date.parse(second.finishedAt ?? second.createdAt) - Date.parse(first.finishedAt ?? first.createdAt);
}

export function canEdit(item: ActionItem, { member, isLeader }: CurrentMember): boolean {
  return isLeader || item.assignedBy === member.id;
}

export function canChangeStatus(
  item: ActionItem,
  { member, isLeader }: CurrentMember,
  hasAssigneeAccount: boolean,
): boolean {
  return isLeader || item.assigneeId === member.id || (item.assignedBy === member.id && !hasAssigneeAccount);
}
