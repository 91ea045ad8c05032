import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';

import { ApiClient } from '../api/client';
import { MutationQueue } from '../offline/MutationQueue';
import { persistQueries } from '../offline/queryPersistence';
import { getStorageKey, type OfflineStore, openOfflineStore } from '../offline/store';
import { deleteLocalRecordings } from '../recording/LocalRecordingStore';
import type { Services } from '../services/types';
import type { Credentials } from './credentials';

const STALE_TIME_MS = 5_000;
const CACHE_TIME_MS = 21 * 24 * 60 * 60_000;

/** Everything that belongs to one signed-in account. */
export interface UserSession {
  accountId: string;
  api: ApiClient;
  queryClient: QueryClient;
  store: OfflineStore;
  queue: MutationQueue;
  /** Stops all activity and completes pending writes. */
  close(): Promise<void>;
}

export async function openUserSession(
  services: Services,
  { token, accountId }: Credentials,
  onUnauthenticated: () => void,
): Promise<UserSession> {
  const { store, persistor } = await openOfflineStore(services.storage, accountId);
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { retry: false, staleTime: STALE_TIME_MS, gcTime: CACHE_TIME_MS },
      mutations: { gcTime: 0 },
    },
  });
  const api = new ApiClient({
    baseUrl: services.config.apiUrl,
    token,
    onError(error) {
      if (error.status === 401) onUnauthenticated();
      if (error.code === 'no_membership')
        void queryClient.invalidateQueries({ queryKey: ['GET /me'] }, { cancelRefetch: false });
    },
  });
  const queue = new MutationQueue({
    api,
    store,
    createUuid: () => services.ids.createUuid(),
    onSettled: () => void queryClient.invalidateQueries(),
  });
  const unsubscribers = [
    persistQueries(queryClient, store),
    onlineManager.subscribe(() => queue.resume()),
    focusManager.subscribe(() => queue.resume()),
  ];
  queue.resume();

  async function close() {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    queue.stop();
    await persistor.flush();
    persistor.pause();
    queryClient.clear();
  }

  return { accountId, api, queryClient, store, queue, close };
}

/** Deletes the account's cached data. Its unsent edits and recordings stay unless `isAccountDeleted`. */
export async function deleteStoredData(
  services: Services,
  accountId: string,
  isAccountDeleted: boolean,
): Promise<void> {
  await services.storage.removeItem(getStorageKey('cache', accountId));
  if (!isAccountDeleted) return;
  await services.storage.removeItem(getStorageKey('queue', accountId));
  await deleteLocalRecordings(services, accountId);
}
