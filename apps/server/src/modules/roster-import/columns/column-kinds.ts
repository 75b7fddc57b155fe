import { isBlankText } from '../rows/row-context';
import { hasAccountValues } from '../rows/skipped-rows';
import { getCellText, type SheetRow } from '../spreadsheet/sheet';
import {
  getHeaderKind,
  getHeaderLetters,
  hasAgingBuckets,
  isOtherPersonHeader,
  isOwnerFlagHeader,
  type HeaderKind,
} from './headers';

const YES_OR_NO_PATTERN = /^(y|yes|true|x|n|no|false)$/i;
const PHONE_PATTERN = /^[\d ()+.-]{7,}$/;
const EMAIL_PATTERN = /^[^\s@]+@/;
const ROLE_PATTERN = /^(owner|tenant|renter)$/i;
const HOME_PATTERN = /^((unit|lot|apt) )?\S*\d/i;
const NUMBER_HEADER_PATTERN = /^(number|num|no)$/;

function isEveryValueMatching(rows: SheetRow[], index: number, pattern: RegExp): boolean {
  const texts = rows.map((row) => getCellText(row, { index })).filter((text) => text !== '');
  return texts.length > 0 && texts.every((text) => pattern.test(text));
}

/** "Contact", "Resident" and "Current owner?" read like name columns, so their values decide. */
function getPersonColumnKind(header: string, rows: SheetRow[], index: number): HeaderKind | null {
  if (isEveryValueMatching(rows, index, YES_OR_NO_PATTERN)) {
    return isOwnerFlagHeader(header) ? 'status' : null;
  }
  if (isEveryValueMatching(rows, index, ROLE_PATTERN)) {
    return 'status';
  }
  if (isEveryValueMatching(rows, index, EMAIL_PATTERN)) {
    return 'email';
  }
  return isEveryValueMatching(rows, index, PHONE_PATTERN) ? 'phone' : 'owner_name';
}

/** False for a column of flags or counts, such as "Tenant?" or "Occupants". */
function hasNames(rows: SheetRow[], index: number): boolean {
  return rows
    .map((row) => getCellText(row, { index }))
    .some((text) => /\p{L}/u.test(text) && !YES_OR_NO_PATTERN.test(text) && !isBlankText(text));
}

/** QuickBooks lists the customers of an aging report under a blank header. They are homes or people. */
function getCustomerColumnKind(rows: SheetRow[], index: number): HeaderKind | null {
  const accountRows = rows.filter(hasAccountValues);
  if (isEveryValueMatching(accountRows, index, HOME_PATTERN)) {
    return 'account';
  }
  return hasNames(accountRows, index) ? 'owner_name' : null;
}

/** Returns what the column at `index` holds, from its header and, where that is not enough, its values. */
export function getColumnKind(headers: string[], rows: SheetRow[], index: number): HeaderKind | null {
  const [header = '', nextHeader = ''] = headers.slice(index);
  const isHouseNumber =
    NUMBER_HEADER_PATTERN.test(getHeaderLetters(header)) &&
    /^street(name)?$/.test(getHeaderLetters(nextHeader)) &&
    isEveryValueMatching(rows, index + 1, /^(?!\d+ )/);
  if (isHouseNumber) {
    return 'house_number';
  }
  if (headers.slice(0, index + 1).every((text) => text === '') && hasAgingBuckets(headers)) {
    return getCustomerColumnKind(rows, index);
  }
  const kind = getHeaderKind(header);
  if (kind === 'other_person' || (kind === null && isOtherPersonHeader(header))) {
    return hasNames(rows, index) ? 'other_person' : null;
  }
  return kind === 'owner_name' ? getPersonColumnKind(header, rows, index) : kind;
}
