import type { StorageService } from '../../src/lib/services/types';

/** Stores each value unencrypted under `<namespace>.<key>` in localStorage. */
export function createLocalStorageStore(namespace: string): StorageService {
  const prefix = `${namespace}.`;
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
