import { randomUUID } from 'node:crypto';

import { expect, openTab, pickDate, pickOption, signInByEmail, test } from './support/fixtures';
import { addItem, pressButton } from './support/meetings';
import { approveMinutes, getEntryCard } from './support/minutes';
import { PROCESSING_TIMEOUT_MS } from './support/recording';
import { SPEECH_DURATION_MS } from './support/speech';

const TEST_TIMEOUT_MS = 360_000;
const ACTION_TITLE = 'Call the family about the music';

test('a new user goes from sign-in to approved minutes and an assigned action item', async ({ openApp }) => {
  test.setTimeout(TEST_TIMEOUT_MS);
  const page = await openApp(null);

  await test.step('sign in with the emailed code', async () => {
    await signInByEmail(page, `${randomUUID()}@example.org`);
  });

  await test.step('create an organization', async () => {
    await page.getByRole('tab', { name: 'Create new' }).click();
    await page.getByLabel('Organization name').fill('Oak Hills Ward');
    await page.getByLabel('Your name').fill('Sam Reed');
    await pressButton(page, 'Create organization');
    await expect(page.getByText('No meetings yet')).toBeVisible();
  });

  await test.step('create a series that allows recording', async () => {
    await openTab(page, 'Settings');
    await pressButton(page, /^Meeting series/);
    await pressButton(page, 'New series');
    await page.getByLabel('Series name').fill('Ward Council');
    await page.getByRole('switch', { name: /^Allow recording/ }).click();
    await pressButton(page, 'I’ve checked, allow it');
    await pressButton(page, 'Save');
    await expect(page.getByRole('button', { name: /^Ward Council/ })).toBeVisible();
  });

  await test.step('schedule a meeting with an agenda', async () => {
    await openTab(page, 'Meetings');
    await pressButton(page, 'Create meeting');
    await page.getByRole('switch', { name: /^Allow recording/ }).click();
    await pressButton(page, 'Save');
    await addItem(page, 'Ward dinner');
    await addItem(page, 'Budget');
  });

  await test.step('start the meeting and record it', async () => {
    await pressButton(page, 'Start meeting');
    await pressButton(page, 'Start now');
    await pressButton(page, 'Record');
    await pressButton(page, 'Everyone knows, start recording');
    await expect(page.getByRole('button', { name: 'Stop', exact: true })).toBeVisible();
    await page.waitForTimeout(SPEECH_DURATION_MS);
    await pressButton(page, 'Stop');
  });

  await test.step('watch the processing, and end the meeting', async () => {
    await expect(page.getByLabel('Ready, done')).toBeVisible({ timeout: PROCESSING_TIMEOUT_MS });
    for (const step of ['Uploading', 'Transcribing', 'Drafting']) {
      await expect(page.getByLabel(`${step}, done`)).toBeVisible();
    }
    await pressButton(page, 'Back to the meeting');
    await pressButton(page, 'End meeting');
    await page.getByRole('dialog').getByRole('button', { name: 'End meeting' }).click();
  });

  await test.step('find the spoken words in the transcript, and play them', async () => {
    await pressButton(page, 'Read the full transcript');
    await page.getByLabel('Find in transcript').fill('family');
    await page
      .getByRole('button', { name: /call the family/i })
      .first()
      .click();
    await expect(page.getByRole('button', { name: /dinner on Friday/i }).first()).toBeVisible();
    await expect(page.locator('[aria-current=true]')).toContainText(/budget/i, {
      timeout: SPEECH_DURATION_MS,
    });
    await page.goBack();
  });

  await test.step('edit the decision and reject the topic', async () => {
    await getEntryCard(page, /^Decision:.*dinner/i)
      .first()
      .getByRole('button', { name: 'Edit' })
      .click();
    await page.getByLabel('Wording').fill('Hold the dinner on Friday at six');
    await pressButton(page, 'Save and accept');
    await getEntryCard(page, /^Discussion topic:/)
      .first()
      .getByRole('button', { name: 'Reject' })
      .click();
  });

  await test.step('assign the action item', async () => {
    await getEntryCard(page, /^Action item:.*family/i)
      .first()
      .getByRole('button', { name: 'Edit' })
      .click();
    await page.getByLabel('Wording').fill(ACTION_TITLE);
    await pickOption(page, /^Assigned to/, 'Sam Reed');
    await pickDate(page, /^Due date/, '2099-03-05');
    await pressButton(page, 'Save and accept');
  });

  await test.step('accept the rest and approve', async () => {
    const acceptButtons = page.getByRole('button', { name: 'Accept', exact: true });
    for (let pendingCount = await acceptButtons.count(); pendingCount > 0; pendingCount--) {
      await acceptButtons.first().click();
      await expect(acceptButtons).toHaveCount(pendingCount - 1);
    }
    await approveMinutes(page);
    await expect(page.getByText('These minutes are read-only')).toBeVisible();
    await expect(page.getByText('Hold the dinner on Friday at six', { exact: true })).toBeVisible();
  });

  await test.step('find the item under Mine, linked to its meeting', async () => {
    await openTab(page, 'Actions');
    await expect(page.getByRole('tab', { name: /^Mine/ })).toHaveAttribute('aria-selected', 'true');
    await pressButton(page, new RegExp(`^${ACTION_TITLE}`));
    await pressButton(page, /Ward Council/);
    await expect(page.getByRole('button', { name: 'Print or share' })).toBeVisible();
  });
});
