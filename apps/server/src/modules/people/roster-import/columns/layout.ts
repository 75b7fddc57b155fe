import type { RosterField } from '@hoa/contract';
import { sortBy } from 'es-toolkit';
import { getHeaderOwnerNumber } from './headers';
import { filterByField, filterByKind, type Column, type MappedColumn, type Table } from './table';

const PERSON_FIELDS = ['owner_name', 'first_name', 'last_name', 'email', 'phone', 'mailing_address'] as const;
const CONTACT_FIELDS: Partial<Record<RosterField, RosterField>> = {
  tenant_email: 'email',
  tenant_phone: 'phone',
};
/** The digit in "Mailing address 2" numbers a line, not a person. */
const ADDRESS_LINE_PATTERN = /(?<!e-?mail )(address|addr|street|line)[ _]?\d/i;

/** Where each value of a unit is in a row. */
export interface RowLayout {
  columns: MappedColumn[];
  /** Exceeds the number of `columns` when every row, unlike the header, ends with a delimiter. */
  maxCellCount: number;
  imported: Column[];
  /** In reading order: a house number first and a unit number last. */
  label: Column[];
  streetAddress: Column[];
  /** The columns of each person. */
  owners: MappedColumn[][];
  tenants: MappedColumn[][];
}

/** A column belongs to the person that its header numbers, or to the next one who lacks its field. */
function groupByPerson(columns: MappedColumn[]): MappedColumn[][] {
  const groupsByNumber: Record<number, MappedColumn[]> = {};
  for (const column of filterByField(columns, ...PERSON_FIELDS)) {
    let personNumber = getHeaderOwnerNumber(column.header.replace(ADDRESS_LINE_PATTERN, ''));
    while (
      groupsByNumber[personNumber]?.some(({ field }) => field === column.field && field !== 'mailing_address')
    ) {
      personNumber += 1;
    }
    (groupsByNumber[personNumber] ??= []).push(column);
  }
  return Object.values(groupsByNumber);
}

/** Gives a tenant's `column` one of `PERSON_FIELDS`, so that tenants are read like owners. */
function toPersonColumn(column: MappedColumn): MappedColumn {
  const nameField = column.kind === 'first_name' || column.kind === 'last_name' ? column.kind : 'owner_name';
  return { ...column, field: CONTACT_FIELDS[column.field] ?? nameField };
}

export function buildRowLayout({ rows }: Table, columns: MappedColumn[]): RowLayout {
  const labelColumns = filterByField(columns, 'label');
  const addressLabelColumns = filterByKind(labelColumns, 'house_number', 'street_address');
  const tenantColumns = filterByField(columns, 'tenant_name', 'tenant_email', 'tenant_phone');
  return {
    columns,
    maxCellCount: Math.max(columns.length, Math.min(...rows.map((row) => row.cells.length))),
    imported: columns.filter((column) => column.field !== 'ignored'),
    label: sortBy(labelColumns, [({ kind }) => kind !== 'house_number', ({ kind }) => kind === 'unit']),
    streetAddress: sortBy([...addressLabelColumns, ...filterByField(columns, 'street_address')], ['index']),
    owners: groupByPerson(columns),
    tenants: groupByPerson(tenantColumns.map(toPersonColumn)),
  };
}
