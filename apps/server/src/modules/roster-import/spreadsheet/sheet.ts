import { formatNumber, LIMITS } from '@hoa/contract';
import { ValidationError } from '../../../errors';

const MAX_COLUMN_COUNT = 200;
const MAX_EXCERPT_LENGTH = 60;

/** The header must be among this many non-empty rows at the top of a sheet. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** A sheet with more non-empty rows exceeds the row limit wherever its header is. */
export const MAX_SHEET_ROW_COUNT = HEADER_SEARCH_ROW_COUNT + LIMITS.rosterRowCount;

export const ROW_LIMIT_MESSAGE = `A spreadsheet can have at most ${formatNumber(LIMITS.rosterRowCount)} rows. Split it into smaller files.`;

/** Only XLSX has numeric cells. An empty cell is an empty string. */
export type Cell = string | number;

export interface SheetRow {
  /** As a spreadsheet program numbers it. */
  rowNumber: number;
  cells: Cell[];
}

export interface Sheet {
  name: string;
  /** Without empty rows. */
  rows: SheetRow[];
}

export function createFileError(message: string): ValidationError {
  return new ValidationError({ file: message });
}

/** Removes invisible characters, extra spaces and the `="007"` or `'007` that keeps a value as text. */
function cleanText(text: string): string {
  return text
    .normalize()
    .replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
    .replace(/(?!\n)\p{Cc}/gu, ' ')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .replace(/^="(.*)"$|^'(?=[\d=+@-])/, '$1');
}

/** Returns null for an empty row. */
export function createSheetRow(rowNumber: number, values: Cell[]): SheetRow | null {
  if (values.findLastIndex((value) => value !== '') >= MAX_COLUMN_COUNT) {
    throw createFileError(
      `Row ${rowNumber} has more than ${MAX_COLUMN_COUNT} columns. Remove the ones you don't need.`,
    );
  }
  const cells = values
    .slice(0, MAX_COLUMN_COUNT)
    .map((value) => (typeof value === 'number' || value === '' ? value : cleanText(value)));
  return cells.some((cell) => cell !== '') ? { rowNumber, cells } : null;
}

export function getCellText(row: SheetRow, column: { index: number }): string {
  return String(row.cells[column.index] ?? '');
}

/** Joins the non-empty cells of `columns` on one line. */
export function joinCellTexts(row: SheetRow, columns: { index: number }[]): string {
  const texts = columns.map((column) => getCellText(row, column));
  return texts.join(' ').replace(/\s+/g, ' ').trim();
}

export function listFilledTexts(row: SheetRow): string[] {
  return row.cells.filter((cell) => cell !== '').map(String);
}

export function truncateText(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

export function quoteText(text: string): string {
  return `“${truncateText(text)}”`;
}
