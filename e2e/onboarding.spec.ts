import type { Page } from '@playwright/test';

import { createAccount, createApi, listMail } from './support/devApi';
import { expect, openTab, signInByEmail, test } from './support/fixtures';

async function joinWithCode(page: Page, code: string) {
  await page.getByLabel('Invite code').fill(code);
  await page.getByLabel('Your name').fill('Sam Ortiz');
  await page.getByRole('button', { name: 'Join', exact: true }).click();
}

test('acceptance 1: a new user creates an organization and becomes its admin', async ({ openApp }) => {
  const page = await openApp(null);
  await signInByEmail(page, `founder-${Date.now()}@example.org`);

  await page.getByRole('tab', { name: 'Create new' }).click();
  await page.getByLabel('Organization name').fill('Maple Branch');
  await page.getByLabel('Your name').fill('Sam Ortiz');
  await page.getByRole('button', { name: 'Create organization' }).click();

  await expect(page.getByText('No meetings yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Create meeting' }).first()).toBeVisible();
  await openTab(page, 'Settings');
  await expect(page.getByRole('button', { name: /Sam Ortiz.*Admin/ })).toBeVisible();
});

test('acceptance 2: an invite code admits one user with the invited role', async ({ openApp, ward }) => {
  const adminPage = await openApp(ward.people.admin);
  await openTab(adminPage, 'Settings');
  await adminPage.getByRole('button', { name: /^Invites/ }).click();
  await adminPage.getByRole('button', { name: 'New invite' }).click();
  await adminPage.getByRole('radio', { name: /^Leader/ }).click();
  await adminPage.getByRole('button', { name: 'Create code' }).click();
  const codeLabel = await adminPage.getByRole('img', { name: /^Code / }).getAttribute('aria-label');
  const spacedCode = codeLabel!.replace('Code ', '').toLowerCase();

  const secondPage = await openApp(await createAccount());
  await joinWithCode(secondPage, spacedCode);
  await openTab(secondPage, 'Settings');
  await expect(secondPage.getByRole('button', { name: /Sam Ortiz.*Leader/ })).toBeVisible();

  const thirdPage = await openApp(await createAccount());
  await joinWithCode(thirdPage, spacedCode);
  await expect(thirdPage.getByText('That code has already been used.')).toBeVisible();
});

test('an emailed invite link fills in the code after signing in', async ({ openApp, ward }) => {
  const email = `invitee-${Date.now()}@example.org`;
  await createApi(ward.people.admin).call('POST /invites', { body: { role: 'member', email } });
  await expect.poll(() => listMail(email), { timeout: 30_000 }).toHaveLength(1);
  const [mail] = await listMail(email);
  const [, appPath, code] = /\/open(\/invite\/(\w+))/.exec(mail!.body)!;

  const page = await openApp(null, appPath);
  await signInByEmail(page, email);

  await expect(page.getByLabel('Invite code')).toHaveValue(code!);
});
