import type { RowMessage } from '@hoa/contract';
import type { RowLayout } from '../columns/layout';
import type { Table } from '../columns/table';
import { listFilledTexts, quoteText } from '../spreadsheet/sheet';
import { mergeUnits } from './merge-units';
import { readUnit, type FileUnit } from './read-unit';
import type { RowContext } from './row-context';
import { findNoteRows, getSkipReason, TOTAL_ROW_MESSAGE } from './skipped-rows';
import { isSumRow } from './unlabeled-rows';

export interface FileRoster {
  units: FileUnit[];
  errors: RowMessage[];
  warnings: RowMessage[];
  skippedRows: RowMessage[];
}

function listBlankDuesWarnings(units: FileUnit[]): RowMessage[] {
  const blankUnits = units.filter((unit) => unit.duesCents === null);
  const message = "This row has no dues. A new unit isn't billed until you set them.";
  return blankUnits.length < units.length ? blankUnits.map(({ rowNumber }) => ({ rowNumber, message })) : [];
}

export function readRows(table: Table, layout: RowLayout): FileRoster {
  const noteRows = findNoteRows(table, layout);
  const lastDataRow = table.rows.findLast((row) => !noteRows.has(row));
  const unitsByLabel = new Map<string, FileUnit>();
  const unitsByRowNumber = new Map<number, FileUnit>();
  const unitRows: RowContext[] = [];
  const skippedRows: RowMessage[] = [];
  let headingRowNumber = 0;
  let previousLabelKey = '';

  function addUnit(row: RowContext, unit: FileUnit): void {
    const labelKey = unit.label.toLowerCase();
    const earlierUnit = unitsByLabel.get(labelKey);
    if (earlierUnit !== undefined && earlierUnit.rowNumber < headingRowNumber) {
      row.errors.push(
        `Row ${earlierUnit.rowNumber} has the same unit under another heading. Give each home its own unit number.`,
      );
    } else if (earlierUnit !== undefined && labelKey !== previousLabelKey) {
      row.warnings.push(
        `Row ${earlierUnit.rowNumber} has the same unit, so the owners in both rows will share its ledger.`,
      );
    }
    previousLabelKey = labelKey;
    unitsByRowNumber.set(row.rowNumber, unit);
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
        message: `A heading or note: ${quoteText(listFilledTexts(sheetRow).join(', '))}`,
      });
    } else if (sheetRow === lastDataRow && isSumRow(sheetRow, [...unitsByLabel.values()], layout)) {
      skippedRows.push({ rowNumber, message: TOTAL_ROW_MESSAGE });
    } else {
      const row = { ...sheetRow, errors: [], warnings: [] };
      const unit = readUnit(row, layout, unitsByRowNumber.get(rowNumber - 1));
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
