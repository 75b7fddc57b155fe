import { maxBy, partition } from 'es-toolkit';
import {
  getCellText,
  HEADER_SEARCH_ROW_COUNT,
  joinCellTexts,
  listFilledTexts,
  type Sheet,
  type SheetRow,
} from '../spreadsheet/sheet';
import { joinHeaderRows } from './header-groups';
import { countHeaderKinds, getHeaderKind } from './headers';

interface TableHeader {
  /** One row, or two adjacent ones. */
  rows: SheetRow[];
  /** The header of each column. */
  texts: string[];
}

/** Digits and e-mail addresses suggest data, unless a cell is a bare "Unit" or "Lot". */
function isDataRow(row: SheetRow): boolean {
  const [valueTexts, wordTexts] = partition(listFilledTexts(row), (text) => /[\d@]/.test(text));
  return valueTexts.length > 0 && !wordTexts.some((text) => /^(unit|lot)$/i.test(text));
}

/** Without two known headers, takes the first of the widest rows, unless it holds data. */
function findMainRow(sheet: Sheet): SheetRow | undefined {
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

/** A digit or an @ marks a value, except in "Owner 2", "2027" or "as of 12/31". */
function isValueText(text: string): boolean {
  return /[\d@]/.test(text) && !/^(20\d\d|as of .+|(owner|name|e-?mail|phone|line) ?\d)$/i.test(text);
}

/** True when `rowBelow` has no values and, unlike the row of a home, keeps each header of `mainRow` recognizable. */
function isSubheaderRow(rowBelow: SheetRow, mainRow: SheetRow): boolean {
  const hasColumnNames =
    countHeaderKinds(rowBelow.cells) > 0 ||
    rowBelow.cells.some((cell, index) => cell !== '' && mainRow.cells[index] === '');
  const keepsKnownHeaders = joinHeaderRows(mainRow, rowBelow).every(
    (header, index) =>
      getHeaderKind(header) !== null || getHeaderKind(getCellText(mainRow, { index })) === null,
  );
  return hasColumnNames && keepsKnownHeaders && !listFilledTexts(rowBelow).some(isValueText);
}

/** False for a title, which has no text to the right of the table's first column. */
function isGroupRow(rowAbove: SheetRow, mainRow: SheetRow): boolean {
  return rowAbove.cells.findLastIndex((cell) => cell !== '') > mainRow.cells.findIndex((cell) => cell !== '');
}

export function findHeader(sheet: Sheet): TableHeader | undefined {
  const mainRow = findMainRow(sheet);
  if (mainRow === undefined) {
    return undefined;
  }
  const rowBelow = sheet.rows.find((row) => row.rowNumber === mainRow.rowNumber + 1);
  if (rowBelow !== undefined && isSubheaderRow(rowBelow, mainRow)) {
    return { rows: [mainRow, rowBelow], texts: joinHeaderRows(mainRow, rowBelow) };
  }
  const rowAbove = sheet.rows.find((row) => row.rowNumber === mainRow.rowNumber - 1);
  if (rowAbove !== undefined && isGroupRow(rowAbove, mainRow)) {
    return { rows: [rowAbove, mainRow], texts: joinHeaderRows(rowAbove, mainRow) };
  }
  return { rows: [mainRow], texts: mainRow.cells.map((_, index) => joinCellTexts(mainRow, [{ index }])) };
}
