import { getCalendarDate, type ProcessorTransactionType } from '@hoa/contract';
import { fromUnixTime } from 'date-fns/fromUnixTime';
import { getUnixTime } from 'date-fns/getUnixTime';
import type Stripe from 'stripe';
import type { BalanceOperations, BalanceTransaction } from '../../interfaces/payment-processor';
import { getExpanded, listAllObjects, MAX_PAGE_SIZE } from './objects';

/** Keyed by `reporting_category`. */
const TYPES_BY_CATEGORY: Record<string, ProcessorTransactionType> = {
  charge: 'payment',
  charge_failure: 'payment',
  refund: 'payment',
  refund_failure: 'payment',
  dispute: 'payment',
  dispute_reversal: 'payment',
  fee: 'fee',
  network_cost: 'fee',
  tax: 'fee',
  payout: 'payout',
  payout_reversal: 'payout_failure',
};

/** Stripe sets this money aside and releases it again. It stays the association's throughout. */
const HOLD_TYPES = [
  'payment_network_reserve_hold',
  'payment_network_reserve_release',
  'payout_minimum_balance_hold',
  'payout_minimum_balance_release',
  'reserved_funds',
];

function describeSource(
  source: Stripe.BalanceTransactionSource | null,
): Pick<BalanceTransaction, 'sourceRef' | 'arrivalDate'> {
  switch (source?.object) {
    case 'payout':
      return {
        sourceRef: source.id,
        arrivalDate: getCalendarDate(fromUnixTime(source.arrival_date).toISOString(), 'UTC'),
      };
    case 'charge':
    case 'refund':
    case 'dispute':
      return { sourceRef: typeof source.payment_intent === 'string' ? source.payment_intent : null };
    default:
      return { sourceRef: null };
  }
}

function toBalanceTransaction(transaction: Stripe.BalanceTransaction): BalanceTransaction {
  return {
    transactionRef: transaction.id,
    type: TYPES_BY_CATEGORY[transaction.reporting_category] ?? 'other',
    createdAt: fromUnixTime(transaction.created).toISOString(),
    amountCents: transaction.amount,
    feeCents: transaction.fee,
    description: transaction.description ?? '',
    ...describeSource(getExpanded(transaction.source)),
  };
}

export function createBalanceOperations({ balanceTransactions }: Stripe): BalanceOperations {
  return {
    // Stripe's `payout` filter works only for automatic payouts, so this lists by time.
    async listBalanceTransactions({ accountRef, since }) {
      const filter = { created: { gte: getUnixTime(since) }, limit: MAX_PAGE_SIZE, expand: ['data.source'] };
      const transactions = await listAllObjects(
        balanceTransactions.list(filter, { stripeAccount: accountRef }),
      );
      return transactions
        .filter(({ type }) => !HOLD_TYPES.includes(type))
        .map(toBalanceTransaction)
        .reverse();
    },
  };
}
