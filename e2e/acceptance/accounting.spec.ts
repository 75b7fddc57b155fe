import { endpoints } from '@hoa/contract';
import { createExampleCommunity, EXAMPLE_BANK_FILES } from '../../apps/server/dev/worked-example';
import {
  chooseOption,
  expect,
  fillFields,
  getLedger,
  getText,
  openTab,
  pickDateTime,
  tapBackButton,
  tapButton,
  test,
} from '../support';
import { chooseCategory, openBank } from '../support/accounting';
import { chooseBankFile, createBankCsvFile, createUnimportedMonth } from '../support/bank-files';
import { closeOpenMonth, openReport } from '../support/closed-months';

const MAX_TAP_COUNT = 20;
const MENU = 'Add to the books';

async function tapButtons(page, ...names) {
  for (const name of names) {
    await tapButton(page, name);
  }
}

async function expectFigures(page, amountsByLabel) {
  for (const [label, amount] of Object.entries(amountsByLabel)) {
    await expect(getText(page, label + amount)).toBeVisible();
  }
}

async function addExpense(page, { paidOn, categoryName, bankAccountName = 'Operating', ...values }) {
  await tapButtons(page, MENU, 'Add an expense');
  await fillFields(page, values);
  await chooseCategory(page, categoryName);
  await pickDateTime(page, 'Date paid', paidOn);
  await chooseOption(page, bankAccountName);
  await tapButton(page, 'Save expense');
}

/** Sets up the books, and types the expenses and the transfer. The bank's files bring the deposit and the interest. */
async function enterMarch(page) {
  await openBank(page, 'Set up accounting');
  await page.getByLabel('Balance on Feb 28, 2027').first().fill('10,000');
  await page.getByLabel('Balance on Feb 28, 2027').last().fill('50,000');
  await tapButton(page, 'Next');
  await getText(page, 'Not on the statement yet').waitFor();
  await tapButtons(page, 'Next', 'Start the books', 'Done');
  for (const expense of [
    {
      'Paid to': 'GreenLine Lawn',
      Amount: '180',
      'Check number': '1041',
      categoryName: 'Landscaping',
      paidOn: '2027-03-10',
    },
    {
      'Paid to': 'Summit Roofing',
      Amount: '1,000',
      categoryName: 'Major repairs',
      paidOn: '2027-03-22',
      bankAccountName: 'Reserves',
    },
    {
      'Paid to': 'Buckeye Mutual',
      Amount: '90',
      'Check number': '1042',
      categoryName: 'Insurance',
      paidOn: '2027-03-28',
    },
  ]) {
    await addExpense(page, expense);
  }
  await tapButtons(page, MENU, 'Record a transfer');
  await fillFields(page, { Amount: '150' });
  await pickDateTime(page, 'Date', '2027-03-15');
  await tapButton(page, 'Save transfer');
  await getText(page, 'Saved $150.00').waitFor();
  await page.close();
}

async function importNextFile(page, file) {
  await tapButton(page, "Import the bank's file");
  await chooseBankFile(page, file);
  await tapButtons(page, /^Import \d+ lines/, /^Accept \d+ suggestion/);
}

async function finishBankAccount(page, progressText) {
  await tapButtons(page, 'Check the balance', 'Finish');
  await getText(page, progressText).waitFor();
}

test('the worked example closes to the cent, and a later waiver changes only April', async ({
  server,
  openApp,
}) => {
  test.slow();
  const { board, unitC } = await createExampleCommunity(server);
  server.context.clock.runFrom('2027-03-31T17:00:00.000Z');
  await enterMarch(await openApp(board));
  server.context.clock.runFrom('2027-04-03T17:00:00.000Z');
  const page = await openApp(board);

  await openBank(page, /^Close March/);
  for (const [index, text] of Object.values(EXAMPLE_BANK_FILES).entries()) {
    await importNextFile(page, new File([text], 'march.csv'));
    await finishBankAccount(page, `${index + 1} of 2 accounts done`);
  }
  await tapButton(page, 'Close March');
  await getText(page, 'March matches the bank').waitFor();
  const lateFee = (await getLedger(unitC)).items.find(({ type }) => type === 'late_fee');
  await board.call(endpoints.voidLedgerEntry, { entryId: lateFee.id, reason: 'First time' });

  await expectFigures(page, {
    Income: '$625.00',
    Spent: '$276.10',
    'Moved to reserves': '$150.00',
    Earned: '$41.67',
    'Paid from reserves': '$1,000.00',
  });
  await tapButton(page, 'Done');
  await openReport(page, /^Balance sheet/);
  await openTab(page, 'Last month');
  await openTab(page, 'Operating');
  await expectFigures(page, {
    Operating: '$10,173.90',
    'Owed by owners': '$375.00',
    'Prepaid by owners': '$200.00',
    'Assets less liabilities': '$10,348.90',
  });
  await openTab(page, 'Reserve');
  await expectFigures(page, { 'Assets less liabilities': '$49,191.67' });
  await tapBackButton(page);
  await tapButton(page, /^Income statement/);
  await openTab(page, 'This month');
  await expectFigures(page, { 'Late fees': '−$25.00' });
});

test('an ordinary month with two accounts closes within 20 taps of launch', async ({ server, openApp }) => {
  const { board, accounting, file } = await createUnimportedMonth(server);
  await closeOpenMonth(accounting);
  await board.call(endpoints.rebuildDailyReport);
  const reserveLines = [
    { postedOn: '2027-02-15', amountCents: 150000, description: 'TRANSFER FROM 4821' },
    { postedOn: '2027-02-28', amountCents: 29640, description: 'INTEREST PAYMENT' },
  ];
  const page = await openApp(board);
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate(() => addEventListener('pointerdown', () => globalThis.countTap(), { capture: true }));

  await tapButton(page, /^Close February/);
  await importNextFile(page, file);
  await getText(page, '1 left to review').waitFor();
  await tapButtons(page, /^What was this for/, /^Ace Plumbing/, 'Save');
  await finishBankAccount(page, '1 of 2 accounts done');
  await importNextFile(page, createBankCsvFile(reserveLines, 11841225));
  await finishBankAccount(page, '2 of 2 accounts done');
  await tapButton(page, 'Close February');

  await expect(getText(page, 'February matches the bank')).toBeVisible();
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
