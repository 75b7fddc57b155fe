import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { REPOSITORY_DIRECTORY } from '../../../apps/server/dev/environment';
import { getText } from '../actions';
import { darkColors, lightColors } from '../app-constants';

export const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');

/** A toast in these states is left from an earlier step. */
const STATES_WITHOUT_TOAST = /^(default|empty|existing|extreme|large-text)/;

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

export async function saveScreenshot(page, routeName, state, colorScheme) {
  if (STATES_WITHOUT_TOAST.test(state)) {
    await page.getByRole('status').waitFor({ state: 'hidden' });
  }
  const filePath = path.join(SCREENSHOT_DIRECTORY, `${routeName}--${state}--${colorScheme}.png`);
  await page.screenshot({ path: filePath, animations: 'disabled' });
}

/** Saves a dark and a light screenshot, and checks the page with axe. */
export async function captureScreen(page, routeName, state = 'default') {
  for (const colorScheme of ['dark', 'light']) {
    await setColorScheme(page, colorScheme);
    await saveScreenshot(page, routeName, state, colorScheme);
    // Only colors differ between the schemes, so one dark state of each route is enough.
    if (colorScheme === 'light' || state === 'default') {
      await expectNoSeriousViolations(page);
    }
  }
}

/** Calls `captureScreen` once `expectedText` has rendered. */
export async function captureWithText(page, expectedText, routeName, state) {
  await expect(getText(page, expectedText)).toBeVisible();
  await captureScreen(page, routeName, state);
}

/** Like `captureWithText`, with `expectedText` scrolled into view. */
export async function captureScrolledToText(page, expectedText, routeName, state) {
  await getText(page, expectedText).scrollIntoViewIfNeeded();
  await captureScreen(page, routeName, state);
}
