import { getText, openTab } from '../support';
import { captureExtremeContent, captureScreen, createExtremeCommunity, test } from '../support/screenshots';

async function openMoreTab(openApp, account) {
  const page = await openApp(account);
  await openTab(page, 'More');
  await getText(page, 'Account, notifications and homes').waitFor();
  return page;
}

test('MoreTab', async ({ openApp, demo }) => {
  await captureScreen(await openMoreTab(openApp, demo.board), 'MoreTab');
  await captureScreen(await openMoreTab(openApp, demo.owners['4B']), 'MoreTab', 'resident');
});

test('MoreTab with extreme content', async ({ openApp, server }) => {
  const { community, resident } = await createExtremeCommunity(server);
  await captureExtremeContent(await openMoreTab(openApp, community.board), 'MoreTab');
  await captureExtremeContent(await openMoreTab(openApp, resident), 'MoreTab', 'resident');
});
