import { expect, test } from 'vitest';
import { planAllocations } from '../src';

const TODAY = '2027-03-10';

function buildCharge(id, type, dueDate) {
  return { id, type, dueDate, outstandingCents: 100 };
}

function listPaidIds(charges, selectedChargeIds) {
  const plan = planAllocations({ amountCents: 10000, charges, today: TODAY, selectedChargeIds });
  return plan.map(({ charge }) => charge.id);
}

test('pays due charges by type before age', () => {
  const charges = [
    buildCharge('fine', 'fine', '2027-01-01'),
    buildCharge('other', 'other', '2027-01-02'),
    buildCharge('fee', 'late_fee', '2027-01-03'),
    buildCharge('dues', 'dues', TODAY),
  ];

  expect(listPaidIds(charges)).toEqual(['dues', 'fee', 'other', 'fine']);
});

test('pays the oldest charge of a type first', () => {
  const charges = [buildCharge('march', 'dues', '2027-03-01'), buildCharge('february', 'dues', '2027-02-01')];

  expect(listPaidIds(charges)).toEqual(['february', 'march']);
});

test('pays a due fine before dues that are not yet due', () => {
  const charges = [buildCharge('dues', 'dues', '2027-03-11'), buildCharge('fine', 'fine', TODAY)];

  expect(listPaidIds(charges)).toEqual(['fine', 'dues']);
});

test('pays future charges by due date whatever their type', () => {
  const charges = [buildCharge('dues', 'dues', '2027-04-01'), buildCharge('fine', 'fine', '2027-03-20')];

  expect(listPaidIds(charges)).toEqual(['fine', 'dues']);
});

test('pays selected charges first, in the usual order', () => {
  const charges = ['dues', 'fine', 'other'].map((type) => buildCharge(type, type, TODAY));

  expect(listPaidIds(charges, ['fine', 'other'])).toEqual(['other', 'fine', 'dues']);
});

test.each([
  [150, [100, 50]],
  [100, [100]],
  [500, [100, 100]],
])('splits %i cents over two charges of 100 as %j', (amountCents, expectedAmounts) => {
  const charges = [buildCharge('first', 'other', TODAY), buildCharge('second', 'other', TODAY)];

  const plan = planAllocations({ amountCents, charges, today: TODAY });

  expect(plan.map((allocation) => allocation.amountCents)).toEqual(expectedAmounts);
});
