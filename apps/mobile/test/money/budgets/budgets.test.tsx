import { ALL_MONTHS, endpoints, getBudgetTotals } from '@hoa/contract';
import { screen } from '@testing-library/react-native';
import { formatSpread } from '../../../src/features/money/budgets/budget-text';
import { getBudgetValues } from '../../../src/features/money/budgets/budget-values';
import {
  buildPage,
  chooseOption,
  createDevice,
  ErrorResponse,
  fillField,
  flushPendingWork,
  launchApp,
  pressButtonAndFlush,
} from '../../support';
import { buildAccountingSetup, DUES_ID, INSURANCE_ID, LANDSCAPING_ID } from '../accounting-setup/builders';

const { glAccounts: CATEGORIES } = buildAccountingSetup();

function buildLine(glAccountId, amountCents) {
  return { ...CATEGORIES.find(({ id }) => id === glAccountId), glAccountId, amountCents, months: ALL_MONTHS };
}

/** Two homes pay $200 a month, which covers $4,800 of landscaping. */
function buildBudget(fields) {
  return {
    fiscalYear: 2028,
    startDate: '2028-01-01',
    endDate: '2028-12-31',
    status: 'draft',
    lines: [buildLine(LANDSCAPING_ID, 480000)],
    reserveContributionCents: 0,
    reserveContributionMonths: ALL_MONTHS,
    allocationMethod: 'equal',
    billedDuesCents: 480000,
    adoption: null,
    revision: 1,
    categories: CATEGORIES,
    history: { monthCount: 12, lines: [], reserveContributionCents: 0 },
    billingPeriodMonths: 1,
    effectiveDates: ['2028-01-01', '2028-02-01'],
    units: ['4B', '7A'].map((unitLabel) => ({ unitLabel, duesCents: 20000, assessmentShare: null })),
    ...fields,
  };
}

async function openBudgetScreen(routeName, budget = buildBudget(), params = {}) {
  const device = createDevice({ role: 'board', hasAccounting: true });
  device.server.setResponse(endpoints.getBudget, budget);
  device.server.setResponse(endpoints.saveBudget, budget);
  device.server.setResponse(endpoints.undoBudgetAdoption);
  await launchApp(device, routeName, { fiscalYear: 2028, ...params });
  await flushPendingWork();
  return device.server;
}

describe('the editor', () => {
  test("shows the homes' dues as an amount is typed", async () => {
    await openBudgetScreen('BudgetEditor');

    await fillField('Move to reserves', '240');

    expect(screen.getByText('2 homes: $210.00 a month, up 5%')).toBeVisible();
  });

  test('starts a budget without history at the present dues', async () => {
    await openBudgetScreen('BudgetEditor', buildBudget({ status: 'new', lines: [] }));

    expect(screen.getByRole('radio', { name: 'Stay the same' })).toBeChecked();
  });

  test('sums up all homes when their dues differ', async () => {
    const units = [
      { unitLabel: '4B', duesCents: 20000, assessmentShare: '40' },
      { unitLabel: '7A', duesCents: 20000, assessmentShare: '60' },
    ];
    await openBudgetScreen('BudgetEditor', buildBudget({ units, allocationMethod: 'share' }));

    await fillField('Move to reserves', '240');

    expect(screen.getByText('$168.00 to $252.00 a month, up 5% in all')).toBeVisible();
  });

  test("shows a year of the homes' rounded dues", async () => {
    await openBudgetScreen('BudgetEditor');

    await fillField('Move to reserves', '1');

    expect(screen.getByText('$4,801.20')).toBeVisible();
  });

  test('saves a percentage as the total of the dues, split like the present ones', async () => {
    const server = await openBudgetScreen('BudgetEditor');
    await chooseOption('Go up by %');
    await fillField('Percent increase', '2.5');

    await pressButtonAndFlush('Save draft');

    expect(server.getRequests(endpoints.saveBudget)).toMatchObject([
      {
        allocationMethod: 'dues',
        lines: [{ glAccountId: DUES_ID, amountCents: 492000 }, { amountCents: 480000 }],
      },
    ]);
  });

  test("keeps another board member's change to a different line", async () => {
    const server = await openBudgetScreen('BudgetEditor');
    await fillField('Landscaping', '5,000');
    const savedBudget = buildBudget({
      revision: 2,
      lines: [buildLine(INSURANCE_ID, 70000), buildLine(LANDSCAPING_ID, 480000)],
    });
    server.setResponse(endpoints.getBudget, savedBudget);
    server.setResponse(endpoints.saveBudget, ({ baseRevision }) =>
      baseRevision === 2 ? savedBudget : Promise.reject(new ErrorResponse(409, { code: 'edit_conflict' })),
    );

    await pressButtonAndFlush('Save draft');

    expect(server.getRequests(endpoints.saveBudget).at(-1).lines).toMatchObject([
      { glAccountId: INSURANCE_ID, amountCents: 70000 },
      { glAccountId: LANDSCAPING_ID, amountCents: 500000 },
    ]);
  });

  test.each([
    [480000, 'dues', { type: 'unchanged' }],
    [504000, 'dues', { type: 'increase', basisPoints: 500 }],
    [400000, 'dues', { type: 'total', totalCents: 400000 }],
    [480000, 'equal', { type: 'total', totalCents: 480000 }],
  ])('opens dues of %i cents, split by %s, as %o', (amountCents, allocationMethod, expectedRule) => {
    const budget = buildBudget({ allocationMethod, lines: [buildLine(DUES_ID, amountCents)] });

    expect(getBudgetValues(budget).dues).toEqual(expectedRule);
  });
});

