import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Chip,
  ChipRow,
  EmptyState,
  FloatingButton,
  ListScreen,
  QueryPlaceholder,
  RowGroupItem,
  SectionHeader,
  SegmentedControl,
  StaleNotice,
} from '../../components';
import {
  type ActionItem,
  type ActionItemScope,
  DUE_GROUPS,
  type DueGroup,
  getDueGroup,
  isUnfinished,
} from '../../lib/actionItems/rules';
import { useActionItems } from '../../lib/api/actionItems';
import { useCurrentMember } from '../../lib/api/me';
import { useToday } from '../../lib/useToday';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { ActionItemRow } from './ActionItemRow';
import { type ListedStatus, STATUS_FILTERS, useFilterCounts } from './useFilterCounts';

const SCOPES: readonly ActionItemScope[] = ['mine', 'assignedByMe', 'all'];

type ListEntry =
  | { type: 'header'; key: DueGroup }
  | { type: 'item'; key: string; item: ActionItem; isFirst: boolean; isLast: boolean };

function buildItemEntries(items: ActionItem[]): ListEntry[] {
  return items.map((item, index) => ({
    type: 'item',
    key: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

function buildGroupedEntries(items: ActionItem[], today: string): ListEntry[] {
  return DUE_GROUPS.flatMap((group): ListEntry[] => {
    const groupItems = items.filter((item) => getDueGroup(item, today) === group);
    return groupItems.length > 0 ? [{ type: 'header', key: group }, ...buildItemEntries(groupItems)] : [];
  });
}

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
  const listRef = useRef<FlashListRef<ListEntry>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [scope, status]);

  function renderEntry({ item: entry, index }: { item: ListEntry; index: number }) {
    if (entry.type === 'header') {
      return (
        <View style={index > 0 && styles.laterHeader}>
          <SectionHeader
            title={t(`actions.groups.${entry.key}`)}
            tint={entry.key === 'overdue' ? 'danger' : undefined}
          />
        </View>
      );
    }
    return (
      <RowGroupItem isFirst={entry.isFirst} isLast={entry.isLast}>
        <ActionItemRow item={entry.item} today={today} showsAssignee={scope !== 'mine'} />
      </RowGroupItem>
    );
  }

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
    <ListScreen
      listRef={listRef}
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
      header={(list.isOffline || list.error) && list.data ? <StaleNotice query={list} /> : undefined}
      data={isUnfinished(status) ? buildGroupedEntries(items, today) : buildItemEntries(items)}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      renderItem={renderEntry}
      empty={list.data ? emptyState : <QueryPlaceholder query={list} />}
      onRefresh={list.refetch}
      onEndReached={list.loadMore}
      isLoadingMore={list.isLoadingMore}
      floatingButton={
        <FloatingButton label={t('actions.create')} onPress={() => navigation.navigate('ActionEditor')} />
      }
    />
  );
}

const styles = StyleSheet.create({
  laterHeader: { paddingTop: spacing.md },
});
