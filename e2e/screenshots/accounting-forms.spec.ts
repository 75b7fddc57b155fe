import { endpoints } from '@hoa/contract';
import { createCommunity, fillFields, getButton, openFromTab, tapButton, test } from '../support';
import {
  chooseCategory,
  createBankActivity,
  createLedgerActivity,
  EXTREME_CONTENT,
  openBank,
  returnToTabs,
  setUpAccounting,
} from '../support/accounting';
import {
  captureExtremeContent,
  captureQueryStates,
  captureScreen,
  captureScrolledToText,
  captureSubmission,
  captureWithText,
} from '../support/screenshots';

const MENU = 'Add to the books';
const AMOUNT_MESSAGE = 'Enter an amount, like 200.00.';

/** `invalidValues` are typed before the submission that shows `invalidText`, and `values` after it. */
const FORMS = {
  ExpenseEditor: {
    navigate: (page) => openBank(page, MENU, 'Add an expense'),
    query: [endpoints.getAccountingSetup, 'GreenLine Lawn'],
    submit: [endpoints.createExpense, 'Save expense'],
    invalidText: 'Enter who was paid.',
    values: { 'Paid to': 'Brightway Insurance', Amount: '900' },
    categoryName: 'Insurance',
    successText: 'Saved $900.00',
  },
  OtherIncomeEditor: {
    navigate: (page) => openBank(page, MENU, 'Add other income'),
    query: [endpoints.getAccountingSetup, 'It went into'],
    submit: [endpoints.createOtherIncome, 'Save income'],
    invalidText: AMOUNT_MESSAGE,
    values: { Amount: '41.67' },
    categoryName: 'Interest',
    successText: 'Saved $41.67',
  },
  BankTransferEditor: {
    navigate: (page) => openBank(page, MENU, 'Record a transfer'),
    query: [endpoints.getAccountingSetup, 'This only records it.'],
    submit: [endpoints.createBankTransfer, 'Save transfer'],
    invalidText: AMOUNT_MESSAGE,
    values: { Amount: '1,500' },
    successText: 'Saved $1,500.00',
  },
  DepositEditor: {
    navigate: (page) => openBank(page, /^2 checks to deposit/),
    query: [endpoints.listUndepositedPayments, 'On the deposit slip'],
    submit: [endpoints.createDeposit, 'Save deposit'],
    successText: /^Saved a .* deposit/,
  },
  VoidBankRecord: {
    navigate: (page) => openBank(page, /^Operating/, /^Ace Plumbing/, 'Void this expense'),
    submit: [endpoints.voidExpense, 'Void expense'],
    invalidText: 'Give a reason.',
    values: { Reason: 'Entered twice' },
    successText: 'Voided by Grace Kim',
  },
  BankAccountEditor: {
    navigate: (page) => openBank(page, MENU, 'Add a bank account'),
    submit: [endpoints.createBankAccount, 'Save account'],
    invalidText: 'Enter a name.',
    values: { Name: 'Roof CD' },
    successText: 'Account saved.',
  },
  CategoryEditor: {
    navigate: (page) => openBank(page, 'Categories', 'Add a category'),
    submit: [endpoints.createGlAccount, 'Save category'],
    invalidText: 'Enter a name.',
    values: { Name: 'Pest control' },
    successText: 'Category saved.',
  },
  VendorEditor: {
    navigate: (page) => openBank(page, 'Vendors', 'Add a vendor'),
    submit: [endpoints.createVendor, 'Save vendor'],
    invalidText: 'Enter a name.',
    values: { Name: 'Brightway Insurance' },
    successText: 'Vendor saved.',
  },
  StartingBalances: {
    navigate: (page) => openBank(page, 'Starting balances'),
    query: [endpoints.getAccountingSetup, 'In the bank on'],
    submit: [endpoints.updateAccountingSetup, 'Save balances'],
    invalidValues: { Reserves: '' },
    invalidText: AMOUNT_MESSAGE,
    values: { Reserves: '118,400' },
    successText: 'Starting balances saved.',
  },
  PriorTotals: {
    navigate: (page) => openBank(page, 'Starting balances', /^Totals so far/),
    submit: [endpoints.updateAccountingSetup, 'Save totals'],
    invalidValues: { Dues: 'a lot' },
    invalidText: AMOUNT_MESSAGE,
    values: { Dues: '19,200' },
    successText: 'Totals saved.',
  },
  EntryAccountingEditor: {
    navigate: (page) =>
      openFromTab(page, ['Money', 'Dues'], /^7A/, /^Clubhouse rental/, /^Other owner charges/),
    submit: [endpoints.updateEntryAccounting, 'Save'],
    successText: 'Your books are updated.',
  },
};

