import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { createApi, getApiUrl, setFailureSwitch } from './support/devApi';
import { expect, openTab, test } from './support/fixtures';
import {
  addItem,
  createMeeting,
  dragItemAbove,
  fetchAgenda,
  getItemRow,
  listItemTitles,
  pressButton,
} from './support/meetings';

const TITLES = ['Budget', 'Youth trip', 'Service project'];
const SYNC_DEADLINE_MS = 5_000;

function waitForPoll(page: Page, status: number) {
  return page.waitForResponse(
    (response) => response.url().endsWith('/agenda') && response.status() === status,
  );
}

function expectTitles(page: Page, titles: string[], timeout?: number) {
  return expect.poll(() => listItemTitles(page), { timeout, intervals: [100] }).toEqual(titles);
}

test('acceptance 4: an item dragged to the top reaches the other device within 5 seconds', async ({
  ward,
  openApp,
}) => {
  const meetingId = await createMeeting(createApi(ward.people.bishop), ward.seriesIds.council, TITLES);
  const leaderPage = await openApp(ward.people.bishop, `/meetings/${meetingId}`);
  const memberPage = await openApp(ward.people.councilMember, `/meetings/${meetingId}`);
  await expectTitles(memberPage, TITLES);

  const dropItem = await dragItemAbove(leaderPage, 'Service project', 'Budget');
  await dropItem();

  await expectTitles(memberPage, ['Service project', 'Budget', 'Youth trip'], SYNC_DEADLINE_MS);
});

test('a poll does not disturb a drag', async ({ ward, openApp }) => {
  const api = createApi(ward.people.president);
  const meetingId = await createMeeting(api, ward.seriesIds.council, TITLES);
  const page = await openApp(ward.people.bishop, `/meetings/${meetingId}`);
  const { items } = await fetchAgenda(api, meetingId);

  const dropItem = await dragItemAbove(page, 'Service project', 'Budget');
  await Promise.all([
    waitForPoll(page, 200),
    api.call('DELETE /agenda-items/{item_id}', { path: { item_id: items[1]!.id } }),
  ]);
  await expectTitles(page, ['Service project', 'Budget', 'Youth trip']);
  await dropItem();

  await expectTitles(page, ['Service project', 'Budget']);
});

test('an unchanged agenda costs a 304, and only while it is in front', async ({ ward, openApp }) => {
  const meetingId = await createMeeting(createApi(ward.people.bishop), ward.seriesIds.council, TITLES);
  const page = await openApp(ward.people.bishop, `/meetings/${meetingId}`);
  await waitForPoll(page, 304);

  await openTab(page, 'Settings');
  let pollCount = 0;
  page.on('request', (request) => void (request.url().endsWith('/agenda') && pollCount++));
  await page.waitForTimeout(SYNC_DEADLINE_MS);

  expect(pollCount).toBe(0);
});

test('phones with different clocks show the same elapsed time', async ({ ward, openApp }) => {
  const meetingId = await createMeeting(createApi(ward.people.bishop), ward.seriesIds.council, TITLES);
  const leaderPage = await openApp(ward.people.bishop, `/meetings/${meetingId}`);
  const memberPage = await openApp(ward.people.councilMember, `/meetings/${meetingId}`);
  await memberPage.clock.setSystemTime(Date.now() + 10 * 60_000);
  await pressButton(leaderPage, 'Start meeting');

  await expect(async () => {
    const [leaderTime, memberTime] = await Promise.all(
      [leaderPage, memberPage].map((page) => page.getByRole('timer').textContent()),
    );
    expect(memberTime).toBe(leaderTime);
  }).toPass({ timeout: 20_000 });
});

test('a meeting that was never opened is run offline, through a restart', async ({ ward, openApp }) => {
  const api = createApi(ward.people.bishop);
  const meetingId = await createMeeting(api, ward.seriesIds.council, TITLES);
  const nextWeek = new Date(Date.now() + 7 * 86_400_000).toISOString();
  const nextMeetingId = await createMeeting(api, ward.seriesIds.council, [], {
    title: 'Next week',
    startsAt: nextWeek,
  });
  const page = await openApp(ward.people.bishop);
  await expect(page.getByText('3 items · 15 min')).toBeVisible();
  await page.context().setOffline(true);

  await pressButton(page, /Ward Council/);
  await pressButton(page, 'Start meeting');
  await pressButton(page, 'Add notes');
  await page.getByRole('textbox', { name: 'Notes' }).fill('Under budget');
  await pressButton(page, 'Save');
  await pressButton(page, 'Decision');
  await pressButton(page, /Tap to add details/);
  await page.getByRole('textbox', { name: 'What was decided?' }).fill('Buy new hymnbooks');
  await pressButton(page, 'Save');
  await pressButton(page, 'Next item');

  // The preview's own files need the network, so only the API stays unreachable through the restart.
  await page.route(`${getApiUrl()}/**`, (route) => route.abort());
  await page.context().setOffline(false);
  await page.waitForTimeout(1_000);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Youth trip' })).toBeVisible();
  await pressButton(page, 'Next item');
  await pressButton(page, 'End meeting');
  await pressButton(page, 'End meeting');
  await expect(page.getByText('Buy new hymnbooks').last()).toBeVisible();
  expect((await fetchAgenda(api, meetingId)).meeting.status).toBe('scheduled');

  await page.unrouteAll();
  await expect
    .poll(async () => (await fetchAgenda(api, meetingId)).meeting.status, { timeout: 30_000 })
    .toBe('review');
  expect((await fetchAgenda(api, meetingId)).items).toMatchObject([
    { done: true, notes: 'Under budget', endedAt: expect.any(String) },
    { done: true },
    { done: false },
  ]);
  expect((await fetchAgenda(api, nextMeetingId)).items).toMatchObject([{ title: 'Service project' }]);
});

