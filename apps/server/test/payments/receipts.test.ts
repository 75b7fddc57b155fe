import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { payOnline } from '../../dev/payment-factories';
import { recordCheck, runJob } from '../support';
import { extractPdfText } from '../support/pdf';
import { createOwingUnit, listEmails } from './support';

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
