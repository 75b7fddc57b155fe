import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { runJob } from '../../support';
import {
  createDueStripeAutopay,
  createPaidStripeUnit,
  createStripeUnit,
  createUnconnectedStripeUnit,
} from './support';

/** The SDK resolves a JSON body that has no `error`, whatever its status. */
const EMPTY_GATEWAY_RESPONSE = { statusCode: 502, body: {} };

function buildRejection(statusCode) {
  return { statusCode, body: { error: { type: 'invalid_request_error', message: 'Refused' } } };
}

test('starts no second payment when the cancellation of the first gets an empty reply', async () => {
  const { stripe, resident, unit, startPayment } = await createStripeUnit();
  await startPayment();
  stripe.interceptNext('POST /v1/payment_intents/:id/cancel', () => EMPTY_GATEWAY_RESPONSE);

  await resident.send(endpoints.createPayment, { unitId: unit.id, chargeIds: [] });

  expect(stripe.listObjects('payment_intent')).toHaveLength(1);
});

test('keeps online payments on when the account lookup gets an empty reply', async () => {
  const { stripe, board, resident, unit } = await createStripeUnit();
  stripe.interceptNext('GET /v2/core/accounts/:id', () => EMPTY_GATEWAY_RESPONSE);

  await board.send(endpoints.getPaymentAccount);

  expect((await resident.call(endpoints.getCheckout, { unitId: unit.id })).acceptsOnlinePayments).toBe(true);
});

test('reports a refund as pending when it gets an empty reply', async () => {
  const { stripe, board, entryId } = await createPaidStripeUnit();
  stripe.interceptNext('POST /v1/refunds', () => EMPTY_GATEWAY_RESPONSE);

  const response = await board.send(endpoints.refundPayment, {
    entryId,
    amountCents: 500,
    reason: 'Overpaid',
  });

  expect(response.body.code).toBe('refund_pending');
});

test('autopay charges nothing when the list of earlier payments gets an empty reply', async () => {
  const { server, stripe } = await createDueStripeAutopay();
  stripe.interceptNext('GET /v1/payment_intents', () => EMPTY_GATEWAY_RESPONSE);

  await runJob(server, 'autopay');

  expect(stripe.listObjects('payment_intent')).toEqual([]);
});

test('names Stripe as the cause when it refuses to create an account', async () => {
  const { stripe, board } = await createUnconnectedStripeUnit();
  stripe.interceptNext('POST /v2/core/accounts', () => buildRejection(400));

  const response = await board.send(endpoints.createOnboardingLink);

  expect(response).toMatchObject({ statusCode: 502, body: { code: 'processor_rejected' } });
});

test('names Stripe as the cause when it refuses an autopay setup', async () => {
  const { stripe, resident, unit } = await createStripeUnit();
  stripe.interceptNext('POST /v1/customers', () => buildRejection(403));

  const response = await resident.send(endpoints.createAutopaySetup, { unitId: unit.id });

  expect(response).toMatchObject({ statusCode: 502, body: { code: 'processor_rejected' } });
});