test('a refused edit is shown to its author and does not block the next one', async ({ ward, openApp }) => {
  const api = createApi(ward.people.president);
  const meetingId = await createMeeting(api, ward.seriesIds.council, TITLES);
  const page = await openApp(ward.people.bishop, `/meetings/${meetingId}`);
  await pressButton(page, /^Budget/);
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Notes' }).fill('Ask the clerk');
  await pressButton(page, 'Save');
  await addItem(page, 'Choir');
  const { items } = await fetchAgenda(api, meetingId);
  await api.call('DELETE /agenda-items/{item_id}', { path: { item_id: items[0]!.id } });

  await page.context().setOffline(false);
  await pressButton(page, /1 change wasn’t saved/);

  await expect(page.getByText('Ask the clerk')).toBeVisible();
  await expect.poll(async () => (await fetchAgenda(api, meetingId)).items.at(-1)?.title).toBe('Choir');
});

test('undo restores a removed item after the server has deleted it', async ({ ward, openApp }) => {
  const api = createApi(ward.people.bishop);
  const meetingId = await createMeeting(api, ward.seriesIds.council, TITLES);
  const page = await openApp(ward.people.bishop, `/meetings/${meetingId}`);
  await pressButton(page, /^Youth trip/);
  await Promise.all([waitForPoll(page, 200), pressButton(page, 'Remove item')]);

  await pressButton(page, 'Undo');

  await expectTitles(page, TITLES);
  await expect.poll(async () => (await fetchAgenda(api, meetingId)).items.length).toBe(3);
});

test('a 503 keeps the agenda with Retry, and a 403 removes it', async ({ ward, openApp }) => {
  const meetingId = await createMeeting(createApi(ward.people.bishop), ward.seriesIds.council, TITLES);
  const page = await openApp(ward.people.councilMember, `/meetings/${meetingId}`);
  await expectTitles(page, TITLES);

  await setFailureSwitch(ward.people.councilMember, 503);
  await expect(page.getByRole('button', { name: 'Retry' }).first()).toBeVisible();
  await expect(getItemRow(page, 'Budget')).toBeVisible();

  await setFailureSwitch(ward.people.councilMember, 403);
  await expect(page.getByRole('heading', { name: 'You don’t have access to this' })).toBeVisible();
  await expect(page.getByText('Budget')).toHaveCount(0);
});

test('the agenda is shared as an A4 document offline', async ({ ward, openApp }) => {
  const meetingId = await createMeeting(createApi(ward.people.bishop), ward.seriesIds.council, TITLES);
  const page = await openApp(ward.people.councilMember, `/meetings/${meetingId}`);
  await expectTitles(page, TITLES);
  await page.context().setOffline(true);

  await pressButton(page, 'More options');
  await pressButton(page, 'Print or share agenda');
  await page.getByRole('tab', { name: 'A4' }).click();
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share PDF')]);

  expect(await readFile(await download.path(), 'utf8')).toMatch(/Budget.*Youth trip.*size: a4/s);
});

test('Next item is visible without scrolling on a small phone', async ({ ward, openApp }) => {
  const titles = ['Coordinate transportation and chaperones for the youth temple trip', 'Budget'];
  const meetingId = await createMeeting(createApi(ward.people.bishop), ward.seriesIds.council, titles);
  const page = await openApp(ward.people.bishop, `/meetings/${meetingId}`);
  await page.setViewportSize({ width: 320, height: 640 });

  await pressButton(page, 'Start meeting');

  await expect(page.getByRole('button', { name: 'Next item' })).toBeInViewport({ ratio: 1 });
});

test('a member has no empty menu in a sacrament meeting', async ({ ward, openApp }) => {
  const { admin, councilMember } = ward.people;
  const api = createApi(admin);
  await api.call('PUT /series/{series_id}/members/{member_id}', {
    path: { series_id: ward.seriesIds.sacrament, member_id: councilMember.memberId },
  });
  const meetingId = await createMeeting(api, ward.seriesIds.sacrament, [], { title: 'Sacrament Meeting' });

  const page = await openApp(councilMember, `/meetings/${meetingId}`);

  await expect(page.getByRole('button', { name: /^Who can see this/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'More options' })).toBeHidden();
});
