import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createCharge, createResident, getLedger } from '../../support';
import { createUnitFixture } from './support';

const OVERDUE_READERS = {
  'the unit': async ({ board, unit }) =>
    (await board.call(endpoints.getUnit, { unitId: unit.id })).overdueCents,
  'the unit list': async ({ board }) => (await board.call(endpoints.listUnits)).summary.overdueCents,
  'the ledger': async ({ unit }) => (await getLedger(unit)).overdueCents,
  'the board dashboard': async ({ board }) =>
    (await board.call(endpoints.getBoardDashboard)).overdue.overdueCents,
  'the resident dashboard': async ({ unit }) => {
    const resident = await createResident(unit);
    return (await resident.call(endpoints.getResidentDashboard)).balances[0].overdueCents;
  },
  'the reminder list': async ({ board }) =>
    (await board.call(endpoints.listReminderAccounts)).summary.overdueCents,
  'the aging report': async ({ board }) => (await board.call(endpoints.getAgingReport)).items[0].overdueCents,
};

async function createMarchDues(options) {
  const fixture = await createUnitFixture(options);
  await createCharge(fixture.unit, { amountCents: 20000, dueDate: '2027-03-01' });
  return fixture;
}

describe.each(Object.entries(OVERDUE_READERS))('%s', (_name, getOverdueCents) => {
  test.each([
    ['2027-03-16', 0],
    ['2027-03-17', 20000],
  ])('on %s counts %i cents of the dues of March 1 as overdue', async (today, expectedCents) => {
    const fixture = await createMarchDues({ today });

    expect(await getOverdueCents(fixture)).toBe(expectedCents);
  });
});

test('dues without a late fee have a grace period too', async () => {
  const { unit } = await createMarchDues({ today: '2027-03-16', lateFeeCents: 0 });

  expect(await getLedger(unit)).toMatchObject({ balanceCents: 20000, overdueCents: 0 });
});

test('aging counts dues in their grace period from the due date', async () => {
  const { board } = await createMarchDues({ today: '2027-03-10' });

  const { items } = await board.call(endpoints.getAgingReport);

  expect(items).toMatchObject([{ days1To30Cents: 20000, daysOverdue: 0 }]);
});

test('a unit has the overdue cent apart from $1,500 that is not due', async () => {
  const { board, unit } = await createUnitFixture({ today: '2027-04-14' });
  await createCharge(unit, { amountCents: 1, dueDate: '2027-01-01' });
  await createCharge(unit, { type: 'special_assessment', amountCents: 150000, dueDate: '2027-10-01' });

  const { items } = await board.call(endpoints.listUnits);

  expect(items).toMatchObject([{ balanceCents: 150001, overdueCents: 1, daysOverdue: 103 }]);
});
