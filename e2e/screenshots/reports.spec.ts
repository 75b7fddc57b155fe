import { endpoints } from '@hoa/contract';
import { createCommunity, expect, getText, openFromTab, openTab, recordCheck } from '../support';
import {
  captureExtremeContent,
  captureLongList,
  captureQueryStates,
  captureScreen,
  captureSubmitting,
  captureWithText,
  createExtremeCommunity,
  test,
} from '../support/screenshots';

function openReports(page) {
  return openFromTab(page, ['Money', 'Reports'], /^Who owes/);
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
  await captureSubmitting(page, 'Reports', endpoints.downloadPaymentReport, 'Share as spreadsheet');
});

test('Reports without data', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openReports(page);
  await captureWithText(page, 'Everyone is paid up.', 'Reports', 'empty');
  await openTab(page, 'Payments');
  await captureWithText(page, 'No payments on these dates.', 'Reports', 'payments-empty');
});

test('Reports with extreme content', async ({ openApp, server }) => {
  const { community, unit } = await createExtremeCommunity(server);
  await recordCheck(unit, { amountCents: 1234567, receivedOn: '2027-03-04' });
  const page = await openApp(community.board);
  await openReports(page);
  await expect(getText(page, 'Owed today')).toBeVisible();
  await captureExtremeContent(page, 'Reports');
  await openTab(page, 'Payments');
  await expect(getText(page, /^Received$/)).toBeVisible();
  await captureExtremeContent(page, 'Reports', 'payments');
});

test('Reports with 1,000 accounts', async ({ openApp, server }) => {
  const { board } = await createCommunity(server);
  const rows = Array.from({ length: 1000 }, (_, index) => `${1000 + index},Owner ${1000 + index},200,400`);
  const file = new File([['Unit,Owner,Dues,Balance', ...rows].join('\n')], 'owners.csv');
  await board.call(endpoints.importRoster, { file, asOfDate: '2027-03-01' });
  const page = await openApp(board);
  await openReports(page);
  await captureLongList(page, 'Reports', /Owner 112\d/);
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
  await captureSubmitting(page, 'Statement', endpoints.downloadStatement, 'Open PDF');
});

test('Statement with extreme content', async ({ openApp, server }) => {
  const { resident } = await createExtremeCommunity(server);
  const page = await openApp(resident);
  await openStatement(page);
  await captureWithText(page, 'no charges or payments', 'Statement', 'empty');
  await openTab(page, 'Last year');
  await expect(getText(page, 'On this statement')).toBeVisible();
  await captureExtremeContent(page, 'Statement');
});
