import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { MICROPHONE_FILE } from './chromium';

/** What Chromium's microphone says, in a loop. */
export const SPOKEN_SENTENCES = [
  'We decided to hold the dinner on Friday evening.',
  'I will call the family about the music by next Sunday.',
  'We can talk about the budget at our next meeting.',
];
/** A recording of this length holds every sentence. */
export const SPEECH_DURATION_MS = 18_000;

export function synthesizeMicrophoneFile() {
  mkdirSync(path.dirname(MICROPHONE_FILE), { recursive: true });
  const markup = SPOKEN_SENTENCES.map((sentence) => `<break time="1200ms"/>${sentence}`).join(' ');
  execFileSync('espeak-ng', ['-m', '-v', 'en-us', '-s', '150', '-w', MICROPHONE_FILE, markup]);
}
