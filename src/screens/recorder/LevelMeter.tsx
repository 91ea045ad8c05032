import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useRecordingControllers } from '../../lib/recording/RecorderProvider';
import { createStyles, radius } from '../../theme';

const BAR_COUNT = 36;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 72;
const FLOOR_DB = -55;
const CEILING_DB = -10;

function toFraction(levelDb: number) {
  return Math.min(1, Math.max(0, (levelDb - FLOOR_DB) / (CEILING_DB - FLOOR_DB)));
}

/** The last few seconds of input, scrolling. With reduced motion, the bars light up in place. */
export function LevelMeter({ isPaused }: { isPaused: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { meter } = useRecordingControllers().recorder;
  const isMotionReduced = useReducedMotion();
  const [levels, setLevels] = useState<number[]>(() => Array(BAR_COUNT).fill(0));
  const currentLevel = levels.at(-1) ?? 0;

  useEffect(
    () =>
      meter.subscribe(() => {
        const level = toFraction(meter.getValue().levelDb);
        setLevels((previous) => [...previous.slice(1), level]);
      }),
    [meter],
  );

  return (
    <View
      accessible
      role="meter"
      aria-label={t('recorder.level')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(currentLevel * 100)}
      style={styles.meter}
    >
      {levels.map((level, index) => {
        const isLit = !isPaused && (!isMotionReduced || index < currentLevel * BAR_COUNT);
        const height = Math.max(MIN_BAR_HEIGHT, (isMotionReduced ? 0.5 : level) * MAX_BAR_HEIGHT);
        return <View key={index} style={[styles.bar, isLit && styles.litBar, { height }]} />;
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  meter: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: MAX_BAR_HEIGHT,
  },
  bar: { width: 4, borderRadius: radius.pill, backgroundColor: colors.border },
  litBar: { backgroundColor: colors.danger },
}));
