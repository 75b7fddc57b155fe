import { BANK_COLUMN_LABELS } from '@hoa/contract';
import { quoteText } from '../../../../spreadsheets/sheet';
import { findClosingCents } from './completeness';
import type { PostedRow } from './rows';
import { createColumnError, getFieldCell, type MappedTable } from './table';

const UNCLEAR_SIGNS = "We can't tell money in from money out";

/** The first match wins, so "Check deposit" is money in and "Deposit returned" is unclear. */
const DIRECTION_PATTERNS: [RegExp, 1 | -1 | null][] = [
  [/return|revers|refund|adjust|correct/i, null],
  [/\b(credits?|cr|deposits?|dep|dslip)\b|^(c|\+|(money )?in)$/i, 1],
  [/\b(debits?|dr|db|withdrawals?|check|fee|charge|purchase)\b|^(d|-|(money )?out)$/i, -1],
  [/\b(interest|dividend)\b/i, 1],
];

interface SignedRow extends PostedRow {
  /** Negative for money out. */
  amountCents: number;
}

/** Returns the sign that a word such as `Debit` stands for, or null when it stands for none. */
export function readDirection(text: string): 1 | -1 | null {
  return DIRECTION_PATTERNS.find(([pattern]) => pattern.test(text))?.[1] ?? null;
}

function getDirection(table: MappedTable, { source }: PostedRow): 1 | -1 | null {
  return readDirection(getFieldCell(table, source, 'direction'));
}

function reverseSigns(rows: SignedRow[]): SignedRow[] {
  return rows.map((row) => ({ ...row, amountCents: -row.amountCents }));
}

/** True when the running balance follows the signs of `rows`, and would not follow the opposite ones. */
function isConfirmedByBalance(rows: SignedRow[]): boolean {
  return findClosingCents(rows) !== null && findClosingCents(reverseSigns(rows)) === null;
}

/** Banks write these columns with or without a minus sign, so only a mixture is unclear. */
function signSplitAmounts(rows: PostedRow[]): SignedRow[] {
  for (const field of ['money_in', 'money_out'] as const) {
    const negativeRow = rows.find(({ amounts }) => (amounts[field] ?? 0) < 0);
    if (negativeRow !== undefined && rows.some(({ amounts }) => (amounts[field] ?? 0) > 0)) {
      const position = `row ${negativeRow.source.rowNumber} has a minus sign under ${BANK_COLUMN_LABELS[field]}`;
      throw createColumnError(`${UNCLEAR_SIGNS}: ${position}, and other rows don't.`);
    }
  }
  return rows.map((row) => {
    const { money_in: inCents, money_out: outCents } = row.amounts;
    if (inCents && outCents) {
      throw createColumnError(`${UNCLEAR_SIGNS}: row ${row.source.rowNumber} has an amount under both.`);
    }
    return { ...row, amountCents: Math.abs(inCents ?? 0) - Math.abs(outCents ?? 0) };
  });
}

/** A savings account often has only money in, so amounts without a minus sign pass when something confirms them. */
function signUnsignedAmounts(table: MappedTable, rows: SignedRow[]): SignedRow[] {
  const isMoneyIn = (row: SignedRow): boolean =>
    (getDirection(table, row) ?? readDirection(row.description)) === 1 ||
    /\b(transfer|xfer) from\b/i.test(row.description);
  const unclearRows = rows.filter((row) => getDirection(table, row) === null);
  const unclearRow = unclearRows.find((row) => !isMoneyIn(row)) ?? unclearRows[0];
  const signedRows = rows.map((row) => ({
    ...row,
    amountCents: row.amountCents * (getDirection(table, row) ?? 1),
  }));
  if (unclearRow === undefined || rows.every(isMoneyIn) || isConfirmedByBalance(signedRows)) {
    return signedRows;
  }
  const directionText = getFieldCell(table, unclearRow.source, 'direction');
  const cause = directionText === '' ? 'nothing says' : `${quoteText(directionText)} doesn't say`;
  throw createColumnError(
    `${UNCLEAR_SIGNS}: no amount has a minus sign, and ${cause} which row ${unclearRow.source.rowNumber} is. If it is all money in, mark the column as “Money in”.`,
  );
}

function signAmounts(table: MappedTable, postedRows: PostedRow[]): SignedRow[] {
  const { fields } = table;
  if (fields.includes('money_in') && fields.includes('money_out')) {
    return signSplitAmounts(postedRows);
  }
  const rows = postedRows.map((row) => {
    const { amount, money_in: inCents, money_out: outCents } = row.amounts;
    return { ...row, amountCents: amount ?? inCents ?? -(outCents ?? 0) };
  });
  if (!fields.includes('amount')) {
    return rows;
  }
  if (rows.every((row) => row.amountCents > 0)) {
    return signUnsignedAmounts(table, rows);
  }
  const contraryRows = rows.filter((row) => getDirection(table, row) === -Math.sign(row.amountCents));
  const [contraryRow] = contraryRows;
  if (contraryRow !== undefined && contraryRows.length * 2 >= rows.length) {
    const directionText = quoteText(getFieldCell(table, contraryRow.source, 'direction'));
    throw createColumnError(
      `${UNCLEAR_SIGNS}: row ${contraryRow.source.rowNumber} says ${directionText}, but its sign says the opposite. If withdrawals have no minus sign, mark the column as “Money out”.`,
    );
  }
  return rows;
}

/** Throws unless the file says of each row, without contradiction, whether it is money in or money out. */
export function signRows(table: MappedTable, postedRows: PostedRow[]): SignedRow[] {
  const rows = signAmounts(table, postedRows);
  if (isConfirmedByBalance(reverseSigns(rows))) {
    throw createColumnError(
      `${UNCLEAR_SIGNS}: the balance goes up when the signs say that money went out. Mark the column of withdrawals as “Money out”.`,
    );
  }
  return rows;
}
