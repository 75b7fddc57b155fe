import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { getBalanceCents, runJob } from '../../support';
import { createDueStripeAutopay, createStripeUnit } from '../payments/support';
import {
  CREATE_SESSION_ROUTE,
  createOpenCheckout,
  getPageText,
  startLinkPayment,
  submitPayForm,
} from './support';

describe('racing the app', () => {
  test('the link warns of the payer in the app, without their name', async () => {
    const { unit, startPayment } = await createStripeUnit();
    await startPayment();

    const response = await submitPayForm(unit);

    expect(getPageText(response)).toMatch(/Someone is paying for this home.*Pay \$200\.00 anyway/);
    expect(response.body).not.toContain('Dana');
  });

  test("paying anyway by link cancels the app's payment", async () => {
    const { resident, unit, startPayment } = await createStripeUnit();
    const paymentRef = await startPayment();

    await submitPayForm(unit, { shouldReplaceOtherPayment: 'true' });

    expect(await resident.call(endpoints.confirmPayment, { paymentRef })).toMatchObject({
      message: 'Someone else is paying for this home, so your payment was canceled.',
    });
  });

  test('the app warns of the payer on the link', async () => {
    const { resident, unit } = await createOpenCheckout();

    const { body } = await resident.send(endpoints.createPayment, { unitId: unit.id, chargeIds: [] });

    expect(body.code).toBe('other_payer');
  });

  test('paying anyway in the app expires the session, also after a declined card', async () => {
    const { stripe, resident, unit, sessionRef, session } = await createOpenCheckout();
    stripe.confirmCheckout(sessionRef, TEST_NUMBERS.declinedCard);

    await resident.call(endpoints.createPayment, {
      unitId: unit.id,
      chargeIds: [],
      shouldReplaceOtherPayment: true,
    });

    expect(session.status).toBe('expired');
  });

  test('the app starts nothing when the session is paid just before it would expire', async () => {
    const { stripe, resident, unit, sessionRef } = await createOpenCheckout();
    stripe.interceptNext('POST /v1/checkout/sessions/:id/expire', (getResponse) => {
      stripe.confirmCheckout(sessionRef);
      return getResponse();
    });

    const { body } = await resident.send(endpoints.createPayment, {
      unitId: unit.id,
      chargeIds: [],
      shouldReplaceOtherPayment: true,
    });

    expect(body.code).toBe('payment_pending');
    expect(await getBalanceCents(unit)).toBe(0);
  });

  test('of two that start at once, one can pay', async () => {
    const { resident, unit } = await createStripeUnit();

    const responses = await Promise.all([
      submitPayForm(unit),
      resident.send(endpoints.createPayment, { unitId: unit.id, chargeIds: [] }),
    ]);

    expect(responses.filter(({ statusCode }) => statusCode === 409)).toHaveLength(1);
  });
});

describe('racing autopay', () => {
  test("autopay waits while the payer is on Stripe's page", async () => {
    const { server, stripe, unit } = await createDueStripeAutopay();
    await startLinkPayment(unit);

    await runJob(server, 'autopay');

    expect(stripe.listCapturedPayments()).toEqual([]);
  });

  test('autopay expires an abandoned session before it takes the dues', async () => {
    const { server, stripe, unit } = await createDueStripeAutopay();
    const sessionRef = await startLinkPayment(unit);

    await runJob(server, 'autopay', '2027-04-01T12:10:00Z');

    expect(stripe.objects.get(sessionRef).status).toBe('expired');
    expect(stripe.listCapturedPayments()).toMatchObject([{ amount: 20000 }]);
  });

  test('autopay takes nothing after a link payment that is not recorded yet', async () => {
    const { server, stripe, unit } = await createDueStripeAutopay();
    stripe.confirmCheckout(await startLinkPayment(unit));

    await runJob(server, 'autopay', '2027-04-01T12:10:00Z');

    expect(stripe.listCapturedPayments()).toMatchObject([{ amount: 40000 }]);
    expect(await getBalanceCents(unit)).toBe(0);
  });

  test("the link starts nothing while autopay's bank debit is processing", async () => {
    const { server, stripe, unit } = await createDueStripeAutopay(TEST_NUMBERS.approvedBank);
    await runJob(server, 'autopay');

    const response = await submitPayForm(unit);

    expect(getPageText(response)).toContain('Payment on its way');
    expect(stripe.getRequests(CREATE_SESSION_ROUTE)).toEqual([]);
  });
});
