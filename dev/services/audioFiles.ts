import type { AudioFileService, FileRange } from '../../src/lib/services/audioTypes';
import { encodeHex } from '../../src/lib/services/encodeHex';

const STORE_NAME = 'blocks';
const DEFAULT_FREE_BYTES = 10_000_000_000;

function waitForRequest<Result>(request: IDBRequest<Result>) {
  return new Promise<Result>((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

let database: Promise<IDBDatabase> | undefined;

/** A file is a sequence of blocks under the keys `[fileName, blockIndex]`, so that it survives a reload. */
async function openStore(mode: IDBTransactionMode) {
  if (!database) {
    const request = indexedDB.open('audio');
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    database = waitForRequest(request);
  }
  return (await database).transaction(STORE_NAME, mode).objectStore(STORE_NAME);
}

function getKeyRange(fileName: string) {
  return IDBKeyRange.bound([fileName, 0], [fileName, Infinity]);
}

async function readFile(fileName: string) {
  return new Blob(await waitForRequest((await openStore('readonly')).getAll(getKeyRange(fileName))));
}

async function readRange({ fileName, offsetBytes, sizeBytes }: FileRange) {
  return (await readFile(fileName)).slice(offsetBytes, offsetBytes + sizeBytes).arrayBuffer();
}

export async function writeBlock(fileName: string, blockIndex: number, block: Blob): Promise<void> {
  await waitForRequest((await openStore('readwrite')).put(block, [fileName, blockIndex]));
}

export const audioFiles: AudioFileService = {
  getSizeBytes: async (fileName) => (await readFile(fileName)).size,
  hashRange: async (range) =>
    encodeHex(new Uint8Array(await crypto.subtle.digest('SHA-256', await readRange(range)))),
  async uploadRange(range, url, { signal, onProgress }) {
    const { status } = await fetch(url, { method: 'PUT', body: await readRange(range), signal });
    onProgress(range.sizeBytes);
    return status;
  },
  getPlaybackUrl: async (fileName) => URL.createObjectURL(await readFile(fileName)),
  deleteFile: async (fileName) =>
    waitForRequest((await openStore('readwrite')).delete(getKeyRange(fileName))),
  getFreeBytes: () => Number(localStorage.getItem('dev.freeBytes') ?? DEFAULT_FREE_BYTES),
};
