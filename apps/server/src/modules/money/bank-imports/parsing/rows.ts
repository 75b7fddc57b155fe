import type { BankColumnField, CalendarDate } from '@hoa/contract';
import { sortBy } from 'es-toolkit';
import {
  createFileError,
  isTotalRow,
  listFilledTexts,
  quoteText,
  type SheetRow,
} from '../../../../spreadsheets/sheet';
import { joinDescription, parseBankCents } from './statement';
import { createColumnError, getFieldCell, type MappedTable } from './table';

const AMOUNT_FIELDS = ['amount', 'money_in', 'money_out'] as const;
const UNPOSTED_PATTERN = /pending|processing|authori[sz]|hold|memo.?post|scheduled|failed|cancel|declined/i;
const BALANCE_ROW_PATTERN =
  /^((beginning|opening|starting|previous|ending|closing|daily) (ledger )?balance|balance forward)\b/i;

/** A posted row of a table. Its amounts are as written, and null for a blank cell. */
export interface PostedRow {
  source: SheetRow;
  postedOn: CalendarDate;
  description: string;
  amounts: Record<(typeof AMOUNT_FIELDS)[number], number | null>;
  balanceCents: number | null;
}

function readCents(table: MappedTable, row: SheetRow, field: BankColumnField): number | null {
  const text = getFieldCell(table, row, field);
  const cents = text === '' ? null : parseBankCents(text);
  if (text !== '' && cents === null) {
    throw createColumnError(
      `Row ${row.rowNumber}: ${quoteText(text)} isn't a clear amount. Write it like -1,250.00.`,
    );
  }
  return cents;
}

/** Returns null for a row that is no transaction: a heading, a footnote, a total or a balance. */
function readRow(table: MappedTable, row: SheetRow): PostedRow | null {
  const { rowNumber, cells } = row;
  const dateText = getFieldCell(table, row, 'date');
  const postedOn = table.readDate(dateText);
  const description = joinDescription(
    cells.filter((_cell, index) => table.fields[index] === 'description').map(String),
  );
  const hasAmount = AMOUNT_FIELDS.some((field) => /\d/.test(getFieldCell(table, row, field)));
  if (BALANCE_ROW_PATTERN.test(description) || (postedOn === null && (!hasAmount || isSummaryRow(row)))) {
    return null;
  }
  if (cells.slice(table.headers.length).some((cell) => cell !== '')) {
    throw createFileError(
      `Row ${rowNumber} has more values than the file has columns. Put quotation marks around a value with a comma.`,
    );
  }
  if (postedOn === null) {
    throw createColumnError(
      dateText === ''
        ? `Row ${rowNumber} has an amount but no date. Add the date, or remove the row.`
        : `Row ${rowNumber}: ${quoteText(dateText)} isn't a date with the month first, like 03/19/2027.`,
    );
  }
  const amounts = {
    amount: readCents(table, row, 'amount'),
    money_in: readCents(table, row, 'money_in'),
    money_out: readCents(table, row, 'money_out'),
  };
  if (!hasAmount) {
    throw createColumnError(
      `Row ${rowNumber} has no amount, so the file may be cut short. Download it again.`,
    );
  }
  return {
    source: row,
    postedOn,
    description,
    amounts,
    balanceCents: parseBankCents(getFieldCell(table, row, 'balance')),
  };
}

/** True for a row such as `Total debits` or `Ending balance`, provided that it has no date. */
export function isSummaryRow(row: SheetRow): boolean {
  return (
    isTotalRow(row) ||
    listFilledTexts(row).some((text) => /^totals?\b/i.test(text) || BALANCE_ROW_PATTERN.test(text))
  );
}

/** A row is pending by its status, by the text in place of its date, or by the heading above it. */
function listPendingRows(table: MappedTable): Set<SheetRow> {
  const pendingRows = new Set<SheetRow>();
  let heading = '';
  for (const row of table.rows) {
    const [firstText = '', ...otherTexts] = listFilledTexts(row);
    const status = `${getFieldCell(table, row, 'status')} ${getFieldCell(table, row, 'date')}`;
    if (otherTexts.length === 0) {
      heading = firstText;
    } else if (UNPOSTED_PATTERN.test(status) || /^pending( transactions)?$/i.test(heading)) {
      pendingRows.add(row);
    }
  }
  return pendingRows;
}

/** Returns the posted rows that move money, oldest first. */
export function readPostedRows(table: MappedTable): { rows: PostedRow[]; pendingCount: number } {
  const pendingRows = listPendingRows(table);
  const rows = table.rows
    .filter((row) => !pendingRows.has(row))
    .flatMap((row) => readRow(table, row) ?? [])
    .filter(({ amounts }) => Object.values(amounts).some(Boolean));
  const isNewestFirst = (rows[0]?.postedOn ?? '') > (rows.at(-1)?.postedOn ?? '');
  return {
    rows: sortBy(isNewestFirst ? rows.toReversed() : rows, ['postedOn']),
    pendingCount: pendingRows.size,
  };
}
