import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { toZonedTime } from '../src/lib/dates';
import { confirmStep, shareProgramme } from './support/callings';
import { createApi, type Ward } from './support/devApi';
import { expect, pickOption, test } from './support/fixtures';
import { dragItemAbove, fetchAgenda } from './support/meetings';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

async function pickPerson(page: Page, part: string, name: string) {
  await getButton(page, new RegExp(`^${part}`)).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function typeHymn(page: Page, part: string, text: string) {
  await getButton(page, new RegExp(`^${part}`)).click();
  await page.getByRole('searchbox', { name: 'Number or title' }).fill(text);
  await getButton(page, /^Use “/).click();
}

async function createMeetingToday(ward: Ward) {
  const meetingId = randomUUID();
  await createApi(ward.people.bishop).call('POST /programmes', {
    body: {
      meetingId,
      seriesId: ward.seriesIds.sacrament,
      title: 'Sacrament Meeting',
      startsAt: new Date().toISOString(),
    },
  });
  return meetingId;
}

test('a bishop plans a month that has a fast Sunday', async ({ openApp, ward }) => {
  const page = await openApp(ward.people.bishop, '/planner');
  const monthName = toZonedTime(Date.now(), 'America/Denver').add(1, 'month').format('MMMM YYYY');
  const sundays = page.getByRole('group', { name: monthName }).getByRole('button');
  await expect(sundays.first()).toBeVisible();
  for (const [index, sunday] of (await sundays.all()).entries()) {
    await sunday.click();
    if (index === 2) await page.getByRole('radio', { name: 'No meeting' }).click();
    await getButton(page, 'Plan this Sunday').click();
  }
  await expect(sundays.nth(0)).toContainText(/Fast and testimony.*Needs 3 hymns/);
  await expect(sundays.nth(0)).not.toContainText('speaker');
  await expect(sundays.nth(1)).toContainText('Needs 3 speakers');
  await expect(sundays.nth(2)).toContainText('No meeting');

  await sundays.nth(0).click();
  await pickPerson(page, 'Conducting', 'Don Whitaker');
  await pickPerson(page, 'Presiding', 'Daniel Okafor');
  await typeHymn(page, 'Opening hymn', '2 The Spirit of God');
  await pickPerson(page, 'Invocation', 'Ruth Mbeki');
  await typeHymn(page, 'Sacrament hymn', '193 I Stand All Amazed');
  await typeHymn(page, 'Closing hymn', '85 How Firm a Foundation');
  await pickPerson(page, 'Benediction', 'Grace Kim');

  await getButton(page, 'Next Sunday').click();
  await getButton(page, /^Opening hymn/).click();
  await expect(getButton(page, /The Spirit of God.*Planned for/)).toBeVisible();
  await getButton(page, 'Close').last().click();
  await getButton(page, /^Speaker/)
    .first()
    .click();
  await getButton(page, /^Person/).click();
  await page.getByRole('searchbox').fill('Elder Tanaka');
  await getButton(page, 'Add “Elder Tanaka”').click();
  await page.getByRole('radio', { name: 'Invited' }).click();
  await page.getByLabel('Topic').fill('Faith');
  await getButton(page, 'Save').click();

  const adminPage = await openApp(ward.people.admin, '/planner');
  const adminSundays = adminPage.getByRole('group', { name: monthName }).getByRole('button');
  await expect(adminSundays.nth(0)).toContainText('Ready');
  await expect(adminSundays.nth(1)).toContainText(/Elder Tanaka.*Needs 2 speakers.*1 not confirmed/);
});

test('a calling goes from Proposed to Set apart through ward business', async ({ openApp, ward }) => {
  const meetingId = await createMeetingToday(ward);
  const page = await openApp(ward.people.bishop, '/callings');
  await getButton(page, 'New calling').click();
  await pickOption(page, /^Position/, 'Assistant Ward Executive Secretary');
  await pickOption(page, /^Person/, 'Don Whitaker');
  await getButton(page, 'Save').click();
  await confirmStep(page, 'Mark as approved');
  await confirmStep(page, 'Mark as extended');
  const memberPage = await openApp(ward.people.councilMember, '/callings');
  await expect(memberPage.getByText('No callings yet')).toBeVisible();

  await page.goto(`/programmes/${meetingId}`);
  await getButton(page, 'Confirm what was announced').click();
  await getButton(page, 'Confirm 1 item').click();
  await getButton(page, 'Add action item').click();
  await getButton(page, /Don Whitaker.*Sustained/).click();
  await confirmStep(page, 'Mark as set apart');

  const api = createApi(ward.people.bishop);
  await expect
    .poll(async () => (await api.call('GET /callings', {})).items)
    .toMatchObject([{ status: 'setApart', sustainedMeetingId: meetingId }]);
  expect((await api.call('GET /action-items', { query: { meetingId } })).items).toMatchObject([
    { title: 'Set apart the new Assistant Ward Executive Secretary' },
  ]);
  await memberPage.reload();
  await expect(getButton(memberPage, /Don Whitaker.*Set apart/)).toBeVisible();
});

test('both documents print offline, and only the conducting sheet has the business', async ({
  openApp,
  sampleWard,
}) => {
  const page = await openApp(sampleWard.people.bishop, '/planner');
  await expect(getButton(page, /Ministering.*Ana Tuiasosopo/)).toBeVisible();
  await page.waitForLoadState('networkidle');
  await page.context().setOffline(true);
  await getButton(page, /Ministering/).click();

  const conductingSheet = await shareProgramme(page, 'Conducting sheet');
  const publicProgramme = await shareProgramme(page, 'Public programme');

  expect(conductingSheet).toMatch(/Ana Tuiasosopo/);
  expect(conductingSheet).toMatch(/Laura Chen.*Grace Kim/s);
  expect(publicProgramme).toMatch(/Ana Tuiasosopo/);
  expect(publicProgramme).not.toMatch(/Laura Chen|Grace Kim|Primary Teacher|business/i);
});

test('an added item is dragged to its position in the programme', async ({ openApp, ward }) => {
  const meetingId = await createMeetingToday(ward);
  const page = await openApp(ward.people.bishop, `/programmes/${meetingId}`);
  await page.setViewportSize({ width: 390, height: 1600 });
  await getButton(page, 'Add to the programme').click();
  await getButton(page, 'Something else').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Baby blessing');
  await getButton(page, 'Save').click();

  await getButton(page, 'Reorder').click();
  const dropItem = await dragItemAbove(page, 'Baby blessing', 'Sacrament hymn');
  await dropItem();

  const api = createApi(ward.people.bishop);
  await expect
    .poll(async () => (await fetchAgenda(api, meetingId)).items.map(({ title }) => title).join())
    .toContain('Ward business,Baby blessing,Sacrament hymn');
});

test('an imported hymn can be found', async ({ openApp, ward }) => {
  const page = await openApp(ward.people.bishop, '/hymns');
  await getButton(page, 'Import hymns').click();
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a CSV file').click();
  const buffer = Buffer.from('number,title\n1,Morning Song\n2,"Still, Still"\n');
  await (await chooserPromise).setFiles({ name: 'hymns.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByText('2 hymns added')).toBeVisible();
  await getButton(page, 'Done').click();

  await page.getByRole('searchbox').fill('still');

  await expect(getButton(page, /Not sung yet/)).toHaveText(/2Still, Still/);
});
