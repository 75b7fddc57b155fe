import { isCalendarDate, parseCents, toCalendarDate, type CalendarDate } from '@hoa/contract';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { Cell } from './sheet';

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
const TIME_SUFFIX_PATTERN = /,?[ T]\d{1,2}:\d\d.*$/;

/** What a spreadsheet program makes of text such as `1-2` or `3 A`. */
export const DATE_OR_TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d|\d\d?:\d\d(:00)?( [AP]M)?|\d\d?-(Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec))$/;

/** None has a numeric day before its month. */
export const DATE_FORMATS = [
  ...['M/d/yyyy', 'M/d/yy', 'M-d-yyyy', 'M-d-yy', 'yyyy-M-d', 'yyyy/M/d', 'yyyyMMdd'],
  ...['MMMM d, yyyy', 'MMMM d yyyy', 'EEEE, MMMM d, yyyy', 'd-MMM-yy', 'd-MMM-yyyy', 'd MMMM yyyy'],
];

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

/** Ignores a time of day. A two-digit year is the one nearest to `referenceDate`. Returns null for other text. */
export function parseDate(
  text: string,
  referenceDate: CalendarDate,
  formats = DATE_FORMATS,
): CalendarDate | null {
  const dateText = text.replace(TIME_SUFFIX_PATTERN, '');
  for (const format of formats) {
    const date = parse(dateText, format, referenceDate);
    if (isValid(date) && isCalendarDate(toCalendarDate(date))) {
      return toCalendarDate(date);
    }
  }
  return null;
}
