import { getUnixTime } from 'date-fns/getUnixTime';
import { sortBy } from 'es-toolkit';
import type Stripe from 'stripe';
import type { ProcessorReversal, ReversalOperations } from '../../interfaces/payment-processor';
import { assertSuccessfulResponse, throwProcessorError } from './errors';
import { listAllObjects, MAX_PAGE_SIZE } from './objects';

const MAX_LIST_LENGTH = 10_000;

/** Stripe reports a returned bank debit as a dispute. */
function toReversal(source: Stripe.Refund | Stripe.Dispute): ProcessorReversal {
  const reversal = { reversalRef: source.id, amountCents: source.amount };
  if (source.object === 'dispute') {
    return {
      ...reversal,
      type: 'return',
      isReinstated: source.balance_transactions.some(({ amount }) => amount > 0),
    };
  }
  return {
    ...reversal,
    type: 'refund',
    isReinstated: source.status === 'failed' || source.status === 'canceled',
    idempotencyKey: source.metadata?.idempotency_key,
  };
}

/** An inquiry is a dispute object too, but withdraws no money. */
function hasWithdrawnFunds(dispute: Stripe.Dispute): boolean {
  return dispute.balance_transactions.some(({ amount }) => amount < 0);
}

export function createReversalOperations(stripe: Stripe): ReversalOperations {
  return {
    async createRefund({ accountRef, paymentRef }, { amountCents, idempotencyKey }) {
      const refund = await stripe.refunds
        .create(
          { payment_intent: paymentRef, amount: amountCents, metadata: { idempotency_key: idempotencyKey } },
          { stripeAccount: accountRef, idempotencyKey },
        )
        .catch(throwProcessorError);
      assertSuccessfulResponse(refund);
    },

    async listReversals({ accountRef, paymentRef }) {
      const filter = { payment_intent: paymentRef, limit: MAX_PAGE_SIZE };
      const options = { stripeAccount: accountRef };
      const [refunds, disputes] = await Promise.all([
        stripe.refunds.list(filter, options).autoPagingToArray({ limit: MAX_LIST_LENGTH }),
        stripe.disputes.list(filter, options).autoPagingToArray({ limit: MAX_LIST_LENGTH }),
      ]);
      return sortBy([...refunds, ...disputes.filter(hasWithdrawnFunds)], ['created']).map(toReversal);
    },

    async listReversedPaymentRefs({ accountRef, since }) {
      const filter = { created: { gte: getUnixTime(since) }, limit: MAX_PAGE_SIZE };
      const options = { stripeAccount: accountRef };
      const [refunds, disputes] = await Promise.all([
        listAllObjects(stripe.refunds.list(filter, options)),
        listAllObjects(stripe.disputes.list(filter, options)),
      ]);
      return [...refunds, ...disputes]
        .map((source) => source.payment_intent)
        .filter((paymentRef) => typeof paymentRef === 'string');
    },
  };
}
