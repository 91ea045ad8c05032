import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { layoutStyles } from './layoutStyles';
import { ScreenFrame, type ScreenFrameProps, useContentBottomPadding } from './ScreenFrame';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps extends ScreenFrameProps {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
}

/** A scrolling, keyboard-safe page with margins, and gaps between its children. */
export function Screen({ children, onRefresh, scrollRef, ...frameProps }: ScreenProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const paddingBottom = useContentBottomPadding(frameProps);

  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[layoutStyles.column, styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
