import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipRow,
  EmptyState,
  FloatingButton,
  GroupedListScreen,
  SegmentedControl,
} from '../../components';
import { type ActionItemScope, DUE_GROUPS, getDueGroup, isUnfinished } from '../../lib/actionItems/rules';
import { useActionItems } from '../../lib/api/actionItems';
import { useCurrentMember } from '../../lib/api/me';
import { useToday } from '../../lib/useToday';
import type { ScreenProps } from '../../navigation/types';
import { ActionItemRow } from './ActionItemRow';
import { type ListedStatus, STATUS_FILTERS, useFilterCounts } from './useFilterCounts';

const SCOPES: readonly ActionItemScope[] = ['mine', 'assignedByMe', 'all'];

export function ActionListScreen({ navigation }: ScreenProps<'ActionList'>): ReactElement {
  const { t } = useTranslation();
  const { isLeader } = useCurrentMember();
  const today = useToday();
  const [selectedScope, setScope] = useState<ActionItemScope>('mine');
  const [status, setStatus] = useState<ListedStatus>('unfinished');
  const scopes = SCOPES.filter((name) => isLeader || name !== 'all');
  const scope = scopes.includes(selectedScope) ? selectedScope : 'mine';
  const list = useActionItems({ scope, status });
  const counts = useFilterCounts(scope);
  const items = list.data ?? [];
  const dueGroups = DUE_GROUPS.map((group) => ({
    title: t(`actions.groups.${group}`),
    tint: group === 'overdue' ? ('danger' as const) : undefined,
    items: items.filter((item) => getDueGroup(item, today) === group),
  }));

  const emptyKey = status === 'unfinished' ? scope : status;
  const emptyState = (
    <EmptyState
      icon="checkmark-done-outline"
      tint={status === 'unfinished' ? 'success' : 'neutral'}
      title={t(`actions.empty.${emptyKey}.title`)}
      message={t(`actions.empty.${emptyKey}.message`)}
    />
  );

  return (
    <GroupedListScreen
      toolbar={
        <>
          <SegmentedControl
            label={t('actions.scopes.label')}
            options={scopes.map((name) => ({
              value: name,
              label: t(`actions.scopes.${name}`),
              count: counts.byScope[name],
            }))}
            value={scope}
            onChange={setScope}
          />
          <ChipRow>
            {STATUS_FILTERS.map((name) => (
              <Chip
                key={name}
                role="radio"
                label={`${t(`actions.status.${name}`)} ${counts.byStatus[name] || ''}`.trim()}
                isSelected={name === status}
                onPress={() => setStatus(name)}
              />
            ))}
          </ChipRow>
        </>
      }
      query={list}
      filterKey={`${scope} ${status}`}
      groups={isUnfinished(status) ? dueGroups : [{ items }]}
      getKey={({ id }) => id}
      renderRow={(item) => <ActionItemRow item={item} today={today} showsAssignee={scope !== 'mine'} />}
      empty={emptyState}
      floatingButton={
        <FloatingButton label={t('actions.create')} onPress={() => navigation.navigate('ActionEditor')} />
      }
    />
  );
}
