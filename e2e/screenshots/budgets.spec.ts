import { endpoints } from '@hoa/contract';
import { adoptBudget, saveBudget } from '../../apps/server/dev/budget-factories';
import {
  chooseOption,
  createCommunity,
  createResident,
  createSpecialAssessment,
  createUnit,
  fillFields,
  getText,
  openFromTab,
  tapBackButton,
  tapButton,
} from '../support';
import {
  createBankActivity,
  createBankTransfer,
  EXTREME_CONTENT,
  setUpAccounting,
} from '../support/accounting';
import { closeOpenMonth, openReport } from '../support/closed-months';
import {
  captureExtremeContent,
  captureQueryStates,
  captureScrolledToText,
  captureSubmission,
  captureSubmitStates,
  captureWithText,
  test,
} from '../support/screenshots';

const openBudget = (page, ...buttonNames) => openFromTab(page, ['Money', 'Budget'], ...buttonNames);
const openWhereDuesGo = (page) => openFromTab(page, 'More', /^Where dues go/);

/** Three units with `shares`, and accounting from March. */
async function createCondominium(server, shares = ['45', '30', '25']) {
  const community = await createCommunity(server);
  const units = [];
  for (const [index, assessmentShare] of shares.entries()) {
    units.push(await createUnit(community, { label: `${index + 1}A`, assessmentShare }));
  }
  return {
    board: community.board,
    owner: await createResident(units[0]),
    accounting: await setUpAccounting(community),
  };
}

for (const { buttonNames, ...options } of [
  { routeName: 'Budget', buttonNames: [/^2027 budget/], expectedText: 'Recorded by' },
  {
    routeName: 'BudgetEditor',
    buttonNames: [/^Start the 2028/],
    expectedText: 'These amounts',
    isForm: true,
  },
  {
    routeName: 'UndoAdoption',
    buttonNames: ['Edit budget'],
    expectedText: 'It becomes a draft',
    isForm: true,
  },
  {
    routeName: 'FiscalYear',
    endpoint: endpoints.getCommunity,
    buttonNames: [/^Fiscal year/],
    expectedText: 'The year starts in',
    isForm: true,
  },
]) {
  test(options.routeName, ({ openApp, demo }) =>
    captureQueryStates({
      openApp,
      account: demo.board,
      endpoint: endpoints.getBudget,
      navigate: (page) => openBudget(page, ...buttonNames),
      ...options,
    }),
  );
}

test('YearEnd', ({ openApp, demo }) =>
  captureQueryStates({
    openApp,
    account: demo.board,
    routeName: 'YearEnd',
    endpoint: endpoints.getYearEndReport,
    navigate: (page) => openReport(page, /^Year end/),
    expectedText: 'Estimated tax',
  }));

test('budget against actual', async ({ openApp, demo }) => {
  const page = await openApp(demo.board);
  await openBudget(page);
  await captureWithText(page, 'Spent this year', 'MoneyTab', 'budget');
  await captureScrolledToText(page, 'Outside the budget', 'MoneyTab', 'budget-reserves');
  await tapButton(page, 'Choose the dates');
  await tapButton(page, 'All of 2026');
  await captureWithText(page, 'Spent in 2026', 'MoneyTab', 'budget-last-year');
});

test('the Budget section without accounting', async ({ openApp, server }) => {
  const page = await openApp((await createCommunity(server)).board);
  await openBudget(page);
  await captureWithText(page, 'A budget starts with your books.', 'MoneyTab', 'budget-no-accounting');
  await tapButton(page, /^Fiscal year/);
  await chooseOption(page, 'Jul');
  await captureSubmission(
    page,
    'FiscalYear',
    endpoints.updateCommunity,
    'Save fiscal year',
    'Fiscal year saved.',
  );
});

