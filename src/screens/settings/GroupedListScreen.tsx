import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListScreen, RowGroupItem, SectionHeader } from '../../components';
import { spacing } from '../../theme';

export interface ListGroup<Item> {
  title: string;
  items: Item[];
}

type Row<Item> =
  | { kind: 'header'; key: string; group: ListGroup<Item> }
  | { kind: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface GroupedListScreenProps<Item> extends Pick<
  ComponentProps<typeof ListScreen>,
  | 'toolbar'
  | 'footer'
  | 'floatingButton'
  | 'header'
  | 'empty'
  | 'isLoadingMore'
  | 'onRefresh'
  | 'onEndReached'
> {
  /** An empty group is left out. */
  groups: ListGroup<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  showsCounts?: boolean;
}

/** A virtualized list of labelled cards of rows. */
export function GroupedListScreen<Item>({
  groups,
  getKey,
  renderRow,
  showsCounts = false,
  ...listProps
}: GroupedListScreenProps<Item>): ReactElement {
  const rows = groups
    .filter(({ items }) => items.length > 0)
    .flatMap((group): Row<Item>[] => [
      { kind: 'header', key: group.title, group },
      ...group.items.map((item, index) => ({
        kind: 'item' as const,
        key: getKey(item),
        item,
        isFirst: index === 0,
        isLast: index === group.items.length - 1,
      })),
    ]);

  return (
    <ListScreen
      {...listProps}
      data={rows}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item: row, index }) =>
        row.kind === 'header' ? (
          <View style={[styles.header, index > 0 && styles.laterHeader]}>
            <SectionHeader
              title={row.group.title}
              detail={showsCounts ? String(row.group.items.length) : undefined}
            />
          </View>
        ) : (
          <RowGroupItem isFirst={row.isFirst} isLast={row.isLast}>
            {renderRow(row.item)}
          </RowGroupItem>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  laterHeader: { paddingTop: spacing.lg },
});
