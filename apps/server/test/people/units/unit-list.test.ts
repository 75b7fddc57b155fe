import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { enrollInAutopay } from '../../../dev/payment-factories';
import { createUnitFixture, reversePayment } from '../../money/ledger/support';
import { createCharge, createResident, createUnit, recordCheck, sellUnit } from '../../support';

/** 4B is paid up, 2A has credit, 7A is 18 days overdue, 12C is 37 days overdue and 10D owes a charge due today. */
async function createMixedUnits() {
  const { community, board } = await createUnitFixture({ today: '2027-03-10' });
  const prepaidUnit = await createUnit(community, { label: '2A', streetAddress: '9 Cañada Way' });
  await board.call(endpoints.createResident, { unitId: prepaidUnit.id, name: 'Priya Nair' });
  await recordCheck(prepaidUnit, { amountCents: 60000, receivedOn: '2027-03-02' });
  for (const [label, dueDate] of [
    ['7A', '2027-02-20'],
    ['12C', '2027-02-01'],
    ['10D', '2027-03-10'],
  ]) {
    await createCharge(await createUnit(community, { label }), { amountCents: 20000, dueDate });
  }
  return board;
}

/** Reads every page, two units at a time. */
async function listLabels(board, input) {
  const { items, nextCursor } = await board.call(endpoints.listUnits, { ...input, limit: 2 });
  const laterLabels = nextCursor === null ? [] : await listLabels(board, { ...input, cursor: nextCursor });
  return [...items.map((unit) => unit.label), ...laterLabels];
}

test.each([
  [{ sort: 'label' }, ['2A', '4B', '7A', '10D', '12C']],
  [{ sort: 'overdue' }, ['12C', '7A', '2A', '4B', '10D']],
  [{ filter: 'overdue' }, ['7A', '12C']],
  [{ filter: 'paid_up' }, ['4B']],
  [{ filter: 'credit' }, ['2A']],
  [{ search: 'unit 4b' }, ['4B']],
  [{ search: 'NAIR' }, ['2A']],
  [{ search: 'cañada' }, ['2A']],
  [{ search: '%' }, []],
])('pages through %j as %j', async (input, expectedLabels) => {
  const board = await createMixedUnits();

  expect(await listLabels(board, input)).toEqual(expectedLabels);
});

test('summarizes all units whatever the search', async () => {
  const board = await createMixedUnits();

  const { summary } = await board.call(endpoints.listUnits, { search: '4B' });

  expect(summary).toEqual({
    overdueCents: 40000,
    formerOwnerOverdueCents: 0,
    counts: { all: 5, overdue: 2, paid_up: 1, credit: 1, archived: 0 },
  });
});

test("reports the former owners' part of the overdue total", async () => {
  const { community, board, unit } = await createUnitFixture();
  await createCharge(unit, { amountCents: 5000, dueDate: '2027-02-01' });
  await createCharge(await createUnit(community, { label: '7A' }), {
    amountCents: 20000,
    dueDate: '2027-02-01',
  });
  await sellUnit(unit, '2027-03-10');

  const { summary } = await board.call(endpoints.listUnits);

  expect(summary).toMatchObject({ overdueCents: 25000, formerOwnerOverdueCents: 5000 });
});

test('does not count a returned check as the last payment', async () => {
  const { board, unit } = await createUnitFixture();
  await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-02-03' });
  await reversePayment(unit, await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-03' }));

  const { items } = await board.call(endpoints.listUnits);

  expect(items).toMatchObject([{ lastPaidOn: '2027-02-03' }]);
});

test('marks the units that are on autopay', async () => {
  const { community, board, unit } = await createUnitFixture();
  await createUnit(community, { label: '7A' });
  await enrollInAutopay(unit, await createResident(unit));

  const { items } = await board.call(endpoints.listUnits);

  expect(items).toMatchObject([
    { label: '4B', isAutopayEnrolled: true },
    { label: '7A', isAutopayEnrolled: false },
  ]);
});
