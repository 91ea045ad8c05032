/** The recorder state machine over the native microphone service. Jest runs it for iOS and for Android. */
import { Platform } from 'react-native';

import { createFakeServices } from '../../../testing/createFakeServices';
import * as device from '../../../testing/fakeExpoAudio';
import { createRecorder, MEETING } from '../../../testing/recorderHarness';
import { MAX_DURATION_SEC } from '../../recording/WarningMonitor';
import { applyAudioMode } from './audioMode';
import { microphone } from './microphone';

jest.mock('expo-audio', () => jest.requireActual('../../../testing/fakeExpoAudio').expoAudio);

let harness: ReturnType<typeof createRecorder>;

function getPauseReason() {
  return harness.recorder.active.getValue()?.pauseReason;
}

function listFileDurationsSec() {
  return [...device.fileDurationsMs.values()].map((durationMs) => durationMs / 1000);
}

beforeEach(async () => {
  jest.useFakeTimers();
  device.resetDevice();
  harness = createRecorder({ ...createFakeServices(), microphone });
  await harness.recorder.start(MEETING);
  await device.advanceTime(5);
});

afterEach(async () => {
  await harness.recorder.stop();
  jest.useRealTimers();
});

test('it records mono AAC at 64 kbps into the document directory', () => {
  expect(device.recorders[0]!.options).toMatchObject({
    directory: 'document',
    extension: '.aac',
    numberOfChannels: 1,
    bitRate: 64_000,
    outputFormat: Platform.OS === 'ios' ? 'aac ' : 'aac_adts',
  });
});

test('the stored file name is relative to the document directory', () => {
  expect(harness.store.getValue()[0]!.chunks[0]!.fileName).toMatch(/^(Expo)?Audio\/recording-1\.aac$/);
});

test('the audio mode allows background recording', () => {
  expect(device.getAudioMode()).toMatchObject({ allowsRecording: true, allowsBackgroundRecording: true });
});

test('the timer includes a minute in the background', async () => {
  await device.advanceTime(60, { areTimersRunning: false });
  await device.advanceTime(1);

  expect(harness.recorder.meter.getValue().elapsedSec).toBe(66);
  expect(getPauseReason()).toBeNull();
});

test('samples arrive in the background on Android, where timers stop', async () => {
  await device.advanceTime(10, { areTimersRunning: Platform.OS === 'ios' });

  expect(harness.recorder.meter.getValue().elapsedSec).toBe(15);
});

test('a call pauses the recording, and its end does not resume it', async () => {
  device.startCall();
  await device.advanceTime(1);
  device.endCall();
  await device.advanceTime(10);

  expect(getPauseReason()).toBe('interrupted');
  expect(listFileDurationsSec()[0]).toBeCloseTo(5, 0);
});

test('a call during which no timer ran, after which iOS resumes by itself, still pauses it', async () => {
  device.startCall();
  await device.advanceTime(30, { areTimersRunning: false });
  device.endCall();
  await device.advanceTime(1);

  expect(getPauseReason()).toBe('interrupted');
  expect(device.recorders[0]!.isRecording).toBe(false);
});

test('Resume after a call writes a new file and keeps the earlier one', async () => {
  device.startCall();
  await device.advanceTime(1);
  device.endCall();

  await harness.recorder.resume();
  await device.advanceTime(3);

  expect(listFileDurationsSec().map(Math.round)).toEqual([5, 3]);
});

test('Resume during a call fails on iOS, where the call holds the microphone', async () => {
  await harness.recorder.pause();
  device.startCall();

  await harness.recorder.resume();

  expect(getPauseReason()).toBe(Platform.OS === 'ios' ? 'failed' : null);
});

test('a notification sound does not pause it', async () => {
  device.playNotificationSound();
  await device.advanceTime(1);

  expect(getPauseReason()).toBeNull();
});

test("a stop by the system, such as Android's notification button, queues the upload", async () => {
  await device.recorders[0]!.stop();
  await device.advanceTime(1);

  expect(harness.recorder.active.getValue()).toBeNull();
  expect(harness.store.getValue()).toMatchObject([{ status: 'queued', chunks: [{ durationSec: 5 }] }]);
});

test('the system enforces four hours across chunks', async () => {
  await harness.recorder.pause();
  await harness.recorder.resume();

  device.recorders[1]!.captureAudio(2 * MAX_DURATION_SEC * 1000);
  await device.advanceTime(1);

  expect(listFileDurationsSec()).toEqual([5, MAX_DURATION_SEC - 5]);
  expect(harness.store.getValue()[0]!.status).toBe('queued');
});

test('a media services reset pauses it and does not erase the audio', async () => {
  await device.resetMediaServices();
  await device.advanceTime(1);

  expect(getPauseReason()).toBe('failed');
  expect(listFileDurationsSec()[0]).toBeCloseTo(5, 0);
});

test('preparing playback does not stop it', async () => {
  await applyAudioMode();

  expect(device.recorders[0]!.isRecording).toBe(true);
});

test('Stop releases every native object and leaves the recording mode', async () => {
  await harness.recorder.stop();

  expect([...device.recorders, ...device.players].every(({ isReleased }) => isReleased)).toBe(true);
  expect(device.getAudioMode().allowsRecording).toBe(false);
});
