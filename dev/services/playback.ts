import type { PlaybackService } from '../../src/lib/services/audioTypes';

export const playback: PlaybackService = {
  async openPlayer(url, { onStatus, onFinish, onError }) {
    const audio = new Audio(url);
    await new Promise((resolve, reject) => {
      audio.onloadedmetadata = resolve;
      audio.onerror = () => reject(new Error('The audio did not load'));
    });
    const reportStatus = () => onStatus({ positionSec: audio.currentTime, isPlaying: !audio.paused });
    audio.ontimeupdate = reportStatus;
    audio.onended = onFinish;
    audio.onerror = onError;

    return {
      // play() rejects when pause() follows at once.
      play: () => void audio.play().catch(() => undefined),
      pause: () => audio.pause(),
      seekTo: async (positionSec) => void (audio.currentTime = positionSec),
      setRate: (rate) => void (audio.playbackRate = rate),
      release() {
        audio.ontimeupdate = audio.onended = audio.onerror = null;
        audio.pause();
      },
    };
  },
};
