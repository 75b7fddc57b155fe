import { LIMITS, type RosterField } from '@hoa/contract';
import { maxBy, partition } from 'es-toolkit';
import {
  createFileError,
  HEADER_SEARCH_ROW_COUNT,
  joinCellTexts,
  listFilledTexts,
  ROW_LIMIT_MESSAGE,
  truncateText,
  type Sheet,
  type SheetRow,
} from '../spreadsheet/sheet';
import { getColumnKind } from './column-kinds';
import { countHeaderKinds, type HeaderKind } from './headers';

const ROSTER_SHEET_NAME_PATTERN = /^(current )?(home ?owner|owner|roster|resident|member|directory|unit)/i;

const NO_TABLE_MESSAGE =
  "We couldn't find a list of homes in this file. It needs a row of column names, such as Unit, Owner and Dues, with the homes below it.";

export interface Column {
  index: number;
  header: string;
  /** What the column appears to hold. */
  kind: HeaderKind | null;
}

export interface MappedColumn extends Column {
  field: RosterField;
}

export interface Table {
  sheetName: string;
  headerRow: SheetRow;
  columns: Column[];
  rows: SheetRow[];
}

interface TableSelection {
  table: Table;
  sheetNames: string[];
  /** True when another sheet is as likely as `table` to be the roster. */
  isAmbiguous: boolean;
}

export function filterByKind<Item extends Column>(columns: Item[], ...kinds: HeaderKind[]): Item[] {
  return columns.filter(({ kind }) => kind !== null && kinds.includes(kind));
}

export function filterByField(columns: MappedColumn[], field: RosterField): MappedColumn[] {
  return columns.filter((column) => column.field === field);
}

/** Digits and e-mail addresses suggest data, unless a cell is a bare "Unit" or "Lot". */
function isDataRow(row: SheetRow): boolean {
  const [valueTexts, wordTexts] = partition(listFilledTexts(row), (text) => /[\d@]/.test(text));
  return valueTexts.length > 0 && !wordTexts.some((text) => /^(unit|lot)$/i.test(text));
}

/** Without two known headers, takes the first of the widest rows, unless it holds data. */
function findHeaderRow(sheet: Sheet): SheetRow | undefined {
  const topRows = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const rankedRows = topRows.toSorted(
    (first, second) => countHeaderKinds(second.cells) - countHeaderKinds(first.cells),
  );
  const [bestRow] = rankedRows;
  if (bestRow === undefined || countHeaderKinds(bestRow.cells) > 1) {
    return bestRow;
  }
  const textRows = rankedRows.filter((row) => !isDataRow(row));
  const widestRow = maxBy(textRows, (row) => listFilledTexts(row).length);
  const isTitle =
    widestRow && topRows.some((row) => listFilledTexts(row).length > 2 * listFilledTexts(widestRow).length);
  return isTitle ? undefined : widestRow;
}

function findTable(sheet: Sheet): Table | null {
  const headerRow = findHeaderRow(sheet);
  if (headerRow === undefined || headerRow === sheet.rows.at(-1)) {
    return null;
  }
  const rows = sheet.rows.filter((row) => row.rowNumber > headerRow.rowNumber);
  const headers = headerRow.cells.map((_, index) => joinCellTexts(headerRow, [{ index }]));
  const columns = headers.map((header, index) => ({
    index,
    header: truncateText(header) || `Column ${index + 1}`,
    kind: getColumnKind(headers, rows, index),
  }));
  return { sheetName: sheet.name, headerRow, columns, rows };
}

/** Returns the tables within one known header of the best, narrowed to roster-like sheet names if any. */
function listLikelyRosters(tables: Table[]): Table[] {
  const getScore = (table: Table): number => countHeaderKinds(table.headerRow.cells);
  const bestScore = Math.max(...tables.map(getScore));
  const likelyTables = tables.filter((table) => getScore(table) >= bestScore - 1);
  const namedTables = likelyTables.filter((table) => ROSTER_SHEET_NAME_PATTERN.test(table.sheetName));
  return namedTables.length > 0 ? namedTables : likelyTables;
}

export function selectTable(sheets: Sheet[], sheetName: string | undefined): TableSelection {
  const tables = sheets.flatMap((sheet) => findTable(sheet) ?? []);
  const [table, ...alternatives] =
    sheetName === undefined
      ? listLikelyRosters(tables)
      : tables.filter((candidate) => candidate.sheetName === sheetName);
  if (table === undefined) {
    throw createFileError(NO_TABLE_MESSAGE);
  }
  if (table.rows.length > LIMITS.rosterRowCount) {
    throw createFileError(ROW_LIMIT_MESSAGE);
  }
  return {
    table,
    sheetNames: tables.map((candidate) => candidate.sheetName),
    isAmbiguous: alternatives.length > 0,
  };
}
