import type { Locator } from '@playwright/test';

import type { Transcript } from '../src/lib/api/transcripts';
import { createApi } from './support/devApi';
import { expect, openTab, pickDate, pickOption, test } from './support/fixtures';
import { approveMinutes, createMeetingInReview, findSampleMeeting, getEntryCard } from './support/minutes';

const DECISION = { kind: 'decision', text: 'Serve chili' } as const;
const FOUR_HOUR_SEGMENT_COUNT = 3600;

function acceptEntry(card: Locator) {
  return card.getByRole('button', { name: 'Accept', exact: true }).click();
}

test('acceptance 8: a pending decision disables approval, and approving makes the meeting read-only', async ({
  openApp,
  ward,
}) => {
  const meetingId = await createMeetingInReview(ward, [DECISION]);
  const page = await openApp(ward.people.bishop, `/meetings/${meetingId}`);
  const approveButton = page.getByRole('button', { name: 'Approve minutes' });
  await acceptEntry(getEntryCard(page, /^Summary:/));
  await expect(page.getByText('1 entry left to review')).toBeVisible();
  await expect(approveButton).toBeDisabled();

  await acceptEntry(getEntryCard(page, 'Decision: Serve chili'));
  await expect(approveButton).toBeEnabled();
  await approveMinutes(page);

  await expect(page.getByText('These minutes are read-only')).toBeVisible();
  await expect(page.getByText('Serve chili', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^(Edit|Undo|Accept)$/ })).toHaveCount(0);
  await expect(
    createApi(ward.people.bishop).call('PATCH /meetings/{meeting_id}', {
      path: { meeting_id: meetingId },
      body: { title: 'Changed' },
    }),
  ).rejects.toMatchObject({ code: 'meeting_approved' });
});

test('acceptance 9: an accepted action item appears under its assignee’s Mine, linked to the meeting', async ({
  openApp,
  ward,
}) => {
  const meetingId = await createMeetingInReview(ward, [{ kind: 'actionItem', text: 'Book the hall' }]);
  const page = await openApp(ward.people.bishop, `/meetings/${meetingId}`);

  await acceptEntry(getEntryCard(page, 'Action item: Book the hall'));
  await pickOption(page, /^Assigned to/, 'Will Carter');
  await pickDate(page, /^Due date/, '2099-03-05');
  await page.getByRole('button', { name: 'Save and accept' }).click();

  await expect
    .poll(() => createApi(ward.people.councilMember).call('GET /action-items', { query: { meetingId } }))
    .toMatchObject({ items: [{ assigneeId: ward.people.councilMember.memberId, dueDate: '2099-03-05' }] });
  const assigneePage = await openApp(ward.people.councilMember);
  await openTab(assigneePage, 'Actions');
  await expect(assigneePage.getByRole('tab', { name: /^Mine/ })).toHaveAttribute('aria-selected', 'true');
  await assigneePage.getByRole('button', { name: /^Book the hall/ }).click();
  await expect(assigneePage.getByRole('button', { name: /Ward Council/ })).toBeVisible();
});

test('a meeting without a recording reaches Review with its minutes drafted', async ({ openApp, ward }) => {
  const meetingId = await createMeetingInReview(ward, [DECISION], 'The hall is free on Friday.');

  const page = await openApp(ward.people.bishop, `/meetings/${meetingId}`);

  await expect(
    page.getByText('The meeting covered Ward dinner. One decision was made: “Serve chili”.'),
  ).toBeVisible();
  await expect(getEntryCard(page, 'Discussion topic: The hall is free on Friday.')).toBeVisible();
});

test('Show next scrolls to the first pending entry', async ({ openApp, sampleWard }) => {
  const page = await openApp(
    sampleWard.people.bishop,
    `/meetings/${await findSampleMeeting(sampleWard, 'review')}`,
  );
  await acceptEntry(getEntryCard(page, /^Summary:/));
  await page.getByText('Agenda and attendance').scrollIntoViewIfNeeded();

  await page.getByRole('button', { name: 'Show next' }).click();

  await expect(getEntryCard(page, /^Decision:/).first()).toBeInViewport({ ratio: 1 });
});

