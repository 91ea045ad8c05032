import { i18n } from '../../locales';
import type { Schemas } from '../api/endpoints';
import { createTaskQueue } from '../createTaskQueue';
import type { ChunkEndReason, ChunkRecorder, MicrophoneSample } from '../services/audioTypes';
import type { Services } from '../services/types';
import type { UserSession } from '../session/userSession';
import { getDurationSec, type LocalRecording, type LocalRecordingStore } from './LocalRecordingStore';
import { ValueStore } from './ValueStore';
import { MAX_DURATION_SEC, type RecorderWarning, WarningMonitor } from './WarningMonitor';

const KEEP_AWAKE_TAG = 'recorder';
const SILENCE_DB = -160;

export type PauseReason = 'user' | 'offRecord' | 'interrupted' | 'failed';
export type StartResult = 'started' | 'denied' | 'failed';

export interface ActiveRecording {
  id: string;
  meetingId: string;
  meetingTitle: string;
  /** Null while the microphone is on. */
  pauseReason: PauseReason | null;
  warnings: readonly RecorderWarning[];
}

export interface MeterReading {
  elapsedSec: number;
  levelDb: number;
}

interface OpenChunk {
  recorder: ChunkRecorder;
  durationSec: number;
}

/**
 * The recording state machine: idle, recording, paused. Each Record or Resume writes a new file and
 * each Pause closes it. Commands run one at a time, and one that does not fit the state does nothing.
 */
export class Recorder {
  readonly active = new ValueStore<ActiveRecording | null>(null);
  /** Separate from `active`, because it changes ten times a second. */
  readonly meter = new ValueStore<MeterReading>({ elapsedSec: 0, levelDb: SILENCE_DB });
  private readonly enqueue = createTaskQueue();
  private openChunk: OpenChunk | null = null;

  constructor(
    private readonly services: Services,
    private readonly session: Pick<UserSession, 'api' | 'queue'>,
    private readonly store: LocalRecordingStore,
  ) {}

  start(meeting: { id: string; title: string }): Promise<StartResult> {
    return this.enqueue(async () => {
      const active = this.active.getValue();
      if (active) return active.meetingId === meeting.id ? 'started' : 'failed';
      const { microphone, ids, notifications, crashReporter } = this.services;
      const identity = { id: ids.createUuid(), meetingId: meeting.id, meetingTitle: meeting.title };
      try {
        if (!(await microphone.requestPermission())) return 'denied';
        const startedAt = this.getServerTime();
        await this.startChunk({ ...identity, startedAt, status: 'capturing', chunks: [] });
        // Queued now, so that it reaches the server ahead of End meeting.
        this.session.queue.enqueue(
          { endpoint: 'POST /recordings', body: { id: identity.id, meetingId: meeting.id, startedAt } },
          { label: i18n.t('recorder.sync.recording') },
        );
      } catch (error) {
        crashReporter.reportError(error);
        await this.store.remove(identity.id);
        return 'failed';
      }
      this.active.setValue({ ...identity, pauseReason: null, warnings: [] });
      // For Android's recording notification, and for the alert that a call paused the recording.
      notifications.requestPermission().catch(crashReporter.reportError);
      return 'started';
    });
  }

  pause(reason: PauseReason = 'user'): Promise<void> {
    return this.enqueue(() => this.pauseRecording(reason));
  }

  resume(): Promise<void> {
    return this.enqueue(async () => {
      const recording = this.getRecording();
      if (!recording || this.openChunk) return;
      try {
        await this.startChunk(recording);
        this.updateActive({ pauseReason: null });
        this.reportCaptureState(recording.id, 'recording');
      } catch (error) {
        this.services.crashReporter.reportError(error);
        this.updateActive({ pauseReason: 'failed' });
      }
    });
  }

  stop(): Promise<void> {
    return this.enqueue(() => this.stopRecording());
  }

  /** Tells the agenda's viewers that the recordings of a killed process are no longer running. */
  reportRecoveredRecordings(): void {
    for (const { id, status } of this.store.getValue()) {
      if (status === 'recovered') this.reportCaptureState(id, 'stopped');
    }
  }

