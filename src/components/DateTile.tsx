import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { fonts, radius, spacing, type TintName, useTheme } from '../theme';
import { Text } from './Text';

const MAX_FONT_SCALE = 1.3;

interface DateTileProps {
  day: string | number;
  weekday: string;
  tint?: TintName;
}

/** The day of the month above its abbreviated weekday, on a tinted tile. */
export function DateTile({ day, weekday, tint = 'council' }: DateTileProps): ReactElement {
  const { tints } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: tints[tint].background }]}>
      <Text variant="title" tint={tint} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.day}>
        {day}
      </Text>
      <Text variant="sectionLabel" tint={tint} maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.weekday}>
        {weekday}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 42,
    minHeight: 46,
    padding: spacing.xs,
    borderRadius: radius.input,
  },
  day: { fontFamily: fonts.extrabold, fontSize: 17, lineHeight: 21 },
  weekday: { fontSize: 11, lineHeight: 14, letterSpacing: 0.3 },
});
