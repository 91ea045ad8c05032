import {
  AUDIO_BIT_RATE,
  type ChunkOptions,
  type ChunkRecorder,
  type MicrophoneService,
} from '../../src/lib/services/audioTypes';
import { writeBlock } from './audioFiles';

const SAMPLE_INTERVAL_MS = 100;
const BLOCK_DURATION_MS = 1_000;
const SILENCE_DB = -160;
/** `dispatchEvent(new Event('dev.interrupt'))` simulates a call. */
const INTERRUPT_EVENT = 'dev.interrupt';

function openMicrophone() {
  return navigator.mediaDevices.getUserMedia({
    audio: { channelCount: 1, echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
}

function closeMicrophone(stream: MediaStream) {
  stream.getTracks().forEach((track) => track.stop());
}

function watchStream(stream: MediaStream, { maxDurationSec, onSample, onEnd }: ChunkOptions) {
  const context = new AudioContext();
  const analyser = context.createAnalyser();
  const samples = new Float32Array(analyser.fftSize);
  const startTime = Date.now();
  context.createMediaStreamSource(stream).connect(analyser);

  const interval = setInterval(() => {
    const durationSec = (Date.now() - startTime) / 1000;
    analyser.getFloatTimeDomainData(samples);
    const power = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
    onSample({ durationSec, levelDb: Math.max(SILENCE_DB, 10 * Math.log10(power)) });
    if (durationSec >= maxDurationSec) {
      clearInterval(interval);
      onEnd('stopped');
    }
  }, SAMPLE_INTERVAL_MS);
  const reportInterruption = () => onEnd('interrupted');
  window.addEventListener(INTERRUPT_EVENT, reportInterruption, { once: true });

  return () => {
    clearInterval(interval);
    window.removeEventListener(INTERRUPT_EVENT, reportInterruption);
    void context.close();
  };
}

/** Chromium records WebM with Opus, which the server accepts too. */
async function prepareChunk(): Promise<ChunkRecorder> {
  const stream = await openMicrophone();
  const recorder = new MediaRecorder(stream, { audioBitsPerSecond: AUDIO_BIT_RATE });
  const fileName = `${crypto.randomUUID()}.webm`;
  const writes: Promise<void>[] = [];
  let stopWatching: (() => void) | undefined;
  recorder.ondataavailable = ({ data }) => writes.push(writeBlock(fileName, writes.length, data));

  return {
    fileName,
    start(options) {
      recorder.start(BLOCK_DURATION_MS);
      stopWatching = watchStream(stream, options);
    },
    async stop() {
      stopWatching?.();
      if (recorder.state !== 'inactive') {
        await new Promise((resolve) => {
          recorder.onstop = resolve;
          recorder.stop();
        });
      }
      closeMicrophone(stream);
      await Promise.allSettled(writes);
    },
  };
}

export const microphone: MicrophoneService = {
  async requestPermission() {
    try {
      closeMicrophone(await openMicrophone());
      return true;
    } catch {
      return false;
    }
  },
  prepareChunk,
};
