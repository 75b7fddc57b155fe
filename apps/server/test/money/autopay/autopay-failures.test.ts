import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { enrollInAutopay } from '../../../dev/payment-factories';
import { runJob, sellUnit } from '../../support';
import {
  BOARD_EMAIL,
  createAutopayUnit,
  createDueStripeAutopay,
  getAutopay,
  listDebits,
  listEmails,
  listLateFees,
  listRecipients,
  OWNER_EMAIL,
  runMoneyJobs,
} from '../payments/support';

const CONFIRM_ROUTE = 'POST /v1/payment_intents/:id/confirm';
const DETACH_ROUTE = 'POST /v1/payment_methods/:id/detach';

function buildRejection(code) {
  return { statusCode: 400, body: { error: { type: 'invalid_request_error', code, message: 'Refused' } } };
}

describe('a method that is no longer usable', () => {
  async function startBankDebit() {
    const fixture = await createDueStripeAutopay(TEST_NUMBERS.approvedBank);
    await runJob(fixture.server, 'autopay');
    return { ...fixture, paymentRef: fixture.stripe.listObjects('payment_intent')[0].id };
  }

  test('ends autopay when the webhook reports a disputed mandate', async () => {
    const { stripe, unit, paymentRef, deliverEvents } = await startBankDebit();
    stripe.settleBankDebit(paymentRef);
    stripe.createDispute(paymentRef);

    await deliverEvents();

    expect(await getAutopay(unit)).toMatchObject({
      enrollment: null,
      unusablePaymentDetail: 'STRIPE TEST BANK 6789',
    });
  });

  test('ends autopay after a returned bank debit, without a webhook', async () => {
    const { server, unit } = await createAutopayUnit({ testNumber: TEST_NUMBERS.returnedBank });

    await runMoneyJobs(server, '2027-04-01', '2027-04-05', '2027-04-12');

    expect((await getAutopay(unit)).enrollment).toBeNull();
  });

  test.each([
    ['account_closed', false],
    ['insufficient_funds', true],
  ])('after a bank debit fails with %s, autopay is on: %s', async (code, isExpectedOn) => {
    const { server, stripe, unit, paymentRef } = await startBankDebit();
    stripe.failBankDebit(paymentRef, { code });

    await runMoneyJobs(server, '2027-04-05');

    expect((await getAutopay(unit)).enrollment !== null).toBe(isExpectedOn);
  });

  test('is reported to the payer once', async () => {
    const { server } = await createAutopayUnit({ testNumber: TEST_NUMBERS.expiredCard });

    await runMoneyJobs(server, '2027-04-01', '2027-05-01');

    expect(await listEmails(server, 'autopay is off')).toMatchObject([
      { to: OWNER_EMAIL, text: expect.stringContaining('Visa 0069 can no longer be charged') },
    ]);
  });

  test('does not end the enrollment that replaces it', async () => {
    const { server, unit, resident } = await createAutopayUnit({ testNumber: TEST_NUMBERS.expiredCard });
    await runMoneyJobs(server, '2027-04-01');
    await enrollInAutopay(unit, resident);

    await runMoneyJobs(server, '2027-04-02', '2027-05-01');

    expect(await listDebits(unit)).toEqual([{ date: '2027-05-01', amountCents: 20000 }]);
  });
});

describe('the saved method is detached at Stripe', () => {
  test('as soon as autopay is turned off', async () => {
    const { stripe, unit, resident, setup } = await createDueStripeAutopay();

    await resident.call(endpoints.disableAutopay, { unitId: unit.id });

    expect(stripe.objects.get(setup.payment_method).customer).toBeNull();
  });

  test('by the job when Stripe was down', async () => {
    const { server, stripe, unit, resident, setup } = await createDueStripeAutopay();
    stripe.failNextRequest(DETACH_ROUTE);
    await resident.call(endpoints.disableAutopay, { unitId: unit.id });

    await runJob(server, 'autopay');

    expect(stripe.objects.get(setup.payment_method).customer).toBeNull();
  });

  test('once after a sale', async () => {
    const { server, stripe, unit, setup } = await createDueStripeAutopay();
    await sellUnit(unit, '2027-04-01');

    await runJob(server, 'autopay');
    await runJob(server, 'autopay');

    expect(stripe.getRequests(DETACH_ROUTE)).toMatchObject([{ id: setup.payment_method }]);
  });
});

describe("a debit that exceeds the association's limit at Stripe", () => {
  test('is retried once a day', async () => {
    const { server, stripe } = await createDueStripeAutopay(TEST_NUMBERS.overLimitBank);

    await runMoneyJobs(server, '2027-04-01', '2027-04-01', '2027-04-02', '2027-04-02');

    expect(stripe.getRequests(CONFIRM_ROUTE)).toHaveLength(2);
  });

  test('is reported once to the board, and to the payer only as a delay', async () => {
    const { server } = await createDueStripeAutopay(TEST_NUMBERS.overLimitBank);

    await runMoneyJobs(server, '2027-04-01', '2027-04-01', '2027-04-02', '2027-04-02');

    expect(await listRecipients(server, 'Stripe refused autopay')).toEqual([BOARD_EMAIL]);
    expect(await listRecipients(server, 'Autopay is delayed')).toEqual([OWNER_EMAIL]);
    expect(await listRecipients(server, 'Autopay failed')).toEqual([]);
  });

  test('causes no late fee', async () => {
    const { server, unit } = await createAutopayUnit({ testNumber: TEST_NUMBERS.overLimitBank });

    await runMoneyJobs(server, '2027-04-01', '2027-04-17', '2027-04-25');

    expect(await listLateFees(unit)).toEqual([]);
  });
});

test.each([
  [CONFIRM_ROUTE, 'charge_exceeds_source_limit'],
  ['POST /v1/payment_intents', 'account_invalid'],
])('a debit that %s refuses with %s is taken the next day', async (route, code) => {
  const { server, stripe, unit } = await createDueStripeAutopay();
  stripe.interceptNext(route, () => buildRejection(code));

  await runMoneyJobs(server, '2027-04-01', '2027-04-01', '2027-04-02');

  expect(await listDebits(unit)).toEqual([{ date: '2027-04-02', amountCents: 20000 }]);
});
