import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, FloatingButton, ListScreen, SearchField, Text } from '../../components';
import type { Agenda } from '../../lib/api/agenda';
import { useCurrentMember } from '../../lib/api/me';
import { type Segment, type Transcript, useGetSpeakerName } from '../../lib/api/transcripts';
import {
  type RecordingPlayer,
  usePlaybackPosition,
  useRecordingPlayer,
} from '../../lib/recording/useRecordingPlayer';
import { AudioPlayer } from '../recorder/AudioPlayer';
import { type EditorSubject, EntryEditorSheet } from '../review/EntryEditorSheet';
import { SpeakerSheet } from './SpeakerSheet';
import { findSegmentIndex, listLines, type TranscriptLine } from './transcriptLines';
import { TranscriptRow } from './TranscriptRow';

const CURRENT_LINE_VIEW_POSITION = 0.3;

interface PositionObserverProps {
  player: RecordingPlayer;
  segments: Segment[];
  onSegmentChange: (segmentIndex: number) => void;
}

/** Keeps the position's frequent updates from rendering the list. */
function PositionObserver({ player, segments, onSegmentChange }: PositionObserverProps) {
  const positionSec = usePlaybackPosition(player);
  const segmentIndex = positionSec > 0 ? findSegmentIndex(segments, positionSec) : null;
  useEffect(() => {
    if (segmentIndex !== null) onSegmentChange(segmentIndex);
  }, [segmentIndex, onSegmentChange]);
  return null;
}

interface TranscriptListProps {
  transcript: Transcript;
  agenda: Agenda | undefined;
  hasAudio: boolean;
  startSec: number | undefined;
  recordingSelector: ReactNode;
}

/** One recording's transcript, virtualized. It follows the audio until the reader scrolls. */
export function TranscriptList({
  transcript,
  agenda,
  hasAudio,
  startSec,
  recordingSelector,
}: TranscriptListProps): ReactElement {
  const { t } = useTranslation();
  const { isLeader } = useCurrentMember();
  const getSpeakerName = useGetSpeakerName();
  const { recordingId, segments } = transcript;
  const player = useRecordingPlayer(hasAudio ? recordingId : undefined);
  const listRef = useRef<FlashListRef<TranscriptLine>>(null);
  const linkedIndex = startSec === undefined ? undefined : findSegmentIndex(segments, startSec);
  const [currentIndex, setCurrentIndex] = useState(linkedIndex);
  const [isFollowing, setIsFollowing] = useState(true);
  const [searchText, setSearchText] = useState('');
  const [renamedSpeaker, setRenamedSpeaker] = useState<string | null>(null);
  const [editorSubject, setEditorSubject] = useState<EditorSubject | null>(null);

  const lines = listLines(segments, searchText);
  const isSearching = searchText.trim() !== '';
  const status = agenda?.meeting.status;
  const canAddEntry = isLeader && (status === 'review' || status === 'processing');
  const followedIndex = isFollowing && !isSearching ? currentIndex : undefined;

  useEffect(() => {
    if (followedIndex === undefined) return;
    void listRef.current?.scrollToIndex({
      index: followedIndex,
      viewPosition: CURRENT_LINE_VIEW_POSITION,
      animated: player.isPlaying,
    });
  }, [followedIndex, player.isPlaying]);

  function changeSearchText(text: string) {
    setSearchText(text);
    listRef.current?.scrollToTop();
  }

  function selectLine({ segmentIndex, segment }: TranscriptLine) {
    setSearchText('');
    setCurrentIndex(segmentIndex);
    setIsFollowing(true);
    if (hasAudio) player.playFrom(segment.startSec);
  }

  function addEntry({ text, startSec: segmentStartSec, endSec, agendaItemId }: Segment) {
    const item = agenda?.items.find(({ id }) => id === agendaItemId);
    setEditorSubject({
      kind: 'decision',
      text,
      agendaItemId: item?.id,
      recordingId,
      startSec: segmentStartSec,
      endSec,
    });
  }

  function renderLine({ item: line }: { item: TranscriptLine }) {
    return (
      <TranscriptRow
        line={line}
        speakerName={getSpeakerName(transcript, line.segment.speaker)}
        itemTitle={agenda?.items.find(({ id }) => id === line.startedItemId)?.title}
        searchText={searchText}
        isCurrent={line.segmentIndex === currentIndex}
        onPress={() => selectLine(line)}
        onRenameSpeaker={isLeader ? () => setRenamedSpeaker(line.segment.speaker) : undefined}
        onAddEntry={canAddEntry ? () => addEntry(line.segment) : undefined}
      />
    );
  }

  return (
    <>
      <ListScreen
        listRef={listRef}
        data={lines}
        renderItem={renderLine}
        keyExtractor={({ segmentIndex }) => String(segmentIndex)}
        initialScrollIndex={linkedIndex}
        onScrollBeginDrag={() => setIsFollowing(false)}
        toolbar={
          <>
            <SearchField
              label={t('archive.transcript.find')}
              value={searchText}
              onChangeText={changeSearchText}
            />
            {recordingSelector}
          </>
        }
        header={
          !isSearching && (
            <Text variant="caption">
              {t(isLeader ? 'archive.transcript.cautionForLeader' : 'archive.transcript.caution')}
            </Text>
          )
        }
        empty={
          <EmptyState
            icon="search-outline"
            title={t('archive.transcript.noMatches')}
            message={t('archive.transcript.noMatchesMessage')}
          />
        }
        floatingButton={
          player.isPlaying &&
          !isFollowing && (
            <FloatingButton
              icon="locate-outline"
              label={t('archive.transcript.follow')}
              onPress={() => setIsFollowing(true)}
            />
          )
        }
        footer={hasAudio && <AudioPlayer player={player} />}
      />
      <PositionObserver player={player} segments={segments} onSegmentChange={setCurrentIndex} />
      {renamedSpeaker !== null && (
        <SpeakerSheet
          transcript={transcript}
          speaker={renamedSpeaker}
          attendeeIds={agenda?.attendance.map(({ memberId }) => memberId) ?? []}
          onClose={() => setRenamedSpeaker(null)}
        />
      )}
      {editorSubject && agenda && (
        <EntryEditorSheet agenda={agenda} subject={editorSubject} onClose={() => setEditorSubject(null)} />
      )}
    </>
  );
}
