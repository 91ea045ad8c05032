/** expo-audio's native side, following AudioModule and AudioRecorder in its Swift and Kotlin sources. */
import { Platform } from 'react-native';

type Listener = (event: any) => void;

const isIos = Platform.OS === 'ios';
const INITIAL_DEVICE = { mode: {} as Record<string, unknown>, isInCall: false, fileCount: 0 };
let device = { ...INITIAL_DEVICE };

/** Milliseconds of audio in each file, by URI. */
export const fileDurationsMs = new Map<string, number>();
export const recorders: FakeRecorder[] = [];
export const players: FakePlayer[] = [];

class FakeSharedObject {
  isReleased = false;
  private readonly listeners = new Set<Listener>();

  addListener(_event: string, listener: Listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  removeAllListeners() {
    this.listeners.clear();
  }

  release() {
    this.isReleased = true;
  }

  emit(event: object) {
    [...this.listeners].forEach((listener) => listener(event));
  }
}

class FakeRecorder extends FakeSharedObject {
  uri = '';
  state: 'idle' | 'prepared' | 'recording' | 'pausedBySystem' = 'idle';
  private durationMillis = 0;
  private limitMs = Infinity;

  constructor(readonly options: Record<string, unknown>) {
    super();
    recorders.push(this);
  }

  get isRecording() {
    return this.state === 'recording' && !(isIos && device.isInCall);
  }

  /** Preparing creates the file, and erases one of the same name. */
  async prepareToRecordAsync() {
    const name = this.options.fileName ?? `recording-${++device.fileCount}`;
    this.uri = `file:///app/Documents/${isIos ? 'ExpoAudio' : 'Audio'}/${name}${this.options.extension}`;
    fileDurationsMs.set(this.uri, 0);
    this.state = 'prepared';
  }

  record({ forDuration }: { forDuration: number }) {
    this.state = 'recording';
    this.limitMs = forDuration * 1000;
  }

  async stop() {
    this.state = 'idle';
    this.durationMillis = 0;
    this.emit({ isFinished: true, hasError: false });
  }

  getStatus() {
    if (this.isReleased) throw new Error('The shared object was released');
    const isRecording = this.state === 'recording';
    return {
      canRecord: this.state !== 'idle',
      isRecording,
      durationMillis: this.durationMillis,
      metering: -30,
    };
  }

  captureAudio(durationMs: number) {
    if (!this.isRecording) return;
    this.durationMillis = Math.min(this.durationMillis + durationMs, this.limitMs);
    fileDurationsMs.set(this.uri, this.durationMillis);
    if (this.durationMillis === this.limitMs) void this.stop();
  }
}

class FakePlayer extends FakeSharedObject {
  playing = false;
  isLoaded = false;
  remove = jest.fn();
  seekTo = jest.fn(async () => {});

  play() {
    this.playing = true;
    this.emitStatus();
  }

  pause() {
    this.playing = false;
    this.emitStatus();
  }

  emitStatus(status: object = {}) {
    this.emit({ playing: this.playing, isLoaded: this.isLoaded, isBuffering: false, error: null, ...status });
  }
}

export const expoAudio = {
  AudioModule: { AudioRecorder: FakeRecorder },
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  requestRecordingPermissionsAsync: async () => ({ granted: true }),
  async setAudioModeAsync(mode: Record<string, unknown>) {
    device.mode = mode;
    if (isIos && !mode.allowsRecording)
      recorders.filter((item) => item.isRecording).forEach((item) => item.stop());
  },
  createAudioPlayer() {
    players.push(new FakePlayer());
    return players.at(-1);
  },
};

export function resetDevice() {
  device = { ...INITIAL_DEVICE };
  recorders.length = players.length = 0;
  fileDurationsMs.clear();
}

export function getAudioMode() {
  return device.mode;
}

/** Needs fake timers. Without `areTimersRunning`, as in the background, only native events reach JavaScript. */
export async function advanceTime(durationSec: number, { areTimersRunning = true } = {}) {
  for (let index = 0; index < durationSec * 10; index += 1) {
    recorders.forEach((recorder) => recorder.captureAudio(100));
    if (areTimersRunning) await jest.advanceTimersByTimeAsync(100);
    else jest.setSystemTime(Date.now() + 100);
    if (index % 10 === 9) players.filter(({ playing }) => playing).forEach((player) => player.emitStatus());
  }
  await jest.advanceTimersByTimeAsync(0);
}

/** iOS pauses its recorders. Android leaves them recording silence, and pauses players that hold audio focus. */
export function startCall() {
  device.isInCall = true;
  if (isIos) {
    recorders.filter(({ state }) => state === 'recording').forEach((item) => (item.state = 'pausedBySystem'));
  } else if (device.mode.interruptionMode !== 'mixWithOthers') {
    players.forEach((player) => player.pause());
  }
}

/** iOS resumes a recorder that is still paused. */
export function endCall() {
  device.isInCall = false;
  recorders.filter(({ state }) => state === 'pausedBySystem').forEach((item) => (item.state = 'recording'));
}

/** Android ducks a player in the mode 'duckOthers', and pauses it in any other. */
export function playNotificationSound() {
  if (!isIos && device.mode.interruptionMode !== 'duckOthers') players.forEach((player) => player.pause());
}

/** iOS prepares each recorder again. Android only reports the error. */
export async function resetMediaServices() {
  const recorder = recorders.at(-1)!;
  if (isIos) await recorder.prepareToRecordAsync();
  recorder.emit({ isFinished: true, hasError: !isIos, mediaServicesDidReset: isIos });
}
