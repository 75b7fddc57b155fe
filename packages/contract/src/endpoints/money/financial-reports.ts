import * as v from 'valibot';
import { defineEndpoints } from '../../endpoint';
import { calendarDateField, idField, queryBooleanField } from '../../fields';
import { createPageEntries, pageFields } from '../../pagination';
import { FUNDS, JOURNAL_RECORD_TYPES } from '../../rules/money/accounting';
import { fundField } from './bank-accounts';

/** `surplus` is income less expenses, and `left_over` adds transfers. `fund_balance` is everything that changes a fund's balance. */
const LINE_GROUPS = [
  'assets',
  'income',
  'expenses',
  'transfers',
  'adjustments',
  'surplus',
  'left_over',
  'fund_balance',
] as const;
export type LineGroup = (typeof LINE_GROUPS)[number];

/** Defaults to today. */
const reportDateSchema = v.object({ date: v.optional(calendarDateField) });

/** Both dates are inclusive. By default a range ends today, and starts with the fiscal year of its end. */
const reportRangeSchema = v.object({
  startDate: v.optional(calendarDateField),
  endDate: v.optional(calendarDateField),
});

/** Without `startDate`, the lines add up to a balance. */
const lineFilterSchema = v.object({
  startDate: v.optional(calendarDateField),
  endDate: calendarDateField,
  group: v.optional(v.picklist(LINE_GROUPS, 'Choose what to show.')),
  glAccountId: v.optional(idField),
  bankAccountId: v.optional(idField),
  fund: v.optional(fundField),
  /** For the group `transfers`: true keeps only the transfers out of reserves, and false leaves those out. */
  isReserveWithdrawal: v.optional(queryBooleanField),
});
export type LineFilter = v.InferOutput<typeof lineFilterSchema>;

const ownerBalanceFilterSchema = v.object({
  date: calendarDateField,
  balanceType: v.picklist(['receivable', 'prepaid'], 'Choose what to show.'),
});
export type OwnerBalanceFilter = v.InferOutput<typeof ownerBalanceFilterSchema>;

export const fundAmountsSchema = v.object({
  operatingCents: v.number(),
  reserveCents: v.number(),
  totalCents: v.number(),
});
export type FundAmounts = v.InferOutput<typeof fundAmountsSchema>;

const reportRowSchema = v.object({
  label: v.string(),
  ...fundAmountsSchema.entries,
  /** The request of `listReportLines` or of `listOwnerBalances` that lists the records behind the row. */
  lineFilter: v.optional(lineFilterSchema),
  ownerBalanceFilter: v.optional(ownerBalanceFilterSchema),
});
export type ReportRow = v.InferOutput<typeof reportRowSchema>;

const reportSectionSchema = v.object({
  title: v.string(),
  rows: v.array(reportRowSchema),
  /** The sum of `rows`. */
  total: reportRowSchema,
});

const financialStatementSchema = v.object({
  sections: v.array(reportSectionSchema),
  /** Set when the dates reach back before accounting started. */
  note: v.nullable(v.string()),
});
export type FinancialStatement = v.InferOutput<typeof financialStatementSchema>;

const balanceSheetSchema = v.object({
  ...financialStatementSchema.entries,
  date: v.string(),
  bankCents: v.number(),
  undepositedCents: v.number(),
  processorBalanceCents: v.number(),
  receivableCents: v.number(),
  prepaidCents: v.number(),
  operatingFundCents: v.number(),
  reserveFundCents: v.number(),
});
export type BalanceSheet = v.InferOutput<typeof balanceSheetSchema>;

const incomeStatementSchema = v.object({
  ...financialStatementSchema.entries,
  startDate: v.string(),
  endDate: v.string(),
  /** Both funds together. */
  incomeCents: v.number(),
  expenseCents: v.number(),
});
export type IncomeStatement = v.InferOutput<typeof incomeStatementSchema>;

/** One `GlAccount` in one fund, or one bank account. An amount is positive on the account's usual side. */
const generalLedgerAccountSchema = v.object({
  name: v.string(),
  type: v.picklist(['asset', 'equity', 'transfer', 'income', 'expense']),
  fund: v.picklist(FUNDS),
  /** Zero for income, expenses and transfers, whose earlier amounts are in the fund balance. */
  openingCents: v.number(),
  closingCents: v.number(),
  lineFilter: lineFilterSchema,
});
export type GeneralLedgerAccount = v.InferOutput<typeof generalLedgerAccountSchema>;

