import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createApi, type TestLogin, type Ward } from './support/devApi';
import { expect, openTab, pickOption, test } from './support/fixtures';

const MEETING_TITLE = 'Confidential welfare needs';

function createMeeting(ward: Ward) {
  return createApi(ward.people.admin).call('POST /meetings', {
    body: {
      id: crypto.randomUUID(),
      seriesId: ward.seriesIds.council,
      title: MEETING_TITLE,
      startsAt: new Date(Date.now() + 86_400_000).toISOString(),
    },
  });
}

function createActionItem(ward: Ward, assignee: TestLogin, meetingId?: string) {
  return createApi(ward.people.admin).call('POST /action-items', {
    body: { id: crypto.randomUUID(), title: 'Reserve the hall', assigneeId: assignee.memberId, meetingId },
  });
}

async function listOwnItemTitles(login: TestLogin) {
  return (await createApi(login).call('GET /action-items', {})).items.map(({ title }) => title);
}

function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

async function handOverTo(page: Page, name: string) {
  await pickOption(page, /^Give to/, name);
  await page.getByRole('button', { name: 'Hand over', exact: true }).click();
  await expect(page.getByText(`1 item went to ${name}`)).toBeVisible();
}

test('deactivating a leader offers to hand over their open items', async ({ openApp, ward }) => {
  const { admin, bishop, president } = ward.people;
  await createActionItem(ward, bishop);
  const page = await openApp(admin, `/settings/members/${bishop.memberId}`);
  await expect(page.getByText('1 open item')).toBeVisible();

  await page.getByRole('button', { name: 'Deactivate' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();
  await handOverTo(page, president.name);

  expect(await listOwnItemTitles(president)).toEqual(['Reserve the hall']);
});

test('removing a leader from a series offers to hand over its items', async ({ openApp, ward }) => {
  const { admin, bishop, president } = ward.people;
  await createActionItem(ward, bishop, (await createMeeting(ward)).id);
  const page = await openApp(admin, `/settings/series-editor/${ward.seriesIds.council}`);

  await page.getByRole('checkbox', { name: bishop.name }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await handOverTo(page, president.name);

  expect(await listOwnItemTitles(president)).toEqual(['Reserve the hall']);
});

test('a deactivated leader’s phone drops what it cached', async ({ openApp, ward }) => {
  const { admin, bishop } = ward.people;
  await createMeeting(ward);
  const page = await openApp(bishop);
  await expect.poll(() => readStorage(page)).toContain(MEETING_TITLE);

  await createApi(admin).call('PATCH /members/{member_id}', {
    path: { member_id: bishop.memberId },
    body: { active: false },
  });
  await page.reload();

  await expect(page.getByText('Your access has ended')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(MEETING_TITLE);
});

test('a phone drops the meetings of a series that its owner left', async ({ openApp, ward }) => {
  const { admin, bishop } = ward.people;
  const meeting = await createMeeting(ward);
  const page = await openApp(bishop, `/meetings/${meeting.id}`);
  await expect.poll(() => readStorage(page)).toContain(MEETING_TITLE);

  await createApi(admin).call('DELETE /series/{series_id}/members/{member_id}', {
    path: { series_id: ward.seriesIds.council, member_id: bishop.memberId },
  });
  await page.goto('/settings');

  await expect.poll(() => readStorage(page)).not.toContain(MEETING_TITLE);
});

test('a new series is visible to its members', async ({ openApp, ward }) => {
  const page = await openApp(ward.people.admin, '/settings/series');

  await page.getByRole('button', { name: 'New series' }).click();
  await page.getByLabel('Series name').fill('Youth Council');
  await page.getByRole('checkbox', { name: ward.people.assignee.name }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /Youth Council/ })).toBeVisible();
  await expect
    .poll(() => createApi(ward.people.assignee).call('GET /series', {}))
    .toMatchObject([{ name: 'Youth Council' }]);
});

test('deleting a series returns to the list without it', async ({ openApp, ward }) => {
  const page = await openApp(ward.people.admin, '/settings/series');

  await page.getByRole('button', { name: /^Bishopric/ }).click();
  await page.getByRole('button', { name: 'Delete series' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('button', { name: /^Ward Council/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Bishopric/ })).toBeHidden();
});

test('a pasted clerk’s list adds only the new people', async ({ openApp, ward }) => {
  const page = await openApp(ward.people.admin, '/settings/members');
  await page.getByRole('button', { name: 'Add people' }).click();
  await page.getByRole('button', { name: 'Import a member list' }).click();

  await page
    .getByLabel('Member list')
    .fill('Name\tGender\tEmail\nMbeki, Ruth\tF\t\nAbara, Chidi\tM\tchidi@example.org\nCount: 2');
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByRole('button', { name: 'Add 1 person' }).click();

  await expect(page.getByRole('button', { name: /Chidi Abara.*chidi@example\.org/ })).toBeVisible();
});

test('an export is one JSON file, and appears in the activity log', async ({ openApp, ward }) => {
  await createMeeting(ward);
  const page = await openApp(ward.people.admin, '/settings');

  await page.getByRole('button', { name: /^Export records/ }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export', exact: true }).click();
  const records = JSON.parse(await readFile(await (await downloadPromise).path(), 'utf8'));
  await page.getByRole('button', { name: /^Activity log/ }).click();

  expect(records.meetings).toMatchObject([{ title: MEETING_TITLE }]);
  await expect(page.getByText('Exported all records')).toBeVisible();
});

test('deleting an account returns to Sign-in and gives its open items to the admin', async ({
  openApp,
  ward,
}) => {
  const { admin, bishop } = ward.people;
  await createActionItem(ward, bishop);
  const page = await openApp(bishop);
  await openTab(page, 'Settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(bishop.accountId);
  expect(await listOwnItemTitles(admin)).toEqual(['Reserve the hall']);
});

test('the app lock hides everything after a restart until it is unlocked', async ({ openApp, ward }) => {
  const page = await openApp(ward.people.bishop, '/settings');
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('switch', { name: 'Lock the app' }).click();
  await expect(page.getByRole('switch', { name: 'Lock the app' })).toBeChecked();

  const promptPromise = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());
  await page.reload();
  await promptPromise;
  await expect(page.getByText('Councilbook is locked')).toBeVisible();
  await expect(page.getByText(ward.people.bishop.name)).toHaveCount(0);

  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Unlock' }).click();
  await expect(page.getByText(ward.people.bishop.name)).toBeVisible();
});
