import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { ApiClient } from '../../src/lib/api/client';
import type { Schemas } from '../../src/lib/api/endpoints';

const DRAG_STEP_COUNT = 12;
const FRAME_MS = 30;

/** Creates a meeting that starts now, with an item for each of `itemTitles`, and returns its id. */
export async function createMeeting(
  api: ApiClient,
  seriesId: string,
  itemTitles: string[] = [],
  fields: Partial<Schemas['MeetingCreate']> = {},
) {
  const meetingId = randomUUID();
  const body = {
    id: meetingId,
    seriesId,
    title: 'Ward Council',
    startsAt: new Date().toISOString(),
    ...fields,
  };
  await api.call('POST /meetings', { body });
  for (const title of itemTitles)
    await api.call('POST /agenda-items', { body: { id: randomUUID(), meetingId, title } });
  return meetingId;
}

export function fetchAgenda(api: ApiClient, meetingId: string) {
  return api.call('GET /meetings/{meeting_id}/agenda', { path: { meeting_id: meetingId } });
}

export function getItemRow(page: Page, title: string) {
  return page.getByTestId('agenda-item').filter({ hasText: title });
}

/** Returns the titles from top to bottom. The sortable list positions its rows absolutely. */
export function listItemTitles(page: Page) {
  return page
    .getByTestId('agenda-item')
    .evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
        .map((row) => row.querySelector('[role=button] > *')?.textContent),
    );
}

/** Drags an item's handle with a finger to the top of another item. Returns a function that lifts the finger. */
export async function dragItemAbove(page: Page, title: string, targetTitle: string) {
  const handleLocator = getItemRow(page, title).getByTestId('drag-handle');
  await handleLocator.hover();
  const handle = (await handleLocator.boundingBox())!;
  const target = (await getItemRow(page, targetTitle).boundingBox())!;
  const [x, startY] = [handle.x + handle.width / 2, handle.y + handle.height / 2];
  const session = await page.context().newCDPSession(page);

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y: startY }] });
  await page.waitForTimeout(10 * FRAME_MS);
  for (let step = 1; step <= DRAG_STEP_COUNT; step++) {
    const y = startY + ((target.y - startY) * step) / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
    await page.waitForTimeout(FRAME_MS);
  }
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

export async function addItem(page: Page, title: string) {
  await pressButton(page, 'Add item');
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await pressButton(page, 'Save');
}
