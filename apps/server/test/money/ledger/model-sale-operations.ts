import { addCalendarDays, endpoints, getLatestDate, getMonthStart } from '@hoa/contract';
import { pick, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect } from 'vitest';
import { enrollInAutopay } from '../../../dev/payment-factories';
import { createResident, sellUnit } from '../../support';
import { runMoneyJobs } from '../payments/support';
import { AccountModel } from './account-model';
import {
  applyOperation,
  findActiveDues,
  getServerEntryId,
  operationsArbitrary,
  pickItem,
  readGracePeriods,
} from './model-operations';

// More operations for the model: sales, moved payments and autopay. What autopay takes, and when, is read from the
// server, since `autopay-property.test.ts` checks that. The model predicts what it then does to the ledger.

const MAX_CLOSING_AGE_DAYS = 45;

async function readNewDebits({ server, today, counts }, { unit, model, isAutopayEnrolled }) {
  const { paymentProcessor, clock } = server.context;
  const filter = { accountRef: paymentProcessor.defaultAccountRef, since: clock.getNow() };
  const debits = (await paymentProcessor.listConfirmedPayments(filter))
    .filter(({ ownershipId }) => ownershipId === unit.ownershipId)
    .filter(({ paymentRef }) => !model.entries.some((entry) => entry.paymentRef === paymentRef));
  for (const { amountCents, paymentRef, autopayPeriodStart } of debits) {
    const dues = findActiveDues(model, autopayPeriodStart);
    expect(isAutopayEnrolled).toBe(true);
    expect(amountCents).toBeLessThanOrEqual(model.getOutstandingCents(dues));
    model.addEntry({ kind: 'payment', amountCents, paymentRef, selectedCharges: [dues] }, today);
    counts.debits += 1;
  }
}

async function runJobs(state, _account, { dayCount }) {
  const previousDate = state.today;
  const today = addCalendarDays(previousDate, dayCount);
  const dueDate = getMonthStart(today);
  state.today = today;
  await runMoneyJobs(state.server, today);
  for (const account of state.accounts) {
    const { unit, model } = account;
    if (dueDate > previousDate && !account.isSold) {
      model.addScheduledDues({ amountCents: unit.duesCents, dueDate }, today);
    }
    model.allocateCredit(today);
    await readGracePeriods(account);
    await readNewDebits(state, account);
    model.applyLateFees(today, { isJob: true });
  }
}

async function enableAutopay(_state, account) {
  if (!account.isAutopayEnrolled) {
    await enrollInAutopay(account.unit, await createResident(account.unit));
    account.isAutopayEnrolled = true;
  }
}

function listMovablePayments({ entries }) {
  return entries.filter(
    ({ kind, isVoid, reversedCents, paymentRef }) =>
      kind === 'payment' && !isVoid && !reversedCents && !paymentRef,
  );
}

/** The target can be a former owner. */
async function movePayment({ board, accounts, today, counts }, source, { entryIndex }) {
  const payment = pickItem(listMovablePayments(source.model), entryIndex);
  const target = pickItem(
    accounts.filter((account) => account !== source),
    entryIndex,
  );
  if (payment === undefined) {
    return;
  }
  await board.call(endpoints.movePayment, {
    entryId: await getServerEntryId(source, payment),
    unitId: target.unit.id,
    ownershipId: target.unit.ownershipId,
    reason: 'Wrong unit',
  });
  source.model.movePayment(payment, target.model, today);
  await readGracePeriods(source);
  for (const { model } of [source, target]) {
    model.applyLateFees(today);
    model.reallocateMoney([payment], today);
  }
  counts.movedPayments += 1;
}

/** Returns the buyer's model. */
function divideModel(sellerModel, { charges, payments }, today) {
  const buyerModel = new AccountModel();
  const copies = new Map();
  for (const entry of charges.flatMap((charge) => [charge, charge.fee ?? charge])) {
    entry.isVoid = true;
  }
  sellerModel.allocations = sellerModel.allocations.filter(({ charge }) => !charge.isVoid);
  sellerModel.allocateCredit(today);
  for (const charge of sortBy(charges, ['dueDate'])) {
    const fields = pick(charge, ['type', 'amountCents', 'dueDate']);
    copies.set(charge, buyerModel.addCharge(fields, today, getLatestDate(charge.dueDate, today)));
  }
  for (const payment of sortBy(payments, ['postedOn'])) {
    payment.selectedCharges.push(...payment.selectedCharges.flatMap((charge) => copies.get(charge) ?? []));
    sellerModel.movePayment(payment, buyerModel, today);
  }
  sellerModel.applyLateFees(today);
  sellerModel.reallocateMoney([...charges, ...payments], today);
  return buyerModel;
}

/** Gives the buyer about two of every three entries that the sale offers. */
async function recordSale({ accounts, today, counts }, account, { entryIndex }) {
  const { unit, model } = account;
  const date = addCalendarDays(today, -(entryIndex % MAX_CLOSING_AGE_DAYS));
  const closingDate = getLatestDate(date, account.openedOn ?? date);
  const isSelected = (_entry, index) => (entryIndex + index) % 3 > 0;
  const listServerIds = (entries) => Promise.all(entries.map((entry) => getServerEntryId(account, entry)));
  const charges = model.entries
    .filter(({ isVoid, isAutomaticFee, dueDate }) => !isVoid && !isAutomaticFee && dueDate > closingDate)
    .filter(isSelected);
  const payments = listMovablePayments(model)
    .filter(({ postedOn }) => postedOn > closingDate)
    .filter(isSelected);

  const { buyerOwnershipId } = await sellUnit(unit, closingDate, {
    chargeIds: await listServerIds(charges),
    paymentIds: await listServerIds(payments),
  });

  accounts[accounts.indexOf(account)] = {
    unit: { ...unit, ownershipId: buyerOwnershipId },
    model: divideModel(model, { charges, payments }, today),
    openedOn: closingDate,
  };
  accounts.push({ unit, model, isSold: true });
  counts.soldEntries += charges.length + payments.length;
}

const OPERATIONS = { runJobs, enableAutopay, movePayment, recordSale };

/** Replaces about a third of the basic operations. */
export const saleOperationsArbitrary = fc
  .tuple(
    operationsArbitrary,
    fc.infiniteStream(fc.constantFrom(...Object.keys(OPERATIONS), 'postPayment', ...Array(8).fill(null))),
  )
  .map(([operations, names]) =>
    operations.map((operation) => ({ ...operation, name: names.next().value ?? operation.name })),
  );

/** A debit is refunded through the processor, so the basic void and reversal must not pick one. */
function isCorrectionOfDebit({ entries }, { name, entryIndex, isRefund }) {
  const sources = entries.filter(({ kind }) => kind === 'payment' || (isRefund && kind === 'credit'));
  const candidates = { voidEntry: entries, reversePayment: sources }[name] ?? [];
  return pickItem(candidates, entryIndex)?.paymentRef !== undefined;
}

export async function applySaleOperation(state, operation) {
  const account = state.accounts[operation.accountIndex];
  if (operation.name in OPERATIONS) {
    await OPERATIONS[operation.name](state, account, operation);
  } else if (!isCorrectionOfDebit(account.model, operation)) {
    await applyOperation(state, operation);
  }
}
