import { createTextField, LIMITS } from '@hoa/contract';
import { difference } from 'es-toolkit';
import { filterByKind, type Column } from '../columns/table';
import { getCellText, isBlankText, joinCellTexts } from '../../../../spreadsheets/sheet';
import { parseField, type RowContext } from './row-context';

const OMITTED_PART_PATTERN = /^(same( as .*)?|u\.?s\.?(a\.?)?|united states( of america)?)$/i;
/** The states and territories that have ZIP codes with a leading zero. */
const ZERO_PREFIX_STATE_PATTERN =
  /^(ct|ma|me|nh|nj|ny|pr|ri|vi|vt|ae|maine|vermont|(conn|mass|new [hjy]|puerto|rhode).*)?$/i;

const addressField = createTextField(LIMITS.addressLength);

/** A spreadsheet stores 03833 as the number 3833, and 03833-1200 as 38331200. */
function formatZipCode(text: string, state: string): string {
  const [, digits, extension] = /^(\d{3,5})(\d{4})?$/.exec(text) ?? [];
  const zipCode = ZERO_PREFIX_STATE_PATTERN.test(state) ? digits?.padStart('00000'.length, '0') : digits;
  return zipCode ? [zipCode, extension].filter(Boolean).join('-') : text;
}

/** Joins `columns` as "10 Alder Lane, Exeter, NH 03833". Returns null when they name no street. */
export function readAddress(row: RowContext, columns: Column[]): string | null {
  const filledColumns = columns.filter((column) => {
    const text = getCellText(row, column);
    return !isBlankText(text) && !OMITTED_PART_PATTERN.test(text);
  });
  const kinds = ['house_number', 'city', 'state', 'zip_code', 'country'] as const;
  const [houseNumber, city, state = '', postalCode = '', country] = kinds.map((kind) =>
    joinCellTexts(row, filterByKind(filledColumns, kind)),
  );
  const street = difference(filledColumns, filterByKind(filledColumns, ...kinds))
    .map((column) => getCellText(row, column).replace(/,? ?\n\s*/g, ', '))
    .join(', ');
  if (street === '') {
    return null;
  }
  const locality = [street, city, state].filter(Boolean).join(', ');
  const address = `${houseNumber} ${locality} ${country ? postalCode : formatZipCode(postalCode, state)}`;
  return parseField(row, addressField, [address.trim(), country].filter(Boolean).join(', '));
}
