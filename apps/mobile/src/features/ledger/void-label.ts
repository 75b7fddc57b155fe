import type { LedgerEntry } from '@hoa/contract';

/** A board "waives" a fee or fine; on the ledger that is a void like any other. */
export function getVoidLabel({ kind, type }: LedgerEntry): string {
  if (type === 'late_fee') {
    return 'Waive this fee';
  }
  return type === 'fine' ? 'Waive this fine' : `Void this ${kind}`;
}
