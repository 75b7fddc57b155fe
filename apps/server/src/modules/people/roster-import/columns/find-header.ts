import { maxBy, range } from 'es-toolkit';
import {
  getCellText,
  HEADER_SEARCH_ROW_COUNT,
  joinCellTexts,
  listFilledTexts,
  type Sheet,
  type SheetRow,
} from '../../../../spreadsheets/sheet';
import { countHeaderKinds, getHeaderKind, getHeaderRole, isNonOwnerHeader, type HeaderKind } from './headers';

const AMOUNT_KINDS: (HeaderKind | null)[] = ['dues', 'balance', 'arrears', 'credit'];
const CONTACT_KINDS: (HeaderKind | null)[] = ['owner_name', 'first_name', 'last_name', 'email', 'phone'];
const GROUP_SUFFIX_PATTERN = / (info|information|details)$/i;
const OTHER_CHARGE_PATTERN = /^(late|special)$/i;

/** Digits and e-mail addresses suggest data, unless a cell is a bare "Unit" or "Lot", or an aging bucket. */
function isDataRow(row: SheetRow): boolean {
  const texts = listFilledTexts(row);
  const hasHeaderText = texts.some((text) => /^(unit|lot|61 ?[-–] ?90( days)?)$/i.test(text));
  return texts.some((text) => /[\d@]/.test(text)) && !hasHeaderText;
}

/** Returns the row with the most known headers. One with fewer than two must be wider than a title and hold no data. */
function findMainRow(sheet: Sheet): SheetRow | undefined {
  const topRows = sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const maxTitleWidth = Math.max(...topRows.map((row) => listFilledTexts(row).length)) / 2;
  const isCandidate = (row: SheetRow): boolean =>
    countHeaderKinds(row.cells) > 1 || (listFilledTexts(row).length > maxTitleWidth && !isDataRow(row));
  return maxBy(topRows.filter(isCandidate), (row) => countHeaderKinds(row.cells));
}

/** A merged cell is saved in its first column only, so `group` applies to each `header` whose meaning it narrows. */
function isInGroup(group: string, header: string, isFirstColumn: boolean): boolean {
  const kind = getHeaderKind(header);
  const joinedKind = getHeaderKind(`${group} ${header}`);
  // "Acme Management" is a company's name in a title.
  if (isNonOwnerHeader(group) && (joinedKind !== null || !/ management/i.test(group))) {
    return CONTACT_KINDS.includes(kind) && getHeaderRole(header) === null;
  }
  if (kind === null) {
    return isFirstColumn || /\d/.test(header);
  }
  if (AMOUNT_KINDS.includes(kind)) {
    return isFirstColumn && (joinedKind !== null || OTHER_CHARGE_PATTERN.test(group));
  }
  return joinedKind !== null && !AMOUNT_KINDS.includes(joinedKind) && getHeaderRole(header) === null;
}

/** Returns one header per column. "Owner" above "First" and "Last" gives "Owner First" and "Owner Last". */
function joinHeaderRows(groupRow: SheetRow, headerRow: SheetRow): string[] {
  const groups = range(Math.max(groupRow.cells.length, headerRow.cells.length)).map((index) =>
    joinCellTexts(groupRow, [{ index }]).replace(GROUP_SUFFIX_PATTERN, ''),
  );
  return groups.map((ownGroup, index) => {
    const header = joinCellTexts(headerRow, [{ index }]);
    const group = groups.slice(0, index + 1).findLast((text) => text !== '');
    if (header === '' || group === undefined) {
      return header || ownGroup;
    }
    return isInGroup(group, header, ownGroup !== '') ? `${group} ${header}` : header;
  });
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
  return texts.some((text) => (isAdjacent ? text : getHeaderKind(text.replace(GROUP_SUFFIX_PATTERN, ''))));
}

/** Returns the one or two `rows` of the header, and the header `texts` of the columns. */
export function findHeader(sheet: Sheet): { rows: SheetRow[]; texts: string[] } | undefined {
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
