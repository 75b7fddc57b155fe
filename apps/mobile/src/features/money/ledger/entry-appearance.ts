import { formatPaymentMethod, OFFLINE_PAYMENT_METHODS, type LedgerEntry } from '@hoa/contract';

export const METHOD_OPTIONS = OFFLINE_PAYMENT_METHODS.map((value) => ({
  value,
  label: formatPaymentMethod(value),
}));

export const VISIBLE_TO_OWNER_HINT = 'The owner sees this on their ledger.';

/** A board "waives" a fee or fine; on the ledger that is a void like any other. */
export function getVoidWording({ kind, type }: LedgerEntry): { actionLabel: string; pastTense: string } {
  switch (type) {
    case 'late_fee':
      return { actionLabel: 'Waive this fee', pastTense: 'waived' };
    case 'fine':
      return { actionLabel: 'Waive this fine', pastTense: 'waived' };
    case 'dues':
    case 'special_assessment':
    case 'other':
      return { actionLabel: `Void this ${kind}`, pastTense: 'voided' };
  }
}

export function getReversalTone({ reversalType }: LedgerEntry): 'info' | 'danger' {
  return reversalType === 'refund' ? 'info' : 'danger';
}
