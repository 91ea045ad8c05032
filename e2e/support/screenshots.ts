import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { darkTheme, lightTheme, type Theme } from '../../src/theme/themes';
import { getApiUrl } from './devApi';

const PHONE = { width: 390, height: 844, colorScheme: 'light', textScale: 1 } as const;
const VARIANTS = {
  dark: { ...PHONE, colorScheme: 'dark' },
  narrow: { ...PHONE, width: 320, height: 640 },
  tablet: { ...PHONE, width: 820, height: 1100 },
  'large-text': { ...PHONE, textScale: 2 },
  light: PHONE,
} as const;
const THEMES = { light: lightTheme, dark: darkTheme };
const STABLE_FRAME_COUNT = 4;
const MAX_ATTEMPT_COUNT = 5;

type VariantName = keyof typeof VARIANTS;

/** Waits for `STABLE_FRAME_COUNT` frames in a row without a change of a class. */
function waitForLayout(page: Page) {
  return page.evaluate(async (stableFrameCount) => {
    let frameCount = 0;
    const observer = new MutationObserver(() => (frameCount = 0));
    observer.observe(document.body, { subtree: true, attributeFilter: ['class'] });
    while (frameCount++ < stableFrameCount) await new Promise(requestAnimationFrame);
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}

function hasTextInTheme(page: Page, { colors }: Theme) {
  return page.evaluate(
    (hexColors) => {
      const { style } = document.createElement('div');
      const rgbColors = hexColors.map((color) => Object.assign(style, { color }).color);
      return [...document.querySelectorAll('div')].some((element) =>
        rgbColors.includes(getComputedStyle(element).color),
      );
    },
    [colors.textSecondary, colors.textMuted],
  );
}

/**
 * Chromium drops the change event of a media query whose `matches` is read first, which any render does.
 * The color scheme is therefore toggled until no text has the other theme's colors.
 */
async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  const otherScheme = colorScheme === 'dark' ? 'light' : 'dark';
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    await page.emulateMedia({ colorScheme });
    await waitForLayout(page);
    if (!(await hasTextInTheme(page, THEMES[otherScheme]))) return;
    await page.emulateMedia({ colorScheme: otherScheme });
    await waitForLayout(page);
  }
  throw new Error(`The page did not change to colorScheme=${colorScheme}`);
}

async function applyVariant(page: Page, name: VariantName) {
  const { width, height, colorScheme, textScale } = VARIANTS[name];
  await page.setViewportSize({ width, height });
  await page.evaluate((scale) => {
    localStorage.setItem('dev.textScale', String(scale));
    dispatchEvent(new StorageEvent('storage'));
  }, textScale);
  await waitForLayout(page);
  await applyColorScheme(page, colorScheme);
}

async function checkAccessibility(page: Page, name: string) {
  const builder = new AxeBuilder({ page }).setLegacyMode().withTags(['wcag2a', 'wcag2aa']);
  // react-native-web leaves aria-modal without a role on a modal beneath another one.
  if ((await page.getByRole('dialog').count()) > 0) builder.include('[role=dialog]');
  const { violations } = await builder.analyze();
  const problems = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 300)}`);
  expect.soft(problems, `axe on ${name}`).toEqual([]);
}

/**
 * Writes screenshots/<variant>/<name>.png for each variant, and fails on a serious axe violation.
 * SCREENSHOT_VARIANTS=light,dark limits the variants.
 */
export async function captureScreen(
  page: Page,
  name: string,
  variantNames = Object.keys(VARIANTS) as VariantName[],
) {
  const requestedNames = process.env.SCREENSHOT_VARIANTS?.split(',') ?? variantNames;
  for (const variantName of variantNames.filter((candidate) => requestedNames.includes(candidate))) {
    await applyVariant(page, variantName);
    await page.screenshot({ path: `screenshots/${variantName}/${name}.png`, animations: 'disabled' });
  }
  await applyVariant(page, 'light');
  await checkAccessibility(page, name);
}

/**
 * Captures the current screen offline with cached content, then loading, failed and (with
 * `hasNoAccessState`) refused. It reloads the page, so the screen needs a deep link.
 */
export async function captureLoadStates(page: Page, name: string, { hasNoAccessState = false } = {}) {
  const captureState = (state: string) => captureScreen(page, `${name}-${state}`, ['dark', 'light']);
  const isScreenRequest = (url: URL) => url.origin === getApiUrl() && url.pathname !== '/me';

  async function reloadWithResponse(response: { status: number; error: string } | null) {
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.route(isScreenRequest, (route) => {
      const headers = { 'Access-Control-Allow-Origin': '*' };
      if (response) void route.fulfill({ status: response.status, headers, json: { error: response.error } });
    });
    await page.reload();
    await expect(page.getByRole('tab', { name: 'Settings' })).toBeVisible();
  }

  await page.context().setOffline(true);
  await captureState('offline');
  await page.context().setOffline(false);

  await page.addInitScript(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('storage.cache.'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await reloadWithResponse(null);
  await captureState('loading');
  await reloadWithResponse({ status: 503, error: 'unavailable' });
  await captureState('error');
  if (hasNoAccessState) {
    await reloadWithResponse({ status: 403, error: 'not_visible' });
    await captureState('no-access');
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
}
