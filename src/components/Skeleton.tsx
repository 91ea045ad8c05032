import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles, radius, spacing, useTheme } from '../theme';
import { RowGroup } from './RowGroup';
import { useIsSpinnerDue } from './useIsSpinnerDue';

const PULSE_DURATION_MS = 900;

/** Placeholder rows for a loading list, with a spinner after two seconds. */
export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const isSpinnerDue = useIsSpinnerDue();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Animated.View key={index} style={[styles.row, pulseStyle]}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, { width: index % 2 === 0 ? '75%' : '60%' }]} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </Animated.View>
        ))}
      </RowGroup>
      {isSpinnerDue && <ActivityIndicator aria-hidden testID="skeleton-spinner" color={colors.primary} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { gap: spacing.lg },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  tile: { width: 42, height: 46, borderRadius: radius.input, backgroundColor: colors.border },
  lines: { flex: 1, gap: spacing.sm },
  line: { height: 14, borderRadius: radius.pill, backgroundColor: colors.border },
  shortLine: { width: '40%', height: 10 },
}));
