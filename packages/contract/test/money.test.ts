import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatBalance,
  formatCents,
  formatCentsCompact,
  formatCentsForInput,
  formatPercentage,
  LIMITS,
  parseBasisPoints,
  parseCents,
} from '../src';

test.each([
  ['1,250.00', 125000],
  ['256.03', 25603],
  ['$210.5', 21050],
  ['0200', 20000],
  [' $ 75 ', 7500],
  ['.5', 50],
  ['12.', 1200],
])('parses %j as %i cents', (text, expectedCents) => {
  expect(parseCents(text)).toBe(expectedCents);
});

test.each(['', '$', '.', '12,5', '1.250,00', '1.005', '-5', '1e3', 'ten'])(
  'rejects the amount %j',
  (text) => {
    expect(parseCents(text)).toBeNull();
  },
);

test('parses every formatted amount back to the same cents', () => {
  const property = fc.property(fc.nat(LIMITS.amountCents), (cents) => {
    expect(parseCents(formatCentsForInput(cents))).toBe(cents);
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test.each([
  [12345678, '$123,456.78'],
  [5, '$0.05'],
  [-22500, '−$225.00'],
])('formats %i cents as %s', (cents, expectedText) => {
  expect(formatCents(cents)).toBe(expectedText);
});

test.each([
  [285000, '$2,850'],
  [285050, '$2,850.50'],
])('formats the headline figure %i as %s', (cents, expectedText) => {
  expect(formatCentsCompact(cents)).toBe(expectedText);
});

test('formats a negative balance as a credit', () => {
  expect(formatBalance(-7550)).toBe('$75.50 credit');
});

test.each([
  ['3.5', 350],
  ['5 %', 500],
  ['$5', null],
])('parses the percentage %j as %j basis points', (text, expectedBasisPoints) => {
  expect(parseBasisPoints(text)).toBe(expectedBasisPoints);
});

test('formats basis points as a percentage', () => {
  expect(formatPercentage(350)).toBe('3.5%');
});
