import { type ComponentRef, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, View } from 'react-native';

import { ConfirmDialog, ListRow, RowGroup, Screen, StaleNotice } from '../../components';
import type { DraftEntry } from '../../lib/api/draftEntries';
import { useCurrentMember } from '../../lib/api/me';
import { type Recording, useRecordings } from '../../lib/api/recordings';
import { useTranscripts } from '../../lib/api/transcripts';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';
import type { MinutesProps } from '../archive/minutesProps';
import { TranscriptSection } from '../archive/TranscriptSection';
import { useMeetingSeries } from '../meetings/useMeetingSeries';
import { RecordingList } from '../recorder/RecordingList';
import { WardBusiness } from '../sacrament/WardBusiness';
import { ApprovalBar } from './ApprovalBar';
import { EntryCard } from './EntryCard';
import type { EditorSubject } from './EntryEditorSheet';
import { ENTRY_KINDS } from './entryRules';
import { EntrySection } from './EntrySection';
import { EntrySource } from './EntrySource';
import { ReviewHeading } from './ReviewHeading';
import { useReviewActions } from './useReviewActions';

interface DraftMinutesProps extends MinutesProps {
  onOpenEditor: (subject: EditorSubject) => void;
}

function needsAttention({ state }: Recording) {
  return state !== 'ready' && state !== 'discarded';
}

/** The review of a meeting that has ended. A member sees it without its controls. */
export function DraftMinutes({
  agenda,
  entries,
  query,
  onRefresh,
  onOpenEditor,
}: DraftMinutesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isLeader } = useCurrentMember();
  const { meeting, items } = agenda;
  const meetingId = meeting.id;
  const series = useMeetingSeries(meeting);
  const recordings = useRecordings(meetingId, { refetchKey: meeting.revision }).data ?? [];
  const transcriptQuery = useTranscripts(meetingId, { refetchKey: meeting.revision });
  const review = useReviewActions(meeting, onOpenEditor);
  const actions = isLeader ? review.actions : undefined;
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const nextEntryRef = useRef<ComponentRef<typeof View>>(null);

  function getItemIndex({ agendaItemId }: DraftEntry) {
    const index = items.findIndex(({ id }) => id === agendaItemId);
    return index < 0 ? items.length : index;
  }

  const sortedEntries = [...entries].sort(
    (first, second) =>
      ENTRY_KINDS.indexOf(first.kind) - ENTRY_KINDS.indexOf(second.kind) ||
      getItemIndex(first) - getItemIndex(second),
  );
  const nextEntry = sortedEntries.find((entry) => entry.review === 'pending');

  function renderSource({ recordingId, startSec, endSec }: DraftEntry) {
    const transcript = transcriptQuery.data?.find((candidate) => candidate.recordingId === recordingId);
    if (!transcript || startSec === null || endSec === null) return null;
    const hasAudio = recordings.some((recording) => recording.id === recordingId && recording.hasAudio);
    return <EntrySource {...{ meetingId, transcript, startSec, endSec, hasAudio }} />;
  }

  function renderEntry(entry: DraftEntry) {
    return (
      <View key={entry.id} ref={entry === nextEntry ? nextEntryRef : undefined} collapsable={false}>
        <EntryCard
          entry={entry}
          itemTitle={items[getItemIndex(entry)]?.title}
          source={renderSource(entry)}
          actions={actions}
        />
      </View>
    );
  }

  function scrollToNextEntry() {
    const content = scrollRef.current?.getInnerViewRef();
    if (!content) return;
    nextEntryRef.current?.measureLayout(content, (_x, y) =>
      scrollRef.current?.scrollTo({ y: y - spacing.xxl }),
    );
  }

  return (
    <Screen
      scrollRef={scrollRef}
      onRefresh={onRefresh}
      footer={
        isLeader && (
          <ApprovalBar
            onShowNext={scrollToNextEntry}
            meeting={meeting}
            entries={entries}
            hasAudio={recordings.some(({ hasAudio }) => hasAudio)}
          />
        )
      }
    >
      <StaleNotice query={query} />
      <ReviewHeading meeting={meeting} entries={entries} />
      <RecordingList meetingId={meetingId} filter={needsAttention} />
      {ENTRY_KINDS.map((kind) => (
        <EntrySection
          key={kind}
          kind={kind}
          entries={sortedEntries.filter((entry) => entry.kind === kind)}
          actions={actions}
          renderEntry={renderEntry}
        />
      ))}
      {series?.type === 'sacrament' && <WardBusiness meetingId={meetingId} isHiddenWhenEmpty />}
      <TranscriptSection meetingId={meetingId} query={transcriptQuery} isRecorded={recordings.length > 0} />
      <RecordingList meetingId={meetingId} filter={(recording) => !needsAttention(recording)} />
      <RowGroup>
        <ListRow
          icon="list-outline"
          title={t('review.agendaRow')}
          onPress={() => navigation.navigate('Agenda', { meetingId })}
        />
      </RowGroup>
      {review.withdrawnEntry && (
        <ConfirmDialog
          title={t('review.withdraw.title')}
          message={t('review.withdraw.message')}
          confirmLabel={t('review.withdraw.confirm')}
          isDestructive
          onConfirm={review.confirmWithdrawal}
          onCancel={review.cancelWithdrawal}
        />
      )}
    </Screen>
  );
}
