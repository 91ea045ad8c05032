import { focusManager } from '@tanstack/react-query';

import { createFakeServices, type FakeServices } from '../../testing/createFakeServices';
import { createRecorder, MEETING } from '../../testing/recorderHarness';
import { alertInBackground } from './alertInBackground';
import { LIMIT_WARNING_SEC, MAX_DURATION_SEC, SILENCE_WARNING_SEC } from './WarningMonitor';

let services: FakeServices;
let harness: ReturnType<typeof createRecorder>;

async function startRecording(durationSec = 10) {
  await harness.recorder.start(MEETING);
  services.microphone.emitAudio(durationSec);
  return harness.recorder;
}

function getWarnings() {
  return harness.recorder.active.getValue()?.warnings;
}

beforeEach(() => {
  services = createFakeServices();
  harness = createRecorder(services);
});

afterEach(() => focusManager.setFocused(undefined));

test('a denied microphone creates no recording', async () => {
  services.microphone.requestPermission.mockResolvedValue(false);

  expect(await harness.recorder.start(MEETING)).toBe('denied');
  expect([harness.mutations, await services.storage.getAllKeys()]).toEqual([[], []]);
});

test('it does not record audio whose file name could not be stored', async () => {
  services.storage.setItem.mockRejectedValue(new Error('disk full'));

  expect(await harness.recorder.start(MEETING)).toBe('failed');
  expect([services.microphone.isRunning(), harness.mutations, harness.store.getValue()]).toEqual([
    false,
    [],
    [],
  ]);
});

test('a double tap starts one recording', async () => {
  await Promise.all([harness.recorder.start(MEETING), harness.recorder.start(MEETING)]);

  expect(harness.store.getValue()).toHaveLength(1);
});

test('the server is told of each change, in order', async () => {
  const recorder = await startRecording();

  await Promise.all([
    recorder.pause(),
    recorder.pause(),
    recorder.resume(),
    recorder.resume(),
    recorder.stop(),
  ]);

  expect(harness.mutations).toMatchObject([
    { endpoint: 'POST /recordings', body: { meetingId: MEETING.id } },
    { body: { captureState: 'paused' } },
    { body: { captureState: 'recording' } },
    { body: { captureState: 'stopped' } },
  ]);
});

test('each chunk stores the time at which it started', async () => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-17T14:30:00Z'));
  const recorder = await startRecording();
  await recorder.pause();
  now.mockReturnValue(Date.parse('2027-01-17T14:45:00Z'));

  await recorder.resume();
  now.mockRestore();

  expect(harness.store.getValue()[0]!.chunks.map(({ startedAt }) => startedAt)).toEqual([
    '2027-01-17T14:30:00.000Z',
    '2027-01-17T14:45:00.000Z',
  ]);
});

test('the timer continues across a pause', async () => {
  const recorder = await startRecording(10);
  await recorder.pause();
  await recorder.resume();

  services.microphone.emitAudio(5);

  expect(recorder.meter.getValue().elapsedSec).toBe(15);
});

test('a failed Resume keeps the earlier audio and stays paused', async () => {
  const recorder = await startRecording();
  await recorder.pause();
  services.microphone.prepareChunk.mockRejectedValueOnce(new Error('busy'));

  await recorder.resume();

  expect(recorder.active.getValue()?.pauseReason).toBe('failed');
  expect(harness.store.getValue()[0]!.chunks).toMatchObject([{ durationSec: 10 }]);
});

test('Stop queues the upload even when storage is full', async () => {
  const recorder = await startRecording();
  services.storage.setItem.mockRejectedValue(new Error('disk full'));

  await recorder.stop();

  expect(harness.store.getValue()[0]!.status).toBe('queued');
});

test('the screen stays awake until Stop', async () => {
  const recorder = await startRecording();
  await recorder.pause();
  expect(services.keepAwake.activate).toHaveBeenCalled();
  expect(services.keepAwake.deactivate).not.toHaveBeenCalled();

  await recorder.stop();

  expect(services.keepAwake.deactivate).toHaveBeenCalled();
});

test('haptics are off while the microphone is on', async () => {
  await (await startRecording()).pause();

  expect(services.haptics.setEnabled.mock.calls).toEqual([[false], [true]]);
});

test('sustained silence warns until there is sound', async () => {
  await startRecording();

  services.microphone.emitAudio(SILENCE_WARNING_SEC - 1, -160);
  expect(getWarnings()).toEqual([]);
  services.microphone.emitAudio(1, -160);
  expect(getWarnings()).toEqual(['silence']);
  services.microphone.emitAudio(1, -30);
  expect(getWarnings()).toEqual([]);
});

test('storage that runs low warns', async () => {
  await startRecording();
  services.audioFiles.getFreeBytes.mockReturnValue(50_000_000);

  services.microphone.emitAudio(10);

  expect(getWarnings()).toEqual(['lowStorage']);
});

test('it warns ten minutes before the limit', async () => {
  await startRecording(MAX_DURATION_SEC - LIMIT_WARNING_SEC);

  expect(getWarnings()).toEqual(['nearLimit']);
});

test('after a kill, the next launch recovers every chunk', async () => {
  const recorder = await startRecording(10);
  await recorder.pause();
  await recorder.resume();
  services.microphone.emitAudio(7);

  const { store } = createRecorder(services);
  await store.load();

  expect(store.getValue()).toMatchObject([
    { status: 'recovered', chunks: [{ durationSec: 10 }, { durationSec: 7 }] },
  ]);
});

test('loading again does not mistake the running recording for a recovered one', async () => {
  await startRecording();

  await harness.store.load();

  expect(harness.store.getValue()[0]!.status).toBe('capturing');
});

test.each([
  [false, 1],
  [true, 0],
])('with the app in front: %s, an interruption shows %i notifications', async (isFocused, expectedCount) => {
  alertInBackground(services, harness.recorder);
  const recorder = await startRecording();
  focusManager.setFocused(isFocused);

  await recorder.pause('interrupted');

  expect(services.notifications.show).toHaveBeenCalledTimes(expectedCount);
});
