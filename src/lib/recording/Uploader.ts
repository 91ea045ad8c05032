import { focusManager, onlineManager } from '@tanstack/react-query';

import { ApiError } from '../api/errors';
import type { Services, Unsubscribe } from '../services/types';
import type { UserSession } from '../session/userSession';
import type { LocalRecording, LocalRecordingStore } from './LocalRecordingStore';
import { planUpload, type UploadPlan, uploadRecording } from './uploadRecording';
import { ValueStore } from './ValueStore';

const KEEP_AWAKE_TAG = 'uploader';
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 30_000;

export interface UploadProgress {
  recordingId: string;
  percent: number;
}

function isRefusal(error: ApiError) {
  // After a 401 the audio waits for the same user to sign in again.
  return !error.isTransient && error.status !== 401 && error.code !== 'upload_incomplete';
}

/** Uploads the queued recordings, oldest first, whenever there is a connection. */
export class Uploader {
  /** Null while nothing is being sent. */
  readonly progress = new ValueStore<UploadProgress | null>(null);
  /** The recordings that arrived after their minutes were approved, until the user has been told. */
  readonly lateRecordings = new ValueStore<readonly LocalRecording[]>([]);
  private readonly plans = new Map<string, UploadPlan>();
  private currentRun: AbortController | null = null;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isStarted = false;

  constructor(
    private readonly services: Services,
    private readonly session: Pick<UserSession, 'api' | 'queue' | 'queryClient'>,
    private readonly store: LocalRecordingStore,
  ) {}

  /** Returns the function that stops it. */
  start(): Unsubscribe {
    const unsubscribers = [
      this.store.subscribe(this.resume),
      focusManager.subscribe(this.resume),
      onlineManager.subscribe((isOnline) => (isOnline ? this.resume() : this.currentRun?.abort())),
    ];
    this.isStarted = true;
    this.resume();
    return () => {
      this.isStarted = false;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      clearTimeout(this.retryTimeout);
      this.currentRun?.abort();
    };
  }

  resume = (): void => {
    if (!this.isStarted || this.currentRun || !onlineManager.isOnline() || this.listQueued().length === 0)
      return;
    clearTimeout(this.retryTimeout);
    this.currentRun = new AbortController();
    void this.uploadQueuedRecordings(this.currentRun.signal);
  };

  dismissLateRecording(recordingId: string): void {
    this.lateRecordings.setValue(this.lateRecordings.getValue().filter(({ id }) => id !== recordingId));
  }

  private listQueued(): LocalRecording[] {
    return this.store.getValue().filter(({ status }) => status === 'queued');
  }

  private async uploadQueuedRecordings(signal: AbortSignal): Promise<void> {
    const { keepAwake, crashReporter } = this.services;
    let hasFailed = false;
    void keepAwake.activate(KEEP_AWAKE_TAG);
    for (const recording of this.listQueued()) {
      try {
        if (!signal.aborted) await this.uploadAndRelease(recording, signal);
      } catch (error) {
        if (error instanceof ApiError && isRefusal(error)) {
          await this.store.update(recording.id, { status: 'refused', errorCode: error.code });
        } else {
          hasFailed = !signal.aborted;
          if (!(error instanceof ApiError)) crashReporter.reportError(error);
          // The digests are computed again, in case a bad read made them wrong.
          else if (error.code === 'upload_incomplete') this.plans.delete(recording.id);
        }
      }
    }
    void keepAwake.deactivate(KEEP_AWAKE_TAG);
    this.progress.setValue(null);
    this.currentRun = null;
    if (hasFailed) this.scheduleRetry();
    else this.resume();
  }

  private async uploadAndRelease(recording: LocalRecording, signal: AbortSignal): Promise<void> {
    const { api, queue, queryClient } = this.session;
    const { audioFiles } = this.services;
    const recordingId = recording.id;
    const plan = this.plans.get(recordingId) ?? (await planUpload(audioFiles, recording));
    this.plans.set(recordingId, plan);
    // The meeting, and the agenda times that the transcript is divided by, may still be in the queue.
    await queue.flush();
    const { isAwaitingReopening } = await uploadRecording(
      {
        api,
        audioFiles,
        signal,
        onProgress: (fraction) => this.reportProgress(recordingId, Math.floor(fraction * 100)),
      },
      recording,
      plan,
    );
    this.failureCount = 0;
    this.plans.delete(recordingId);
    if (isAwaitingReopening) this.lateRecordings.setValue([...this.lateRecordings.getValue(), recording]);
    void queryClient.invalidateQueries();
    await this.store.remove(recordingId);
  }

  private reportProgress(recordingId: string, percent: number): void {
    const previous = this.progress.getValue();
    if (previous?.recordingId !== recordingId || previous.percent !== percent) {
      this.progress.setValue({ recordingId, percent });
    }
  }

  private scheduleRetry(): void {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    if (this.isStarted) this.retryTimeout = setTimeout(this.resume, delayMs);
  }
}
