import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { getBalanceCents, getLedger } from '../../support';
import { runBillingJobs } from '../ledger/support';
import { createPaidStripeUnit } from './support';

// In each test, $200 of March dues were paid by card on March 10.

const OVERCHARGE = { amountCents: 5000, reason: 'Overcharged', isStillOwed: false };

test('a refund of a $50 overcharge leaves a balance of zero', async () => {
  const { board, unit, entryId } = await createPaidStripeUnit();
  const { previewHash } = await board.call(endpoints.previewReversal, {
    ...OVERCHARGE,
    entryId,
    type: 'refund',
  });

  await board.call(endpoints.refundPayment, { ...OVERCHARGE, entryId, previewHash });

  expect(await getBalanceCents(unit)).toBe(0);
});

test("a refund in Stripe's dashboard is still owed, and causes no fee", async () => {
  const { server, stripe, unit, paymentRef, deliverEvents } = await createPaidStripeUnit();
  stripe.createRefund(paymentRef, 5000);
  await deliverEvents();

  await runBillingJobs(server, '2027-03-20');

  expect(await getBalanceCents(unit)).toBe(5000);
});

async function createLateDispute() {
  const fixture = await createPaidStripeUnit();
  await runBillingJobs(fixture.server, '2027-03-20');
  const dispute = fixture.stripe.createDispute(fixture.paymentRef);
  await fixture.deliverEvents();
  return { ...fixture, dispute };
}

test('a dispute after the grace period brings the fee', async () => {
  const { unit } = await createLateDispute();

  expect(await getBalanceCents(unit)).toBe(22500);
});

test('winning the dispute removes that fee', async () => {
  const { stripe, unit, dispute, deliverEvents } = await createLateDispute();
  stripe.winDispute(dispute.id);

  await deliverEvents();

  expect(await getBalanceCents(unit)).toBe(0);
});

async function createFailedRefund() {
  const fixture = await createPaidStripeUnit();
  fixture.stripe.failRefund(fixture.stripe.createRefund(fixture.paymentRef, 5000).id);
  await fixture.deliverEvents();
  return fixture;
}

test('the ledger names a refund that the bank rejects', async () => {
  const { unit } = await createFailedRefund();

  const { items } = await getLedger(unit);

  expect(items.map((item) => item.title)).toEqual(['Refund failed', 'Refund', 'Payment', 'March dues']);
});

test('a statement counts a failed refund as neither a charge nor a payment', async () => {
  const { board, unit } = await createFailedRefund();

  const statement = await board.call(endpoints.getStatement, { unitId: unit.id });

  expect(statement).toMatchObject({ chargedCents: 20000, paidCents: 20000, refundedCents: 0 });
});

test('the payment report does not count a failed refund as a payment', async () => {
  const { board } = await createFailedRefund();

  const { methodTotals } = await board.call(endpoints.getPaymentReport);

  expect(methodTotals).toMatchObject([{ paymentCount: 1, receivedCents: 20000, returnedCents: 0 }]);
});
