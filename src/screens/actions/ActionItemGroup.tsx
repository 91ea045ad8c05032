import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Notice, RowGroup, Skeleton } from '../../components';
import type { ActionItem } from '../../lib/actionItems/rules';
import { getErrorMessage } from '../../lib/api/errors';
import type { ListState } from '../../lib/api/useApiList';
import { useToday } from '../../lib/useToday';
import { ActionItemRow } from './ActionItemRow';

interface ActionItemGroupProps {
  list: ListState<ActionItem>;
  emptyText: string;
  showsAssignee?: boolean;
  maxCount?: number;
}

/** A card of action items inside another screen, with its own loading, empty and error states. */
export function ActionItemGroup({
  list,
  emptyText,
  showsAssignee = true,
  maxCount,
}: ActionItemGroupProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();

  if (!list.data) {
    if (list.isOffline) {
      return <Notice tint="neutral" icon="cloud-offline-outline" message={t('actions.notCached')} />;
    }
    if (!list.error) return <Skeleton rowCount={2} />;
    const action = { label: t('common.retry'), onPress: list.refetch };
    return (
      <Notice
        tint="warning"
        title={t('actions.loadFailed')}
        message={getErrorMessage(list.error)}
        action={action}
      />
    );
  }
  return (
    <RowGroup>
      {list.data.length === 0 && <ListRow icon="checkmark-done-outline" tint="success" title={emptyText} />}
      {list.data.slice(0, maxCount).map((item) => (
        <ActionItemRow key={item.id} item={item} today={today} showsAssignee={showsAssignee} />
      ))}
    </RowGroup>
  );
}
