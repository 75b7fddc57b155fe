import Papa from 'papaparse';
import type { FileResponse } from '../http/file-transfer';

const CENTS_PER_DOLLAR = 100;

/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

export interface CsvColumn<Row> {
  header: string;
  /** A spreadsheet reads a number as a number and never evaluates a string. Null is an empty cell. */
  getValue: (row: Row) => string | number | null;
}

export function toDollars(cents: number): number {
  return cents / CENTS_PER_DOLLAR;
}

/** The result starts with a byte-order mark, without which Excel does not read a file as UTF-8. */
export function writeCsv<Row>(columns: CsvColumn<Row>[], rows: Row[]): string {
  const headers = columns.map((column) => column.header);
  const records = rows.map((row) => columns.map((column) => column.getValue(row)));
  const text = Papa.unparse([headers, ...records], { escapeFormulae: FORMULA_PATTERN });
  return `${Papa.BYTE_ORDER_MARK}${text}\r\n`;
}

export function createCsvResponse<Row>(
  fileName: string,
  columns: CsvColumn<Row>[],
  rows: Row[],
): FileResponse {
  return { fileName, contentType: 'text/csv; charset=utf-8', content: Buffer.from(writeCsv(columns, rows)) };
}
