import { addCalendarDays } from '@hoa/contract';
import { range, sortBy, uniq } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createCharge, createUnit, getBalanceCents, getLedger, recordCheck } from '../../support';
import {
  assertProperty,
  expectLedgerToMatchModel,
  expectReportsToMatchModel,
  PROPERTY_TIMEOUT_MS,
} from './model-assertions';
import { applyOperation, createModelState, operationsArbitrary, sendToLedger } from './model-operations';
import { createUnitFixture, runBillingJobs } from './support';

vi.setConfig({ testTimeout: PROPERTY_TIMEOUT_MS });

test('the ledger matches the model after every operation, and the reports after every run of the jobs', () =>
  assertProperty(operationsArbitrary, async (operations) => {
    const state = await createModelState();
    for (const operation of operations) {
      await applyOperation(state, operation);
      await Promise.all(state.accounts.map(expectLedgerToMatchModel));
      if (operation.name === 'runJobs') {
        await expectReportsToMatchModel(state);
      }
    }
  }));

const PREVIEW_ENDPOINT_NAMES = {
  createCharge: 'previewCharge',
  createCredit: 'previewCredit',
  recordOfflinePayment: 'previewOfflinePayment',
  voidLedgerEntry: 'previewVoid',
  reversePayment: 'previewReversal',
};

function expectPreviewToDescribe(preview, previousLedger, ledger) {
  const findPrevious = ({ id }) => previousLedger.items.find((item) => item.id === id);
  const changedEntries = ledger.items.filter(
    (item) => !findPrevious(item) || (item.status === 'void' && findPrevious(item).status !== 'void'),
  );
  const changedCharges = ledger.items
    .filter((item) => item.kind === 'charge' && item.status !== 'void')
    .map((item) => ({
      id: findPrevious(item)?.id ?? null,
      paidCents: (findPrevious(item)?.outstandingCents ?? item.amountCents) - item.outstandingCents,
      outstandingCents: item.outstandingCents,
    }))
    .filter((charge) => charge.paidCents !== 0);
  expect(preview).toMatchObject({
    previousBalanceCents: previousLedger.balanceCents,
    balanceCents: ledger.balanceCents,
  });
  expect(preview.entries.map((entry) => Math.abs(entry.balanceChangeCents)).sort()).toEqual(
    changedEntries.map((entry) => entry.amountCents).sort(),
  );
  expect(sortBy(preview.charges, [({ id }) => id ?? '', 'paidCents'])).toMatchObject(
    sortBy(changedCharges, [({ id }) => id ?? '', 'paidCents']),
  );
}

async function sendAfterPreview(unit, endpointName, input) {
  const previousLedger = await getLedger(unit);
  const previewInput = { type: input.refund ? 'refund' : 'return', ...input };
  const preview = await sendToLedger(unit, PREVIEW_ENDPOINT_NAMES[endpointName], previewInput);

  const response = await sendToLedger(unit, endpointName, {
    ...input,
    previewHash: preview.body.previewHash,
  });

  expect(preview.statusCode).toBe(response.statusCode);
  if (response.statusCode === 200) {
    expectPreviewToDescribe(preview.body, previousLedger, await getLedger(unit));
  }
  return response;
}

test("a form's preview equals what saving does", () =>
  assertProperty(operationsArbitrary, async (operations) => {
    const state = await createModelState(sendAfterPreview);
    for (const operation of operations) {
      await applyOperation(state, operation);
    }
  }));

const START_DATE = '2027-03-10';
const BILLING_DATES = ['2027-04-01', '2027-04-17', '2027-05-01', '2027-05-17', '2027-06-01', '2027-06-17'];
/** Checks arrive and are recorded on every fifth day, so that the jobs need not run on each. */
const DAYS_PER_STEP = 5;
const OWNER_COUNT = 8;

const stepArbitrary = fc.nat(18);
const ownerArbitrary = fc.record({
  charges: fc.array(
    fc.record({ amountCents: fc.constantFrom(3500, 10000, 150000), dueStep: stepArbitrary }),
    { maxLength: 2 },
  ),
  checks: fc.array(
    fc.record({
      amountCents: fc.constantFrom(3500, 10000, 17500, 20000, 20000, 22500, 40000),
      receivedStep: stepArbitrary,
      delayStepCount: fc.integer({ min: 1, max: 8 }),
      selectedChargeCount: fc.constantFrom(0, 0, 0, 1),
    }),
    { minLength: 2, maxLength: 5 },
  ),
});

function getStepDate(step) {
  return addCalendarDays(START_DATE, step * DAYS_PER_STEP);
}

/** Creates a unit with the owner's charges, and returns the recordings of their checks. */
async function planRecordings(community, label, { charges, checks }, isDelayed) {
  const unit = await createUnit(community, { label });
  const chargeIds = [];
  for (const { amountCents, dueStep } of charges) {
    chargeIds.push(
      (await createCharge(unit, { type: 'other', amountCents, dueDate: getStepDate(dueStep) })).id,
    );
  }
  return checks.map(({ amountCents, receivedStep, delayStepCount, selectedChargeCount }) => ({
    unit,
    date: getStepDate(receivedStep + (isDelayed ? delayStepCount : 0)),
    check: {
      amountCents,
      receivedOn: getStepDate(receivedStep),
      chargeIds: chargeIds.slice(0, selectedChargeCount),
    },
  }));
}

test('the same checks, recorded on time or late and in any order, end in the same balance', () =>
  assertProperty(fc.tuple(...range(OWNER_COUNT).map(() => ownerArbitrary)), async (owners) => {
    const { server, community } = await createUnitFixture({ today: START_DATE });
    const planAll = (labelPrefix, isDelayed) =>
      Promise.all(
        owners.map((owner, index) => planRecordings(community, labelPrefix + index, owner, isDelayed)),
      );
    const listBalances = (plans) => Promise.all(plans.map(([{ unit }]) => getBalanceCents(unit)));
    const timelyPlans = await planAll('A', false);
    const delayedPlans = await planAll('B', true);
    const recordings = [...timelyPlans, ...delayedPlans].flat();

    for (const date of uniq([...BILLING_DATES, ...recordings.map((recording) => recording.date)]).sort()) {
      await runBillingJobs(server, date);
      for (const { unit, check } of recordings.filter((recording) => recording.date === date)) {
        await recordCheck(unit, check);
      }
    }

    expect(await listBalances(delayedPlans)).toEqual(await listBalances(timelyPlans));
  }));
