import { formatUnitName } from '@hoa/contract';
import { uniqBy } from 'es-toolkit';
import { truncateText } from '../spreadsheet/sheet';
import { MAX_OWNER_COUNT, OWNER_LIMIT_MESSAGE } from './owners';
import type { FileUnit } from './read-unit';
import type { RowContext } from './row-context';

const SHARED_VALUES = [
  { key: 'streetAddress', description: 'a different street address' },
  { key: 'duesCents', description: 'different dues' },
  { key: 'balanceCents', description: 'a different balance' },
] as const;

/** Adds a further row of a unit, which lists a co-owner and may repeat the unit's values but not change them. */
export function mergeUnits(row: RowContext, unit: FileUnit, addition: FileUnit): FileUnit {
  for (const { key, description } of SHARED_VALUES) {
    const values = [unit[key], addition[key]].filter((value) => value !== null);
    if (uniqBy(values, (value) => String(value).toLowerCase()).length > 1) {
      row.errors.push(
        `${truncateText(formatUnitName(unit.label))} has ${description} in row ${unit.rowNumber}. Make the two rows agree, or give each home its own unit number.`,
      );
    }
  }
  const residents = uniqBy(
    [...unit.residents, ...addition.residents],
    ({ name, email }) => `${name.toLowerCase()} ${email}`,
  );
  if (residents.length > MAX_OWNER_COUNT) {
    row.errors.push(OWNER_LIMIT_MESSAGE);
    return unit;
  }
  return {
    ...unit,
    streetAddress: unit.streetAddress ?? addition.streetAddress,
    duesCents: unit.duesCents ?? addition.duesCents,
    balanceCents: unit.balanceCents ?? addition.balanceCents,
    residents,
  };
}
