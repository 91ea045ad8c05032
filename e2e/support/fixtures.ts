import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';

import { callDevApi, getApiUrl, listMail, type TestLogin, type Ward } from './devApi';

export { expect };

interface Fixtures {
  /** A private ward with members and series only. */
  ward: Ward;
  /** A private ward with the sample meetings, minutes, action items and callings. */
  sampleWard: Ward;
  /** Opens the app on a new phone at `path`: signed in as `login`, or signed out when that is null. */
  openApp: (login: TestLogin | null, path?: string) => Promise<Page>;
}

/** Chromium logs each refused or offline request as an error. */
const NETWORK_ERROR_PATTERN = /^Failed to load resource/;

export const test = baseTest.extend<Fixtures>({
  ward: async ({}, provide) => provide(await callDevApi('POST', '/wards', { withRecords: false })),
  sampleWard: async ({}, provide) => provide(await callDevApi('POST', '/wards', { withRecords: true })),

  async openApp({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];

    await provide(async (login, path = '/') => {
      const origin = process.env.E2E_PREVIEW_URL!;
      const localStorage = [{ name: 'dev.apiUrl', value: getApiUrl() }];
      if (login) {
        const credentials = { token: login.token, accountId: login.accountId };
        localStorage.push({ name: 'secure.credentials.v1', value: JSON.stringify(credentials) });
      }
      const context = await browser.newContext({
        baseURL: origin,
        permissions: ['microphone', 'notifications'],
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
      });
      contexts.push(context);
      context.on('weberror', (error) => consoleErrors.push(String(error.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_ERROR_PATTERN.test(message.text()))
          consoleErrors.push(message.text());
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(consoleErrors).toEqual([]);
  },
});

/** Taps Sign in and completes the server's pages with the emailed code. */
export async function signInByEmail(page: Page, email: string) {
  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in' }).click();
  const popup = await popupPromise;
  await popup.getByLabel('Email address').fill(email);
  await popup.getByRole('button', { name: 'Email me a code' }).click();
  await expect(popup.getByLabel('Six-digit code')).toBeVisible();
  const [mail] = await listMail(email);
  await popup.getByLabel('Six-digit code').fill(mail!.body.match(/\d{6}/)![0]);
  await popup.getByRole('button', { name: 'Sign in' }).click();
}

export async function openTab(page: Page, name: 'Meetings' | 'Actions' | 'Callings' | 'Search' | 'Settings') {
  await page
    .getByRole('tab', { name: new RegExp(`^${name}(,|$)`) })
    .last()
    .click();
}

/** Opens a date field and picks `date` (YYYY-MM-DD). */
export async function pickDate(page: Page, fieldName: string | RegExp, date: string) {
  await page.getByRole('button', { name: fieldName }).click();
  await page.getByLabel('Date', { exact: true }).fill(date);
  await page.getByRole('button', { name: 'Done', exact: true }).last().click();
}

/** Opens a dropdown field and picks the option named `optionName`. */
export async function pickOption(page: Page, fieldName: string | RegExp, optionName: string) {
  await page.getByRole('button', { name: fieldName }).click();
  await page.getByRole('radio', { name: optionName }).click();
}
