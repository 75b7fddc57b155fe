import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { recordCheck, runJob, setClock } from '../../support';
import { getBalanceSheet } from '../financial-reports/support';
import { createDeposit, getTotals, markRecordCleared, setUpAccounting } from '../journal/support';
import { createPaidStripeUnit, createStripeUnit } from '../payments/support';
import { listPayouts, syncProcessor } from './support';

/** On March 10, Stripe holds $193.90 of a $200.00 card payment. */
async function createFixture(createUnitFixture = createPaidStripeUnit) {
  const fixture = await createUnitFixture();
  return { ...fixture, accounting: await setUpAccounting(fixture.community) };
}

/** Like `createFixture`, on March 12, when the payout has arrived. */
async function createPaidOutFixture() {
  const fixture = await createFixture();
  const { id: payoutRef } = fixture.stripe.createPayout(fixture.accountRef, '2027-03-12');
  await syncProcessor(fixture.server, '2027-03-12');
  const [payout] = await listTransactions(fixture.board, 'payouts');
  return { ...fixture, payoutRef, payout };
}

async function listTransactions(board, filter) {
  return (await board.call(endpoints.listProcessorTransactions, { filter })).items;
}

function sendUpdate(board, { id }, changes) {
  return board.send(endpoints.updateProcessorTransaction, { processorTransactionId: id, ...changes });
}

function disputeAfterRefund({ stripe, paymentRef }) {
  return { refund: stripe.createRefund(paymentRef, 5000), dispute: stripe.createDispute(paymentRef) };
}

test.each([
  ['a refund', ({ stripe, paymentRef }) => stripe.createRefund(paymentRef, 5000)],
  [
    'a failed refund',
    ({ stripe, paymentRef }) => stripe.failRefund(stripe.createRefund(paymentRef, 5000).id),
  ],
  ['a dispute', ({ stripe, paymentRef }) => stripe.createDispute(paymentRef)],
  ['a won dispute', ({ stripe, paymentRef }) => stripe.winDispute(stripe.createDispute(paymentRef).id)],
  ['a full dispute of a partly refunded payment', disputeAfterRefund],
  ['winning such a dispute', (fixture) => fixture.stripe.winDispute(disputeAfterRefund(fixture).dispute.id)],
  [
    'a fee by itself',
    ({ stripe, accountRef }) => stripe.addBalanceTransaction({ account: accountRef }, 'fee', -150),
  ],
])("the processor balance equals Stripe's after %s", async (_description, changeBalance) => {
  const fixture = await createFixture();
  changeBalance(fixture);
  await fixture.deliverEvents();

  await syncProcessor(fixture.server, '2027-03-11');

  const { processorBalanceCents } = await getBalanceSheet(fixture.community);
  expect(processorBalanceCents).toBe(fixture.stripe.getBalanceCents(fixture.accountRef));
  expect(await listTransactions(fixture.board, 'needs_review')).toEqual([]);
});

test('what a later dispute takes beyond the payment is a fee', async () => {
  const fixture = await createFixture();
  await syncProcessor(fixture.server, '2027-03-11');
  disputeAfterRefund(fixture);

  await syncProcessor(fixture.server, '2027-03-12');

  expect(await getTotals(fixture.community)).toMatchObject({ 'Processing fees': 610 + 1500 + 5000 });
});

test('a failed bank debit leaves only its fees', async () => {
  const { server, stripe, community, startPayment, deliverEvents } = await createFixture(createStripeUnit);
  const paymentRef = await startPayment();
  stripe.confirmPayment(paymentRef, TEST_NUMBERS.approvedBank);
  stripe.failBankDebit(paymentRef);
  await deliverEvents();

  await syncProcessor(server, '2027-03-11');

  expect(await getTotals(community)).toMatchObject({ 'Processing fees': 560, 'Processor balance': -560 });
});

test("dates a fee in the community's time zone", async () => {
  const { server, stripe, accountRef, board } = await createFixture(createStripeUnit);
  setClock(server, '2027-04-01T02:00:00Z');
  stripe.addBalanceTransaction({ account: accountRef }, 'fee', -150);

  await runJob(server, 'processor-sync');

  expect(await listTransactions(board)).toMatchObject([{ occurredOn: '2027-03-31' }]);
});

test('reads every page', async () => {
  const { server, stripe, accountRef, community } = await createFixture(createStripeUnit);
  Array.from({ length: 250 }, () => stripe.addBalanceTransaction({ account: accountRef }, 'fee', -1));

  await syncProcessor(server, '2027-03-11');

  expect(await getTotals(community)).toMatchObject({ 'Processing fees': 250 });
});