test('a review made offline is approved after reconnecting', async ({ openApp, ward }) => {
  const meetingId = await createMeetingInReview(ward, [DECISION]);
  const page = await openApp(ward.people.bishop, `/meetings/${meetingId}`);
  await expect(getEntryCard(page, /^Summary:/)).toBeVisible();

  await page.context().setOffline(true);
  await acceptEntry(getEntryCard(page, /^Summary:/));
  await getEntryCard(page, 'Decision: Serve chili').getByRole('button', { name: 'Reject' }).click();
  await page.context().setOffline(false);
  await approveMinutes(page);

  await expect(page.getByText('These minutes are read-only')).toBeVisible();
  await expect(page.getByText('Serve chili')).toHaveCount(0);
});

test('a second leader sees an accepted entry without reloading', async ({ openApp, ward }) => {
  const path = `/meetings/${await createMeetingInReview(ward, [DECISION])}`;
  const [page, otherPage] = [
    await openApp(ward.people.bishop, path),
    await openApp(ward.people.president, path),
  ];
  await expect(otherPage.getByText('2 entries left to review')).toBeVisible();

  await acceptEntry(getEntryCard(page, 'Decision: Serve chili'));

  await expect(otherPage.getByText('1 entry left to review')).toBeVisible();
});

test('text in an open editor survives another leader’s approval', async ({ openApp, ward }) => {
  const meetingId = await createMeetingInReview(ward, []);
  const page = await openApp(ward.people.president, `/meetings/${meetingId}`);
  await page.getByRole('button', { name: 'Add a decision' }).click();
  await page.getByLabel('Wording').fill('Buy chairs');

  await createApi(ward.people.bishop).call('POST /meetings/{meeting_id}/approve', {
    path: { meeting_id: meetingId },
  });

  await expect(page.getByText('Another leader just approved these minutes')).toBeVisible();
  await expect(page.getByLabel('Wording')).toHaveValue('Buy chairs');
  await expect(page.getByRole('button', { name: 'Add to minutes' })).toBeDisabled();
});

test('an admin’s reopening is shown, also after the next approval', async ({ openApp, sampleWard }) => {
  const meetingId = await findSampleMeeting(sampleWard, 'approved');
  const page = await openApp(sampleWard.people.admin, `/meetings/${meetingId}`);

  await page.getByRole('button', { name: 'Reopen minutes' }).click();
  await page.getByRole('button', { name: 'Reopen', exact: true }).click();
  await expect(page.getByText(/^Reopened by Neil Ashford/)).toBeVisible();
  await approveMinutes(page);

  await expect(page.getByText(/Last reopened by Neil Ashford/)).toBeVisible();
});

test('a four-hour transcript opens at a linked moment with few lines mounted', async ({
  openApp,
  sampleWard,
}) => {
  const meetingId = await findSampleMeeting(sampleWard, 'approved');
  const page = await openApp(sampleWard.people.bishop);
  await page.route('**/transcripts', async (route) => {
    const response = await route.fetch();
    const [transcript] = (await response.json()) as [Transcript];
    const segments = Array.from({ length: FOUR_HOUR_SEGMENT_COUNT }, (_, index) => {
      const segment = transcript.segments[index % transcript.segments.length]!;
      return {
        ...segment,
        startSec: index * 4,
        endSec: index * 4 + 4,
        text: `Line ${index}. ${segment.text}`,
      };
    });
    await route.fulfill({ response, json: [{ ...transcript, segments }] });
  });

  await page.goto(`/meetings/${meetingId}/transcript?startSec=12000`);

  await expect(page.getByText(/^Line 3000\./)).toBeInViewport();
  expect(await page.getByText(/^Line \d+\./).count()).toBeLessThan(60);
});
