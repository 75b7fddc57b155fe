import { formatUnitName, isShortUnitLabel, joinDetails, normalizeText } from '@hoa/contract';
import { isEqual, partition } from 'es-toolkit';
import { isOwnerFlagHeader } from '../columns/headers';
import { filterByField, type Column } from '../columns/table';
import { addMessage, resolveDecision } from '../report';
import {
  getCellText,
  hasDataValues,
  isTotalRow,
  joinCellTexts,
  listFilledTexts,
  quoteText,
  truncateText,
  type SheetRow,
} from '../../../../spreadsheets/sheet';
import { mergeUnits, readUnit, type FileUnit } from './read-unit';
import { getFieldText, type RowContext } from './row-context';

const PAST_STATUS_PATTERN =
  /^(past|former|previous|prior|ex|inactive|sold|moved( out)?)([ -]?(home ?owner|owner|resident|member|tenant|renter|lessee))?[\d ()./-]*$/i;
const SALE_NOTE_PATTERN = /^(sold|(former|previous|past) owner$)\b/i;
/** A name that ends with "(tenant)" needs no confirmation, unless the cell lists others too. */
const NAME_REMARK_PATTERN =
  /(\(| [-–] )(sold|former|previous|past)\b|\b(tenant|renter)s?\b\)?[^)]|^[^;\n]*[;\n].*\b(tenant|renter)/is;

/** Labels of one style, such as "12 Elm St" and "7 Oak Ave" or "Lot 1" and "Lot 2", get the same result. */
function getLabelStyle({ label }: RowContext): string {
  const [firstWord = '', secondWord] = label.toLowerCase().split(' ', 2);
  return `${/\d/.test(firstWord) ? 'number' : firstWord}${secondWord === undefined ? '' : ' words'}`;
}

/** Returns the likely headings and footnotes: rows of one cell, or below the last total, with an unusual label. */
function findNoteRows(rows: RowContext[]): Set<RowContext> {
  const totalRowNumber = rows.findLast(isTotalRow)?.rowNumber ?? Infinity;
  const isDataRow = (row: RowContext): boolean => hasDataValues(row) && row.rowNumber < totalRowNumber;
  const [dataRows, otherRows] = partition(rows, isDataRow);
  const labelStyles = new Set(dataRows.map(getLabelStyle).filter(Boolean));
  const unusualRows = otherRows.filter((row) => labelStyles.size > 0 && !labelStyles.has(getLabelStyle(row)));
  return new Set(unusualRows.filter(({ label, cells }) => (label ? !isShortUnitLabel(label) : cells[0])));
}

function hasPastStatus(row: SheetRow, statusColumn: Column): boolean {
  const status = getCellText(row, statusColumn);
  const isInactive = isOwnerFlagHeader(statusColumn.header) && /^(n|no|false)$/i.test(status);
  return statusColumn.kind === 'end_date'
    ? /\d/.test(status)
    : isInactive || PAST_STATUS_PATTERN.test(status);
}

/** Returns why `row` clearly describes no home or current resident, or null if it may. */
function getSkipReason(row: RowContext, headerRows: SheetRow[]): string | null {
  const { label, cells, layout } = row;
  if (isTotalRow(row) || /\b(sub)?totals?\b/i.test(label || cells.join(' '))) {
    return 'A total, not a home.';
  }
  const headerLabels = headerRows.map((headerRow) => joinCellTexts(headerRow, layout.label)).filter(Boolean);
  if (headerLabels.includes(label) || headerRows.some((headerRow) => isEqual(cells, headerRow.cells))) {
    return 'Repeats the column names.';
  }
  if (filterByField(layout.columns, 'status').some((column) => hasPastStatus(row, column))) {
    return 'A past owner or tenant.';
  }
  if (!/[\p{L}\p{N}]/u.test(joinCellTexts(row, layout.imported))) {
    return 'Nothing to import.';
  }
  return label === '' && !/\p{L}/u.test(cells.join('')) ? 'A total, or amounts without a home.' : null;
}

