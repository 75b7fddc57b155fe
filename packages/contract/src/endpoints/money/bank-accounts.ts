import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { baseRevisionField, createNullableField, createRequiredTextField, idField } from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { LIMITS } from '../../rules/limits';
import {
  BANK_ACCOUNT_TYPES,
  CLEARING_STATUSES,
  FUNDS,
  JOURNAL_RECORD_TYPES,
} from '../../rules/money/accounting';
import { undepositedSummarySchema } from './deposits';

export const bankAccountSchema = v.object({
  id: v.string(),
  name: v.string(),
  fund: v.picklist(FUNDS),
  type: v.picklist(BANK_ACCOUNT_TYPES),
  lastFourDigits: v.nullable(v.string()),
  /** Includes records that the bank has not cleared. */
  balanceCents: v.number(),
  /** Follows the number of the check that was recorded last. */
  nextCheckNumber: v.nullable(v.string()),
  closedOn: v.nullable(v.string()),
  revision: v.number(),
});
export type BankAccount = v.InferOutput<typeof bankAccountSchema>;

const bankOverviewSchema = v.object({
  /** Null until accounting is set up. */
  startDate: v.nullable(v.string()),
  /** The last day of the latest closed month. */
  closedThrough: v.nullable(v.string()),
  bankAccounts: v.array(bankAccountSchema),
  /** The total of all bank accounts at the end of each recent month, and today. */
  history: v.array(v.object({ date: v.string(), balanceCents: v.number() })),
  undeposited: v.nullable(undepositedSummarySchema),
  /** What the processor holds, and how many of its rows need a review. Null without online payments. */
  processor: v.nullish(v.object({ balanceCents: v.number(), reviewCount: v.number() })),
  /** True after a mid-year start, until the totals so far are entered or a month is closed. */
  needsPriorTotals: v.boolean(),
});
export type BankOverview = v.InferOutput<typeof bankOverviewSchema>;

const registerItemSchema = v.object({
  /** Identifies the journal line. */
  id: v.string(),
  recordType: v.picklist(JOURNAL_RECORD_TYPES),
  recordId: v.string(),
  postedOn: v.string(),
  title: v.string(),
  detail: v.string(),
  checkNumber: v.nullable(v.string()),
  /** Negative for money out. */
  amountCents: v.number(),
  runningBalanceCents: v.number(),
  clearingStatus: v.picklist(CLEARING_STATUSES),
  /** True when the account is reconciled through `postedOn`, and the bank has not shown the record since. */
  isOutstanding: v.boolean(),
  /** True for a void record, which does not count toward the balance. */
  isVoid: v.boolean(),
  /** True for an item that takes back an item of a closed month. */
  isReversal: v.boolean(),
});
export type RegisterItem = v.InferOutput<typeof registerItemSchema>;

const DIGITS_MESSAGE = 'Enter only the last four digits.';

const nameField = createRequiredTextField(LIMITS.titleLength, 'Enter a name.');
const typeField = v.picklist(BANK_ACCOUNT_TYPES, 'Choose a type.');
const lastFourDigitsField = createNullableField(
  v.pipe(v.string(DIGITS_MESSAGE), v.trim(), v.regex(/^\d{4}$/, DIGITS_MESSAGE)),
);

export const fundField = v.picklist(FUNDS, 'Choose operating or reserve.');

export const bankAccountFields = {
  name: nameField,
  fund: fundField,
  /** Defaults to checking in the operating fund, and to savings in the reserve fund. */
  type: v.optional(typeField),
  lastFourDigits: v.optional(lastFourDigitsField, null),
};

export const bankAccountEndpoints = defineEndpoints({
  getBankOverview: {
    method: 'GET',
    url: '/communities/:communityId/bank-overview',
    access: 'board',
    response: bankOverviewSchema,
  },
  /** Newest first. */
  getRegister: {
    method: 'GET',
    url: '/communities/:communityId/bank-accounts/:bankAccountId/register',
    access: 'board',
    request: v.object(pageFields),
    response: v.object({ ...createPageEntries(registerItemSchema), bankAccount: bankAccountSchema }),
  },
  /** It starts empty. Money from before accounting started goes in `updateAccountingSetup`. */
  createBankAccount: {
    method: 'POST',
    url: '/communities/:communityId/bank-accounts',
    access: 'board',
    request: v.object({ id: v.optional(idField), ...bankAccountFields }),
    response: bankAccountSchema,
  },
  updateBankAccount: {
    method: 'PATCH',
    url: '/communities/:communityId/bank-accounts/:bankAccountId',
    access: 'board',
    request: v.object({
      name: v.optional(nameField),
      type: v.optional(typeField),
      lastFourDigits: v.optional(lastFourDigitsField),
      isClosed: v.optional(v.boolean()),
      baseRevision: baseRevisionField,
    }),
    response: bankAccountSchema,
  },
});
