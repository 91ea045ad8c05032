import * as device from '../../../testing/fakeExpoAudio';
import { playback } from './playback';

jest.mock('expo-audio', () => jest.requireActual('../../../testing/fakeExpoAudio').expoAudio);

const listeners = { onStatus: jest.fn(), onFinish: jest.fn(), onError: jest.fn() };

async function openPlayer(loadStatus: object = { isLoaded: true }) {
  const opening = playback.openPlayer('https://store.test/audio?signature=secret', listeners);
  await jest.advanceTimersByTimeAsync(0);
  device.players[0]!.emitStatus(loadStatus);
  return opening;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  device.resetDevice();
});

afterEach(() => jest.useRealTimers());

test('audio plays with the ring switch on silent', async () => {
  await openPlayer();

  expect(device.getAudioMode().playsInSilentMode).toBe(true);
});

test('the position is reported', async () => {
  await openPlayer();

  device.players[0]!.emitStatus({ currentTime: 12, playing: true });

  expect(listeners.onStatus).toHaveBeenCalledWith({ positionSec: 12, isPlaying: true });
});

test('buffering is not reported as a pause', async () => {
  await openPlayer();

  device.players[0]!.emitStatus({ playing: false, isBuffering: true });

  expect(listeners.onStatus).not.toHaveBeenCalled();
});

test('a load error rejects without the signed URL and releases the player', async () => {
  await expect(openPlayer({ error: 'Cannot open ?signature=secret' })).rejects.toThrow(
    /^The audio did not load$/,
  );

  expect(device.players[0]!.isReleased).toBe(true);
});

test('a load that never finishes times out', async () => {
  const result = openPlayer({ isLoaded: false }).catch((error: unknown) => error);

  await jest.advanceTimersByTimeAsync(16_000);

  expect(await result).toBeInstanceOf(Error);
});
