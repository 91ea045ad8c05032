import { useEffect, useMemo, useState } from 'react';

import type { ApiClient } from '../api/client';
import { ApiError } from '../api/errors';
import { useIsScreenFocused } from '../api/queryState';
import { useServices } from '../services/ServicesContext';
import { useUserSession } from '../session/UserSessionContext';
import type { LocalRecording } from './LocalRecordingStore';
import { Playback, type PlaybackSource, type PlaybackState } from './Playback';
import { useStoreValue } from './ValueStore';

type PlaybackControls = Pick<Playback, 'play' | 'pause' | 'playFrom' | 'seekTo' | 'setRate' | 'positionSec'>;

export interface RecordingPlayer extends PlaybackState, PlaybackControls {
  recordingId: string | undefined;
}

async function fetchSignedSource(api: ApiClient, recordingId: string | undefined): Promise<PlaybackSource> {
  if (recordingId === undefined) throw new ApiError('audio_not_ready', 409);
  const path = { recording_id: recordingId };
  const { url, expiresInSec } = await api.call('GET /recordings/{recording_id}/playback', { path });
  return { urls: [url], expiresAt: Date.now() + expiresInSec * 1000 };
}

function usePlayer(playback: Playback, recordingId: string | undefined): RecordingPlayer {
  const state = useStoreValue(playback.state);
  const isFocused = useIsScreenFocused();
  useEffect(() => (isFocused ? playback.release : undefined), [playback, isFocused]);
  const { play, pause, playFrom, seekTo, setRate, positionSec } = playback;
  return { ...state, recordingId, play, pause, playFrom, seekTo, setRate, positionSec };
}

/** Plays kept audio through short-lived signed URLs. It stops when its screen loses focus. */
export function useRecordingPlayer(recordingId: string | undefined): RecordingPlayer {
  const service = useServices().playback;
  const { api } = useUserSession();
  const playback = useMemo(
    () => new Playback(service, () => fetchSignedSource(api, recordingId)),
    [service, api, recordingId],
  );
  return usePlayer(playback, recordingId);
}

/** Plays a finished recording that is still on this phone. */
export function useLocalRecordingPlayer({ id, chunks }: LocalRecording): RecordingPlayer {
  const { playback: service, audioFiles } = useServices();
  const [playback] = useState(
    () =>
      new Playback(service, async () => {
        const fileNames = chunks.filter(({ durationSec }) => durationSec > 0).map(({ fileName }) => fileName);
        return { urls: await Promise.all(fileNames.map(audioFiles.getPlaybackUrl)), expiresAt: Infinity };
      }),
  );
  return usePlayer(playback, id);
}

/** Renders the caller several times a second while playing, so call it in a small component. */
export function usePlaybackPosition(player: RecordingPlayer): number {
  return useStoreValue(player.positionSec);
}
