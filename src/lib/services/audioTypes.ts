export const AUDIO_BIT_RATE = 64_000;

export interface MicrophoneSample {
  /** The length of the chunk so far. */
  durationSec: number;
  /** From -160 (digital silence) to 0. */
  levelDb: number;
}

/**
 * Why a chunk ended without a call to `stop`: a call or another app took the audio, the system
 * stopped it (the duration limit or the Stop button of Android's notification), or the encoder failed.
 */
export type ChunkEndReason = 'interrupted' | 'stopped' | 'failed';

export interface ChunkOptions {
  /** Enforced by the system, because JavaScript timers stop in Android's background. */
  maxDurationSec: number;
  /** Called about ten times a second, and at least once a second in the background. */
  onSample(sample: MicrophoneSample): void;
  /** Called at most once. The caller must still call `stop`. */
  onEnd(reason: ChunkEndReason): void;
}

/** One audio file. It cannot be resumed, so nothing can overwrite it or restart it unasked. */
export interface ChunkRecorder {
  /** Relative, because an absolute path changes when iOS updates the app. */
  fileName: string;
  /** Throws when the microphone is unavailable. */
  start(options: ChunkOptions): void;
  /** Closes the file and releases the microphone. Never rejects. */
  stop(): Promise<void>;
}

export interface MicrophoneService {
  requestPermission(): Promise<boolean>;
  prepareChunk(): Promise<ChunkRecorder>;
}

export interface FileRange {
  fileName: string;
  offsetBytes: number;
  sizeBytes: number;
}

export interface UploadOptions {
  signal: AbortSignal;
  onProgress(sentBytes: number): void;
}

/** The files that `MicrophoneService` writes. No method loads more than one range into memory. */
export interface AudioFileService {
  /** Resolves to 0 for a missing file. */
  getSizeBytes(fileName: string): Promise<number>;
  /** Resolves to the SHA-256 digest in lower-case hexadecimal. */
  hashRange(range: FileRange): Promise<string>;
  /** Sends the range with PUT. Resolves to the HTTP status, and rejects when there is no response. */
  uploadRange(range: FileRange, url: string, options: UploadOptions): Promise<number>;
  getPlaybackUrl(fileName: string): Promise<string>;
  deleteFile(fileName: string): Promise<void>;
  getFreeBytes(): number;
}

export interface PlayerListeners {
  onStatus(status: { positionSec: number; isPlaying: boolean }): void;
  onFinish(): void;
  onError(): void;
}

export interface Player {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  setRate(rate: number): void;
  release(): void;
}

export interface PlaybackService {
  /** Resolves once the audio can seek and play. */
  openPlayer(url: string, listeners: PlayerListeners): Promise<Player>;
}
