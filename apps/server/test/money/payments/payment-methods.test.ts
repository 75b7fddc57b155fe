import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createOwingUnit, createEnrolledUnit, createStripeUnit, listDebits, runAprilJobs } from './support';

function listAllowedTypes({ fields }) {
  return Object.entries(fields).flatMap(([name, type]) =>
    name.startsWith('allowed_payment_method_types') ? type : [],
  );
}

test('a community takes cards and bank accounts until its board chooses', async () => {
  const { board } = await createOwingUnit();

  expect(await board.call(endpoints.getPaymentAccount)).toMatchObject({ paymentMethods: ['card', 'bank'] });
});

test.each([
  [['card'], ['card']],
  [['bank'], ['us_bank_account']],
  [
    ['bank', 'card'],
    ['card', 'us_bank_account'],
  ],
])('with %j chosen, the payment sheet offers %j', async (paymentMethods, expectedTypes) => {
  const { stripe, board, startPayment } = await createStripeUnit();
  await board.call(endpoints.setPaymentMethods, { paymentMethods });

  await startPayment();

  expect(stripe.getRequests('POST /v1/payment_intents').map(listAllowedTypes)).toEqual([expectedTypes]);
});

test('a new autopay offers only the chosen methods', async () => {
  const { stripe, board, resident, unit } = await createStripeUnit();
  await board.call(endpoints.setPaymentMethods, { paymentMethods: ['bank'] });

  await resident.call(endpoints.createAutopaySetup, { unitId: unit.id });

  expect(stripe.getRequests('POST /v1/setup_intents').map(listAllowedTypes)).toEqual([['us_bank_account']]);
});

test('autopay that is already on keeps its card', async () => {
  const { server, board, unit } = await createEnrolledUnit();
  await board.call(endpoints.setPaymentMethods, { paymentMethods: ['bank'] });

  await runAprilJobs(server);

  expect(await listDebits(unit)).toEqual([{ date: '2027-04-01', amountCents: 20000 }]);
});

test('refuses bank accounts alone until Stripe has approved them', async () => {
  const { stripe, board, accountRef } = await createStripeUnit();
  stripe.setCapabilityStatus(accountRef, 'active', 'restricted');
  await board.call(endpoints.getPaymentAccount);

  const { body } = await board.send(endpoints.setPaymentMethods, { paymentMethods: ['bank'] });

  expect(body.code).toBe('bank_payments_unavailable');
});
