import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  getBudgetToDateCents,
  getBudgetTotals,
  getFiscalYear,
  getFiscalYearRange,
  proposeDues,
} from '../src';

const EXPENSE = { type: 'expense', role: null, amountCents: 10000 };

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

test('an equal split gives every unit the same dues for a billing period', () => {
  const units = proposeDues({ units: buildUnits([0, 0, 0]), billingPeriodMonths: 3 }, 100000, 'equal');

  expect(units.map((unit) => unit.newDuesCents)).toEqual([8333, 8333, 8333]);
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

      const units = proposeDues({ units: buildUnits(duesAmounts), billingPeriodMonths }, annualCents, 'dues');

      expect(units.map((unit) => unit.newDuesCents)).toEqual(duesAmounts);
    },
  );
  fc.assert(property, { seed: 20270310 });
});
