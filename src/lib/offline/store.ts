import { combineReducers, configureStore, type Store } from '@reduxjs/toolkit';
import { getStoredState, type Persistor, persistReducer, persistStore, type Storage } from 'redux-persist';

import type { StorageService } from '../services/types';
import { cacheSlice, queueSlice, statusSlice } from './slices';

/** Raise this with a redux-persist migration when a queued endpoint or body changes shape. */
const QUEUE_FORMAT_VERSION = 1;
/** Raise this when a cached response changes shape. A cache of another version is refetched. */
const CACHE_FORMAT_VERSION = 1;

export interface OfflineState {
  queue: ReturnType<typeof queueSlice.reducer>;
  cache: ReturnType<typeof cacheSlice.reducer>;
  status: ReturnType<typeof statusSlice.reducer>;
}

export type OfflineStore = Store<OfflineState>;

type StoredState = { _persist: { version: number; rehydrated: boolean } } | undefined;

export function getStorageKey(sliceName: 'queue' | 'cache', accountId: string): string {
  return `${sliceName}.${accountId}`;
}

/**
 * Rejects when the queue cannot be read. The read precedes `persistStore`, because after a failed
 * read redux-persist would overwrite the saved queue with an empty one.
 */
export async function openOfflineStore(
  storageService: StorageService,
  accountId: string,
): Promise<{ store: OfflineStore; persistor: Persistor }> {
  const storage: Storage = {
    getItem: (key) => storageService.getItem(key),
    removeItem: (key) => storageService.removeItem(key),
    async setItem(key, value) {
      const isWritten = await storageService.setItem(key, value).then(
        () => true,
        () => false,
      );
      if (key === queueConfig.key) store.dispatch(statusSlice.actions.setStorageError(!isWritten));
    },
  };
  const baseConfig = { storage, keyPrefix: '', timeout: 0 };
  const queueConfig = {
    ...baseConfig,
    key: getStorageKey('queue', accountId),
    version: QUEUE_FORMAT_VERSION,
  };
  const cacheConfig = {
    ...baseConfig,
    key: getStorageKey('cache', accountId),
    version: CACHE_FORMAT_VERSION,
  };

  const [storedQueue, storedCache] = (await Promise.all([
    getStoredState(queueConfig),
    getStoredState(cacheConfig).catch(() => undefined),
  ])) as [StoredState, StoredState];
  const usableCache = storedCache?._persist.version === CACHE_FORMAT_VERSION ? storedCache : undefined;

  const store = configureStore({
    reducer: combineReducers({
      queue: persistReducer({ ...queueConfig, getStoredState: async () => storedQueue }, queueSlice.reducer),
      cache: persistReducer({ ...cacheConfig, getStoredState: async () => usableCache }, cacheSlice.reducer),
      status: statusSlice.reducer,
    }),
    // These development checks walk the whole cache on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve({ store, persistor }));
  });
}
