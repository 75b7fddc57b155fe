import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  getBudgetToDateCents,
  getBudgetTotals,
  getFiscalYear,
  getFiscalYearRange,
  isOpeningYearClosed,
  proposeDues,
} from '../src';

const EXPENSE = { type: 'expense', role: null, amountCents: 10000 };
const DUES = { type: 'income', role: 'dues' };

function buildBudget(line, amountCents, allocationMethod) {
  return { lines: [{ ...line, amountCents }], reserveContributionCents: 0, allocationMethod };
}

function buildShareUnits(shares) {
  return shares.map((assessmentShare, index) => ({
    unitLabel: String(index),
    duesCents: 0,
    assessmentShare,
  }));
}

function buildUnits(duesAmounts) {
  return duesAmounts.map((duesCents, index) => ({
    unitLabel: String(index),
    duesCents,
    assessmentShare: null,
  }));
}

test.each([
  ['2027-06-30', 7, 2026],
  ['2027-07-01', 7, 2027],
  ['2027-12-31', 1, 2027],
])('%s is in the year that starts in month %i of %i', (date, startMonth, fiscalYear) => {
  expect(getFiscalYear(date, startMonth)).toBe(fiscalYear);
});

test.each([
  ['2027-03-01', null, 1, false],
  ['2027-03-01', '2027-11-30', 1, false],
  ['2027-03-01', '2027-12-31', 1, true],
  ['2027-03-01', '2027-06-30', 7, true],
  ['2027-01-01', '2027-01-31', 1, true],
])(
  'books from %s, closed through %s, with a year from month %i have a closed opening year: %s',
  (startDate, closedThrough, startMonth, isClosed) => {
    expect(isOpeningYearClosed({ startDate, closedThrough }, startMonth)).toBe(isClosed);
  },
);

test('a fiscal year can end on a leap day', () => {
  expect(getFiscalYearRange(2027, 3)).toEqual({ startDate: '2027-03-01', endDate: '2028-02-29' });
});

test("the fiscal year's first months take the leftover cents", () => {
  const july = { startDate: '2027-07-01', endDate: '2027-07-31' };

  expect(getBudgetToDateCents({ amountCents: 101, months: [1, 7] }, july)).toBe(51);
});

test.each([
  ['cover expenses and reserves', [], { duesCents: 13000, leftOverCents: 0 }],
  [
    'fall with other income',
    [{ role: 'interest', amountCents: 500 }],
    { duesCents: 12500, leftOverCents: 0 },
  ],
  ['rise with waivers', [{ role: 'waivers', amountCents: 500 }], { duesCents: 13500, leftOverCents: 0 }],
  ['are never negative', [{ role: null, amountCents: 14000 }], { duesCents: 0, leftOverCents: 1000 }],
  ['can be set too low', [{ role: 'dues', amountCents: 12000 }], { duesCents: 12000, leftOverCents: -1000 }],
])('dues %s', (_description, incomeLines, expectedTotals) => {
  const lines = [EXPENSE, ...incomeLines.map((line) => ({ ...line, type: 'income' }))];

  expect(getBudgetTotals({ lines, reserveContributionCents: 3000 })).toMatchObject(expectedTotals);
});

test.each([
  ['a total of dues to the nearest cent', DUES, 8333],
  ['dues that cover the budget up', EXPENSE, 8334],
])('an equal split rounds %s, alike for every unit', (_description, line, expectedCents) => {
  const payers = { units: buildUnits([0, 0, 0]), billingPeriodMonths: 3 };

  const { units } = proposeDues(payers, buildBudget(line, 100000, 'equal'));

  expect(units.map((unit) => unit.newDuesCents)).toEqual([expectedCents, expectedCents, expectedCents]);
});

test('shares that divide the budget exactly are not rounded up', () => {
  const payers = { units: buildShareUnits(['0.1', '0.2', '0.7']), billingPeriodMonths: 1 };

  const { billedDuesCents } = proposeDues(payers, buildBudget(EXPENSE, 360, 'share'));

  expect(billedDuesCents).toBe(360);
});

test('dues by any shares cover the budget, with at most a cent to spare from each bill', () => {
  const sharesArbitrary = fc.array(fc.integer({ min: 1, max: 10_000 }), { minLength: 1, maxLength: 50 });
  const property = fc.property(
    sharesArbitrary,
    fc.integer({ min: 1, max: 1e9 }),
    (basisPoints, annualCents) => {
      const units = buildShareUnits(basisPoints.map((value) => String(value / 100)));

      const { billedDuesCents } = proposeDues(
        { units, billingPeriodMonths: 1 },
        buildBudget(EXPENSE, annualCents, 'share'),
      );

      expect(billedDuesCents).toBeGreaterThanOrEqual(annualCents);
      expect(billedDuesCents).toBeLessThan(annualCents + 12 * units.length);
    },
  );
  fc.assert(property, { seed: 20270310 });
});

test('splitting the present total like the present dues changes no unit', () => {
  const duesArbitrary = fc.array(fc.integer({ min: 1, max: 99_999_999 }), {
    minLength: 1,
    maxLength: 200,
    size: 'max',
  });
  const property = fc.property(
    duesArbitrary,
    fc.constantFrom(1, 3, 6, 12),
    (duesAmounts, billingPeriodMonths) => {
      const annualCents = (duesAmounts.reduce((total, cents) => total + cents) * 12) / billingPeriodMonths;

      const { units } = proposeDues(
        { units: buildUnits(duesAmounts), billingPeriodMonths },
        buildBudget(DUES, annualCents, 'dues'),
      );

      expect(units.map((unit) => unit.newDuesCents)).toEqual(duesAmounts);
    },
  );
  fc.assert(property, { seed: 20270310 });
});
