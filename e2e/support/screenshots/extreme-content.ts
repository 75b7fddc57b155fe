import { NARROW_PHONE } from './fixtures';
import { saveScreenshot } from './capture';

const MAX_IMAGE_HEIGHT = 5400;
const FONT_SCALES_BY_STATE = { extreme: 1, 'large-text': 2 };

/** React renders after the resize event, and a list measures its rows after that. */
async function waitForLayout() {
  for (let frameIndex = 0; frameIndex < 4; frameIndex += 1) {
    await new Promise(requestAnimationFrame);
  }
}

function getHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollViews.map(({ scrollHeight, clientHeight }) => scrollHeight - clientHeight));
}

async function setDisplay(page, { width, height }, fontScale) {
  await page.evaluate((scale) => localStorage.setItem('fontScale', scale), fontScale);
  await page.setViewportSize({ width, height });
  await page.evaluate(() => visualViewport.dispatchEvent(new Event('resize')));
  await page.evaluate(waitForLayout);
}

/**
 * Saves the states `extreme` and `large-text` (200%) at the width of `NARROW_PHONE`, each as tall as its content.
 * `variant` tells apart several views of one route. The viewport is restored afterwards.
 */
export async function captureExtremeContent(page, routeName, variant) {
  const originalViewport = page.viewportSize();
  const { width, height } = NARROW_PHONE.viewport;
  for (const [state, fontScale] of Object.entries(FONT_SCALES_BY_STATE)) {
    await setDisplay(page, { width, height }, fontScale);
    const contentHeight = height + (await page.evaluate(getHiddenHeight));
    await setDisplay(page, { width, height: Math.min(contentHeight, MAX_IMAGE_HEIGHT) }, fontScale);
    await saveScreenshot(page, routeName, variant ? `${state}-${variant}` : state, 'light');
  }
  await setDisplay(page, originalViewport, 1);
}
