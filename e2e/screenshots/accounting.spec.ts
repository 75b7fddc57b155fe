import { endpoints } from '@hoa/contract';
import { range } from 'es-toolkit';
import { createCommunity, getText, openFromTab, openTab, tapBackButton, tapButton, test } from '../support';
import {
  createBankActivity,
  createExpense,
  EXTREME_CONTENT,
  openBank,
  returnToTabs,
  setUpAccounting,
} from '../support/accounting';
import {
  captureExtremeContent,
  captureLongList,
  captureQueryStates,
  captureScrolledToText,
  captureWithText,
  interceptEndpoint,
} from '../support/screenshots';

const LONG_LIST_LENGTH = 55;

/** Each route with its endpoint, the buttons that lead to it from Bank, and a text in its data. */
const SCREENS = [
  ['BankAccount', endpoints.getRegister, [/^Operating/], 'Operating fund'],
  ['Expense', endpoints.getExpense, [/^Operating/, /^Ace Plumbing/], 'Split between'],
  ['Deposit', endpoints.getDeposit, [/^Operating/, /^Deposit/], 'Check 500'],
  ['BankTransfer', endpoints.getBankTransfer, [/^Operating/, /^Transfer/], 'Moved to Reserves'],
  ['OtherIncome', endpoints.getOtherIncome, [/^Operating/, /^Interest/], 'Void this income'],
  ['Expenses', endpoints.listExpenses, ['Expenses'], 'Split 2 ways'],
  ['Vendors', endpoints.listVendors, ['Vendors'], 'Last paid Mar 9'],
  ['Vendor', endpoints.listExpenses, ['Vendors', /Ace Plumbing/], 'Paid in 2027'],
  ['Categories', endpoints.getAccountingSetup, ['Categories'], 'Late fees'],
];

for (const [routeName, endpoint, buttonNames, expectedText] of SCREENS) {
  test(`${routeName} while it loads`, async ({ openApp, server }) => {
    const { board: account } = await createBankActivity(server);
    const navigate = (page) => openBank(page, ...buttonNames);
    await captureQueryStates({ openApp, account, routeName, endpoint, navigate, expectedText });
  });
}

test('Bank and its screens with extreme content', async ({ openApp, server }) => {
  test.slow();
  const page = await openApp((await createBankActivity(server, EXTREME_CONTENT)).board);
  await openBank(page);
  await getText(page, 'In the bank').waitFor();
  await captureExtremeContent(page, 'MoneyTab', 'bank');
  for (const [routeName, , buttonNames, expectedText] of SCREENS) {
    await openBank(page, ...buttonNames);
    await getText(page, expectedText).waitFor();
    await captureExtremeContent(page, routeName);
    await returnToTabs(page);
  }
});

test('the sections of MoneyTab, and the checks on Today', async ({ openApp, server }) => {
  const { board } = await createBankActivity(server);
  await board.call(endpoints.rebuildDailyReport);
  const page = await openApp(board);
  await captureScrolledToText(page, '2 checks to deposit', 'TodayTab', 'undeposited');
  await openTab(page, ['Money', 'Reports']);
  await captureWithText(page, 'Who owes', 'MoneyTab', 'reports');
  await openTab(page, 'Dues');
  await captureWithText(page, 'Marcus Lee', 'MoneyTab', 'dues');
  await openBank(page);
  await captureWithText(page, 'In the bank', 'MoneyTab', 'bank');
  await tapButton(page, 'Add to the books');
  await captureWithText(page, 'Record a transfer', 'MoneyTab', 'bank-menu');
});

test('Bank while it loads, and when it fails', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await interceptEndpoint(page, endpoints.getBankOverview, 500);
  await openBank(page);
  await captureWithText(page, "Couldn't load", 'MoneyTab', 'bank-error');
  await interceptEndpoint(page, endpoints.getBankOverview, 'pending');
  await tapButton(page, 'Retry');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureWithText(page, 'Money', 'MoneyTab', 'bank-loading');
});

test('the lists without records', async ({ openApp, server }) => {
  const { community } = await setUpAccounting(await createCommunity(server));
  await community.board.call(endpoints.createBankAccount, { name: 'Roof CD', fund: 'reserve', type: 'cd' });
  const page = await openApp(community.board);
  for (const [routeName, buttonName, expectedText] of [
    ['BankAccount', /^Roof CD/, 'No money has moved yet.'],
    ['Expenses', 'Expenses', 'No expenses yet.'],
    ['Vendors', 'Vendors', 'No vendors yet.'],
  ]) {
    await openBank(page, buttonName);
    await captureWithText(page, expectedText, routeName, 'empty');
    await tapBackButton(page);
  }
});

test('the lists when they are long, and when nothing matches', async ({ openApp, server }) => {
  const accounting = await setUpAccounting(await createCommunity(server));
  for (const number of range(1, LONG_LIST_LENGTH + 1)) {
    await createExpense(accounting, { payeeName: `Handyman ${number}`, amountCents: 4200 + number });
  }
  const page = await openApp(accounting.community.board);
  await openBank(page, /^Operating/);
  await captureLongList(page, 'BankAccount', /^Handyman 1$/);
  for (const [routeName, lastText] of [
    ['Expenses', /^Handyman 1$/],
    ['Vendors', /^Handyman 55$/],
  ]) {
    await tapBackButton(page);
    await tapButton(page, routeName);
    await captureLongList(page, routeName, lastText);
    await page.getByRole('searchbox').fill('zebra');
    await captureWithText(page, 'Nothing matches', routeName, 'no-match');
  }
});

test('accounting in the ledger', async ({ openApp, server }) => {
  const page = await openApp((await createBankActivity(server)).board);
  await openFromTab(page, 'Money', /^7A/, 'Add charge');
  await captureScrolledToText(page, 'your books go by', 'AddCharge', 'category');
  await tapButton(page, 'Cancel');
  await tapButton(page, /^Payment.*501/);
  await captureWithText(page, 'Deposited', 'LedgerEntry', 'deposited');
  await tapButton(page, 'The check was returned');
  await captureScrolledToText(page, 'Date at the bank', 'ReversePayment', 'accounting');
});
