import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox, ListRow, PersonChip, Pill } from '../../components';
import { type ActionItem, isUnfinished } from '../../lib/actionItems/rules';
import { useGetMemberName } from '../../lib/api/members';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DuePill, StatusPill } from './ActionItemPills';
import { useStatusControl } from './useStatusControl';

interface ActionItemRowProps {
  item: ActionItem;
  today: string;
  showsAssignee: boolean;
}

export function ActionItemRow({ item, today, showsAssignee }: ActionItemRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const assigneeName = useGetMemberName()(item.assigneeId);
  const { isAllowed, setStatus } = useStatusControl(item);

  return (
    <ListRow
      title={item.title}
      onPress={() => navigation.navigate('ActionDetail', { actionItemId: item.id })}
      trailingControl={
        isAllowed &&
        item.status !== 'cancelled' && (
          <Checkbox
            label={t('actions.markDone', { title: item.title })}
            isChecked={item.status === 'done'}
            onChange={(isChecked) => setStatus(isChecked ? 'done' : 'open')}
          />
        )
      }
    >
      {isUnfinished(item.status) && <DuePill item={item} today={today} />}
      {item.status !== 'open' && <StatusPill status={item.status} finishedAt={item.finishedAt} />}
      {showsAssignee && assigneeName && <PersonChip name={assigneeName} />}
      {item.commentCount > 0 && <Pill label={t('actions.comments.count', { count: item.commentCount })} />}
    </ListRow>
  );
}
