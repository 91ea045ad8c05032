import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, EmptyState, QueryPlaceholder, Screen } from '../../components';
import { useAgenda } from '../../lib/api/agenda';
import { useRecordings } from '../../lib/api/recordings';
import { useTranscripts } from '../../lib/api/transcripts';
import type { ScreenProps } from '../../navigation/types';
import { TranscriptList } from './TranscriptList';

export function TranscriptScreen({ route: { params } }: ScreenProps<'Transcript'>): ReactElement {
  const { t } = useTranslation();
  const query = useTranscripts(params.meetingId);
  const agenda = useAgenda(params.meetingId).data;
  const recordings = useRecordings(params.meetingId).data;
  const [selectedId, setSelectedId] = useState(params.recordingId);
  const transcripts = query.data ?? [];
  const transcript = transcripts.find(({ recordingId }) => recordingId === selectedId) ?? transcripts[0];

  function renderPlaceholder() {
    if (query.data) {
      return (
        <EmptyState
          icon="reader-outline"
          title={t('archive.transcript.none')}
          message={t('archive.transcript.noneMessage')}
        />
      );
    }
    if (query.isOffline && !query.isHidden) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tint="warning"
          title={t('sync.notCached.title')}
          message={t('archive.transcript.offline')}
        />
      );
    }
    return <QueryPlaceholder query={query} noAccessMessage={t('archive.noAccess')} />;
  }

  if (!transcript) return <Screen>{renderPlaceholder()}</Screen>;

  const { recordingId } = transcript;
  const isLinkedRecording = recordingId === (params.recordingId ?? transcripts[0]?.recordingId);
  // A deep link delivers its parameters as strings.
  const startSec = isLinkedRecording && params.startSec !== undefined ? Number(params.startSec) : undefined;

  return (
    <TranscriptList
      key={`${recordingId}:${startSec}`}
      transcript={transcript}
      agenda={agenda}
      hasAudio={recordings?.find(({ id }) => id === recordingId)?.hasAudio ?? false}
      startSec={Number.isFinite(startSec) ? startSec : undefined}
      recordingSelector={
        transcripts.length > 1 && (
          <ChipRow>
            {transcripts.map((option, index) => (
              <Chip
                key={option.recordingId}
                role="radio"
                label={t('archive.transcript.part', { number: index + 1 })}
                isSelected={option === transcript}
                onPress={() => setSelectedId(option.recordingId)}
              />
            ))}
          </ChipRow>
        )
      }
    />
  );
}
