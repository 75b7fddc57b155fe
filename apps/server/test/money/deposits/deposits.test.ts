import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { recordCheck } from '../../support';
import { createAccountingFixture, createDeposit, getTotals } from '../journal/support';
import { reversePayment, voidEntry } from '../ledger/support';

/** Unit 4B's check for $400 was received on March 5. */
async function createCheckFixture() {
  const fixture = await createAccountingFixture();
  return {
    ...fixture,
    check: await recordCheck(fixture.unit, { amountCents: 40000, receivedOn: '2027-03-05' }),
  };
}

async function listUndepositedIds(board) {
  return (await board.call(endpoints.listUndepositedPayments)).items.map(({ id }) => id);
}

test('a deposit moves its payments from Undeposited funds to the bank', async () => {
  const { accounting, community, unit, check } = await createCheckFixture();
  await recordCheck(unit, { amountCents: 500, receivedOn: '2027-03-06' });

  await createDeposit(accounting, [check, check]);

  expect(await getTotals(community)).toEqual({
    'Bank accounts': 40000,
    'Undeposited funds': 500,
    Receivables: -40500,
  });
});

test('a deposit to a reserve account crosses funds through Transfers', async () => {
  const { accounting, community, check, reserveId } = await createCheckFixture();

  await createDeposit(accounting, [check], { bankAccountId: reserveId });

  expect(await getTotals(community)).toEqual({ Transfers: 40000, Receivables: -40000 });
  expect(await getTotals(community, { fund: 'reserve' })).toEqual({
    'Bank accounts': 40000,
    Transfers: -40000,
  });
});

test('of two simultaneous deposits of one check, one is refused', async () => {
  const { accounting, check } = await createCheckFixture();

  const results = await Promise.allSettled([
    createDeposit(accounting, [check]),
    createDeposit(accounting, [check]),
  ]);

  expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual([
    expect.stringContaining('The $400.00 payment from Unit 4B is already in a deposit.'),
  ]);
});

test('a deposit cannot be older than one of its payments', async () => {
  const { accounting, check } = await createCheckFixture();

  await expect(createDeposit(accounting, [check], { depositedOn: '2027-03-04' })).rejects.toThrow(
    'came later, on Mar 5, 2027',
  );
});

test('a void payment cannot be deposited', async () => {
  const { accounting, unit, check } = await createCheckFixture();
  await voidEntry(unit, check);

  await expect(createDeposit(accounting, [check])).rejects.toThrow('is void');
});

test('a deposited payment cannot be voided', async () => {
  const { accounting, unit, check } = await createCheckFixture();
  await createDeposit(accounting, [check], { depositedOn: '2027-03-08' });

  await expect(voidEntry(unit, check)).rejects.toThrow(
    'This payment is in the deposit of Mar 8, 2027. Take it out of that deposit first.',
  );
});

test('a returned check can still join a deposit, and the two cancel out', async () => {
  const { accounting, community, unit, check } = await createCheckFixture();
  await reversePayment(unit, check);

  await createDeposit(accounting, [check]);

  expect(await getTotals(community)).toEqual({});
});

test('a returned check stays in its deposit', async () => {
  const { accounting, board, unit, check } = await createCheckFixture();
  const { id: depositId } = await createDeposit(accounting, [check]);

  await reversePayment(unit, check);

  expect(await board.call(endpoints.getDeposit, { depositId })).toMatchObject({
    amountCents: 40000,
    payments: [{ id: check.id, reversalType: 'return' }],
  });
});

test('a payment that is taken out of a deposit is undeposited again', async () => {
  const { accounting, board, unit, check } = await createCheckFixture();
  const otherCheck = await recordCheck(unit, { amountCents: 500, receivedOn: '2027-03-06' });
  const deposit = await createDeposit(accounting, [check, otherCheck]);

  const { amountCents } = await board.call(endpoints.updateDeposit, {
    ...deposit,
    depositId: deposit.id,
    paymentIds: [check.id],
  });

  expect(amountCents).toBe(40000);
  expect(await listUndepositedIds(board)).toEqual([otherCheck.id]);
});

test('the payments of a void deposit are undeposited again', async () => {
  const { accounting, board, check } = await createCheckFixture();
  const { id: depositId } = await createDeposit(accounting, [check]);

  await board.call(endpoints.voidDeposit, { depositId, reason: 'Mistake' });

  expect(await listUndepositedIds(board)).toEqual([check.id]);
});

test('Today lists the undeposited checks as one item', async () => {
  const { board, unit } = await createCheckFixture();
  await recordCheck(unit, { amountCents: 500, receivedOn: '2027-03-06' });

  const { items } = await board.call(endpoints.rebuildDailyReport);

  expect(items).toMatchObject([
    { kind: 'undeposited_payments', summary: '2 checks to deposit · $405.00 · since Mar 5' },
  ]);
});

test("Today's item is done once its checks are deposited", async () => {
  const { accounting, board, check } = await createCheckFixture();
  await board.call(endpoints.rebuildDailyReport);

  await createDeposit(accounting, [check]);

  expect((await board.call(endpoints.getBoardDashboard)).dailyReport.items).toMatchObject([{ isDone: true }]);
});
