import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { calendarDateField, idField, queryBooleanField } from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { PAYMENT_METHODS } from '../../rules/money/ledger-entries';
import { AGING_BUCKET_NAMES } from '../../rules/money/reports';
import { balanceStatusSchema, ledgerEntrySchema } from './ledger';

/** Both dates are inclusive. By default a range starts with the first entry and ends today. */
const dateRangeSchema = v.object({
  startDate: v.optional(calendarDateField),
  endDate: v.optional(calendarDateField),
});
export type DateRangeRequest = v.InferOutput<typeof dateRangeSchema>;

const statementRequestSchema = v.object({ ...dateRangeSchema.entries, ownershipId: v.optional(idField) });
export type StatementRequest = v.InferOutput<typeof statementRequestSchema>;

const statementLineSchema = v.object({
  ...ledgerEntrySchema.entries,
  balanceChangeCents: v.number(),
  runningBalanceCents: v.number(),
});
export type StatementLine = v.InferOutput<typeof statementLineSchema>;

const statementSchema = v.object({
  unitLabel: v.string(),
  ownerNames: v.array(v.string()),
  closedOn: v.nullable(v.string()),
  startDate: v.string(),
  endDate: v.string(),
  openingBalanceCents: v.number(),
  chargedCents: v.number(),
  /** Payments and credits, less `refundedCents` and `returnedCents`. */
  paidCents: v.number(),
  /** Refunds, less those that failed. */
  refundedCents: v.number(),
  /** Returned payments, less those that were restored. */
  returnedCents: v.number(),
  closingBalanceCents: v.number(),
  /** Oldest first, without void entries. */
  lines: v.array(statementLineSchema),
});
export type Statement = v.InferOutput<typeof statementSchema>;

const agingAmountsSchema = v.object({
  ...v.entriesFromList(AGING_BUCKET_NAMES, v.number()),
  creditCents: v.number(),
  /** The sum of the buckets, less `creditCents`. */
  balanceCents: v.number(),
});
export type AgingAmounts = v.InferOutput<typeof agingAmountsSchema>;

const agingRowSchema = v.object({
  ...agingAmountsSchema.entries,
  /** The id of the ownership. */
  id: v.string(),
  unitId: v.string(),
  unitLabel: v.string(),
  ownerNames: v.array(v.string()),
  isFormerOwner: v.boolean(),
  ...balanceStatusSchema.entries,
});
export type AgingRow = v.InferOutput<typeof agingRowSchema>;

const agingTotalsSchema = v.object({ ...agingAmountsSchema.entries, owingAccountCount: v.number() });
export type AgingTotals = v.InferOutput<typeof agingTotalsSchema>;

const paymentFilterSchema = v.object({
  ...dateRangeSchema.entries,
  paymentMethod: v.optional(v.picklist(PAYMENT_METHODS)),
});
export type PaymentFilter = v.InferOutput<typeof paymentFilterSchema>;

const receivedPaymentSchema = v.object({
  ...ledgerEntrySchema.entries,
  paymentMethod: v.picklist(PAYMENT_METHODS),
  /** Negative for a reversal. */
  receivedCents: v.number(),
  unitLabel: v.string(),
  ownerNames: v.array(v.string()),
});
export type ReceivedPayment = v.InferOutput<typeof receivedPaymentSchema>;

const paymentMethodTotalSchema = v.object({
  paymentMethod: v.picklist(PAYMENT_METHODS),
  paymentCount: v.number(),
  /** Payments less reversals. */
  receivedCents: v.number(),
  returnedCents: v.number(),
});
export type PaymentMethodTotal = v.InferOutput<typeof paymentMethodTotalSchema>;

export const statementEndpoints = defineEndpoints({
  getStatement: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/statement',
    access: 'member',
    request: statementRequestSchema,
    response: statementSchema,
  },
  downloadStatement: {
    method: 'GET',
    url: '/communities/:communityId/units/:unitId/statement/pdf',
    access: 'member',
    request: statementRequestSchema,
    response: 'file',
  },
  countPaperStatements: {
    method: 'GET',
    url: '/communities/:communityId/statements/paper-count',
    access: 'board',
    response: v.object({ statementCount: v.number() }),
  },
  downloadOwingStatements: {
    method: 'GET',
    url: '/communities/:communityId/statements/pdf',
    access: 'board',
    request: v.object({
      /** Includes only the owners who get their bills on paper. */
      isPaperOnly: v.optional(queryBooleanField),
      /** Leaves out the blank pages that start each statement on a new sheet when both sides are printed. */
      isOneSided: v.optional(queryBooleanField, false),
    }),
    response: 'file',
  },
  getAgingReport: {
    method: 'GET',
    url: '/communities/:communityId/reports/aging',
    access: 'board',
    request: v.object(pageFields),
    response: v.object({ ...createPageEntries(agingRowSchema), totals: agingTotalsSchema }),
  },
  downloadAgingReport: {
    method: 'GET',
    url: '/communities/:communityId/reports/aging/csv',
    access: 'board',
    response: 'file',
  },
  getPaymentReport: {
    method: 'GET',
    url: '/communities/:communityId/reports/payments',
    access: 'board',
    request: v.object({ ...pageFields, ...paymentFilterSchema.entries }),
    response: v.object({
      ...createPageEntries(receivedPaymentSchema),
      /** Covers every method in the date range, whatever `paymentMethod` is. */
      methodTotals: v.array(paymentMethodTotalSchema),
    }),
  },
  downloadPaymentReport: {
    method: 'GET',
    url: '/communities/:communityId/reports/payments/csv',
    access: 'board',
    request: paymentFilterSchema,
    response: 'file',
  },
});
