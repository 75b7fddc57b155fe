import { endpoints } from '@hoa/contract';
import {
  createCommunity,
  createResident,
  createUnit,
  fillFields,
  getText,
  openFromTab,
  tapBackButton,
  tapButton,
} from '../support';
import { EXTREME_CONTENT, openBank, setUpAccounting } from '../support/accounting';
import { createClosedJanuary, openReport, reconcileOpenMonth } from '../support/closed-months';
import {
  captureExtremeContent,
  captureQueryStates,
  captureSubmission,
  captureSubmitting,
  captureWithText,
  test,
} from '../support/screenshots';

const REPORTS = /^Treasurer's reports/;

function openOwnerReports(page) {
  return openFromTab(page, 'More', /^Where dues go/);
}

const SCREENS = {
  CloseMonth: {
    navigate: (page) => openBank(page, /^Close February/),
    endpoint: endpoints.getOpenMonth,
    expectedText: '0 of 2 accounts done',
  },
  ClosedMonths: {
    navigate: (page) => openReport(page, REPORTS),
    endpoint: endpoints.listClosedMonths,
    expectedText: 'in the bank',
  },
  ClosedMonth: {
    navigate: (page) => openReport(page, REPORTS, /^January/),
    endpoint: endpoints.getClosedMonth,
    expectedText: 'January matches the bank',
  },
};

for (const [routeName, screen] of Object.entries(SCREENS)) {
  test(`${routeName} while it loads`, ({ openApp, demo }) =>
    captureQueryStates({ openApp, account: demo.board, routeName, ...screen }));
}

test('OwnerReports while it loads', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.owners['4B'],
    routeName: 'OwnerReports',
    endpoint: endpoints.listOwnerReports,
    navigate: openOwnerReports,
    expectedText: 'Reviewed by Sam Okafor',
  }));

test('CloseMonth from ready to closed', async ({ openApp, server }) => {
  const { board, accounting } = await createClosedJanuary(server);
  await reconcileOpenMonth(accounting);
  const page = await openApp(board);
  await openBank(page, /^Close February/);
  await captureWithText(page, '2 of 2 accounts done', 'CloseMonth', 'ready');
  await captureSubmitting(page, 'CloseMonth', endpoints.closeMonth, 'Close February');
  await page.unrouteAll();
  await captureWithText(page, 'Sam Okafor has been asked', 'CloseMonth', 'success');
});

test('ReviewMonth and ReopenMonth from empty to saved', async ({ openApp, server }) => {
  test.slow();
  const page = await openApp((await createClosedJanuary(server)).reviewer);
  await openReport(page, REPORTS, /^January/, 'Review the report');
  await captureWithText(page, 'Compare with the bank', 'ReviewMonth');
  await fillFields(page, { Note: "It agrees with the bank's own statements." });
  await captureSubmission(page, 'ReviewMonth', endpoints.reviewClosedMonth, 'I reviewed it', 'Take it back');

  await tapButton(page, 'Reopen January');
  await captureWithText(page, 'The whole board is told', 'ReopenMonth');
  await tapButton(page, 'Reopen the month');
  await captureWithText(page, 'Give a reason.', 'ReopenMonth', 'invalid');
  await fillFields(page, { 'What needs to change?': 'The insurance bill is missing.' });
  await captureSubmission(
    page,
    'ReopenMonth',
    endpoints.reopenMonth,
    'Reopen the month',
    'January was reopened',
  );
});

test('closed months before the first', async ({ openApp, server }) => {
  const community = await createCommunity(server);
  await setUpAccounting(community);
  const page = await openApp(community.board);
  await openReport(page, REPORTS);
  await captureWithText(page, 'No reports yet.', 'ClosedMonths', 'empty');
  const ownerPage = await openApp(await createResident(await createUnit(community)));
  await openOwnerReports(ownerPage);
  await captureWithText(ownerPage, 'No reports yet.', 'OwnerReports', 'empty');
});

test('closed months with extreme content', async ({ openApp, server }) => {
  test.slow();
  const { reviewer, owner } = await createClosedJanuary(server, EXTREME_CONTENT);
  const page = await openApp(reviewer);
  async function captureAfterTap(buttonName, expectedText, routeName, variant) {
    await tapButton(page, buttonName);
    await getText(page, expectedText).waitFor();
    await captureExtremeContent(page, routeName, variant);
  }

  await openReport(page);
  await captureAfterTap(REPORTS, 'in the bank', 'ClosedMonths');
  await captureAfterTap('Close February', '0 of 2', 'CloseMonth');
  await tapBackButton(page);
  await captureAfterTap(/^January/, 'Second look', 'ClosedMonth');
  await captureAfterTap('Review the report', 'Compare with the bank', 'ReviewMonth');
  await tapButton(page, 'Cancel');
  await captureAfterTap('Reopen January', 'The whole board is told', 'ReopenMonth');

  const ownerPage = await openApp(owner);
  await openOwnerReports(ownerPage);
  await getText(ownerPage, 'Not reviewed yet').waitFor();
  await captureExtremeContent(ownerPage, 'OwnerReports');
});
