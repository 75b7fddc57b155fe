import type { Receipt } from '../../endpoints/money/payments/online-payments';
import { formatBalance } from '../amounts';
import { formatDate, formatInstant } from '../date-formats';
import { formatUnitName } from '../text';
import { formatPaymentMethod } from './ledger-entries';

/** Formats `February dues, late fee`. */
function formatPaidCharges({ paidCharges, creditCents }: Receipt): string {
  if (paidCharges.length === 0) {
    return 'Payment on account';
  }
  const titles = paidCharges.map(({ type, title }) =>
    type === 'late_fee' || type === 'fine' ? title.toLowerCase() : title,
  );
  const text = [...new Set(titles), ...(creditCents > 0 ? ['credit'] : [])].join(', ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The rows of a receipt, on screen and in its e-mail. */
export function listReceiptDetails(receipt: Receipt): { label: string; value: string }[] {
  const { payment, paidAt, timeZone } = receipt;
  const dateText =
    paidAt === null ? formatDate(payment.postedOn, 'medium') : formatInstant(paidAt, timeZone, 'dateTime');
  return [
    { label: 'Paid to', value: receipt.communityName },
    { label: 'Home', value: formatUnitName(receipt.unitLabel) },
    { label: 'For', value: formatPaidCharges(receipt) },
    { label: 'Method', value: formatPaymentMethod(payment.paymentMethod ?? 'other', payment.paymentDetail) },
    { label: 'Date', value: dateText },
    { label: 'Receipt', value: `No. ${payment.receiptNumber}` },
    { label: 'Balance after paying', value: formatBalance(receipt.balanceCents) },
  ];
}
