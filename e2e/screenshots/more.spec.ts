import { openTab } from '../support';
import { captureWithText, createExtremeCommunity, NARROW_PHONE, test } from '../support/screenshots';

async function captureMoreTab(page, state) {
  await openTab(page, 'More');
  await captureWithText(page, 'Documents', 'MoreTab', state);
}

test('MoreTab for the board', async ({ openApp, demo }) =>
  captureMoreTab(await openApp(demo.board), 'board'));

test('MoreTab for a resident', async ({ openApp, demo }) =>
  captureMoreTab(await openApp(demo.owners['4B']), 'resident'));

test('MoreTab with extreme content', async ({ openApp, server }) => {
  const { community } = await createExtremeCommunity(server);
  await captureMoreTab(await openApp(community.board, NARROW_PHONE), 'extreme');
});
