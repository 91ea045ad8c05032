import type { AudioFileService } from '../services/audioTypes';

export const MAX_DURATION_SEC = 4 * 60 * 60;
export const LIMIT_WARNING_SEC = 10 * 60;
export const SILENCE_WARNING_SEC = 30;

const SILENCE_THRESHOLD_DB = -55;
/** Four hours of audio take about 120 MB. */
const LOW_STORAGE_BYTES = 200_000_000;
const STORAGE_CHECK_INTERVAL_SEC = 10;

export type RecorderWarning = 'silence' | 'lowStorage' | 'nearLimit';

/** Derives the warnings from one chunk's samples. */
export class WarningMonitor {
  private lastSoundSec: number | undefined;
  private nextStorageCheckSec = 0;
  private isStorageLow = false;

  constructor(private readonly audioFiles: Pick<AudioFileService, 'getFreeBytes'>) {}

  listWarnings({ elapsedSec, levelDb }: { elapsedSec: number; levelDb: number }): RecorderWarning[] {
    if (this.lastSoundSec === undefined || levelDb > SILENCE_THRESHOLD_DB) this.lastSoundSec = elapsedSec;
    if (elapsedSec >= this.nextStorageCheckSec) {
      this.nextStorageCheckSec = elapsedSec + STORAGE_CHECK_INTERVAL_SEC;
      this.isStorageLow = this.audioFiles.getFreeBytes() < LOW_STORAGE_BYTES;
    }
    const warnings: RecorderWarning[] = [];
    if (elapsedSec - this.lastSoundSec >= SILENCE_WARNING_SEC) warnings.push('silence');
    if (this.isStorageLow) warnings.push('lowStorage');
    if (elapsedSec >= MAX_DURATION_SEC - LIMIT_WARNING_SEC) warnings.push('nearLimit');
    return warnings;
  }
}
