import { expect, test } from 'vitest';
import { getAmountDue, getPlanProgress, listPlanInstallments, selectChargesForAmount } from '../src';

const PLAN = {
  id: 'plan',
  startDate: '2027-01-21',
  chargeIds: ['debt'],
  totalCents: 90000,
  installmentCount: 6,
  firstDueDate: '2027-02-01',
};

function buildCharge(title, type, outstandingCents, dueDate, overdueOn) {
  return { id: title, title, type, amountCents: outstandingCents, outstandingCents, dueDate, overdueOn };
}

/** The plan's own charges, after `paidCents` has gone to them. */
function buildDebt(paidCents) {
  return buildCharge('debt', 'dues', 90000 - paidCents, '2026-10-01', '2026-10-17');
}

const DUES = buildCharge('February dues', 'dues', 20000, '2027-02-01', '2027-02-17');
const FINE = buildCharge('Fine', 'fine', 5000, '2027-01-25', '2027-01-26');

function listItemsDue(charges, today, planFields) {
  const ledger = { charges, creditCents: 0, paymentPlan: { ...PLAN, ...planFields } };
  return getAmountDue(ledger, today).items.map(({ title, outstandingCents }) => [title, outstandingCents]);
}

test('the first installments take the odd cents', () => {
  const installments = listPlanInstallments({ ...PLAN, totalCents: 10001, installmentCount: 3 });

  expect(installments.map(({ amountCents }) => amountCents)).toEqual([3334, 3334, 3333]);
});

test('an installment on the 31st falls on the last day of a shorter month', () => {
  const installments = listPlanInstallments({ ...PLAN, firstDueDate: '2027-01-31', installmentCount: 3 });

  expect(installments.map(({ dueDate }) => dueDate)).toEqual(['2027-01-31', '2027-02-28', '2027-03-31']);
});

test.each([
  ['the installment, before the dues are billed', [buildDebt(0)], [['Plan payment 1', 15000]]],
  [
    'the dues and the installment',
    [buildDebt(0), DUES],
    [
      ['February dues', 20000],
      ['Plan payment 1', 15000],
    ],
  ],
  ['the dues, once the installment is paid', [buildDebt(15000), DUES], [['February dues', 20000]]],
  [
    'the next installment, after an early check for both',
    [buildDebt(35000), DUES],
    [['Plan payment 2', 15000]],
  ],
  ['what a returned payment reopened too', [buildDebt(-4000)], [['Plan payment 1', 19000]]],
])('the amount due is %s', (_, charges, expectedItems) => {
  expect(listItemsDue(charges, '2027-01-28')).toEqual(expectedItems);
});

test('an installment in the middle of the month is asked for with the dues of that month', () => {
  expect(listItemsDue([buildDebt(0), DUES], '2027-01-28', { firstDueDate: '2027-02-15' })).toEqual([
    ['February dues', 20000],
    ['Plan payment 1', 15000],
  ]);
});

test('paying the amount due selects the dues, and no installment', () => {
  const ledger = { charges: [buildDebt(0), DUES], creditCents: 0, paymentPlan: PLAN };

  expect(selectChargesForAmount(ledger, 35000, '2027-01-28')).toEqual(['February dues']);
});

test('a bankruptcy suspends the installments', () => {
  const ledger = {
    charges: [buildDebt(0), DUES],
    creditCents: 0,
    paymentPlan: PLAN,
    bankruptcyDate: '2027-01-25',
  };

  expect(getAmountDue(ledger, '2027-02-01').amountCents).toBe(20000);
});

test.each([
  ['on its due date', '2027-02-01', [buildDebt(0), DUES], { behindCents: 0, daysBehind: 0 }],
  ['a day later', '2027-02-02', [buildDebt(0), DUES], { behindCents: 15000, daysBehind: 1 }],
  ['while the dues are in their grace period', '2027-02-16', [buildDebt(15000), DUES], { behindCents: 0 }],
  ['a cent short', '2027-02-17', [buildDebt(34999), DUES], { behindCents: 1, daysBehind: 16 }],
  [
    'with dues and installment paid',
    '2027-02-17',
    [buildDebt(35000), DUES],
    { behindCents: 0, remainingCents: 75000, paidInstallmentCount: 1 },
  ],
  ['beside an unpaid fine', '2027-02-17', [buildDebt(35000), FINE, DUES], { behindCents: 0 }],
  ['after money for a fine', '2027-02-17', [buildDebt(40000), FINE, DUES], { remainingCents: 75000 }],
  ['with nothing open', '2027-02-17', [], { remainingCents: 0, paidInstallmentCount: 6 }],
])('the progress of a plan %s', (_, today, charges, expectedProgress) => {
  expect(getPlanProgress(charges, PLAN, today)).toMatchObject(expectedProgress);
});