test('a first budget from empty to saved', async ({ openApp, server }) => {
  test.slow();
  const { board, accounting } = await createCondominium(server);
  const page = await openApp(board);
  await openBudget(page);
  await captureWithText(page, 'No budget for 2027 yet.', 'MoneyTab', 'budget-empty');
  await tapButton(page, 'Start the 2027 budget');
  await captureWithText(page, 'Enter each amount', 'BudgetEditor', 'empty');
  await tapButton(page, 'Add spending');
  await fillFields(page, { 'Find or add a category': 'Pest control' });
  await tapButton(page, 'Add “Pest control”');
  await fillFields(page, { 'Pest control': '6.000.00', 'Move to reserves': '1,800' });
  await tapButton(page, /^Months of Pest control/);
  for (const name of ['May', 'Jun', 'Jul']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await tapButton(page, 'Save draft');
  await captureWithText(page, 'Enter an amount, like', 'BudgetEditor', 'invalid');
  await fillFields(page, { 'Pest control': '6,000' });
  await captureSubmitStates(page, 'BudgetEditor', endpoints.saveBudget, 'Save draft');
  await saveBudget(accounting, { amounts: { Insurance: 60000 } });
  await page.unrouteAll();
  await captureWithText(page, 'Someone else changed this too', 'BudgetEditor', 'conflict');
  await chooseOption(page, /Your change/);
  await tapButton(page, 'Save draft');
  await captureWithText(page, 'Pest control · May–Jul', 'BudgetEditor', 'success');
});

test('a draft from adopted to undone', async ({ openApp, server }) => {
  test.slow();
  const { board, owner, accounting } = await createCondominium(server);
  await saveBudget(accounting, { amounts: { Landscaping: 240000, Insurance: 420000 } });
  const page = await openApp(board);
  await openBudget(page, 'Review');
  await captureWithText(page, 'Dues, if you adopt it', 'Budget', 'draft');
  await tapButton(page, 'Adopt');
  await captureWithText(page, 'The board voted on', 'AdoptBudget');
  await tapButton(page, 'Review the adoption');
  await captureWithText(page, 'The letter', 'AdoptBudget', 'review');
  await tapButton(page, 'Read it');
  await captureScrolledToText(page, 'Where dues go', 'AdoptBudget', 'letter');
  await captureSubmission(
    page,
    'AdoptBudget',
    endpoints.adoptBudget,
    'Adopt and tell owners',
    'Its dues start',
  );

  const ownerPage = await openApp(owner);
  await openWhereDuesGo(ownerPage);
  await captureWithText(ownerPage, 'Your dues from Apr 1', 'OwnerReports', 'budget-only');

  await tapButton(page, 'Undo the adoption');
  await tapButton(page, 'Make it a draft');
  await captureWithText(page, 'Give a reason.', 'UndoAdoption', 'invalid');
  await fillFields(page, { Reason: 'The vote was postponed' });
  await captureSubmission(
    page,
    'UndoAdoption',
    endpoints.undoBudgetAdoption,
    'Make it a draft',
    'Dues, if you adopt it',
  );
});

test('a draft that cannot be adopted, and is then deleted', async ({ openApp, server }) => {
  const { board, accounting } = await createCondominium(server, ['45', '30', null]);
  await saveBudget(accounting);
  const page = await openApp(board);
  await openBudget(page, 'Review', 'Adopt', 'Review the adoption');
  await captureWithText(page, 'Unit 3A has no share.', 'AdoptBudget', 'refused');
  await board.call(endpoints.deleteBudget, { fiscalYear: 2027 });
  await tapButton(page, 'Cancel');
  await captureWithText(page, 'No budget for 2027 yet.', 'Budget', 'empty');
});

async function createExtremeBudget(server) {
  const { community, board, accounting } = await createBankActivity(server, EXTREME_CONTENT);
  const { reserveId: fromBankAccountId, operatingId: toBankAccountId, getCategoryId } = accounting;
  await createBankTransfer(accounting, {
    fromBankAccountId,
    toBankAccountId,
    transferredOn: '2027-02-10',
    amountCents: 12345678,
  });
  await createSpecialAssessment(community, {
    totalCents: 12345678,
    dueDates: ['2027-03-20'],
    isForReserves: true,
  });
  const amounts = {
    Landscaping: 123456789,
    Insurance: { amountCents: 12345678, months: [11, 12, 1] },
    Interest: 123456,
  };
  for (const fiscalYear of ['2027', '2028']) {
    await saveBudget(accounting, { fiscalYear, amounts, reserveContributionCents: 98765432 });
  }
  await adoptBudget(accounting);
  await board.call(endpoints.updateGlAccount, {
    glAccountId: getCategoryId('Landscaping'),
    name: `Landscaping${EXTREME_CONTENT.nameSuffix}`,
  });
  await closeOpenMonth(accounting);
  return {
    board,
    owner: await createResident(await createUnit(community, { label: '9D', duesCents: 12345678 })),
  };
}

test('budgets with extreme content', async ({ openApp, server }) => {
  test.slow();
  const { board, owner } = await createExtremeBudget(server);
  const page = await openApp(board);
  async function captureAfterTap(buttonName, expectedText, routeName, variant) {
    await tapButton(page, buttonName);
    await getText(page, expectedText).waitFor();
    await captureExtremeContent(page, routeName, variant);
  }

  await openReport(page);
  await captureAfterTap(/^Year end/, 'Estimated tax', 'YearEnd');
  await tapBackButton(page);
  await openBudget(page, 'Choose the dates');
  await captureAfterTap('Through March', 'still to move', 'MoneyTab', 'budget');
  await captureAfterTap(/^Fiscal year/, 'The year starts in', 'FiscalYear');
  await tapButton(page, 'Cancel');
  await captureAfterTap('Edit budget', 'It becomes a draft', 'UndoAdoption');
  await tapButton(page, 'Cancel');
  await captureAfterTap(/^2028 budget/, 'Dues, if you adopt it', 'Budget');
  await captureAfterTap('Edit', 'Dues should', 'BudgetEditor');
  await tapButton(page, 'Cancel');
  await captureAfterTap('Adopt', 'The board voted on', 'AdoptBudget');
  await captureAfterTap('Review the adoption', 'The letter', 'AdoptBudget', 'review');

  const ownerPage = await openApp(owner);
  await openWhereDuesGo(ownerPage);
  await getText(ownerPage, 'Your dues').waitFor();
  await captureExtremeContent(ownerPage, 'OwnerReports', 'budget');
});
