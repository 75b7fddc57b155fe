import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { payOnline } from '../../../dev/payment-factories';
import { createCharge, createResident, recordCheck, setClock } from '../../support';
import { createUnitFixture, reversePayment, voidEntry } from './support';

async function listLastTwoMonths(board) {
  return (await board.call(endpoints.getBoardDashboard)).collections.slice(-2);
}

test("charts payments by the month in the community's time zone", async () => {
  const { server, board, unit } = await createUnitFixture({
    today: '2027-01-31',
    timeZone: 'America/Denver',
  });
  const resident = await createResident(unit);
  await createCharge(unit, { amountCents: 35000, dueDate: '2027-01-01' });
  setClock(server, '2027-01-31T23:30:00-07:00');
  await payOnline(unit, resident, { amountCents: 20000 });
  setClock(server, '2027-02-01T00:10:00-07:00');
  await payOnline(unit, resident, { amountCents: 15000 });

  expect(await listLastTwoMonths(board)).toMatchObject([
    { monthStart: '2027-01-01', collectedCents: 20000 },
    { monthStart: '2027-02-01', collectedCents: 15000 },
  ]);
});

test('counts an early payment toward the month of the charge that it pays', async () => {
  const { board, unit } = await createUnitFixture({ today: '2027-03-10' });
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-03-01' });
  await recordCheck(unit, { amountCents: 15000, receivedOn: '2027-02-25' });

  expect(await listLastTwoMonths(board)).toMatchObject([
    { billedCents: 0, paidCents: 0 },
    { billedCents: 20000, paidCents: 15000 },
  ]);
});

test("does not count the board's credit as paid", async () => {
  const { board, unit } = await createUnitFixture({ today: '2027-03-10' });
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-03-01' });
  await recordCheck(unit, { amountCents: 15000, receivedOn: '2027-03-05' });

  await board.call(endpoints.createCredit, { unitId: unit.id, amountCents: 5000, reason: 'Hardship' });

  expect((await listLastTwoMonths(board))[1]).toMatchObject({ billedCents: 20000, paidCents: 15000 });
});

test('subtracts a reversal in the month of the reversal', async () => {
  const { board, unit } = await createUnitFixture({ today: '2027-03-10' });
  const check = await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-02-25' });
  await reversePayment(unit, check, { amountCents: 5000 });

  expect(await listLastTwoMonths(board)).toMatchObject([
    { collectedCents: 20000 },
    { collectedCents: -5000 },
  ]);
});

test('charts neither void entries nor credits', async () => {
  const { board, unit } = await createUnitFixture({ today: '2027-03-10' });
  await voidEntry(unit, await createCharge(unit, { dueDate: '2027-03-01' }));
  await voidEntry(unit, await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-05' }));
  await board.call(endpoints.createCredit, { unitId: unit.id, amountCents: 5000, reason: 'Gate repair' });

  const [, march] = await listLastTwoMonths(board);

  expect(march).toMatchObject({ billedCents: 0, collectedCents: 0 });
});

test('keeps a partly paid charge on the overdue list', async () => {
  const { board, unit } = await createUnitFixture({ today: '2027-03-05' });
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-01-01' });
  await recordCheck(unit, { amountCents: 15000, receivedOn: '2027-01-10' });

  const { overdue } = await board.call(endpoints.getBoardDashboard);

  expect(overdue.accounts).toMatchObject([{ unitLabel: '4B', overdueCents: 5000, daysOverdue: 63 }]);
});
