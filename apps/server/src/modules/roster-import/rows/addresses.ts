import { unitFields } from '@hoa/contract';
import { difference } from 'es-toolkit';
import { filterByKind, type Column } from '../columns/table';
import { getCellText } from '../spreadsheet/sheet';
import { isBlankText, validateText, type RowContext } from './row-context';

const LOCALITY_KINDS = ['city', 'state', 'zip_code'] as const;
const ZIP_CODE_LENGTH = 5;
const SAME_ADDRESS_PATTERN = /^same( as .*)?$/i;

/** A spreadsheet stores 03833 as the number 3833, and 03833-1200 as 38331200. */
function formatZipCode(text: string): string {
  const [, zipCode, extension] = /^(\d{3,5})(\d{4})?$/.exec(text) ?? [];
  return zipCode ? [zipCode.padStart(ZIP_CODE_LENGTH, '0'), extension].filter(Boolean).join('-') : text;
}

function formatAddressPart(row: RowContext, column: Column, previousColumn: Column | undefined): string {
  const cellText = getCellText(row, column).replace(/,? ?\n\s*/g, ', ');
  const text = column.kind === 'zip_code' ? formatZipCode(cellText) : cellText;
  if (previousColumn === undefined) {
    return text;
  }
  return column.kind === 'zip_code' || previousColumn.kind === 'house_number' ? ` ${text}` : `, ${text}`;
}

/** Joins `columns` as "10 Alder Lane, Exeter, NH 03833". Returns null when they name no street. */
export function readAddress(row: RowContext, columns: Column[]): string | null {
  const filledColumns = columns.filter((column) => {
    const text = getCellText(row, column);
    return !isBlankText(text) && !SAME_ADDRESS_PATTERN.test(text);
  });
  const localityColumns = LOCALITY_KINDS.flatMap((kind) => filterByKind(filledColumns, kind));
  const numberColumns = filterByKind(filledColumns, 'house_number');
  const streetColumns = difference(filledColumns, [...numberColumns, ...localityColumns]);
  if (streetColumns.length === 0) {
    return null;
  }
  const orderedColumns = [...numberColumns, ...streetColumns, ...localityColumns];
  const address = orderedColumns
    .map((column, index) => formatAddressPart(row, column, orderedColumns[index - 1]))
    .join('');
  validateText(row, unitFields.streetAddress, address);
  return address;
}
