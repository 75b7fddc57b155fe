import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { getFutureDues } from '../../../src/modules/money/dues';
import { createDuesChange, createResident, createUnit, getLedger, sellUnit } from '../../support';
import { listDuesAmounts, runBillJob } from '../bills/support';
import {
  createUnitFixture,
  listCharges,
  runBillingJobs,
  setAllDues,
  setDate,
  updateBillingSettings,
  voidEntry,
} from '../ledger/support';

/** On March 10, the dues of Unit 4B are scheduled to go from $200 to $220 on May 1. */
async function createScheduledChange() {
  const fixture = await createUnitFixture();
  const { id: duesChangeId } = await createDuesChange(fixture.community, { effectiveDate: '2027-05-01' });
  return { ...fixture, duesChangeId };
}

function cancelChange(board, duesChangeId) {
  return board.send(endpoints.cancelDuesChange, { duesChangeId, reason: 'Voted down' });
}

async function listPostedCents(unit) {
  return (await listDuesAmounts(unit)).map(([, amountCents]) => amountCents);
}

async function listSteps(unit) {
  return (await getLedger(unit)).duesSteps.map(({ effectiveDate, duesCents }) => [effectiveDate, duesCents]);
}

async function getDuesCents(unit) {
  return (await unit.community.board.call(endpoints.getUnit, { unitId: unit.id })).duesCents;
}

describe('a change with an effective date', () => {
  test.each([
    ['2027-04-30', 20000],
    ['2027-05-01', 22000],
  ])("makes the unit's dues on %s %i cents", async (date, expectedCents) => {
    const { server, unit } = await createScheduledChange();

    await runBillingJobs(server, date);

    expect(await getDuesCents(unit)).toBe(expectedCents);
  });

  test('gives each period its own amount when the job is months late', async () => {
    const { server, community, unit } = await createScheduledChange();
    await createDuesChange(community, { duesCents: 25000, effectiveDate: '2027-07-01' });

    await runBillingJobs(server, '2027-07-15');

    expect(await listPostedCents(unit)).toEqual([20000, 22000, 22000, 25000]);
  });

  test.each([
    ['2027-04-02', '2027-05-01'],
    ['2027-01-01', '2027-04-01'],
  ])('of %s starts with the dues of %s', async (effectiveDate, expectedDate) => {
    const { community, unit } = await createUnitFixture();

    await createDuesChange(community, { effectiveDate });

    expect(await listSteps(unit)).toEqual([[expectedDate, 22000]]);
  });

  test('is refused more than three years ahead', async () => {
    const { community } = await createUnitFixture();

    await expect(createDuesChange(community, { effectiveDate: '2072-01-01' })).rejects.toThrow(
      'March 10, 2030',
    );
  });

  test('is scheduled once when the request is repeated', async () => {
    const { community, board } = await createUnitFixture();
    const id = randomUUID();

    await Promise.all([createDuesChange(community, { id }), createDuesChange(community, { id })]);

    expect((await board.call(endpoints.listDuesChanges)).items).toMatchObject([{ id, unitCount: 1 }]);
  });

  test('lists each unit with its old and new dues', async () => {
    const { board, duesChangeId } = await createScheduledChange();

    const { items } = await board.call(endpoints.getDuesChange, { duesChangeId });

    expect(items).toMatchObject([{ label: '4B', previousDuesCents: 20000, duesCents: 22000 }]);
  });

  test("is in the next dues on the owner's Home", async () => {
    const { community, unit } = await createUnitFixture();
    const resident = await createResident(unit);
    await createDuesChange(community, { effectiveDate: '2027-04-01' });

    const { balances } = await resident.call(endpoints.getResidentDashboard);

    expect(balances[0].nextDues).toMatchObject({ dueDate: '2027-04-01', amountCents: 22000 });
  });

  test('applies to a buyer', async () => {
    const { server, unit } = await createScheduledChange();
    await sellUnit(unit, '2027-03-10');

    await runBillingJobs(server, '2027-05-01');

    expect(await listPostedCents(unit)).toEqual([20000, 22000]);
  });

  test('leaves an earlier period that is billed again at its old amount', async () => {
    const { server, unit } = await createScheduledChange();
    await runBillingJobs(server, '2027-05-01');
    const [aprilDues] = await listCharges(unit, 'dues');

    await voidEntry(unit, aprilDues, { shouldForgivePeriod: false });

    expect(await listDuesAmounts(unit)).toContainEqual(['April dues', 20000]);
  });
});

describe('bills', () => {
  test('that are out keep their amount, and the change starts a period later', async () => {
    const { server, community, unit } = await createUnitFixture();
    await runBillJob(server, '2027-03-22');

    await createDuesChange(community, { effectiveDate: '2027-04-01' });

    expect(await listSteps(unit)).toEqual([['2027-05-01', 22000]]);
  });

  test.each([20000, 0])('have the new amount when the dues were %i cents', async (duesCents) => {
    const { server, community, unit } = await createUnitFixture();
    await setAllDues(community, duesCents);
    await createDuesChange(community, { effectiveDate: '2027-04-01' });

    await runBillJob(server, '2027-03-22');

    expect((await getLedger(unit)).billedDues).toMatchObject({ outstandingCents: 22000 });
  });

  test('that went out with the new amount stay when the change is canceled', async () => {
    const { server, board, unit, duesChangeId } = await createScheduledChange();
    await runBillingJobs(server, '2027-04-01');
    await runBillJob(server, '2027-04-21');

    await cancelChange(board, duesChangeId);

    await runBillingJobs(server, '2027-06-01');
    expect(await listPostedCents(unit)).toEqual([20000, 22000, 20000]);
  });
});

