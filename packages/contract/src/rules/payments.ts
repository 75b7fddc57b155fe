import type { LedgerEntry, LedgerEntryDetail } from '../endpoints/ledger';
import { getCalendarDate } from './calendar-dates';
import { formatDate, formatDueDay, formatInstant } from './date-formats';
import { formatPaymentMethod } from './ledger-entries';
import { LIMITS } from './limits';
import { formatBalance, formatCents, sumCents } from './money';
import { formatUnitName } from './text';

export const MIN_ONLINE_PAYMENT_CENTS = 100;
export const PAYMENT_PENDING_MESSAGE = 'Payment pending';

export const ONLINE_PAYMENT_METHODS = ['card', 'bank'] as const;
export type OnlinePaymentMethod = (typeof ONLINE_PAYMENT_METHODS)[number];

/** Returns the reason why `amountCents` cannot be paid online, or null when it can. */
export function getPaymentAmountError(amountCents: number, openCents: number): string | null {
  if (amountCents < MIN_ONLINE_PAYMENT_CENTS) {
    return `The minimum payment is ${formatCents(MIN_ONLINE_PAYMENT_CENTS)}.`;
  }
  const maxCents = Math.min(openCents, LIMITS.amountCents);
  return amountCents > maxCents ? `The most you can pay is ${formatCents(maxCents)}.` : null;
}

export function sumOutstandingCents(charges: { outstandingCents: number }[]): number {
  return sumCents(charges.map((charge) => charge.outstandingCents));
}

/** Returns 0 for any entry but an online payment. */
export function getRefundableCents(entry: LedgerEntry): number {
  return entry.kind === 'payment' && entry.paymentRef !== null ? entry.amountCents - entry.reversedCents : 0;
}

/** Returns null for an entry that has no reversal. */
export function getReversalLabel({ amountCents, reversedCents, reversalType }: LedgerEntry): string | null {
  if (reversedCents === 0) {
    return null;
  }
  const label = reversalType === 'refund' ? 'Refunded' : 'Returned';
  return reversedCents < amountCents ? `Partly ${label.toLowerCase()}` : label;
}

interface ReceiptDetail {
  label: string;
  value: string;
}

interface ReceiptFields extends Pick<LedgerEntry, 'paymentMethod' | 'paymentDetail' | 'receiptNumber'> {
  paidCharges: Pick<LedgerEntry, 'type' | 'title'>[];
  dateText: string;
  balanceCents: number;
  reversedCents?: number;
}

/** Formats `February dues, late fee`. */
function formatPaidCharges(charges: ReceiptFields['paidCharges']): string {
  const titles = charges.map(({ type, title }) =>
    type === 'late_fee' || type === 'fine' ? title.toLowerCase() : title,
  );
  const text = [...new Set(titles)].join(', ');
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The rows of a receipt in an e-mail. */
export function listReceiptDetails(receipt: ReceiptFields): ReceiptDetail[] {
  return [
    { label: 'For', value: formatPaidCharges(receipt.paidCharges) || 'Payment on account' },
    { label: 'Method', value: formatPaymentMethod(receipt.paymentMethod ?? 'other', receipt.paymentDetail) },
    { label: 'Date', value: receipt.dateText },
    { label: 'Receipt', value: `No. ${receipt.receiptNumber}` },
    {
      label: receipt.reversedCents ? 'Balance at the time' : 'Balance',
      value: formatBalance(receipt.balanceCents),
    },
  ];
}

/** Only an online payment that was recorded on its own date has a known time. */
function formatPaymentDate({ paymentRef, postedOn, createdAt }: LedgerEntryDetail, timeZone: string): string {
  return paymentRef !== null && getCalendarDate(createdAt, timeZone) === postedOn
    ? formatInstant(createdAt, timeZone, 'dateTime')
    : formatDate(postedOn, 'medium');
}

/** The rows of a receipt on screen. */
export function listEntryReceiptDetails(
  payment: LedgerEntryDetail,
  { communityName, timeZone }: { communityName: string; timeZone: string },
): ReceiptDetail[] {
  const details = listReceiptDetails({
    ...payment,
    paidCharges: payment.allocations.map((allocation) => allocation.entry),
    dateText: formatPaymentDate(payment, timeZone),
    balanceCents: payment.runningBalanceCents,
  });
  return [{ label: 'Paid to', value: communityName }, ...details];
}

/** Returns what a receipt must add when `payment` no longer stands in full, or null. */
export function getReceiptWarning(payment: LedgerEntry): string | null {
  if (payment.status === 'void') {
    return 'This payment no longer counts toward the balance.';
  }
  const outcome = payment.reversalType === 'refund' ? 'refunded' : 'returned';
  return payment.reversedCents > 0
    ? `${formatCents(payment.reversedCents)} of this payment was ${outcome}.`
    : null;
}

interface DuesSchedule {
  duesCents: number;
  billingPeriodMonths: number;
}

/** Formats `$200.00 a month` or `$600.00 every 3 months`. */
export function formatDuesSchedule({ duesCents, billingPeriodMonths }: DuesSchedule): string {
  const frequency = billingPeriodMonths === 1 ? 'a month' : `every ${billingPeriodMonths} months`;
  return `${formatCents(duesCents)} ${frequency}`;
}

export function getAutopayConsentText(
  terms: DuesSchedule & { communityName: string; unitLabel: string; dueDay: number },
): string {
  return [
    `I authorize ${terms.communityName} to charge my card or debit my bank account for the dues of ${formatUnitName(terms.unitLabel)} on each due date, or soon after.`,
    `Dues are now ${formatDuesSchedule(terms)}, due on the ${formatDueDay(terms.dueDay)}.`,
    'If they change, I will get an e-mail and autopay will follow. I can turn it off in the app at any time.',
  ].join(' ');
}
