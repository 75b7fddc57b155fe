import type { DueItem, LedgerEntry, PayableCharge } from '../../endpoints/money/ledger';
import type { Checkout, ProcessorAccountState } from '../../endpoints/money/payments/online-payments';
import type { Community } from '../../endpoints/people/communities';
import { formatCents, sumCents } from '../amounts';
import { LIMITS } from '../limits';
import { normalizeText } from '../text-matching';

export const MIN_ONLINE_PAYMENT_CENTS = 100;
export const PAYMENT_PENDING_MESSAGE = 'Payment pending';
export const STRIPE_DASHBOARD_URL = 'https://dashboard.stripe.com';

export const ONLINE_PAYMENT_METHODS = ['card', 'bank'] as const;
export type OnlinePaymentMethod = (typeof ONLINE_PAYMENT_METHODS)[number];

const ZIP_CODE_PATTERN = /\b[A-Z]{2},? \d{5}\b/;

export interface CheckInstructions {
  text: string;
  /** Empty when the association has none, or `text` names an address, which may be another. */
  mailingAddress: string;
}

export function getCheckInstructions(
  {
    name,
    checkInstructions,
    mailingAddress,
  }: Pick<Community, 'name' | 'checkInstructions' | 'mailingAddress'>,
  unitLabel: string,
): CheckInstructions {
  if (checkInstructions === '') {
    const destination = mailingAddress === '' ? 'ask your board where to send it.' : 'mail it to:';
    return { text: `Make it out to ${name}, write ${unitLabel} on it, and ${destination}`, mailingAddress };
  }
  const [streetLine = ''] = mailingAddress.split(/[\n,]/);
  const hasAddress = normalizeText(checkInstructions).includes(normalizeText(streetLine));
  return {
    text: checkInstructions,
    mailingAddress: hasAddress || ZIP_CODE_PATTERN.test(checkInstructions) ? '' : mailingAddress,
  };
}

/** Returns the instructions for a check, with the address on its own lines. */
export function describeCheckPayment(community: Community, unitLabel: string): string {
  const { text, mailingAddress } = getCheckInstructions(community, unitLabel);
  return `${text}\n${mailingAddress}`.trim();
}

/** Formats `instructions` for a paragraph of a letter, with the address on one line. */
export function formatCheckInstructions({ text, mailingAddress }: CheckInstructions): string {
  return `By check: ${text}\n${mailingAddress.replace(/\s*\n\s*/g, ', ')}`.trim();
}

/** Returns those of the board's `paymentMethods` that the processor has approved. */
export function listOfferedMethods({
  paymentMethods,
  acceptsBankPayments,
}: Omit<ProcessorAccountState, 'status'>): OnlinePaymentMethod[] {
  return paymentMethods.filter((method) => method === 'card' || acceptsBankPayments);
}

export function describePaymentMethods(methods: readonly OnlinePaymentMethod[]): string {
  if (!methods.includes('bank')) {
    return 'cards only';
  }
  return methods.includes('card') ? 'cards and bank accounts' : 'bank accounts only';
}

/** A payment exceeds `openCents` only to reach the minimum, so that every remainder can be paid. */
export function getMaxPaymentCents(openCents: number): number {
  return Math.min(Math.max(openCents, MIN_ONLINE_PAYMENT_CENTS), LIMITS.amountCents);
}

/** Returns the reason why `amountCents` cannot be paid online, or null when it can. */
export function getPaymentAmountError(amountCents: number, openCents: number): string | null {
  if (amountCents < MIN_ONLINE_PAYMENT_CENTS) {
    return `The minimum payment is ${formatCents(MIN_ONLINE_PAYMENT_CENTS)}.`;
  }
  const maxCents = getMaxPaymentCents(openCents);
  if (amountCents > maxCents) {
    return `The most you can pay is ${formatCents(maxCents)}.`;
  }
  const remainingCents = openCents - amountCents;
  return isBelowOnlineMinimum(remainingCents)
    ? `That leaves ${formatCents(remainingCents)}, which is too little to pay online. Pay it all, or leave at least ${formatCents(MIN_ONLINE_PAYMENT_CENTS)}.`
    : null;
}

/** True when something is owed, but less than the minimum online payment. */
export function isBelowOnlineMinimum(owedCents: number): boolean {
  return owedCents > 0 && owedCents < MIN_ONLINE_PAYMENT_CENTS;
}

export function sumOutstandingCents(charges: { outstandingCents: number }[]): number {
  return sumCents(charges.map((charge) => charge.outstandingCents));
}

export function listPayableCharges({ charges, billedDues }: Checkout): PayableCharge[] {
  return billedDues ? [...charges, billedDues] : charges;
}

/** Returns what the pay form offers. */
export function listCheckoutItems(checkout: Checkout): DueItem[] {
  return checkout.planItems ?? listPayableCharges(checkout);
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
