import { addCalendarDays, CHARGE_TYPES, endpoints, getMonthStart } from '@hoa/contract';
import fc from 'fast-check';
import { expect } from 'vitest';
import { getLedger, recordCheck } from '../support';
import { runBillingJobs } from './support';

// Each operation changes one account on the server and in its model.

async function postCharge({ board, today }, { unit, model }, { type, amountCents, dayOffset }) {
  const charge = { type, amountCents, dueDate: addCalendarDays(today, dayOffset) };
  const isAllowed = type !== 'dues' || model.listDuesInMonth(charge.dueDate).every((dues) => dues.isVoid);
  const response = await board.send(endpoints.createCharge, { ...charge, unitId: unit.id });
  expect(response.statusCode).toBe(isAllowed ? 200 : 409);
  if (isAllowed) {
    model.addCharge(charge, today);
  }
}

async function postPayment({ today }, { unit, model }, { amountCents, dayCount }) {
  const payment = { amountCents, receivedOn: addCalendarDays(today, -dayCount) };
  await recordCheck(unit, payment);
  model.addPayment(payment, today);
}

async function postCredit({ board, today }, { unit, model }, { amountCents }) {
  await board.call(endpoints.createCredit, { unitId: unit.id, amountCents, reason: 'Goodwill' });
  model.addEntry({ kind: 'credit', amountCents }, today);
}

async function getServerEntryId({ unit, model }, entry) {
  return (await getLedger(unit)).items[model.listEntriesNewestFirst().indexOf(entry)].id;
}

async function voidEntry({ board, today }, account, { entryIndex }) {
  const { entries } = account.model;
  const entry = entries[entryIndex % entries.length];
  if (entry === undefined) {
    return;
  }
  const isAllowed = !entry.isVoid && entry.kind !== 'reversal' && entry.reversedCents === 0;
  const entryId = await getServerEntryId(account, entry);
  const response = await board.send(endpoints.voidLedgerEntry, { entryId, reason: 'Mistake' });
  expect(response.statusCode).toBe(isAllowed ? 200 : 409);
  if (isAllowed) {
    account.model.voidEntry(entry, today);
  }
}

async function reversePayment({ board, today }, account, { entryIndex, amountCents }) {
  const payments = account.model.entries.filter((entry) => entry.kind === 'payment');
  const payment = payments[entryIndex % payments.length];
  if (payment === undefined) {
    return;
  }
  const isAllowed = !payment.isVoid && amountCents <= payment.amountCents - payment.reversedCents;
  const entryId = await getServerEntryId(account, payment);
  const response = await board.send(endpoints.reversePayment, { entryId, amountCents, reason: 'Bounced' });
  expect(response.statusCode).toBe(isAllowed ? 200 : 409);
  if (isAllowed) {
    account.model.reversePayment(payment, amountCents, today);
  }
}

/** Advances the clock by less than a month and runs the jobs for every account. */
async function runJobs(state, _account, { dayCount }) {
  const today = addCalendarDays(state.today, dayCount);
  const dueDate = getMonthStart(today);
  await runBillingJobs(state.server, today);
  for (const { unit, model } of state.accounts) {
    if (dueDate > state.today && model.listDuesInMonth(dueDate).length === 0) {
      model.addCharge({ type: 'dues', amountCents: unit.duesCents, dueDate }, today);
    }
    model.addLateFees(today);
  }
  state.today = today;
}

const OPERATIONS = { postCharge, postPayment, postCredit, voidEntry, reversePayment, runJobs };

export const operationArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS)),
  accountIndex: fc.nat(),
  entryIndex: fc.nat(),
  type: fc.constantFrom(...CHARGE_TYPES),
  amountCents: fc.oneof(fc.constantFrom(2500, 17500, 20000), fc.integer({ min: 1, max: 30000 })),
  dayOffset: fc.integer({ min: -70, max: 40 }),
  dayCount: fc.nat(27),
});

export function applyOperation(state, operation) {
  const account = state.accounts[operation.accountIndex % state.accounts.length];
  return OPERATIONS[operation.name](state, account, operation);
}
