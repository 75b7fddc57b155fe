import path from 'node:path';
import { expect } from '@playwright/test';
import axe from 'axe-core';
import { REPOSITORY_DIRECTORY } from '../../../apps/server/dev/environment';
import { getText } from '../actions';
import { darkColors, lightColors } from '../app-constants';

export const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');

/** A toast in these states is left from an earlier step. */
const STATES_WITHOUT_TOAST = /^(default|empty|existing|extreme|large-text)/;

const colorSchemesByPage = new WeakMap();

const AXE_OPTIONS = {
  resultTypes: ['violations'],
  // A phone scrolls by touch, so a scroll view needs no keyboard focus.
  rules: { 'scrollable-region-focusable': { enabled: false } },
};

export async function listAccessibilityViolations(page) {
  if (await page.evaluate(() => window.axe === undefined)) {
    await page.evaluate(axe.source);
  }
  return page.evaluate(async (options) => (await window.axe.run(options)).violations, AXE_OPTIONS);
}

export async function expectNoSeriousViolations(page) {
  const descriptions = (await listAccessibilityViolations(page))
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

function getColorScheme(page) {
  return colorSchemesByPage.get(page) ?? 'light';
}

/** Chromium drops the change event when a render reads the media query first, so a missed change is repeated. */
async function setColorScheme(page, colorScheme) {
  const otherScheme = getColorScheme(page);
  if (otherScheme === colorScheme) {
    return;
  }
  colorSchemesByPage.set(page, colorScheme);
  const otherColors = colorScheme === 'dark' ? lightColors : darkColors;
  await expect(async () => {
    await page.emulateMedia({ colorScheme: otherScheme });
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.emulateMedia({ colorScheme });
    await page.waitForFunction(isBackgroundAbsent, otherColors.background, { timeout: 3000 });
  }).toPass();
}

export async function saveScreenshot(page, routeName, state, colorScheme) {
  await setColorScheme(page, colorScheme);
  if (STATES_WITHOUT_TOAST.test(state)) {
    await page.getByRole('status').waitFor({ state: 'hidden' });
  }
  const filePath = path.join(SCREENSHOT_DIRECTORY, `${routeName}--${state}--${colorScheme}.png`);
  await page.screenshot({ path: filePath, animations: 'disabled' });
}

/** Saves a dark and a light screenshot, and checks the page with axe. */
export async function captureScreen(page, routeName, state = 'default') {
  // A change of scheme renders every screen again, so the current one goes first.
  const colorSchemes = getColorScheme(page) === 'light' ? ['light', 'dark'] : ['dark', 'light'];
  for (const colorScheme of colorSchemes) {
    await saveScreenshot(page, routeName, state, colorScheme);
    // Only colors differ between the schemes, so only one state of each route is checked in both.
    if (colorScheme === colorSchemes.at(-1) || state === 'default') {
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
