import { isShortUnitLabel } from '@hoa/contract';
import { partition } from 'es-toolkit';
import { isEndDateHeader, isOwnerFlagHeader } from '../columns/headers';
import type { RowLayout } from '../columns/layout';
import type { Column, Table } from '../columns/table';
import { getCellText, joinCellTexts, listFilledTexts, type SheetRow } from '../spreadsheet/sheet';

export const TOTAL_ROW_MESSAGE = 'A total, not a home.';

const TOTAL_CELL_PATTERN =
  /^((grand |sub-? ?)?totals?|sum|average|count|(\d+|all) (units|homes|houses|lots|owners|properties)):?$/i;
const TOTAL_WORD_PATTERN = /\b(sub)?totals?\b/i;
const PAST_OWNER_PATTERN =
  /^(past|former|previous|prior|ex|inactive|sold|moved( out)?)([ -]?(home ?owner|owner|resident|member))?[\d ()/-]*$/i;
/** "Tenant occupied" describes the home of an owner. */
const RENTER_PATTERN = /^(current |past |former )?(tenant|renter)\b(?!.*occup)/i;

export function isTotalRow(row: SheetRow): boolean {
  return TOTAL_CELL_PATTERN.test(listFilledTexts(row)[0] ?? '');
}

function isPastOwner(row: SheetRow, statusColumn: Column): boolean {
  const status = getCellText(row, statusColumn);
  return (
    PAST_OWNER_PATTERN.test(status) ||
    (isOwnerFlagHeader(statusColumn.header) && /^(n|no|false)$/i.test(status)) ||
    (isEndDateHeader(statusColumn.header) && /\d/.test(status))
  );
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

/** Returns why `row` describes no current owner or home, or null if it does. */
export function getSkipReason(row: SheetRow, { headerRow }: Table, layout: RowLayout): string | null {
  const label = joinCellTexts(row, layout.label);
  if (isTotalRow(row) || TOTAL_WORD_PATTERN.test(label || row.cells.join(' '))) {
    return TOTAL_ROW_MESSAGE;
  }
  if (label !== '' && label === joinCellTexts(headerRow, layout.label)) {
    return 'Repeats the column names.';
  }
  if (layout.status.some((column) => isPastOwner(row, column))) {
    return 'A past owner.';
  }
  if (layout.status.some((column) => RENTER_PATTERN.test(getCellText(row, column)))) {
    return 'A renter, not an owner.';
  }
  return /[\p{L}\p{N}]/u.test(joinCellTexts(row, layout.imported)) ? null : 'Nothing to import.';
}
