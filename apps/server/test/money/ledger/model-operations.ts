import { addCalendarDays, CHARGE_TYPES, endpoints, getMonthStart } from '@hoa/contract';
import fc from 'fast-check';
import { expect } from 'vitest';
import { createUnit, getLedger } from '../../support';
import { AccountModel } from './account-model';
import { createUnitFixture, runBillingJobs } from './support';

// Each operation changes one account on the server, through `state.sendChange`, and in its model.

const START_DATE = '2027-03-10';
const OPERATION_COUNT = 40;

/** Returns undefined when `items` is empty. */
export function pickItem(items, index) {
  return items[index % items.length];
}

export async function getServerEntryId({ unit, model }, entry) {
  return (await getLedger(unit)).items[model.listEntriesNewestFirst().indexOf(entry)].id;
}

export function findActiveDues(model, date) {
  return model.listDuesInMonth(date).find((dues) => !dues.isVoid);
}

/** Autopay restarts the grace period of dues that it takes late or in part. */
export async function readGracePeriods({ unit, model, isAutopayEnrolled }) {
  const items = isAutopayEnrolled ? (await getLedger(unit)).items : [];
  for (const { dueDate, overdueOn } of items.filter(
    ({ type, status }) => type === 'dues' && status !== 'void',
  )) {
    findActiveDues(model, dueDate).lateFeeDate = overdueOn;
  }
}

async function postCharge({ sendChange, today }, { unit, model }, { type, amountCents, dayOffset }) {
  const charge = { type, amountCents, dueDate: addCalendarDays(today, dayOffset) };
  const isAllowed = type !== 'dues' || model.listDuesInMonth(charge.dueDate).every((dues) => dues.isVoid);
  const response = await sendChange(unit, 'createCharge', charge);
  expect(response.statusCode).toBe(isAllowed ? 200 : 409);
  if (isAllowed) {
    model.addCharge(charge, today);
  }
}

async function postPayment(
  { sendChange, today },
  account,
  { amountCents, dayCount, entryIndex, hasSelection },
) {
  const { unit, model } = account;
  const receivedOn = addCalendarDays(today, -dayCount);
  const charge = pickItem(model.listOpenCharges(), entryIndex);
  const selectedCharges = hasSelection && charge ? [charge] : [];
  const chargeIds = await Promise.all(selectedCharges.map((entry) => getServerEntryId(account, entry)));
  await sendChange(unit, 'recordOfflinePayment', {
    amountCents,
    receivedOn,
    chargeIds,
    paymentMethod: 'check',
  });
  model.addEntry({ kind: 'payment', amountCents, postedOn: receivedOn, selectedCharges }, today);
  model.applyLateFees(today);
}

async function postCredit({ sendChange, today }, { unit, model }, { amountCents }) {
  await sendChange(unit, 'createCredit', { amountCents, reason: 'Goodwill' });
  model.addEntry({ kind: 'credit', amountCents }, today);
  model.applyLateFees(today);
}

function billMonthNormally({ unit, model }, date, today) {
  const dueDate = getMonthStart(date);
  for (const dues of model.listDuesInMonth(date)) {
    dues.isPeriodBillable = true;
  }
  if (dueDate > START_DATE && dueDate <= today) {
    model.addScheduledDues({ amountCents: unit.duesCents, dueDate }, today);
  }
}

async function voidEntry({ sendChange, today }, account, { entryIndex, shouldForgivePeriod }) {
  const { unit, model } = account;
  const entry = pickItem(model.entries, entryIndex);
  if (entry === undefined) {
    return;
  }
  const isAllowed = !entry.isVoid && entry.kind !== 'reversal' && entry.reversedCents === 0;
  const entryId = await getServerEntryId(account, entry);
  const response = await sendChange(unit, 'voidLedgerEntry', {
    entryId,
    reason: 'Mistake',
    shouldVoidLateFee: true,
    shouldForgivePeriod,
  });
  expect(response.statusCode).toBe(isAllowed ? 200 : 409);
  if (!isAllowed) {
    return;
  }
  model.voidEntry(entry, today);
  if (entry.fee) {
    model.voidEntry(entry.fee, today);
  }
  if (entry.type === 'dues' && !shouldForgivePeriod) {
    billMonthNormally(account, entry.dueDate, today);
  }
  await readGracePeriods(account);
  model.applyLateFees(today);
}

