import { getApiUrl } from '../support/devApi';
import { expect, openTab, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('search', async ({ sampleWard, openApp }) => {
  const page = await openApp(sampleWard.people.bishop, '/actions');
  await expect(page.getByText('3 days overdue')).toBeVisible();
  await openTab(page, 'Search');
  const searchBox = page.getByRole('searchbox');
  await captureScreen(page, 'search-start');

  await searchBox.fill('donat');
  await expect(page.getByRole('group', { name: 'Decisions' })).toBeVisible();
  await captureScreen(page, 'search-results');
  await page
    .getByText(/^At \d/)
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'search-transcripts');

  await searchBox.fill('zebra');
  await expect(page.getByText('No results for “zebra”')).toBeVisible();
  await captureScreen(page, 'search-empty');

  await page.context().setOffline(true);
  await searchBox.fill('ward');
  await expect(page.getByRole('group', { name: 'Action items' })).toBeVisible();
  await captureScreen(page, 'search-offline');
});

test('search while the server does not answer', async ({ ward, openApp }) => {
  const page = await openApp(ward.people.bishop, '/search');
  const searchUrl = `${getApiUrl()}/search*`;
  await page.route(searchUrl, () => {});
  await page.getByRole('searchbox').fill('choir');
  await captureScreen(page, 'search-loading', ['dark', 'light']);

  await page.route(searchUrl, (route) => route.abort());
  await page.getByRole('searchbox').fill('budget');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'search-error');
});
