import type { RosterColumn, RosterOptions, RosterPreview } from '@hoa/contract';
import { buildRowLayout } from './columns/layout';
import { applyMapping, listMappingErrors, proposeMapping } from './columns/mapping';
import { selectTable, type MappedColumn, type Table } from './columns/table';
import { readRows, type FileRoster } from './rows/read-rows';
import { getCellText, joinCellTexts, truncateText, type Sheet } from './spreadsheet/sheet';

const AMBIGUOUS_SHEET_MESSAGE = 'More than one sheet looks like an owner list. Choose the sheet to import.';

type ParsedRoster = FileRoster &
  Pick<RosterPreview, 'sheetNames' | 'sheetName' | 'headerRowNumber' | 'columns'>;

function describeColumn(table: Table, column: MappedColumn): RosterColumn {
  const sampleRow = table.rows.find((row) => getCellText(row, column) !== '');
  const sampleValue = sampleRow === undefined ? '' : truncateText(joinCellTexts(sampleRow, [column]));
  return { header: column.header, field: column.field, sampleValue };
}

/** Finds the table, maps its columns and reads its rows. No row is read while the sheet or mapping is unclear. */
export function parseRoster(
  sheets: Sheet[],
  options: RosterOptions,
  billingPeriodMonths: number,
): ParsedRoster {
  const { table, sheetNames, isAmbiguous } = selectTable(sheets, options.sheetName);
  const columns =
    options.columnFields === undefined
      ? proposeMapping(table, billingPeriodMonths)
      : applyMapping(table, options.columnFields);
  const { headerRowNumber } = table;
  const messages = isAmbiguous ? [AMBIGUOUS_SHEET_MESSAGE] : listMappingErrors(columns, billingPeriodMonths);
  const errors = messages.map((message) => ({ rowNumber: headerRowNumber, message }));
  const roster =
    errors.length > 0
      ? { units: [], errors, warnings: [], skippedRows: [] }
      : readRows(table, buildRowLayout(table, columns, billingPeriodMonths));
  return {
    ...roster,
    sheetNames,
    sheetName: isAmbiguous ? null : table.sheetName,
    headerRowNumber,
    columns: columns.map((column) => describeColumn(table, column)),
  };
}