async function reversePayment({ sendChange, today }, account, operation) {
  const { unit, model } = account;
  const { entryIndex, isRefund, isPartial } = operation;
  const sources = model.entries.filter(({ kind }) => kind === 'payment' || (isRefund && kind === 'credit'));
  const source = pickItem(sources, entryIndex);
  if (source === undefined) {
    return;
  }
  const amountCents = isPartial ? operation.amountCents : source.amountCents;
  const isStillOwed = !isRefund || operation.isStillOwed;
  const isAllowed = !source.isVoid && amountCents <= source.amountCents - source.reversedCents;
  const entryId = await getServerEntryId(account, source);
  const refund = isRefund ? { paymentMethod: 'check' } : undefined;
  const response = await sendChange(unit, 'reversePayment', {
    entryId,
    amountCents,
    isStillOwed,
    refund,
    reason: 'Went back',
  });
  expect(response.statusCode).toBe(isAllowed ? 200 : 409);
  if (isAllowed) {
    model.reversePayment(source, { amountCents, isRefund, isStillOwed }, today);
    model.applyLateFees(today);
  }
}

/** Advances the clock by less than a month and runs the jobs for every account. */
async function runJobs(state, _account, { dayCount }) {
  const today = addCalendarDays(state.today, dayCount);
  const dueDate = getMonthStart(today);
  await runBillingJobs(state.server, today);
  for (const { unit, model } of state.accounts) {
    if (dueDate > state.today) {
      model.addScheduledDues({ amountCents: unit.duesCents, dueDate }, today);
    }
    model.allocateCredit(today);
    model.applyLateFees(today, { isJob: true });
  }
  state.today = today;
}

const OPERATIONS = { postCharge, postPayment, postCredit, voidEntry, reversePayment, runJobs };

const operationArbitrary = fc.record({
  // The jobs appear twice, so that enough months pass for dues to be late.
  name: fc.constantFrom(...Object.keys(OPERATIONS), 'runJobs'),
  accountIndex: fc.constantFrom(0, 0, 1),
  entryIndex: fc.nat(),
  type: fc.constantFrom(...CHARGE_TYPES),
  amountCents: fc.oneof(fc.constantFrom(2500, 17500, 20000), fc.integer({ min: 1, max: 30000 })),
  dayOffset: fc.integer({ min: -70, max: 70 }),
  dayCount: fc.nat(27),
  hasSelection: fc.boolean(),
  shouldForgivePeriod: fc.boolean(),
  isRefund: fc.boolean(),
  isPartial: fc.boolean(),
  isStillOwed: fc.boolean(),
});

export const operationsArbitrary = fc.array(operationArbitrary, {
  minLength: OPERATION_COUNT,
  maxLength: OPERATION_COUNT,
});

export function sendToLedger(unit, endpointName, input) {
  return unit.community.board.send(endpoints[endpointName], { unitId: unit.id, ...input });
}

export async function createModelState(sendChange = sendToLedger) {
  const { server, community, board, unit } = await createUnitFixture({ today: START_DATE });
  const units = [unit, await createUnit(community, { label: '7A', duesCents: 17500 })];
  const accounts = units.map((accountUnit) => ({ unit: accountUnit, model: new AccountModel() }));
  return { server, board, accounts, sendChange, today: START_DATE };
}

export function applyOperation(state, operation) {
  return OPERATIONS[operation.name](state, state.accounts[operation.accountIndex], operation);
}
