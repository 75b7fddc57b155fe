import { maxBy } from 'es-toolkit';
import {
  getCellText,
  HEADER_SEARCH_ROW_COUNT,
  joinCellTexts,
  listFilledTexts,
  type Sheet,
  type SheetRow,
} from '../spreadsheet/sheet';
import { isKnownGroup, joinHeaderRows } from './header-groups';
import { countHeaderKinds, getHeaderKind } from './headers';

interface TableHeader {
  /** One row, or two with at most empty rows between them. */
  rows: SheetRow[];
  /** The header of each column. */
  texts: string[];
}

/** Digits and e-mail addresses suggest data, unless a cell is a bare "Unit" or "Lot", or the aging bucket "61–90". */
function isDataRow(row: SheetRow): boolean {
  const texts = listFilledTexts(row);
  const hasHeaderText = texts.some((text) => /^(unit|lot|61 ?[-–] ?90( days)?)$/i.test(text));
  return texts.some((text) => /[\d@]/.test(text)) && !hasHeaderText;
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

/** False for a title: it has no text after the table's first column, or is set apart and names no known group. */
function isGroupRow(rowAbove: SheetRow, mainRow: SheetRow): boolean {
  const firstColumnIndex = mainRow.cells.findIndex((cell) => cell !== '');
  const texts = rowAbove.cells.slice(firstColumnIndex + 1).map(String);
  const isAdjacent = rowAbove.rowNumber === mainRow.rowNumber - 1;
  return isAdjacent ? texts.some((text) => text !== '') : texts.some(isKnownGroup);
}

export function findHeader(sheet: Sheet): TableHeader | undefined {
  const mainRow = findMainRow(sheet);
  if (mainRow === undefined) {
    return undefined;
  }
  const rowBelow = sheet.rows.find((row) => row.rowNumber > mainRow.rowNumber);
  if (rowBelow !== undefined && isSubheaderRow(rowBelow, mainRow)) {
    return { rows: [mainRow, rowBelow], texts: joinHeaderRows(mainRow, rowBelow) };
  }
  const rowAbove = sheet.rows.findLast((row) => row.rowNumber < mainRow.rowNumber);
  if (rowAbove !== undefined && isGroupRow(rowAbove, mainRow)) {
    return { rows: [rowAbove, mainRow], texts: joinHeaderRows(rowAbove, mainRow) };
  }
  return { rows: [mainRow], texts: mainRow.cells.map((_, index) => joinCellTexts(mainRow, [{ index }])) };
}
