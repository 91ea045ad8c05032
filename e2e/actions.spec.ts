import { randomUUID } from 'node:crypto';

import type { Schemas } from '../src/lib/api/endpoints';
import { addDays, getToday } from '../src/lib/dates';
import { createApi, listMail, type TestLogin } from './support/devApi';
import { expect, openTab, pickOption, test } from './support/fixtures';

const WARD_TIME_ZONE = 'America/Denver';

function assignItem(
  assigner: TestLogin,
  assignee: TestLogin,
  title: string,
  fields?: Partial<Schemas['ActionItemCreate']>,
) {
  return createApi(assigner).call('POST /action-items', {
    body: { id: randomUUID(), title, assigneeId: assignee.memberId, ...fields },
  });
}

function getDateFromToday(dayCount: number) {
  return addDays(getToday(WARD_TIME_ZONE), dayCount);
}

test('acceptance 10: an open item that was due yesterday is first on Home and marked overdue', async ({
  ward,
  openApp,
}) => {
  const { bishop, councilMember } = ward.people;
  await assignItem(bishop, councilMember, 'Task without a date');
  await assignItem(bishop, councilMember, 'Task due today', { dueDate: getDateFromToday(0) });
  await assignItem(bishop, councilMember, 'Task due yesterday', { dueDate: getDateFromToday(-1) });
  await assignItem(bishop, councilMember, 'Task due tomorrow', { dueDate: getDateFromToday(1) });

  const page = await openApp(councilMember);

  await expect(page.getByRole('button', { name: /^Task/ })).toHaveText([
    /Task due yesterday.*1 day overdue/,
    /Task due today.*Due today/,
    /Task due tomorrow/,
    /Task without a date/,
  ]);
  await expect(page.getByRole('tab', { name: 'Actions, 1 overdue' })).toBeVisible();
});

test('an assignment is mailed with a link that opens the item', async ({ ward, openApp }) => {
  const { bishop, assignee } = ward.people;
  const page = await openApp(bishop, '/actions');
  await page.getByRole('button', { name: 'New action' }).click();
  await page.getByLabel('What needs to be done?').fill('Order chairs');
  await pickOption(page, /^Assigned to/, assignee.name);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect.poll(() => listMail(assignee.email), { timeout: 30_000 }).toHaveLength(1);
  const [mail] = await listMail(assignee.email);
  const assigneePage = await openApp(assignee, mail!.body.match(/\/open(\/\S+)/)![1]);
  await expect(assigneePage.getByRole('heading', { name: 'Order chairs' })).toBeVisible();
});

test('a comment and a status change made offline reach the assigner', async ({ ward, openApp }) => {
  const { bishop, assignee } = ward.people;
  const { id } = await assignItem(bishop, assignee, 'Order chairs');
  const page = await openApp(assignee, '/actions');
  await expect(page.getByRole('button', { name: /Order chairs/ })).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('button', { name: /Order chairs/ }).click();
  await page.getByRole('button', { name: 'Add a comment' }).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('They arrive on Friday');
  await page.getByRole('button', { name: 'Post' }).click();
  await page.getByRole('button', { name: 'Mark done' }).click();
  await expect(page.getByText('Offline · 2 changes waiting')).toBeVisible();
  await page.context().setOffline(false);

  const readItem = () =>
    createApi(bishop).call('GET /action-items/{action_item_id}', { path: { action_item_id: id } });
  await expect.poll(readItem).toMatchObject({ status: 'done', commentCount: 1 });
});

test('an item created and completed offline is found under Done', async ({ ward, openApp }) => {
  const page = await openApp(ward.people.councilMember, '/actions');
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'New action' }).click();
  await page.getByLabel('What needs to be done?').fill('Order chairs');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('checkbox', { name: 'Done: Order chairs' }).click();
  await page.getByRole('radio', { name: 'Done 1' }).click();

  await expect(page.getByRole('checkbox', { name: 'Done: Order chairs' })).toBeChecked();
});

test('an assignee outside the series sees a note in place of the meeting link', async ({
  sampleWard,
  openApp,
}) => {
  const page = await openApp(sampleWard.people.assignee, '/actions');
  await page.getByRole('button', { name: /Deliver the donations/ }).click();
  await expect(page.getByText('A private meeting')).toBeVisible();
});

test('turning reminders on in Settings schedules one for the due date', async ({ ward, openApp }) => {
  const { bishop } = ward.people;
  const dueDate = getDateFromToday(3);
  await assignItem(bishop, bishop, 'Order chairs', { dueDate });
  const page = await openApp(bishop);

  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: /Reminders on this phone/ }).click();

  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('dev.reminders')))
    .toContain(`due-${dueDate}`);
});
