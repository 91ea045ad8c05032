import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../theme';
import { ScreenFrame, type ScreenFrameProps, useContentBottomPadding } from './ScreenFrame';
import { Spinner } from './Spinner';
import { useRefreshControl } from './useRefreshControl';

interface ListScreenProps<Item> extends ScreenFrameProps, Omit<FlashListProps<Item>, 'onRefresh'> {
  /** Scrolls with the list, above its first item. */
  header?: ReactNode;
  /** Shown while `data` is empty: a Skeleton, an EmptyState or an ErrorState. */
  empty?: ReactElement;
  isLoadingMore?: boolean;
  onRefresh?: () => Promise<unknown>;
  listRef?: Ref<FlashListRef<Item>>;
}

/** A page whose content is a virtualized list. Other props go to FlashList. */
export function ListScreen<Item>({
  toolbar,
  footer,
  floatingButton,
  header,
  empty,
  isLoadingMore = false,
  onRefresh,
  listRef,
  ...listProps
}: ListScreenProps<Item>): ReactElement {
  const { width } = useWindowDimensions();
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useContentBottomPadding({ footer, floatingButton });
  const paddingHorizontal = spacing.lg + Math.max(0, width - sizes.contentMaxWidth) / 2;

  return (
    <ScreenFrame toolbar={toolbar} footer={footer} floatingButton={floatingButton}>
      <FlashList
        ref={listRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReachedThreshold={0.5}
        // FlashList's default keeps the first visible item in position, which hides items inserted above it.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={{ paddingTop: spacing.lg, paddingHorizontal, paddingBottom }}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={empty}
        ListFooterComponent={isLoadingMore ? <Spinner /> : null}
        {...listProps}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingBottom: spacing.lg },
});
