import type { Recording } from '../lib/api/recordings';
import type { LocalRecording } from '../lib/recording/LocalRecordingStore';
import type { FakeServices } from './createFakeServices';
import { CURRENT_MEMBER_ID } from './fixtures';
import { MEETING_ID } from './meetingFixtures';

export const RECORDING_ID = 'recording-1';
const STARTED_AT = '2027-01-17T14:30:00Z';

/** A processed recording with audio. */
export function buildRecording(overrides: Partial<Recording> = {}): Recording {
  return {
    id: RECORDING_ID,
    meetingId: MEETING_ID,
    startedBy: CURRENT_MEMBER_ID,
    startedAt: STARTED_AT,
    state: 'ready',
    captureState: 'stopped',
    durationSec: 600,
    sizeBytes: 4_800_000,
    progressPercent: 0,
    error: null,
    hasAudio: true,
    hasSpeech: true,
    isAudioDeleted: false,
    isAwaitingReopening: false,
    canRetry: false,
    deleteAfter: null,
    ...overrides,
  };
}

/** Leaves a recording and its one file on the phone, as an earlier launch would. */
export async function storeLocalRecording(
  { storage, audioFiles }: FakeServices,
  overrides: Partial<LocalRecording> = {},
  content: Buffer = Buffer.alloc(80_000, 'audio'),
) {
  const { id = RECORDING_ID } = overrides;
  const recording: LocalRecording = {
    id,
    meetingId: MEETING_ID,
    meetingTitle: 'Ward Council',
    startedAt: STARTED_AT,
    status: 'queued',
    chunks: [{ fileName: `${id}.aac`, startedAt: STARTED_AT, durationSec: 10 }],
    ...overrides,
  };
  audioFiles.files.set(`${id}.aac`, content);
  await storage.setItem(`recordings.account-1.${id}`, JSON.stringify({ version: 1, recording }));
}
