import { hash } from 'node:crypto';
import {
  BANK_COLUMN_LABELS,
  formatCount,
  formatNames,
  normalizeText,
  type BankColumnField,
} from '@hoa/contract';
import { compact, maxBy, partition, zip } from 'es-toolkit';
import { getCellText, isBlankText, listFilledTexts } from '../../../../spreadsheets/sheet';
import { getHeaderLetters, mapHeaders } from './headers';
import { readDirection } from './signs';
import { parseBankCents } from './statement';
import { createColumnError, DOWNLOAD_ADVICE, type BankTable, type MappedTable } from './table';

const SAMPLE_ROW_COUNT = 50;
const SPLIT_AMOUNT_FIELDS: BankColumnField[] = ['money_in', 'money_out'];

interface SampledColumn {
  header: string;
  field: BankColumnField;
  /** One for each sampled row. A blank cell is an empty string. */
  texts: string[];
}

export function getLayoutKey({ headers }: BankTable): string {
  return hash('sha256', normalizeText(headers.join()));
}

function sampleColumns({ headers, rows, readDate }: BankTable): SampledColumn[] {
  const datedRows = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .filter((row) => listFilledTexts(row).some((text) => readDate(text) !== null));
  return zip(headers, mapHeaders(headers)).map(([header, field], index) => ({
    header,
    field,
    texts: datedRows.map((row) => getCellText(row, { index })).map((text) => (isBlankText(text) ? '' : text)),
  }));
}

function hasDigits({ texts }: SampledColumn): boolean {
  return texts.some((text) => /\d/.test(text));
}

/** True when `column` has values, and `predicate` holds for each. */
function hasOnly(column: SampledColumn, predicate: (text: string, rowIndex: number) => boolean): boolean {
  return (
    column.texts.some(Boolean) && column.texts.every((text, index) => text === '' || predicate(text, index))
  );
}

/** A column of plain whole numbers is more likely to hold check or reference numbers. */
function isMoneyColumn({ texts }: SampledColumn): boolean {
  const [amountTexts, otherTexts] = partition(compact(texts), (text) => parseBankCents(text) !== null);
  return (
    amountTexts.length > otherTexts.length && amountTexts.some((text) => /[-−+($]|[.,]\d\d?$/.test(text))
  );
}

function isBalanceOf(column: SampledColumn, amountColumn: SampledColumn): boolean {
  const [balances = [], amounts = []] = [column, amountColumn].map(({ texts }) =>
    texts.map((text) => parseBankCents(text) ?? 0),
  );
  const sizes = new Set(amounts.map(Math.abs));
  return (
    balances.length > 1 &&
    balances.slice(1).every((cents, index) => sizes.has(Math.abs(cents - (balances[index] ?? 0))))
  );
}

/** Gives `field` to the unassigned column with the highest positive score, unless a column has that field. */
function assignField(
  columns: SampledColumn[],
  field: BankColumnField,
  getScore: (column: SampledColumn) => number | boolean,
): void {
  const candidates = columns.filter((column) => column.field === 'ignored' && getScore(column));
  const bestColumn = maxBy(candidates, (column) => Number(getScore(column)));
  if (bestColumn !== undefined && !columns.some((column) => column.field === field)) {
    bestColumn.field = field;
  }
}

/** Assigns the amount only when one column can be it. */
function assignHeaderlessFields(columns: SampledColumn[]): void {
  const moneyColumns = columns.filter((column) => column.field === 'ignored' && isMoneyColumn(column));
  assignField(
    columns,
    'balance',
    (column) =>
      moneyColumns.includes(column) &&
      moneyColumns.some((other) => other !== column && isBalanceOf(column, other)),
  );
  const amountColumns = moneyColumns.filter((column) => column.field === 'ignored');
  assignField(columns, 'amount', (column) => amountColumns.length === 1 && amountColumns.includes(column));
  const isCheckRow = (rowIndex: number): boolean =>
    columns.some(({ texts }) => /\bcheck\b/i.test(texts[rowIndex] ?? ''));
  assignField(columns, 'check_number', (column) =>
    hasOnly(column, (text, rowIndex) => /^\d+$/.test(text) && isCheckRow(rowIndex)),
  );
  assignField(columns, 'status', (column) => hasOnly(column, (text) => /^(posted|pending)$/i.test(text)));
}

/** Corrects the fields whose header alone is misleading. */
function refineField(column: SampledColumn, columns: SampledColumn[]): BankColumnField {
  const hasNumbersIn = (fields: BankColumnField[]): boolean =>
    columns.some((other) => fields.includes(other.field) && hasDigits(other));
  const isFilled = column.texts.some(Boolean);
  switch (column.field) {
    // A column named "Debit/Credit" can hold the amounts themselves.
    case 'direction':
      return hasDigits(column) && !hasNumbersIn(['amount']) ? 'amount' : 'direction';
    case 'amount':
      return hasNumbersIn(SPLIT_AMOUNT_FIELDS) ? 'ignored' : 'amount';
    case 'money_in':
    case 'money_out':
      return hasNumbersIn(['amount']) && !hasNumbersIn(SPLIT_AMOUNT_FIELDS) ? 'ignored' : column.field;
    case 'description':
      return isFilled ? 'description' : 'ignored';
    default:
      return isFilled && getHeaderLetters(column.header) === 'memo' ? 'description' : column.field;
  }
}

/** Takes each field from the headers, and otherwise from the values. */
export function proposeFields(table: BankTable): BankColumnField[] {
  const columns = sampleColumns(table).map((column, _index, allColumns) => ({
    ...column,
    field: refineField(column, allColumns),
  }));
  assignField(columns, 'date', ({ texts }) => texts.filter((text) => table.readDate(text) !== null).length);
  if (table.headerRow === undefined) {
    assignHeaderlessFields(columns);
  }
  assignField(columns, 'description', ({ texts }) => texts.join('').replace(/\P{L}/gu, '').length);
  if (columns.some((column) => column.field === 'amount')) {
    assignField(
      columns,
      'direction',
      ({ texts }) => texts.filter((text) => readDirection(text) !== null).length,
    );
  }
  return columns.map((column) => column.field);
}

export function assertFieldsUsable({ fields, headers }: MappedTable): void {
  if (fields.length !== headers.length) {
    throw createColumnError(`This file has ${formatCount(headers.length, 'column')}. Say what is in each.`);
  }
  const hasSplitAmounts = SPLIT_AMOUNT_FIELDS.some((field) => fields.includes(field));
  const missingNames = compact([
    !fields.includes('date') && 'dates',
    !hasSplitAmounts && !fields.includes('amount') && 'amounts',
  ]);
  if (missingNames.length > 0) {
    throw createColumnError(
      `This doesn't look like a bank file: we can't find its ${formatNames(missingNames)}. ${DOWNLOAD_ADVICE}`,
    );
  }
  if (hasSplitAmounts && fields.includes('amount')) {
    throw createColumnError('Choose either Amount, or Money in and Money out, but not both.');
  }
  const repeatedField = fields.find(
    (field, index) => field !== 'ignored' && field !== 'description' && fields.indexOf(field) < index,
  );
  if (repeatedField !== undefined) {
    throw createColumnError(`Only one column can be “${BANK_COLUMN_LABELS[repeatedField]}”.`);
  }
}
