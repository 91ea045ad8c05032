import { useSyncExternalStore } from 'react';

import type { LocalRecording } from './LocalRecordingStore';
import type { ActiveRecording, StartResult } from './Recorder';
import { useRecordingControllers } from './RecorderProvider';
import { useStoreValue } from './ValueStore';

export interface RecorderControls {
  /** What this phone is recording, if anything. */
  active: ActiveRecording | null;
  start(meeting: { id: string; title: string }): Promise<StartResult>;
  pause(): void;
  resume(): void;
  stop(): void;
}

export function useRecorder(): RecorderControls {
  const { recorder } = useRecordingControllers();
  return {
    active: useStoreValue(recorder.active),
    start: (meeting) => recorder.start(meeting),
    pause: () => void recorder.pause(),
    resume: () => void recorder.resume(),
    stop: () => void recorder.stop(),
  };
}

/** Whole seconds, so that the caller renders once a second. */
export function useElapsedSec(): number {
  const { meter } = useRecordingControllers().recorder;
  return useSyncExternalStore(meter.subscribe, () => Math.floor(meter.getValue().elapsedSec));
}

/** The recordings whose audio is on this phone, oldest first. */
export function useLocalRecordings(): LocalRecording[] {
  return useStoreValue(useRecordingControllers().store).filter(({ status }) => status !== 'released');
}

/** Returns null unless `recordingId` is being sent. */
export function useUploadPercent(recordingId: string | undefined): number | null {
  const { progress } = useRecordingControllers().uploader;
  return useSyncExternalStore(progress.subscribe, () => {
    const current = progress.getValue();
    return current && current.recordingId === recordingId ? current.percent : null;
  });
}
