import { type AudioPlayer, type AudioStatus, createAudioPlayer } from 'expo-audio';

import type { PlaybackService } from '../audioTypes';
import { applyAudioMode } from './audioMode';

const STATUS_INTERVAL_MS = 250;
const LOAD_TIMEOUT_MS = 15_000;

function waitUntilLoaded(player: AudioPlayer) {
  return new Promise<void>((resolve, reject) => {
    const timeout = setTimeout(() => settle({ isLoaded: false, error: 'timeout' }), LOAD_TIMEOUT_MS);
    const subscription = player.addListener('playbackStatusUpdate', settle);

    function settle({ isLoaded, error }: Pick<AudioStatus, 'isLoaded' | 'error'>) {
      if (!isLoaded && !error) return;
      clearTimeout(timeout);
      subscription.remove();
      // The native message can contain the signed URL.
      if (error) reject(new Error('The audio did not load'));
      else resolve();
    }

    settle({ isLoaded: player.isLoaded, error: null });
  });
}

export const playback: PlaybackService = {
  async openPlayer(url, { onStatus, onFinish, onError }) {
    await applyAudioMode();
    const player = createAudioPlayer({ uri: url }, { updateInterval: STATUS_INTERVAL_MS });

    function release() {
      player.removeAllListeners('playbackStatusUpdate');
      player.pause();
      player.remove();
      player.release();
    }

    await waitUntilLoaded(player).catch((error) => {
      release();
      throw error;
    });
    player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) onError();
      else if (status.didJustFinish) onFinish();
      else if (!status.isBuffering) onStatus({ positionSec: status.currentTime, isPlaying: status.playing });
    });
    return {
      play: () => player.play(),
      pause: () => player.pause(),
      // Without zero tolerances, iOS may land seconds away from the position.
      seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
      setRate: (rate) => player.setPlaybackRate(rate, 'high'),
      release,
    };
  },
};
