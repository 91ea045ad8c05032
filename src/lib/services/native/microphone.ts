import {
  AudioModule,
  AudioQuality,
  type AudioRecorder,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import {
  AUDIO_BIT_RATE,
  type ChunkEndReason,
  type ChunkOptions,
  type ChunkRecorder,
  type MicrophoneService,
} from '../audioTypes';
import type { Unsubscribe } from '../types';
import { watchAudioFocus } from './audioFocus';
import { setRecordingMode } from './audioMode';

const SAMPLE_INTERVAL_MS = 100;
const SILENCE_DB = -160;
/** The recorder's clock lags the wall clock by more than this only if the system paused it. */
const MAX_CLOCK_LAG_MS = 2_000;

/**
 * The native constructor takes the platform's options flattened. ADTS stays playable when the
 * process is killed; M4A does not. There is no `fileName`, because after a media services reset
 * iOS prepares the recorder again, which would erase a file of the same name.
 */
const RECORDER_OPTIONS = {
  directory: 'document',
  extension: '.aac',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: AUDIO_BIT_RATE,
  isMeteringEnabled: true,
  ...(Platform.OS === 'ios'
    ? { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH }
    : { outputFormat: 'aac_adts', audioEncoder: 'aac' }),
} as const;

/** Neither platform sends an interruption event, so this polls the recorder. */
function watchRecorder(recorder: AudioRecorder, { onSample, onEnd }: ChunkOptions): Unsubscribe {
  let previous = { time: Date.now(), durationMillis: 0 };
  let hasEnded = false;

  function reportEnd(reason: ChunkEndReason) {
    if (hasEnded) return;
    hasEnded = true;
    onEnd(reason);
  }

  function pollRecorder() {
    const time = Date.now();
    // Android's level is the peak since the last read, so a second read right away would be silence.
    if (hasEnded || Math.abs(time - previous.time) < SAMPLE_INTERVAL_MS / 2) return;
    const { canRecord, durationMillis, metering = SILENCE_DB } = recorder.getStatus();
    // The recorder has finished, and its event says why.
    if (!canRecord) return;
    const lagMs = time - previous.time - (durationMillis - previous.durationMillis);
    previous = { time, durationMillis };
    onSample({ durationSec: durationMillis / 1000, levelDb: metering });
    // iOS suspends a background app during a call and resumes its recorder afterwards, leaving only the lag.
    if (!recorder.isRecording || lagMs > MAX_CLOCK_LAG_MS) reportEnd('interrupted');
  }

  const interval = setInterval(pollRecorder, SAMPLE_INTERVAL_MS);
  const subscription = recorder.addListener('recordingStatusUpdate', (status) => {
    if (status.isFinished) reportEnd(status.hasError || status.mediaServicesDidReset ? 'failed' : 'stopped');
  });
  const stopWatchingFocus =
    Platform.OS === 'android'
      ? watchAudioFocus({ onLoss: () => reportEnd('interrupted'), onTick: pollRecorder })
      : undefined;

  return () => {
    clearInterval(interval);
    subscription.remove();
    stopWatchingFocus?.();
  };
}

async function prepareChunk(): Promise<ChunkRecorder> {
  let recorder: AudioRecorder | undefined;
  let stopWatching: Unsubscribe | undefined;

  async function stop() {
    stopWatching?.();
    // Whatever fails here, the frames already written are a playable file.
    await recorder?.stop().catch(() => undefined);
    recorder?.release();
    await setRecordingMode(false).catch(() => undefined);
  }

  try {
    await setRecordingMode(true);
    const preparedRecorder = (recorder = new AudioModule.AudioRecorder(RECORDER_OPTIONS));
    await preparedRecorder.prepareToRecordAsync();
    if (!preparedRecorder.uri) throw new Error('The prepared recorder has no uri');
    return {
      // expo-audio writes one directory below the document directory.
      fileName: preparedRecorder.uri.split('/').slice(-2).join('/'),
      start(options) {
        preparedRecorder.record({ forDuration: options.maxDurationSec });
        // iOS's record() does not throw when a call holds the microphone.
        if (!preparedRecorder.isRecording) throw new Error('The recorder did not start');
        stopWatching = watchRecorder(preparedRecorder, options);
      },
      stop,
    };
  } catch (error) {
    await stop();
    throw error;
  }
}

export const microphone: MicrophoneService = {
  requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
  prepareChunk,
};
