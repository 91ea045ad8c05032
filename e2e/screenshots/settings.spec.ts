import type { Page } from '@playwright/test';

import { createAccount, createApi, getApiUrl, setFailureSwitch, type Ward } from '../support/devApi';
import { expect, test } from '../support/fixtures';
import { captureLoadStates, captureScreen } from '../support/screenshots';

const ROSTER = [
  'Name\tGender\tAge\tEmail',
  'Abara, Chidi\tM\t41\tchidi@example.org',
  'Featherstonehaugh-Montgomery, Alexandria Josephine\tF\t38\talexandria.featherstonehaugh@example.org',
  'Kim, Grace Eun\tF\t29\t',
  'Lund, Erik\tM\t52\terik@example',
  'Count: 4',
].join('\n');

/** Presses a button, captures the sheet or dialog that it opens, and closes that. */
async function captureOverlay(page: Page, buttonName: string | RegExp, name: string) {
  await page.getByRole('button', { name: buttonName }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, name);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
}

function deactivateMember(ward: Ward, memberId: string) {
  return createApi(ward.people.admin).call('PATCH /members/{member_id}', {
    path: { member_id: memberId },
    body: { active: false },
  });
}

test('onboarding', async ({ openApp }) => {
  const page = await openApp(await createAccount());
  await page.getByLabel('Invite code').fill('K7M');
  await captureScreen(page, 'onboarding-join');
  await page.getByLabel('Invite code').fill('K7MZZZ');
  await page.getByLabel('Your name').fill('Sam Ortiz');
  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(page.getByText('That code isn’t right.')).toBeVisible();
  await captureScreen(page, 'onboarding-wrong-code');
  await page.getByRole('tab', { name: 'Create new' }).click();
  await captureScreen(page, 'onboarding-create');
  await page.context().setOffline(true);
  await captureScreen(page, 'onboarding-offline', ['dark', 'light']);
});

test('onboarding without an answer', async ({ openApp }) => {
  const login = await createAccount();
  await setFailureSwitch(login, 503);
  const page = await openApp(login);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'onboarding-error', ['dark', 'light']);
  await page.route(`${getApiUrl()}/me`, () => {});
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Councilbook' })).toBeVisible();
  await captureScreen(page, 'onboarding-loading', ['dark', 'light']);
});

test('deactivated account', async ({ openApp, ward }) => {
  await deactivateMember(ward, ward.people.bishop.memberId);
  const page = await openApp(ward.people.bishop);
  await expect(page.getByText('Your access has ended')).toBeVisible();
  await captureScreen(page, 'onboarding-deactivated');
});

test('settings of an admin', async ({ openApp, ward }) => {
  const page = await openApp(ward.people.admin, '/settings');
  await expect(page.getByText('11 people')).toBeVisible();
  await captureScreen(page, 'settings');
  await captureOverlay(page, /^Neil Ashford/, 'settings-profile');
  await captureOverlay(page, /^Name and time zone/, 'settings-organization');
  await captureOverlay(page, /^Keep recordings/, 'settings-retention');
  await captureOverlay(page, /^Export records/, 'settings-export');
  await captureOverlay(page, 'Delete account', 'settings-last-admin');
  await page.getByText('independent tool').scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');
});

test('settings of a sole user', async ({ openApp, ward }) => {
  const { admin, ...others } = ward.people;
  for (const { memberId } of Object.values(others)) await deactivateMember(ward, memberId);
  await captureOverlay(await openApp(admin, '/settings'), 'Delete account', 'settings-delete-organization');
});

test('settings of a leader', async ({ openApp, ward }) => {
  const page = await openApp(ward.people.bishop, '/settings/invites');
  await expect(page.getByText('Only admins can open this')).toBeVisible();
  await captureScreen(page, 'settings-no-access', ['dark', 'light']);
  await page.goto('/settings/series');
  await captureOverlay(page, /^Ward Council/, 'settings-audience');
  await page.goto('/settings');
  await captureOverlay(page, 'Delete account', 'settings-delete-account');
  await page.getByRole('button', { name: /^Members/ }).click();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Add people' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Sam Ortiz');
  await captureScreen(page, 'members-add-name');
  await page.getByRole('button', { name: 'Add', exact: true }).click();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureOverlay(page, 'Sign out', 'settings-sign-out-unsent');
});

