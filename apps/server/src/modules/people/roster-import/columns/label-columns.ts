import { normalizeText } from '@hoa/contract';
import { hasDataValues, joinCellTexts, type SheetRow } from '../../../../spreadsheets/sheet';
import { filterByKind, type Column, type Table } from './table';

/** Below 1, so that a few mistyped or missing values become row errors instead of changing every label. */
const MIN_DISTINCT_FRACTION = 0.9;

function countDistinctLabels(rows: SheetRow[], columns: Column[]): number {
  const labeledRows = rows.filter((row) => joinCellTexts(row, columns.slice(0, 1)) !== '');
  return new Set(labeledRows.map((row) => normalizeText(joinCellTexts(row, columns)))).size;
}

function findDistinguishingColumns(rows: SheetRow[], candidates: Column[][]): Column[] | undefined {
  const homeCount = Math.max(1, ...candidates.map((columns) => countDistinctLabels(rows, columns)));
  return candidates.find(
    (columns) => countDistinctLabels(rows, columns) >= homeCount * MIN_DISTINCT_FRACTION,
  );
}

/** Returns the simplest set of columns whose values tell the homes apart, or none. */
export function proposeLabelColumns(table: Table): Column[] {
  const columns = table.columns.filter((column) => !column.isHidden);
  const sampleRows = table.rows.some(hasDataValues) ? table.rows.filter(hasDataValues) : table.rows;
  const units = filterByKind(columns, 'unit').map((column) => [column]);
  const building = filterByKind(columns, 'building');
  const houseNumber = filterByKind(columns, 'house_number');
  const streetLines = filterByKind(columns, 'street_address');
  const address = [...houseNumber, ...streetLines.slice(0, 1)];
  const repeatsAcrossBuildings = (unit: Column[]): boolean =>
    countDistinctLabels(sampleRows, [...building, ...unit]) > countDistinctLabels(sampleRows, unit);
  const candidates = [
    ...units.map((unit) => (repeatsAcrossBuildings(unit) ? [...building, ...unit] : unit)),
    address,
    ...units.map((unit) => [...address, ...unit]),
    ...(units.length === 0 ? [[...houseNumber, ...streetLines]] : []),
  ];
  // "Property" can hold the association's name in every row.
  const accounts = filterByKind(columns, 'account')
    .map((column) => [column])
    .filter((account) => sampleRows.length === 1 || countDistinctLabels(sampleRows, account) > 1);
  return (
    findDistinguishingColumns(sampleRows, candidates) ?? findDistinguishingColumns(sampleRows, accounts) ?? []
  );
}
