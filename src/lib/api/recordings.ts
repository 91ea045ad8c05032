import { useState } from 'react';

import type { Mutation, Schemas } from './endpoints';
import { useCurrentMember } from './me';
import type { QueryState } from './queryState';
import { useApiQuery } from './useApiQuery';

export type Recording = Schemas['RecordingRead'];
export type RecordingState = Schemas['RecordingState'];

const POLL_INTERVAL_MS = 3_000;
const RUNNING_STATES: readonly RecordingState[] = ['transcribing', 'drafting'];
const FINISHED_STATES: readonly RecordingState[] = ['ready', 'failed', 'discarded'];

export function isFinished({ state }: Pick<Recording, 'state'>): boolean {
  return FINISHED_STATES.includes(state);
}

function buildNewRecording(body: Schemas['RecordingCreate'], startedBy: string): Recording {
  return {
    ...body,
    startedBy,
    state: 'local',
    captureState: 'recording',
    durationSec: 0,
    sizeBytes: 0,
    progressPercent: 0,
    error: null,
    hasAudio: false,
    hasSpeech: null,
    isAudioDeleted: false,
    isAwaitingReopening: false,
    canRetry: false,
    deleteAfter: null,
  };
}

function applyRecordingMutation(items: Recording[], mutation: Mutation, meetingId: string, memberId: string) {
  switch (mutation.endpoint) {
    case 'POST /recordings': {
      const isNew = mutation.body.meetingId === meetingId && !items.some(({ id }) => id === mutation.body.id);
      return isNew ? [...items, buildNewRecording(mutation.body, memberId)] : items;
    }
    case 'PUT /recordings/{recording_id}/capture':
      return items.map((item) =>
        item.id === mutation.path.recording_id && item.captureState !== 'stopped'
          ? { ...item, ...mutation.body }
          : item,
      );
    case 'DELETE /recordings/{recording_id}':
      return mutation.query.keepTranscript
        ? items
        : items.filter(({ id }) => id !== mutation.path.recording_id);
    default:
      return items;
  }
}

/**
 * A meeting's recordings, oldest first. Pass the meeting's revision as `refetchKey` to follow
 * every change of state. It also polls while the server is working on one, for the percentage.
 */
export function useRecordings(
  meetingId: string,
  { refetchKey }: { refetchKey?: unknown } = {},
): QueryState<Recording[]> {
  const memberId = useCurrentMember().member.id;
  const [isPolling, setIsPolling] = useState(false);
  const query = useApiQuery(
    'GET /meetings/{meeting_id}/recordings',
    { path: { meeting_id: meetingId } },
    {
      refetchKey,
      pollIntervalMs: isPolling && POLL_INTERVAL_MS,
      applyMutation: ({ items }, mutation) => ({
        items: applyRecordingMutation(items, mutation, meetingId, memberId),
      }),
    },
  );
  const recordings = query.data?.items;
  const needsPolling = recordings?.some(({ state }) => RUNNING_STATES.includes(state)) ?? false;
  if (needsPolling !== isPolling) setIsPolling(needsPolling);
  return { ...query, data: recordings };
}

export function useRecording(recordingId: string | undefined): QueryState<Recording> {
  return useApiQuery(
    'GET /recordings/{recording_id}',
    { path: { recording_id: recordingId ?? '' } },
    { isEnabled: recordingId !== undefined },
  );
}
