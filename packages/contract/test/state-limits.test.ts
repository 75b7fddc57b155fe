import { describe, expect, test } from 'vitest';
import { getFineAmountError, getGracePeriodDays, getPaymentOrder } from '../src';

function buildSettings(stateCode, associationType) {
  return { stateCode, associationType, liftedLimits: [] };
}

describe.each([
  ['CA', 'hoa', 15],
  ['CA', 'condominium', 15],
  ['AZ', 'hoa', 15],
  ['MD', 'hoa', 15],
  ['VA', 'hoa', 60],
  ['VA', 'condominium', 60],
])('%s, %s: at least %i days of grace', (stateCode, associationType, minDays) => {
  test.each([
    [minDays - 1, minDays],
    [minDays + 1, minDays + 1],
  ])('a setting of %i days gives %i', (gracePeriodDays, expectedDays) => {
    expect(getGracePeriodDays({ ...buildSettings(stateCode, associationType), gracePeriodDays })).toBe(
      expectedDays,
    );
  });
});

test.each([
  [null, null],
  ['FL', 'hoa'],
  ['NC', 'hoa'],
  ['CO', 'hoa'],
  ['TX', 'hoa'],
  ['UT', 'hoa'],
  ['AZ', 'condominium'],
  ['MD', 'condominium'],
])('stateCode=%s with associationType=%s allows no grace at all', (stateCode, associationType) => {
  expect(getGracePeriodDays({ ...buildSettings(stateCode, associationType), gracePeriodDays: 0 })).toBe(0);
});

describe.each([
  ['CA', 'hoa', 10000, '5850'],
  ['CA', 'condominium', 10000, '5850'],
  ['FL', 'hoa', 10000, '720.305'],
  ['FL', 'condominium', 10000, '718.303'],
  ['NC', 'hoa', 10000, '47F-3-107.1'],
  ['NC', 'condominium', 10000, '47C-3-107.1'],
  ['VA', 'hoa', 5000, '55.1-1819'],
  ['VA', 'condominium', 5000, '55.1-1959'],
  ['CO', 'hoa', 50000, '38-33.3-209.5'],
  ['CO', 'condominium', 50000, '38-33.3-209.5'],
])('%s, %s: a fine of at most %i cents', (stateCode, associationType, maxCents, section) => {
  const settings = buildSettings(stateCode, associationType);

  test('allows that amount', () => {
    expect(getFineAmountError(settings, maxCents)).toBeNull();
  });

  test('refuses one cent more, with the citation', () => {
    expect(getFineAmountError(settings, maxCents + 1)).toContain(section);
  });
});

test.each([null, 'OH', 'AZ', 'TX', 'MD', 'UT'])('stateCode=%s has no limit on fines', (stateCode) => {
  expect(getFineAmountError(buildSettings(stateCode, 'hoa'), 1_000_000)).toBeNull();
});

test.each([
  ['FL', 'hoa', 'late_fee dues special_assessment other fine'],
  ['FL', 'condominium', 'late_fee dues special_assessment other fine'],
  ['TX', 'hoa', 'dues special_assessment fine late_fee other'],
  ['TX', 'condominium', 'dues special_assessment late_fee other fine'],
  [null, null, 'dues special_assessment late_fee other fine'],
])(
  'stateCode=%s with associationType=%s pays in the order %s',
  (stateCode, associationType, expectedOrder) => {
    expect(getPaymentOrder(buildSettings(stateCode, associationType)).join(' ')).toBe(expectedOrder);
  },
);
