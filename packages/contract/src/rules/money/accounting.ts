import { addCalendarDays, type CalendarDate } from '../calendar-dates';

export const FUNDS = ['operating', 'reserve'] as const;
export type Fund = (typeof FUNDS)[number];

export const FUND_LABELS: Record<Fund, string> = { operating: 'Operating', reserve: 'Reserve' };

export const BANK_ACCOUNT_TYPES = ['checking', 'savings', 'cd'] as const;
export type BankAccountType = (typeof BANK_ACCOUNT_TYPES)[number];

export const BANK_ACCOUNT_TYPE_LABELS: Record<BankAccountType, string> = {
  checking: 'Checking',
  savings: 'Savings',
  cd: 'CD',
};

/** The types of `GlAccount` that screens show, as categories. */
export const CATEGORY_TYPES = ['income', 'expense'] as const;
export type CategoryType = (typeof CATEGORY_TYPES)[number];

/** Identifies each `GlAccount` that the app posts to by itself, whatever the board has named it. */
export const GL_ACCOUNT_ROLES = [
  'bank',
  'undeposited_funds',
  'processor_balance',
  'receivables',
  'fund_balance',
  'transfers',
  'dues',
  'special_assessments',
  'late_fees',
  'fines',
  'other_charges',
  'waivers',
  'interest',
  'bank_fees',
  'processing_fees',
  'other_expenses',
] as const;
export type GlAccountRole = (typeof GL_ACCOUNT_ROLES)[number];

/** Where a category goes on Form 1120-H. A connected expense is one that was spent to earn taxable income. */
export const TAX_CLASSES = [
  'exempt_income',
  'taxable_income',
  'property_expense',
  'connected_expense',
  'other_expense',
] as const;
export type TaxClass = (typeof TAX_CLASSES)[number];

/** The first class of each type is its default. */
export const TAX_CLASSES_BY_TYPE: Record<CategoryType, [TaxClass, ...TaxClass[]]> = {
  income: ['taxable_income', 'exempt_income'],
  expense: ['property_expense', 'connected_expense', 'other_expense'],
};

/** Decides whether a vendor gets a 1099. `corporation` includes governments and tax-exempt organizations. */
export const BUSINESS_TYPES = ['unknown', 'unincorporated', 'corporation', 'law_firm'] as const;
export type BusinessType = (typeof BUSINESS_TYPES)[number];

/** Only payments for services count toward a 1099. */
export const EXPENSE_PURPOSES = ['services', 'goods', 'reimbursement'] as const;
export type ExpensePurpose = (typeof EXPENSE_PURPOSES)[number];

/** The records that the board enters on a bank account, and can edit or void. */
export const BANK_RECORD_TYPES = ['expense', 'other_income', 'deposit', 'bank_transfer'] as const;
export type BankRecordType = (typeof BANK_RECORD_TYPES)[number];

/** What a journal entry can point to. The `recordId` of an `opening_receivable` is that of an ownership. */
export const JOURNAL_RECORD_TYPES = [
  'accounting_setup',
  'opening_receivable',
  'ledger_entry',
  ...BANK_RECORD_TYPES,
  'processor_transaction',
  'opening_processor_balance',
] as const;
export type JournalRecordType = (typeof JOURNAL_RECORD_TYPES)[number];

export const CLEARING_STATUSES = ['uncleared', 'matched', 'reconciled'] as const;
export type ClearingStatus = (typeof CLEARING_STATUSES)[number];

/** Returns the date of the opening balances for accounting that starts on `startDate`. */
export function getOpeningDate(startDate: CalendarDate): CalendarDate {
  return addCalendarDays(startDate, -1);
}
