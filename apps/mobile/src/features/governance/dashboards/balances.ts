import type { BilledDues, OwnBalance } from '@hoa/contract';
import { useMembership } from '../../../session/contexts';

/** Returns the balance of the selected unit, or undefined when the member rents it or has no unit. */
export function useSelectedBalance(balances: OwnBalance[]): OwnBalance | undefined {
  const { unit } = useMembership();
  return balances.find((balance) => balance.unitId === unit?.id);
}

export function getAmountDueCents({ amountDue }: OwnBalance): number {
  return amountDue?.amountCents ?? 0;
}

/** Returns the billed dues when they are all that the owner has to pay by hand. */
export function findDuesToPay(balance: OwnBalance): BilledDues | null {
  const { processingPaymentCents, amountDue, billedDues } = balance;
  const isWholeAmount =
    amountDue?.dueDate === billedDues?.dueDate && amountDue?.amountCents === billedDues?.outstandingCents;
  return isWholeAmount && balance.paymentPlan === null && processingPaymentCents === 0 ? billedDues : null;
}

/** A bank payment that is still processing counts as paid, and so do dues that autopay is going to take. */
export function isPaidUp(balances: OwnBalance[]): boolean {
  return balances.every(
    (balance) => getAmountDueCents(balance) <= balance.processingPaymentCents + balance.scheduledDebitCents,
  );
}