for (const [routeName, form] of Object.entries(FORMS)) {
  const { navigate, query, submit, invalidValues = {}, invalidText, values = {}, categoryName } = form;
  const [, submitLabel] = submit;

  test(`${routeName} from empty to saved`, async ({ openApp, server }) => {
    const page = await openApp((await createBankActivity(server)).board);
    await navigate(page);
    await getButton(page, submitLabel).click({ trial: true });
    await captureScreen(page, routeName);
    if (invalidText !== undefined) {
      await fillFields(page, invalidValues);
      await tapButton(page, submitLabel);
      await captureWithText(page, invalidText, routeName, 'invalid');
    }
    await fillFields(page, values);
    if (categoryName !== undefined) {
      await chooseCategory(page, categoryName);
    }
    await captureSubmission(page, routeName, ...submit, form.successText);
  });

  if (query !== undefined) {
    test(`${routeName} while it loads`, async ({ openApp, server }) => {
      const { board: account } = await createBankActivity(server);
      const [endpoint, expectedText] = query;
      await captureQueryStates({
        openApp,
        account,
        routeName,
        endpoint,
        navigate,
        expectedText,
        isForm: true,
      });
    });
  }
}

test('the forms with extreme content', async ({ openApp, server }) => {
  test.slow();
  const page = await openApp((await createBankActivity(server, EXTREME_CONTENT)).board);
  for (const [routeName, { navigate, submit }] of Object.entries(FORMS)) {
    const [, submitLabel] = submit;
    await navigate(page);
    await getButton(page, submitLabel).click({ trial: true });
    await captureExtremeContent(page, routeName);
    await returnToTabs(page);
  }
});

test('ExpenseEditor with a split, a receipt and its pickers', async ({ openApp, server }) => {
  const page = await openApp((await createBankActivity(server)).board);
  await openBank(page, /^Operating/, /^Ace Plumbing/, 'Edit');
  await captureWithText(page, 'Part 2', 'ExpenseEditor', 'split');
  await tapButton(page, /^Request it paid for/);
  await captureScrolledToText(page, 'Receipt', 'ExpenseEditor', 'receipt');
  await tapButton(page, /^Category, Repairs/);
  await captureScrolledToText(page, 'Bank fees', 'ExpenseEditor', 'categories');
});

test('DepositEditor with nothing to deposit', async ({ openApp, server }) => {
  const { community } = await setUpAccounting(await createCommunity(server));
  const page = await openApp(community.board);
  await openBank(page, MENU, 'Record a deposit');
  await captureWithText(page, 'Nothing to deposit.', 'DepositEditor', 'empty');
});

/** Calls `captureStep` with the name of each step of set-up once that step is filled in. */
async function fillSetup(page, balance, captureStep) {
  for (const field of await page.getByLabel(/^Balance on/).all()) {
    await field.fill(balance);
  }
  await captureStep(undefined);
  await tapButton(page, 'Next');
  await page.getByRole('checkbox', { name: /Check 500/ }).click();
  await tapButton(page, 'Add a check');
  await fillFields(page, { 'Paid to': 'Ace Plumbing', Amount: '412.60', 'Check number': '1040' });
  await captureStep('checks');
  await tapButton(page, 'Next');
  await getButton(page, 'Start the books').waitFor();
  await captureStep('review');
}

test('AccountingSetup from empty to saved', async ({ openApp, server }) => {
  const page = await openApp((await createLedgerActivity(server)).board);
  await openBank(page);
  await captureWithText(page, 'Keep the books here', 'MoneyTab', 'bank-empty');
  await tapButton(page, 'Set up accounting');
  await captureWithText(page, 'Step 1 of 3', 'AccountingSetup');
  await tapButton(page, 'Next');
  await captureWithText(page, AMOUNT_MESSAGE, 'AccountingSetup', 'invalid');
  await fillSetup(page, '23,906.15', (stepName = 'accounts') =>
    captureScreen(page, 'AccountingSetup', stepName),
  );
  await captureSubmission(
    page,
    'AccountingSetup',
    endpoints.createAccountingSetup,
    'Start the books',
    'Your books are open',
  );
});

test('AccountingSetup with extreme content', async ({ openApp, server }) => {
  const page = await openApp((await createLedgerActivity(server, EXTREME_CONTENT)).board);
  await openBank(page, 'Set up accounting');
  await getButton(page, 'Next').waitFor();
  await fillSetup(page, '1,234,567.89', (stepName) =>
    captureExtremeContent(page, 'AccountingSetup', stepName),
  );
});
