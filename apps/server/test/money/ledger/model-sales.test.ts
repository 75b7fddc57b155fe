import { addCalendarDays, endpoints } from '@hoa/contract';
import { pick, sortBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createCharge, createUnit, getLedger, recordCheck } from '../../support';
import {
  assertProperty,
  expectLedgerToMatchModel,
  expectReportsToMatchModel,
  PROPERTY_TIMEOUT_MS,
} from './model-assertions';
import { createModelState } from './model-operations';
import { applySaleOperation, saleOperationsArbitrary } from './model-sale-operations';
import { createUnitFixture, runBillingJobs } from './support';

vi.setConfig({ testTimeout: PROPERTY_TIMEOUT_MS });

test('every ledger matches its model through sales, moved payments and autopay', async () => {
  const counts = { debits: 0, movedPayments: 0, soldEntries: 0 };

  await assertProperty(saleOperationsArbitrary, async (operations) => {
    const state = { ...(await createModelState()), counts };
    for (const operation of operations) {
      await applySaleOperation(state, operation);
      await Promise.all(state.accounts.map(expectLedgerToMatchModel));
    }
    await expectReportsToMatchModel(state);
  });

  expect(Object.values(counts)).not.toContain(0);
});

const START_DATE = '2027-03-10';
const BILLING_DATES = ['2027-04-01', '2027-04-17', '2027-05-01', '2027-05-17', '2027-06-01', '2027-06-17'];
/** Things happen on every tenth day, so that the jobs need not run on each. */
const dateArbitrary = fc.nat(9).map((step) => addCalendarDays(START_DATE, step * 10));

const historyArbitrary = fc.record({
  charge: fc.record({ amountCents: fc.constantFrom(3500, 10000), dueDate: dateArbitrary }),
  checks: fc.array(
    fc.record({
      amountCents: fc.constantFrom(3500, 17500, 20000, 20000, 22500, 40000),
      receivedOn: dateArbitrary,
      payerIndex: fc.nat(1),
      isOnWrongUnit: fc.constantFrom(true, false, false),
    }),
    { minLength: 6, maxLength: 6 },
  ),
});

async function listActiveCharges(unit) {
  const charges = (await getLedger(unit)).items.filter(
    ({ kind, status }) => kind === 'charge' && status !== 'void',
  );
  return sortBy(
    charges.map((charge) => pick(charge, ['title', 'memo', 'outstandingCents'])),
    ['title', 'memo'],
  );
}

test('moved checks leave the late fees and unpaid amounts that recording them rightly does', () =>
  assertProperty(historyArbitrary, async ({ charge, checks }) => {
    const { server, community, board } = await createUnitFixture({ today: START_DATE });
    const createUnits = (labels) => Promise.all(labels.map((label) => createUnit(community, { label })));
    const units = await createUnits(['A1', 'A2']);
    const controlUnits = await createUnits(['B1', 'B2']);
    await Promise.all(
      [...units, ...controlUnits].map((unit) => createCharge(unit, { ...charge, type: 'other' })),
    );
    const moves = [];
    for (const date of uniq([
      ...BILLING_DATES,
      charge.dueDate,
      ...checks.map((check) => check.receivedOn),
    ]).sort()) {
      await runBillingJobs(server, date);
      for (const { payerIndex, isOnWrongUnit, ...check } of checks.filter(
        ({ receivedOn }) => receivedOn === date,
      )) {
        await recordCheck(controlUnits[payerIndex], check);
        const { id } = await recordCheck(units[isOnWrongUnit ? 1 - payerIndex : payerIndex], check);
        if (isOnWrongUnit) {
          moves.push({ entryId: id, unitId: units[payerIndex].id, reason: 'Wrong unit' });
        }
      }
    }

    for (const move of moves) {
      await board.call(endpoints.movePayment, move);
    }

    expect(await Promise.all(units.map(listActiveCharges))).toEqual(
      await Promise.all(controlUnits.map(listActiveCharges)),
    );
  }));
