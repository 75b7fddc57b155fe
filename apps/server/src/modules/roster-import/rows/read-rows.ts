import { formatUnitName, type RowMessage } from '@hoa/contract';
import { uniqBy } from 'es-toolkit';
import type { RowLayout } from '../columns/layout';
import type { Table } from '../columns/table';
import { listFilledTexts, quoteText, truncateText } from '../spreadsheet/sheet';
import { MAX_OWNER_COUNT, OWNER_LIMIT_MESSAGE } from './owners';
import { readUnit, type FileUnit } from './read-unit';
import type { RowContext } from './row-context';
import { findNoteRows, getSkipReason } from './skipped-rows';

const SHARED_VALUES = [
  { key: 'streetAddress', description: 'a different street address' },
  { key: 'duesCents', description: 'different dues' },
  { key: 'balanceCents', description: 'a different balance' },
] as const;

export interface FileRoster {
  units: FileUnit[];
  errors: RowMessage[];
  warnings: RowMessage[];
  skippedRows: RowMessage[];
}

/** Adds a further row of a unit, which lists a co-owner and may repeat the unit's values but not change them. */
function mergeUnits(row: RowContext, unit: FileUnit, addition: FileUnit): FileUnit {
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

function listBlankDuesWarnings(units: FileUnit[]): RowMessage[] {
  const blankUnits = units.filter((unit) => unit.duesCents === null);
  const message = "This row has no dues. A new unit isn't billed until you set them.";
  return blankUnits.length < units.length ? blankUnits.map(({ rowNumber }) => ({ rowNumber, message })) : [];
}

export function readRows(table: Table, layout: RowLayout): FileRoster {
  const noteRows = findNoteRows(table, layout);
  const unitsByLabel = new Map<string, FileUnit>();
  const unitRows: RowContext[] = [];
  const skippedRows: RowMessage[] = [];
  let headingRowNumber = 0;

  function addUnit(row: RowContext, unit: FileUnit): void {
    const labelKey = unit.label.toLowerCase();
    const earlierUnit = unitsByLabel.get(labelKey);
    if (earlierUnit !== undefined && earlierUnit.rowNumber < headingRowNumber) {
      row.errors.push(
        `Row ${earlierUnit.rowNumber} has the same unit under another heading. Give each home its own unit number.`,
      );
    }
    unitsByLabel.set(labelKey, earlierUnit === undefined ? unit : mergeUnits(row, earlierUnit, unit));
  }

  for (const sheetRow of table.rows) {
    const { rowNumber } = sheetRow;
    const skipReason = getSkipReason(sheetRow, table, layout);
    if (skipReason !== null) {
      skippedRows.push({ rowNumber, message: skipReason });
    } else if (noteRows.has(sheetRow)) {
      headingRowNumber = rowNumber;
      skippedRows.push({
        rowNumber,
        message: `A heading or note: ${quoteText(listFilledTexts(sheetRow).join())}`,
      });
    } else {
      const row = { ...sheetRow, errors: [], warnings: [] };
      const unit = readUnit(row, layout);
      unitRows.push(row);
      if (unit !== null) {
        addUnit(row, unit);
      }
    }
  }

  const units = [...unitsByLabel.values()];
  const listMessages = (key: 'errors' | 'warnings'): RowMessage[] =>
    unitRows.flatMap((row) => row[key].map((message) => ({ rowNumber: row.rowNumber, message })));
  return {
    units,
    errors: listMessages('errors'),
    warnings: [...listMessages('warnings'), ...listBlankDuesWarnings(units)],
    skippedRows,
  };
}
