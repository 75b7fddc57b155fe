import { formatCents, type BankColumnField, type CalendarDate } from '@hoa/contract';
import { compact, sumBy, uniq } from 'es-toolkit';
import { createFileError, getCellText, listFilledTexts, type SheetRow } from '../../../../spreadsheets/sheet';
import { isSummaryRow } from './rows';
import { parseBankCents } from './statement';
import { getFieldCell, type MappedTable } from './table';

const CUT_SHORT = 'This file is cut short';
const FREE_TEXT_FIELDS: BankColumnField[] = ['ignored', 'description', 'check_number', 'account_number'];

interface BalanceRow {
  postedOn: CalendarDate;
  amountCents: number;
  balanceCents: number | null;
}

/**
 * Returns the running balance after `rows`, which are oldest first, or null unless their amounts lead to it from
 * the first day's. The order within a day does not matter, because banks do not list rows in the order of posting.
 */
export function findClosingCents(rows: BalanceRow[]): number | null {
  const listBalances = (row: BalanceRow | undefined): number[] =>
    rows.flatMap(({ postedOn, balanceCents }) => (postedOn === row?.postedOn ? (balanceCents ?? []) : []));
  const [firstRow] = rows;
  const firstDayBalances = new Set(listBalances(firstRow));
  const laterCents = sumBy(rows, ({ postedOn, amountCents }) =>
    postedOn === firstRow?.postedOn ? 0 : amountCents,
  );
  const candidates = listBalances(rows.at(-1)).filter((cents) => firstDayBalances.has(cents - laterCents));
  const earlierBalances = new Set(
    rows
      .filter(({ postedOn }) => postedOn === rows.at(-1)?.postedOn)
      .map((row) => (row.balanceCents ?? NaN) - row.amountCents),
  );
  return candidates.find((cents) => !earlierBalances.has(cents)) ?? candidates.at(-1) ?? null;
}

/** Returns `.00` for `193.90`, and `/0000` for `3/4/2027`. */
function getNumericEnding(text: string): string {
  return /[./]\d{1,4}(?=\)?$)/.exec(text)?.[0].replace(/\d/g, '0') ?? '';
}

/** Compares a last row that no line break follows with the other rows, or else the header: its length and last value. */
export function assertLastRowComplete(table: MappedTable): void {
  const lastRow = table.rows.at(-1);
  const isDated = (row: SheetRow): boolean => table.readDate(getFieldCell(table, row, 'date')) !== null;
  const otherRows = table.rows.slice(0, -1).filter(isDated);
  const referenceRows = otherRows.length > 0 ? otherRows : compact([table.headerRow]);
  if (table.sheet.isLastRowTerminated || lastRow === undefined || referenceRows.length === 0) {
    return;
  }
  const column = { index: lastRow.cells.length - 1 };
  const lastText = getCellText(lastRow, column);
  const otherTexts = otherRows.map((row) => getCellText(row, column));
  const isFootnote =
    column.index === 0 && !/^\d/.test(lastText) && !otherTexts.some((text) => text.startsWith(lastText));
  if (isFootnote || (!isDated(lastRow) && isSummaryRow(lastRow))) {
    return;
  }
  const [ending = '', ...otherEndings] = uniq(compact(otherTexts).map(getNumericEnding));
  const hasUniformEnding =
    ending !== '' &&
    otherEndings.length === 0 &&
    !FREE_TEXT_FIELDS.includes(table.fields[column.index] ?? 'ignored');
  const lacksDigits =
    hasUniformEnding && lastText !== '' && getNumericEnding(lastText).length < ending.length;
  if (lacksDigits || referenceRows.every(({ cells }) => cells.length > lastRow.cells.length)) {
    throw createFileError(
      `${CUT_SHORT}: it ends in the middle of row ${lastRow.rowNumber}. Download it again.`,
    );
  }
}

function findSummaryCents({ sheet }: MappedTable, labelPattern: RegExp): number | null {
  const texts = sheet.rows
    .map(listFilledTexts)
    .filter((rowTexts) => rowTexts.some((text) => labelPattern.test(text)));
  const amounts = uniq(
    texts.map((rowTexts) => rowTexts.map(parseBankCents).findLast((cents) => cents !== null)),
  );
  return amounts.length === 1 ? (amounts[0] ?? null) : null;
}

/** Detects missing rows in a file that states one beginning and one ending balance. */
export function assertSummaryMatches(table: MappedTable, rows: BalanceRow[]): void {
  const openingCents = findSummaryCents(table, /^(beginning|opening|starting) balance\b/i);
  const endingCents = findSummaryCents(table, /^(ending|closing) balance\b/i);
  if (openingCents === null || endingCents === null) {
    return;
  }
  const computedCents = openingCents + sumBy(rows, (row) => row.amountCents);
  if (computedCents !== endingCents) {
    const balances = `${formatCents(computedCents)}, but its ending balance is ${formatCents(endingCents)}`;
    throw createFileError(`${CUT_SHORT}, or rows were removed: they lead to ${balances}. Download it again.`);
  }
}
