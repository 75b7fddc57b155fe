import { sortBy } from 'es-toolkit';
import { getHeaderOwnerNumber } from './headers';
import { filterByField, filterByKind, type Column, type MappedColumn, type Table } from './table';

const OWNER_FIELDS = ['owner_name', 'first_name', 'last_name', 'email', 'phone'] as const;

export type OwnerColumns = Partial<Record<(typeof OWNER_FIELDS)[number], Column>> & {
  mailingAddress: Column[];
};

/** Where each value of a unit is in a row. */
export interface RowLayout {
  columnCount: number;
  /** Exceeds `columnCount` when every row, unlike the header, ends with a delimiter. */
  maxCellCount: number;
  imported: Column[];
  /** In reading order: a house number first and a unit number last. */
  label: Column[];
  streetAddress: Column[];
  owners: OwnerColumns[];
  status: Column[];
  dues: Column | undefined;
  /** Not imported, but checked against `billingPeriodMonths`. */
  frequency: Column[];
  billingPeriodMonths: number;
  balance: Column | undefined;
  credit: Column | undefined;
}

/** A column belongs to the owner that its header names, or to the next owner who lacks that field. */
function groupOwnerColumns(columns: MappedColumn[]): OwnerColumns[] {
  const ownersByNumber: Record<number, OwnerColumns> = {};
  const getOwner = (ownerNumber: number): OwnerColumns =>
    (ownersByNumber[ownerNumber] ??= { mailingAddress: [] });
  for (const field of OWNER_FIELDS) {
    for (const column of filterByField(columns, field)) {
      let ownerNumber = getHeaderOwnerNumber(column.header);
      while (getOwner(ownerNumber)[field] !== undefined) {
        ownerNumber += 1;
      }
      getOwner(ownerNumber)[field] = column;
    }
  }
  for (const column of filterByField(columns, 'mailing_address')) {
    // The digit in "Mailing address 2" numbers a line, not an owner.
    const header = column.header.replace(/(address|addr|street|line)[ _]?\d/i, '');
    getOwner(getHeaderOwnerNumber(header)).mailingAddress.push(column);
  }
  return Object.values(ownersByNumber);
}

export function buildRowLayout(
  { rows }: Table,
  columns: MappedColumn[],
  billingPeriodMonths: number,
): RowLayout {
  const labelColumns = filterByField(columns, 'label');
  const addressLabelColumns = filterByKind(labelColumns, 'house_number', 'street_address');
  return {
    columnCount: columns.length,
    maxCellCount: Math.max(columns.length, Math.min(...rows.map((row) => row.cells.length))),
    imported: columns.filter((column) => column.field !== 'ignored'),
    label: sortBy(labelColumns, [({ kind }) => kind !== 'house_number', ({ kind }) => kind === 'unit']),
    streetAddress: columns.filter(
      (column) => column.field === 'street_address' || addressLabelColumns.includes(column),
    ),
    owners: groupOwnerColumns(columns),
    status: filterByField(columns, 'status'),
    dues: filterByField(columns, 'dues')[0],
    frequency: filterByKind(columns, 'frequency'),
    billingPeriodMonths,
    balance: filterByField(columns, 'balance')[0],
    credit: filterByField(columns, 'credit')[0],
  };
}
