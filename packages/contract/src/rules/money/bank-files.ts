import type { CalendarDate } from '../calendar-dates';

/** The user can answer this error by choosing the file's columns. */
export const UNCLEAR_COLUMNS_CODE = 'unclear_columns';

/** What a column of a bank's CSV file can hold. `direction` says whether an unsigned `amount` is money in or out. */
export const BANK_COLUMN_FIELDS = [
  'ignored',
  'date',
  'description',
  'amount',
  'money_in',
  'money_out',
  'direction',
  'check_number',
  'balance',
  'status',
  'account_number',
] as const;
export type BankColumnField = (typeof BANK_COLUMN_FIELDS)[number];

export const BANK_COLUMN_LABELS: Record<BankColumnField, string> = {
  ignored: 'Leave out',
  date: 'Date',
  description: 'Description',
  amount: 'Amount',
  money_in: 'Money in',
  money_out: 'Money out',
  direction: 'In or out',
  check_number: 'Check number',
  balance: 'Balance',
  status: 'Pending or not',
  account_number: 'Account number',
};

/** Columns that the user chose, and a hash of the headers of the files that they apply to. */
export type BankColumnLayout = { layoutKey: string; columnFields: BankColumnField[] } | null;

/** The bank's balance at the end of each past month that a file covers. */
export type MonthEndBalances = { date: CalendarDate; balanceCents: number }[];

export const BANK_TRANSACTION_STATUSES = ['unmatched', 'matched', 'excluded'] as const;

/** Returns the bank's own words. Some banks leave the check number out of them, or give none. */
export function formatBankDescription({
  description,
  checkNumber,
}: {
  description: string;
  checkNumber: string | null;
}): string {
  if (checkNumber === null || description.includes(checkNumber)) {
    return description || 'No description';
  }
  return `${description || 'Check'} ${checkNumber}`;
}
