import { createCommunity, createResident, createUnit, expect, getText, openFromTab, test } from '../support';

test('the longest list of filters is all on a screen of 390 points', async ({ server, openApp }) => {
  const page = await openApp((await createCommunity(server)).board);

  await openFromTab(page, 'More', /^Activity/);

  const filters = page.getByRole('tablist').filter({ hasText: 'Documents' }).getByRole('tab');
  await expect(filters.last()).toBeInViewport({ ratio: 1 });
});

for (const [reducedMotion, expectedDuration] of [
  ['no-preference', '0.3s'],
  ['reduce', '0s'],
]) {
  test(`a total animates for ${expectedDuration} with the motion setting ${reducedMotion}`, async ({
    server,
    openApp,
  }) => {
    const resident = await createResident(await createUnit(await createCommunity(server)));

    const page = await openApp(resident, { reducedMotion });

    await expect(getText(page, /^\$0\.00$/).locator('..')).toHaveCSS('animation-duration', expectedDuration);
  });
}
