import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type TintName } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

export interface SectionHeaderProps {
  title: string;
  tint?: TintName;
  /** Muted text at the trailing edge, such as a count or a date range. */
  detail?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'icon' | 'isDisabled' | 'aria-label'>;
}

/** The uppercase label above a group; also usable as an item of a virtualized list. */
export function SectionHeader({ title, tint, detail, action }: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" aria-level={2} variant="sectionLabel" tint={tint} style={styles.title}>
        {title}
      </Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
      {action && (
        <View style={styles.action}>
          <Button {...action} variant="text" size="compact" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  // The margins keep the button's 44-point target from making the header taller.
  action: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
