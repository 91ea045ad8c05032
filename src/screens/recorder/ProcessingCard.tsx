import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Notice, ProgressBar, type Step, StepTracker, useAnnouncement } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { useGetMemberName } from '../../lib/api/members';
import type { Recording } from '../../lib/api/recordings';
import { useIsOnline } from '../../lib/offline/hooks';
import { useUploadPercent } from '../../lib/recording/hooks';
import { getDurationSec, type LocalRecording } from '../../lib/recording/LocalRecordingStore';
import { spacing } from '../../theme';
import { describeProcessing, describeUpload, PROCESSING_STEPS, type Progress } from './describeProgress';
import { RecordingHeader } from './RecordingHeader';
import { RecordingActions, RecordingMenu } from './RecordingMenu';

function ProcessingSteps({
  progress: { step: currentStep, status, detail, percent },
}: {
  progress: Progress;
}) {
  const { t } = useTranslation();
  const currentIndex = PROCESSING_STEPS.indexOf(currentStep);
  const currentLabel = t(
    status === 'failed' ? 'recorder.processing.failed' : `recorder.processing.steps.${currentStep}`,
  );
  useAnnouncement(currentLabel);

  const steps = PROCESSING_STEPS.map((step, index): Step => {
    const label = t(`recorder.processing.steps.${step}`);
    if (index !== currentIndex) return { label, status: index < currentIndex ? 'complete' : 'upcoming' };
    const content = percent !== undefined && <ProgressBar progress={percent / 100} label={label} />;
    return { label, status, detail, content };
  });
  return <StepTracker steps={steps} />;
}

/** A recording whose audio is on this phone, waiting or being sent. */
export function UploadCard({ recording }: { recording: LocalRecording }): ReactElement {
  const progress = describeUpload(useUploadPercent(recording.id), useIsOnline());
  return (
    <Card style={styles.card}>
      <RecordingHeader startedAt={recording.startedAt} durationSec={getDurationSec(recording)} />
      <ProcessingSteps progress={progress} />
    </Card>
  );
}

/** A recording as the server reports it. */
export function ProcessingCard({
  recording,
  mayManage,
}: {
  recording: Recording;
  mayManage: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { member } = useCurrentMember();
  const starterName = useGetMemberName()(recording.startedBy === member.id ? undefined : recording.startedBy);

  function renderProgress() {
    if (recording.isAwaitingReopening)
      return <Notice tint="warning" message={t('recorder.processing.late')} />;
    if (recording.state === 'discarded')
      return <Notice tint="neutral" message={t('recorder.processing.discarded')} />;
    return <ProcessingSteps progress={describeProcessing(recording, starterName)} />;
  }

  return (
    <Card style={styles.card}>
      <RecordingHeader {...recording}>{mayManage && <RecordingMenu recording={recording} />}</RecordingHeader>
      {renderProgress()}
      {mayManage && <RecordingActions recording={recording} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg } });
