import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { importLines } from '../../people/roster-import/support';
import {
  createBulkCharge,
  createCharge,
  createResident,
  createUnit,
  recordCheck,
  sellUnit,
} from '../../support';
import {
  createAccountingFixture,
  createDeposit,
  getReceivables,
  getTotals,
  insertClosedMonth,
  listRegisterItems,
  markRecordCleared,
  setUpAccounting,
} from '../journal/support';
import {
  createUnitFixture,
  getEntry,
  listCharges,
  recordRefund,
  reversePayment,
  setDate,
  voidEntry,
  voidLatestBulkCharge,
} from '../ledger/support';
import { createPaidStripeUnit } from '../payments/support';

const CHECK = { amountCents: 20000, receivedOn: '2027-03-05', checkNumber: '501' };

test('nothing is journaled until accounting is set up', async () => {
  const { server, unit } = await createUnitFixture();

  await recordCheck(unit, CHECK);

  expect(await server.context.database.selectFrom('journalEntries').select('id').execute()).toEqual([]);
});

test.each([
  ['dues', 'Dues'],
  ['special_assessment', 'Special assessments'],
  ['late_fee', 'Late fees'],
  ['fine', 'Fines'],
  ['other', 'Other owner charges'],
])('a charge of type %s is income in %s on its due date', async (type, categoryName) => {
  const { community, unit } = await createAccountingFixture();

  await createCharge(unit, { type, amountCents: 7500, dueDate: '2027-05-01' });

  expect(await getTotals(community, { startDate: '2027-05-01', endDate: '2027-05-01' })).toEqual({
    Receivables: 7500,
    [categoryName]: -7500,
  });
});

test('a charge goes to its chosen category', async () => {
  const { community, unit, getCategoryId } = await createAccountingFixture();

  await createCharge(unit, { type: 'other', amountCents: 7500, glAccountId: getCategoryId('Other income') });

  expect(await getTotals(community)).toEqual({ Receivables: 7500, 'Other income': -7500 });
});

test('a bulk charge keeps its chosen category when a sale gives it to the buyer', async () => {
  const { community, unit, getCategoryId } = await createAccountingFixture();
  await createBulkCharge(community, { amountCents: 7500, glAccountId: getCategoryId('Other income') });
  const [charge] = await listCharges(unit, 'other');

  const { buyerOwnershipId } = await sellUnit(unit, '2027-03-10', { chargeIds: [charge.id] });

  expect(await getReceivables(community)).toEqual({ [buyerOwnershipId]: 7500 });
  expect(await getTotals(community)).toEqual({ Receivables: 7500, 'Other income': -7500 });
});

test("a charge's category can be changed", async () => {
  const { board, community, unit, getCategoryId } = await createAccountingFixture();
  const { id: entryId } = await createCharge(unit, { type: 'other', amountCents: 7500 });

  await board.call(endpoints.updateEntryAccounting, { entryId, glAccountId: getCategoryId('Fines') });

  expect(await getTotals(community)).toEqual({ Receivables: 7500, Fines: -7500 });
});

test('a payment has no category to change', async () => {
  const { board, unit, getCategoryId } = await createAccountingFixture();
  const { id: entryId } = await recordCheck(unit, CHECK);

  const { body } = await board.send(endpoints.updateEntryAccounting, {
    entryId,
    glAccountId: getCategoryId('Fines'),
  });

  expect(body.code).toBe('entry_not_editable');
});

test("an owner does not see an entry's accounting", async () => {
  const { unit } = await createAccountingFixture();
  const owner = await createResident(unit);
  const { id: entryId } = await createCharge(unit);

  expect(await owner.call(endpoints.getLedgerEntry, { entryId })).not.toHaveProperty('accounting');
});

test('a credit reduces income', async () => {
  const { board, community, unit } = await createAccountingFixture();

  await board.call(endpoints.createCredit, { unitId: unit.id, amountCents: 2500, reason: 'Goodwill' });

  expect(await getTotals(community)).toEqual({ Receivables: -2500, 'Waivers and write-offs': 2500 });
});

test('balances that are imported as of a day after the start adjust the fund on that day', async () => {
  const { board, community } = await createAccountingFixture();

  await importLines(community, ['5A,Ana,,200,290', '5B,Tom,,200,-40'], { asOfDate: '2027-03-08' });

  expect(await getTotals(community, { startDate: '2027-03-08', endDate: '2027-03-08' })).toEqual({
    Receivables: 25000,
    'Fund balance': -25000,
  });
  expect(await board.call(endpoints.getAccountingSetup)).toMatchObject({ rosterBalanceDate: '2027-03-08' });
});