test.each([
  [ALL_MONTHS, 'All year'],
  [[6], 'Jun'],
  [[1, 2, 3, 11, 12], 'Nov–Mar'],
  [[1, 4, 7, 10], '4 months'],
])('the months %j read as %s', (months, expectedText) => {
  expect(formatSpread(months)).toBe(expectedText);
});

test('a budget that is only recorded is adopted without an effective date', async () => {
  const server = await openBudgetScreen('AdoptBudget', buildBudget(), { budget: buildBudget() });
  const totals = {
    duesCents: 1,
    otherIncomeCents: 0,
    expenseCents: 1,
    reserveContributionCents: 0,
    leftOverCents: 0,
  };
  server.setResponse(endpoints.previewBudgetAdoption, { totals, dues: null, previewHash: 'hash-1' });
  server.setResponse(endpoints.adoptBudget, { id: 'adoption-1' });
  await chooseOption(/^Only record it/);
  await pressButtonAndFlush('Review the adoption');
  await screen.findByText('The year');

  await pressButtonAndFlush('Adopt the budget');

  const [{ effectiveDate, previewHash }] = server.getRequests(endpoints.adoptBudget);
  expect([effectiveDate, previewHash]).toEqual([undefined, 'hash-1']);
});

test('warns when a budget that is only recorded needs more than the present dues', async () => {
  const budget = buildBudget({ lines: [buildLine(LANDSCAPING_ID, 600000)], billedDuesCents: 600000 });
  const server = await openBudgetScreen('AdoptBudget', budget, { budget });
  const totals = getBudgetTotals(budget);
  server.setResponse(endpoints.previewBudgetAdoption, { totals, dues: null, previewHash: 'hash-1' });
  await chooseOption(/^Only record it/);

  await pressButtonAndFlush('Review the adoption');

  expect(await screen.findByText("Today's dues bring in $4,800 a year.")).toBeVisible();
});

test.each([
  ['scheduled', false, true],
  ['scheduled', true, false],
  ['applied', false, false],
])(
  'undoing an adoption with %s dues and shouldEdit=%s cancels them: %s',
  async (status, shouldEdit, shouldCancelDues) => {
    const duesChange = { id: 'change-1', status, effectiveDate: '2028-01-01' };
    const adoption = { id: 'adoption-1', adoptedOn: '2027-03-01', authorName: 'Grace Kim', duesChange };
    const server = await openBudgetScreen('UndoAdoption', buildBudget({ status: 'adopted', adoption }), {
      shouldEdit,
    });
    await fillField('Reason', 'The vote was postponed');

    await pressButtonAndFlush(/a draft$/);

    expect(server.getRequests(endpoints.undoBudgetAdoption)).toMatchObject([{ shouldCancelDues }]);
  },
);

describe('Where dues go', () => {
  async function openBreakdown(duesCents) {
    const device = createDevice({ role: 'resident', hasAccounting: true });
    const parts = ['Reserves', 'Landscaping', 'Insurance', 'Water', 'Snow', 'Postage'].map((label) => ({
      label,
      annualCents: 100000,
    }));
    const breakdown = {
      fiscalYear: 2027,
      parts,
      duesCents,
      unitCount: 1,
      billingPeriodMonths: 1,
      effectiveDate: null,
      spending: null,
    };
    device.server.setResponse(endpoints.getOwnerBudgets, { breakdown, adoptedBudgets: [] });
    device.server.setResponse(endpoints.listOwnerReports, buildPage([]));
    await launchApp(device, 'OwnerReports');
  }

  test("splits the owner's dues to the cent", async () => {
    await openBreakdown(20000);

    await pressButtonAndFlush(/^Everything else/);

    expect([screen.getAllByText('$33.34').length, screen.getAllByText('$33.33').length]).toEqual([2, 4]);
  });

  test("shows the budget's own total to someone without dues", async () => {
    await openBreakdown(0);

    expect(await screen.findByText('$6,000 a year')).toBeVisible();
  });
});