  /** The chunk's file name is stored before any audio is written, so that a kill cannot orphan it. */
  private async startChunk(recording: LocalRecording): Promise<void> {
    const { microphone, audioFiles, keepAwake, haptics } = this.services;
    const previousSec = getDurationSec(recording);
    const monitor = new WarningMonitor(audioFiles);
    const recorder = await microphone.prepareChunk();
    const chunk: OpenChunk = { recorder, durationSec: 0 };

    const handleSample = (sample: MicrophoneSample) => {
      const elapsedSec = previousSec + sample.durationSec;
      chunk.durationSec = sample.durationSec;
      this.meter.setValue({ elapsedSec, levelDb: sample.levelDb });
      const warnings = monitor.listWarnings({ elapsedSec, levelDb: sample.levelDb });
      if (warnings.join() !== this.active.getValue()?.warnings.join()) this.updateActive({ warnings });
    };

    try {
      const localChunk = { fileName: recorder.fileName, startedAt: this.getServerTime(), durationSec: 0 };
      await this.store.save({ ...recording, chunks: [...recording.chunks, localChunk] });
      recorder.start({
        maxDurationSec: MAX_DURATION_SEC - previousSec,
        onSample: handleSample,
        onEnd: (reason) => void this.enqueue(() => this.handleChunkEnd(chunk, reason)),
      });
    } catch (error) {
      await recorder.stop();
      await this.store.update(recording.id, { chunks: recording.chunks });
      await audioFiles.deleteFile(recorder.fileName);
      throw error;
    }
    this.openChunk = chunk;
    this.meter.setValue({ elapsedSec: previousSec, levelDb: SILENCE_DB });
    haptics.setEnabled(false);
    void keepAwake.activate(KEEP_AWAKE_TAG);
  }

  private async closeChunk(recording: LocalRecording): Promise<void> {
    const chunk = this.openChunk;
    if (!chunk) return;
    this.openChunk = null;
    await chunk.recorder.stop();
    this.services.haptics.setEnabled(true);
    const { fileName } = chunk.recorder;
    const chunks = recording.chunks.map((item) =>
      item.fileName === fileName ? { ...item, durationSec: chunk.durationSec } : item,
    );
    this.meter.setValue({ elapsedSec: getDurationSec({ chunks }), levelDb: SILENCE_DB });
    await this.store.update(recording.id, { chunks });
  }

  private async handleChunkEnd(chunk: OpenChunk, reason: ChunkEndReason): Promise<void> {
    if (chunk !== this.openChunk) return;
    await (reason === 'stopped' ? this.stopRecording() : this.pauseRecording(reason));
  }

  private async pauseRecording(pauseReason: PauseReason): Promise<void> {
    const recording = this.getRecording();
    if (!recording || !this.openChunk) return;
    await this.closeChunk(recording);
    if (this.meter.getValue().elapsedSec >= MAX_DURATION_SEC - 1) return this.stopRecording();
    this.updateActive({ pauseReason, warnings: [] });
    this.reportCaptureState(recording.id, 'paused');
  }

  private async stopRecording(): Promise<void> {
    const recording = this.getRecording();
    if (!recording) return;
    await this.closeChunk(recording);
    this.reportCaptureState(recording.id, 'stopped');
    await this.store.update(recording.id, { status: 'queued' });
    this.active.setValue(null);
    void this.services.keepAwake.deactivate(KEEP_AWAKE_TAG);
  }

  private getRecording(): LocalRecording | undefined {
    const active = this.active.getValue();
    return active ? this.store.find(active.id) : undefined;
  }

  private updateActive(changes: Partial<ActiveRecording>): void {
    const active = this.active.getValue();
    if (active) this.active.setValue({ ...active, ...changes });
  }

  private getServerTime(): string {
    return new Date(this.session.api.getServerTime()).toISOString();
  }

  private reportCaptureState(recordingId: string, captureState: Schemas['CaptureState']): void {
    this.session.queue.enqueue(
      {
        endpoint: 'PUT /recordings/{recording_id}/capture',
        path: { recording_id: recordingId },
        body: { captureState },
      },
      { label: i18n.t(`recorder.sync.${captureState}`) },
    );
  }
}
