import { countDaysBetween, type CalendarDate } from '../calendar-dates';
import { formatDuesTitle } from './billing';

export const LEDGER_ENTRY_KINDS = ['charge', 'payment', 'credit', 'reversal'] as const;
export type LedgerEntryKind = (typeof LEDGER_ENTRY_KINDS)[number];

/** In the order in which money pays charges that are already due, unless a state sets another. */
export const CHARGE_TYPES = ['dues', 'special_assessment', 'late_fee', 'other', 'fine'] as const;
export type ChargeType = (typeof CHARGE_TYPES)[number];

export const OFFLINE_PAYMENT_METHODS = ['check', 'cash', 'other'] as const;
export const PAYMENT_METHODS = [...OFFLINE_PAYMENT_METHODS, 'card', 'bank'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** The association sends a `refund`. A bank takes a `return`: a bounced check, a returned debit or a dispute. */
export const REVERSAL_TYPES = ['refund', 'return'] as const;
export type ReversalType = (typeof REVERSAL_TYPES)[number];

const CHARGE_TITLES: Record<ChargeType, string> = {
  dues: 'Dues',
  special_assessment: 'Special assessment',
  late_fee: 'Late fee',
  other: 'Charge',
  fine: 'Fine',
};

const REINSTATEMENT_TITLES: Record<ReversalType, string> = {
  refund: 'Refund failed',
  return: 'Payment restored',
};

const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  check: 'Check',
  cash: 'Cash',
  other: 'Other',
  card: 'Card',
  bank: 'Bank account',
};

export interface MethodDetails {
  paymentMethod: PaymentMethod;
  paymentDetail: string | null;
}

interface TitleFields {
  kind: LedgerEntryKind;
  type: ChargeType;
  memo: string;
  isOpeningBalance: boolean;
  reversalType: ReversalType | null;
  reinstatedType: ReversalType | null;
  paymentMethod: PaymentMethod | null;
  periodStart: CalendarDate | null;
  periodEnd: CalendarDate | null;
}

function getChargeTitle({ type, memo, periodStart, periodEnd }: TitleFields): string {
  if (periodStart !== null && periodEnd !== null) {
    return formatDuesTitle({ periodStart, periodEnd });
  }
  const isTitledByMemo = type === 'other' || type === 'special_assessment';
  return isTitledByMemo && memo !== '' ? memo : CHARGE_TITLES[type];
}

function getReversalTitle({ reversalType, paymentMethod }: TitleFields): string {
  if (reversalType === 'refund') {
    return 'Refund';
  }
  return paymentMethod === 'check' ? 'Returned check' : 'Payment returned';
}

/** Returns the name of `entry` on screens, statements and receipts. */
export function getLedgerEntryTitle(entry: TitleFields): string {
  if (entry.isOpeningBalance) {
    return 'Opening balance';
  }
  switch (entry.kind) {
    case 'charge':
      return getChargeTitle(entry);
    case 'payment':
      return entry.reinstatedType === null ? 'Payment' : REINSTATEMENT_TITLES[entry.reinstatedType];
    case 'credit':
      return 'Credit';
    case 'reversal':
      return getReversalTitle(entry);
  }
}

/** Counts from the due date, but is 0 until the charge is overdue, which for dues is after their grace period. */
export function countDaysOverdue(
  { dueDate, overdueOn }: { dueDate: CalendarDate | null; overdueOn: CalendarDate | null },
  today: CalendarDate,
): number {
  return dueDate !== null && overdueOn !== null && overdueOn <= today ? countDaysBetween(dueDate, today) : 0;
}

export function isWaivableFee(entry: { type: ChargeType; status: string }): boolean {
  return entry.type === 'late_fee' && entry.status !== 'void';
}

/** A form can hold a `checkNumber` that was typed before another `paymentMethod` was chosen. */
export function toMethodDetails({
  paymentMethod,
  checkNumber,
}: {
  paymentMethod: PaymentMethod;
  checkNumber: string | null;
}): MethodDetails {
  return { paymentMethod, paymentDetail: paymentMethod === 'check' ? checkNumber : null };
}

/** Formats `Check 1042`, `Visa 4242` or `Cash`. `paymentDetail` is a check number or the processor's label. */
export function formatPaymentMethod(
  paymentMethod: PaymentMethod,
  paymentDetail: string | null = null,
): string {
  if (paymentDetail === null) {
    return PAYMENT_METHOD_LABELS[paymentMethod];
  }
  return paymentMethod === 'check' ? `Check ${paymentDetail}` : paymentDetail;
}

/** Whether a sale moves a charge that falls due after closing to the buyer, unless the board chooses otherwise. */
export function isMovedToBuyerByDefault(charge: { type: ChargeType; outstandingCents: number }): boolean {
  return charge.type === 'dues' || (charge.type === 'special_assessment' && charge.outstandingCents > 0);
}