test('app lock', async ({ openApp, ward }) => {
  const page = await openApp(ward.people.bishop);
  await page.evaluate(
    (key) => localStorage.setItem(key, 'on'),
    `secure.appLock.${ward.people.bishop.accountId}`,
  );
  await page.reload();
  await expect(page.getByText('Councilbook is locked')).toBeVisible();
  await captureScreen(page, 'lock');
});

test('members', async ({ openApp, ward }) => {
  const page = await openApp(ward.people.admin, '/settings/members');
  await expect(page.getByText('Daniel Okafor')).toBeVisible();
  await captureScreen(page, 'members');
  await captureOverlay(page, 'Add people', 'members-add');
  await captureLoadStates(page, 'members');
  await page.getByRole('button', { name: /Don Whitaker/ }).click();
  await captureScreen(page, 'member-without-account');
});

test('member', async ({ openApp, sampleWard: { people } }) => {
  const page = await openApp(people.admin, `/settings/members/${people.bishop.memberId}`);
  await expect(page.getByText(/open items?$/)).toBeVisible();
  await captureScreen(page, 'member');
  await captureOverlay(page, 'Change role or name', 'member-editor');
  await captureOverlay(page, 'Deactivate', 'member-deactivate');
  await captureOverlay(page, /^Hand over/, 'member-handover');
  await captureLoadStates(page, 'member', { hasNoAccessState: true });
});

test('invites', async ({ openApp, ward }) => {
  const page = await openApp(ward.people.admin, '/settings/invites');
  await expect(page.getByText('No open invites')).toBeVisible();
  await captureScreen(page, 'invites-empty');
  await createApi(ward.people.admin).call('POST /invites', { body: { role: 'leader' } });
  await page.getByRole('button', { name: 'New invite' }).click();
  await page.getByLabel('Email (optional)').fill('sam@example.org');
  await captureScreen(page, 'invite-new');
  await page.getByRole('button', { name: 'Create and email code' }).click();
  await expect(page.getByRole('button', { name: 'Share code' })).toBeVisible();
  await captureScreen(page, 'invite');
  await page.keyboard.press('Escape');
  await captureScreen(page, 'invites');
  await captureLoadStates(page, 'invites');
});

test('series', async ({ openApp, ward }) => {
  const page = await openApp(ward.people.admin, '/settings/series');
  await expect(page.getByText('Ward Council', { exact: true })).toBeVisible();
  await captureScreen(page, 'series-list');
  await captureLoadStates(page, 'series-list');
  await page.getByRole('button', { name: /^Sacrament Meeting/ }).click();
  await captureScreen(page, 'series-editor');
  await page.getByRole('switch', { name: 'Allow recording' }).click();
  await captureScreen(page, 'series-recording-policy');
  await page.getByRole('button', { name: 'I’ve checked, allow it' }).click();
  await page.getByRole('button', { name: 'Delete series' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'series-editor-end');
  const assigneePage = await openApp(ward.people.assignee, '/settings/series');
  await expect(assigneePage.getByText('No series yet')).toBeVisible();
  await captureScreen(assigneePage, 'series-list-empty');
});

test('roster import', async ({ openApp, ward }) => {
  const page = await openApp(ward.people.admin, '/settings/roster');
  await expect(page.getByLabel('Member list')).toBeVisible();
  await captureScreen(page, 'roster');
  await page.getByLabel('Member list').fill(ROSTER);
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByText('Line 5')).toBeVisible();
  await captureScreen(page, 'roster-preview');
});

test('activity log', async ({ openApp, ward }) => {
  const page = await openApp(ward.people.admin, '/settings/activity');
  await expect(page.getByText('Nothing yet')).toBeVisible();
  await captureScreen(page, 'activity-empty');
  const api = createApi(ward.people.admin);
  await api.call('POST /roster/import', { body: { text: ROSTER } });
  await api.call('POST /invites', { body: { role: 'leader' } });
  await api.call('PATCH /orgs/{org_id}', { path: { org_id: ward.orgId }, body: { retentionDays: 30 } });
  await api.call('PUT /series/{series_id}/members/{member_id}', {
    path: { series_id: ward.seriesIds.council, member_id: ward.people.assignee.memberId },
  });
  await deactivateMember(ward, ward.people.councilMember.memberId);
  await page.reload();
  await expect(page.getByText('Deactivated Will Carter')).toBeVisible();
  await captureScreen(page, 'activity');
  await captureLoadStates(page, 'activity');
});
