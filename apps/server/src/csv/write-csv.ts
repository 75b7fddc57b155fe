import { Readable } from 'node:stream';
import type { Page, PageRequest } from '@hoa/contract';
import Papa from 'papaparse';
import type { FileResponse } from '../http/file-transfer';

const CENTS_PER_DOLLAR = 100;
const PAGE_ROW_COUNT = 500;

export const CSV_CONTENT_TYPE = 'text/csv; charset=utf-8';

/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

/** A spreadsheet reads a number as a number and never evaluates a string. Null is an empty cell. */
export type CsvValue = string | number | null;

/** Maps each header to its cell. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvValue>;

export function formatBoolean(value: boolean): string {
  return value ? 'Yes' : 'No';
}

export function toDollars(cents: number): number {
  return cents / CENTS_PER_DOLLAR;
}

/** `records` must not be empty. */
export function formatCsvRecords(records: CsvValue[][]): string {
  return `${Papa.unparse(records, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** The result starts with a byte-order mark, without which Excel does not read a file as UTF-8. */
export function formatCsvFile(headers: string[], records: CsvValue[][] = []): string {
  return Papa.BYTE_ORDER_MARK + formatCsvRecords([headers, ...records]);
}

function buildRecords<Row>(columns: CsvColumns<Row>, rows: Row[]): CsvValue[][] {
  return rows.map((row) => Object.values(columns).map((getCell) => getCell(row)));
}

export function createCsvResponse<Row>(
  fileName: string,
  columns: CsvColumns<Row>,
  rows: Row[],
): FileResponse {
  const content = Buffer.from(formatCsvFile(Object.keys(columns), buildRecords(columns, rows)));
  return { fileName, contentType: CSV_CONTENT_TYPE, content };
}

/**
 * Like `createCsvResponse`, for a list of any length. An error in the first page rejects the result.
 * Each later page is read as the download reaches it.
 */
export async function createPagedCsvResponse<Row>(
  fileName: string,
  columns: CsvColumns<Row>,
  listRows: (pageRequest: PageRequest) => Promise<Page<Row>>,
): Promise<FileResponse> {
  let page = await listRows({ limit: PAGE_ROW_COUNT });

  async function* generateText(): AsyncGenerator<string> {
    yield formatCsvFile(Object.keys(columns), buildRecords(columns, page.items));
    while (page.nextCursor !== null) {
      page = await listRows({ limit: PAGE_ROW_COUNT, cursor: page.nextCursor });
      yield formatCsvRecords(buildRecords(columns, page.items));
    }
  }

  const content = Readable.from(generateText(), { objectMode: false });
  return { fileName, contentType: CSV_CONTENT_TYPE, content };
}
