import { randomUUID } from 'node:crypto';

import { createApi } from '../support/devApi';
import { expect, test } from '../support/fixtures';
import { LONG_NAME, LONG_TITLE } from '../support/longText';
import { captureLoadStates, captureScreen } from '../support/screenshots';

test('calling list', async ({ openApp, sampleWard }) => {
  const page = await openApp(sampleWard.people.bishop, '/callings');
  await expect(page.getByRole('button', { name: /Ward Clerk.*Vacant/ })).toBeVisible();
  await captureScreen(page, 'callings-current');
  await page.getByRole('tab', { name: /In progress/ }).click();
  await captureScreen(page, 'callings-progress');
  await page.getByRole('tab', { name: 'History' }).click();
  await captureScreen(page, 'callings-history-people');
  await page.getByRole('radio', { name: 'By position' }).click();
  await captureScreen(page, 'callings-history-positions');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen(page, 'callings-no-matches');
  await page.getByRole('searchbox').fill('');
  await captureLoadStates(page, 'callings');
});

test('empty calling list', async ({ openApp, ward }) => {
  const page = await openApp(ward.people.bishop, '/callings');
  await expect(page.getByText('No callings yet')).toBeVisible();
  await captureScreen(page, 'callings-empty');
});

test('calling detail', async ({ openApp, sampleWard }) => {
  const page = await openApp(sampleWard.people.bishop, '/callings');
  await page.getByRole('tab', { name: /In progress/ }).click();
  await page.getByRole('button', { name: /Grace Kim/ }).click();
  await captureScreen(page, 'calling-extended');
  await page.getByRole('button', { name: 'Mark as sustained' }).click();
  await captureScreen(page, 'calling-step');
  await page.getByRole('button', { name: 'Cancel', exact: true }).click();
  await page.getByRole('button', { name: /Laura Chen/ }).click();
  await captureScreen(page, 'calling-release-planned');
  await page.getByRole('button', { name: 'Change the release date' }).click();
  await captureScreen(page, 'calling-plan-release');
  await page.getByRole('button', { name: 'Cancel', exact: true }).click();
  await page.getByRole('button', { name: 'All of their callings' }).click();
  await captureScreen(page, 'calling-person');
  await captureLoadStates(page, 'calling-person', { hasNoAccessState: true });
});

test('position and editor', async ({ openApp, sampleWard }) => {
  const page = await openApp(sampleWard.people.bishop, '/callings');
  await page.getByRole('button', { name: /Ward Clerk.*Vacant/ }).click();
  await captureScreen(page, 'calling-position');
  await page.getByRole('button', { name: 'Propose someone' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'calling-editor');
  await page.getByRole('tab', { name: 'Already sustained' }).click();
  await captureScreen(page, 'calling-editor-serving');
  await page.getByRole('button', { name: /^Person/ }).click();
  await captureScreen(page, 'calling-editor-person', ['dark', 'light']);
});

test('long names and titles', async ({ openApp, ward }) => {
  await createApi(ward.people.bishop).call('POST /callings', {
    body: {
      id: randomUUID(),
      unit: 'Temple and Family History Committee',
      position: LONG_TITLE,
      memberName: LONG_NAME,
      sustainedAt: '2020-01-05',
    },
  });
  const page = await openApp(ward.people.councilMember, '/callings');
  await page.getByRole('searchbox').fill('Villalobos');
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen(page, 'callings-long-name');
  await page.getByText(LONG_NAME).click();
  await captureScreen(page, 'calling-long-name');
});
