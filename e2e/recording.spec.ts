import type { Page } from '@playwright/test';

import { createApi } from './support/devApi';
import { expect, openTab, test } from './support/fixtures';
import {
  confirmRecording,
  denyMicrophone,
  getButton,
  getElapsedSec,
  PROCESSING_TIMEOUT_MS,
  simulateBackground,
  simulateCall,
  startLiveMeeting,
  waitForElapsedSec,
} from './support/recording';

test.describe.configure({ timeout: 300_000 });

function waitUntilReady(page: Page) {
  return expect(page.getByRole('img', { name: 'Ready, done' })).toBeVisible({
    timeout: PROCESSING_TIMEOUT_MS,
  });
}

function listLocalRecordingKeys(page: Page) {
  return page.evaluate(() =>
    Object.keys(localStorage).filter((key) => key.startsWith('storage.recordings.')),
  );
}

test('acceptance 5: recording continues for 60 seconds on the Home Screen (simulated: a browser can only report the app as hidden)', async ({
  ward,
  openApp,
}) => {
  const meeting = await startLiveMeeting(ward);
  const page = await openApp(ward.people.bishop, meeting.url);
  await confirmRecording(page);
  await waitForElapsedSec(page, 2);
  const leftAtSec = await getElapsedSec(page);

  await simulateBackground(page, true);
  await page.waitForTimeout(60_000);
  await simulateBackground(page, false);

  const addedSec = (await getElapsedSec(page)) - leftAtSec;
  expect(addedSec).toBeGreaterThanOrEqual(59);
  expect(addedSec).toBeLessThanOrEqual(65);

  await getButton(page, 'Stop').click();
  await waitUntilReady(page);
  expect((await meeting.listRecordings())[0]!.durationSec).toBeGreaterThanOrEqual(60);
  const [transcript] = await meeting.getTranscripts();
  expect(transcript!.segments.some(({ startSec }) => startSec > 20 && startSec < 50)).toBe(true);

  await meeting.end();
  await getButton(page, 'Review minutes').click();
  const player = page.getByRole('group', { name: 'Audio player' });
  const slider = player.getByRole('slider');
  await slider.click();
  const seekSec = Number(await slider.getAttribute('aria-valuenow'));
  expect(seekSec).toBeGreaterThan(25);
  await player.getByRole('button', { name: 'Play' }).click();
  await expect
    .poll(async () => Number(await slider.getAttribute('aria-valuenow')))
    .toBeGreaterThan(seekSec + 1);
});

test('acceptance 6: a denied microphone shows the explanation and the settings link, and creates no recording', async ({
  ward,
  openApp,
}) => {
  const meeting = await startLiveMeeting(ward);
  const page = await openApp(ward.people.bishop, meeting.url);
  await denyMicrophone(page);
  const systemDialogMessages: string[] = [];
  page.on('dialog', (dialog) => {
    systemDialogMessages.push(dialog.message());
    void dialog.dismiss();
  });

  await confirmRecording(page);

  await expect(page.getByText('Councilbook needs the microphone to record')).toBeVisible();
  await getButton(page, 'Open Settings').click();
  await expect.poll(() => systemDialogMessages).toEqual([expect.stringContaining('system settings')]);
  expect(await meeting.listRecordings()).toEqual([]);
  expect(await listLocalRecordingKeys(page)).toEqual([]);
});

test('acceptance 7: a recording stopped offline stays local, then is uploaded and becomes ready', async ({
  ward,
  openApp,
}) => {
  const meeting = await startLiveMeeting(ward);
  const page = await openApp(ward.people.bishop, meeting.url);
  await confirmRecording(page);
  await waitForElapsedSec(page, 6);

  await page.context().setOffline(true);
  await getButton(page, 'Stop').click();

  await expect(page.getByText('Saved on this phone. It uploads when you’re back online.')).toBeVisible();
  expect(await meeting.listRecordings()).toMatchObject([{ state: 'local' }]);

  const completion = page.waitForResponse((response) => response.url().endsWith('/complete'));
  await page.context().setOffline(false);

  expect(await (await completion).json()).toMatchObject({ state: 'uploaded' });
  await waitUntilReady(page);
  expect(await listLocalRecordingKeys(page)).toEqual([]);
});

