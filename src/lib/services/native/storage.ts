import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { SecureStoreService, StorageService } from '../types';
import { createTaskQueue } from '../../createTaskQueue';
import { fileStore } from './fileStore';

const ENCRYPTION_KEY_NAME = 'storageEncryptionKey';

/** A record is this byte, followed by AES-256-GCM's nonce, ciphertext and tag. */
const FORMAT_VERSION = 1;

async function encryptValue(value: string, encryptionKey: AESEncryptionKey) {
  const sealedData = await aesEncryptAsync(new TextEncoder().encode(value), encryptionKey);
  const sealedBytes = await sealedData.combined();
  const record = new Uint8Array(1 + sealedBytes.length);
  record[0] = FORMAT_VERSION;
  record.set(sealedBytes, 1);
  return record;
}

async function decryptRecord(record: Uint8Array, encryptionKey: AESEncryptionKey) {
  if (record[0] !== FORMAT_VERSION) {
    throw new Error(`Unsupported storage format version ${record[0]}; expected ${FORMAT_VERSION}`);
  }
  const sealedData = AESSealedData.fromCombined(record.slice(1));
  return new TextDecoder().decode(await aesDecryptAsync(sealedData, encryptionKey));
}

async function loadOrCreateEncryptionKey(secureStore: SecureStoreService) {
  const encodedKey = await secureStore.getItem(ENCRYPTION_KEY_NAME);
  if (encodedKey !== null) {
    return AESEncryptionKey.import(encodedKey, 'base64');
  }
  // An iOS backup restores the files to a new phone without their key, so they can never be decrypted.
  fileStore.listKeys().forEach(fileStore.deleteKey);
  const encryptionKey = await AESEncryptionKey.generate();
  await secureStore.setItem(ENCRYPTION_KEY_NAME, await encryptionKey.encoded('base64'));
  return encryptionKey;
}

export function createStorage(secureStore: SecureStoreService): StorageService {
  // One queue orders the writes and keeps concurrent first calls from creating two keys.
  const enqueue = createTaskQueue();
  let cachedKey: AESEncryptionKey | undefined;

  async function getEncryptionKey() {
    cachedKey ??= await loadOrCreateEncryptionKey(secureStore);
    return cachedKey;
  }

  return {
    getItem: (key) =>
      enqueue(async () => {
        const encryptionKey = await getEncryptionKey();
        const record = await fileStore.readBytes(key);
        return record === null ? null : decryptRecord(record, encryptionKey);
      }),
    setItem: (key, value) =>
      enqueue(async () => fileStore.writeBytes(key, await encryptValue(value, await getEncryptionKey()))),
    removeItem: (key) => enqueue(() => fileStore.deleteKey(key)),
    getAllKeys: () => enqueue(fileStore.listKeys),
  };
}