test('catches up after a failed run', async () => {
  const { server, stripe, community } = await createFixture();
  stripe.failNextRequest('GET /v1/balance_transactions');
  await syncProcessor(server, '2027-03-11');

  await syncProcessor(server, '2027-03-20');

  expect(await getTotals(community)).toMatchObject({ 'Processing fees': 610 });
});

test('asks Stripe once a day for a community without accounting', async () => {
  const { server, stripe } = await createStripeUnit();

  for (const now of ['2027-03-10T18:00:00Z', '2027-03-11T17:00:00Z', '2027-03-11T18:00:00Z']) {
    await runJob(server, 'processor-sync', now);
  }

  expect(stripe.getRequests('GET /v1/balance_transactions')).toHaveLength(2);
});

describe('a payout', () => {
  test('is not in the bank while it is on its way', async () => {
    const { server, stripe, accountRef, accounting } = await createFixture();
    stripe.createPayout(accountRef, '2027-03-15');

    await syncProcessor(server, '2027-03-14');

    expect(await listPayouts(accounting)).toEqual([]);
  });

  test('is posted on its UTC arrival date, however long before it was created', async () => {
    const { server, stripe, accountRef, accounting } = await createFixture();
    stripe.createPayout(accountRef, '2027-03-15');
    await syncProcessor(server, '2027-03-14');

    await syncProcessor(server, '2027-03-15');

    expect(await listPayouts(accounting)).toEqual([{ postedOn: '2027-03-15', amountCents: 19390 }]);
  });

  test('that fails returns to the processor balance', async () => {
    const { server, stripe, community, accounting, payoutRef } = await createPaidOutFixture();
    stripe.failPayout(payoutRef);

    await syncProcessor(server, '2027-03-13');

    expect(await listPayouts(accounting)).toEqual([]);
    expect(await getBalanceSheet(community)).toMatchObject({ processorBalanceCents: 19390 });
  });

  test('that fails on its way never reaches the register', async () => {
    const { server, stripe, accountRef, accounting } = await createFixture();
    stripe.failPayout(stripe.createPayout(accountRef, '2027-03-15').id);

    await syncProcessor(server, '2027-03-11');
    await syncProcessor(server, '2027-03-16');

    expect(await listPayouts(accounting)).toEqual([]);
  });

  test('that fails after the bank showed it is taken back from the bank', async () => {
    const { server, stripe, community, accounting, payoutRef, payout } = await createPaidOutFixture();
    await markRecordCleared(community, payout);
    stripe.failPayout(payoutRef);

    await syncProcessor(server, '2027-03-13');

    expect(await listPayouts(accounting)).toMatchObject([{ amountCents: -19390 }, { amountCents: 19390 }]);
  });

  test('can move to another bank account, where later ones follow it', async () => {
    const { server, stripe, accountRef, board, accounting, payout } = await createPaidOutFixture();
    await sendUpdate(board, payout, { bankAccountId: accounting.reserveId });
    stripe.addBalanceTransaction({ account: accountRef }, 'fee', -150);
    stripe.createPayout(accountRef, '2027-03-13');

    await syncProcessor(server, '2027-03-13');

    expect(await listPayouts(accounting, accounting.reserveId)).toMatchObject([
      { amountCents: -150 },
      { amountCents: 19390 },
    ]);
    expect(await listPayouts(accounting)).toEqual([]);
  });

  test('cannot move once it is matched', async () => {
    const { community, board, accounting, payout } = await createPaidOutFixture();
    await markRecordCleared(community, payout);

    const { body } = await sendUpdate(board, payout, { bankAccountId: accounting.reserveId });

    expect(body.code).toBe('record_cleared');
  });

  test('takes no category', async () => {
    const { board, accounting, payout } = await createPaidOutFixture();

    const { body } = await sendUpdate(board, payout, { glAccountId: accounting.getCategoryId('Dues') });

    expect(body.code).toBe('category_not_editable');
  });
});

