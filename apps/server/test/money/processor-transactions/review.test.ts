import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { recordCheck } from '../../support';
import { getBalanceSheet } from '../financial-reports/support';
import { createDeposit, getTotals } from '../journal/support';
import { createStripeUnit } from '../payments/support';
import { createStripeFixture, listTransactions, sendUpdate, syncProcessor } from './support';

describe('review', () => {
  /** Stripe has also taken $75.00, less a $2.48 fee, outside the app. */
  async function createUnexplainedPayment() {
    const fixture = await createStripeFixture(createStripeUnit);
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
    const { server, stripe, accountRef, board } = await createStripeFixture();
    stripe.addBalanceTransaction({ account: accountRef }, 'climate_order_purchase', -1200);

    await syncProcessor(server, '2027-03-11');

    expect(await listTransactions(board, 'needs_review')).toMatchObject([{ amountCents: -1200 }]);
  });

  test('does not get money that Stripe only sets aside', async () => {
    const { server, stripe, accountRef, board } = await createStripeFixture();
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
