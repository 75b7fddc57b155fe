import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { payOnline } from '../../dev/payment-factories';
import { recordCheck } from '../support';
import { extractPdfText } from '../support/pdf';
import { createOwingUnit, listEmails } from './support';

describe('a receipt', () => {
  test('e-mail names the amount, the charge and the card', async () => {
    const { server, unit, resident } = await createOwingUnit();

    await payOnline(unit, resident);

    const [email] = await listEmails(server, 'Receipt');
    expect(email.text).toMatch(/\$200\.00.*March dues.*Visa 4242/s);
  });

  test('PDF exists for a check', async () => {
    const { unit, resident } = await createOwingUnit();
    const check = await recordCheck(unit, {
      amountCents: 15000,
      receivedOn: '2027-03-08',
      checkNumber: '1042',
    });

    const response = await resident.send(endpoints.getReceiptPdf, { entryId: check.id });

    expect(await extractPdfText(response.bytes)).toMatch(/\$150\.00.*Check 1042.*Mar 8, 2027.*\$50\.00/s);
  });
});
