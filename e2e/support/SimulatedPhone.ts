import { randomUUID } from 'node:crypto';

import type { Agenda, AgendaItem } from '../../src/lib/api/agenda';
import { applyAgendaMutation, type RestoreMutation } from '../../src/lib/api/agendaMutations';
import { ApiClient } from '../../src/lib/api/client';
import type { Mutation } from '../../src/lib/api/endpoints';
import { ApiError } from '../../src/lib/api/errors';
import { MutationQueue } from '../../src/lib/offline/MutationQueue';
import { openOfflineStore } from '../../src/lib/offline/store';
import type { StorageService } from '../../src/lib/services/types';
import { createApi, getApiUrl, type TestLogin } from './devApi';

export type Delivery = 'delivered' | 'duplicated' | 'requestLost' | 'responseLost';

interface PhoneOptions {
  login: TestLogin;
  isLeader: boolean;
  meetingId: string;
  /** Shared by the phones: the edits that the server accepted, by idempotency key, in order of arrival. */
  acceptedMutations: Map<string, Mutation>;
}

/** Treats each request as the next of `deliveries` says, and loses it once they run out. */
class UnreliableApiClient extends ApiClient {
  deliveries: Delivery[] = [];

  constructor(private readonly phoneOptions: PhoneOptions) {
    super({ baseUrl: getApiUrl(), token: phoneOptions.login.token });
  }

  override async sendRequest(...request: Parameters<ApiClient['sendRequest']>) {
    const delivery = this.deliveries.shift() ?? 'requestLost';
    if (delivery === 'requestLost') throw new ApiError('network', null);
    const [response] = await Promise.all([
      super.sendRequest(...request),
      delivery === 'duplicated' && super.sendRequest(...request).catch(() => null),
    ]);
    const [, mutation, options] = request;
    this.phoneOptions.acceptedMutations.set(options!.headers!['Idempotency-Key']!, mutation as Mutation);
    if (delivery === 'responseLost') throw new ApiError('timeout', null);
    return response;
  }
}

function createMemoryStorage(): StorageService {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
    getAllKeys: async () => [...values.keys()],
  };
}

/** The app's own queue, persisted store and agenda preview, without its screens. */
export class SimulatedPhone {
  readonly login: TestLogin;
  readonly isLeader: boolean;
  editCount = 0;
  private readonly storage = createMemoryStorage();
  private readonly api: UnreliableApiClient;
  private readonly undoableDeletions: RestoreMutation[] = [];
  private offlineStore!: Awaited<ReturnType<typeof openOfflineStore>>;
  private queue!: MutationQueue;
  private snapshot!: { agenda: Agenda; sequence: number };

  private constructor(private readonly options: PhoneOptions) {
    this.login = options.login;
    this.isLeader = options.isLeader;
    this.api = new UnreliableApiClient(options);
  }

  static async open(options: PhoneOptions) {
    const phone = new SimulatedPhone(options);
    await phone.loadStore();
    await phone.pollAgenda();
    return phone;
  }

  getAgenda() {
    const { cache, queue } = this.offlineStore.store.getState();
    const confirmed = cache.confirmed.filter(({ sequence }) => sequence > this.snapshot.sequence);
    return [...confirmed, ...queue.pending].reduce(
      (agenda, { mutation }) => applyAgendaMutation(agenda, mutation, this.login.memberId),
      this.snapshot.agenda,
    );
  }

  listRefusals() {
    return this.offlineStore.store.getState().queue.refused;
  }

  enqueue(mutation: Mutation) {
    this.editCount += 1;
    this.queue.enqueue(mutation, { label: mutation.endpoint });
  }

  deleteItem(item: AgendaItem) {
    const path = { item_id: item.id };
    const preview = { item, index: this.getAgenda().items.findIndex(({ id }) => id === item.id) };
    this.undoableDeletions.push({ endpoint: 'POST /agenda-items/{item_id}/restore', path, preview });
    this.enqueue({ endpoint: 'DELETE /agenda-items/{item_id}', path });
  }

  undoDeletion() {
    const mutation = this.undoableDeletions.pop();
    if (mutation) this.enqueue(mutation);
  }

  async sendEdits(deliveries: readonly Delivery[]) {
    this.api.deliveries = [...deliveries];
    await this.queue.flush().catch((error) => {
      if (!(error instanceof ApiError && error.status === null)) throw error;
    });
  }

  async pollAgenda() {
    const sequence = this.offlineStore.store.getState().cache.lastSequence;
    const path = { meeting_id: this.options.meetingId };
    this.snapshot = {
      sequence,
      agenda: await createApi(this.login).call('GET /meetings/{meeting_id}/agenda', { path }),
    };
  }

  async restart() {
    this.queue.stop();
    await this.offlineStore.persistor.flush();
    this.offlineStore.persistor.pause();
    await this.loadStore();
  }

  private async loadStore() {
    this.offlineStore = await openOfflineStore(this.storage, this.login.accountId);
    const { store } = this.offlineStore;
    this.queue = new MutationQueue({ api: this.api, store, createUuid: randomUUID, onSettled: () => {} });
  }
}
