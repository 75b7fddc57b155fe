import { formatUnitName, type ProcessorTransaction, type ProcessorTransactionType } from '@hoa/contract';

const TYPE_TITLES: Record<ProcessorTransactionType, string> = {
  payment: 'Payment',
  fee: 'Stripe fee',
  payout: 'Payout',
  payout_failure: 'Returned payout',
  other: 'Not from this app',
};

export function getTransactionTitle({ type, amountCents, paymentId }: ProcessorTransaction): string {
  if (paymentId !== null) {
    return TYPE_TITLES.payment;
  }
  if (type === 'payment' && amountCents < 0) {
    return 'Refund or return';
  }
  return type === 'payout' && amountCents > 0 ? 'Taken from the bank' : TYPE_TITLES[type];
}

/** Says whose money it was, where it went, or else what Stripe calls it. */
export function describeTransaction(transaction: ProcessorTransaction): string {
  const { unitLabel, bankAccountName, glAccountName, description } = transaction;
  return unitLabel === null ? (bankAccountName ?? glAccountName ?? description) : formatUnitName(unitLabel);
}
