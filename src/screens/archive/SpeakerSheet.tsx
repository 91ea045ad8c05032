import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, MemberField, Sheet, Text, TextField } from '../../components';
import { MAX_LENGTH } from '../../lib/api/limits';
import { type Transcript, useSetSpeakerName } from '../../lib/api/transcripts';

interface SpeakerSheetProps {
  transcript: Transcript;
  speaker: string;
  /** Listed first. */
  attendeeIds: string[];
  onClose: () => void;
}

export function SpeakerSheet({ transcript, speaker, attendeeIds, onClose }: SpeakerSheetProps): ReactElement {
  const { t } = useTranslation();
  const setSpeakerName = useSetSpeakerName();
  const storedName = transcript.speakerNames.find((name) => name.speaker === speaker);
  const initialValues = { memberId: storedName?.memberId ?? null, guestName: storedName?.guestName ?? '' };
  const [{ memberId, guestName }, setValues] = useState(initialValues);

  function saveName() {
    setSpeakerName(transcript.recordingId, { speaker, memberId, guestName: guestName.trim() || null });
    onClose();
  }

  return (
    <Sheet
      title={t('archive.speaker.title', { speaker })}
      hasUnsavedChanges={memberId !== initialValues.memberId || guestName !== initialValues.guestName}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saveName} />}
    >
      <Text variant="secondary">{t('archive.speaker.hint')}</Text>
      <MemberField
        label={t('archive.speaker.member')}
        value={memberId}
        onChange={(nextMemberId) => setValues({ memberId: nextMemberId, guestName: '' })}
        preferredIds={attendeeIds}
        isClearable
      />
      <TextField
        label={t('archive.speaker.guest')}
        value={guestName}
        onChangeText={(nextGuestName) => setValues({ memberId: null, guestName: nextGuestName })}
        maxLength={MAX_LENGTH.name}
        autoCapitalize="words"
      />
    </Sheet>
  );
}
