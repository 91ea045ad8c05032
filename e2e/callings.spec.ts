import { confirmStep } from './support/callings';
import { createApi } from './support/devApi';
import { expect, openTab, pickOption, test } from './support/fixtures';

test('acceptance 11: a released calling leaves the current list', async ({ openApp, sampleWard }) => {
  const page = await openApp(sampleWard.people.admin, '/callings');
  await page.getByRole('searchbox').fill('Music');
  await page.getByRole('button', { name: /Choir Director.*Owen Price.*Sustained/ }).click();

  await confirmStep(page, 'Release now');
  await expect(page.getByText('Released: Owen Price')).toBeVisible();
  await page.getByRole('link', { name: /back/i }).click();

  await expect(page.getByRole('button', { name: /Choir Director.*Vacant/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Choir Director.*Owen Price/ })).toBeHidden();
  const memberPage = await openApp(sampleWard.people.councilMember, '/callings');
  await memberPage.getByRole('searchbox').fill('Music');
  await expect(memberPage.getByRole('button', { name: /Choir Director.*Vacant/ })).toBeVisible();
});

test('acceptance 11: a member cannot edit callings', async ({ openApp, sampleWard }) => {
  const login = sampleWard.people.councilMember;
  const page = await openApp(login);
  await openTab(page, 'Callings');
  const row = page.getByRole('button', { name: /Bishop.*Daniel Okafor/ });
  await expect(row).toBeVisible();
  await expect(page.getByRole('button', { name: 'New calling' })).toBeHidden();

  await row.click();

  await expect(page.getByRole('heading', { name: 'Steps' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Edit|Release|Delete|Mark as/ })).toHaveCount(0);
  const path = { calling_id: page.url().split('/').at(-1)! };
  await expect(
    createApi(login).call('PATCH /callings/{calling_id}', { path, body: { position: 'Organist' } }),
  ).rejects.toMatchObject({ code: 'forbidden' });
});

test('a proposal made offline reaches another leader', async ({ openApp, sampleWard }) => {
  const page = await openApp(sampleWard.people.bishop, '/callings');
  await page.getByRole('button', { name: 'New calling' }).click();
  await pickOption(page, /^Position/, 'Assistant Ward Executive Secretary');
  await pickOption(page, /^Person/, 'Don Whitaker');
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Save' }).click();
  await confirmStep(page, 'Mark as approved');
  await expect(page.getByText('2 changes waiting')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText(/changes? waiting/)).toBeHidden();

  const otherPage = await openApp(sampleWard.people.president, '/callings');
  await otherPage.getByRole('tab', { name: /In progress/ }).click();
  await expect(otherPage.getByRole('button', { name: /Don Whitaker.*Approved/ })).toBeVisible();
});
