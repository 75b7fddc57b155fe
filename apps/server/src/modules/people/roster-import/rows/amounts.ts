import {
  addCalendarDays,
  countDaysBetween,
  formatCents,
  LIMITS,
  parseShare,
  type OpeningCharge,
  type TypedShare,
} from '@hoa/contract';
import { clamp, sortBy, sumBy } from 'es-toolkit';
import {
  DATE_FORMATS,
  DATE_OR_TIME_PATTERN,
  parseAmountCents,
  parseDate,
} from '../../../../spreadsheets/cell-values';
import { isBlankText, joinCellTexts, quoteText } from '../../../../spreadsheets/sheet';
import { getBucketAgeDays } from '../columns/headers';
import { describePeriodMismatch } from '../columns/mapping';
import { filterByField, filterByKind, type Column } from '../columns/table';
import { addMessage } from '../report';
import { getFieldText, type RowContext } from './row-context';

/** The end of "$85/mo" or "255 per quarter". */
const PERIOD_SUFFIX_PATTERN = /(\/| per | a | ) ?(mo|month|qtr|quarter|yr|year|annual)(ly|\.)?$/i;
const CREDIT_MARKER_PATTERN = /^(cr?|credit|prepaid)\.?$/i;
const DEBIT_MARKER_PATTERN = /^(dr?|debit|due|owed)\.?$/i;

/** Returns null without a column, for a blank cell, and for an unclear amount, which is reported as an error. */
function readAmountCents(row: RowContext, column: Column | undefined, suffix?: RegExp): number | null {
  const cell = (column && row.cells[column.index]) ?? '';
  if (column === undefined || isBlankText(String(cell))) {
    return null;
  }
  const cents = parseAmountCents(suffix && typeof cell === 'string' ? cell.replace(suffix, '') : cell);
  const subject = `${quoteText(String(cell))} under ${column.header}`;
  if (cents === null) {
    addMessage(row, 'errors', `${subject} isn't a clear amount. Write it like 1,250.00.`);
  } else if (Math.abs(cents) > LIMITS.amountCents) {
    addMessage(row, 'errors', `${subject} is over the limit of ${formatCents(LIMITS.amountCents)}.`);
  }
  return cents;
}

export function readDuesCents(row: RowContext): number | null {
  const { columns } = row.layout;
  const duesCents = readAmountCents(row, filterByField(columns, 'dues')[0], PERIOD_SUFFIX_PATTERN);
  const periodText = `${getFieldText(row, 'dues')} ${joinCellTexts(row, filterByKind(columns, 'frequency'))}`;
  const mismatch = describePeriodMismatch(periodText.trim(), row.options.billingPeriodMonths);
  if (duesCents !== null && mismatch !== null) {
    addMessage(row, 'errors', `${mismatch} Change the billing period first, or convert this row.`);
  } else if (duesCents !== null && duesCents < 0) {
    addMessage(row, 'errors', "Dues can't be negative. Put a credit in the balance column.");
  }
  return duesCents;
}

/** Returns null for a blank cell, and for an unclear share, which is reported as an error. */
export function readShare(row: RowContext): TypedShare | null {
  const text = getFieldText(row, 'share');
  const share = parseShare(text);
  if (text !== '' && share === null) {
    // A spreadsheet program turns 1/12 into January 12.
    const remedy = DATE_OR_TIME_PATTERN.test(text)
      ? 'It was saved as a date. Format the column as text and type it again.'
      : 'Write it like 8.33% or 1/12.';
    addMessage(row, 'errors', `${quoteText(text)} isn't a clear share. ${remedy}`);
  }
  return share;
}

/** The credit column holds either an amount or a marker, such as "CR", that gives the sign of `balanceCents`. */
function applyCredit(row: RowContext, balanceCents: number | null): number | null {
  const creditText = getFieldText(row, 'credit');
  if (CREDIT_MARKER_PATTERN.test(creditText)) {
    return balanceCents && -Math.abs(balanceCents);
  }
  const [creditColumn] = filterByField(row.layout.columns, 'credit');
  const creditCents = DEBIT_MARKER_PATTERN.test(creditText) ? null : readAmountCents(row, creditColumn);
  if (creditCents && balanceCents && balanceCents !== -Math.abs(creditCents)) {
    const message = 'This row has both a balance and a credit. Keep one, or leave the credit column out.';
    addMessage(row, 'errors', message);
  }
  return creditCents ? -Math.abs(creditCents) : balanceCents;
}

/** Reads a number of days before the as-of date, or a date with the month first. A blank cell gives 0. */
function readAgeDays(row: RowContext): number {
  const { asOfDate } = row.options;
  const text = getFieldText(row, 'late_since') || '0';
  if (/^\d{1,4}( days?)?$/i.test(text)) {
    return Number.parseInt(text);
  }
  const dueDate = parseDate(text, asOfDate, [...DATE_FORMATS, 'MMMM yyyy']);
  if (dueDate === null || dueDate > asOfDate) {
    addMessage(row, 'errors', `${quoteText(text)} isn't a number of days or a past date like 11/30/2026.`);
    return 0;
  }
  return countDaysBetween(dueDate, asOfDate);
}

/** Fills the aging buckets newest first, because a credit pays the oldest debt. The rest takes the row's own age. */
export function readBalance(row: RowContext): { balanceCents: number | null; charges: OpeningCharge[] } {
  const buckets = filterByField(row.layout.columns, 'aging_bucket').map((column) => ({
    ageDays: getBucketAgeDays(column.header) ?? 0,
    amountCents: readAmountCents(row, column) ?? 0,
  }));
  const totalCents = readAmountCents(row, filterByField(row.layout.columns, 'balance')[0]);
  const bucketCents = sumBy(buckets, (bucket) => bucket.amountCents);
  const balanceCents = applyCredit(row, totalCents ?? (bucketCents || null));
  const centsByAge = new Map<number, number>();
  let remainingCents = Math.max(balanceCents ?? 0, 0);
  const remainder = { ageDays: remainingCents > 0 ? readAgeDays(row) : 0, amountCents: Infinity };
  for (const { ageDays, amountCents } of [...sortBy(buckets, ['ageDays']), remainder]) {
    const cents = clamp(amountCents, 0, remainingCents);
    centsByAge.set(ageDays, (centsByAge.get(ageDays) ?? 0) + cents);
    remainingCents -= cents;
  }
  const charges = [...centsByAge].flatMap(([ageDays, amountCents]) =>
    amountCents > 0 ? { amountCents, dueDate: addCalendarDays(row.options.asOfDate, -ageDays) } : [],
  );
  return { balanceCents, charges: sortBy(charges, ['dueDate']) };
}
