import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon, IconButton, Notice, Text, Touchable } from '../../components';
import { ApiError, getErrorMessage } from '../../lib/api/errors';
import { useRecording } from '../../lib/api/recordings';
import type { RecordingPlayer } from '../../lib/recording/useRecordingPlayer';
import { createStyles, radius, sizes, spacing, useTheme } from '../../theme';
import { SeekBar } from './SeekBar';

const SKIP_SEC = 15;
const RATES = [1, 1.25, 1.5, 2];
const SIDE_WIDTH = 56;

interface AudioPlayerProps {
  player: RecordingPlayer;
  /** Fetched when omitted. */
  durationSec?: number;
}

export function AudioPlayer({ player, durationSec: knownDurationSec }: AudioPlayerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const recording = useRecording(knownDurationSec === undefined ? player.recordingId : undefined).data;
  const durationSec = knownDurationSec ?? recording?.durationSec ?? 0;
  const { isPlaying, isLoading, rate, error } = player;

  function skip(direction: 1 | -1) {
    player.seekTo(Math.min(player.positionSec.getValue() + direction * SKIP_SEC, durationSec));
  }

  return (
    <View role="group" aria-label={t('recorder.player.label')}>
      {error ? (
        <Notice
          tint="danger"
          message={error instanceof ApiError ? getErrorMessage(error) : t('recorder.player.failed')}
        />
      ) : null}
      <SeekBar player={player} durationSec={durationSec} onSkip={skip} />
      <View style={styles.controls}>
        <View style={styles.spacer} />
        <View style={styles.transport}>
          <IconButton
            icon="play-back"
            color="primary"
            label={t('recorder.player.back')}
            onPress={() => skip(-1)}
          />
          <Touchable
            aria-label={t(isPlaying ? 'recorder.player.pause' : 'recorder.player.play')}
            aria-busy={isLoading}
            onPress={() => (isPlaying ? player.pause() : player.play())}
            style={styles.playButton}
          >
            {isLoading ? (
              <ActivityIndicator aria-hidden color={colors.onPrimary} />
            ) : (
              <Icon name={isPlaying ? 'pause' : 'play'} size={24} color="onPrimary" />
            )}
          </Touchable>
          <IconButton
            icon="play-forward"
            color="primary"
            label={t('recorder.player.forward')}
            onPress={() => skip(1)}
          />
        </View>
        <Touchable
          aria-label={t('recorder.player.rateLabel', { rate })}
          onPress={() => player.setRate(RATES[RATES.indexOf(rate) + 1] ?? 1)}
          style={styles.rate}
        >
          <Text variant="label" color="primary" align="right" maxFontSizeMultiplier={1.3}>
            {t('recorder.player.rate', { rate })}
          </Text>
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  transport: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  spacer: { flexShrink: 1, width: SIDE_WIDTH },
  rate: { justifyContent: 'center', width: SIDE_WIDTH },
  playButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.control,
    height: sizes.control,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
