import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import {
  createOverdueRepair,
  mailCollectionLetter,
  placeHold,
  startPaymentPlan,
} from '../../../dev/collection-factories';
import { createBoardMember, createUnit, sellUnit } from '../../support';
import { setDate } from '../ledger/support';
import { createDebtor, getStage } from './support';

test('the list has due steps first, and a hold with nothing overdue', async () => {
  const { board, community, unit } = await createDebtor();
  await startPaymentPlan(unit);
  await createOverdueRepair(await createUnit(community, { label: '7A' }), 30);
  await placeHold(await createUnit(community, { label: '9D' }));
  await createUnit(community, { label: '2A' });

  const { items, summary } = await board.call(endpoints.listDebtCollections);

  expect(items.map(({ unitLabel }) => unitLabel)).toEqual(['7A', '4B', '9D']);
  expect(summary).toEqual({ ownershipCount: 3, dueStepCount: 1, overdueCents: 135000 });
});

test.each([
  ['2027-04-19', 'Final notice from Apr 20', true],
  ['2027-04-20', 'Send the final notice', false],
])('on %s, Today says "%s"', async (date, expectedText, isDone) => {
  const { server, board, unit } = await createDebtor();
  await mailCollectionLetter(unit, 'past_due_letter');
  await board.call(endpoints.rebuildDailyReport);
  setDate(server, date);

  const { dailyReport } = await board.call(endpoints.getBoardDashboard);

  expect(dailyReport.items).toMatchObject([{ detail: expect.stringContaining(expectedText), isDone }]);
});

test('a board member cannot put their own debt on hold', async () => {
  const { unit } = await createDebtor();
  const coOwner = await createBoardMember(unit, { name: 'Marco Reyes' });

  const { body } = await coOwner.send(endpoints.setCollectionHold, {
    unitId: unit.id,
    reason: 'attorney',
    startDate: '2027-03-20',
  });

  expect(body.code).toBe('own_matter');
});

describe('after a sale', () => {
  test.each([
    ['past_due_letter', (unit) => mailCollectionLetter(unit, 'past_due_letter')],
    ['on_plan', (unit) => startPaymentPlan(unit)],
    ['on_hold', (unit) => placeHold(unit)],
  ])('the stage %s stays with the seller', async (stage, reachStage) => {
    const { unit } = await createDebtor();
    await reachStage(unit);

    await sellUnit(unit, '2027-03-20');

    expect(await getStage(unit, { ownershipId: unit.ownershipId })).toBe(stage);
    expect(await getStage(unit)).toBe('paid_up');
  });

  test('a note on the debt stays with the seller', async () => {
    const { board, unit } = await createDebtor();
    const listNotes = async (ownershipId) =>
      (await board.call(endpoints.listUnitNotes, { unitId: unit.id, ownershipId })).items;
    await board.call(endpoints.createUnitNote, {
      unitId: unit.id,
      ownershipId: unit.ownershipId,
      text: 'Will pay at closing.',
    });

    const { buyerOwnershipId } = await sellUnit(unit, '2027-03-20');

    expect(await listNotes(unit.ownershipId)).toMatchObject([{ text: 'Will pay at closing.' }]);
    expect(await listNotes(buyerOwnershipId)).toEqual([]);
    expect(await listNotes(undefined)).toEqual([]);
  });
});
