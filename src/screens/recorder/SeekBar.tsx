import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, View } from 'react-native';

import { Text } from '../../components';
import { formatDuration } from '../../lib/dates';
import { type RecordingPlayer, usePlaybackPosition } from '../../lib/recording/useRecordingPlayer';
import { createStyles, radius, sizes, spacing } from '../../theme';

const THUMB_SIZE = 16;

interface SeekBarProps {
  player: RecordingPlayer;
  durationSec: number;
  onSkip(direction: 1 | -1): void;
}

/** The position, as a slider and as text. Only this component renders as the audio plays. */
export function SeekBar({ player, durationSec, onSkip }: SeekBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const [drag, setDrag] = useState<{ originX: number; positionSec: number } | null>(null);
  const playerPositionSec = usePlaybackPosition(player);
  const positionSec = Math.min(drag?.positionSec ?? playerPositionSec, durationSec);
  const percent = durationSec > 0 ? (positionSec / durationSec) * 100 : 0;
  const position = formatDuration(positionSec);
  const duration = formatDuration(durationSec);

  // `locationX` is unreliable on Android once the finger leaves the view, so only the first is used.
  function moveThumb({ nativeEvent: { pageX, locationX } }: GestureResponderEvent) {
    const originX = drag?.originX ?? pageX - locationX;
    setDrag({ originX, positionSec: Math.min(1, Math.max(0, (pageX - originX) / width)) * durationSec });
  }

  function releaseThumb() {
    if (drag) player.seekTo(drag.positionSec);
    setDrag(null);
  }

  return (
    <View>
      <View
        accessible
        role="slider"
        aria-label={t('recorder.player.position')}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={t('recorder.player.positionValue', { position, duration })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => onSkip(nativeEvent.actionName === 'increment' ? 1 : -1)}
        onLayout={({ nativeEvent }) => setWidth(Math.max(1, nativeEvent.layout.width))}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={moveThumb}
        onResponderMove={moveThumb}
        onResponderRelease={releaseThumb}
        onResponderTerminate={() => setDrag(null)}
        style={styles.slider}
      >
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${percent}%` }]} />
          <View style={[styles.thumb, { left: `${percent}%` }]} />
        </View>
      </View>
      <View aria-hidden style={styles.times}>
        <Text variant="caption" style={styles.time}>
          {position}
        </Text>
        <Text variant="caption" style={styles.time}>
          {duration}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slider: { justifyContent: 'center', height: sizes.touchTarget, marginHorizontal: THUMB_SIZE / 2 },
  track: {
    justifyContent: 'center',
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
    pointerEvents: 'none',
  },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.primary },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.md,
    pointerEvents: 'none',
  },
  time: { fontVariant: ['tabular-nums'] },
}));
