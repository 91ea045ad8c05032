import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QueryState } from '../lib/api/queryState';
import type { ListState } from '../lib/api/useApiList';
import { spacing, type TintName } from '../theme';
import { ListScreen } from './ListScreen';
import { QueryPlaceholder } from './QueryPlaceholder';
import { RowGroupItem } from './RowGroupItem';
import type { ScreenFrameProps } from './ScreenFrame';
import { SectionHeader } from './SectionHeader';
import { StaleNotice } from './StaleNotice';

interface ListGroup<Item> {
  /** A group without a title has no header. */
  title?: string;
  tint?: TintName;
  items: Item[];
}

type ListEntry<Item> =
  | { kind: 'header'; key: string; title: string; group: ListGroup<Item> }
  | { kind: 'item'; key: string; item: Item; isFirst: boolean; isLast: boolean };

interface GroupedListScreenProps<Item> extends ScreenFrameProps {
  /** An empty group is left out. */
  groups: ListGroup<Item>[];
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactElement;
  /** Shown when no group has an item, and `query` has its data. */
  empty: ReactElement;
  /** The source of `groups`. It provides the placeholder, the stale notice, refreshing and paging. */
  query?: QueryState<unknown> & Partial<Pick<ListState<unknown>, 'loadMore' | 'isLoadingMore'>>;
  showsCounts?: boolean;
  /** The list scrolls to its top whenever this changes. */
  filterKey?: string;
}

/** Starts a new group wherever `getTitle` differs from that of the previous item. */
export function groupConsecutiveItems<Item>(
  items: readonly Item[],
  getTitle: (item: Item) => string,
): ListGroup<Item>[] {
  const groups: ListGroup<Item>[] = [];
  for (const item of items) {
    const title = getTitle(item);
    if (groups.at(-1)?.title !== title) groups.push({ title, items: [] });
    groups.at(-1)?.items.push(item);
  }
  return groups;
}

function buildEntries<Item>(group: ListGroup<Item>, getKey: (item: Item) => string): ListEntry<Item>[] {
  const { title, items } = group;
  const entries = items.map((item, index): ListEntry<Item> => ({
    kind: 'item',
    key: getKey(item),
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
  return title && items.length > 0 ? [{ kind: 'header', key: title, title, group }, ...entries] : entries;
}

/** A virtualized list of labelled cards of rows. */
export function GroupedListScreen<Item>({
  groups,
  getKey,
  renderRow,
  empty,
  query,
  showsCounts = false,
  filterKey,
  ...frameProps
}: GroupedListScreenProps<Item>): ReactElement {
  const isStale = query?.data !== undefined && (query.isOffline || Boolean(query.error));
  const listRef = useRef<FlashListRef<ListEntry<Item>>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [filterKey]);

  return (
    <ListScreen
      {...frameProps}
      listRef={listRef}
      header={isStale && <StaleNotice query={query} />}
      empty={query && query.data === undefined ? <QueryPlaceholder query={query} /> : empty}
      onRefresh={query?.refetch}
      onEndReached={query?.loadMore}
      isLoadingMore={query?.isLoadingMore}
      data={groups.flatMap((group) => buildEntries(group, getKey))}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item: entry, index }) =>
        entry.kind === 'header' ? (
          <View style={index > 0 && styles.laterHeader}>
            <SectionHeader
              title={entry.title}
              tint={entry.group.tint}
              detail={showsCounts ? String(entry.group.items.length) : undefined}
            />
          </View>
        ) : (
          <RowGroupItem isFirst={entry.isFirst} isLast={entry.isLast}>
            {renderRow(entry.item)}
          </RowGroupItem>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ laterHeader: { paddingTop: spacing.md } });
