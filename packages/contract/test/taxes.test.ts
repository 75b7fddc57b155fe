import { expect, test } from 'vitest';
import { get1099Threshold, getTaxWorksheet } from '../src';

function buildWorksheet(amountsByClass) {
  return getTaxWorksheet(
    Object.entries(amountsByClass).map(([taxClass, amountCents]) => ({ taxClass, amountCents })),
  );
}

test.each([
  [600000, { basisPoints: 6000, isMet: true }],
  [599999, { basisPoints: 5999, isMet: false }],
])('exempt income of %i cents beside $4,000 of other income gives %o', (exemptCents, expectedTest) => {
  expect(buildWorksheet({ exempt_income: exemptCents, taxable_income: 400000 }).incomeTest).toMatchObject(
    expectedTest,
  );
});

test.each([
  [900000, true],
  [899999, false],
])('%i cents spent on the property beside $1,000 on the rest meets the test: %s', (propertyCents, isMet) => {
  const worksheet = buildWorksheet({
    property_expense: propertyCents,
    connected_expense: 40000,
    other_expense: 60000,
  });

  expect(worksheet.spendingTest.isMet).toBe(isMet);
});

test('a year without spending has no percentage', () => {
  expect(buildWorksheet({}).spendingTest.basisPoints).toBeNull();
});

test('other income under the $100 deduction owes no tax', () => {
  expect(buildWorksheet({ taxable_income: 4167 })).toMatchObject({ taxableIncomeCents: 0, taxCents: 0 });
});

test.each([
  [2025, 60000, false],
  [2026, 200000, false],
  [2027, 200000, true],
])('the 1099 threshold of %i is %i cents, provisional: %s', (year, thresholdCents, isProvisional) => {
  expect(get1099Threshold(year)).toEqual({ thresholdCents, isProvisional });
});
