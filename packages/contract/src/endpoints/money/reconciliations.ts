import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { baseRevisionField, calendarDateField, idField } from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { LIMITS } from '../../rules/limits';
import { JOURNAL_RECORD_TYPES } from '../../rules/money/accounting';
import { attachmentIdsField, attachmentSchema } from '../platform/attachments';
import { bankBalanceField } from './bank-records';

/** A record's line on a bank account. */
export const bookItemSchema = v.object({
  /** Identifies the journal line. */
  id: v.string(),
  recordType: v.picklist(JOURNAL_RECORD_TYPES),
  recordId: v.string(),
  occurredOn: v.string(),
  title: v.string(),
  detail: v.string(),
  checkNumber: v.nullable(v.string()),
  /** Negative for money out. */
  amountCents: v.number(),
});
export type BookItem = v.InferOutput<typeof bookItemSchema>;

const reconciliationStatusSchema = v.object({
  bankAccountId: v.string(),
  /** The date of the latest reconciled statement. */
  reconciledThrough: v.nullable(v.string()),
  /** The date of the latest imported line. */
  importedThrough: v.nullable(v.string()),
  unmatchedCount: v.number(),
});
export type ReconciliationStatus = v.InferOutput<typeof reconciliationStatusSchema>;

const reconciliationProposalSchema = v.object({
  bankAccountName: v.string(),
  statementDate: v.string(),
  /** The balance on `statementDate` according to an imported file. */
  fileBalanceCents: v.nullable(v.number()),
  /** The latest reconciled statement, or else the starting balance. */
  previous: v.object({ date: v.string(), balanceCents: v.number(), isOpeningBalance: v.boolean() }),
  /** The balance with the matched items, before any is ticked by hand. */
  clearedBalanceCents: v.number(),
  /** What this statement can have, oldest first. */
  items: v.array(v.object({ ...bookItemSchema.entries, isMatched: v.boolean() })),
  /** The bank transactions through `statementDate` that are not reviewed. */
  unmatched: v.object({ count: v.number(), totalCents: v.number() }),
  /** The amount of each excluded bank transaction of this statement. */
  excludedAmountsCents: v.array(v.number()),
  canConfirmUnchanged: v.boolean(),
});
export type ReconciliationProposal = v.InferOutput<typeof reconciliationProposalSchema>;

const reconciliationSummarySchema = v.object({
  id: v.string(),
  bankAccountId: v.string(),
  statementDate: v.string(),
  statementBalanceCents: v.number(),
  isConfirmedUnchanged: v.boolean(),
  createdAt: v.string(),
  authorName: v.string(),
  revision: v.number(),
});
export type ReconciliationSummary = v.InferOutput<typeof reconciliationSummarySchema>;

const reconciliationSchema = v.object({
  ...reconciliationSummarySchema.entries,
  bankAccountName: v.string(),
  previousBalanceCents: v.number(),
  clearedItems: v.array(bookItemSchema),
  /** What the books have by `statementDate` and the statement lacks. The reverse has the opposite sign. */
  outstandingItems: v.array(bookItemSchema),
  /** The balance in the books on `statementDate`: the statement's, plus `outstandingItems`. */
  bookBalanceCents: v.number(),
  attachments: v.array(attachmentSchema),
  /** Says what must be undone before this can be. Null when nothing must. */
  lockMessage: v.nullable(v.string()),
});
export type Reconciliation = v.InferOutput<typeof reconciliationSchema>;

export const reconciliationEndpoints = defineEndpoints({
  getReconciliationStatuses: {
    method: 'GET',
    url: '/communities/:communityId/reconciliation-statuses',
    access: 'board',
    response: v.object({ statuses: v.array(reconciliationStatusSchema) }),
  },
  getReconciliationProposal: {
    method: 'GET',
    url: '/communities/:communityId/bank-accounts/:bankAccountId/reconciliation-proposal',
    access: 'board',
    /** `statementDate` defaults to the first month end that is not reconciled, or to today if that is earlier. */
    request: v.object({ statementDate: v.optional(calendarDateField) }),
    response: reconciliationProposalSchema,
  },
  /** Newest first. */
  listReconciliations: {
    method: 'GET',
    url: '/communities/:communityId/bank-accounts/:bankAccountId/reconciliations',
    access: 'board',
    request: v.object(pageFields),
    response: v.object({ ...createPageEntries(reconciliationSummarySchema) }),
  },
  /** Answers 409 while the cleared records do not give `statementBalanceCents`. */
  createReconciliation: {
    method: 'POST',
    url: '/communities/:communityId/bank-accounts/:bankAccountId/reconciliations',
    access: 'board',
    request: v.object({
      id: v.optional(idField),
      statementDate: calendarDateField,
      statementBalanceCents: bankBalanceField,
      /** The proposal's items that were ticked by hand. */
      clearedLineIds: v.optional(v.pipe(v.array(idField), v.maxLength(LIMITS.importRowCount)), []),
      isConfirmedUnchanged: v.optional(v.boolean(), false),
      attachmentIds: attachmentIdsField,
    }),
    response: reconciliationSchema,
  },
  getReconciliation: {
    method: 'GET',
    url: '/communities/:communityId/reconciliations/:reconciliationId',
    access: 'board',
    response: reconciliationSchema,
  },
  updateReconciliation: {
    method: 'PATCH',
    url: '/communities/:communityId/reconciliations/:reconciliationId',
    access: 'board',
    request: v.object({ attachmentIds: v.unwrap(attachmentIdsField), baseRevision: baseRevisionField }),
    response: reconciliationSchema,
  },
  undoReconciliation: {
    method: 'DELETE',
    url: '/communities/:communityId/reconciliations/:reconciliationId',
    access: 'board',
  },
  downloadReconciliationAttachment: {
    method: 'GET',
    url: '/communities/:communityId/reconciliations/:reconciliationId/attachments/:attachmentId',
    access: 'board',
    response: 'file',
  },
});
