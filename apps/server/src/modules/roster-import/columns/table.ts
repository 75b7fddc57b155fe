import { LIMITS, type RosterField } from '@hoa/contract';
import {
  createFileError,
  ROW_LIMIT_MESSAGE,
  truncateText,
  type Sheet,
  type SheetRow,
} from '../spreadsheet/sheet';
import { getColumnKind } from './column-kinds';
import { findHeader } from './find-header';
import { countHeaderKinds, type HeaderKind } from './headers';
import { fillMergedCells } from './merged-cells';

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
  headerRows: SheetRow[];
  /** The number of the last of `headerRows`. */
  headerRowNumber: number;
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

function findTable(sheet: Sheet): Table | null {
  const header = findHeader(sheet);
  if (header === undefined) {
    return null;
  }
  const headerRowNumber = Math.max(...header.rows.map((row) => row.rowNumber));
  const rows = sheet.rows.filter((row) => row.rowNumber > headerRowNumber);
  const columns = header.texts.map((text, index) => ({
    index,
    header: truncateText(text) || `Column ${index + 1}`,
    kind: getColumnKind(header.texts, rows, index),
  }));
  return {
    sheetName: sheet.name,
    headerRows: header.rows,
    headerRowNumber,
    columns,
    rows: fillMergedCells(rows, columns),
  };
}

/** Returns the tables within one known header of the best, narrowed to roster-like sheet names if any. */
function listLikelyRosters(tables: Table[]): Table[] {
  const getScore = (table: Table): number => countHeaderKinds(table.columns.map(({ header }) => header));
  const bestScore = Math.max(...tables.map(getScore));
  const likelyTables = tables.filter((table) => getScore(table) >= bestScore - 1);
  const namedTables = likelyTables.filter((table) => ROSTER_SHEET_NAME_PATTERN.test(table.sheetName));
  return namedTables.length > 0 ? namedTables : likelyTables;
}

export function selectTable(sheets: Sheet[], sheetName: string | undefined): TableSelection {
  const tables = sheets.flatMap((sheet) => findTable(sheet) ?? []).filter(({ rows }) => rows.length > 0);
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
