import { isShortUnitLabel } from '@hoa/contract';
import type { RowLayout } from '../columns/layout';
import type { Table } from '../columns/table';
import { getCellText, joinCellTexts, listFilledTexts, type SheetRow } from '../spreadsheet/sheet';

const TOTAL_CELL_PATTERN = /^((grand |sub-? ?)?totals?|sum):?$/i;
const TOTAL_WORD_PATTERN = /\b(sub)?totals?\b/i;
const PAST_OWNER_PATTERN =
  /^(past|former|previous|prior|ex|inactive|sold|moved( out)?)([ -]?(home ?owner|owner|resident|member))?$/i;
const RENTER_PATTERN = /^(tenant|renter)$/i;

export function isTotalRow(row: SheetRow): boolean {
  return TOTAL_CELL_PATTERN.test(listFilledTexts(row)[0] ?? '');
}

/** Labels of one style, such as "12 Elm St" and "7 Oak Ave" or "Lot 1" and "Lot 2", get the same result. */
function getLabelStyle(label: string): string {
  const [firstWord = '', secondWord] = label.toLowerCase().split(' ', 2);
  return `${/\d/.test(firstWord) ? 'number' : firstWord}${secondWord === undefined ? '' : ' words'}`;
}

/** Returns the headings and footnotes: rows with one cell, at the left or as the label, that is unlike the labels. */
export function findNoteRows({ rows }: Table, layout: RowLayout): Set<SheetRow> {
  const dataRows = rows.filter((row) => listFilledTexts(row).length > 1);
  const labelStyles = new Set(dataRows.map((row) => getLabelStyle(joinCellTexts(row, layout.label))));

  function isNoteRow(row: SheetRow): boolean {
    const label = joinCellTexts(row, layout.label);
    if (label === '') {
      return row.cells[0] !== '';
    }
    return labelStyles.size > 0 && !isShortUnitLabel(label) && !labelStyles.has(getLabelStyle(label));
  }

  return new Set(rows.filter((row) => listFilledTexts(row).length === 1 && isNoteRow(row)));
}

/** Returns why `row` describes no current owner or home, or null if it does. */
export function getSkipReason(row: SheetRow, { headerRow }: Table, layout: RowLayout): string | null {
  const label = joinCellTexts(row, layout.label);
  const statuses = layout.status.map((column) => getCellText(row, column));
  if (isTotalRow(row) || TOTAL_WORD_PATTERN.test(label || row.cells.join(' '))) {
    return 'A total, not a home.';
  }
  if (label !== '' && label === joinCellTexts(headerRow, layout.label)) {
    return 'Repeats the column names.';
  }
  if (statuses.some((status) => PAST_OWNER_PATTERN.test(status))) {
    return 'A past owner.';
  }
  if (statuses.some((status) => RENTER_PATTERN.test(status))) {
    return 'A renter, not an owner.';
  }
  return /[\p{L}\p{N}]/u.test(joinCellTexts(row, layout.imported)) ? null : 'Nothing to import.';
}
