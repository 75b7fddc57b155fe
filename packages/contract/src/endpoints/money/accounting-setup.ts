import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { baseRevisionField, calendarDateField, idField } from '../../fields';
import { LIMITS } from '../../rules/limits';
import { formatNumber } from '../../rules/text';
import { bankAccountFields, bankAccountSchema, fundField } from './bank-accounts';
import { bankAmountField, bankBalanceField } from './bank-records';
import { depositPaymentSchema } from './deposits';
import { glAccountSchema } from './gl-accounts';
import { offlineMethodFields } from './ledger';
import { payeeNameField } from './vendors';

const LIST_LIMIT_MESSAGE = `Enter at most ${formatNumber(LIMITS.setupItemCount)} of these.`;

const startDateField = v.pipe(
  calendarDateField,
  v.check((date) => date.endsWith('-01'), 'Choose the first day of a month.'),
);

const totalField = v.pipe(bankBalanceField, v.minValue(0, "The amount can't be negative."));

/** The payments from before `startDate` that were not yet on the statement. */
const undepositedPaymentIdsField = v.pipe(
  v.array(idField),
  v.maxLength(LIMITS.setupItemCount, LIST_LIMIT_MESSAGE),
);

const openingBalancesField = v.pipe(
  v.array(v.object({ bankAccountId: idField, balanceCents: bankBalanceField })),
  v.maxLength(LIMITS.setupItemCount, LIST_LIMIT_MESSAGE),
);
export type OpeningBalances = v.InferOutput<typeof openingBalancesField>;

const categoryTotalsField = v.pipe(
  v.array(v.object({ glAccountId: idField, fund: fundField, amountCents: totalField })),
  v.maxLength(LIMITS.setupItemCount, LIST_LIMIT_MESSAGE),
);
export type CategoryTotals = v.InferOutput<typeof categoryTotalsField>;

export type VendorTotals = { vendorId: string; amountCents: number }[];

/** The set-up, with everything that the accounting forms choose from. */
const accountingSetupSchema = v.object({
  id: v.string(),
  startDate: v.string(),
  /** The last day of the latest closed month. */
  closedThrough: v.nullable(v.string()),
  /** Set when imported balances are as of `startDate` or later. Owners' money through that day is other income. */
  rosterBalanceDate: v.nullable(v.string()),
  bankAccounts: v.array(bankAccountSchema),
  glAccounts: v.array(glAccountSchema),
  openingBalances: openingBalancesField,
  undepositedPaymentIds: v.array(v.string()),
  categoryTotals: categoryTotalsField,
  vendorTotals: v.array(v.object({ payeeName: v.string(), amountCents: v.number() })),
  reserveTransferCents: v.number(),
  revision: v.number(),
});
export type AccountingSetup = v.InferOutput<typeof accountingSetupSchema>;

const accountingProposalSchema = v.object({
  /** What owners owed, and what they had prepaid, before `startDate`. */
  receivableCents: v.number(),
  prepaidCents: v.number(),
  /** The payments that may not have reached the bank before `startDate`, newest first. */
  recentPayments: v.array(depositPaymentSchema),
  rosterBalanceDate: v.nullable(v.string()),
});
export type AccountingProposal = v.InferOutput<typeof accountingProposalSchema>;

const newBankAccountSchema = v.object({
  ...bankAccountFields,
  /** The statement's balance on the day before `startDate`. */
  openingBalanceCents: bankBalanceField,
  /** Checks that were written before `startDate` and are not on that statement. Each becomes an expense. */
  outstandingChecks: v.optional(
    v.pipe(
      v.array(
        v.object({
          payeeName: payeeNameField,
          checkNumber: offlineMethodFields.checkNumber,
          amountCents: bankAmountField,
        }),
      ),
      v.maxLength(LIMITS.outstandingCheckCount, `Enter at most ${LIMITS.outstandingCheckCount} checks.`),
    ),
    [],
  ),
});

export const accountingSetupEndpoints = defineEndpoints({
  getAccountingProposal: {
    method: 'GET',
    url: '/communities/:communityId/accounting-proposal',
    access: 'board',
    request: v.object({ startDate: startDateField }),
    response: accountingProposalSchema,
  },
  /** A community has one set-up. Repeating the same request returns it. */
  createAccountingSetup: {
    method: 'POST',
    url: '/communities/:communityId/accounting-setup',
    access: 'board',
    request: v.object({
      startDate: startDateField,
      bankAccounts: v.pipe(
        v.array(newBankAccountSchema),
        v.maxLength(LIMITS.bankAccountCount, `Add at most ${LIMITS.bankAccountCount} bank accounts.`),
        v.check(
          (bankAccounts) => bankAccounts.some(({ fund }) => fund === 'operating'),
          'Add an operating account, where dues go.',
        ),
      ),
      undepositedPaymentIds: v.optional(undepositedPaymentIdsField, []),
    }),
    response: accountingSetupSchema,
  },
  getAccountingSetup: {
    method: 'GET',
    url: '/communities/:communityId/accounting-setup',
    access: 'board',
    response: accountingSetupSchema,
  },
  /** Each list replaces the saved one. The totals are those from the start of the year to `startDate`. */
  updateAccountingSetup: {
    method: 'PATCH',
    url: '/communities/:communityId/accounting-setup',
    access: 'board',
    request: v.object({
      startDate: v.optional(startDateField),
      openingBalances: v.optional(openingBalancesField),
      undepositedPaymentIds: v.optional(undepositedPaymentIdsField),
      categoryTotals: v.optional(categoryTotalsField),
      /** Payments for services, without those by card. */
      vendorTotals: v.optional(
        v.pipe(
          v.array(v.object({ payeeName: payeeNameField, amountCents: totalField })),
          v.maxLength(LIMITS.setupItemCount, LIST_LIMIT_MESSAGE),
        ),
      ),
      reserveTransferCents: v.optional(totalField),
      baseRevision: baseRevisionField,
    }),
    response: accountingSetupSchema,
  },
});
