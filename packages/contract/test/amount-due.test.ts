import { expect, test } from 'vitest';
import { getAmountDue, selectChargesForAmount } from '../src';

const TODAY = '2027-03-22';

function buildCharge(id, type, amountCents, dueDate, overdueOn) {
  return { id, type, amountCents, outstandingCents: amountCents, dueDate, overdueOn };
}

const FINE = buildCharge('fine', 'fine', 5000, '2027-03-01', '2027-03-02');
const KEY = buildCharge('key', 'other', 2500, '2027-03-30', '2027-03-31');
const DUES = buildCharge('dues', 'dues', 20000, '2027-04-01', '2027-04-17');
const ROOF = buildCharge('roof', 'special_assessment', 15000, '2027-06-01', '2027-06-02');
const PAVING = buildCharge('paving', 'special_assessment', 90000, '2027-09-01', '2027-09-02');

test.each([
  ['all that falls due by the dues', [FINE, KEY, DUES, ROOF], 0, 27500],
  ['only what is due, when there are no dues', [FINE, KEY], 0, 5000],
  ['the next charge, when nothing is due', [ROOF, PAVING], 0, 15000],
  ['less the credit that waits for it', [ROOF], 4000, 11000],
  ['nothing, when credit covers it', [ROOF], 15000, undefined],
])('the amount due is %s', (_, charges, creditCents, expectedCents) => {
  expect(getAmountDue({ charges, creditCents }, TODAY)?.amountCents).toBe(expectedCents);
});

test.each([
  ['the amount due selects its charges', 25000, ['fine', 'dues']],
  ['a part of it selects nothing', 10000, []],
  ['the amount of a later charge selects that charge', 15000, ['roof']],
  ['more than is due selects every charge', 30000, ['fine', 'dues', 'roof']],
])('%s', (_, amountCents, expectedIds) => {
  const ledger = { charges: [FINE, DUES, ROOF], creditCents: 0 };

  expect(selectChargesForAmount(ledger, amountCents, TODAY)).toEqual(expectedIds);
});
