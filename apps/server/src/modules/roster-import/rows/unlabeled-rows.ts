import { sumBy } from 'es-toolkit';
import type { RowLayout } from '../columns/layout';
import { joinCellTexts, type SheetRow } from '../spreadsheet/sheet';
import { parseAmountCents } from './amounts';
import type { FileUnit } from './read-unit';

/** True when `row` leaves blank everything that describes a home, as under merged cells, while `unitAbove` has dues. */
export function isCoOwnerRow(row: SheetRow, unitAbove: FileUnit, layout: RowLayout): boolean {
  const homeColumns = [...layout.label, ...layout.streetAddress, layout.dues, layout.balance, layout.credit];
  const nameColumns = layout.owners.flatMap((owner) => owner.owner_name ?? owner.first_name ?? []);
  return (
    unitAbove.duesCents !== null &&
    joinCellTexts(row, nameColumns) !== '' &&
    joinCellTexts(
      row,
      homeColumns.filter((column) => column !== undefined),
    ) === ''
  );
}

/** True when `row` has no label and no words, and its dues or balance is the sum of those of `units`. */
export function isSumRow(row: SheetRow, units: FileUnit[], layout: RowLayout): boolean {
  const sums = [
    { column: layout.dues, totalCents: sumBy(units, (unit) => unit.duesCents ?? 0) },
    { column: layout.balance, totalCents: sumBy(units, (unit) => unit.balanceCents ?? 0) },
  ];
  return (
    joinCellTexts(row, layout.label) === '' &&
    !/\p{L}/u.test(row.cells.join('')) &&
    sums.some(
      ({ column, totalCents }) => column && parseAmountCents(row.cells[column.index] ?? '') === totalCents,
    )
  );
}
