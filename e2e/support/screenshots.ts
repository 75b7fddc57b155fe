import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { darkColors, lightColors } from '../../apps/mobile/src/ui/tokens';
import { REPOSITORY_DIRECTORY } from '../../apps/server/dev/environment';
import { createCharge, createCommunity, createResident, createUnit } from '../../apps/server/dev/factories';
import { seedDemo } from '../../apps/server/dev/seed';
import { getText } from './actions';
import { START_TIME, test as baseTest } from './fixtures';

export const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
export const NARROW_PHONE = { viewport: { width: 320, height: 680 } };
export const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley de la Santa María';

/** Adds `demo`, seeded once per worker. Tests that use it must not change its data. */
export const test = baseTest.extend({
  demo: [
    async ({ workerServer }, provide) => {
      workerServer.context.clock.freezeAt(START_TIME);
      await provide(await seedDemo(workerServer));
    },
    { scope: 'worker', timeout: 600_000 },
  ],
});

/** Creates a community with the longest realistic names and amounts. Open it on a `NARROW_PHONE`. */
export async function createExtremeCommunity(server) {
  const community = await createCommunity(server, {
    name: 'The Estates at North Willow Creek Homeowners Association Inc',
    founder: { name: LONG_NAME },
  });
  const unit = await createUnit(community, { label: '1428 North Willow Creek Drive', duesCents: 12345678 });
  const resident = await createResident(unit, { name: LONG_NAME });
  await createCharge(unit, { amountCents: 12345678, dueDate: '2026-12-01' });
  return { community, unit, resident };
}

async function expectNoSeriousViolations(page) {
  // A phone scrolls by touch, so a scroll view needs no keyboard focus.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .disableRules('scrollable-region-focusable')
    .analyze();
  const descriptions = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
  expect.soft(descriptions).toEqual([]);
}

function isBackgroundAbsent(hexColor) {
  const { style } = document.createElement('div');
  style.backgroundColor = hexColor;
  return [...document.querySelectorAll('div')].every(
    (element) => element.style.backgroundColor !== style.backgroundColor,
  );
}

/** Chromium drops the change event when a render reads the media query first, so a missed change is repeated. */
async function setColorScheme(page, colorScheme) {
  const otherScheme = colorScheme === 'dark' ? 'light' : 'dark';
  const otherColors = colorScheme === 'dark' ? lightColors : darkColors;
  await expect(async () => {
    await page.emulateMedia({ colorScheme: otherScheme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(isBackgroundAbsent, otherColors.background, { timeout: 3000 });
  }).toPass();
}

async function saveScreenshots(page, routeName, state) {
  for (const colorScheme of ['dark', 'light']) {
    await setColorScheme(page, colorScheme);
    const filePath = path.join(SCREENSHOT_DIRECTORY, `${routeName}--${state}--${colorScheme}.png`);
    await page.screenshot({ path: filePath, animations: 'disabled' });
  }
}

/** Writes `<routeName>--<state>--light.png` and `--dark.png`, and checks the page with axe. */
export async function captureScreen(page, routeName, state = 'default') {
  await saveScreenshots(page, routeName, state);
  await expectNoSeriousViolations(page);
}

/** Answers requests to `endpoint` with the error `status`, or never when `status` is 'pending'. */
export async function interceptEndpoint(page, endpoint, status) {
  const pattern = new RegExp(`${endpoint.url.replace(/:\w+/g, '[^/]+')}(\\?|$)`);
  await page.route(pattern, async (route) => {
    if (route.request().method() !== endpoint.method) {
      await route.fallback();
    } else if (status !== 'pending') {
      await route.fulfill({ status, headers: { 'access-control-allow-origin': '*' } });
    }
  });
}

const FALLBACK_STATES = [
  { state: 'error', status: 500, expectedText: /^Couldn't load/ },
  { state: 'no-access', status: 403, expectedText: "You don't have access." },
];

/**
 * Captures a screen that shows the response of `endpoint`: with data, offline with data, loading, offline
 * without data, error and no access. `navigate(page)` taps from launch to the screen; `expectedText` is in its data.
 */
export async function captureQueryStates({ openApp, account, routeName, endpoint, navigate, expectedText }) {
  async function openScreen(status) {
    const page = await openApp(account, {
      beforeLoad: status && ((newPage) => interceptEndpoint(newPage, endpoint, status)),
    });
    await navigate?.(page);
    return page;
  }

  const page = await openScreen();
  await expect(getText(page, expectedText)).toBeVisible();
  await captureScreen(page, routeName);
  await page.context().setOffline(true);
  await saveScreenshots(page, routeName, 'offline');

  const loadingPage = await openScreen('pending');
  await expect(loadingPage.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await saveScreenshots(loadingPage, routeName, 'loading');
  await loadingPage.context().setOffline(true);
  await saveScreenshots(loadingPage, routeName, 'offline-without-data');

  for (const { state, status, expectedText: fallbackText } of FALLBACK_STATES) {
    const fallbackPage = await openScreen(status);
    await expect(getText(fallbackPage, fallbackText)).toBeVisible();
    await saveScreenshots(fallbackPage, routeName, state);
  }
}
