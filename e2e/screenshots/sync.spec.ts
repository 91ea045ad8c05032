import { createApi } from '../support/devApi';
import { expect, test } from '../support/fixtures';
import { addItem, createMeeting, fetchAgenda, pressButton } from '../support/meetings';
import { captureScreen } from '../support/screenshots';

test('waiting and refused edits', async ({ ward, openApp }) => {
  const api = createApi(ward.people.president);
  const meetingId = await createMeeting(api, ward.seriesIds.council, ['Budget', 'Youth trip']);
  const page = await openApp(ward.people.bishop, `/meetings/${meetingId}`);
  await pressButton(page, /^Budget/);
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Notes' }).fill('Ask the clerk what is left for the summer camps.');
  await pressButton(page, 'Save');
  await addItem(page, 'Choir');
  await captureScreen(page, 'sync-offline');
  await pressButton(page, /2 changes waiting/);
  await captureScreen(page, 'sync-sheet-waiting');

  const { items } = await fetchAgenda(api, meetingId);
  await api.call('DELETE /agenda-items/{item_id}', { path: { item_id: items[0]!.id } });
  await page.context().setOffline(false);
  await expect(page.getByText('Someone removed this item')).toBeVisible();
  await captureScreen(page, 'sync-sheet-refused');
  await pressButton(page, 'Dismiss');
  await captureScreen(page, 'sync-sheet-empty', ['dark', 'light']);
});

test('unreadable storage', async ({ ward, openApp }) => {
  const page = await openApp(ward.people.bishop);
  await page.evaluate(() => localStorage.setItem('secure.credentials.v1', '{'));
  // The preview's crash reporter logs the expected storage error, which would fail the test.
  await page.addInitScript(() => (console.error = () => {}));
  await page.reload();
  await expect(page.getByText('Couldn’t open your saved data')).toBeVisible();
  await captureScreen(page, 'storage-error');
});
