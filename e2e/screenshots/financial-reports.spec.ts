import { endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import { createBulkCharge, createCommunity, getText, openTab, tapBackButton, tapButton } from '../support';
import {
  chooseCategory,
  EXTREME_CONTENT,
  openBank,
  returnToTabs,
  setUpAccounting,
} from '../support/accounting';
import { addUnexplainedTransactions, createClosedJanuary, openReport } from '../support/closed-months';
import {
  captureExtremeContent,
  captureLongList,
  captureQueryStates,
  captureSubmission,
  captureWithText,
  test,
} from '../support/screenshots';

const STRIPE = /^Stripe/;

/** `path` names the buttons that lead from the tab, which `openScreen` opens, to the screen. */
const SCREENS = {
  BalanceSheet: {
    openScreen: openReport,
    path: [/^Balance sheet/],
    endpoint: endpoints.getBalanceSheet,
    expectedText: 'Total assets',
  },
  OwnerBalances: {
    openScreen: openReport,
    path: [/^Balance sheet/, /^Owed by owners/],
    endpoint: endpoints.listOwnerBalances,
    expectedText: 'On March 10, 2027',
  },
  IncomeStatement: {
    openScreen: openReport,
    path: [/^Income statement/],
    endpoint: endpoints.getIncomeStatement,
    expectedText: 'Total income',
  },
  ReportLines: {
    openScreen: openReport,
    path: [/^Income statement/, /^Total expenses/],
    endpoint: endpoints.listReportLines,
    expectedText: 'Ace Plumbing',
  },
  GeneralLedger: {
    openScreen: openReport,
    path: [/^General ledger/],
    endpoint: endpoints.getGeneralLedger,
    expectedText: 'Held by Stripe',
  },
  ProcessorActivity: {
    openScreen: openBank,
    path: [STRIPE],
    endpoint: endpoints.listProcessorTransactions,
    expectedText: / fee$/,
  },
  ProcessorTransaction: {
    openScreen: openBank,
    path: [STRIPE, /^Payment/],
    endpoint: endpoints.getProcessorTransaction,
    expectedText: 'After the fee',
  },
  ProcessorTransactionEditor: {
    openScreen: openBank,
    path: [STRIPE, /^Payout/, 'It went to another account'],
    endpoint: endpoints.getAccountingSetup,
    expectedText: 'Later payouts move too.',
    isForm: true,
  },
};

for (const [routeName, { openScreen, path, ...screen }] of Object.entries(SCREENS)) {
  const navigate = (page) => openScreen(page, ...path);

  test(`${routeName} while it loads`, ({ openApp, demo }) =>
    captureQueryStates({ openApp, account: demo.board, routeName, navigate, ...screen }));
}

test('reports with extreme content', async ({ openApp, server }) => {
  test.slow();
  const page = await openApp((await createClosedJanuary(server, EXTREME_CONTENT)).board);
  for (const [routeName, { openScreen, path, expectedText }] of Object.entries(SCREENS)) {
    await openScreen(page, ...path);
    await getText(page, expectedText).waitFor();
    await captureExtremeContent(page, routeName);
    await returnToTabs(page);
  }
});

test('ProcessorTransactionEditor from empty to saved', async ({ openApp, server }) => {
  const routeName = 'ProcessorTransactionEditor';
  const page = await openApp((await createClosedJanuary(server)).board);
  await openBank(page, /^1 Stripe item/, /^Not from this app/);
  await captureWithText(page, 'Stripe says', 'ProcessorTransaction', 'to-review');
  await tapButton(page, 'What was this for?');
  await tapButton(page, 'Save');
  await captureWithText(page, 'Choose a category.', routeName, 'invalid');
  await chooseCategory(page, 'Other income');
  await captureSubmission(
    page,
    routeName,
    endpoints.updateProcessorTransaction,
    'Save',
    'Change what it was',
  );
});

test('reports with no rows and with many', async ({ openApp, server }) => {
  test.slow();
  const community = await createCommunity(server);
  const numbers = range(1000, 1150).map(String);
  await community.board.call(endpoints.createUnits, {
    units: numbers.map((label) => ({ label, duesCents: 0 })),
  });
  await createBulkCharge(community, { dueDate: '2027-03-01' });
  await setUpAccounting(community, { startDate: '2027-02-01' });
  await addUnexplainedTransactions(
    community,
    numbers.map((number) => `Ticket ${number}`),
  );
  const page = await openApp(community.board);

  await openReport(page, /^Balance sheet/, /^Owed by owners/);
  await captureWithText(page, 'On March 10, 2027', 'OwnerBalances', 'many');
  await returnToTabs(page);
  await openReport(page, /^General ledger/, /^Other owner charges/);
  await captureLongList(page, 'ReportLines', /Unit 10[34]\d/);
  await tapBackButton(page);
  await openTab(page, 'This month');
  await tapButton(page, /^Reserves/);
  await captureWithText(page, 'No records on these dates.', 'ReportLines', 'empty');
  await tapBackButton(page);
  await openTab(page, 'Last year');
  await captureWithText(page, 'Nothing on these dates.', 'GeneralLedger', 'empty');
  await tapBackButton(page);
  await openBank(page, STRIPE);
  await openTab(page, 'Payouts');
  await captureWithText(page, 'No payouts yet.', 'ProcessorActivity', 'empty');
  await openTab(page, 'All');
  await captureLongList(page, 'ProcessorActivity', /Ticket 10[34]\d/);
});
