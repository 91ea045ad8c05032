import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, ConfirmDialog, Notice } from '../../components';
import { getErrorCodeMessage } from '../../lib/api/errors';
import { useEnqueueMutation } from '../../lib/offline/hooks';
import { getDurationSec, type LocalRecording } from '../../lib/recording/LocalRecordingStore';
import { useRecordingControllers } from '../../lib/recording/RecorderProvider';
import { useLocalRecordingPlayer } from '../../lib/recording/useRecordingPlayer';
import { spacing } from '../../theme';
import { RecordingHeader } from './RecordingHeader';

interface UnsentRecordingCardProps {
  recording: LocalRecording;
  /** True when the server may be waiting for this recording, and must be told of its deletion. */
  isAwaited: boolean;
}

/** A recovered or refused recording, which waits for the user to upload or delete it. */
export function UnsentRecordingCard({ recording, isAwaited }: UnsentRecordingCardProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useRecordingControllers();
  const enqueueMutation = useEnqueueMutation();
  const player = useLocalRecordingPlayer(recording);
  const [isDeleting, setIsDeleting] = useState(false);
  const { id, startedAt, status, errorCode = 'unknown' } = recording;
  const durationSec = getDurationSec(recording);

  function deleteRecording() {
    void store.remove(id);
    if (!isAwaited) return;
    enqueueMutation(
      {
        endpoint: 'DELETE /recordings/{recording_id}',
        path: { recording_id: id },
        query: { keepTranscript: false },
      },
      { label: t('recorder.sync.delete') },
    );
  }

  return (
    <Card style={styles.card}>
      <RecordingHeader startedAt={startedAt} durationSec={durationSec} tint="warning" />
      {status === 'recovered' ? (
        <Notice
          tint="success"
          title={t('recorder.local.recoveredTitle')}
          message={t('recorder.local.recoveredMessage')}
        />
      ) : (
        <Notice
          tint="warning"
          title={t('recorder.local.refusedTitle')}
          message={t('recorder.local.refusedMessage', { cause: getErrorCodeMessage(errorCode) })}
        />
      )}
      {player.error ? <Notice tint="danger" message={t('recorder.local.playbackFailed')} /> : null}
      <Button
        icon="cloud-upload-outline"
        label={t(status === 'recovered' ? 'recorder.local.upload' : 'common.retry')}
        onPress={() => store.update(id, { status: 'queued', errorCode: undefined })}
      />
      {durationSec > 0 && (
        <Button
          variant="secondary"
          icon={player.isPlaying ? 'pause' : 'play'}
          label={t(player.isPlaying ? 'recorder.player.pause' : 'recorder.local.listen')}
          isPending={player.isLoading}
          onPress={player.isPlaying ? player.pause : player.play}
        />
      )}
      <Button
        variant="destructiveText"
        label={t('recorder.local.delete')}
        onPress={() => setIsDeleting(true)}
      />
      {isDeleting && (
        <ConfirmDialog
          isDestructive
          title={t('recorder.local.deleteTitle')}
          message={t('recorder.local.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteRecording}
          onCancel={() => setIsDeleting(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
