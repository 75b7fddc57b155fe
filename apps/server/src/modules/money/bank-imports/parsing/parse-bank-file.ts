import {
  addCalendarMonths,
  countMonthsBetween,
  formatNumber,
  getMonthEnd,
  LIMITS,
  type BankColumnField,
  type BankColumnLayout,
  type BankFileColumn,
  type CalendarDate,
  type MonthEndBalances,
} from '@hoa/contract';
import { compact, omit, range, sumBy, uniq } from 'es-toolkit';
import {
  createFileError,
  getCellText,
  joinCellTexts,
  listFilledTexts,
  truncateText,
  type SheetRow,
} from '../../../../spreadsheets/sheet';
import { assertFieldsUsable, getLayoutKey, proposeFields } from './columns';
import { assertLastRowComplete, assertSummaryMatches, findClosingCents } from './completeness';
import { isOfxFile, readOfxStatement } from './ofx';
import { readPostedRows } from './rows';
import { signRows } from './signs';
import { buildTransaction, getLastFourDigits, selectAccountNumber, type Statement } from './statement';
import { DOWNLOAD_ADVICE, getFieldCell, readTable, type MappedTable } from './table';

// Pure functions from a file to plain data. They run on a worker thread.

const PDF_SIGNATURE = '%PDF-';

export interface BankFileOptions {
  today: CalendarDate;
  /** Selects the account in a file that has several. */
  expectedDigits: string | null;
  /** The user's choice for this file. */
  columnFields?: BankColumnField[];
  /** Earlier choices, newest first. */
  savedLayouts: BankColumnLayout[];
}

export interface ParsedBankFile extends Omit<Statement, 'closing'> {
  monthEndBalances: MonthEndBalances;
  hasColumns: boolean;
  /** Null unless the user chose the columns for this file. */
  chosenLayout: BankColumnLayout;
}

async function readMappedTable(bytes: Buffer, options: BankFileOptions): Promise<MappedTable> {
  if (bytes.toString('latin1', 0, PDF_SIGNATURE.length) === PDF_SIGNATURE) {
    throw createFileError(`This is a PDF, not a bank file that we can read. ${DOWNLOAD_ADVICE}`);
  }
  const table = await readTable(bytes, options.today);
  const layoutKey = getLayoutKey(table);
  const savedLayout = options.savedLayouts.find((layout) => layout?.layoutKey === layoutKey);
  return { ...table, fields: options.columnFields ?? savedLayout?.columnFields ?? proposeFields(table) };
}

/** Keeps the rows of one account. Its number is in a column, or in a line above the header. */
function selectAccountRows(
  table: MappedTable,
  expectedDigits: string | null,
): { rows: SheetRow[]; lastFourDigits: string | null } {
  const getAccountNumber = (row: SheetRow): string => {
    const text = getFieldCell(table, row, 'account_number');
    const isDated = table.readDate(getFieldCell(table, row, 'date')) !== null;
    return isDated && getLastFourDigits(text) !== null ? text.replace(/\D/g, '') : '';
  };
  const accountNumber = selectAccountNumber(uniq(compact(table.rows.map(getAccountNumber))), expectedDigits);
  const topRows = table.sheet.rows.slice(0, table.sheet.rows.length - table.rows.length);
  const topText = topRows.map((row) => listFilledTexts(row).join(' ')).join('\n');
  const [, statedNumber = ''] =
    /^acc(?:oun)?t\.? ?(?:number|no\.?|#)? ?:? ?([x*.\d-]{4,30})$/im.exec(topText) ?? [];
  return {
    rows: table.rows.filter((row) => ['', accountNumber].includes(getAccountNumber(row))),
    lastFourDigits: getLastFourDigits(accountNumber ?? statedNumber),
  };
}

function readTableStatement(table: MappedTable, expectedDigits: string | null): Statement {
  assertFieldsUsable(table);
  assertLastRowComplete(table);
  const { rows: accountRows, lastFourDigits } = selectAccountRows(table, expectedDigits);
  const { rows: postedRows, pendingCount } = readPostedRows({ ...table, rows: accountRows });
  const rows = signRows(table, postedRows);
  assertSummaryMatches(table, rows);
  const [firstRow] = rows;
  const lastRow = rows.at(-1);
  if (firstRow === undefined || lastRow === undefined) {
    throw createFileError(
      `This file has no ${pendingCount > 0 ? 'posted ' : ''}transactions. Download a longer period from the bank.`,
    );
  }
  const transactions = rows.map(({ postedOn, amountCents, description, source }) =>
    buildTransaction({ postedOn, amountCents, description }, getFieldCell(table, source, 'check_number')),
  );
  const balanceCents = findClosingCents(rows);
  // A table does not say where its period ends, so its last balance is offered for the end of that month.
  const period = { startDate: firstRow.postedOn, endDate: getMonthEnd(lastRow.postedOn) };
  return {
    lastFourDigits,
    transactions,
    pendingCount,
    closing: balanceCents === null ? null : { balanceCents, ...period },
  };
}

function listMonthEndBalances({ closing, transactions }: Statement, today: CalendarDate): MonthEndBalances {
  if (closing === null) {
    return [];
  }
  return range(countMonthsBetween(closing.startDate, today) + 1)
    .map((monthOffset) => getMonthEnd(addCalendarMonths(closing.startDate, monthOffset)))
    .filter((date) => date <= closing.endDate && date <= today)
    .map((date) => {
      const laterCents = sumBy(transactions, ({ postedOn, amountCents }) =>
        postedOn > date ? amountCents : 0,
      );
      return { date, balanceCents: closing.balanceCents - laterCents };
    });
}

/** Recognizes the format by content. Throws an `HttpError` that names the cause unless every line is clear. */
export async function parseBankFile(bytes: Buffer, options: BankFileOptions): Promise<ParsedBankFile> {
  const { expectedDigits, columnFields, today } = options;
  const table = isOfxFile(bytes) ? undefined : await readMappedTable(bytes, options);
  const statement = table
    ? readTableStatement(table, expectedDigits)
    : readOfxStatement(bytes, expectedDigits);
  if (statement.transactions.length > LIMITS.importRowCount) {
    throw createFileError(
      `This file has more than ${formatNumber(LIMITS.importRowCount)} lines. Download a shorter period.`,
    );
  }
  return {
    ...omit(statement, ['closing']),
    monthEndBalances: listMonthEndBalances(statement, today),
    hasColumns: table !== undefined,
    chosenLayout: table && columnFields ? { layoutKey: getLayoutKey(table), columnFields } : null,
  };
}

/** Describes the columns without reading the rows, so it also serves a file that `parseBankFile` refuses. */
export async function describeColumns(bytes: Buffer, options: BankFileOptions): Promise<BankFileColumn[]> {
  if (isOfxFile(bytes)) {
    return [];
  }
  const { headers, fields, rows } = await readMappedTable(bytes, options);
  return headers.map((header, index) => {
    const sampleRow = rows.find((row) => getCellText(row, { index }) !== '');
    const sampleValue = sampleRow === undefined ? '' : truncateText(joinCellTexts(sampleRow, [{ index }]));
    return { header, sampleValue, field: fields[index] ?? 'ignored' };
  });
}
