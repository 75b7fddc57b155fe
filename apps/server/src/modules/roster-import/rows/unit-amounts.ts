import type { RowLayout } from '../columns/layout';
import { describePeriodMismatch } from '../columns/mapping';
import { getCellText } from '../spreadsheet/sheet';
import { readAmountCents } from './amounts';
import type { RowContext } from './row-context';

/** The end of "$85/mo" or "255 per quarter". */
const PERIOD_SUFFIX_PATTERN = /(\/| per | a | ) ?(mo|month|qtr|quarter|yr|year|annual)(ly|\.)?$/i;
const CREDIT_MARKER_PATTERN = /^(cr?|credit|prepaid)\.?$/i;
const DEBIT_MARKER_PATTERN = /^(dr?|debit|due|owed)\.?$/i;

export function readDuesCents(row: RowContext, layout: RowLayout): number | null {
  if (layout.dues === undefined) {
    return null;
  }
  const duesText = getCellText(row, layout.dues);
  const hasPeriodSuffix = PERIOD_SUFFIX_PATTERN.test(duesText);
  const periodTexts = [
    ...layout.frequency.map((column) => getCellText(row, column)),
    ...(hasPeriodSuffix ? [duesText] : []),
  ];
  for (const text of periodTexts) {
    const mismatch = describePeriodMismatch(text, layout.billingPeriodMonths);
    if (mismatch !== null) {
      row.errors.push(`${mismatch} Change the billing period first, or convert this row.`);
    }
  }
  const cells = hasPeriodSuffix
    ? row.cells.with(layout.dues.index, duesText.replace(PERIOD_SUFFIX_PATTERN, ''))
    : row.cells;
  const duesCents = readAmountCents({ ...row, cells }, layout.dues);
  if (duesCents !== null && duesCents < 0) {
    row.errors.push("Dues can't be negative. Put a credit in the balance column.");
  }
  return duesCents;
}

/** The credit column holds either an amount or a marker, such as "CR", that gives the sign of the balance. */
export function readBalanceCents(row: RowContext, layout: RowLayout): number | null {
  const balanceCents = readAmountCents(row, layout.balance);
  const creditText = layout.credit ? getCellText(row, layout.credit) : '';
  if (CREDIT_MARKER_PATTERN.test(creditText)) {
    return balanceCents && -Math.abs(balanceCents);
  }
  if (DEBIT_MARKER_PATTERN.test(creditText)) {
    return balanceCents;
  }
  const creditCents = Math.abs(readAmountCents(row, layout.credit) ?? 0);
  if (creditCents === 0) {
    return balanceCents;
  }
  if (balanceCents && balanceCents !== -creditCents) {
    row.errors.push(
      'This row has both a balance and a credit. Keep one amount, or leave the credit column out.',
    );
  }
  return -creditCents;
}
