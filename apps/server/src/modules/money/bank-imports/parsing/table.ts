import { UNCLEAR_COLUMNS_CODE, type BankColumnField, type CalendarDate } from '@hoa/contract';
import { maxBy, memoize } from 'es-toolkit';
import { HttpError } from '../../../../errors';
import { parseAmountCents, parseDate } from '../../../../spreadsheets/cell-values';
import { readSheets, type SheetFormat } from '../../../../spreadsheets/read-sheets';
import {
  createFileError,
  getCellText,
  HEADER_SEARCH_ROW_COUNT,
  isBlankText,
  listFilledTexts,
  truncateText,
  type Sheet,
  type SheetRow,
} from '../../../../spreadsheets/sheet';
import { countHeaders } from './headers';

const MIN_HEADER_COUNT = 2;

export const DOWNLOAD_ADVICE =
  "On the bank's website, download the account's activity as CSV, QFX, QBO or OFX.";

const BANK_FORMAT: SheetFormat = {
  countHeaders,
  encodingMessage: `This isn't a bank file, or its text isn't UTF-8. ${DOWNLOAD_ADVICE} From a spreadsheet program, save it as “CSV UTF-8”.`,
};

/** The sheet of a CSV file or workbook, split at its header. */
export interface BankTable {
  sheet: Sheet;
  headerRow: SheetRow | undefined;
  /** One for each column. Without a header, `Column 1` and so on. */
  headers: string[];
  rows: SheetRow[];
  /** Like `parseDate`, with a cache, because a file repeats few dates many times. */
  readDate: (text: string) => CalendarDate | null;
}

/** A table, with the field of each of its columns. */
export interface MappedTable extends BankTable {
  fields: BankColumnField[];
}

export function createColumnError(message: string): HttpError {
  return new HttpError(400, UNCLEAR_COLUMNS_CODE, message, { file: message });
}

/** Returns an empty string for a blank cell, and when no column has `field`. */
export function getFieldCell({ fields }: MappedTable, row: SheetRow, field: BankColumnField): string {
  const text = getCellText(row, { index: fields.indexOf(field) });
  return isBlankText(text) && field !== 'direction' ? '' : text;
}

function splitSheet(sheet: Sheet, readDate: BankTable['readDate']): BankTable {
  const topRows = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const hasDate = (row: SheetRow): boolean => listFilledTexts(row).some((text) => readDate(text) !== null);
  const hasAmount = (row: SheetRow): boolean =>
    listFilledTexts(row).some((text) => parseAmountCents(text) !== null);
  const firstDataIndex = Math.max(
    topRows.findIndex((row) => hasDate(row) && hasAmount(row)),
    0,
  );
  const knownHeaderRow = maxBy(
    topRows.filter((row) => !hasDate(row) && countHeaders(row.cells) >= MIN_HEADER_COUNT),
    (row) => countHeaders(row.cells),
  );
  // A header in unknown words has text above every value of the first transaction.
  const firstDataCells = topRows[firstDataIndex]?.cells ?? [];
  const isUnknownHeader = (row: SheetRow): boolean =>
    !hasAmount(row) &&
    firstDataCells.every((cell, index) => cell === '' || getCellText(row, { index }) !== '');
  const headerRow = knownHeaderRow ?? topRows.slice(0, firstDataIndex).findLast(isUnknownHeader);

  const rows = sheet.rows.filter((row) => row.rowNumber > (headerRow?.rowNumber ?? 0));
  const { cells = [] } = headerRow ?? maxBy(rows, (row) => row.cells.length) ?? {};
  const headers = cells.map((cell, index) =>
    headerRow === undefined || cell === '' ? `Column ${index + 1}` : truncateText(String(cell)),
  );
  return { sheet, headerRow, headers, rows, readDate };
}

export async function readTable(bytes: Uint8Array, today: CalendarDate): Promise<BankTable> {
  const sheets = (await readSheets(bytes, BANK_FORMAT)).filter(({ rows }) => rows.length > 0);
  const [sheet] = sheets;
  if (sheet === undefined) {
    throw createFileError(`This file is empty. ${DOWNLOAD_ADVICE}`);
  }
  if (sheets.length > 1) {
    throw createFileError(
      `This workbook has ${sheets.length} sheets. Save the one from the bank as “CSV UTF-8”.`,
    );
  }
  return splitSheet(
    sheet,
    memoize((text: string) => parseDate(text, today)),
  );
}
