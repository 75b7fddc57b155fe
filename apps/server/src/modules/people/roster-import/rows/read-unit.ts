import {
  createTextField,
  formatUnitName,
  isSameText,
  LIMITS,
  normalizeText,
  unitFields,
  type RosterUnit,
  type TypedShare,
} from '@hoa/contract';
import { isEqual, uniqBy } from 'es-toolkit';
import { DATE_OR_TIME_PATTERN } from '../../../../spreadsheets/cell-values';
import { getCellText, isBlankText, truncateText } from '../../../../spreadsheets/sheet';
import { filterByField } from '../columns/table';
import { addMessage } from '../report';
import { readAddress } from './addresses';
import { readBalance, readDuesCents, readShare } from './amounts';
import { isTenantRow, mergeRepeatedResidents, readPeople } from './residents';
import { parseField, type RowContext } from './row-context';

const FORMULA_ERROR_PATTERN = /^#(N\/A|[A-Z/0]+[!?])$/;

const SHARED_VALUES = [
  { key: 'streetAddress', description: 'a different street address' },
  { key: 'duesCents', description: 'different dues' },
  { key: 'share', description: 'a different share' },
  { key: 'balanceCents', description: 'a different balance' },
] as const;

const noteField = createTextField(LIMITS.descriptionLength);

/** A unit as the file describes it. Null stands for a blank cell or a missing column. */
export interface FileUnit extends Pick<
  RosterUnit,
  'label' | 'streetAddress' | 'openingCharges' | 'residents' | 'notes'
> {
  rowNumber: number;
  duesCents: number | null;
  share: TypedShare | null;
  balanceCents: number | null;
}

/** Returns why `row` cannot be read as a unit, or null if it can. */
function findRowError(row: RowContext): string | null {
  const { label, cells, layout } = row;
  // An unquoted comma, as in 1,250.00, splits a CSV cell in two and moves the later cells to the right.
  if (cells.length > layout.maxCellCount || cells.slice(layout.columns.length).some((cell) => cell !== '')) {
    return 'This row has more cells than there are column names. Put quotation marks around a value that has a comma.';
  }
  const formulaColumn = layout.imported.find((column) =>
    FORMULA_ERROR_PATTERN.test(getCellText(row, column)),
  );
  if (formulaColumn !== undefined) {
    return `The formula under ${formulaColumn.header} has no result. Open the file in your spreadsheet program, check that cell and save it again.`;
  }
  if (layout.label.some((column) => DATE_OR_TIME_PATTERN.test(getCellText(row, column)))) {
    return 'This unit was saved as a date or time. Format the column as text and type it again.';
  }
  const hasLabel = !isBlankText(label) && /[\p{L}\p{N}]/u.test(label);
  return hasLabel ? null : 'This row has no unit. Add its unit number or address, or delete the row.';
}

export function readUnit(row: RowContext): FileUnit | null {
  const error = findRowError(row);
  if (error !== null) {
    addMessage(row, 'errors', error);
    return null;
  }
  const { columns, streetAddress, owners, tenants } = row.layout;
  const rowType = isTenantRow(row) ? 'tenant' : 'owner';
  const residents = [...readPeople(row, owners, rowType), ...readPeople(row, tenants, 'tenant')];
  const duesCents = readDuesCents(row);
  const share = readShare(row);
  const { balanceCents, charges } = readBalance(row);
  const notes = filterByField(columns, 'notes')
    .map((column) => getCellText(row, column))
    .filter((note) => !isBlankText(note));
  return {
    rowNumber: row.rowNumber,
    label: parseField(row, unitFields.label, row.label),
    streetAddress: readAddress(row, streetAddress),
    // A zero in a tenant's row says nothing about what the owner owes.
    duesCents: rowType === 'tenant' && duesCents === 0 ? null : duesCents,
    share: rowType === 'tenant' && share?.value === 0 ? null : share,
    balanceCents: rowType === 'tenant' && balanceCents === 0 ? null : balanceCents,
    openingCharges: charges,
    residents: mergeRepeatedResidents(row, residents),
    notes: uniqBy(notes, normalizeText).map((note) => parseField(row, noteField, note)),
  };
}

function isSameValue(first: unknown, second: unknown): boolean {
  return typeof first === 'string' && typeof second === 'string'
    ? isSameText(first, second)
    : isEqual(first, second);
}

/** Adds a further row of a unit, which lists another person and may repeat the unit's values but not change them. */
export function mergeUnits(row: RowContext, unit: FileUnit, addition: FileUnit): FileUnit {
  for (const { key, description } of SHARED_VALUES) {
    if (unit[key] !== null && addition[key] !== null && !isSameValue(unit[key], addition[key])) {
      const message = `${truncateText(formatUnitName(unit.label))} has ${description} in row ${unit.rowNumber}. Make the two rows agree, or give each home its own unit number.`;
      addMessage(row, 'errors', message);
    }
  }
  return {
    ...unit,
    streetAddress: unit.streetAddress ?? addition.streetAddress,
    duesCents: unit.duesCents ?? addition.duesCents,
    share: unit.share ?? addition.share,
    balanceCents: unit.balanceCents ?? addition.balanceCents,
    openingCharges: unit.balanceCents === null ? addition.openingCharges : unit.openingCharges,
    residents: mergeRepeatedResidents(row, [...unit.residents, ...addition.residents]),
    notes: uniqBy([...unit.notes, ...addition.notes], normalizeText),
  };
}
