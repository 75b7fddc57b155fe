import { endpoints } from '@hoa/contract';
import { createCommunity, getText, openFromTab, openTab } from '../support';
import {
  captureQueryStates,
  captureScreen,
  captureWithText,
  createExtremeCommunity,
  NARROW_PHONE,
  test,
} from '../support/screenshots';

function openReports(page) {
  return openFromTab(page, 'More', /^Reports/);
}

function openStatement(page) {
  return openFromTab(page, 'Dues', 'Statement');
}

test('Reports', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'Reports',
    endpoint: endpoints.getAgingReport,
    navigate: openReports,
    expectedText: 'Owed today',
  }));

test('Reports with accounts and payments', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openReports(page);
  await getText(page, 'Print statements').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'Reports', 'accounts');
  await openTab(page, 'Payments');
  await captureWithText(page, /^Received$/, 'Reports', 'payments');
});

test('Reports without data', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openReports(page);
  await captureWithText(page, 'Everyone is paid up.', 'Reports', 'empty');
  await openTab(page, 'Payments');
  await captureWithText(page, 'No payments on these dates.', 'Reports', 'payments-empty');
});

test('Reports with extreme content', async ({ openApp, server }) => {
  const { community } = await createExtremeCommunity(server);
  const page = await openApp(community.board, NARROW_PHONE);
  await openReports(page);
  await captureWithText(page, 'Owed today', 'Reports', 'extreme');
});

test('Statement', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.owners['4B'],
    routeName: 'Statement',
    endpoint: endpoints.getStatement,
    navigate: openStatement,
    expectedText: 'Ending balance',
  }));

test('Statement for custom dates', async ({ openApp, demo }) => {
  const page = await openApp(demo.owners['4B']);
  await openStatement(page);
  await openTab(page, 'Custom');
  await captureWithText(page, 'Ending balance', 'Statement', 'custom-dates');
});

test('Statement with extreme content', async ({ openApp, server }) => {
  const { resident } = await createExtremeCommunity(server);
  const page = await openApp(resident, NARROW_PHONE);
  await openStatement(page);
  await captureWithText(page, 'Ending balance', 'Statement', 'extreme');
});
