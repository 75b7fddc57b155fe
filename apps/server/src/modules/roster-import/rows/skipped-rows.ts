import { isShortUnitLabel } from '@hoa/contract';
import { isEqual, partition } from 'es-toolkit';
import type { RowLayout } from '../columns/layout';
import type { Table } from '../columns/table';
import { joinCellTexts, listFilledTexts, type SheetRow } from '../spreadsheet/sheet';
import { isPastOwner, isRenter } from './owner-statuses';
import { hasLetterOrDigit } from './row-context';

export const TOTAL_ROW_MESSAGE = 'A total, not a home.';

const TOTAL_CELL_PATTERN =
  /^((grand |sub-? ?)?totals?|sum|average|count|(\d+|all) (units|homes|houses|lots|owners|properties)):?$/i;
const TOTAL_WORD_PATTERN = /\b(sub)?totals?\b/i;

export function isTotalRow(row: SheetRow): boolean {
  return TOTAL_CELL_PATTERN.test(listFilledTexts(row)[0] ?? '');
}

/** False for a total, and for a row of one cell, such as a heading or a footnote. */
export function hasAccountValues(row: SheetRow): boolean {
  return listFilledTexts(row).length > 1 && !isTotalRow(row);
}

/** Labels of one style, such as "12 Elm St" and "7 Oak Ave" or "Lot 1" and "Lot 2", get the same result. */
function getLabelStyle(label: string): string {
  const [firstWord = '', secondWord] = label.toLowerCase().split(' ', 2);
  return `${/\d/.test(firstWord) ? 'number' : firstWord}${secondWord === undefined ? '' : ' words'}`;
}

/** Returns the rows after the last total that have no digit in their label, such as "Reserve fund, 15,000". */
function findFooterRows(rows: SheetRow[], layout: RowLayout): Set<SheetRow> {
  const totalIndex = rows.findLastIndex(isTotalRow);
  const rowsAfterTotal = totalIndex === -1 ? [] : rows.slice(totalIndex + 1);
  return new Set(rowsAfterTotal.filter((row) => /^\D+$/.test(joinCellTexts(row, layout.label))));
}

/** Returns the headings and footnotes: one-cell or footer rows whose text, at the left or as the label, is unlike the labels. */
export function findNoteRows({ rows }: Table, layout: RowLayout): Set<SheetRow> {
  const footerRows = findFooterRows(rows, layout);
  const [candidateRows, dataRows] = partition(
    rows,
    (row) => listFilledTexts(row).length === 1 || footerRows.has(row),
  );
  const labelStyles = new Set(dataRows.map((row) => getLabelStyle(joinCellTexts(row, layout.label))));

  function isNoteRow(row: SheetRow): boolean {
    const label = joinCellTexts(row, layout.label);
    if (label === '') {
      return row.cells[0] !== '';
    }
    return labelStyles.size > 0 && !isShortUnitLabel(label) && !labelStyles.has(getLabelStyle(label));
  }

  return new Set(candidateRows.filter(isNoteRow));
}

function isRepeatedHeader(row: SheetRow, headerRow: SheetRow, layout: RowLayout): boolean {
  const label = joinCellTexts(row, layout.label);
  return label === ''
    ? isEqual(row.cells, headerRow.cells)
    : label === joinCellTexts(headerRow, layout.label);
}

/** Returns why `row` describes no current owner or home, or null if it does. */
export function getSkipReason(row: SheetRow, { headerRows }: Table, layout: RowLayout): string | null {
  const label = joinCellTexts(row, layout.label);
  if (isTotalRow(row) || TOTAL_WORD_PATTERN.test(label || row.cells.join(' '))) {
    return TOTAL_ROW_MESSAGE;
  }
  if (headerRows.some((headerRow) => isRepeatedHeader(row, headerRow, layout))) {
    return 'Repeats the column names.';
  }
  if (layout.status.some((column) => isPastOwner(row, column))) {
    return 'A past owner.';
  }
  if (layout.status.some((column) => isRenter(row, column))) {
    return 'A renter, not an owner.';
  }
  return hasLetterOrDigit(joinCellTexts(row, layout.imported)) ? null : 'Nothing to import.';
}
