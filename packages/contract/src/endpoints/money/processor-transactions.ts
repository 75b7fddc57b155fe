import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { baseRevisionField, idField } from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';

/**
 * `payment` covers an owner's payment and its failure, refunds and disputes, which the ledger has without their fees.
 * `other` is anything that the app can't explain, a payment taken outside it included.
 */
const PROCESSOR_TRANSACTION_TYPES = ['payment', 'fee', 'payout', 'payout_failure', 'other'] as const;
export type ProcessorTransactionType = (typeof PROCESSOR_TRANSACTION_TYPES)[number];

const PROCESSOR_FILTERS = ['all', 'payouts', 'needs_review'] as const;
export type ProcessorFilter = (typeof PROCESSOR_FILTERS)[number];

const processorTransactionSchema = v.object({
  id: v.string(),
  type: v.picklist(PROCESSOR_TRANSACTION_TYPES),
  /** For a payout, the day on which it reaches the bank. */
  occurredOn: v.string(),
  /** The change of the processor's balance before `feeCents`, so negative for a payout. */
  amountCents: v.number(),
  feeCents: v.number(),
  /** The part of a dispute that had already been refunded. It counts as a fee, and is negative once it is won. */
  excessCents: v.number(),
  /** The processor's own words. */
  description: v.string(),
  /** The ledger entry of the owner's payment. A bank debit that is processing or has failed has none. */
  entryId: v.nullable(v.string()),
  unitLabel: v.nullable(v.string()),
  bankAccountId: v.nullable(v.string()),
  bankAccountName: v.nullable(v.string()),
  /** True for a payout that never reached the bank, and for its failure. */
  isCanceled: v.boolean(),
  glAccountId: v.nullable(v.string()),
  glAccountName: v.nullable(v.string()),
  /** The recorded payment that the board has linked to a row of type `other`. */
  paymentId: v.nullable(v.string()),
  needsReview: v.boolean(),
  revision: v.number(),
});
export type ProcessorTransaction = v.InferOutput<typeof processorTransactionSchema>;

export const processorTransactionEndpoints = defineEndpoints({
  /** Newest first, including those from before the start of accounting. */
  listProcessorTransactions: {
    method: 'GET',
    url: '/communities/:communityId/processor-transactions',
    access: 'board',
    request: v.object({
      ...pageFields,
      filter: v.optional(v.picklist(PROCESSOR_FILTERS, 'Choose what to show.'), 'all'),
    }),
    response: v.object({ ...createPageEntries(processorTransactionSchema) }),
  },
  getProcessorTransaction: {
    method: 'GET',
    url: '/communities/:communityId/processor-transactions/:processorTransactionId',
    access: 'board',
    response: processorTransactionSchema,
  },
  updateProcessorTransaction: {
    method: 'PATCH',
    url: '/communities/:communityId/processor-transactions/:processorTransactionId',
    access: 'board',
    request: v.object({
      /** Reviews a row of type `other`. Null says that it is neither income nor spending. */
      glAccountId: v.optional(v.nullable(idField)),
      /** Instead links it to an undeposited payment of its amount, which then needs no deposit. */
      paymentId: v.optional(idField),
      /** Moves a payout, with the later ones that have not cleared. New payouts follow the latest. */
      bankAccountId: v.optional(idField),
      baseRevision: baseRevisionField,
    }),
    response: processorTransactionSchema,
  },
});
