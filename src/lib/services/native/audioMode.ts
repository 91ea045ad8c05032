import { type AudioMode, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { createTaskQueue } from '../../createTaskQueue';

const PLAYBACK_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  allowsRecording: false,
  allowsBackgroundRecording: false,
  shouldPlayInBackground: false,
  interruptionMode: 'doNotMix',
};

const RECORDING_MODE: Partial<AudioMode> = {
  playsInSilentMode: true,
  allowsRecording: true,
  allowsBackgroundRecording: true,
  // Keeps Android's audio focus watcher playing in the background.
  shouldPlayInBackground: true,
  // With these, a call interrupts and a notification sound does not. Android's 'mixWithOthers'
  // would request no audio focus, and so could not lose it.
  interruptionMode: Platform.OS === 'android' ? 'duckOthers' : 'mixWithOthers',
};

const enqueue = createTaskQueue();
let isRecording = false;

/**
 * The only caller of `setAudioModeAsync`, which replaces the whole mode: on iOS, a call without
 * `allowsRecording` stops a running recording.
 */
export function applyAudioMode(): Promise<void> {
  return enqueue(() => setAudioModeAsync(isRecording ? RECORDING_MODE : PLAYBACK_MODE));
}

export function setRecordingMode(nextIsRecording: boolean): Promise<void> {
  isRecording = nextIsRecording;
  return applyAudioMode();
}
