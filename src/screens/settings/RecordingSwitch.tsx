import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, Notice, RowGroup, Section, SwitchRow } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import type { SeriesType } from '../../lib/api/series';

interface RecordingSwitchProps {
  seriesType: SeriesType;
  value: boolean;
  onChange: (isAllowed: boolean) => void;
}

/** Says what happens to the audio, and asks the admin to check church policy before allowing it. */
export function RecordingSwitch({ seriesType, value, onChange }: RecordingSwitchProps): ReactElement {
  const { t } = useTranslation();
  const { retentionDays } = useCurrentMember().organization;
  const [isConfirming, setIsConfirming] = useState(false);

  function allowRecording() {
    setIsConfirming(false);
    onChange(true);
  }

  return (
    <Section
      title={t('settings.recording.title')}
      footnote={t('settings.recording.note', { count: retentionDays })}
    >
      <RowGroup>
        <SwitchRow
          icon="mic-outline"
          title={t('settings.recording.allow')}
          subtitle={t('settings.recording.allowHint')}
          value={value}
          onChange={(isAllowed) => (isAllowed ? setIsConfirming(true) : onChange(false))}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmDialog
          icon="mic-outline"
          title={t('settings.recording.confirmTitle')}
          message={t('settings.recording.confirmMessage')}
          confirmLabel={t('settings.recording.confirm')}
          onConfirm={allowRecording}
          onCancel={() => setIsConfirming(false)}
        >
          {seriesType === 'sacrament' && (
            <Notice tint="warning" message={t('settings.recording.sacramentWarning')} />
          )}
        </ConfirmDialog>
      )}
    </Section>
  );
}
