import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, spacing, type TintName, useIsLargeText } from '../theme';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';
import { Text } from './Text';
import { useIsNarrowWindow } from './useIsNarrowWindow';

export interface RowContentProps {
  /** A string, or an element such as HighlightedText. */
  title: ReactNode;
  subtitle?: ReactNode;
  overline?: string;
  /** Non-interactive content before the text, such as a DateTile or an Avatar. */
  leading?: ReactNode;
  /** Drawn in a circle of `tint` before the text. */
  icon?: IconName;
  tint?: TintName;
  /** A string or non-interactive content after the text; it moves below the text when the row is too narrow. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  /** Non-interactive content below the subtitle, such as pills. */
  children?: ReactNode;
}

/** The leading, text and trailing parts shared by every kind of row. */
export function RowContent({
  title,
  subtitle,
  overline,
  leading,
  icon,
  tint,
  trailing,
  isDestructive = false,
  children,
}: RowContentProps): ReactElement {
  const styles = useRowStyles();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowWindow();
  const isTrailingBelow = isLargeText || (isNarrow && Boolean(subtitle));
  const trailingContent =
    typeof trailing === 'string' ? <Text variant="secondary">{trailing}</Text> : trailing;

  return (
    <>
      {leading}
      {icon && !isLargeText && <IconCircle icon={icon} tint={isDestructive ? 'danger' : tint} />}
      <View style={styles.text}>
        {overline ? (
          <Text variant="caption" color="textSecondary">
            {overline}
          </Text>
        ) : null}
        <Text variant="title" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {Children.toArray(children).some(Boolean) ? <View style={styles.details}>{children}</View> : null}
        {trailingContent && isTrailingBelow ? <View style={styles.details}>{trailingContent}</View> : null}
      </View>
      {trailingContent && !isTrailingBelow ? <View style={styles.trailing}>{trailingContent}</View> : null}
    </>
  );
}

export const useRowStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.inset },
  text: { flex: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: spacing.xs },
  trailing: { maxWidth: '45%' },
}));
