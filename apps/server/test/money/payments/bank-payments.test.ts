import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { payOnline } from '../../../dev/payment-factories';
import { getBalanceCents, runJob } from '../../support';
import { BOARD_EMAIL, createOwingUnit, listEntries, listRecipients, OWNER_EMAIL } from './support';

describe('a bank payment', () => {
  async function startBankPayment(testNumber = TEST_NUMBERS.approvedBank) {
    const fixture = await createOwingUnit({ now: '2027-03-15T17:00:00Z' });
    await payOnline(fixture.unit, fixture.resident, { testNumber });
    return fixture;
  }

  test('shows as processing while its charge stays open', async () => {
    const { unit, resident } = await startBankPayment();

    const checkout = await resident.call(endpoints.getCheckout, { unitId: unit.id });

    expect(checkout).toMatchObject({ processingCents: 20000, charges: [{ outstandingCents: 20000 }] });
  });

  test('blocks a second payment while processing', async () => {
    const { unit, resident } = await startBankPayment();

    const response = await resident.send(endpoints.createPayment, { unitId: unit.id, chargeIds: [] });

    expect(response).toMatchObject({ statusCode: 409, body: { code: 'payment_pending' } });
  });

  test('is recorded when it clears', async () => {
    const { server, unit } = await startBankPayment();

    await runJob(server, 'payment-reconciliation', '2027-03-19T17:00:00Z');

    expect(await listEntries(unit, 'payment')).toMatchObject([{ amountCents: 20000, paymentMethod: 'bank' }]);
  });

  test('that fails is reported to the owner and the board once', async () => {
    const { server } = await startBankPayment(TEST_NUMBERS.failingBank);

    await runJob(server, 'payment-reconciliation', '2027-03-19T17:00:00Z');
    await runJob(server, 'payment-reconciliation', '2027-03-20T17:00:00Z');

    expect(await listRecipients(server, 'Payment failed')).toEqual([OWNER_EMAIL, BOARD_EMAIL]);
  });

  test('that fails can be paid again', async () => {
    const { server, unit, resident } = await startBankPayment(TEST_NUMBERS.failingBank);
    await runJob(server, 'payment-reconciliation', '2027-03-19T17:00:00Z');

    await payOnline(unit, resident);

    expect(await getBalanceCents(unit)).toBe(0);
  });

  test('that is returned reopens its charge without a webhook', async () => {
    const { server, unit } = await startBankPayment(TEST_NUMBERS.returnedBank);
    await runJob(server, 'payment-reconciliation', '2027-03-19T17:00:00Z');

    await runJob(server, 'payment-reconciliation', '2027-03-26T17:00:00Z');

    expect(await listEntries(unit, 'reversal')).toMatchObject([{ amountCents: 20000 }]);
    expect(await listEntries(unit, 'charge')).toMatchObject([{ status: 'open' }]);
  });
});
