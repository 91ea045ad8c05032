import { i18n } from '../../locales';
import { useEnqueueMutation } from '../offline/hooks';
import type { Mutation, Schemas } from './endpoints';
import { useGetMemberName } from './members';
import type { QueryState } from './queryState';
import { useApiQuery } from './useApiQuery';

export type Transcript = Schemas['TranscriptRead'];
export type Segment = Schemas['SegmentRead'];
export type SpeakerName = Schemas['SpeakerNameRead'];

const TRANSCRIPT_STALE_TIME_MS = 60_000;

function applyTranscriptMutation(transcripts: Transcript[], mutation: Mutation): Transcript[] {
  if (mutation.endpoint !== 'PUT /recordings/{recording_id}/speakers') return transcripts;
  const { speaker, memberId = null, guestName = null } = mutation.body;
  return transcripts.map((transcript) => {
    if (transcript.recordingId !== mutation.path.recording_id) return transcript;
    const otherNames = transcript.speakerNames.filter((name) => name.speaker !== speaker);
    return { ...transcript, speakerNames: [...otherNames, { speaker, memberId, guestName }] };
  });
}

/** One transcript for each recording that has speech. They are never written to the phone's storage. */
export function useTranscripts(
  meetingId: string,
  { refetchKey }: { refetchKey?: unknown } = {},
): QueryState<Transcript[]> {
  return useApiQuery(
    'GET /meetings/{meeting_id}/transcripts',
    { path: { meeting_id: meetingId } },
    {
      applyMutation: applyTranscriptMutation,
      refetchKey,
      isPersisted: false,
      staleTimeMs: TRANSCRIPT_STALE_TIME_MS,
    },
  );
}

/** Returns a lookup from a speaker label to the name that a leader gave it, or else the label. */
export function useGetSpeakerName(): (transcript: Transcript, speaker: string) => string {
  const getMemberName = useGetMemberName();
  return (transcript, speaker) => {
    const name = transcript.speakerNames.find((candidate) => candidate.speaker === speaker);
    return getMemberName(name?.memberId) ?? name?.guestName ?? speaker;
  };
}

export function useSetSpeakerName(): (recordingId: string, name: SpeakerName) => void {
  const enqueueMutation = useEnqueueMutation();
  return (recordingId, name) =>
    enqueueMutation(
      {
        endpoint: 'PUT /recordings/{recording_id}/speakers',
        path: { recording_id: recordingId },
        body: name,
      },
      { label: i18n.t('archive.speaker.sync'), text: name.guestName ?? undefined },
    );
}
