import { isShortUnitLabel, LIMITS, type RosterField } from '@hoa/contract';
import {
  createFileError,
  getCellText,
  hasDataValues,
  isBlankText,
  ROW_LIMIT_MESSAGE,
  truncateText,
  type Sheet,
  type SheetRow,
} from '../../../../spreadsheets/sheet';
import { findHeader } from './find-header';
import {
  countHeaderKinds,
  getBucketAgeDays,
  getHeaderKind,
  getHeaderLetters,
  hasAgingBuckets,
  isNonOwnerHeader,
  isOwnerFlagHeader,
  type HeaderKind,
} from './headers';

const FLAG_OR_COUNT_PATTERN = /^(y|yes|true|x|n|no|false|\d\d?)$/i;
/** Unlike an amount of dollars: `8.33%`, `1/12` or `0.0833`. */
const PROPORTION_PATTERN = /%$|^\d+\/\d+$|^0?\.\d{3}/;
const HOME_PATTERN = /^((unit|lot|apt) )?\S*\d/i;

/** "Contact" and "Resident" read like name columns, so their values decide. */
const VALUE_PATTERNS = [
  ['status', /^(owner|tenant|renter)$/i],
  ['email', /^[^\s@]+@/],
  ['phone', /^[\d ()+.-]{7,}$/],
] as const;

const NO_TABLE_MESSAGE =
  "We couldn't find a list of homes in this file. It needs a row of column names, such as Unit, Owner and Dues, with the homes below it.";

export interface Column {
  index: number;
  header: string;
  isHidden: boolean;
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

function listValues(rows: SheetRow[], index: number): string[] {
  return rows.map((row) => getCellText(row, { index })).filter((text) => !isBlankText(text));
}

function areAllMatching(values: string[], pattern: RegExp): boolean {
  return values.length > 0 && values.every((value) => pattern.test(value));
}

function getAgingReportKind(headers: string[], rows: SheetRow[], index: number): HeaderKind | null {
  const header = headers[index] ?? '';
  // QuickBooks lists its customers under a blank header. They can be homes.
  if (headers.slice(0, index + 1).every((text) => text === '')) {
    return areAllMatching(listValues(rows.filter(hasDataValues), index), HOME_PATTERN) ? 'account' : null;
  }
  if (getBucketAgeDays(header) !== null) {
    return 'aging_bucket';
  }
  return getHeaderLetters(header) === 'total' ? 'arrears' : getHeaderKind(header);
}

/** Returns what the column at `index` holds, from its header and, where that is not enough, its values. */
function getColumnKind(headers: string[], rows: SheetRow[], index: number): HeaderKind | null {
  const [header = '', nextHeader = ''] = headers.slice(index);
  const isHouseNumber =
    /^(number|num|no)$/.test(getHeaderLetters(header)) &&
    /^street(name)?$/.test(getHeaderLetters(nextHeader)) &&
    areAllMatching(listValues(rows, index + 1), /^(?!\d+ )/);
  if (isHouseNumber) {
    return 'house_number';
  }
  const kind = hasAgingBuckets(headers) ? getAgingReportKind(headers, rows, index) : getHeaderKind(header);
  const values = listValues(rows, index);
  if (isNonOwnerHeader(header) && values.every((value) => FLAG_OR_COUNT_PATTERN.test(value))) {
    return null;
  }
  if (/^(ownership|interest)$/.test(getHeaderLetters(header)) && areAllMatching(values, PROPORTION_PATTERN)) {
    return 'share';
  }
  if (kind !== 'owner_name') {
    return kind ?? (isNonOwnerHeader(header) ? 'other_person' : null);
  }
  if (areAllMatching(values, FLAG_OR_COUNT_PATTERN)) {
    return isOwnerFlagHeader(header) ? 'status' : null;
  }
  return VALUE_PATTERNS.find(([, pattern]) => areAllMatching(values, pattern))?.[0] ?? kind;
}

export function filterByKind<Item extends Column>(columns: Item[], ...kinds: HeaderKind[]): Item[] {
  return columns.filter(({ kind }) => kind !== null && kinds.includes(kind));
}

export function filterByField(columns: MappedColumn[], ...fields: RosterField[]): MappedColumn[] {
  return columns.filter(({ field }) => fields.includes(field));
}

/** Repeats a building or street that is written only beside its first home. One that occurs twice is not merged. */
function fillMergedCells(rows: SheetRow[], groupColumn?: Column, homeColumn?: Column): SheetRow[] {
  const groupNames = groupColumn ? rows.map((row) => getCellText(row, groupColumn)).filter(Boolean) : [];
  if (groupColumn === undefined || homeColumn === undefined || new Set(groupNames).size < groupNames.length) {
    return rows;
  }
  let groupName = '';
  return rows.map((row) => {
    groupName = getCellText(row, groupColumn) || groupName;
    const homeText = getCellText(row, homeColumn);
    const isHome = homeText !== '' && (isShortUnitLabel(homeText) || hasDataValues(row));
    const isMerged = isHome && row.cells[groupColumn.index] === '';
    return isMerged ? { ...row, cells: row.cells.with(groupColumn.index, groupName) } : row;
  });
}

function findTable(sheet: Sheet): Table | null {
  const header = findHeader(sheet);
  if (header === undefined) {
    return null;
  }
  const headerRowNumber = Math.max(...header.rows.map((row) => row.rowNumber));
  let rows = sheet.rows.filter((row) => row.rowNumber > headerRowNumber);
  const columns = header.texts.map((text, index) => ({
    index,
    header: truncateText(text) || `Column ${index + 1}`,
    isHidden: sheet.hiddenColumnIndexes.includes(index),
    kind: getColumnKind(header.texts, rows, index),
  }));
  const findColumn = (kind: HeaderKind): Column | undefined => filterByKind(columns, kind)[0];
  rows = fillMergedCells(rows, findColumn('building'), findColumn('unit'));
  rows = fillMergedCells(rows, findColumn('street_address'), findColumn('house_number'));
  return { sheetName: sheet.name, headerRows: header.rows, headerRowNumber, columns, rows };
}

/** Without `sheetName`, each table within one known header of the best is a candidate. */
export function selectTable(sheets: Sheet[], sheetName: string | undefined): TableSelection {
  const tables = sheets.flatMap((sheet) => findTable(sheet) ?? []).filter(({ rows }) => rows.length > 0);
  const getScore = (table: Table): number => countHeaderKinds(table.columns.map(({ header }) => header));
  const minScore = Math.max(...tables.map(getScore)) - 1;
  const [table, ...alternatives] = tables.filter((candidate) =>
    sheetName === undefined ? getScore(candidate) >= minScore : candidate.sheetName === sheetName,
  );
  if (table === undefined) {
    throw createFileError(NO_TABLE_MESSAGE);
  }
  if (table.rows.length > LIMITS.importRowCount) {
    throw createFileError(ROW_LIMIT_MESSAGE);
  }
  const sheetNames = tables.map((candidate) => candidate.sheetName);
  return { table, sheetNames, isAmbiguous: alternatives.length > 0 };
}
