import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { payOnline } from '../../../dev/payment-factories';
import { createCharge, getLedger, setClock } from '../../support';
import { getNoonInstant } from '../ledger/support';
import {
  createAutopayUnit,
  createOwingUnit,
  createPaidStripeUnit,
  listLateFees,
  runMoneyJobs,
} from './support';

/** On the last day of their grace period, the owner pays March dues from a bank account. */
async function startBankPayment(testNumber) {
  const fixture = await createOwingUnit({ now: getNoonInstant('2027-03-16') });
  await payOnline(fixture.unit, fixture.resident, { testNumber });
  return fixture;
}

describe.each(['resident', 'board'])('the ledger shows the %s', (viewerName) => {
  async function listUnsettledPayments(fixture) {
    const ledger = await fixture[viewerName].call(endpoints.getLedger, { unitId: fixture.unit.id });
    return ledger.unsettledPayments;
  }

  test('a bank payment that is processing', async () => {
    const fixture = await startBankPayment(TEST_NUMBERS.approvedBank);

    expect(await listUnsettledPayments(fixture)).toMatchObject([
      { status: 'processing', amountCents: 20000, postedOn: '2027-03-16' },
    ]);
  });

  test('why a bank payment failed', async () => {
    const fixture = await startBankPayment(TEST_NUMBERS.failingBank);

    await runMoneyJobs(fixture.server, '2027-03-20');

    expect(await listUnsettledPayments(fixture)).toMatchObject([
      { status: 'failed', isAutopay: false, failureMessage: 'Your bank account has insufficient funds.' },
    ]);
  });

  test('why autopay failed', async () => {
    const fixture = await createAutopayUnit({ testNumber: TEST_NUMBERS.unchargeableCard });

    await runMoneyJobs(fixture.server, '2027-04-01');

    expect(await listUnsettledPayments(fixture)).toMatchObject([
      { status: 'failed', isAutopay: true, failureMessage: 'Your card was declined.' },
    ]);
  });

  test('a refund that waits for Stripe', async () => {
    const fixture = await createPaidStripeUnit();
    const { stripe, board, entryId } = fixture;
    stripe.failNextRequest('POST /v1/refunds');

    await board.send(endpoints.refundPayment, { entryId, amountCents: 5000, reason: 'Overpaid' });

    expect(await listUnsettledPayments(fixture)).toMatchObject([
      { status: 'refund_pending', amountCents: 5000 },
    ]);
  });
});

test('a refund that waits for Stripe shows on its payment', async () => {
  const { stripe, board, resident, entryId } = await createPaidStripeUnit();
  stripe.failNextRequest('POST /v1/refunds');

  await board.send(endpoints.refundPayment, { entryId, amountCents: 5000, reason: 'Overpaid' });

  expect(await resident.call(endpoints.getLedgerEntry, { entryId })).toMatchObject({
    pendingRefundCents: 5000,
  });
});

test("the ledger leaves out a debit that failed on the association's side", async () => {
  const { server, unit } = await createAutopayUnit({ testNumber: TEST_NUMBERS.overLimitBank });

  await runMoneyJobs(server, '2027-04-01');

  expect((await getLedger(unit)).unsettledPayments).toEqual([]);
});

test("a payment made on time that fails on the association's side causes no late fee", async () => {
  const { server, unit } = await startBankPayment(TEST_NUMBERS.overLimitBank);

  await runMoneyJobs(server, '2027-03-17');

  expect(await listLateFees(unit)).toEqual([]);
});

describe('dues that a processing payment covers', () => {
  test('are not late in the unit list or on the dashboard', async () => {
    const { server, board } = await startBankPayment(TEST_NUMBERS.approvedBank);

    setClock(server, getNoonInstant('2027-03-17'));

    expect((await board.call(endpoints.listUnits)).items).toMatchObject([
      { daysOverdue: 0, processingPaymentCents: 20000 },
    ]);
    expect((await board.call(endpoints.getBoardDashboard)).overdue.accounts).toEqual([]);
  });

  test('are late again when it fails', async () => {
    const { server, board } = await startBankPayment(TEST_NUMBERS.failingBank);

    await runMoneyJobs(server, '2027-03-20');

    expect((await board.call(endpoints.listUnits)).items).toMatchObject([{ daysOverdue: 19 }]);
  });

  test('do not hide an overdue charge that it leaves open', async () => {
    const { board, unit, resident, charge } = await createOwingUnit({ now: getNoonInstant('2027-03-17') });
    await createCharge(unit, { type: 'fine', amountCents: 5000, dueDate: '2027-03-12' });

    await payOnline(unit, resident, { testNumber: TEST_NUMBERS.approvedBank, chargeIds: [charge.id] });

    expect((await board.call(endpoints.getBoardDashboard)).overdue.accounts).toMatchObject([
      { overdueCents: 5000, daysOverdue: 5 },
    ]);
  });
});
