import { createAudioPlayer } from 'expo-audio';

import type { Unsubscribe } from '../types';

const TICK_INTERVAL_MS = 1_000;

interface AudioFocusListeners {
  onLoss(): void;
  /** A native timer, which keeps firing in the background. */
  onTick(): void;
}

/**
 * Android's recorder reports no interruption and records silence during a call. expo-audio does
 * pause its players when the app loses audio focus, so a silent looping player detects the call.
 */
export function watchAudioFocus({ onLoss, onTick }: AudioFocusListeners): Unsubscribe {
  const player = createAudioPlayer(require('../../../../assets/silence.wav'), {
    updateInterval: TICK_INTERVAL_MS,
  });
  let hasPlayed = false;
  const subscription = player.addListener('playbackStatusUpdate', ({ playing, isBuffering, error }) => {
    if (playing) {
      hasPlayed = true;
      onTick();
    } else if (hasPlayed && !isBuffering && !error) {
      onLoss();
    }
  });
  player.loop = true;
  player.play();

  return () => {
    subscription.remove();
    player.remove();
    player.release();
  };
}
