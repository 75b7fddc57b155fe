import { expect } from '@playwright/test';
import { getText } from '../actions';
import { captureScreen } from './capture';

const SCROLL_STEP = 900;

/** Scrolls a paged list until `expectedText` renders, and captures the `long-list` state. */
export async function captureLongList(page, routeName, expectedText) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, SCROLL_STEP);
    await getText(page, expectedText).waitFor({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await captureScreen(page, routeName, 'long-list');
}
