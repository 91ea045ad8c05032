import { randomUUID } from 'node:crypto';

import { createApi } from '../support/devApi';
import { expect, openTab, test } from '../support/fixtures';
import { createMeeting, pressButton } from '../support/meetings';
import { captureScreen } from '../support/screenshots';

const PERSON_NAME = 'Alexandria Josephine Featherstonehaugh-Montgomery';
const ORGANIZATION_NAME = 'Saratoga Springs Mount Saratoga Young Single Adult 14th Ward';
const MEETING_TITLE = 'Combined ward council and youth council planning for the stake conference';
const ITEM_TITLE = 'Coordinate transportation and chaperones for the multi-stake youth temple trip in March';

test('long names and titles', async ({ ward, openApp }) => {
  const { admin } = ward.people;
  const api = createApi(admin);
  await api.call('PATCH /me', { body: { displayName: PERSON_NAME } });
  await api.call('PATCH /orgs/{org_id}', { path: { org_id: ward.orgId }, body: { name: ORGANIZATION_NAME } });
  const meetingId = await createMeeting(api, ward.seriesIds.council, [], {
    title: MEETING_TITLE,
    location: 'The Relief Society room of the stake center on Pioneer Crossing',
  });
  await api.call('POST /agenda-items', {
    body: { id: randomUUID(), meetingId, title: ITEM_TITLE, presenterId: admin.memberId },
  });
  await api.call('POST /action-items', {
    body: { id: randomUUID(), meetingId, title: ITEM_TITLE, assigneeId: admin.memberId },
  });

  const page = await openApp(admin);
  await expect(page.getByText('1 item · ')).toBeVisible();
  await captureScreen(page, 'long-home');
  await pressButton(page, /Combined ward council/);
  await captureScreen(page, 'long-agenda');
  await pressButton(page, 'Start meeting');
  await captureScreen(page, 'long-agenda-live');
  await openTab(page, 'Actions');
  await page.getByRole('tab', { name: /^All/ }).click();
  await captureScreen(page, 'long-actions');
  await pressButton(page, /^Coordinate transportation/);
  await captureScreen(page, 'long-action-detail');
  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('youth');
  await expect(page.getByRole('group', { name: 'Meetings' })).toBeVisible();
  await captureScreen(page, 'long-search');
  await openTab(page, 'Settings');
  await captureScreen(page, 'long-settings');
});
