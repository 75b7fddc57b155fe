import type { BilledDues, OwnBalance } from '@hoa/contract';

export const EMPTY_DASHBOARD_MESSAGE = 'Nothing needs your attention.';

/** Returns the billed dues when they are all that the owner has to pay by hand. */
export function findDuesToPay(balance: OwnBalance): BilledDues | null {
  const { balanceCents, processingPaymentCents, isAutopayEnrolled, billedDues } = balance;
  return balanceCents <= 0 && processingPaymentCents === 0 && !isAutopayEnrolled ? billedDues : null;
}

/** A bank payment that is still processing counts as paid, and so do dues that autopay is going to take. */
export function isPaidUp(balances: OwnBalance[]): boolean {
  return balances.every(
    (balance) =>
      balance.balanceCents <= balance.processingPaymentCents + balance.scheduledDebitCents &&
      findDuesToPay(balance) === null,
  );
}
