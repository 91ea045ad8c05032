import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius, type TintName, useTheme } from '../theme';

interface ProgressBarProps {
  /** A fraction from 0 to 1; other values are clamped. */
  progress: number;
  /** The accessible name. */
  label: string;
  tint?: TintName;
}

/** A determinate progress bar. */
export function ProgressBar({ progress, label, tint = 'council' }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { tints } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tints[tint].text }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radius.pill },
}));