test('a dispute takes an online payment out of the processor balance', async () => {
  const { community, stripe, paymentRef, deliverEvents } = await createPaidStripeUnit();
  await setUpAccounting(community);

  stripe.createDispute(paymentRef);
  await deliverEvents();

  expect(await getTotals(community)).toEqual({ Receivables: 20000, Dues: -20000 });
});

test('a refund that fails puts the money back in the processor balance', async () => {
  const { community, stripe, paymentRef, deliverEvents } = await createPaidStripeUnit();
  await setUpAccounting(community);

  stripe.failRefund(stripe.createRefund(paymentRef, 5000).id);
  await deliverEvents();

  expect(await getTotals(community)).toEqual({ 'Processor balance': 20000, Dues: -20000 });
});

test('a return without bank details leaves the main bank account today', async () => {
  const { accounting, unit } = await createAccountingFixture();

  await reversePayment(unit, await recordCheck(unit, CHECK));

  expect((await listRegisterItems(accounting))[0]).toMatchObject({
    title: 'Returned payment · Unit 4B',
    postedOn: '2027-03-10',
    amountCents: -20000,
    checkNumber: null,
  });
});

test("a refund leaves the chosen bank account on the bank's date, with its check number", async () => {
  const { accounting, unit, reserveId } = await createAccountingFixture();

  await recordRefund(unit, await recordCheck(unit, CHECK), {
    refund: { paymentMethod: 'check', checkNumber: '1041' },
    bankAccountId: reserveId,
    bankDate: '2027-03-08',
  });

  expect((await listRegisterItems(accounting, reserveId))[0]).toMatchObject({
    title: 'Refund · Unit 4B',
    postedOn: '2027-03-08',
    amountCents: -20000,
    checkNumber: '1041',
  });
});

test.each([
  ['2027-03-04', 'The payment came later, on Mar 5, 2027.'],
  ['2027-03-11', "The date can't be in the future."],
])('a return dated %s is refused', async (bankDate, message) => {
  const { board, unit } = await createAccountingFixture();
  const { id: entryId } = await recordCheck(unit, CHECK);

  const { body } = await board.send(endpoints.reversePayment, { entryId, reason: 'Bounced', bankDate });

  expect(body.fieldErrors).toEqual({ bankDate: message });
});

test("a return's bank account and date can be corrected", async () => {
  const { board, unit, reserveId } = await createAccountingFixture();
  const { id: entryId } = await reversePayment(unit, await recordCheck(unit, CHECK));

  const entry = await board.call(endpoints.updateEntryAccounting, {
    entryId,
    bankAccountId: reserveId,
    bankDate: '2027-03-08',
  });

  expect(entry.accounting).toMatchObject({ bankAccountName: 'Reserves', bankDate: '2027-03-08' });
});

test('a moved payment changes both receivables, and stays in its reconciled deposit', async () => {
  const { accounting, board, community, unit } = await createAccountingFixture();
  const otherUnit = await createUnit(community, { label: '7A' });
  const check = await recordCheck(unit, CHECK);
  const deposit = await createDeposit(accounting, [check]);
  await markRecordCleared(community, deposit, '2027-03-10');

  await board.call(endpoints.movePayment, { entryId: check.id, unitId: otherUnit.id, reason: 'Wrong unit' });

  expect(await getReceivables(community, '2027-03-05')).toEqual({ [otherUnit.ownershipId]: -20000 });
  expect((await getEntry(unit, check)).accounting.deposit.id).toBe(deposit.id);
});

test('undoing a sale gives the seller their receivable back', async () => {
  const { board, community, unit } = await createAccountingFixture();
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-03-01' });
  const { id: transferId } = await sellUnit(unit, '2027-02-20');

  await board.call(endpoints.undoSale, { transferId, reason: 'Wrong unit' });

  expect(await getReceivables(community)).toEqual({ [unit.ownershipId]: 20000 });
});

test('voiding a bulk charge reverses all of its income', async () => {
  const { community } = await createAccountingFixture();
  await createUnit(community, { label: '7A' });
  await createBulkCharge(community);

  await voidLatestBulkCharge(community);

  expect(await getTotals(community)).toEqual({});
});

test("waiving a closed month's fee leaves that month, and shows on the first open day", async () => {
  const { server, community, unit } = await createAccountingFixture();
  const fee = await createCharge(unit, { type: 'late_fee', amountCents: 2500, dueDate: '2027-03-17' });
  setDate(server, '2027-04-03');
  await insertClosedMonth(community, '2027-03-01');

  await voidEntry(unit, fee);

  expect(await getTotals(community, { endDate: '2027-03-31' })).toMatchObject({ 'Late fees': -2500 });
  expect(await getTotals(community, { startDate: '2027-04-01', endDate: '2027-04-01' })).toMatchObject({
    'Late fees': 2500,
  });
});
