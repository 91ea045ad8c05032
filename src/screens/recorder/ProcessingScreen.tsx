import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState, QueryPlaceholder, Screen, StaleNotice, Text } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { type Meeting, useMeeting } from '../../lib/api/meetings';
import { isFinished, useRecordings } from '../../lib/api/recordings';
import { formatInstant } from '../../lib/dates';
import { useLocalRecordings } from '../../lib/recording/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ProcessingCard, UploadCard } from './ProcessingCard';
import { UnsentRecordingCard } from './UnsentRecordingCard';

function getNextStep(status: Meeting['status'], isLeader: boolean) {
  if (status === 'approved') return { route: 'Meeting', labelKey: 'openMinutes' } as const;
  if (status !== 'processing' && status !== 'review')
    return { route: 'Meeting', labelKey: 'openMeeting' } as const;
  if (!isLeader) return { route: 'Review', labelKey: 'readDraft' } as const;
  return { route: 'Review', labelKey: status === 'review' ? 'openReview' : 'openDraft' } as const;
}

function NextStepButton({ meeting: { id: meetingId, status } }: { meeting: Meeting }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { route, labelKey } = getNextStep(status, useCurrentMember().isLeader);
  return (
    <Button
      variant={status === 'review' ? 'primary' : 'secondary'}
      label={t(`recorder.processing.${labelKey}`)}
      onPress={() => navigation.navigate(route, { meetingId }, { pop: true })}
    />
  );
}

/** Each recording's upload and processing state. Audio on this phone shows even without the meeting. */
export function ProcessingScreen({ route }: ScreenProps<'Processing'>): ReactElement {
  const { meetingId } = route.params;
  const { t } = useTranslation();
  const { isLeader, timeZone } = useCurrentMember();
  const meetingQuery = useMeeting(meetingId, { isPolling: true });
  const recordingsQuery = useRecordings(meetingId, { refetchKey: meetingQuery.data?.revision });
  const meeting = meetingQuery.data;
  const unsent = useLocalRecordings().filter(
    (recording) => recording.meetingId === meetingId && recording.status !== 'capturing',
  );
  const remote = (recordingsQuery.data ?? []).filter(({ id }) => !unsent.some((local) => local.id === id));

  if (recordingsQuery.data === undefined && unsent.length === 0) {
    return (
      <Screen>
        <QueryPlaceholder query={recordingsQuery} />
      </Screen>
    );
  }

  const isUnapproved = meeting !== undefined && meeting.status !== 'approved';
  const isUploading = unsent.some(({ status }) => status === 'queued');
  const isProcessing = isUnapproved && remote.some((recording) => !isFinished(recording));

  return (
    <Screen
      onRefresh={() => Promise.all([meetingQuery.refetch(), recordingsQuery.refetch()])}
      footer={meeting && <NextStepButton meeting={meeting} />}
    >
      <StaleNotice query={recordingsQuery} />
      <View>
        <Text role="heading" variant="heading">
          {meeting?.title ?? unsent[0]?.meetingTitle ?? t('recorder.processing.title')}
        </Text>
        {meeting && (
          <Text variant="secondary">{formatInstant(meeting.startsAt, timeZone, 'weekdayDate')}</Text>
        )}
      </View>
      {remote.map((recording) => (
        <ProcessingCard key={recording.id} recording={recording} mayManage={isLeader && isUnapproved} />
      ))}
      {unsent.map((recording) =>
        recording.status === 'queued' ? (
          <UploadCard key={recording.id} recording={recording} />
        ) : (
          <UnsentRecordingCard
            key={recording.id}
            recording={recording}
            isAwaited={isUnapproved && (recordingsQuery.data?.some(({ id }) => id === recording.id) ?? true)}
          />
        ),
      )}
      {remote.length + unsent.length === 0 && (
        <EmptyState
          icon="mic-off-outline"
          title={t('recorder.processing.emptyTitle')}
          message={t('recorder.processing.emptyMessage')}
        />
      )}
      {(isUploading ? !recordingsQuery.isOffline : isProcessing) && (
        <Text variant="secondary" align="center">
          {t(isUploading ? 'recorder.processing.keepOpen' : 'recorder.processing.mayLeave')}
        </Text>
      )}
    </Screen>
  );
}
