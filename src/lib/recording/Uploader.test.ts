import { randomBytes } from 'node:crypto';

import { onlineManager } from '@tanstack/react-query';

import { createFakeServices, type FakeServices } from '../../testing/createFakeServices';
import { createErrorHandler, installFakeApi } from '../../testing/fakeApi';
import { buildRecording, storeLocalRecording } from '../../testing/recordingFixtures';
import type { Schemas } from '../api/endpoints';
import { ApiError } from '../api/errors';
import type { FileRange, UploadOptions } from '../services/audioTypes';
import { openUserSession } from '../session/userSession';
import { LocalRecordingStore } from './LocalRecordingStore';
import { Uploader } from './Uploader';
import { PART_SIZE_BYTES, STALL_TIMEOUT_MS } from './uploadRecording';

const AUDIO = randomBytes(2.5 * PART_SIZE_BYTES);

let services: FakeServices;
let api: ReturnType<typeof installFakeApi>;
let storedParts: Map<string, Buffer>;
let digests: string[];
let quitApp: () => Promise<void>;

/** A part's URL is its digest. */
async function storePart(range: FileRange, url: string, { onProgress }: UploadOptions) {
  storedParts.set(url, services.audioFiles.readRange(range));
  onProgress(range.sizeBytes);
  return 200;
}

function waitForAbort(_range: FileRange, _url: string, { signal }: UploadOptions) {
  return new Promise<number>((_, reject) =>
    signal.addEventListener('abort', () => reject(new Error('aborted'))),
  );
}

function installServer() {
  api = installFakeApi({
    'POST /recordings': () => buildRecording(),
    'PUT /recordings/{recording_id}/upload': ({ body }: { body: Schemas['UploadManifest'] }) => {
      digests = body.chunks.flatMap(({ parts }) => parts.map(({ sha256 }) => sha256));
      const missing = digests.filter((sha256) => !storedParts.has(sha256));
      return { missingParts: missing.map((sha256) => ({ sha256, url: sha256 })) };
    },
    'POST /recordings/{recording_id}/complete': () => {
      if (!digests.every((sha256) => storedParts.has(sha256))) throw new ApiError('upload_incomplete', 409);
      return buildRecording({ state: 'uploaded' });
    },
  });
}

async function launchApp(accountId = 'account-1') {
  const session = await openUserSession(services, { token: 'token', accountId }, jest.fn());
  const store = new LocalRecordingStore(services, accountId);
  const uploader = new Uploader(services, session, store);
  const percents: (number | undefined)[] = [];
  uploader.progress.subscribe(() => percents.push(uploader.progress.getValue()?.percent));
  const stopUploader = uploader.start();
  quitApp = async () => {
    stopUploader();
    await session.close();
  };
  await store.load();
  await jest.advanceTimersByTimeAsync(0);
  return { store, uploader, percents };
}

function isUploadedWhole() {
  const received = Buffer.concat(digests.map((sha256) => storedParts.get(sha256) ?? Buffer.alloc(0)));
  return received.equals(AUDIO) && services.audioFiles.files.size === 0;
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  services = createFakeServices();
  services.audioFiles.uploadRange.mockImplementation(storePart);
  storedParts = new Map();
  digests = [];
  installServer();
  await storeLocalRecording(services, {}, AUDIO);
});

afterEach(async () => {
  await quitApp();
  onlineManager.setOnline(true);
  jest.useRealTimers();
});

test('every byte arrives, and then the local audio is deleted', async () => {
  await launchApp();

  expect(isUploadedWhole()).toBe(true);
});

test('no read is larger than one part', async () => {
  await launchApp();

  const calls = [...services.audioFiles.hashRange.mock.calls, ...services.audioFiles.uploadRange.mock.calls];
  expect(Math.max(...calls.map(([range]) => range.sizeBytes))).toBe(PART_SIZE_BYTES);
});

test('progress follows the bytes sent', async () => {
  expect((await launchApp()).percents).toEqual([0, 40, 80, 100, undefined]);
});

test('it waits for a connection', async () => {
  onlineManager.setOnline(false);
  await launchApp();
  expect(api.getRequests('POST /recordings')).toEqual([]);

  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(isUploadedWhole()).toBe(true);
});

test.each([
  ['a dropped connection', () => Promise.reject(new Error('reset'))],
  ['an expired URL', async () => 403],
  ['a stalled transfer', waitForAbort],
])('after %s, only the unconfirmed parts are sent', async (_cause, failUpload) => {
  services.audioFiles.uploadRange.mockImplementationOnce(storePart).mockImplementationOnce(failUpload);
  await launchApp();

  await jest.advanceTimersByTimeAsync(2 * STALL_TIMEOUT_MS);

  expect([isUploadedWhole(), services.audioFiles.uploadRange.mock.calls.length]).toEqual([true, 4]);
});

test('after a restart, only the unconfirmed parts are sent', async () => {
  services.audioFiles.uploadRange.mockImplementationOnce(storePart).mockImplementationOnce(waitForAbort);
  await launchApp();
  await quitApp();

  const { percents } = await launchApp();

  expect([isUploadedWhole(), percents[0]]).toEqual([true, 40]);
});

test('a part that the server does not verify is sent again', async () => {
  services.audioFiles.uploadRange.mockResolvedValueOnce(200);
  await launchApp();
  expect(services.audioFiles.files.size).toBe(1);

  await jest.advanceTimersByTimeAsync(5_000);

  expect(isUploadedWhole()).toBe(true);
});

test('the audio stays while the server cannot confirm it', async () => {
  api.setHandlers({ 'POST /recordings/{recording_id}/complete': createErrorHandler(503, 'unavailable') });
  const { store } = await launchApp();

  await jest.advanceTimersByTimeAsync(600_000);

  expect([services.audioFiles.files.size, store.getValue()[0]?.status]).toEqual([1, 'queued']);
});

test('after a 401, the audio is uploaded for the same account only', async () => {
  api.setHandlers({ 'POST /recordings': createErrorHandler(401, 'unauthenticated') });
  await launchApp();
  await quitApp();
  installServer();

  await launchApp('account-2');
  expect(api.getRequests('POST /recordings')).toEqual([]);
  await quitApp();

  await launchApp();
  expect(isUploadedWhole()).toBe(true);
});

test('a refused recording keeps its audio and does not block the next one', async () => {
  await storeLocalRecording(services, { id: 'refused', startedAt: '2027-01-01T00:00:00Z' });
  api.setHandlers({
    'POST /recordings': ({ body }) => {
      if (body.id === 'refused') throw new ApiError('recording_not_allowed', 409);
      return buildRecording();
    },
  });

  const { store } = await launchApp();

  expect(store.getValue()).toMatchObject([
    { id: 'refused', status: 'refused', errorCode: 'recording_not_allowed' },
  ]);
  expect([...services.audioFiles.files.keys()]).toEqual(['refused.aac']);
});

test('a recovered recording waits for the user', async () => {
  await storeLocalRecording(services, { status: 'capturing' });

  await launchApp();

  expect(api.getRequests('POST /recordings')).toEqual([]);
});
