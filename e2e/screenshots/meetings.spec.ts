import { createAccount, createApi } from '../support/devApi';
import { expect, pickOption, test } from '../support/fixtures';
import { pressButton } from '../support/meetings';
import { captureLoadStates, captureScreen } from '../support/screenshots';

test('home', async ({ sampleWard, openApp }) => {
  const page = await openApp(sampleWard.people.bishop);
  await expect(page.getByText(/\d+ items · /)).toBeVisible();
  await captureScreen(page, 'home');
  await captureLoadStates(page, 'home');
});

test('first meeting', async ({ openApp }) => {
  const login = await createAccount();
  await createApi(login).call('POST /orgs', {
    body: { name: 'Oak Hills Ward', unitType: 'ward', timeZone: 'America/Denver', displayName: 'Sam Reed' },
  });
  const page = await openApp(login, '/meetings');
  await expect(page.getByText('No upcoming meetings')).toBeVisible();
  await captureScreen(page, 'meeting-list-empty');
  await page.goto('/');
  await expect(page.getByText('No meetings yet')).toBeVisible();
  await captureScreen(page, 'home-empty');
  await pressButton(page, 'Create meeting');
  await captureScreen(page, 'meeting-editor-first');
  await pressButton(page, 'Save');
  await expect(page.getByText('Nothing on the agenda yet')).toBeVisible();
  await captureScreen(page, 'agenda-empty');
  await page.goBack();
  await expect(page.getByText('Invite your leaders')).toBeVisible();
  await captureScreen(page, 'home-setup');
});

test('meeting list', async ({ sampleWard, openApp }) => {
  const page = await openApp(sampleWard.people.bishop, '/meetings');
  await expect(page.getByRole('button', { name: /Ward Council/ }).first()).toBeVisible();
  await captureScreen(page, 'meeting-list');
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByText('Approved').first()).toBeVisible();
  await captureScreen(page, 'meeting-list-past');
  await captureLoadStates(page, 'meeting-list');
});

test('meeting editor', async ({ sampleWard, openApp }) => {
  const page = await openApp(sampleWard.people.bishop, '/meeting-editor');
  await page.getByRole('textbox', { name: 'Title' }).fill('');
  await pressButton(page, 'Save');
  await captureScreen(page, 'meeting-editor');

  const memberPage = await openApp(sampleWard.people.councilMember, '/meeting-editor');
  await expect(memberPage.getByText('Only leaders plan meetings')).toBeVisible();
  await captureScreen(memberPage, 'meeting-editor-no-access');
});

test('series schedule', async ({ sampleWard, openApp }) => {
  const page = await openApp(sampleWard.people.bishop, `/series/${sampleWard.seriesIds.council}/schedule`);
  await expect(page.getByText('Opening prayer')).toBeVisible();
  await captureLoadStates(page, 'series-schedule', { hasNoAccessState: true });
  await pickOption(page, /^Repeats/, 'Monthly');
  await captureScreen(page, 'series-schedule');
  await page.getByText('Add standing item').scrollIntoViewIfNeeded();
  await captureScreen(page, 'series-schedule-items');
  await pressButton(page, /^Opening prayer/);
  await captureScreen(page, 'series-schedule-item-sheet');
});
