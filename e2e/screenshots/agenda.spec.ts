import { createApi, type Ward } from '../support/devApi';
import { expect, test } from '../support/fixtures';
import { fetchAgenda, getItemRow, pressButton } from '../support/meetings';
import { captureLoadStates, captureScreen } from '../support/screenshots';

async function findNextCouncil({ people, seriesIds }: Ward) {
  const api = createApi(people.bishop);
  const { items } = await api.call('GET /meetings', { query: { seriesId: seriesIds.council } });
  return { api, meetingId: items.find(({ status }) => status === 'scheduled')!.id };
}

test('agenda', async ({ sampleWard, openApp }) => {
  const { meetingId } = await findNextCouncil(sampleWard);
  const page = await openApp(sampleWard.people.bishop, `/meetings/${meetingId}`);
  await expect(getItemRow(page, 'Youth temple trip')).toBeVisible();
  await captureScreen(page, 'agenda');
  await pressButton(page, /^Youth temple trip/);
  await captureScreen(page, 'agenda-item-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'More options');
  await captureScreen(page, 'agenda-menu');
  await pressButton(page, 'Print or share agenda');
  await captureScreen(page, 'agenda-print');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share PDF')]);
  await download.saveAs('screenshots/documents/agenda.html');
  await pressButton(page, 'More options');
  await pressButton(page, 'Cancel meeting');
  await captureScreen(page, 'agenda-cancel');
  await pressButton(page, 'Keep meeting');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'agenda-assignments');
  await page.mouse.wheel(0, -2000);
  await captureLoadStates(page, 'agenda', { hasNoAccessState: true });

  const memberPage = await openApp(sampleWard.people.councilMember, `/meetings/${meetingId}`);
  await pressButton(memberPage, /^Ministering to new families/);
  await captureScreen(memberPage, 'agenda-item-read-only');
});

test('live agenda', async ({ sampleWard, openApp }) => {
  const { api, meetingId } = await findNextCouncil(sampleWard);
  const path = { meeting_id: meetingId };
  const itemIds = (await fetchAgenda(api, meetingId)).items.map(({ id }) => id);
  const getPastTime = (minutes: number) => new Date(Date.now() - minutes * 60_000).toISOString();
  await api.call('POST /meetings/{meeting_id}/start', {
    path,
    body: { occurredAt: getPastTime(13), itemId: itemIds[0] },
  });
  for (const [index, minutes] of [11.5, 4].entries()) {
    const body = {
      occurredAt: getPastTime(minutes),
      itemId: itemIds[index + 1]!,
      finishedItemId: itemIds[index],
    };
    await api.call('PUT /meetings/{meeting_id}/current-item', { path, body });
  }

  const page = await openApp(sampleWard.people.bishop, `/meetings/${meetingId}`);
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(page, 'agenda-live');
  await pressButton(page, 'Assignment');
  await pressButton(page, /Tap to add details/);
  await page.getByRole('textbox', { name: 'What needs to be done?' }).fill('Visit the Alvarez family');
  await captureScreen(page, 'agenda-live-mark');
  await pressButton(page, 'Save');
  await getItemRow(page, 'Spring service project').scrollIntoViewIfNeeded();
  await captureScreen(page, 'agenda-live-items');
  await pressButton(page, /^Attendance/);
  await captureScreen(page, 'agenda-live-attendance');
  await pressButton(page, 'Done');
  await pressButton(page, 'End meeting');
  await captureScreen(page, 'agenda-live-end');

  const memberPage = await openApp(sampleWard.people.councilMember);
  await expect(memberPage.getByText('Live now').first()).toBeVisible();
  await captureScreen(memberPage, 'home-live');
  await pressButton(memberPage, /Live now/);
  await captureScreen(memberPage, 'agenda-live-member');
  await api.call('POST /meetings/{meeting_id}/end', { path, body: { occurredAt: getPastTime(0) } });
  await expect(memberPage.getByText('This meeting has ended.')).toBeVisible();
  await captureScreen(memberPage, 'agenda-ended');
});
