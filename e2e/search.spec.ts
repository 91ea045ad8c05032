import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { createApi, type Ward } from './support/devApi';
import { expect, openTab, test } from './support/fixtures';

async function approveCouncilDecision({ people, seriesIds }: Ward, text: string) {
  const api = createApi(people.bishop);
  const occurredAt = new Date().toISOString();
  const { id } = await api.call('POST /meetings', {
    body: { id: randomUUID(), seriesId: seriesIds.council, title: 'January council', startsAt: occurredAt },
  });
  const path = { meeting_id: id };
  await api.call('POST /meetings/{meeting_id}/start', { path, body: { occurredAt } });
  await api.call('POST /meetings/{meeting_id}/end', { path, body: { occurredAt } });
  await api.call('POST /draft-entries', {
    body: { id: randomUUID(), meetingId: id, kind: 'decision', text, review: 'accepted' },
  });
  await api.call('POST /meetings/{meeting_id}/approve', { path });
}

function getResults(page: Page, groupName: string) {
  return page.getByRole('group', { name: groupName }).getByRole('button');
}

test('acceptance 3: a member outside the Council series finds nothing of its decision', async ({
  ward,
  openApp,
}) => {
  await approveCouncilDecision(ward, 'Replace the boiler before winter');

  const insiderPage = await openApp(ward.people.councilMember, '/search');
  await insiderPage.getByRole('searchbox').fill('boiler');
  await expect(getResults(insiderPage, 'Decisions')).toHaveText([/Replace the boiler before winter/]);

  const outsiderPage = await openApp(ward.people.assignee, '/search');
  await outsiderPage.getByRole('searchbox').fill('boiler');
  await expect(outsiderPage.getByText('No results for “boiler”')).toBeVisible();
});

test('a decision found by a prefix opens its meeting', async ({ ward, openApp }) => {
  await approveCouncilDecision(ward, 'Ask Peter O’Brien to lead the choir');
  const page = await openApp(ward.people.councilMember, '/search');

  await page.getByRole('searchbox').pressSequentially("o'bri");
  await getResults(page, 'Decisions').click();

  await expect(page.getByRole('heading', { name: 'January council' }).first()).toBeVisible();
});

test('a transcript result opens at the matching line', async ({ sampleWard, openApp }) => {
  const { bishop } = sampleWard.people;
  const { transcripts } = await createApi(bishop).call('GET /search', { query: { q: 'juniper' } });
  const line = transcripts.items[0]!.snippet.text;
  const page = await openApp(bishop, '/search');

  await page.getByRole('searchbox').fill('juniper');
  await getResults(page, 'Transcripts').first().click();

  await expect(page.getByRole('searchbox', { name: 'Search', exact: true })).toBeHidden();
  await expect(page.getByText(line).last()).toBeInViewport();
});

test('offline, a cached action item is found despite a typing error', async ({ sampleWard, openApp }) => {
  const page = await openApp(sampleWard.people.bishop, '/actions');
  await expect(page.getByRole('button', { name: /Reserve the cultural hall/ })).toBeVisible();
  await page.context().setOffline(true);

  await openTab(page, 'Search');
  await page.getByRole('searchbox').fill('culturel hall');

  await expect(getResults(page, 'Action items')).toHaveText([/Reserve the cultural hall/]);
});
