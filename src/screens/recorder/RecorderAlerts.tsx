import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, useAnnouncement } from '../../components';
import type { ActiveRecording } from '../../lib/recording/Recorder';

interface RecorderAlertsProps {
  active: ActiveRecording;
  isOffRecord: boolean;
}

function listAlertKeys({ active: { pauseReason, warnings }, isOffRecord }: RecorderAlertsProps) {
  if (pauseReason === null) return warnings;
  if (isOffRecord) return ['offRecord'] as const;
  if (pauseReason === 'offRecord') return ['offRecordEnded'] as const;
  return pauseReason === 'user' ? [] : [pauseReason];
}

/** Why the recording paused by itself, or what may cut it short. */
export function RecorderAlerts(props: RecorderAlertsProps): ReactElement[] {
  const { t } = useTranslation();
  const keys = listAlertKeys(props);
  useAnnouncement(keys[0] && t(`recorder.alerts.${keys[0]}.title`));

  return keys.map((key) => (
    <Notice
      key={key}
      tint={key === 'offRecord' ? 'council' : 'warning'}
      icon={key === 'offRecord' ? 'mic-off-outline' : undefined}
      title={t(`recorder.alerts.${key}.title`)}
      message={t(`recorder.alerts.${key}.message`)}
    />
  ));
}