const generalLedgerSchema = v.object({
  startDate: v.string(),
  endDate: v.string(),
  glAccounts: v.array(generalLedgerAccountSchema),
});
export type GeneralLedger = v.InferOutput<typeof generalLedgerSchema>;

const reportLineSchema = v.object({
  /** Identifies the journal line. */
  id: v.string(),
  recordType: v.picklist(JOURNAL_RECORD_TYPES),
  recordId: v.string(),
  unitId: v.nullable(v.string()),
  postedOn: v.string(),
  title: v.string(),
  detail: v.string(),
  checkNumber: v.nullable(v.string()),
  /** Has the sign with which it counts toward the figure. */
  amountCents: v.number(),
  /** True for a line that takes back a line of a closed month. */
  isReversal: v.boolean(),
});
export type ReportLine = v.InferOutput<typeof reportLineSchema>;

const ownerBalanceSchema = v.object({
  /** The id of the ownership. */
  id: v.string(),
  /** Null once the sale that created the ownership has been undone. */
  unitId: v.nullable(v.string()),
  unitLabel: v.string(),
  ownerNames: v.array(v.string()),
  isFormerOwner: v.boolean(),
  amountCents: v.number(),
});
export type OwnerBalance = v.InferOutput<typeof ownerBalanceSchema>;

export const financialReportEndpoints = defineEndpoints({
  getBalanceSheet: {
    method: 'GET',
    url: '/communities/:communityId/reports/balance-sheet',
    access: 'board',
    request: reportDateSchema,
    response: balanceSheetSchema,
  },
  downloadBalanceSheetPdf: {
    method: 'GET',
    url: '/communities/:communityId/reports/balance-sheet/pdf',
    access: 'board',
    request: reportDateSchema,
    response: 'file',
  },
  downloadBalanceSheetCsv: {
    method: 'GET',
    url: '/communities/:communityId/reports/balance-sheet/csv',
    access: 'board',
    request: reportDateSchema,
    response: 'file',
  },
  getIncomeStatement: {
    method: 'GET',
    url: '/communities/:communityId/reports/income-statement',
    access: 'board',
    request: reportRangeSchema,
    response: incomeStatementSchema,
  },
  downloadIncomeStatementPdf: {
    method: 'GET',
    url: '/communities/:communityId/reports/income-statement/pdf',
    access: 'board',
    request: reportRangeSchema,
    response: 'file',
  },
  downloadIncomeStatementCsv: {
    method: 'GET',
    url: '/communities/:communityId/reports/income-statement/csv',
    access: 'board',
    request: reportRangeSchema,
    response: 'file',
  },
  getGeneralLedger: {
    method: 'GET',
    url: '/communities/:communityId/reports/general-ledger',
    access: 'board',
    request: reportRangeSchema,
    response: generalLedgerSchema,
  },
  /** Adds up each day's charges, payments and processing fees. The CSV file has every line. */
  downloadGeneralLedgerPdf: {
    method: 'GET',
    url: '/communities/:communityId/reports/general-ledger/pdf',
    access: 'board',
    request: reportRangeSchema,
    response: 'file',
  },
  downloadGeneralLedgerCsv: {
    method: 'GET',
    url: '/communities/:communityId/reports/general-ledger/csv',
    access: 'board',
    request: reportRangeSchema,
    response: 'file',
  },
  /** Every journal entry, future ones included, in hledger's format. */
  downloadJournal: {
    method: 'GET',
    url: '/communities/:communityId/reports/journal/text',
    access: 'board',
    response: 'file',
  },
  /** Newest first. */
  listReportLines: {
    method: 'GET',
    url: '/communities/:communityId/reports/lines',
    access: 'board',
    request: v.object({ ...pageFields, ...lineFilterSchema.entries }),
    response: v.object({ ...createPageEntries(reportLineSchema), totalCents: v.number() }),
  },
  /** Largest first. */
  listOwnerBalances: {
    method: 'GET',
    url: '/communities/:communityId/reports/owner-balances',
    access: 'board',
    request: v.object({ ...pageFields, ...ownerBalanceFilterSchema.entries }),
    response: v.object({ ...createPageEntries(ownerBalanceSchema), totalCents: v.number() }),
  },
});
