import { endpoints } from '@hoa/contract';
import { createCommunity, expect, getText, openTab, tapButton } from '../support';
import {
  captureQueryStates,
  captureScreen,
  createExtremeCommunity,
  NARROW_PHONE,
  test,
} from '../support/screenshots';

async function openReports(page) {
  await openTab(page, 'More');
  await tapButton(page, /^Reports/);
}

async function openStatement(page) {
  await openTab(page, 'Dues');
  await tapButton(page, 'Statement');
}

test('Reports', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.community.board,
    routeName: 'Reports',
    endpoint: endpoints.getAgingReport,
    navigate: openReports,
    expectedText: 'Owed today',
  }));

test('Reports with accounts and payments', async ({ openApp, demo }) => {
  const page = await openApp(demo.community.board);
  await openReports(page);
  await getText(page, 'Print statements').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'Reports', 'accounts');
  await openTab(page, 'Payments');
  await expect(getText(page, /^Received$/)).toBeVisible();
  await captureScreen(page, 'Reports', 'payments');
});

test('Reports without data', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openReports(page);
  await expect(getText(page, 'Everyone is paid up.')).toBeVisible();
  await captureScreen(page, 'Reports', 'empty');
  await openTab(page, 'Payments');
  await expect(getText(page, 'No payments on these dates.')).toBeVisible();
  await captureScreen(page, 'Reports', 'payments-empty');
});

test('Reports with extreme content', async ({ openApp, server }) => {
  const { community } = await createExtremeCommunity(server);
  const page = await openApp(community.board, NARROW_PHONE);
  await openReports(page);
  await expect(getText(page, 'Owed today')).toBeVisible();
  await captureScreen(page, 'Reports', 'extreme');
});

test('Statement', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.getOwner('4B'),
    routeName: 'Statement',
    endpoint: endpoints.getStatement,
    navigate: openStatement,
    expectedText: 'Ending balance',
  }));

test('Statement for custom dates', async ({ openApp, demo }) => {
  const page = await openApp(demo.getOwner('4B'));
  await openStatement(page);
  await openTab(page, 'Custom');
  await expect(getText(page, 'Ending balance')).toBeVisible();
  await captureScreen(page, 'Statement', 'custom-dates');
});

test('Statement with extreme content', async ({ openApp, server }) => {
  const { resident } = await createExtremeCommunity(server);
  const page = await openApp(resident, NARROW_PHONE);
  await openStatement(page);
  await expect(getText(page, 'Ending balance')).toBeVisible();
  await captureScreen(page, 'Statement', 'extreme');
});
