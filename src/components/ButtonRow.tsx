import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeText } from '../theme';
import { useIsNarrowWindow } from './useIsNarrowWindow';

/** Returns the size at which two buttons fit side by side. */
export function useRowButtonSize(): 'compact' | 'regular' {
  return useIsNarrowWindow() ? 'compact' : 'regular';
}

/** Buttons side by side, stacked when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, !isLargeText && styles.row]}>
      {Children.map(
        children,
        (button) => button && <View style={!isLargeText && styles.cell}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { flexGrow: 1 },
});
