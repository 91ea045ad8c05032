import { createHash } from 'node:crypto';

import type {
  ChunkEndReason,
  ChunkOptions,
  ChunkRecorder,
  FileRange,
  Player,
  PlayerListeners,
  UploadOptions,
} from '../lib/services/audioTypes';
import { AUDIO_BIT_RATE } from '../lib/services/audioTypes';

function createFakeAudioFiles(files: Map<string, Buffer>) {
  function readRange({ fileName, offsetBytes, sizeBytes }: FileRange) {
    return (files.get(fileName) ?? Buffer.alloc(0)).subarray(offsetBytes, offsetBytes + sizeBytes);
  }
  return {
    files,
    readRange,
    getSizeBytes: jest.fn(async (fileName: string) => files.get(fileName)?.length ?? 0),
    hashRange: jest.fn(async (range: FileRange) =>
      createHash('sha256').update(readRange(range)).digest('hex'),
    ),
    uploadRange: jest.fn(async (_range: FileRange, _url: string, _options: UploadOptions) => 200),
    getPlaybackUrl: jest.fn(async (fileName: string) => `file:///${fileName}`),
    deleteFile: jest.fn(async (fileName: string) => void files.delete(fileName)),
    getFreeBytes: jest.fn(() => 10_000_000_000),
  };
}

function createFakeMicrophone(files: Map<string, Buffer>) {
  let chunkCount = 0;
  let running: { fileName: string; options: ChunkOptions; durationSec: number } | undefined;
  return {
    requestPermission: jest.fn(async () => true),
    prepareChunk: jest.fn(async (): Promise<ChunkRecorder> => {
      const fileName = `chunk-${++chunkCount}.aac`;
      return {
        fileName,
        start: (options) => void (running = { fileName, options, durationSec: 0 }),
        stop: async () => void (running = undefined),
      };
    }),
    isRunning: () => running !== undefined,
    /** Lets `durationSec` of audio reach the running chunk. */
    emitAudio(durationSec: number, levelDb = -20) {
      if (!running) throw new Error('No chunk is being recorded');
      running.durationSec += durationSec;
      files.set(running.fileName, Buffer.alloc((running.durationSec * AUDIO_BIT_RATE) / 8, running.fileName));
      running.options.onSample({ durationSec: running.durationSec, levelDb });
    },
    emitEnd: (reason: ChunkEndReason) => running?.options.onEnd(reason),
  };
}

function createFakePlayback() {
  const player = {
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async (_positionSec: number) => {}),
    setRate: jest.fn((_rate: number) => {}),
    release: jest.fn(),
  } satisfies Player;
  const openPlayer = jest.fn(async (_url: string, _listeners: PlayerListeners) => player);
  return { player, openPlayer, getListeners: () => openPlayer.mock.lastCall![1] };
}

export function createFakeAudioServices() {
  const files = new Map<string, Buffer>();
  return {
    microphone: createFakeMicrophone(files),
    audioFiles: createFakeAudioFiles(files),
    playback: createFakePlayback(),
  };
}
