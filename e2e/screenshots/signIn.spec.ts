import { getApiUrl } from '../support/devApi';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('sign-in', async ({ openApp }) => {
  const page = await openApp(null);
  const signInButton = page.getByRole('button', { name: 'Sign in' });
  await expect(signInButton).toBeVisible();
  await captureScreen(page, 'sign-in');

  const popupPromise = page.waitForEvent('popup');
  await signInButton.click();
  const popup = await popupPromise;
  await popup.getByLabel('Email address').fill('screenshots@example.org');
  await captureScreen(popup, 'sign-in-page-email');
  await popup.getByRole('button', { name: 'Email me a code' }).click();
  await popup.getByLabel('Six-digit code').fill('12345');
  await popup.getByRole('button', { name: 'Sign in' }).click();
  await expect(popup.getByRole('alert')).toBeVisible();
  await captureScreen(popup, 'sign-in-page-wrong-code');
  await popup.close();

  await page.route(`${getApiUrl()}/**`, (route) => route.abort());
  await signInButton.click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');
});
