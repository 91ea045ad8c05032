import { createFakeAudioServices } from '../../testing/createFakeAudioServices';
import { Playback } from './Playback';

const LIFETIME_MS = 900_000;

function createPlayback(urls?: string[]) {
  const service = createFakeAudioServices().playback;
  let signatureCount = 0;
  const loadSource = jest.fn(async () => ({
    urls: urls ?? [`url-${++signatureCount}`],
    expiresAt: Date.now() + LIFETIME_MS,
  }));
  const listOpenedUrls = () => service.openPlayer.mock.calls.map(([url]) => url);
  return { ...service, loadSource, listOpenedUrls, playback: new Playback(service, loadSource) };
}

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('no URL is signed before play', () => {
  const { playback, loadSource } = createPlayback();

  playback.seekTo(30);

  expect(loadSource).not.toHaveBeenCalled();
});

test('playFrom seeks before it plays', async () => {
  const { playback, player } = createPlayback();
  player.play.mockImplementation(() => player.seekTo.mock.lastCall);

  playback.playFrom(42);
  await flushPromises();

  expect(player.play).toHaveReturnedWith([42]);
});

test('a pause during loading is respected', async () => {
  const { playback, player } = createPlayback();

  playback.play();
  playback.pause();
  await flushPromises();

  expect(player.play).not.toHaveBeenCalled();
});

test('a player that loads after release is freed', async () => {
  const { playback, player } = createPlayback();

  playback.play();
  playback.release();
  await flushPromises();

  expect([player.play.mock.calls.length, player.release.mock.calls.length]).toEqual([0, 1]);
});

test('an expiring URL is replaced at the same position', async () => {
  const { playback, player, getListeners, listOpenedUrls } = createPlayback();
  playback.play();
  await jest.advanceTimersByTimeAsync(LIFETIME_MS - 1_000);

  getListeners().onStatus({ positionSec: 899, isPlaying: true });
  await flushPromises();

  expect([listOpenedUrls(), player.seekTo.mock.lastCall]).toEqual([['url-1', 'url-2'], [899]]);
});

test('after an error, play signs a new URL', async () => {
  const { playback, getListeners, listOpenedUrls } = createPlayback();
  playback.play();
  await flushPromises();
  getListeners().onError();

  playback.play();
  await flushPromises();

  expect(listOpenedUrls()).toEqual(['url-1', 'url-2']);
});

test('a pause by the system shows as paused', async () => {
  const { playback, getListeners } = createPlayback();
  playback.play();
  await flushPromises();

  getListeners().onStatus({ positionSec: 1, isPlaying: true });
  getListeners().onStatus({ positionSec: 2, isPlaying: false });

  expect(playback.state.getValue().isPlaying).toBe(false);
});

test('chunks play in order, once', async () => {
  const { playback, getListeners, listOpenedUrls } = createPlayback(['first', 'second']);
  playback.play();

  for (let index = 0; index < 2; index += 1) {
    await flushPromises();
    getListeners().onFinish();
  }

  expect([listOpenedUrls(), playback.state.getValue().isPlaying]).toEqual([['first', 'second'], false]);
});

test('starting one playback stops another', () => {
  const [first, second] = [createPlayback().playback, createPlayback().playback];

  first.play();
  second.play();

  expect(first.state.getValue().isPlaying).toBe(false);
});
