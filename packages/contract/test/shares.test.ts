import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  getShareWarning,
  LIMITS,
  parseShare,
  resolveShares,
  splitAmongUnits,
  splitIntoInstallments,
  sumCents,
  summarizeShares,
  toShare,
} from '../src';

function resolveTexts(texts, otherShares = []) {
  return resolveShares(texts.map(parseShare), summarizeShares(otherShares));
}

test.each([
  ['8.33%', '8.33'],
  [' 8.330 % ', '8.33'],
  ['8,333%', '8.333'],
  ['8.33 percent', '8.33'],
  ['.5%', '0.5'],
  ['1/12', '8.3333333333'],
  ['1 / 12th', '8.3333333333'],
  ['8 1/3%', '8.3333333333'],
  ['850/10,000', '8.5'],
  ['1,250', '1250'],
  ['0', '0'],
])('reads %j as the share %s', (text, expectedShare) => {
  expect(toShare(parseShare(text).value)).toBe(expectedShare);
});

test.each(['', '%', 'half', '-5', '101%', '1/0', '0/0', '$200', '8.3.3', '1/12/2027', '1e3', '99999999'])(
  'refuses the share %j',
  (text) => {
    expect(parseShare(text)).toBeNull();
  },
);

test.each([
  [
    ['0.25', '0.75'],
    ['25', '75'],
  ],
  [
    ['25%', '0.25', '1/2'],
    ['25', '25', '50'],
  ],
  [
    ['0.25', '', '', ''],
    ['25', null, null, null],
  ],
  [
    ['99.5', '0.5'],
    ['99.5', '0.5'],
  ],
  [
    ['99.5%', '0.5'],
    ['99.5', '0.5'],
  ],
  [
    ['1', '1', '0.5'],
    ['1', '1', '0.5'],
  ],
])('reads the list %j as %j', (texts, expectedShares) => {
  expect(resolveTexts(texts)).toEqual(expectedShares);
});

test('keeps the small percentages of a large community', () => {
  expect(resolveTexts(Array(400).fill('0.25'))[0]).toBe('0.25');
});

test.each([
  [['50'], '50'],
  [['60', '39.5'], '0.5'],
])('beside the shares %j, reads 0.5 as %s', (otherShares, expectedShare) => {
  expect(resolveTexts(['0.5'], otherShares)).toEqual([expectedShare]);
});

test.each([
  [Array(12).fill('8.33'), 'Shares add up to 99.96%, not 100%.'],
  [['850', '1150'], 'Shares add up to 2,000, not 100%.'],
  [['100', null], '1 unit has no share.'],
  [Array(12).fill('8.3333333333'), undefined],
  [[null, null], undefined],
])('the warning for the shares %j is %j', (shares, expectedTitle) => {
  expect(getShareWarning(summarizeShares(shares))?.title).toBe(expectedTitle);
});

const WEIGHTS_PER_PERCENT = 10n ** 10n;

/** Each weight is a share in its smallest unit, so that the exact part can be computed in integers. */
const splitArbitrary = fc.record({
  totalCents: fc.bigInt(1n, BigInt(LIMITS.bankAmountCents)).map(Number),
  allocationMethod: fc.constantFrom('equal', 'share'),
  weights: fc
    .array(fc.bigInt(0n, 100n * WEIGHTS_PER_PERCENT), { minLength: 1, maxLength: 60, size: 'max' })
    .filter((weights) => weights.some((weight) => weight > 0n)),
  installmentCount: fc.integer({ min: 1, max: LIMITS.installmentCount }),
});

function listUnitInstallments({ totalCents, allocationMethod, weights, installmentCount }) {
  const units = weights.map((weight) => ({
    assessmentShare: toShare(Number(weight) / Number(WEIGHTS_PER_PERCENT)),
  }));
  return splitAmongUnits(totalCents, allocationMethod, units).map((partCents) =>
    splitIntoInstallments(partCents, installmentCount),
  );
}

function assertForAnySplit(checkSplit) {
  const property = fc.property(splitArbitrary, (split) => checkSplit(split, listUnitInstallments(split)));
  fc.assert(property, { seed: 1, numRuns: 300 });
}

test('a split adds up to its total for any shares and installments', () => {
  assertForAnySplit(({ totalCents }, unitInstallments) => {
    expect(sumCents(unitInstallments.flat())).toBe(totalCents);
  });
});

test('no unit is as much as a cent from its exact part', () => {
  assertForAnySplit(({ totalCents, allocationMethod, weights }, unitInstallments) => {
    const usedWeights = weights.map((weight) => (allocationMethod === 'equal' ? 1n : weight));
    const totalWeight = usedWeights.reduce((sum, weight) => sum + weight);
    // Each deviation is in cents times `totalWeight`.
    const deviations = unitInstallments.map(
      (installments, index) =>
        BigInt(sumCents(installments)) * totalWeight - BigInt(totalCents) * usedWeights[index],
    );
    expect(deviations.filter((deviation) => deviation >= totalWeight || -deviation >= totalWeight)).toEqual(
      [],
    );
  });
});

test("a unit's installments differ by at most a cent", () => {
  assertForAnySplit((_split, unitInstallments) => {
    const spreads = unitInstallments.map(
      (installments) => Math.max(...installments) - Math.min(...installments),
    );
    expect(Math.max(...spreads)).toBeLessThanOrEqual(1);
  });
});
