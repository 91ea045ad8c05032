import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  Button,
  ConfirmDialog,
  ErrorNotice,
  IconButton,
  type SheetAction,
} from '../../components';
import { getErrorMessage } from '../../lib/api/errors';
import { isFinished, type Recording } from '../../lib/api/recordings';
import { useApiMutation } from '../../lib/api/useApiMutation';

type Command = 'discard' | 'deleteAudio' | 'deleteAll';

function RecordingCommandDialog({
  recording,
  command,
  onClose,
}: {
  recording: Recording;
  command: Command;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const discard = useApiMutation('POST /recordings/{recording_id}/discard');
  const deletion = useApiMutation('DELETE /recordings/{recording_id}');
  const { isPending, error } = command === 'discard' ? discard : deletion;
  const path = { recording_id: recording.id };

  function runCommand() {
    if (command === 'discard') discard.mutate({ path }, { onSuccess: onClose });
    else
      deletion.mutate({ path, query: { keepTranscript: command === 'deleteAudio' } }, { onSuccess: onClose });
  }

  return (
    <ConfirmDialog
      title={t(`recorder.menu.${command}Title`)}
      message={t(`recorder.menu.${command}Message`)}
      confirmLabel={t(command === 'discard' ? 'recorder.menu.discardConfirm' : 'common.delete')}
      isDestructive={command !== 'discard'}
      isPending={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={runCommand}
      onCancel={onClose}
    />
  );
}

/** A leader's options for deleting a recording before approval. */
export function RecordingMenu({ recording }: { recording: Recording }): ReactElement {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<Command | 'menu' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const commands: Command[] =
    recording.hasAudio && recording.hasSpeech ? ['deleteAudio', 'deleteAll'] : ['deleteAll'];
  const actions = commands.map((command): SheetAction => ({
    label: t(`recorder.menu.${command}`),
    icon: command === 'deleteAudio' ? 'volume-mute-outline' : 'trash-outline',
    isDestructive: true,
    onPress: () => setOverlay(command),
  }));

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('recorder.menu.label')}
        onPress={() => setOverlay('menu')}
      />
      {overlay === 'menu' && (
        <ActionSheet title={t('recorder.processing.title')} actions={actions} onClose={closeOverlay} />
      )}
      {overlay !== null && overlay !== 'menu' && (
        <RecordingCommandDialog recording={recording} command={overlay} onClose={closeOverlay} />
      )}
    </>
  );
}

/** Retry for a failed recording, or going on without an unfinished one. */
export function RecordingActions({ recording }: { recording: Recording }): ReactElement | null {
  const { t } = useTranslation();
  const retry = useApiMutation('POST /recordings/{recording_id}/retry');
  const [isDiscarding, setIsDiscarding] = useState(false);

  if (recording.canRetry) {
    return (
      <>
        <ErrorNotice error={retry.error} />
        <Button
          variant="secondary"
          icon="refresh"
          label={t(recording.state === 'discarded' ? 'recorder.menu.restore' : 'common.retry')}
          isPending={retry.isPending}
          onPress={() => retry.mutate({ path: { recording_id: recording.id } })}
        />
      </>
    );
  }
  if (isFinished(recording)) return null;
  return (
    <>
      <Button
        variant="text"
        size="compact"
        label={t('recorder.menu.discard')}
        onPress={() => setIsDiscarding(true)}
      />
      {isDiscarding && (
        <RecordingCommandDialog
          recording={recording}
          command="discard"
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </>
  );
}
