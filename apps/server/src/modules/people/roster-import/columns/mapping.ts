import { formatCount, formatNames, type RosterField } from '@hoa/contract';
import { ValidationError } from '../../../../errors';
import { quoteText } from '../../../../spreadsheets/sheet';
import {
  getHeaderLetters,
  getHeaderOwnerNumber,
  getHeaderPeriodMonths,
  getHeaderRole,
  type PersonRole,
} from './headers';
import { proposeLabelColumns } from './label-columns';
import { filterByField, filterByKind, type Column, type MappedColumn, type Table } from './table';

const AMOUNT_FIELDS = ['dues', 'balance', 'credit'] as const;
const TENANT_FIELDS: Partial<Record<RosterField, RosterField>> = {
  owner_name: 'tenant_name',
  first_name: 'tenant_name',
  last_name: 'tenant_name',
  email: 'tenant_email',
  phone: 'tenant_phone',
};

/** A city, state, ZIP code or country continues the nearest address on its left, or else the first address. */
function proposeLocalityField(column: Column, columns: Column[]): RosterField {
  const addresses = filterByKind(columns, 'street_address', 'mailing_address');
  const address = addresses.findLast(({ index }) => index < column.index) ?? addresses[0];
  const isMailing = address?.kind === 'mailing_address' || /mail|billing/i.test(column.header);
  return isMailing ? 'mailing_address' : 'street_address';
}

/** Prefers the community's billing period, then a header that names no period. */
function isBestDuesColumn(column: Column, columns: Column[], billingPeriodMonths: number): boolean {
  const getRank = ({ header }: Column): number =>
    [null, billingPeriodMonths].indexOf(getHeaderPeriodMonths(header));
  return filterByKind(columns, 'dues').every((other) => getRank(other) <= getRank(column));
}

function isAboutResident({ header }: Column): boolean {
  return /resident/i.test(header) && getHeaderRole(header) === null;
}

/** In "Owner, Resident" and "Name, Resident" the resident is a tenant, who must not see the owner's ledger. */
function getNamedRole(column: Column, columns: Column[]): PersonRole | null {
  const nameColumns = filterByKind(columns, 'owner_name', 'last_name');
  const hasSeparateOwner = nameColumns.some(
    ({ header }) =>
      (getHeaderRole(header) === 'owner' && getHeaderOwnerNumber(header) === 1) ||
      (/^(full|last)?(name|member)/.test(getHeaderLetters(header)) && nameColumns.some(isAboutResident)),
  );
  return isAboutResident(column) && hasSeparateOwner ? 'tenant' : getHeaderRole(column.header);
}

/**
 * In "Owner, Phone, Tenant, Phone", the second number is the tenant's. An e-mail address gives access to the unit,
 * so one that follows a tenant counts as theirs even when it is the only one.
 */
function proposePersonField(column: Column, ownerField: RosterField, columns: Column[]): RosterField {
  const leftColumns = columns.slice(0, column.index);
  const person = filterByKind(leftColumns, 'owner_name', 'last_name', 'other_person').at(-1);
  const followsPerson =
    person && (column.kind === 'email' || leftColumns.some(({ kind }) => kind === column.kind));
  const role = getNamedRole(column, columns) ?? (followsPerson ? getNamedRole(person, columns) : null);
  if (role === 'tenant') {
    return TENANT_FIELDS[ownerField] ?? 'ignored';
  }
  return role === 'other' ? 'ignored' : ownerField;
}

/** Beside debits and a balance, credits are payments that the balance already includes. */
function hasAccountActivity(columns: Column[]): boolean {
  const hasDebits = columns.some(({ header }) => /^(debits?|charges)$/.test(getHeaderLetters(header)));
  return hasDebits && filterByKind(columns, 'balance').length > 0;
}

function proposeField(column: Column, columns: Column[], billingPeriodMonths: number): RosterField {
  switch (column.kind) {
    case null:
    case 'unit':
    case 'building':
    case 'account':
    case 'other_person':
    case 'frequency':
      return 'ignored';
    case 'house_number':
      return 'street_address';
    case 'city':
    case 'state':
    case 'zip_code':
    case 'country':
      return proposeLocalityField(column, columns);
    case 'arrears':
      return filterByKind(columns, 'balance').length === 0 ? 'balance' : 'ignored';
    case 'credit':
      return hasAccountActivity(columns) ? 'ignored' : 'credit';
    case 'dues':
      return isBestDuesColumn(column, columns, billingPeriodMonths) ? 'dues' : 'ignored';
    case 'share':
    case 'balance':
    case 'aging_bucket':
    case 'notes':
      return column.kind;
    case 'end_date':
      return 'status';
    default:
      return proposePersonField(column, column.kind, columns);
  }
}

/** Leaves hidden columns out, except for a status, which tells past owners and tenants from current owners. */
export function proposeMapping(table: Table, billingPeriodMonths: number): MappedColumn[] {
  const labelColumns = proposeLabelColumns(table);
  return table.columns.map((column, _index, columns) => {
    const field = labelColumns.includes(column)
      ? 'label'
      : proposeField(column, columns, billingPeriodMonths);
    return { ...column, field: column.isHidden && field !== 'status' ? 'ignored' : field };
  });
}

export function applyMapping(table: Table, columnFields: RosterField[]): MappedColumn[] {
  if (columnFields.length !== table.columns.length) {
    throw new ValidationError({ columnFields: "The file's columns have changed. Choose the file again." });
  }
  return table.columns.map((column) => ({ ...column, field: columnFields[column.index] ?? 'ignored' }));
}

function formatPeriod(monthCount: number): string {
  return monthCount === 1 ? 'month' : formatCount(monthCount, 'month');
}

/** Returns null unless `text` names a period other than the community's. */
export function describePeriodMismatch(text: string, billingPeriodMonths: number): string | null {
  const periodMonths = getHeaderPeriodMonths(text) ?? billingPeriodMonths;
  return periodMonths === billingPeriodMonths
    ? null
    : `${quoteText(text)} is due every ${formatPeriod(periodMonths)}, but your community bills every ${formatPeriod(billingPeriodMonths)}.`;
}

export function listMappingErrors(columns: MappedColumn[], billingPeriodMonths: number): string[] {
  const messages: string[] = [];
  if (filterByField(columns, 'label').length === 0) {
    messages.push("Choose the column that has each home's unit number or address.");
  }
  for (const field of [...AMOUNT_FIELDS, 'share'] as const) {
    const headers = filterByField(columns, field).map((column) => quoteText(column.header));
    if (headers.length > 1) {
      messages.push(`${formatNames(headers)} could each be the ${field}. Import only one of these columns.`);
    }
  }
  for (const { header } of filterByField(columns, 'dues')) {
    const mismatch = describePeriodMismatch(header, billingPeriodMonths);
    if (mismatch !== null) {
      messages.push(`${mismatch} Change the billing period first, or leave this column out.`);
    }
  }
  for (const { header } of AMOUNT_FIELDS.flatMap((field) => filterByField(columns, field))) {
    if (getHeaderLetters(header).endsWith('cents')) {
      messages.push(`${quoteText(header)} is in cents. Convert it to dollars and rename it.`);
    }
  }
  return messages;
}
