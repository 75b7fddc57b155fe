import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import {
  createCharge,
  createResident,
  getBalanceCents,
  getSentEmails,
  recordCheck,
  sellUnit,
} from '../../support';
import {
  createUnitFixture,
  listCharges,
  recordRefund,
  reversePayment,
  runBillingJobs,
} from '../ledger/support';

const REFUND = {
  amountCents: 5000,
  reason: 'Paid too much',
  refund: { paymentMethod: 'check', checkNumber: '2210' },
};

/** Creates $200 of dues and check 1042 for $250. */
async function createOverpayment() {
  const fixture = await createUnitFixture({ today: '2027-03-10' });
  await createCharge(fixture.unit, { amountCents: 20000, dueDate: '2027-03-01' });
  const check = await recordCheck(fixture.unit, {
    amountCents: 25000,
    receivedOn: '2027-03-10',
    checkNumber: '1042',
  });
  return { ...fixture, check };
}

test('a refund of an overpayment removes the credit', async () => {
  const { unit, check } = await createOverpayment();

  await reversePayment(unit, check, REFUND);

  expect(await getBalanceCents(unit)).toBe(0);
});

test.each([
  ['check', '2210'],
  ['cash', null],
])(
  "a refund by %s has its own method, not the owner's check number",
  async (paymentMethod, paymentDetail) => {
    const { unit, check } = await createOverpayment();

    const entry = await reversePayment(unit, check, { refund: { paymentMethod, checkNumber: '2210' } });

    expect(entry).toMatchObject({ title: 'Refund', paymentMethod, paymentDetail });
  },
);

test("a refund of a seller's credit goes on the seller's ledger", async () => {
  const { board, unit, check } = await createOverpayment();
  await sellUnit(unit, '2027-03-10');

  await reversePayment(unit, check, REFUND);

  const ledger = await board.call(endpoints.getLedger, { unitId: unit.id, ownershipId: check.ownershipId });
  expect(ledger.balanceCents).toBe(0);
});

test('the e-mail to the owner calls it a refund', async () => {
  const { server, unit, check } = await createOverpayment();
  await createResident(unit);

  await reversePayment(unit, check, REFUND);

  const email = (await getSentEmails(server)).find(({ subject }) => subject.startsWith('Payment refunded'));
  expect(email.text).toMatch(/^Refund\s+\$50\.00/);
});

test('the audit log calls it a refund', async () => {
  const { board, unit, check } = await createOverpayment();

  await reversePayment(unit, check, REFUND);

  const { items } = await board.call(endpoints.listAuditEvents, {});
  expect(items[0].summary).toBe('Refunded $50.00 paid by Unit 4B: Paid too much');
});

test('a refund on July 20 of a payment of July 1 causes no fee', async () => {
  const { server, unit } = await createUnitFixture({ today: '2027-06-20' });
  await runBillingJobs(server, '2027-07-01');
  const check = await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-07-01' });
  await runBillingJobs(server, '2027-07-20');
  await recordRefund(unit, check, { amountCents: 5000 });

  await runBillingJobs(server, '2027-07-21');

  expect(await getBalanceCents(unit)).toBe(5000);
});

test('refunded credit does not count toward the next dues', async () => {
  const { server, unit } = await createUnitFixture({ today: '2027-03-25' });
  await recordRefund(unit, await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-24' }));
  await runBillingJobs(server, '2027-04-01');

  await runBillingJobs(server, '2027-04-17');

  expect(await listCharges(unit, 'late_fee')).toHaveLength(1);
});

test.each([
  [undefined, 3000],
  [true, 3000],
  [false, 0],
])(
  'a refund of the credit and 3000 cents more, with isStillOwed %s, leaves %i cents',
  async (isStillOwed, expectedCents) => {
    const { unit, check } = await createOverpayment();

    await recordRefund(unit, check, { amountCents: 8000, isStillOwed });

    expect(await getBalanceCents(unit)).toBe(expectedCents);
  },
);

async function createGrantedCredit() {
  const fixture = await createUnitFixture();
  const credit = await fixture.board.call(endpoints.createCredit, {
    unitId: fixture.unit.id,
    amountCents: 7500,
    reason: 'Gate repair',
  });
  return { ...fixture, credit };
}

test('a credit can be refunded', async () => {
  const { unit, credit } = await createGrantedCredit();

  await recordRefund(unit, credit);

  expect(await getBalanceCents(unit)).toBe(0);
});

test('a credit cannot be returned by a bank', async () => {
  const { board, credit } = await createGrantedCredit();

  const response = await board.send(endpoints.reversePayment, { entryId: credit.id, reason: 'Bounced' });

  expect(response.body.code).toBe('not_reversible');
});
