import { formatCents, LIMITS, parseCents } from '@hoa/contract';
import type { Column } from '../columns/table';
import { quoteText, type Cell } from '../spreadsheet/sheet';
import { isBlankText, type RowContext } from './row-context';

const CURRENCY_PATTERN = /us\$|\$|usd/g;
const DEBIT_SIGN_PATTERN = /^\+|dr\.?$/;
const CREDIT_PATTERNS = [
  /^\(-?(.+)\)$/,
  /^<(.+)>$/,
  /^(?:-|(?:credit|prepaid|cr)[.:]?)(.+)$/,
  /^(.+?)(?:-|\(?(?:credit|prepaid|cr\.?)\)?)$/,
];
const SPACE_GROUPING_PATTERN = /^\d{1,3}([ '’]\d{3})+([.,]\d+)?$/;
const DECIMAL_COMMA_PATTERN = /^(\d+|\d{1,3}(\.\d{3})+),\d{1,2}$/;
/** A formula's unrounded result. Exactly three decimals could be a thousands group, so they do not match. */
const UNROUNDED_PATTERN = /^\d+\.\d{4,}$/;

const twoDecimalFormat = new Intl.NumberFormat('en-US', { maximumFractionDigits: 2 });

function parseUnsignedCents(text: string): number | null {
  const digits = SPACE_GROUPING_PATTERN.test(text) ? text.replace(/[ '’]/g, '') : text;
  if (DECIMAL_COMMA_PATTERN.test(digits)) {
    return parseCents(digits.replaceAll('.', '').replace(',', '.'));
  }
  return parseCents(UNROUNDED_PATTERN.test(digits) ? twoDecimalFormat.format(Number(digits)) : digits);
}

/** Returns signed cents, or null unless `cell` has exactly one reading as an amount. */
export function parseAmountCents(cell: Cell): number | null {
  const cellText = typeof cell === 'number' ? twoDecimalFormat.format(cell) : cell;
  const text = cellText.toLowerCase().replace(/[−–—]/g, '-').replace(CURRENCY_PATTERN, '').trim();
  // Accountants write zero as "$ -" or "-0-".
  if (text === '-' || text === '-0-') {
    return 0;
  }
  const creditText = CREDIT_PATTERNS.map((pattern) => pattern.exec(text)?.[1]).find(Boolean);
  if (creditText === undefined) {
    return parseUnsignedCents(text.replace(DEBIT_SIGN_PATTERN, '').trim());
  }
  const creditCents = parseUnsignedCents(creditText.trim());
  return creditCents && -creditCents;
}

/** Returns null without a column, for a blank cell, and after recording an error. */
export function readAmountCents(row: RowContext, column: Column | undefined): number | null {
  const cell = (column && row.cells[column.index]) ?? '';
  if (column === undefined || isBlankText(String(cell))) {
    return null;
  }
  const cents = parseAmountCents(cell);
  const subject = `${quoteText(String(cell))} under ${column.header}`;
  if (cents === null) {
    row.errors.push(`${subject} isn't a clear amount. Write it like 1,250.00.`);
    return null;
  }
  if (Math.abs(cents) > LIMITS.amountCents) {
    row.errors.push(`${subject} is over the limit of ${formatCents(LIMITS.amountCents)}.`);
    return null;
  }
  return cents;
}