describe('canceling', () => {
  test('keeps the old dues', async () => {
    const { server, board, unit, duesChangeId } = await createScheduledChange();

    await cancelChange(board, duesChangeId);

    await runBillingJobs(server, '2027-05-01');
    expect(await listPostedCents(unit)).toEqual([20000, 20000]);
  });

  test('is refused from the effective date on, also before the job has run', async () => {
    const { server, board, duesChangeId } = await createScheduledChange();
    setDate(server, '2027-05-01');

    expect((await cancelChange(board, duesChangeId)).body.code).toBe('dues_change_started');
  });

  test('is refused the second time', async () => {
    const { board, duesChangeId } = await createScheduledChange();
    await cancelChange(board, duesChangeId);

    expect((await cancelChange(board, duesChangeId)).body.code).toBe('already_canceled');
  });
});

describe('a second change', () => {
  const RAISE = { type: 'increase', basisPoints: 500 };

  test('for the same dues replaces the first instead of compounding', async () => {
    const { community, board, unit } = await createScheduledChange();

    const { id } = await createDuesChange(community, { change: RAISE, effectiveDate: '2027-04-15' });

    expect(await listSteps(unit)).toEqual([['2027-05-01', 21000]]);
    expect((await board.call(endpoints.listDuesChanges)).items).toMatchObject([{ id }]);
  });

  test('for the same dues brings the first back when it is canceled', async () => {
    const { community, board, unit } = await createScheduledChange();
    const { id } = await createDuesChange(community, { duesCents: 99000, effectiveDate: '2027-05-01' });

    await cancelChange(board, id);

    expect(await listSteps(unit)).toEqual([['2027-05-01', 22000]]);
  });

  test('exempts one unit from the first', async () => {
    const { server, community, unit } = await createUnitFixture();
    const otherUnit = await createUnit(community, { label: '7A' });
    await createDuesChange(community);

    await createDuesChange(community, { duesCents: 20000, selection: { type: 'units', unitIds: [unit.id] } });

    await runBillingJobs(server, '2027-06-01');
    expect([await getDuesCents(unit), await getDuesCents(otherUnit)]).toEqual([20000, 22000]);
  });

  test('for a later date raises the amount of the first', async () => {
    const { community, unit } = await createScheduledChange();

    await createDuesChange(community, { change: RAISE, effectiveDate: '2027-07-01' });

    expect((await listSteps(unit))[1]).toEqual(['2027-07-01', 23100]);
  });

  test('for an earlier date names the first in its preview', async () => {
    const { board } = await createScheduledChange();
    const input = { selection: { type: 'all' }, change: RAISE, effectiveDate: '2027-04-01' };

    const preview = await board.call(endpoints.previewBulkDuesChange, input);

    expect(preview).toMatchObject({ sameDateUnitCount: 0, laterChangeDate: '2027-05-01' });
  });

  test('that equals the first is refused', async () => {
    const { community } = await createScheduledChange();

    await expect(createDuesChange(community, { effectiveDate: '2027-05-01' })).rejects.toThrow(
      'dues_unchanged',
    );
  });

  test('without a date lasts until the first starts', async () => {
    const { server, community, unit } = await createScheduledChange();

    await setAllDues(community, 19000);

    await runBillingJobs(server, '2027-05-01');
    expect(await listPostedCents(unit)).toEqual([19000, 22000]);
  });

  test('after the effective date is not overwritten by a late job', async () => {
    const { server, board, unit } = await createScheduledChange();
    setDate(server, '2027-05-03');

    await board.call(endpoints.updateUnit, { unitId: unit.id, duesCents: 23000 });

    await runBillingJobs(server, '2027-06-01');
    expect(await listPostedCents(unit)).toEqual([20000, 22000, 23000]);
  });
});

test.each([
  [{ billingPeriodMonths: 3 }, ['2027-07-01', 66000]],
  [{ billingPeriodMonths: 3, shouldProrateDues: false }, ['2027-07-01', 22000]],
  [{ dueDay: 15 }, ['2027-05-15', 22000]],
])('the billing settings %j turn the change into %j', async (settings, expectedStep) => {
  const { board, unit } = await createScheduledChange();

  await updateBillingSettings(board, settings);

  expect(await listSteps(unit)).toEqual([expectedStep]);
});

test('undoing a change of billing period restores the change', async () => {
  const { board, unit } = await createScheduledChange();
  await updateBillingSettings(board, { billingPeriodMonths: 12 });

  await updateBillingSettings(board, { billingPeriodMonths: 1 });

  expect(await listSteps(unit)).toEqual([['2027-05-01', 22000]]);
});

test.each([
  ['2027-03-15', { dueDate: '2027-03-01', duesCents: 19000, unpostedCents: 0 }],
  ['2027-04-15', { dueDate: '2027-04-01', duesCents: 19000, unpostedCents: 20000 }],
  ['2027-05-15', { dueDate: '2027-05-01', duesCents: 22000, unpostedCents: 22000 }],
])("after April's bill and a correction, getFutureDues for %s gives %j", async (date, expectedDues) => {
  const { server, community, unit } = await createScheduledChange();
  await runBillJob(server, '2027-03-22');
  await setAllDues(community, 19000);

  expect(await getFutureDues(server.context.database, community.id, unit.id, date)).toMatchObject(
    expectedDues,
  );
});
