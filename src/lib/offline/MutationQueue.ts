import { onlineManager } from '@tanstack/react-query';

import type { ApiClient } from '../api/client';
import type { Mutation } from '../api/endpoints';
import { ApiError } from '../api/errors';
import {
  confirmMutation,
  type MutationDescription,
  type QueuedMutation,
  queueSlice,
  statusSlice,
} from './slices';
import type { OfflineStore } from './store';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 15_000;
/** An edit that crashes the server this often is set aside, so that it does not block the others. */
const MAX_INTERNAL_ERROR_COUNT = 5;

interface MutationQueueOptions {
  api: ApiClient;
  store: OfflineStore;
  createUuid: () => string;
  /** Called after each run that confirmed or refused an edit. */
  onSettled: () => void;
}

/** Sends the stored edits in order, one at a time, until the server confirms or refuses each. */
export class MutationQueue {
  private currentRun: Promise<void> | null = null;
  private retryTimeout: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private internalErrorCount = 0;
  private isStopped = false;

  constructor(private readonly options: MutationQueueOptions) {}

  enqueue(mutation: Mutation, description: MutationDescription): void {
    const { store, createUuid } = this.options;
    store.dispatch(queueSlice.actions.addMutation({ id: createUuid(), mutation, ...description }));
    this.resume();
  }

  /** Starts sending if the device is online. A failure schedules its own retry. */
  resume(): void {
    if (onlineManager.isOnline()) this.flush().catch(() => {});
  }

  /** Resolves once nothing is pending, or rejects with the error that stopped the run. */
  async flush(): Promise<void> {
    while (this.getNextMutation()) {
      this.currentRun ??= this.sendPendingMutations().finally(() => (this.currentRun = null));
      await this.currentRun;
    }
  }

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.retryTimeout);
  }

  private getNextMutation(): QueuedMutation | undefined {
    return this.isStopped ? undefined : this.options.store.getState().queue.pending[0];
  }

  private async sendPendingMutations(): Promise<void> {
    const { store, onSettled } = this.options;
    let hasSettled = false;
    clearTimeout(this.retryTimeout);
    try {
      for (let queued = this.getNextMutation(); queued; queued = this.getNextMutation()) {
        await this.sendMutation(queued);
        hasSettled = true;
        this.failureCount = 0;
        this.internalErrorCount = 0;
      }
    } catch (error) {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
      this.failureCount += 1;
      if (!this.isStopped) this.retryTimeout = setTimeout(() => this.resume(), delayMs);
      throw error;
    } finally {
      store.dispatch(statusSlice.actions.setQueueStalled(this.failureCount > 0));
      if (hasSettled && !this.isStopped) onSettled();
    }
  }

  private async sendMutation(queued: QueuedMutation): Promise<void> {
    const { api, store } = this.options;
    try {
      await api.sendRequest(queued.mutation.endpoint, queued.mutation, {
        headers: { 'Idempotency-Key': queued.id },
      });
      store.dispatch(confirmMutation(queued));
    } catch (error) {
      if (!(error instanceof ApiError) || !this.isRefusal(error)) throw error;
      store.dispatch(queueSlice.actions.refuseMutation({ ...queued, errorCode: error.code }));
    }
  }

  private isRefusal(error: ApiError): boolean {
    if (error.status === 500) return ++this.internalErrorCount >= MAX_INTERNAL_ERROR_COUNT;
    // After a 401 the edit waits for the same user to sign in again.
    return !error.isTransient && error.status !== 401;
  }
}
