import { expect, test } from 'vitest';
import { planAllocations, proposePaymentCents, proposeSelectedChargeIds } from '../src';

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
    buildCharge('assessment', 'special_assessment', '2027-01-04'),
    buildCharge('dues', 'dues', TODAY),
  ];

  expect(listPaidIds(charges)).toEqual(['dues', 'assessment', 'fee', 'other', 'fine']);
});

test('pays the oldest charge of a type first', () => {
  const charges = [buildCharge('march', 'dues', '2027-03-01'), buildCharge('february', 'dues', '2027-02-01')];

  expect(listPaidIds(charges)).toEqual(['february', 'march']);
});

test('pays a due fine before dues that are not yet due', () => {
  const charges = [buildCharge('dues', 'dues', '2027-03-11'), buildCharge('fine', 'fine', TODAY)];

  expect(listPaidIds(charges)).toEqual(['fine', 'dues']);
});

test.each([
  [[], ['dues']],
  [['fine'], ['fine', 'dues']],
])('of the charges that are not due, with %j selected, pays %j', (selectedChargeIds, expectedIds) => {
  const charges = [buildCharge('dues', 'dues', '2027-04-01'), buildCharge('fine', 'fine', '2027-03-20')];

  expect(listPaidIds(charges, selectedChargeIds)).toEqual(expectedIds);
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

test.each([
  ['2027-02-18', 'fine'],
  ['2027-02-19', 'dues'],
])('money of %s that is recorded after the dues of March 1 first pays the %s', (receivedOn, expectedId) => {
  const dues = {
    ...buildCharge('dues', 'dues', '2027-03-01'),
    periodStart: '2027-03-01',
    periodEnd: '2027-04-01',
  };
  const charges = [buildCharge('fine', 'fine', '2027-01-05'), dues];

  const plan = planAllocations({ amountCents: 100, charges, today: TODAY, receivedOn });

  expect(plan).toMatchObject([{ charge: { id: expectedId } }]);
});

function buildOpenLedger({ owedCents, futureCents }) {
  const openCharges = [
    { ...buildCharge('fine', 'fine', TODAY), outstandingCents: owedCents },
    { ...buildCharge('roof', 'special_assessment', '2027-10-01'), outstandingCents: futureCents },
  ];
  return {
    openCharges: openCharges.filter((charge) => charge.outstandingCents > 0),
    duesCents: 20000,
    today: TODAY,
  };
}

test.each([
  [5000, 5000],
  [0, 20000],
])('with %i cents owed now and an assessment due later, proposes %i', (owedCents, expectedCents) => {
  expect(proposePaymentCents(buildOpenLedger({ owedCents, futureCents: 150000 }))).toBe(expectedCents);
});

test.each([
  ['equals it', 150000, 150000, ['roof']],
  ['equals it plus what is owed now', 150000, 155000, ['roof']],
  ['is another amount', 150000, 60000, []],
  ['equals the dues too', 20000, 20000, []],
  ['equals what is owed now too', 5000, 5000, []],
])(
  'for a future charge and a check that %s, proposes the selection',
  (_description, futureCents, amountCents, expectedIds) => {
    expect(proposeSelectedChargeIds(buildOpenLedger({ owedCents: 5000, futureCents }), amountCents)).toEqual(
      expectedIds,
    );
  },
);
