import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { captureLoadStates, captureScreen } from '../support/screenshots';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).click();
}

test('action list', async ({ sampleWard, openApp }) => {
  const page = await openApp(sampleWard.people.bishop, '/actions');
  await expect(page.getByText('3 days overdue')).toBeVisible();
  await captureScreen(page, 'actions-mine');
  await page.getByRole('tab', { name: /^All/ }).click();
  await captureScreen(page, 'actions-all');
  await page.getByRole('checkbox', { name: /quarterly report/ }).click();
  await page.getByRole('radio', { name: /^Done/ }).click();
  await captureScreen(page, 'actions-done');
  await captureLoadStates(page, 'actions');
});

test('empty action list and editor', async ({ ward, openApp }) => {
  const page = await openApp(ward.people.councilMember, '/actions');
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await captureScreen(page, 'actions-empty');
  await pressButton(page, 'New action');
  await pressButton(page, 'Save');
  await captureScreen(page, 'action-editor-invalid');
});

test('action editor', async ({ sampleWard, openApp }) => {
  const page = await openApp(sampleWard.people.bishop, '/actions/editor');
  await page.getByLabel('What needs to be done?').fill('Invite the new families to the ward dinner');
  await pressButton(page, 'Next Sunday');
  await pressButton(page, /^From meeting/);
  await page
    .getByRole('radio', { name: /Ward Council/ })
    .first()
    .click();
  await captureScreen(page, 'action-editor');
});

test('action detail', async ({ sampleWard, openApp }) => {
  const page = await openApp(sampleWard.people.bishop, '/actions');
  await pressButton(page, /Reserve the cultural hall/);
  await expect(page.getByText('The 21st works')).toBeVisible();
  await captureScreen(page, 'action-detail');
  await pressButton(page, 'Edit your comment');
  await captureScreen(page, 'action-comment');
  await pressButton(page, 'Close');
  await pressButton(page, 'Cancel this action item');
  await page.getByLabel('Why is it being cancelled?').fill('The dinner moved to the stake center.');
  await captureScreen(page, 'action-cancel');
  await pressButton(page, 'Cancel action item');
  await captureScreen(page, 'action-detail-cancelled');
  await captureLoadStates(page, 'action-detail', { hasNoAccessState: true });
});

test('action detail for an assignee without an account', async ({ sampleWard, openApp }) => {
  const page = await openApp(sampleWard.people.bishop, '/actions');
  await page.getByRole('tab', { name: /^Assigned by me/ }).click();
  await pressButton(page, /tuning the chapel piano/);
  await captureScreen(page, 'action-detail-no-account');
});

test('action detail for an assignee outside the series', async ({ sampleWard, openApp }) => {
  const page = await openApp(sampleWard.people.assignee, '/actions');
  await pressButton(page, /Deliver the donations/);
  await captureScreen(page, 'action-detail-hidden-meeting');
});
