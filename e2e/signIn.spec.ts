import { getApiUrl, setFailureSwitch } from './support/devApi';
import { expect, signInByEmail, test } from './support/fixtures';

test('an emailed code signs a member in', async ({ openApp, ward }) => {
  const page = await openApp(null);

  await signInByEmail(page, ward.people.bishop.email);

  await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
});

test('an unreachable server keeps the user on Sign-in with Retry', async ({ openApp }) => {
  const page = await openApp(null);
  await page.route(`${getApiUrl()}/**`, (route) => route.abort());

  await page.getByRole('button', { name: 'Sign in' }).click();

  await expect(page.getByText('Can’t reach Councilbook')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('a 401 returns to Sign-in', async ({ openApp, ward }) => {
  await setFailureSwitch(ward.people.bishop, 401);

  const page = await openApp(ward.people.bishop);

  await expect(page.getByText('You’ve been signed out')).toBeVisible();
});
