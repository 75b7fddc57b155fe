import { formatNumber, LIMITS } from '@hoa/contract';
import { ValidationError } from '../errors';

const MAX_COLUMN_COUNT = 200;
const MAX_EXCERPT_LENGTH = 60;
const TOTAL_CELL_PATTERN =
  /^((grand |sub-? ?)?totals?|sum|average|count|(\d+|all) (units|homes|houses|lots|owners|properties)):?$/i;

/** The header must be among this many non-empty rows at the top of a sheet. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** A sheet with more non-empty rows exceeds the row limit wherever its header is. */
export const MAX_SHEET_ROW_COUNT = HEADER_SEARCH_ROW_COUNT + LIMITS.importRowCount;

export const ROW_LIMIT_MESSAGE = `A spreadsheet can have at most ${formatNumber(LIMITS.importRowCount)} rows. Split it into smaller files.`;

/** Only XLSX has numeric cells. An empty cell is an empty string. */
export type Cell = string | number;

export interface SheetRow {
  /** As a spreadsheet program numbers it. */
  rowNumber: number;
  cells: Cell[];
  isHidden?: boolean;
  /** True when any of its text is struck through. */
  isStruck?: boolean;
}

export interface Sheet {
  name: string;
  /** Without empty rows. */
  rows: SheetRow[];
  hiddenColumnIndexes: number[];
  /** False when no line break follows the last row of a CSV file, so that the row can be incomplete. */
  isLastRowTerminated: boolean;
}

export function createFileError(message: string): ValidationError {
  return new ValidationError({ file: message });
}

/** Removes invisible characters, extra spaces, the end of `12.0`, and the `="007"` or `'007` that keeps a value as text. */
export function cleanText(text: string): string {
  return text
    .normalize()
    .replace(/[\uFF01-\uFF5E]/g, (fullWidthCharacter) => fullWidthCharacter.normalize('NFKC'))
    .replace(/[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g, '')
    .replace(/(?!\n)\p{Cc}/gu, ' ')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .replace(/^="(.*)"$|^'(?=[\d=+@-])|\.0$(?<=^\d+\.0)/, '$1');
}

/** Returns null for an empty row. */
export function createSheetRow(rowNumber: number, values: (Cell | undefined)[]): SheetRow | null {
  if (values.findLastIndex((value = '') => value !== '') >= MAX_COLUMN_COUNT) {
    throw createFileError(
      `Row ${rowNumber} has more than ${MAX_COLUMN_COUNT} columns. Remove the ones you don't need.`,
    );
  }
  const cells = Array.from(values.slice(0, MAX_COLUMN_COUNT), (value = '') =>
    typeof value === 'number' || value === '' ? value : cleanText(value),
  );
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

/** True for an empty cell and for what people type to mean one. */
export function isBlankText(text: string): boolean {
  return /^([-–—]*|n\/?a|n\.a\.?|none|null)$/i.test(text);
}

export function isTotalRow(row: SheetRow): boolean {
  return TOTAL_CELL_PATTERN.test(listFilledTexts(row)[0] ?? '');
}

/** False for a total, and for a row of one cell, such as a heading or a footnote. */
export function hasDataValues(row: SheetRow): boolean {
  return listFilledTexts(row).length > 1 && !isTotalRow(row);
}

export function truncateText(text: string): string {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
}

export function quoteText(text: string): string {
  return `“${truncateText(text)}”`;
}