describe('review', () => {
  /** Stripe has also taken $75.00, less a $2.48 fee, outside the app. */
  async function createUnexplainedPayment() {
    const fixture = await createFixture(createStripeUnit);
    const { server, stripe, accountRef, board } = fixture;
    const charge = stripe.createObject('ch', {
      object: 'charge',
      account: accountRef,
      payment_intent: 'pi_outside',
    });
    stripe.addBalanceTransaction(charge, 'charge', 7500, { fee: 248, description: 'Clubhouse' });
    await syncProcessor(server, '2027-03-11');
    const [payment] = await listTransactions(board, 'needs_review');
    return { ...fixture, payment };
  }

  test('gets a payment that the app did not start, and only its fee is posted', async () => {
    const { community, payment } = await createUnexplainedPayment();

    expect(payment).toMatchObject({ type: 'other', amountCents: 7500, description: 'Clubhouse' });
    expect(await getTotals(community)).toMatchObject({ 'Processor balance': -248 });
  });

  test('gets a row of an unknown category', async () => {
    const { server, stripe, accountRef, board } = await createFixture();
    stripe.addBalanceTransaction({ account: accountRef }, 'climate_order_purchase', -1200);

    await syncProcessor(server, '2027-03-11');

    expect(await listTransactions(board, 'needs_review')).toMatchObject([{ amountCents: -1200 }]);
  });

  test('does not get money that Stripe only sets aside', async () => {
    const { server, stripe, accountRef, board } = await createFixture();
    stripe.addBalanceTransaction({ account: accountRef }, 'risk_reserved_funds', -1200, {
      type: 'reserved_funds',
    });

    await syncProcessor(server, '2027-03-11');

    expect(await listTransactions(board, 'needs_review')).toEqual([]);
  });

  test('is a row on Today', async () => {
    const { board } = await createUnexplainedPayment();

    const { items } = await board.call(endpoints.rebuildDailyReport);

    expect(items).toMatchObject([{ kind: 'processor_review', title: '1 Stripe item to review' }]);
  });

  test("refuses to overwrite someone else's choice", async () => {
    const { board, accounting, payment } = await createUnexplainedPayment();
    await sendUpdate(board, payment, {
      glAccountId: accounting.getCategoryId('Other income'),
      baseRevision: 0,
    });

    const { body } = await sendUpdate(board, payment, { glAccountId: null, baseRevision: 0 });

    expect(body.code).toBe('edit_conflict');
  });

  test('posts the amount to the chosen category', async () => {
    const { community, board, accounting, payment } = await createUnexplainedPayment();

    await sendUpdate(board, payment, { glAccountId: accounting.getCategoryId('Other income') });

    expect(await getTotals(community)).toMatchObject({ 'Other income': -7500, 'Processor balance': 7252 });
  });

  test('can take the category back', async () => {
    const { community, board, accounting, payment } = await createUnexplainedPayment();
    await sendUpdate(board, payment, { glAccountId: accounting.getCategoryId('Other income') });

    const { body } = await sendUpdate(board, payment, { glAccountId: null });

    expect(body.needsReview).toBe(false);
    expect(await getTotals(community)).not.toHaveProperty('Other income');
  });

  describe('of a payment that the board recorded by hand', () => {
    async function createRecordedPayment(amountCents = 7500) {
      const fixture = await createUnexplainedPayment();
      const entry = await recordCheck(fixture.unit, { amountCents, receivedOn: '2027-03-10' });
      const linkPayment = () => sendUpdate(fixture.board, fixture.payment, { paymentId: entry.id });
      return { ...fixture, entry, linkPayment };
    }

    test('moves it from the payments to deposit to Stripe', async () => {
      const { community, board, linkPayment } = await createRecordedPayment();

      await linkPayment();

      expect(await getBalanceSheet(community)).toMatchObject({
        undepositedCents: 0,
        processorBalanceCents: 7252,
      });
      expect((await board.call(endpoints.listUndepositedPayments)).items).toEqual([]);
    });

    test('moves it back for another answer', async () => {
      const { community, board, payment, entry, linkPayment } = await createRecordedPayment();
      await linkPayment();

      await sendUpdate(board, payment, { glAccountId: null });

      expect(await getBalanceSheet(community)).toMatchObject({ undepositedCents: 7500 });
      expect((await board.call(endpoints.listUndepositedPayments)).items).toMatchObject([{ id: entry.id }]);
    });

    test('is needed again once that payment is void', async () => {
      const { board, payment, entry, linkPayment } = await createRecordedPayment();
      await linkPayment();

      await board.call(endpoints.voidLedgerEntry, { entryId: entry.id, reason: 'Wrong home' });

      expect(await listTransactions(board, 'needs_review')).toMatchObject([{ id: payment.id }]);
    });

    test('refuses another amount', async () => {
      const { linkPayment } = await createRecordedPayment(7000);

      expect((await linkPayment()).body.code).toBe('totals_differ');
    });

    test('refuses a deposited payment', async () => {
      const { accounting, entry, linkPayment } = await createRecordedPayment();
      await createDeposit(accounting, [entry]);

      expect((await linkPayment()).body.code).toBe('payment_not_linkable');
    });
  });

  test("is undone when the payment turns out to be an owner's", async () => {
    const { server, database, community, board, accounting, payment, startPayment } =
      await createUnexplainedPayment();
    await sendUpdate(board, payment, { glAccountId: accounting.getCategoryId('Other income') });
    await startPayment();
    await database.updateTable('paymentAttempts').set({ paymentRef: 'pi_outside' }).execute();

    await syncProcessor(server, '2027-03-12');

    expect(await getTotals(community)).not.toHaveProperty('Other income');
  });
});
