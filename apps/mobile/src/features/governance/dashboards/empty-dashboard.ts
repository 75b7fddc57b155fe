import type { OwnBalance } from '@hoa/contract';

export const EMPTY_DASHBOARD_MESSAGE = 'Nothing needs your attention.';

/** A bank payment that is still processing counts as paid, and so do dues that autopay is going to take. */
export function isPaidUp(balances: OwnBalance[]): boolean {
  return balances.every(
    (balance) => balance.balanceCents <= balance.processingPaymentCents + balance.scheduledDebitCents,
  );
}
