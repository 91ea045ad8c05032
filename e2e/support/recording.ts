import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { expect, type Page } from '@playwright/test';

import { createApi, type Ward } from './devApi';

const SPEECH_FILE = 'server/tests/recordings/data/meeting.aac';
export const PROCESSING_TIMEOUT_MS = 150_000;

/** Starts a recordable council meeting as the bishop. Its second item is off the record. */
export async function startLiveMeeting(ward: Ward) {
  const api = createApi(ward.people.bishop);
  const getTime = () => new Date().toISOString();
  const [id, openItemId, offRecordItemId] = [randomUUID(), randomUUID(), randomUUID()];
  const path = { meeting_id: id };
  await api.call('POST /meetings', {
    body: {
      id,
      seriesId: ward.seriesIds.council,
      title: 'Ward Council',
      startsAt: getTime(),
      recordingEnabled: true,
    },
  });
  await api.call('POST /agenda-items', {
    body: { id: openItemId, meetingId: id, title: 'Ward dinner', minutes: 15 },
  });
  await api.call('POST /agenda-items', {
    body: { id: offRecordItemId, meetingId: id, title: 'Welfare needs', offRecord: true },
  });
  await api.call('POST /meetings/{meeting_id}/start', {
    path,
    body: { occurredAt: getTime(), itemId: openItemId },
  });

  const changeItem = (itemId: string) =>
    api.call('PUT /meetings/{meeting_id}/current-item', { path, body: { occurredAt: getTime(), itemId } });

  /** Creates a recording as if another phone of the bishop had started it. */
  async function createRecording() {
    const body = { id: randomUUID(), meetingId: id, startedAt: getTime() };
    return (await api.call('POST /recordings', { body })).id;
  }

  const listRecordings = async () =>
    (await api.call('GET /meetings/{meeting_id}/recordings', { path })).items;

  /** Uploads a few seconds of speech, and waits until the worker has processed them. */
  async function uploadSpeech() {
    const content = readFileSync(SPEECH_FILE);
    const recordingPath = { recording_id: await createRecording() };
    const parts = [{ sha256: createHash('sha256').update(content).digest('hex'), sizeBytes: content.length }];
    const { missingParts } = await api.call('PUT /recordings/{recording_id}/upload', {
      path: recordingPath,
      body: { chunks: [{ startedAt: getTime(), parts }] },
    });
    await fetch(missingParts[0]!.url, { method: 'PUT', body: content });
    await api.call('POST /recordings/{recording_id}/complete', { path: recordingPath });
    await expect
      .poll(async () => (await listRecordings()).at(-1)?.state, { timeout: PROCESSING_TIMEOUT_MS })
      .toBe('ready');
  }

  async function acceptDraftEntries() {
    for (const entry of await api.call('GET /meetings/{meeting_id}/draft-entries', { path })) {
      const review = entry.kind === 'actionItem' ? 'rejected' : 'accepted';
      await api.call('PATCH /draft-entries/{entry_id}', { path: { entry_id: entry.id }, body: { review } });
    }
  }

  return {
    id,
    url: `/meetings/${id}`,
    createRecording,
    listRecordings,
    uploadSpeech,
    acceptDraftEntries,
    startOffRecordItem: () => changeItem(offRecordItemId),
    startOpenItem: () => changeItem(openItemId),
    end: () => api.call('POST /meetings/{meeting_id}/end', { path, body: { occurredAt: getTime() } }),
    approve: () => api.call('POST /meetings/{meeting_id}/approve', { path }),
    getTranscripts: () => api.call('GET /meetings/{meeting_id}/transcripts', { path }),
  };
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export async function confirmRecording(page: Page) {
  await getButton(page, 'Record').click();
  await getButton(page, 'Everyone knows, start recording').click();
}

export async function getElapsedSec(page: Page) {
  const [minutes, seconds] = (await page.getByRole('timer', { name: /^Recorded so far/ }).innerText()).split(
    ':',
  );
  return Number(minutes) * 60 + Number(seconds);
}

export async function waitForElapsedSec(page: Page, elapsedSec: number) {
  await expect
    .poll(() => getElapsedSec(page), { timeout: (elapsedSec + 20) * 1000 })
    .toBeGreaterThanOrEqual(elapsedSec);
}

/** Makes the app's AppState report the background or the foreground. The page itself keeps running. */
export function simulateBackground(page: Page, isInBackground: boolean) {
  return page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isInBackground ? 'hidden' : 'visible',
  );
}

export function simulateCall(page: Page) {
  return page.evaluate(() => dispatchEvent(new Event('dev.interrupt')));
}

/** Answers the microphone prompt as a user who refuses. */
export async function denyMicrophone(page: Page) {
  const session = await page.context().newCDPSession(page);
  const { targetInfo } = await session.send('Target.getTargetInfo');
  await session.send('Browser.setPermission', {
    permission: { name: 'microphone' },
    setting: 'denied',
    browserContextId: targetInfo.browserContextId,
  });
}
