import { endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import { createPdfFile } from '../../apps/server/dev/sample-files';
import { chooseOption, fillFields, getText, openTab, tapBackButton, tapButton, test } from '../support';
import { EXTREME_CONTENT, openBank, returnToTabs } from '../support/accounting';
import {
  chooseBankFile,
  createImportedMonth,
  createUnimportedMonth,
  importBankLines,
} from '../support/bank-files';
import {
  captureExtremeContent,
  captureLongList,
  captureQueryStates,
  captureScrolledToText,
  captureSubmission,
  captureSubmitting,
  captureWithText,
} from '../support/screenshots';

const OPERATING = /^Operating/;
const IMPORT = /^Import the bank's file/;
const REVIEW = /lines to review/;
const RECONCILIATIONS = /^Reconciliations/;

/** `path` leads from the Bank section to the screen. */
const SCREENS = {
  BankReview: { path: [REVIEW], endpoint: endpoints.getBankReview, expectedText: '3 left to review' },
  BankLines: {
    path: [REVIEW, 'See them'],
    endpoint: endpoints.listBankTransactions,
    expectedText: 'MOBILE DEPOSIT',
  },
  BankLineEditor: {
    path: [REVIEW, /^Change GREENLINE/],
    endpoint: endpoints.getMatchCandidates,
    expectedText: 'Paid to',
    isForm: true,
  },
  Reconciliations: {
    path: [OPERATING, RECONCILIATIONS],
    endpoint: endpoints.listReconciliations,
    expectedText: 'Grace Kim',
  },
  Reconciliation: {
    path: [OPERATING, RECONCILIATIONS, /^Jan 31/],
    endpoint: endpoints.getReconciliation,
    expectedText: 'Matches your records',
  },
  Reconcile: {
    path: [OPERATING, RECONCILIATIONS, 'Check the balance'],
    endpoint: endpoints.getReconciliationProposal,
    expectedText: 'Ending balance',
    isForm: true,
  },
};

for (const [routeName, { path, ...screen }] of Object.entries(SCREENS)) {
  test(`${routeName} while it loads`, async ({ openApp, server }) => {
    const { board: account } = await createImportedMonth(server);
    await captureQueryStates({
      openApp,
      account,
      routeName,
      navigate: (page) => openBank(page, ...path),
      ...screen,
    });
  });
}

test("a month from the bank's file to its reconciliation", async ({ openApp, server }) => {
  test.slow();
  const { board, file } = await createUnimportedMonth(server);
  const page = await openApp(board);
  await openBank(page, OPERATING, IMPORT);
  await captureWithText(page, 'Cover the whole month', 'BankImport');
  await chooseBankFile(page, file);
  await captureWithText(page, 'CHECK 1045', 'BankImport', 'preview');
  await captureSubmission(page, 'BankImport', endpoints.importBankFile, 'Import 6 lines', '3 left to review');

  await captureSubmitting(page, 'BankReview', endpoints.acceptBankSuggestions, 'Accept 2 suggestions');
  await page.unrouteAll();
  await getText(page, '1 left to review').waitFor();
  await tapButton(page, /^What was this for/);
  await tapButton(page, 'Save');
  await captureWithText(page, 'Enter who was paid.', 'BankLineEditor', 'invalid');
  await tapButton(page, /^Ace Plumbing/);
  await captureSubmission(
    page,
    'BankLineEditor',
    endpoints.resolveBankTransaction,
    'Save',
    'That line is done.',
  );
  await captureWithText(page, 'All 6 lines are done.', 'BankReview', 'success');

  await tapButton(page, 'Check the balance');
  await captureWithText(page, 'Your records match the bank', 'Reconcile', 'prefilled');
  await captureSubmission(
    page,
    'Reconcile',
    endpoints.createReconciliation,
    'Finish',
    'Operating matches the bank',
  );
});

test('BankImport with a file that needs attention', async ({ openApp, server }) => {
  const { board } = await createImportedMonth(server);
  const page = await openApp(board);
  const rows = [
    'Account,Date,Description,Value',
    '7730,2/22/2027,CHECK 1047,-412.60',
    '7730,3/1/2027,INTEREST,41.67',
    '',
  ];
  await openBank(page, OPERATING, IMPORT);
  await chooseBankFile(page, new File([rows.join('\n')], 'March.csv'));
  await captureWithText(page, 'Nothing was imported.', 'BankImport', 'invalid');
  await tapButton(page, 'Choose the columns');
  await tapButton(page, /^Value/);
  await captureWithText(page, 'What is in this column?', 'BankImport', 'columns');
  await chooseOption(page, 'Amount');
  await tapButton(page, 'Continue');
  await captureWithText(page, 'which is Reserves', 'BankImport', 'duplicates');
});

test('BankLineEditor for money in and for a match', async ({ openApp, server }) => {
  const page = await openApp((await createImportedMonth(server)).board);
  await openBank(page, REVIEW, /^Change ZELLE/);
  await captureWithText(page, /^Unit 4B/, 'BankLineEditor', 'money-in');
  await tapButton(page, 'Cancel');
  await tapButton(page, /^What was this for/);
  await chooseOption(page, 'Already recorded');
  await page.getByRole('checkbox', { name: /^Ace Plumbing/ }).click();
  await captureWithText(page, 'That makes $325.00', 'BankLineEditor', 'match');
});

test('Reconcile for savings without a file', async ({ openApp, server }) => {
  const page = await openApp((await createUnimportedMonth(server)).board);
  await openBank(page, /^Reserves/, RECONCILIATIONS);
  await captureWithText(page, 'Not reconciled yet.', 'Reconciliations', 'empty');
  await tapButton(page, 'Check the balance');
  await captureWithText(page, 'No statement this month?', 'Reconcile', 'unchanged');
  await tapButton(page, 'Nothing changed');
  await getText(page, /^Unchanged/).waitFor();
  await tapButton(page, 'Check the balance');
  await getText(page, 'On the statement').waitFor();
  await tapButton(page, 'Finish');
  await captureWithText(page, 'Enter an amount, like 200.00.', 'Reconcile', 'invalid');
  await fillFields(page, { 'Ending balance': '119,912.25' });
  await captureScrolledToText(page, 'is that amount', 'Reconcile', 'difference');
});

test('ReconciliationEditor from empty to saved', async ({ openApp, server }) => {
  const page = await openApp((await createUnimportedMonth(server)).board);
  await openBank(page, ...SCREENS.Reconciliation.path, 'Attach the statement');
  await chooseBankFile(page, new File([createPdfFile(86_016)], 'January statement.pdf'));
  await captureWithText(page, 'January statement.pdf', 'ReconciliationEditor');
  await captureSubmission(
    page,
    'ReconciliationEditor',
    endpoints.updateReconciliation,
    'Save statement',
    'Change the statement',
  );
});

test('BankReview and BankLines without lines', async ({ openApp, server }) => {
  const page = await openApp((await createUnimportedMonth(server)).board);
  await openBank(page, OPERATING, /^Lines from the bank/, 'Bank files', 'See finished lines');
  await openTab(page, 'Left out');
  await captureWithText(page, 'Nothing is left out.', 'BankLines', 'empty');
  await tapBackButton(page);
  await captureWithText(page, 'Nothing to review.', 'BankReview', 'empty');
});

test('BankLines with several pages', async ({ openApp, server }) => {
  const { board, accounting } = await createUnimportedMonth(server);
  await importBankLines(
    accounting,
    range(60).map((index) => ({ amountCents: -100 - index, description: `TEST DEBIT ${index}` })),
  );
  const { transactions } = await board.call(endpoints.getBankReview, {
    bankAccountId: accounting.operatingId,
  });
  for (const { id: bankTransactionId } of transactions) {
    await board.call(endpoints.excludeBankTransaction, { bankTransactionId });
  }
  const page = await openApp(board);
  await openBank(page, OPERATING, /^Lines from the bank/, 'See them');
  await openTab(page, 'Left out');
  await captureLongList(page, 'BankLines', 'TEST DEBIT 0');
});

test('the bank file screens with extreme content', async ({ openApp, server }) => {
  test.slow();
  const { board, file } = await createImportedMonth(server, EXTREME_CONTENT);
  const page = await openApp(board);
  const editor = {
    path: [...SCREENS.Reconciliation.path, 'Attach the statement'],
    expectedText: 'Statement of',
  };
  for (const [routeName, { path, expectedText }] of Object.entries({
    ...SCREENS,
    ReconciliationEditor: editor,
  })) {
    await openBank(page, ...path);
    await getText(page, expectedText).waitFor();
    await captureExtremeContent(page, routeName);
    await returnToTabs(page);
  }
  await openBank(page, OPERATING, IMPORT);
  await chooseBankFile(page, file);
  await getText(page, 'Money out').waitFor();
  await captureExtremeContent(page, 'BankImport');
});
