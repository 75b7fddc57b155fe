import { endpoints, listReceiptDetails } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { TEST_NUMBERS } from '../../../dev/fakes/test-payment-methods';
import { payOnline } from '../../../dev/payment-factories';
import { createCharge, recordCheck, runJob } from '../../support';
import { extractPdfText } from '../../support/pdf';
import { APRIL_DUE_TIME, createOwingUnit, listEmails, listEntries } from './support';

async function getReceiptDetails(resident, payment) {
  const details = listReceiptDetails(await resident.call(endpoints.getReceipt, { entryId: payment.id }));
  return Object.fromEntries(details.map(({ label, value }) => [label, value]));
}

async function getReceiptText(resident, payment) {
  const response = await resident.send(endpoints.getReceiptPdf, { entryId: payment.id });
  return extractPdfText(response.bytes);
}

test('the e-mail names the amount, the charges and the card', async () => {
  const { server, unit, resident } = await createOwingUnit();
  await runJob(server, 'late-fees', '2027-03-20T17:00:00Z');

  await payOnline(unit, resident);

  const [email] = await listEmails(server, 'Receipt');
  expect(email.text).toMatch(/\$225\.00.*March dues, late fee.*Visa 4242/s);
});

test('a receipt keeps naming its unit as it was when it was issued', async () => {
  const { board, unit, resident } = await createOwingUnit();
  const check = await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-10' });

  await board.call(endpoints.updateUnit, { unitId: unit.id, label: '4C' });

  expect(await getReceiptDetails(resident, check)).toMatchObject({ Home: 'Unit 4B' });
});

describe('the receipt of a prepayment, opened after its credit has paid April dues', () => {
  const EXPECTED_DETAILS = { For: 'March dues, credit', 'Balance after paying': '$200.00 credit' };

  async function createSpentPrepayment() {
    const fixture = await createOwingUnit();
    const check = await recordCheck(fixture.unit, { amountCents: 40000, receivedOn: '2027-03-10' });
    await runJob(fixture.server, 'dues', APRIL_DUE_TIME);
    return { ...fixture, check };
  }

  test('is as first issued in the app', async () => {
    const { resident, check } = await createSpentPrepayment();

    expect(await getReceiptDetails(resident, check)).toMatchObject(EXPECTED_DETAILS);
  });

  test('is as first issued in the PDF', async () => {
    const { resident, check } = await createSpentPrepayment();

    expect(await getReceiptText(resident, check)).toContain('Credit on your account $200.00 Total $400.00');
  });

  test('is rebuilt as first issued for a payment from before receipts were stored', async () => {
    const { database, resident, check } = await createSpentPrepayment();

    await database.deleteFrom('receipts').execute();

    expect(await getReceiptDetails(resident, check)).toMatchObject(EXPECTED_DETAILS);
  });
});

test('the receipt of a bank payment has one balance in the app, the PDF and the e-mail', async () => {
  const { server, unit, resident } = await createOwingUnit({ now: '2027-03-10T17:00:00Z' });
  await payOnline(unit, resident, { testNumber: TEST_NUMBERS.approvedBank });
  await runJob(server, 'payment-reconciliation', '2027-03-12T17:00:00Z');
  await createCharge(unit, { type: 'other', amountCents: 3500, dueDate: '2027-03-12' });

  await runJob(server, 'payment-reconciliation', '2027-03-15T17:00:00Z');

  const [payment] = await listEntries(unit, 'payment');
  const [email] = await listEmails(server, 'Receipt');
  expect(await getReceiptDetails(resident, payment)).toMatchObject({ 'Balance after paying': '$35.00' });
  expect(await getReceiptText(resident, payment)).toContain('Checking 6789 $35.00');
  expect(email.text).toContain('Balance after paying: $35.00');
});

describe('the PDF', () => {
  test('names the owner, the date, the amount, the check and the balance', async () => {
    const { unit, resident } = await createOwingUnit();
    const check = await recordCheck(unit, {
      amountCents: 15000,
      receivedOn: '2027-03-08',
      checkNumber: '1042',
    });

    expect(await getReceiptText(resident, check)).toMatch(
      /March 8, 2027.*Dana Reyes.*\$150\.00 Check 1042 \$50\.00/,
    );
  });

  test('divides an overpayment between the charge and credit', async () => {
    const { unit, resident } = await createOwingUnit();
    const check = await recordCheck(unit, { amountCents: 25000, receivedOn: '2027-03-08' });

    expect(await getReceiptText(resident, check)).toContain(
      'March dues Mar 1, 2027 $200.00 Credit on your account $50.00 Total $250.00',
    );
  });

  test('of a partly refunded payment names the refund', async () => {
    const { board, unit, resident } = await createOwingUnit();
    const { entryId } = await payOnline(unit, resident);
    const payment = await board.call(endpoints.refundPayment, {
      entryId,
      amountCents: 5000,
      reason: 'Overpaid',
    });

    expect(await getReceiptText(resident, payment)).toContain('$50.00 of this payment was refunded.');
  });

  test('of a void payment says so in its title', async () => {
    const { board, unit, resident } = await createOwingUnit();
    const check = await recordCheck(unit, { amountCents: 20000, receivedOn: '2027-03-08' });
    await board.call(endpoints.voidLedgerEntry, { entryId: check.id, reason: 'Wrong unit' });

    expect(await getReceiptText(resident, check)).toContain('Void receipt');
  });
});
