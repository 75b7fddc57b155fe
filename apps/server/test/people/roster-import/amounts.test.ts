import { expect, test } from 'vitest';
import { parseAmountCents } from '../../../src/spreadsheets/cell-values';

test.each([
  ['$1,250.00', 125000],
  ['1,250', 125000],
  ['256.03', 25603],
  ['210.5', 21050],
  ['$ -', 0],
  ['-0-', 0],
  ['($0.00)', 0],
  ['USD 200', 20000],
  ['+200', 20000],
  ['200.00 DR', 20000],
  ['210,5', 21050],
  ['1.250,00 $', 125000],
  ['1 250,00', 125000],
  ["1'250.00", 125000],
  ['75.49999999', 7550],
  [166.666, 16667],
  [1250, 125000],
])('reads %j as %i cents', (cell, expectedCents) => {
  expect(parseAmountCents(cell)).toBe(expectedCents);
});

test.each([
  '($75.50)',
  '$ (75.50)',
  '-75.5',
  '-$75.50',
  '$-75.50',
  '−75,50',
  '75.50-',
  '75.50 CR',
  '$75.50 credit',
  'Credit 75.50',
  '<75.50>',
  '75.50 prepaid',
  '$75.50 (credit)',
  -75.5,
])('reads %j as a credit', (cell) => {
  expect(parseAmountCents(cell)).toBe(-7550);
});

test.each([
  '1.250',
  '12,34,5',
  '1250,000',
  '20 0',
  '1e3',
  '€200',
  '200/mo',
  '(75.50',
  'paid',
  '#REF!',
  '2027-01-01',
])('refuses %j', (cell) => {
  expect(parseAmountCents(cell)).toBeNull();
});
