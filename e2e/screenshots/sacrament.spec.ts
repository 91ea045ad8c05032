import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { shareProgramme } from '../support/callings';
import { createApi } from '../support/devApi';
import { expect, test } from '../support/fixtures';
import { LONG_NAME } from '../support/longText';
import { captureLoadStates, captureScreen } from '../support/screenshots';

const LONG_NAMES = [
  LONG_NAME,
  'Александра Константиновна Преображенская',
  '王小明 (山田 太郎)',
  'عبد الرحمن بن خالد',
  'Nguyễn Thị Phương Thảo',
];

async function captureSheet(page: Page, buttonName: string | RegExp, name: string) {
  await page.getByRole('button', { name: buttonName }).first().click();
  await captureScreen(page, name);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
}

test('planner', async ({ openApp, sampleWard }) => {
  const page = await openApp(sampleWard.people.bishop, '/planner');
  await expect(page.getByText('Stake conference')).toBeVisible();
  await captureScreen(page, 'planner');
  await captureSheet(page, /Not planned yet/, 'planner-plan-sunday');
  await captureLoadStates(page, 'planner');

  const outsiderPage = await openApp(sampleWard.people.president, '/planner');
  await expect(outsiderPage.getByText('No sacrament meetings to plan')).toBeVisible();
  await captureScreen(outsiderPage, 'planner-no-series');
});

test('programme', async ({ openApp, sampleWard }) => {
  const page = await openApp(sampleWard.people.bishop, '/planner');
  await page.getByRole('button', { name: /Ministering/ }).click();
  await expect(page.getByText('Order of service')).toBeVisible();
  await captureScreen(page, 'programme');
  await captureSheet(page, /^Regular meeting/, 'programme-kind');
  await captureSheet(page, 'Print or share', 'programme-print');
  await captureSheet(page, /^Speaker.*Emily Larsen/, 'programme-speaker');
  await captureScreen(page, 'programme-speakers');
  await captureSheet(page, /^Benediction/, 'programme-person-picker');
  await captureSheet(page, 'Add to the programme', 'programme-add');
  await page.getByRole('button', { name: 'Reorder' }).click();
  await captureScreen(page, 'programme-order');
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await page.getByRole('button', { name: 'Next Sunday' }).click();
  await page.getByRole('button', { name: 'Next Sunday' }).click();
  await captureScreen(page, 'programme-no-meeting');
  await page.getByRole('button', { name: 'Next Sunday' }).click();
  await captureSheet(page, /^Opening hymn/, 'programme-hymn-picker');
  await captureScreen(page, 'programme-unfilled');
  await captureLoadStates(page, 'programme', { hasNoAccessState: true });
});

test('ward business and documents', async ({ openApp, sampleWard }) => {
  const api = createApi(sampleWard.people.bishop);
  const meeting_id = randomUUID();
  const { parts } = await api.call('POST /programmes', {
    body: {
      meetingId: meeting_id,
      seriesId: sampleWard.seriesIds.sacrament,
      title: 'Sacrament Meeting',
      startsAt: new Date().toISOString(),
      location: 'Chapel',
      theme: 'Ministering as the Saviour did',
    },
  });
  const personParts = parts.filter(({ kind }) => /conducting|presiding|invocation|speaker/.test(kind ?? ''));
  for (const [index, part] of personParts.entries()) {
    const displayName = LONG_NAMES[index % LONG_NAMES.length]!;
    const { id: memberId } = await api.call('POST /members', { body: { id: randomUUID(), displayName } });
    const topic = part.kind === 'speaker' ? 'Charity never faileth' : '';
    await api.call('PATCH /programmes/{meeting_id}/parts/{part_id}', {
      path: { meeting_id, part_id: part.id },
      body: { memberId, topic },
    });
  }
  for (const part of parts.filter(({ kind }) => /Hymn|announcements/.test(kind ?? ''))) {
    const body =
      part.kind === 'announcements'
        ? { notes: 'Youth temple trip on Saturday.\nWard dinner on the 30th.' }
        : { hymnNumber: 136, hymnTitle: 'I Know That My Redeemer Lives' };
    await api.call('PATCH /programmes/{meeting_id}/parts/{part_id}', {
      path: { meeting_id, part_id: part.id },
      body,
    });
  }
  for (const memberName of [LONG_NAMES[0], LONG_NAMES[3]]) {
    const position = 'Ward Temple and Family History Consultant';
    await api.call('POST /callings', {
      body: { id: randomUUID(), unit: 'Other', position, memberName, extendedAt: '2020-01-01' },
    });
  }

  const page = await openApp(sampleWard.people.bishop, `/programmes/${meeting_id}`);
  await page.getByRole('button', { name: 'Confirm what was announced' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'ward-business');
  for (const name of ['Public programme', 'Conducting sheet'] as const) {
    const documentHtml = await shareProgramme(page, name);
    const printPage = await page.context().newPage();
    await printPage.setContent(documentHtml);
    await printPage.pdf({ path: `screenshots/documents/${name}.pdf`, preferCSSPageSize: true });
    await printPage.close();
  }
  await page.getByRole('button', { name: 'Meeting', exact: true }).click();
  await captureScreen(page, 'programme-in-agenda');
  await page.getByRole('button', { name: /^Start/ }).click();
  await page.getByRole('button', { name: 'Confirm what was announced' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'ward-business-live');
  await page.getByRole('button', { name: 'Confirm what was announced' }).click();
  await captureScreen(page, 'ward-business-confirm');
  await page.getByRole('button', { name: 'Confirm 4 items' }).click();
  await captureScreen(page, 'ward-business-set-apart');
});

test('hymn list', async ({ openApp, ward }) => {
  const page = await openApp(ward.people.bishop, '/hymns');
  await expect(page.getByText('No hymns yet')).toBeVisible();
  await captureScreen(page, 'hymns-empty');
  await page.getByRole('button', { name: 'Import hymns' }).click();
  await captureScreen(page, 'hymns-import');
  await page
    .getByLabel('Or paste the list')
    .fill('2, The Spirit of God\n85, How Firm a Foundation\n1001, Come\n12b, Unreadable');
  await page.getByRole('button', { name: 'Import pasted list' }).click();
  await expect(page.getByText('3 hymns added')).toBeVisible();
  await captureScreen(page, 'hymns-imported');
  await page.getByRole('button', { name: 'Done' }).click();
  await captureScreen(page, 'hymns');
  await captureSheet(page, /How Firm/, 'hymns-edit');
  await captureLoadStates(page, 'hymns');
});