test('acceptance 12: with retention 0, approving removes the audio player and leaves the transcript', async ({
  ward,
  openApp,
}) => {
  await createApi(ward.people.admin).call('PATCH /orgs/{org_id}', {
    path: { org_id: ward.orgId },
    body: { retentionDays: 0 },
  });
  const meeting = await startLiveMeeting(ward);
  await meeting.end();
  await meeting.uploadSpeech();
  await meeting.acceptDraftEntries();
  const page = await openApp(ward.people.bishop, `${meeting.url}/review`);
  const player = page.getByRole('group', { name: 'Audio player' });
  await expect(player).toBeVisible();

  await getButton(page, /^Approve minutes/).click();
  await getButton(page, 'Approve').click();

  await expect(page.getByText('The audio has been deleted.')).toBeVisible();
  await expect(player).toHaveCount(0);
  await page.goto(`${meeting.url}/transcript`);
  await expect(page.getByText(/hold the dinner on Saturday/)).toBeVisible();
  await expect(player).toHaveCount(0);
});

test('a call pauses the recording until Resume, and both chunks are kept', async ({ ward, openApp }) => {
  const meeting = await startLiveMeeting(ward);
  const page = await openApp(ward.people.bishop, meeting.url);
  await confirmRecording(page);
  await waitForElapsedSec(page, 4);

  await simulateCall(page);
  await expect(page.getByText('A call or another app interrupted it.').last()).toBeVisible();
  await getButton(page, 'Resume').click();
  await waitForElapsedSec(page, 8);
  await getButton(page, 'Stop').click();

  await waitUntilReady(page);
  expect((await meeting.listRecordings())[0]!.durationSec).toBeGreaterThanOrEqual(7);
});

test('after a kill, the next launch offers the partial recording, which plays and uploads', async ({
  ward,
  openApp,
}) => {
  const meeting = await startLiveMeeting(ward);
  const page = await openApp(ward.people.bishop, meeting.url);
  await confirmRecording(page);
  await waitForElapsedSec(page, 6);

  await page.goto('/');

  await getButton(page, 'Unfinished recording found').click();
  await getButton(page, 'Listen').click();
  await expect(getButton(page, 'Pause')).toBeEnabled();
  await getButton(page, 'Upload recording').click();
  await waitUntilReady(page);
  expect((await meeting.listRecordings())[0]!.durationSec).toBeGreaterThanOrEqual(4);
});

test('viewers see "Still recording" until the recording phone confirms an off-record pause', async ({
  ward,
  openApp,
}) => {
  const meeting = await startLiveMeeting(ward);
  const recorder = await openApp(ward.people.bishop, meeting.url);
  const viewer = await openApp(ward.people.councilMember, meeting.url);
  await confirmRecording(recorder);
  await expect(viewer.getByText('This meeting is being recorded')).toBeVisible();

  await recorder.context().setOffline(true);
  await meeting.startOffRecordItem();
  await expect(viewer.getByText('Still recording')).toBeVisible();
  await simulateBackground(recorder, true);
  await recorder.context().setOffline(false);

  await expect(viewer.getByText('Recording is paused for this item.')).toBeVisible();
});

test('the red bar leads back to the recorder from another tab', async ({ ward, openApp }) => {
  const meeting = await startLiveMeeting(ward);
  const page = await openApp(ward.people.bishop, meeting.url);
  await confirmRecording(page);
  await expect(getButton(page, 'Pause')).toBeVisible();
  await expect(getButton(page, 'Recording Ward Council')).toHaveCount(0);

  await openTab(page, 'Search');
  await getButton(page, 'Recording Ward Council').click();

  await expect(getButton(page, 'Pause')).toBeVisible();
});
