import { formatUnitName, isCalendarDate, unitFields, type RosterResident } from '@hoa/contract';
import type { RowLayout } from '../columns/layout';
import { joinCellTexts, quoteText } from '../spreadsheet/sheet';
import { readAddress } from './addresses';
import { readOwners } from './owners';
import { hasLetterOrDigit, isBlankText, validateText, type RowContext } from './row-context';
import { readBalanceCents, readDuesCents } from './unit-amounts';
import { isCoOwnerRow } from './unlabeled-rows';

/** A unit as the file describes it. Null stands for a blank cell or a missing column. */
export interface FileUnit {
  rowNumber: number;
  label: string;
  streetAddress: string | null;
  duesCents: number | null;
  balanceCents: number | null;
  residents: RosterResident[];
}

/** An unquoted comma, as in 1,250.00, splits a CSV cell in two and moves the later cells to the right. */
function hasSplitCell(row: RowContext, layout: RowLayout): boolean {
  return (
    row.cells.length > layout.maxCellCount || row.cells.slice(layout.columnCount).some((cell) => cell !== '')
  );
}

function readLabel(row: RowContext, layout: RowLayout, unitAbove: FileUnit | undefined): string | null {
  if (unitAbove !== undefined && isCoOwnerRow(row, unitAbove, layout)) {
    row.warnings.push(
      `This row has no unit, so it adds an owner to ${formatUnitName(unitAbove.label)} above it.`,
    );
    return unitAbove.label;
  }
  const label = joinCellTexts(row, layout.label);
  if (isBlankText(label) || !hasLetterOrDigit(label)) {
    row.errors.push('This row has no unit. Add its unit number or address, or delete the row.');
    return null;
  }
  if (isCalendarDate(label)) {
    row.errors.push(
      `The unit ${quoteText(label)} was saved as a date. Format the column as text and type it again.`,
    );
  }
  validateText(row, unitFields.label, label);
  return label;
}

/** Returns null, after recording an error, for a row that cannot be assigned to a unit. */
export function readUnit(
  row: RowContext,
  layout: RowLayout,
  unitAbove: FileUnit | undefined,
): FileUnit | null {
  if (hasSplitCell(row, layout)) {
    row.errors.push(
      'This row has more cells than there are column names. Put quotation marks around a value that has a comma.',
    );
    return null;
  }
  const label = readLabel(row, layout, unitAbove);
  const values = {
    streetAddress: readAddress(row, layout.streetAddress),
    residents: readOwners(row, layout.owners),
    duesCents: readDuesCents(row, layout),
    balanceCents: readBalanceCents(row, layout),
  };
  return label === null ? null : { rowNumber: row.rowNumber, label, ...values };
}
