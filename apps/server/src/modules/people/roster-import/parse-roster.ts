import type { CalendarDate, RosterColumn, RosterPreview } from '@hoa/contract';
import { readSheets, type SheetFormat } from '../../../spreadsheets/read-sheets';
import { getCellText, joinCellTexts, truncateText } from '../../../spreadsheets/sheet';
import { countHeaderKinds } from './columns/headers';
import { buildRowLayout } from './columns/layout';
import { applyMapping, listMappingErrors, proposeMapping } from './columns/mapping';
import { selectTable, type MappedColumn, type Table } from './columns/table';
import { createReport, type ImportReport } from './report';
import { readRows } from './rows/read-rows';
import type { FileUnit } from './rows/read-unit';
import type { ParseOptions } from './rows/row-context';

const AMBIGUOUS_SHEET_MESSAGE = 'More than one sheet looks like an owner list. Choose the sheet to import.';

const ROSTER_FORMAT: SheetFormat = {
  countHeaders: countHeaderKinds,
  encodingMessage:
    "This isn't an .xlsx file or UTF-8 text. In your spreadsheet program, save it as “Excel Workbook (.xlsx)” or “CSV UTF-8”, without a password.",
};

export interface ParsedRoster {
  table: Pick<RosterPreview, 'sheetNames' | 'sheetName' | 'headerRowNumber' | 'columns'>;
  units: FileUnit[];
  asOfDate: CalendarDate;
  report: ImportReport;
}

function describeColumn(table: Table, column: MappedColumn): RosterColumn {
  const sampleRow = table.rows.find((row) => !row.isHidden && getCellText(row, column) !== '');
  const sampleValue = sampleRow === undefined ? '' : truncateText(joinCellTexts(sampleRow, [column]));
  return { header: column.header, field: column.field, isHidden: column.isHidden, sampleValue };
}

/** A pure function from a CSV or XLSX file to plain data. No row is read while the sheet or mapping is unclear. */
export async function parseRoster(bytes: Uint8Array, options: ParseOptions): Promise<ParsedRoster> {
  const { columnFields, billingPeriodMonths } = options;
  const sheets = await readSheets(bytes, ROSTER_FORMAT);
  const { table, sheetNames, isAmbiguous } = selectTable(sheets, options.sheetName);
  const { headerRowNumber } = table;
  const mapping = columnFields
    ? applyMapping(table, columnFields)
    : proposeMapping(table, billingPeriodMonths);
  const messages = isAmbiguous ? [AMBIGUOUS_SHEET_MESSAGE] : listMappingErrors(mapping, billingPeriodMonths);

  const report = createReport(options.acceptedDecisionIds, options.declinedDecisionIds);
  report.errors = messages.map((message) => ({ rowNumber: headerRowNumber, message }));
  const layout = buildRowLayout(table, mapping);
  const context = { layout, options, report };
  const rows = table.rows.map((row) => ({ ...row, ...context, label: joinCellTexts(row, layout.label) }));
  const columns = mapping.map((column) => describeColumn(table, column));
  return {
    table: { sheetNames, sheetName: isAmbiguous ? null : table.sheetName, headerRowNumber, columns },
    units: messages.length > 0 ? [] : readRows(rows, table.headerRows),
    asOfDate: options.asOfDate,
    report,
  };
}
