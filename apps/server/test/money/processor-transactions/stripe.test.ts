import { describe, expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { runJob, setClock } from '../../support';
import { getBalanceSheet } from '../financial-reports/support';
import { getTotals, markRecordCleared } from '../journal/support';
import { createStripeUnit } from '../payments/support';
import {
  createPaidOutFixture,
  createStripeFixture,
  listPayouts,
  listTransactions,
  sendUpdate,
  syncProcessor,
} from './support';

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
  const fixture = await createStripeFixture();
  changeBalance(fixture);
  await fixture.deliverEvents();

  await syncProcessor(fixture.server, '2027-03-11');

  const { processorBalanceCents } = await getBalanceSheet(fixture.community);
  expect(processorBalanceCents).toBe(fixture.stripe.getBalanceCents(fixture.accountRef));
  expect(await listTransactions(fixture.board, 'needs_review')).toEqual([]);
});

test('what a later dispute takes beyond the payment is a fee', async () => {
  const fixture = await createStripeFixture();
  await syncProcessor(fixture.server, '2027-03-11');
  disputeAfterRefund(fixture);

  await syncProcessor(fixture.server, '2027-03-12');

  expect(await getTotals(fixture.community)).toMatchObject({ 'Processing fees': 610 + 1500 + 5000 });
});

test('a failed bank debit leaves only its fees', async () => {
  const { server, stripe, community, startPayment, deliverEvents } =
    await createStripeFixture(createStripeUnit);
  const paymentRef = await startPayment();
  stripe.confirmPayment(paymentRef, TEST_NUMBERS.approvedBank);
  stripe.failBankDebit(paymentRef);
  await deliverEvents();

  await syncProcessor(server, '2027-03-11');

  expect(await getTotals(community)).toMatchObject({ 'Processing fees': 560, 'Processor balance': -560 });
});

test("dates a fee in the community's time zone", async () => {
  const { server, stripe, accountRef, board } = await createStripeFixture(createStripeUnit);
  setClock(server, '2027-04-01T02:00:00Z');
  stripe.addBalanceTransaction({ account: accountRef }, 'fee', -150);

  await runJob(server, 'processor-sync');

  expect(await listTransactions(board)).toMatchObject([{ occurredOn: '2027-03-31' }]);
});

test('reads every page', async () => {
  const { server, stripe, accountRef, community } = await createStripeFixture(createStripeUnit);
  Array.from({ length: 250 }, () => stripe.addBalanceTransaction({ account: accountRef }, 'fee', -1));

  await syncProcessor(server, '2027-03-11');

  expect(await getTotals(community)).toMatchObject({ 'Processing fees': 250 });
});

test('catches up after a failed run', async () => {
  const { server, stripe, community } = await createStripeFixture();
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
    const { server, stripe, accountRef, accounting } = await createStripeFixture();
    stripe.createPayout(accountRef, '2027-03-15');

    await syncProcessor(server, '2027-03-14');

    expect(await listPayouts(accounting)).toEqual([]);
  });

  test('is posted on its UTC arrival date, however long before it was created', async () => {
    const { server, stripe, accountRef, accounting } = await createStripeFixture();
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
    const { server, stripe, accountRef, accounting } = await createStripeFixture();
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
