import type { ActionItem, ActionItemScope } from '../../lib/actionItems/rules';
import { useActionItemCounts, useActionItems } from '../../lib/api/actionItems';
import type { Schemas } from '../../lib/api/endpoints';
import { useCurrentMember } from '../../lib/api/me';
import type { ListState } from '../../lib/api/useApiList';

export const STATUS_FILTERS = ['unfinished', 'inProgress', 'done', 'cancelled'] as const;
export type ListedStatus = (typeof STATUS_FILTERS)[number];

interface FilterCounts {
  /** The number of unfinished items. */
  byScope: Record<ActionItemScope, number | undefined>;
  /** Within the selected scope, whose own count is that of 'unfinished'. */
  byStatus: Partial<Record<ListedStatus, number>>;
}

/** A fully loaded list includes the unsent edits, so its length is preferred to the server's count. */
function countItems(list: ListState<ActionItem>, serverCount: number | undefined): number | undefined {
  return list.data && !list.hasMore ? list.data.length : serverCount;
}

function sumUnfinished(counts: Schemas['ActionItemStatusCounts'] | null | undefined): number | undefined {
  return counts ? counts.open + counts.inProgress : undefined;
}

/** Also caches the first page of each filter, so that switching filters works at once and offline. */
export function useFilterCounts(scope: ActionItemScope): FilterCounts {
  const { isLeader } = useCurrentMember();
  const counts = useActionItemCounts().data;
  const lists = {
    mine: useActionItems({ scope: 'mine', status: 'unfinished' }),
    assignedByMe: useActionItems({ scope: 'assignedByMe', status: 'unfinished' }),
    all: useActionItems({ scope: 'all', status: 'unfinished' }, { isEnabled: isLeader }),
  };
  const doneList = useActionItems({ scope, status: 'done' });
  const cancelledList = useActionItems({ scope, status: 'cancelled' });
  const inProgressList = {
    ...lists[scope],
    data: lists[scope].data?.filter(({ status }) => status === 'inProgress'),
  };
  const countUnfinished = (name: ActionItemScope) => countItems(lists[name], sumUnfinished(counts?.[name]));

  return {
    byScope: {
      mine: countUnfinished('mine'),
      assignedByMe: countUnfinished('assignedByMe'),
      all: countUnfinished('all'),
    },
    byStatus: {
      inProgress: countItems(inProgressList, counts?.[scope]?.inProgress),
      done: countItems(doneList, counts?.[scope]?.done),
      cancelled: countItems(cancelledList, counts?.[scope]?.cancelled),
    },
  };
}
