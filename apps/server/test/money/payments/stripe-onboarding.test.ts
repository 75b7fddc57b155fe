import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { setClock } from '../../support';
import { createUnconnectedStripeUnit } from './support';

async function startOnboarding() {
  const fixture = await createUnconnectedStripeUnit();
  await fixture.board.call(endpoints.createOnboardingLink);
  const [{ fields }] = fixture.stripe.getRequests('POST /v2/core/account_links');
  const { pathname, search } = new URL(fields.use_case.account_onboarding.refresh_url);
  return { ...fixture, accountRef: fields.account, refreshPath: pathname + search };
}

test('reports a new community as not started', async () => {
  const { board } = await createUnconnectedStripeUnit();

  expect(await board.call(endpoints.getPaymentAccount)).toEqual({
    status: 'not_started',
    acceptsBankPayments: false,
    paymentMethods: ['card', 'bank'],
  });
});

test.each(['createPayment', 'createAutopaySetup'])(
  'refuses %s until onboarding is finished',
  async (endpointName) => {
    const { resident, unit } = await startOnboarding();

    const response = await resident.send(endpoints[endpointName], { unitId: unit.id, chargeIds: [] });

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'online_payments_unavailable' } });
  },
);

test('creates one account, whose fees and losses Stripe collects', async () => {
  const { stripe, board } = await startOnboarding();

  await board.call(endpoints.createOnboardingLink);

  const capabilities = { card_payments: { requested: true }, ach_debit_payments: { requested: true } };
  const fields = {
    dashboard: 'full',
    defaults: { responsibilities: { fees_collector: 'stripe', losses_collector: 'stripe' } },
    configuration: { merchant: { capabilities } },
  };
  expect(stripe.getRequests('POST /v2/core/accounts')).toMatchObject([{ fields }]);
});

test.each([
  ['restricted', 'incomplete'],
  ['pending', 'in_review'],
  ['active', 'active'],
])('reports the capability status %s as %s', async (capabilityStatus, expectedStatus) => {
  const { stripe, board, accountRef } = await startOnboarding();

  stripe.setCapabilityStatus(accountRef, capabilityStatus);

  expect(await board.call(endpoints.getPaymentAccount)).toEqual({
    status: expectedStatus,
    acceptsBankPayments: capabilityStatus === 'active',
    paymentMethods: ['card', 'bank'],
  });
});

test('offers only cards while the bank capability is pending', async () => {
  const { stripe, accountRef, deliverEvents, startPayment } = await startOnboarding();
  stripe.setCapabilityStatus(accountRef, 'active', 'pending');
  await deliverEvents();

  await startPayment();

  const [{ fields }] = stripe.getRequests('POST /v1/payment_intents');
  expect(fields['allowed_payment_method_types[0]']).toBe('card');
  expect(JSON.stringify(fields)).not.toContain('us_bank_account');
});

test("accepts payments after the account's webhook", async () => {
  const { stripe, resident, unit, accountRef, deliverEvents } = await startOnboarding();
  stripe.setCapabilityStatus(accountRef, 'active');

  await deliverEvents();

  expect(await resident.call(endpoints.getCheckout, { unitId: unit.id })).toMatchObject({
    acceptsOnlinePayments: true,
  });
});

test('redirects a used link to a new one', async () => {
  const { server, stripe, refreshPath } = await startOnboarding();

  const response = await server.anonymous.download(refreshPath);

  expect(response.headers.location).toBe(stripe.listObjects('v2.core.account_link')[1].url);
});

test('renews no link after an hour', async () => {
  const { server, refreshPath } = await startOnboarding();
  setClock(server, '2027-03-10T18:00:01Z');

  expect(await server.anonymous.download(refreshPath)).toMatchObject({ statusCode: 403 });
});

test('renews no link after its board member signs out', async () => {
  const { server, board, refreshPath } = await startOnboarding();
  await board.call(endpoints.signOut, { refreshToken: board.refreshToken });

  expect(await server.anonymous.download(refreshPath)).toMatchObject({ statusCode: 403 });
});
