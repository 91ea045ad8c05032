import { createFakeServices, type FakeServices } from '../../testing/createFakeServices';
import { RECORDING_ID, storeLocalRecording } from '../../testing/recordingFixtures';
import { deleteLocalRecordings, LocalRecordingStore } from './LocalRecordingStore';

/** Written by release 1.0. Never edit it: phones hold records like this one. */
const VERSION_1_RECORD =
  '{"version":1,"recording":{"id":"a","meetingId":"b","meetingTitle":"Ward Council","startedAt":"2027-01-17T14:30:00.000Z","status":"queued","chunks":[{"fileName":"Audio/c.aac","startedAt":"2027-01-17T14:30:00.000Z","durationSec":12.5}]}}';

let services: FakeServices;

async function loadStore(accountId = 'account-1') {
  const store = new LocalRecordingStore(services, accountId);
  await store.load();
  return store;
}

beforeEach(() => {
  services = createFakeServices();
});

test('a version 1 record opens', async () => {
  await services.storage.setItem('recordings.account-1.a', VERSION_1_RECORD);

  expect((await loadStore()).getValue()).toEqual([JSON.parse(VERSION_1_RECORD).recording]);
});

test.each(['{"version":2}', '{"version":1,"recor'])(
  'the unreadable record %s is kept and hides no other',
  async (json) => {
    await services.storage.setItem('recordings.account-1.a', json);
    await storeLocalRecording(services);

    expect((await loadStore()).getValue()).toMatchObject([{ id: RECORDING_ID }]);
    expect(await services.storage.getItem('recordings.account-1.a')).toBe(json);
  },
);

test('a failed read is retried by the next load', async () => {
  await storeLocalRecording(services);
  services.storage.getItem.mockRejectedValueOnce(new Error('keychain locked'));
  const store = await loadStore();

  await store.load();

  expect(store.getValue()).toHaveLength(1);
});

test('another account sees nothing', async () => {
  await storeLocalRecording(services);

  expect((await loadStore('account-2')).getValue()).toEqual([]);
});

test('the next launch finishes an interrupted deletion', async () => {
  await storeLocalRecording(services);
  services.audioFiles.deleteFile.mockRejectedValueOnce(new Error('killed'));
  await (await loadStore()).remove(RECORDING_ID);

  await loadStore();

  expect([services.audioFiles.files.size, await services.storage.getAllKeys()]).toEqual([0, []]);
});

test('deleting the account deletes its audio', async () => {
  await storeLocalRecording(services);

  await deleteLocalRecordings(services, 'account-1');

  expect([services.audioFiles.files.size, await services.storage.getAllKeys()]).toEqual([0, []]);
});
