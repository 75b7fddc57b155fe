import { isShortUnitLabel } from '@hoa/contract';
import { isTotalRow } from '../rows/skipped-rows';
import { getCellText, listFilledTexts, type SheetRow } from '../spreadsheet/sheet';
import type { Column } from './table';

function describesHome(row: SheetRow, homeColumn: Column): boolean {
  const text = getCellText(row, homeColumn);
  return text !== '' && !isTotalRow(row) && (isShortUnitLabel(text) || listFilledTexts(row).length > 1);
}

/** A value that occurs twice in `groupColumn` shows that its blank cells are missing, not merged. */
function fillColumn(
  rows: SheetRow[],
  groupColumn: Column | undefined,
  homeColumn: Column | undefined,
): SheetRow[] {
  if (groupColumn === undefined || homeColumn === undefined) {
    return rows;
  }
  const groupNames = rows.map((row) => getCellText(row, groupColumn)).filter((text) => text !== '');
  if (new Set(groupNames).size < groupNames.length) {
    return rows;
  }
  let groupName = '';
  return rows.map((row) => {
    groupName = getCellText(row, groupColumn) || groupName;
    const isMerged = row.cells[groupColumn.index] === '' && describesHome(row, homeColumn);
    return isMerged ? { ...row, cells: row.cells.with(groupColumn.index, groupName) } : row;
  });
}

/** Repeats a building or street that is written only beside its first home, as a merged cell is saved. */
export function fillMergedCells(rows: SheetRow[], columns: Column[]): SheetRow[] {
  const findColumn = (kind: Column['kind']): Column | undefined =>
    columns.find((column) => column.kind === kind);
  const rowsWithBuildings = fillColumn(rows, findColumn('building'), findColumn('unit'));
  return fillColumn(rowsWithBuildings, findColumn('street_address'), findColumn('house_number'));
}
