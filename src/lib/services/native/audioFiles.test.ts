import { createHash } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

import { audioFiles } from './audioFiles';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm: string, bytes: Uint8Array) =>
    jest.requireActual('node:crypto').subtle.digest(algorithm, bytes),
}));

const RANGE = { fileName: 'Audio/chunk.aac', offsetBytes: 2, sizeBytes: 3 };
const UPLOAD_OPTIONS = { signal: new AbortController().signal, onProgress: jest.fn() };

beforeEach(async () => {
  const file = new File(Paths.document, RANGE.fileName);
  file.create({ intermediates: true, overwrite: true });
  await file.write('0123456789');
});

afterEach(() => jest.restoreAllMocks());

test('hashRange covers exactly the range', async () => {
  expect(await audioFiles.hashRange(RANGE)).toBe(createHash('sha256').update('234').digest('hex'));
});

test('uploadRange sends exactly the range with PUT', async () => {
  let request: unknown;
  jest.spyOn(File.prototype, 'upload').mockImplementation(async function (this: File, url, options) {
    request = [options?.httpMethod, url, await this.text()];
    return { status: 200, body: '', headers: {} };
  });

  await audioFiles.uploadRange(RANGE, 'https://store.test/part', UPLOAD_OPTIONS);

  expect(request).toEqual(['PUT', 'https://store.test/part', '234']);
});

test('uploadRange resolves to the status of a refusal', async () => {
  jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 403, body: '', headers: {} });

  expect(await audioFiles.uploadRange(RANGE, 'https://store.test/part', UPLOAD_OPTIONS)).toBe(403);
});

test('a failed upload leaves no copy of the audio in the cache', async () => {
  jest.spyOn(File.prototype, 'upload').mockRejectedValue(new Error('offline'));

  await expect(audioFiles.uploadRange(RANGE, 'https://store.test/part', UPLOAD_OPTIONS)).rejects.toThrow(
    'offline',
  );

  expect(Paths.cache.list()).toEqual([]);
});

test('a deleted file has size 0, and can be deleted again', async () => {
  await audioFiles.deleteFile(RANGE.fileName);
  await audioFiles.deleteFile(RANGE.fileName);

  expect(await audioFiles.getSizeBytes(RANGE.fileName)).toBe(0);
});
