import { endpoints } from '@hoa/contract';
import { expect, getText, openTab, tapButton } from '../support';
import { captureQueryStates, captureScreen, test } from '../support/screenshots';

test('UnitsTab', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.community.board,
    routeName: 'UnitsTab',
    endpoint: endpoints.listUnits,
    navigate: (page) => openTab(page, 'Dues'),
    expectedText: 'Last paid',
  }));

test('UnitsTab with its menu open', async ({ openApp, demo }) => {
  const page = await openApp(demo.community.board);
  await openTab(page, 'Dues');
  await tapButton(page, 'Manage dues');
  await expect(getText(page, 'Charge many units')).toBeVisible();
  await captureScreen(page, 'UnitsTab', 'menu');
});
