import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { calendarDateField, idField, previewHashField } from '../../fields';
import { createPageEntries, MAX_PAGE_SIZE, pageFields } from '../../pagination';
import { BANK_TRANSACTION_STATUSES } from '../../rules/money/bank-files';
import { bankImportSchema, bankLineSchema } from './bank-imports';
import { depositEndpoints } from './deposits';
import { expenseEndpoints } from './expenses';
import { otherIncomeEndpoints } from './other-income';
import { bookItemSchema } from './reconciliations';

function createIdListField(emptyMessage: string): v.GenericSchema<string[]> {
  return v.pipe(
    v.array(idField),
    v.minLength(1, emptyMessage),
    v.maxLength(MAX_PAGE_SIZE, `Choose at most ${MAX_PAGE_SIZE}.`),
  );
}

/** What a bank transaction was. The record takes its account, date, amount and check number from the transaction. */
const resolutionSchema = v.variant('kind', [
  v.object({ kind: v.literal('match'), journalLineId: idField }),
  v.object({
    kind: v.literal('expense'),
    ...v.pick(expenseEndpoints.createExpense.request, [
      'payeeName',
      'lines',
      'purpose',
      'memo',
      'attachmentIds',
    ]).entries,
  }),
  v.object({
    kind: v.literal('other_income'),
    ...v.pick(otherIncomeEndpoints.createOtherIncome.request, ['glAccountId', 'payerName']).entries,
  }),
  v.object({
    kind: v.literal('deposit'),
    paymentIds: depositEndpoints.createDeposit.request.entries.paymentIds,
  }),
  /** Records the payment, and its deposit. */
  v.object({ kind: v.literal('owner_payment'), unitId: idField, ownershipId: v.optional(idField) }),
  v.object({
    kind: v.literal('bank_transfer'),
    otherBankAccountId: idField,
    /** For a transfer that the other account shows on an earlier day. */
    transferredOn: v.optional(calendarDateField),
  }),
]);
export type BankResolution = v.InferOutput<typeof resolutionSchema>;

const suggestionSchema = v.object({
  label: v.string(),
  resolution: resolutionSchema,
  previewHash: v.string(),
});
export type BankSuggestion = v.InferOutput<typeof suggestionSchema>;

const bankTransactionSchema = v.object({
  id: v.string(),
  bankAccountId: v.string(),
  ...bankLineSchema.entries,
  status: v.picklist(BANK_TRANSACTION_STATUSES),
  /** True when the account is reconciled through its date. */
  isInReconciledPeriod: v.boolean(),
  suggestion: v.nullable(suggestionSchema),
  match: v.nullable(
    v.object({ id: v.string(), isRecordCreated: v.boolean(), records: v.array(bookItemSchema) }),
  ),
});
export type BankTransaction = v.InferOutput<typeof bankTransactionSchema>;

const bankReviewSchema = v.object({
  bankAccountName: v.string(),
  /** The unmatched transactions, and all that are dated after the latest reconciliation. */
  totalCount: v.number(),
  unmatchedCount: v.number(),
  /** The oldest unmatched transactions, at most `MAX_PAGE_SIZE`. */
  transactions: v.array(bankTransactionSchema),
  latestImport: v.nullable(bankImportSchema),
});
export type BankReview = v.InferOutput<typeof bankReviewSchema>;

const matchCandidatesSchema = v.object({
  transaction: bankTransactionSchema,
  /** Those of the same amount first, then the nearest in date. */
  records: v.array(bookItemSchema),
  /** The nearest in date first. */
  otherTransactions: v.array(v.object({ id: v.string(), ...bankLineSchema.entries })),
});
export type MatchCandidates = v.InferOutput<typeof matchCandidatesSchema>;

export const bankTransactionEndpoints = defineEndpoints({
  /** Newest first. */
  listBankTransactions: {
    method: 'GET',
    url: '/communities/:communityId/bank-accounts/:bankAccountId/bank-transactions',
    access: 'board',
    request: v.object({ ...pageFields, status: v.optional(v.picklist(BANK_TRANSACTION_STATUSES)) }),
    response: v.object({ ...createPageEntries(bankTransactionSchema) }),
  },
  getBankReview: {
    method: 'GET',
    url: '/communities/:communityId/bank-accounts/:bankAccountId/review',
    access: 'board',
    response: bankReviewSchema,
  },
  getBankTransaction: {
    method: 'GET',
    url: '/communities/:communityId/bank-transactions/:bankTransactionId',
    access: 'board',
    response: bankTransactionSchema,
  },
  getMatchCandidates: {
    method: 'GET',
    url: '/communities/:communityId/bank-transactions/:bankTransactionId/match-candidates',
    access: 'board',
    response: matchCandidatesSchema,
  },
  /** Accepts all or none. It skips a transaction that is no longer unmatched, so a repeat creates nothing. */
  acceptBankSuggestions: {
    method: 'POST',
    url: '/communities/:communityId/bank-accounts/:bankAccountId/accepted-suggestions',
    access: 'board',
    request: v.object({
      suggestions: v.pipe(
        v.array(v.object({ bankTransactionId: idField, previewHash: previewHashField })),
        v.minLength(1, 'Choose a suggestion.'),
        v.maxLength(MAX_PAGE_SIZE, `Accept at most ${MAX_PAGE_SIZE} at a time.`),
      ),
    }),
    response: v.object({ acceptedCount: v.number() }),
  },
  /** `id` becomes the id of the match. */
  resolveBankTransaction: {
    method: 'POST',
    url: '/communities/:communityId/bank-transactions/:bankTransactionId/resolution',
    access: 'board',
    request: v.object({ id: v.optional(idField), resolution: resolutionSchema }),
    response: bankTransactionSchema,
  },
  excludeBankTransaction: {
    method: 'POST',
    url: '/communities/:communityId/bank-transactions/:bankTransactionId/exclusion',
    access: 'board',
  },
  restoreBankTransaction: {
    method: 'DELETE',
    url: '/communities/:communityId/bank-transactions/:bankTransactionId/exclusion',
    access: 'board',
  },
  /** The two lists must have the same total. */
  createBankMatch: {
    method: 'POST',
    url: '/communities/:communityId/bank-accounts/:bankAccountId/matches',
    access: 'board',
    request: v.object({
      id: v.optional(idField),
      bankTransactionIds: createIdListField("Choose a line from the bank's file."),
      journalLineIds: createIdListField('Choose what it matches.'),
    }),
    response: v.object({ id: v.string() }),
  },
  undoBankMatch: {
    method: 'POST',
    url: '/communities/:communityId/bank-matches/:bankMatchId/undo',
    access: 'board',
    request: v.object({
      /** Applies only to a record that was created for the transaction. */
      shouldVoidRecord: v.optional(v.boolean(), false),
    }),
  },
});
