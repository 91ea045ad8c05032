import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

export async function confirmStep(page: Page, action: string) {
  await page.getByRole('button', { name: action }).click();
  await page.getByRole('button', { name: 'Confirm', exact: true }).click();
}

/** Shares one of the programme's documents, and returns its HTML. */
export async function shareProgramme(page: Page, name: 'Public programme' | 'Conducting sheet') {
  await page.getByRole('button', { name: 'Print or share' }).click();
  await page.getByRole('radio', { name }).click();
  const downloadPromise = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share PDF' }).click();
  return readFile(await (await downloadPromise).path(), 'utf8');
}
