import { randomUUID } from 'node:crypto';

import { createAccount, createApi } from './support/devApi';
import { expect, pickOption, test } from './support/fixtures';
import { addItem, createMeeting, fetchAgenda, listItemTitles, pressButton } from './support/meetings';

test('a new admin goes from an empty Home to a weekly meeting', async ({ openApp }) => {
  const login = await createAccount();
  const api = createApi(login);
  await api.call('POST /orgs', {
    body: { name: 'Oak Hills Ward', unitType: 'ward', timeZone: 'America/Denver', displayName: 'Sam Reed' },
  });
  const page = await openApp(login);
  await expect(page.getByText('No meetings yet')).toBeVisible();

  await pressButton(page, 'Create meeting');
  await pickOption(page, /^Repeats/, 'Every week');
  await pressButton(page, 'Save');
  await addItem(page, 'Ward dinner');

  await expect.poll(() => listItemTitles(page)).toEqual(['Ward dinner']);
  await expect.poll(async () => (await api.call('GET /meetings', {})).items.length).toBe(11);
  expect(await api.call('GET /series', {})).toMatchObject([{ name: 'Ward Council', type: 'council' }]);
});

test('a meeting created offline has its standing items, and edits of them reach the server', async ({
  ward,
  openApp,
}) => {
  const api = createApi(ward.people.bishop);
  const standingItems = [
    { id: randomUUID(), title: 'Closing prayer', presenterId: null, minutes: 2, isClosing: true },
  ];
  await api.call('PUT /series-schedules/{series_id}', {
    path: { series_id: ward.seriesIds.council },
    body: { recurrence: null, standingItems },
  });
  const page = await openApp(ward.people.bishop);
  await expect(page.getByText('No meetings yet')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);

  await pressButton(page, 'Create meeting');
  await pressButton(page, 'Save');
  await addItem(page, 'Ward dinner');
  await pressButton(page, 'Start meeting');
  await pressButton(page, 'Start now');
  await page.getByRole('checkbox', { name: 'Closing prayer is done' }).click();
  await page.context().setOffline(false);

  await expect(async () => {
    const [meeting] = (await api.call('GET /meetings', {})).items;
    expect(await fetchAgenda(api, meeting!.id)).toMatchObject({
      meeting: { status: 'live' },
      items: [{ title: 'Ward dinner' }, { title: 'Closing prayer', done: true }],
    });
  }).toPass({ timeout: 15_000 });
});

test('a schedule fills the list with meetings that have its standing items', async ({ ward, openApp }) => {
  const page = await openApp(ward.people.bishop, `/series/${ward.seriesIds.bishopric}/schedule`);
  await pickOption(page, /^Repeats/, 'Every other week');
  await pressButton(page, 'Add opening and closing prayer');
  await pressButton(page, 'Save');

  await pressButton(page, 'All meetings');
  await pressButton(page, /Bishopric.*9:00 AM/);

  await expect.poll(() => listItemTitles(page)).toEqual(['Opening prayer', 'Closing prayer']);
});

test('a cancelled meeting leaves Home', async ({ ward, openApp }) => {
  await createMeeting(createApi(ward.people.bishop), ward.seriesIds.council);
  const page = await openApp(ward.people.bishop);
  await pressButton(page, /Ward Council/);

  await pressButton(page, 'More options');
  await pressButton(page, 'Cancel meeting');
  await pressButton(page, 'Cancel meeting');
  await expect(page.getByText('This meeting was cancelled.')).toBeVisible();
  await page.goBack();

  await expect(page.getByRole('button', { name: 'Create meeting' })).toBeVisible();
});

test('a truncated link says that it is broken', async ({ ward, openApp }) => {
  const page = await openApp(ward.people.bishop, `/meetings/${randomUUID().slice(0, 20)}`);

  await expect(page.getByRole('heading', { name: 'This link doesn’t work' })).toBeVisible();
});
