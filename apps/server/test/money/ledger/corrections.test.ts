import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { payOnline } from '../../../dev/payment-factories';
import {
  createCharge,
  createResident,
  getBalanceCents,
  getLedger,
  getSentEmails,
  recordCheck,
} from '../../support';
import {
  createUnitFixture,
  getEntry,
  listCharges,
  reversePayment,
  runBillingJobs,
  voidEntry,
} from './support';

/** Creates $200 of March dues and a check for `checkCents`. */
async function createPaidDues(checkCents = 20000) {
  const fixture = await createUnitFixture({ today: '2027-03-10' });
  const dues = await createCharge(fixture.unit, { amountCents: 20000, dueDate: '2027-03-01' });
  const check = await recordCheck(fixture.unit, { amountCents: checkCents, receivedOn: '2027-03-10' });
  return { ...fixture, dues, check };
}

test('records who voided an entry, when and why', async () => {
  const { unit, check } = await createPaidDues();

  await voidEntry(unit, check, { reason: 'Wrong unit' });

  expect(await getEntry(unit, check)).toMatchObject({
    status: 'void',
    voiding: { authorName: 'Grace Kim', voidedAt: '2027-03-10T17:00:00.000Z', reason: 'Wrong unit' },
  });
});

test('reopens the charge of a voided payment', async () => {
  const { unit, dues, check } = await createPaidDues();

  await voidEntry(unit, check);

  expect(await getEntry(unit, dues)).toMatchObject({
    status: 'open',
    outstandingCents: 20000,
    allocations: [],
  });
});

test('moves the money of a voided charge to the next one', async () => {
  const { unit, dues } = await createPaidDues();
  const fine = await createCharge(unit, { type: 'fine', amountCents: 5000 });

  await voidEntry(unit, dues);

  expect(await getEntry(unit, fine)).toMatchObject({ status: 'paid' });
});

test.each([
  [true, 0],
  [false, 2500],
])(
  'voiding late dues with shouldVoidLateFee %j leaves %i cents',
  async (shouldVoidLateFee, expectedCents) => {
    const { server, unit } = await createUnitFixture();
    const dues = await createCharge(unit, { dueDate: '2027-03-01' });
    await runBillingJobs(server, '2027-03-17');

    await voidEntry(unit, dues, { shouldVoidLateFee });

    expect(await getBalanceCents(unit)).toBe(expectedCents);
  },
);

test.each([
  ['voidLedgerEntry', 'already_void'],
  ['reversePayment', 'not_reversible'],
])('%s refuses a void payment', async (endpointName, code) => {
  const { board, unit, check } = await createPaidDues();
  await voidEntry(unit, check);

  const response = await board.send(endpoints[endpointName], { entryId: check.id, reason: 'Again' });

  expect(response).toMatchObject({ statusCode: 409, body: { code } });
});

test.each([
  ['voidLedgerEntry', 'reversed_payment_not_voidable'],
  ['reversePayment', 'already_reversed'],
])('%s refuses a reversed payment', async (endpointName, code) => {
  const { board, unit, check } = await createPaidDues();
  await reversePayment(unit, check);

  const response = await board.send(endpoints[endpointName], { entryId: check.id, reason: 'Again' });

  expect(response).toMatchObject({ statusCode: 409, body: { code } });
});

test.each(['voidLedgerEntry', 'reversePayment'])('%s refuses a reversal', async (endpointName) => {
  const { board, unit, check } = await createPaidDues();
  const reversal = await reversePayment(unit, check);

  const response = await board.send(endpoints[endpointName], { entryId: reversal.id, reason: 'Mistake' });

  expect(response.statusCode).toBe(409);
});

test.each(['voidLedgerEntry', 'reversePayment'])('%s refuses an online payment', async (endpointName) => {
  const { board, unit } = await createUnitFixture();
  await createCharge(unit);
  await payOnline(unit, await createResident(unit));
  const [payment] = (await getLedger(unit)).items;

  const response = await board.send(endpoints[endpointName], { entryId: payment.id, reason: 'Mistake' });

  expect(response).toMatchObject({ statusCode: 409, body: { message: 'Refund this payment instead.' } });
});

test('reopens dues with their due date when the check is returned', async () => {
  const { unit, dues, check } = await createPaidDues();

  await reversePayment(unit, check);

  expect(await getEntry(unit, dues)).toMatchObject({ status: 'open', dueDate: '2027-03-01' });
});

test('adds the bank fee of a returned check once', async () => {
  const { unit, check } = await createPaidDues();
  const reversal = { id: randomUUID(), bankFeeCents: 1200 };

  await Promise.all([reversePayment(unit, check, reversal), reversePayment(unit, check, reversal)]);

  expect(await getBalanceCents(unit)).toBe(21200);
});

test('e-mails the owner the bank fee and balance after a returned check', async () => {
  const { server, unit, check } = await createPaidDues();
  await createResident(unit);

  await reversePayment(unit, check, { bankFeeCents: 1200 });

  const email = (await getSentEmails(server)).find(({ subject }) => subject.startsWith('Payment returned'));
  expect(email.text).toContain('Bank fee: $12.00\nBalance: $212.00');
});

test('reverses the unallocated part of a payment first', async () => {
  const { unit, dues, check } = await createPaidDues(25000);

  await reversePayment(unit, check, { amountCents: 6000 });

  expect(await getEntry(unit, dues)).toMatchObject({ outstandingCents: 1000 });
});

test('reverses the newest allocation before older ones', async () => {
  const { unit, check } = await createPaidDues(40000);
  await createCharge(unit, { amountCents: 20000, dueDate: '2027-04-01' });

  await reversePayment(unit, check, { amountCents: 25000 });

  expect(await listCharges(unit, 'dues')).toMatchObject([
    { title: 'March dues', outstandingCents: 5000 },
    { title: 'April dues', outstandingCents: 20000 },
  ]);
});

test('refuses to reverse more than the unreversed amount', async () => {
  const { board, unit, check } = await createPaidDues();
  await reversePayment(unit, check, { amountCents: 15000 });

  const response = await board.send(endpoints.reversePayment, {
    entryId: check.id,
    reason: 'Rest',
    amountCents: 5001,
  });

  expect(response.body.fieldErrors).toEqual({ amountCents: 'Only $50.00 of this payment is left.' });
});

test('links a payment and its reversal to each other', async () => {
  const { unit, check } = await createPaidDues();

  const reversal = await reversePayment(unit, check);

  expect((await getEntry(unit, check)).relatedEntries).toMatchObject([{ id: reversal.id }]);
  expect((await getEntry(unit, reversal)).relatedEntries).toMatchObject([{ id: check.id }]);
});
