import type { Agenda } from '../lib/api/agenda';
import type { DraftEntry } from '../lib/api/draftEntries';
import type { Schemas } from '../lib/api/endpoints';
import type { Transcript } from '../lib/api/transcripts';
import type { FakeHandlers } from './fakeApi';
import { CURRENT_MEMBER_ID } from './fixtures';
import { buildAgenda, buildAgendaItem, MEETING_ID } from './meetingFixtures';

export const RECORDING_ID = 'recording-1';

export function buildEntry(overrides: Partial<DraftEntry> = {}): DraftEntry {
  return {
    id: 'entry-1',
    meetingId: MEETING_ID,
    kind: 'decision',
    text: 'Serve chili',
    review: 'pending',
    agendaItemId: null,
    recordingId: null,
    startSec: null,
    endSec: null,
    suggestedAssignee: null,
    suggestedDueDate: null,
    assigneeId: null,
    dueDate: null,
    createdBy: null,
    markedAt: null,
    isModified: false,
    ...overrides,
  };
}

/** Has one five-second segment per text, alternating between two speakers. */
export function buildTranscript(texts: string[], recordingId = RECORDING_ID): Transcript {
  const segments = texts.map((text, index) => ({
    startSec: index * 5,
    endSec: index * 5 + 5,
    speaker: `Speaker ${(index % 2) + 1}`,
    text,
    agendaItemId: null,
  }));
  return { recordingId, segments, speakerNames: [] };
}

function buildReadyRecording({ recordingId }: Transcript): Schemas['RecordingRead'] {
  return {
    id: recordingId,
    meetingId: MEETING_ID,
    startedBy: CURRENT_MEMBER_ID,
    startedAt: '2027-01-17T14:30:00Z',
    state: 'ready',
    captureState: 'stopped',
    durationSec: 600,
    sizeBytes: 4_800_000,
    progressPercent: 100,
    error: null,
    hasAudio: true,
    hasSpeech: true,
    isAudioDeleted: false,
    isAwaitingReopening: false,
    canRetry: false,
    deleteAfter: null,
  };
}

export interface MinutesRecords {
  agenda?: Agenda;
  entries?: DraftEntry[];
  transcripts?: Transcript[];
}

/** Serves a meeting in review, with a playable recording for each transcript. */
export function buildMinutesHandlers({
  agenda = buildAgenda({ status: 'review' }, [buildAgendaItem()]),
  entries = [],
  transcripts = [],
}: MinutesRecords): FakeHandlers {
  return {
    'GET /action-items': { items: [], nextCursor: null },
    'GET /meetings/{meeting_id}': agenda.meeting,
    'GET /meetings/{meeting_id}/agenda': agenda,
    'GET /meetings/{meeting_id}/draft-entries': entries,
    'GET /meetings/{meeting_id}/transcripts': transcripts,
    'GET /meetings/{meeting_id}/recordings': { items: transcripts.map(buildReadyRecording) },
    'GET /recordings/{recording_id}/playback': { url: 'https://audio.example.org/1.m4a', expiresInSec: 600 },
  };
}
