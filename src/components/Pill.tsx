import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type TintName, useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  tint?: TintName;
  icon?: IconName;
}

/** A small tinted status label. */
export function Pill({ label, tint = 'neutral', icon }: PillProps): ReactElement {
  const { tints } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: tints[tint].background }]}>
        {icon && <Icon name={icon} size={14} tint={tint} />}
        <Text variant="chip" tint={tint} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The container keeps the pill at its own size in both a column and a row.
  container: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.sheet,
  },
  label: { flexShrink: 1 },
});
