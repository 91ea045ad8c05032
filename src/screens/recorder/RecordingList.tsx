import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Card, Notice, Pill, Section, Text } from '../../components';
import { getErrorCodeMessage } from '../../lib/api/errors';
import { useCurrentMember } from '../../lib/api/me';
import { useMeeting } from '../../lib/api/meetings';
import { isFinished, type Recording, useRecordings } from '../../lib/api/recordings';
import { formatInstant } from '../../lib/dates';
import { useRecordingPlayer } from '../../lib/recording/useRecordingPlayer';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AudioPlayer } from './AudioPlayer';
import { RecordingHeader } from './RecordingHeader';
import { RecordingActions, RecordingMenu } from './RecordingMenu';

function RecordingStatus({ recording }: { recording: Recording }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { state, meetingId } = recording;

  if (recording.isAwaitingReopening) return <Notice tint="warning" message={t('recorder.processing.late')} />;
  if (state === 'failed') {
    const cause = getErrorCodeMessage(recording.error ?? 'processing_failed');
    return <Notice tint="warning" title={t('recorder.processing.failed')} message={cause} />;
  }
  if (state === 'discarded') return <Text variant="secondary">{t('recorder.processing.discarded')}</Text>;
  if (state === 'ready') {
    return recording.hasSpeech === false && <Text variant="secondary">{t('recorder.list.noSpeech')}</Text>;
  }
  return (
    <>
      <View>
        <Pill tint="warning" icon="time-outline" label={t(`recorder.list.states.${state}`)} />
      </View>
      <Button
        variant="secondary"
        label={t('recorder.list.showProgress')}
        onPress={() => navigation.navigate('Processing', { meetingId }, { pop: true })}
      />
    </>
  );
}

function RecordingCard({ recording, mayManage }: { recording: Recording; mayManage: boolean }) {
  const { t } = useTranslation();
  const { timeZone } = useCurrentMember();
  const { hasAudio, deleteAfter } = recording;
  const player = useRecordingPlayer(hasAudio ? recording.id : undefined);

  return (
    <Card>
      <RecordingHeader {...recording}>{mayManage && <RecordingMenu recording={recording} />}</RecordingHeader>
      {hasAudio && isFinished(recording) && (
        <AudioPlayer player={player} durationSec={recording.durationSec} />
      )}
      <RecordingStatus recording={recording} />
      {hasAudio && deleteAfter && (
        <Text variant="caption" align="center">
          {t('recorder.list.keptUntil', { date: formatInstant(deleteAfter, timeZone, 'date') })}
        </Text>
      )}
      {recording.isAudioDeleted && <Text variant="secondary">{t('recorder.errors.audio_deleted')}</Text>}
      {mayManage && <RecordingActions recording={recording} />}
    </Card>
  );
}

interface RecordingListProps {
  meetingId: string;
  filter?: (recording: Recording) => boolean;
}

/** An ended meeting's recordings, each with its state, its player and a leader's options. */
export function RecordingList({ meetingId, filter }: RecordingListProps): ReactElement | null {
  const { t } = useTranslation();
  const { isLeader } = useCurrentMember();
  const meeting = useMeeting(meetingId).data;
  const allRecordings = useRecordings(meetingId, { refetchKey: meeting?.revision }).data ?? [];
  const recordings = filter ? allRecordings.filter(filter) : allRecordings;
  if (recordings.length === 0) return null;

  const mayManage = isLeader && meeting !== undefined && meeting.status !== 'approved';
  return (
    <Section title={t('recorder.list.title', { count: recordings.length })}>
      {recordings.map((recording) => (
        <RecordingCard key={recording.id} recording={recording} mayManage={mayManage} />
      ))}
    </Section>
  );
}
