import path from 'node:path';
import { expect } from '@playwright/test';
import { getText } from '../actions';
import { listAccessibilityViolations, SCREENSHOT_DIRECTORY } from './capture';
import { NARROW_PHONE } from './fixtures';

/** At 200% zoom, a page has half as many CSS pixels. */
const ZOOM_FACTORS_BY_STATE = { extreme: 1, 'large-text': 2 };

/** Opens a page of the server. `url` is a path or a whole URL. */
export function openServerPage(page, server, url) {
  return page.goto(new URL(url, server.context.settings.publicUrl).href);
}

export async function saveFullPage(page, pageName, state, colorScheme) {
  await page.emulateMedia({ colorScheme });
  const filePath = path.join(SCREENSHOT_DIRECTORY, `${pageName}--${state}--${colorScheme}.png`);
  await page.screenshot({ path: filePath, fullPage: true });
}

async function expectNoViolations(page) {
  const violations = await listAccessibilityViolations(page);
  expect.soft(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

/**
 * Captures the open server page once it shows `expectedText`: dark and light, each checked with axe, then at the
 * width of `NARROW_PHONE` at 100% and 200% zoom, where it must not scroll sideways.
 */
export async function captureServerPage(page, expectedText, pageName, state = 'default') {
  await expect(getText(page, expectedText)).toBeVisible();
  for (const colorScheme of ['dark', 'light']) {
    await saveFullPage(page, pageName, state, colorScheme);
    await expectNoViolations(page);
  }
  const originalViewport = page.viewportSize();
  const { width, height } = NARROW_PHONE.viewport;
  for (const [zoomState, zoomFactor] of Object.entries(ZOOM_FACTORS_BY_STATE)) {
    await page.setViewportSize({ width: width / zoomFactor, height: height / zoomFactor });
    await saveFullPage(page, pageName, state === 'default' ? zoomState : `${zoomState}-${state}`, 'light');
    expect.soft(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(width / zoomFactor);
  }
  await page.setViewportSize(originalViewport);
}
