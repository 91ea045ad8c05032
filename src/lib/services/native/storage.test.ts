import { Directory, File, Paths } from 'expo-file-system';

import { createFakeServices } from '../../../testing/createFakeServices';
import { fileStore } from './fileStore';
import { createStorage } from './storage';

// The native AES module, reimplemented on Node's AES-GCM.
jest.mock('expo-crypto', () => {
  const { createCipheriv, createDecipheriv, randomBytes } = jest.requireActual('node:crypto');
  const createKey = (bytes: Buffer) => ({ bytes, encoded: async () => bytes.toString('base64') });
  return {
    AESEncryptionKey: {
      generate: async () => createKey(randomBytes(32)),
      import: async (encodedKey: string) => createKey(Buffer.from(encodedKey, 'base64')),
    },
    AESSealedData: { fromCombined: (bytes: Uint8Array) => bytes },
    async aesEncryptAsync(plaintext: Uint8Array, key: { bytes: Buffer }) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', key.bytes, nonce);
      const combined = Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
      return { combined: async () => combined };
    },
    async aesDecryptAsync(combined: Uint8Array, key: { bytes: Buffer }) {
      const decipher = createDecipheriv('aes-256-gcm', key.bytes, combined.subarray(0, 12));
      decipher.setAuthTag(combined.subarray(-16));
      return Buffer.concat([decipher.update(combined.subarray(12, -16)), decipher.final()]);
    },
  };
});

function setUpStorage() {
  const { secureStore } = createFakeServices();
  return { secureStore, storage: createStorage(secureStore) };
}

async function readRecord(key: string) {
  return (await fileStore.readBytes(key)) ?? new Uint8Array();
}

afterEach(() => {
  jest.restoreAllMocks();
  const directory = new Directory(Paths.document, 'storage');
  if (directory.exists) {
    directory.delete();
  }
});

test('a value is readable after a restart', async () => {
  const { storage, secureStore } = setUpStorage();
  await storage.setItem('persist:root', 'Zoë 🙂');

  expect(await createStorage(secureStore).getItem('persist:root')).toBe('Zoë 🙂');
});

test('a 2 MB value round-trips', async () => {
  const { storage } = setUpStorage();
  const value = 'x'.repeat(2 * 1024 * 1024);
  await storage.setItem('cache', value);

  expect(await storage.getItem('cache')).toBe(value);
});

test('an absent key reads as null', async () => {
  expect(await setUpStorage().storage.getItem('absent')).toBeNull();
});

test('the file holds no plaintext', async () => {
  await setUpStorage().storage.setItem('queue', 'confidential');

  expect(Buffer.from(await readRecord('queue')).includes('confidential')).toBe(false);
});

test('concurrent first calls create one encryption key', async () => {
  const { storage, secureStore } = setUpStorage();
  await Promise.all([
    storage.setItem('first', '1'),
    storage.getItem('second'),
    storage.setItem('third', '3'),
  ]);

  expect(secureStore.setItem).toHaveBeenCalledTimes(1);
});

test('concurrent operations on one key apply in call order', async () => {
  const { storage } = setUpStorage();
  await Promise.all([
    storage.setItem('queue', 'old'),
    storage.removeItem('queue'),
    storage.setItem('queue', 'new'),
  ]);

  expect(await storage.getItem('queue')).toBe('new');
});

test('a failed keychain read rejects and loses neither the encryption key nor the value', async () => {
  const { storage, secureStore } = setUpStorage();
  await storage.setItem('queue', 'edit');
  const restartedStorage = createStorage(secureStore);
  secureStore.getItem.mockRejectedValueOnce(new Error('keychain locked'));

  await expect(restartedStorage.getItem('queue')).rejects.toThrow('keychain locked');
  expect(await restartedStorage.getItem('queue')).toBe('edit');
});

test('files restored without their encryption key are discarded', async () => {
  await setUpStorage().storage.setItem('queue', 'edit');

  expect(await setUpStorage().storage.getItem('queue')).toBeNull();
});

test('a corrupt record rejects', async () => {
  const { storage } = setUpStorage();
  await storage.setItem('queue', 'edit');
  await fileStore.writeBytes('queue', (await readRecord('queue')).slice(0, -1));

  await expect(storage.getItem('queue')).rejects.toThrow();
});

test('an unknown format version rejects', async () => {
  const { storage } = setUpStorage();
  await storage.setItem('queue', 'edit');
  await fileStore.writeBytes('queue', (await readRecord('queue')).fill(2, 0, 1));

  await expect(storage.getItem('queue')).rejects.toThrow('format version 2');
});

test('a write that fails partway keeps the previous value', async () => {
  const { storage } = setUpStorage();
  await storage.setItem('queue', 'old');
  jest.spyOn(File.prototype, 'write').mockRejectedValueOnce(new Error('disk full'));

  await expect(storage.setItem('queue', 'new')).rejects.toThrow('disk full');
  expect(await storage.getItem('queue')).toBe('old');
});

test('a write that stops after deleting the previous file is completed by the next read', async () => {
  const { storage } = setUpStorage();
  await storage.setItem('queue', 'old');
  jest.spyOn(File.prototype, 'move').mockImplementationOnce(async (destination) => {
    destination.delete();
    throw new Error('process killed');
  });

  await expect(storage.setItem('queue', 'new')).rejects.toThrow('process killed');
  expect(await storage.getItem('queue')).toBe('new');
});

test('getAllKeys returns the keys that were set and not removed', async () => {
  const { storage } = setUpStorage();
  await storage.setItem('persist:a/é', '1');
  await storage.setItem('removed', '2');
  await storage.removeItem('removed');

  expect(await storage.getAllKeys()).toEqual(['persist:a/é']);
});
