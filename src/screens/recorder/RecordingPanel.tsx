import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../components';
import { type Agenda, useAgenda } from '../../lib/api/agenda';
import { useCurrentMember } from '../../lib/api/me';
import { useGetMemberName } from '../../lib/api/members';
import { type Recording, useRecordings } from '../../lib/api/recordings';
import { useMeetingSeries } from '../meetings/useMeetingSeries';
import { isOffRecord } from '../../lib/recording/AgendaFollower';
import { useLocalRecordings, useRecorder } from '../../lib/recording/hooks';
import { RecordButton } from './RecordButton';
import { RecorderAlerts } from './RecorderAlerts';

/** What another phone last confirmed about its microphone. */
function CaptureNotice({ recording, agenda }: { recording: Recording; agenda: Agenda }) {
  const { t } = useTranslation();
  const { member } = useCurrentMember();
  const name = useGetMemberName()(recording.startedBy);
  const isPaused = recording.captureState === 'paused';
  const location =
    name && recording.startedBy !== member.id
      ? t('recorder.panel.onPhone', { name })
      : t('recorder.panel.onOtherPhone');

  if (isOffRecord(agenda)) {
    const key = isPaused ? 'offRecord' : 'stillRecording';
    return (
      <Notice
        tint={isPaused ? 'success' : 'danger'}
        icon={isPaused ? 'mic-off-outline' : 'mic'}
        title={t(`recorder.panel.${key}`)}
        message={t(`recorder.panel.${key}Message`)}
      />
    );
  }
  return (
    <Notice
      tint={isPaused ? 'warning' : 'danger'}
      icon={isPaused ? 'pause' : 'mic'}
      title={t(isPaused ? 'recorder.panel.paused' : 'recorder.panel.recording')}
      message={location}
    />
  );
}

function LiveRecordingPanel({ agenda }: { agenda: Agenda }) {
  const { t } = useTranslation();
  const { meeting } = agenda;
  const { isLeader } = useCurrentMember();
  const { active, resume } = useRecorder();
  const series = useMeetingSeries(meeting);
  const recordings = useRecordings(meeting.id, { refetchKey: meeting.revision }).data ?? [];
  const localIds = useLocalRecordings().map(({ id }) => id);
  const remoteCaptures = recordings.filter(
    ({ id, captureState }) => captureState !== 'stopped' && !localIds.includes(id),
  );
  const mayRecord = isLeader && meeting.recordingEnabled && series?.recordingAllowed;

  function renderControls() {
    if (active?.meetingId === meeting.id) {
      return (
        <>
          <RecorderAlerts active={active} isOffRecord={isOffRecord(agenda)} />
          {active.pauseReason !== null && !isOffRecord(agenda) && (
            <Button variant="secondary" icon="mic" label={t('recorder.panel.resume')} onPress={resume} />
          )}
        </>
      );
    }
    if (!mayRecord) return null;
    if (active) return <Notice message={t('recorder.panel.otherMeeting', { title: active.meetingTitle })} />;
    if (isOffRecord(agenda)) {
      return (
        remoteCaptures.length === 0 && (
          <Notice icon="mic-off-outline" message={t('recorder.panel.offRecordIdle')} />
        )
      );
    }
    const label = t(remoteCaptures.length > 0 ? 'recorder.panel.recordHere' : 'recorder.panel.record');
    return <RecordButton meeting={meeting} label={label} />;
  }

  return (
    <>
      {remoteCaptures.map((recording) => (
        <CaptureNotice key={recording.id} recording={recording} agenda={agenda} />
      ))}
      {renderControls()}
    </>
  );
}

/** The Record button and the recording notices of a live meeting's agenda. */
export function RecordingPanel({ meetingId }: { meetingId: string }): ReactElement | null {
  const agenda = useAgenda(meetingId).data;
  return agenda?.meeting.status === 'live' ? <LiveRecordingPanel agenda={agenda} /> : null;
}
