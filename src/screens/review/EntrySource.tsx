import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '../../components';
import type { Transcript } from '../../lib/api/transcripts';
import { formatDuration } from '../../lib/dates';
import { useRecordingPlayer } from '../../lib/recording/useRecordingPlayer';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles, radius, sizes, spacing } from '../../theme';

const MAX_QUOTED_SEGMENT_COUNT = 4;

interface EntrySourceProps {
  meetingId: string;
  transcript: Transcript;
  startSec: number;
  endSec: number;
  hasAudio: boolean;
}

/** The spoken words behind an entry. They open the transcript, and the time plays the audio. */
export function EntrySource({
  meetingId,
  transcript,
  startSec,
  endSec,
  hasAudio,
}: EntrySourceProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { recordingId, segments } = transcript;
  const player = useRecordingPlayer(hasAudio ? recordingId : undefined);
  const time = formatDuration(startSec);
  const text = segments
    .filter((segment) => segment.endSec > startSec && segment.startSec < endSec)
    .slice(0, MAX_QUOTED_SEGMENT_COUNT)
    .map((segment) => segment.text)
    .join(' ');

  return (
    <View style={styles.source}>
      <Touchable
        accessibilityHint={t('review.source.open', { time })}
        onPress={() => navigation.navigate('Transcript', { meetingId, recordingId, startSec })}
        style={styles.quote}
      >
        <Text variant="caption" color="textSecondary" numberOfLines={4}>
          {t('review.source.quote', { text })}
        </Text>
        {player.error ? (
          <Text role="alert" variant="caption" color="danger">
            {t('review.source.playFailed')}
          </Text>
        ) : null}
      </Touchable>
      {hasAudio ? (
        <Touchable
          aria-label={player.isPlaying ? t('review.source.pause') : t('review.source.play', { time })}
          onPress={() => (player.isPlaying ? player.pause() : player.playFrom(startSec))}
          style={styles.time}
        >
          <Icon name={player.isPlaying ? 'pause-circle' : 'play-circle'} size={26} color="link" />
          <Text variant="chip" color="link">
            {time}
          </Text>
        </Touchable>
      ) : (
        <View style={styles.time}>
          <Text variant="chip" color="textMuted">
            {time}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  source: { flexDirection: 'row', borderRadius: radius.input, backgroundColor: colors.inset },
  quote: { flex: 1, justifyContent: 'center', paddingVertical: spacing.sm, paddingLeft: spacing.md },
  time: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget + spacing.md,
    padding: spacing.sm,
  },
}));
