import { expect } from '@playwright/test';
import { getText } from '../actions';
import { captureScrolledToText } from './capture';

const SCROLL_STEP = 900;

/** Scrolls a paged list until `expectedText` renders, and captures the `long-list` state. */
export async function captureLongList(page, routeName, expectedText) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, SCROLL_STEP);
    await expect(getText(page, expectedText)).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await captureScrolledToText(page, expectedText, routeName, 'long-list');
}