/** Asks whether to import `row`, and lists it as skipped if not. */
function confirmRow(row: RowContext, message: string, proposedAnswer: boolean): boolean {
  const names = getFieldText(row, 'first_name', 'owner_name', 'last_name');
  const details = row.label === '' ? listFilledTexts(row) : [formatUnitName(row.label), names];
  const title = truncateText(joinDetails(details));
  const isAccepted = resolveDecision(row, { kind: 'row', title, message, proposedAnswer });
  if (!isAccepted) {
    addMessage(row, 'skippedRows', message);
  }
  return isAccepted;
}

/** Returns why `row` may be out of date or no home at all. */
function getConfirmationReason(row: RowContext, isNote: boolean): string | null {
  if (row.isHidden || row.isStruck) {
    return row.isHidden ? 'This row is hidden.' : 'This row has crossed-out text.';
  }
  const names = filterByField(row.layout.columns, 'owner_name', 'last_name').map((column) =>
    getCellText(row, column),
  );
  const remark =
    names.find((name) => NAME_REMARK_PATTERN.test(name)) ??
    listFilledTexts(row).find((text) => SALE_NOTE_PATTERN.test(text));
  if (remark !== undefined) {
    return `This row says ${quoteText(remark)}, so it may not list the current owner.`;
  }
  return isNote ? 'This row looks like a heading or note.' : null;
}

/** Returns null for a row that is left out or has an error. `unitAbove` is the unit of the row directly above. */
function readRow(row: RowContext, isNote: boolean, unitAbove: FileUnit | undefined): FileUnit | null {
  const isContinuation =
    unitAbove !== undefined &&
    getFieldText(row, 'label', 'street_address', 'dues', 'share', 'balance', 'credit', 'aging_bucket') ===
      '' &&
    getFieldText(row, 'owner_name', 'first_name', 'tenant_name') !== '';
  const confirmationReason = getConfirmationReason(row, isNote && !isContinuation);
  if (confirmationReason !== null && !confirmRow(row, confirmationReason, false)) {
    return null;
  }
  if (!isContinuation) {
    return readUnit(row);
  }
  const { label, duesCents } = unitAbove;
  const message = `This row has no unit. Importing it adds this person to ${formatUnitName(label)} above.`;
  return confirmRow(row, message, duesCents !== null) ? readUnit({ ...row, label }) : null;
}

export function readRows(rows: RowContext[], headerRows: SheetRow[]): FileUnit[] {
  const noteRows = findNoteRows(rows);
  const unitsByLabel = new Map<string, FileUnit>();
  const unitsByRowNumber = new Map<number, FileUnit>();
  let headingRowNumber = 0;
  let previousUnit: FileUnit | undefined;

  function addUnit(row: RowContext, unit: FileUnit): void {
    const earlierUnit = unitsByLabel.get(normalizeText(unit.label));
    const repetition = `Row ${earlierUnit?.rowNumber} has the same unit`;
    if (earlierUnit && earlierUnit.rowNumber < headingRowNumber) {
      addMessage(row, 'errors', `${repetition} under another heading. Give each home its own unit number.`);
    } else if (
      !earlierUnit ||
      earlierUnit === previousUnit ||
      confirmRow(row, `${repetition}. Importing both puts their people in one home.`, true)
    ) {
      previousUnit = earlierUnit ? mergeUnits(row, earlierUnit, unit) : unit;
      unitsByRowNumber.set(row.rowNumber, previousUnit);
      unitsByLabel.set(normalizeText(unit.label), previousUnit);
    }
  }

  for (const row of rows) {
    const skipReason = getSkipReason(row, headerRows);
    const unit = skipReason ? null : readRow(row, noteRows.has(row), unitsByRowNumber.get(row.rowNumber - 1));
    if (skipReason !== null) {
      addMessage(row, 'skippedRows', skipReason);
    } else if (unit !== null) {
      addUnit(row, unit);
    } else if (noteRows.has(row)) {
      headingRowNumber = row.rowNumber;
    }
  }
  return [...unitsByLabel.values()];
}
