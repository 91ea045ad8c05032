import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog } from '../../components';
import type { Meeting } from '../../lib/api/meetings';
import { useRecorder } from '../../lib/recording/hooks';
import { useServices } from '../../lib/services/ServicesContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';

type Step = 'idle' | 'consent' | 'starting' | 'denied' | 'failed';

/** Asks that everyone was told, then starts recording or explains why it cannot. */
export function RecordButton({ meeting, label }: { meeting: Meeting; label: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const recorder = useRecorder();
  const { systemSettings } = useServices();
  const [step, setStep] = useState<Step>('idle');
  const closeDialog = () => setStep('idle');

  async function startRecording() {
    setStep('starting');
    const result = await recorder.start(meeting);
    setStep(result === 'started' ? 'idle' : result);
    if (result === 'started') navigation.navigate('Recorder', { meetingId: meeting.id });
  }

  function openSettings() {
    closeDialog();
    void systemSettings.open();
  }

  // One dialog serves both steps: iOS cannot present a modal while another is being dismissed.
  const dialogProps =
    step === 'denied'
      ? ({
          icon: 'mic-off-outline',
          tint: 'warning',
          title: t('recorder.denied.title'),
          message: t('recorder.denied.message'),
          confirmLabel: t('recorder.denied.openSettings'),
          cancelLabel: t('recorder.denied.continue'),
          onConfirm: openSettings,
        } as const)
      : ({
          icon: 'mic-outline',
          title: t('recorder.consent.title'),
          message: t('recorder.consent.message'),
          confirmLabel: t('recorder.consent.confirm'),
          isPending: step === 'starting',
          error: step === 'failed' ? t('recorder.consent.failed') : null,
          onConfirm: startRecording,
        } as const);

  return (
    <>
      <Button variant="secondary" icon="mic-outline" label={label} onPress={() => setStep('consent')} />
      {step !== 'idle' && <ConfirmDialog {...dialogProps} onCancel={closeDialog} />}
    </>
  );
}
