import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import {
  createAccountingFixture,
  createBankTransfer,
  createExpense,
  insertClosedMonth,
  listRegisterItems,
  sendExpenseUpdate,
  sendExpenseVoid,
} from '../journal/support';

test('the register lists records by date, newest first, each with the balance after it', async () => {
  const { accounting } = await createAccountingFixture();
  await createBankTransfer(accounting, { transferredOn: '2027-03-09', amountCents: 15000 });
  await createExpense(accounting, { paidOn: '2027-03-02', amountCents: 18000, checkNumber: '1041' });

  expect(await listRegisterItems(accounting)).toMatchObject([
    { title: 'Transfer', detail: 'Operating to Reserves', amountCents: -15000, runningBalanceCents: 967000 },
    { title: 'GreenLine Lawn', detail: 'Landscaping', checkNumber: '1041', runningBalanceCents: 982000 },
    { title: 'Starting balance', runningBalanceCents: 1000000 },
  ]);
});

test('a record is outstanding once a statement of a later day lacks it', async () => {
  const { accounting, board, operatingId: bankAccountId } = await createAccountingFixture();
  await createExpense(accounting, { paidOn: '2027-03-02' });
  await createExpense(accounting, { paidOn: '2027-03-09' });

  await board.call(endpoints.createReconciliation, {
    bankAccountId,
    statementDate: '2027-03-05',
    statementBalanceCents: 1000000,
  });

  expect(await listRegisterItems(accounting)).toMatchObject([
    { postedOn: '2027-03-09', isOutstanding: false },
    { postedOn: '2027-03-02', isOutstanding: true },
    { title: 'Starting balance', isOutstanding: false },
  ]);
});

test('an edited record is in the register once', async () => {
  const { accounting, board } = await createAccountingFixture();

  await sendExpenseUpdate(board, await createExpense(accounting), { paidOn: '2027-03-02' });

  expect(await listRegisterItems(accounting)).toMatchObject([
    { postedOn: '2027-03-02' },
    { title: 'Starting balance' },
  ]);
});

test('a void record stays in the register, and changes no balance on any page', async () => {
  const { accounting, board, operatingId: bankAccountId } = await createAccountingFixture();
  const expense = await createExpense(accounting, { amountCents: 18000 });
  await createExpense(accounting, { amountCents: 500 });
  await sendExpenseVoid(board, expense);
  const { nextCursor } = await board.call(endpoints.getRegister, { bankAccountId, limit: 1 });

  const { items } = await board.call(endpoints.getRegister, { bankAccountId, cursor: nextCursor });

  expect(items).toMatchObject([
    { amountCents: -18000, isVoid: true, runningBalanceCents: 1000000 },
    { title: 'Starting balance', runningBalanceCents: 1000000 },
  ]);
});

test("voiding a closed month's check adds a reversal on the first open day", async () => {
  const { accounting, board, community } = await createAccountingFixture({ today: '2027-04-03' });
  const expense = await createExpense(accounting, { paidOn: '2027-03-28', amountCents: 9000 });
  await insertClosedMonth(community, '2027-03-01');

  await sendExpenseVoid(board, expense);

  expect((await listRegisterItems(accounting)).slice(0, 2)).toMatchObject([
    { postedOn: '2027-04-01', amountCents: 9000, isReversal: true, runningBalanceCents: 1000000 },
    { postedOn: '2027-03-28', amountCents: -9000, isVoid: false, runningBalanceCents: 991000 },
  ]);
});

test('the overview has the total at the end of each month, and today', async () => {
  const { accounting, board } = await createAccountingFixture({ today: '2027-04-03' });
  await createExpense(accounting, { paidOn: '2027-03-31', amountCents: 18000 });
  await createExpense(accounting, { paidOn: '2027-04-01', amountCents: 2000 });

  expect((await board.call(endpoints.getBankOverview)).history).toEqual([
    { date: '2027-02-28', balanceCents: 6000000 },
    { date: '2027-03-31', balanceCents: 5982000 },
    { date: '2027-04-03', balanceCents: 5980000 },
  ]);
});

test('the next check number follows the last one of that bank account', async () => {
  const { accounting, board } = await createAccountingFixture();

  await createExpense(accounting, { checkNumber: '1041' });

  expect((await board.call(endpoints.getBankOverview)).bankAccounts).toMatchObject([
    { nextCheckNumber: '1042' },
    { nextCheckNumber: null },
  ]);
});

test('a bank account with money in it cannot be closed', async () => {
  const { board, reserveId } = await createAccountingFixture();

  const { body } = await board.send(endpoints.updateBankAccount, {
    bankAccountId: reserveId,
    isClosed: true,
  });

  expect(body.message).toBe('Reserves still has $50,000.00. Record where that went first.');
});

test('the last operating account cannot be closed', async () => {
  const { accounting, board, operatingId } = await createAccountingFixture();
  await createBankTransfer(accounting, { amountCents: 1000000 });

  const { body } = await board.send(endpoints.updateBankAccount, {
    bankAccountId: operatingId,
    isClosed: true,
  });

  expect(body.code).toBe('last_operating_account');
});

async function createClosedReserves() {
  const fixture = await createAccountingFixture();
  const bankAccountId = fixture.reserveId;
  const expense = await createExpense(fixture.accounting, { bankAccountId, amountCents: 5000000 });
  await fixture.board.call(endpoints.updateBankAccount, { bankAccountId, isClosed: true });
  return { ...fixture, bankAccountId, expense };
}

test('the balance of a closed bank account cannot change', async () => {
  const { board, expense } = await createClosedReserves();

  const { body } = await sendExpenseVoid(board, expense);

  expect(body.message).toBe('Reserves is closed. Reopen it first.');
});

test('a reopened bank account takes changes again', async () => {
  const { board, bankAccountId, expense } = await createClosedReserves();

  await board.call(endpoints.updateBankAccount, { bankAccountId, isClosed: false });

  expect((await sendExpenseVoid(board, expense)).statusCode).toBe(200);
});
