import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import {
  createCharge,
  createResident,
  getBalanceCents,
  getSentEmails,
  recordCheck,
  sellUnit,
} from '../support';
import { createUnitFixture, reversePayment } from './support';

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
