import { expect } from '@playwright/test';

const PAGE_COUNT = 3;

/** Scrolls the open list until it has loaded `PAGE_COUNT` further pages. */
export async function scrollThroughPages(page) {
  let loadedPageCount = 0;
  page.on('response', (response) => {
    if (response.request().method() === 'GET' && response.url().includes('cursor=')) {
      loadedPageCount += 1;
    }
  });
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await expect(async () => {
    await page.mouse.wheel(0, height);
    expect(loadedPageCount).toBeGreaterThanOrEqual(PAGE_COUNT);
  }).toPass({ intervals: [100] });
}
