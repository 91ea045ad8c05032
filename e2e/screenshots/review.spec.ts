import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { createApi } from '../support/devApi';
import { LONG_NAME, LONG_TITLE } from '../support/longText';
import { expect, test } from '../support/fixtures';
import { approveMinutes, createMeetingInReview, findSampleMeeting, getEntryCard } from '../support/minutes';
import { startLiveMeeting } from '../support/recording';
import { captureLoadStates, captureScreen } from '../support/screenshots';

async function captureFrom(anchor: Locator, name: string) {
  await anchor.evaluate((element) => element.scrollIntoView());
  await captureScreen(anchor.page(), name);
}

function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true }).last();
}

async function captureOverlay(page: Page, opener: Locator, name: string, closeLabel = 'Close') {
  await opener.click();
  await captureScreen(page, name);
  await page.getByRole('button', { name: closeLabel, exact: true }).last().click();
}

test('review', async ({ openApp, sampleWard }) => {
  const meetingId = await findSampleMeeting(sampleWard, 'review');
  const page = await openApp(sampleWard.people.bishop, `/meetings/${meetingId}/review`);
  await expect(page.getByText('Read the full transcript')).toBeVisible();
  await captureScreen(page, 'review');
  await captureFrom(getHeading(page, 'Decisions'), 'review-decisions');
  await captureFrom(getHeading(page, 'Suggested action items'), 'review-actions');
  const actionCards = getEntryCard(page, /^Action item:/);
  await captureOverlay(page, actionCards.first().getByRole('button', { name: 'Edit' }), 'review-editor');
  await actionCards.nth(0).getByRole('button', { name: 'Accept' }).click();
  await actionCards.nth(1).getByRole('button', { name: 'Reject' }).click();
  await captureFrom(getHeading(page, 'Suggested action items'), 'review-reviewed');
  await captureFrom(getHeading(page, 'Transcript'), 'review-transcript');
  await captureLoadStates(page, 'review', { hasNoAccessState: true });
});

test('review with audio and an unfinished recording', async ({ openApp, ward }) => {
  const meeting = await startLiveMeeting(ward);
  await meeting.uploadSpeech();
  await meeting.createRecording();
  await meeting.end();
  const page = await openApp(ward.people.bishop, `/meetings/${meeting.id}/review`);
  await expect(page.getByText('Read the full transcript')).toBeVisible();
  await captureScreen(page, 'review-waiting');
  await captureFrom(getHeading(page, 'Decisions'), 'review-audio');
  await page.getByRole('button', { name: 'Read the full transcript' }).click();
  await captureScreen(page, 'transcript-audio');
});

test('review as a member', async ({ openApp, sampleWard }) => {
  const meetingId = await findSampleMeeting(sampleWard, 'review');
  const page = await openApp(sampleWard.people.councilMember, `/meetings/${meetingId}/review`);
  await expect(page.getByText('Read the full transcript')).toBeVisible();
  await captureScreen(page, 'review-member');
});

test('review without entries', async ({ openApp, ward }) => {
  const page = await openApp(ward.people.bishop, `/meetings/${await createMeetingInReview(ward, [])}/review`);
  await expect(page.getByText('Nothing was noted')).toBeVisible();
  await captureScreen(page, 'review-empty');
  await captureOverlay(
    page,
    page.getByRole('button', { name: 'Approve minutes' }),
    'review-approve',
    'Cancel',
  );
});

test('meeting detail', async ({ openApp, sampleWard }) => {
  const meetingId = await findSampleMeeting(sampleWard, 'approved');
  const page = await openApp(sampleWard.people.admin, `/meetings/${meetingId}/minutes`);
  await expect(page.getByText('Read the full transcript')).toBeVisible();
  await captureScreen(page, 'minutes');
  await captureOverlay(page, page.getByRole('button', { name: 'Print or share' }), 'minutes-print');
  await captureFrom(getHeading(page, 'By agenda item'), 'minutes-items');
  await captureFrom(getHeading(page, 'Attendance'), 'minutes-analysis');
  await captureFrom(getHeading(page, 'Transcript'), 'minutes-transcript');
  await captureOverlay(
    page,
    page.getByRole('button', { name: 'Reopen minutes' }),
    'minutes-reopen',
    'Cancel',
  );
  await captureLoadStates(page, 'minutes', { hasNoAccessState: true });
});

test('printed minutes', async ({ openApp, sampleWard, page: documentPage }) => {
  const meetingId = await findSampleMeeting(sampleWard, 'approved');
  const page = await openApp(sampleWard.people.bishop, `/meetings/${meetingId}/minutes`);
  await page.getByRole('button', { name: 'Print or share' }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: /PDF/ }).click();

  await documentPage.setContent(await readFile(await (await downloadPromise).path(), 'utf8'));

  await expect(documentPage.getByRole('heading', { name: 'Ward Council minutes' })).toBeVisible();
  await documentPage.setViewportSize({ width: 720, height: 960 });
  await documentPage.screenshot({ path: 'screenshots/light/minutes-pdf.png', fullPage: true });
});

test('transcript', async ({ openApp, sampleWard }) => {
  const meetingId = await findSampleMeeting(sampleWard, 'review');
  const page = await openApp(sampleWard.people.bishop, `/meetings/${meetingId}/transcript?startSec=130`);
  await expect(page.getByText('The youth asked')).toBeVisible();
  await captureScreen(page, 'transcript');
  await captureOverlay(
    page,
    page.getByRole('button', { name: 'Name Speaker 3' }).first(),
    'transcript-speaker',
  );
  await page.getByLabel('Find in transcript').fill('temple');
  await captureScreen(page, 'transcript-search');
  await captureLoadStates(page, 'transcript', { hasNoAccessState: true });
});

test('transcript of an unrecorded meeting', async ({ openApp, ward }) => {
  const page = await openApp(
    ward.people.bishop,
    `/meetings/${await createMeetingInReview(ward, [])}/transcript`,
  );
  await expect(page.getByText('No transcript')).toBeVisible();
  await captureScreen(page, 'transcript-empty');
});

test('long names and titles', async ({ openApp, ward }) => {
  const api = createApi(ward.people.bishop);
  const { id: assigneeId } = await api.call('POST /members', {
    body: { id: randomUUID(), displayName: LONG_NAME },
  });
  const meetingId = await createMeetingInReview(ward, [
    {
      kind: 'actionItem',
      text: `${LONG_TITLE}: https://example.org/${'signup'.repeat(8)}`,
      assigneeId,
      dueDate: '2099-03-05',
    },
  ]);
  await api.call('PATCH /meetings/{meeting_id}', {
    path: { meeting_id: meetingId },
    body: { title: LONG_TITLE },
  });
  const page = await openApp(ward.people.bishop, `/meetings/${meetingId}/review`);
  await getEntryCard(page, /^Summary:/)
    .getByRole('button', { name: 'Accept' })
    .click();
  await captureFrom(getHeading(page, LONG_TITLE), 'review-long-title');
  await captureFrom(getHeading(page, 'Suggested action items'), 'review-long-name');
  await getEntryCard(page, /^Action item:/)
    .getByRole('button', { name: 'Accept' })
    .click();
  await approveMinutes(page);
  await captureFrom(getHeading(page, 'By agenda item'), 'minutes-long-name');
});
