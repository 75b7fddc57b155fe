import { createCommunity, expect, openFromTab, test } from '../support';

test('the longest list of filters is all on a screen of 390 points', async ({ server, openApp }) => {
  const page = await openApp((await createCommunity(server)).board);

  await openFromTab(page, 'More', /^Activity/);

  const filters = page.getByRole('tablist').filter({ hasText: 'Documents' }).getByRole('tab');
  await expect(filters.last()).toBeInViewport({ ratio: 1 });
});
