import { isBlankText } from '../rows/row-context';
import { getCellText, type SheetRow } from '../spreadsheet/sheet';
import {
  getHeaderKind,
  getHeaderLetters,
  isOtherPersonHeader,
  isOwnerFlagHeader,
  type HeaderKind,
} from './headers';

const YES_OR_NO_PATTERN = /^(y|yes|true|x|n|no|false)$/i;
const PHONE_PATTERN = /^[\d ()+.-]{7,}$/;
const EMAIL_PATTERN = /^[^\s@]+@/;
const NUMBER_HEADER_PATTERN = /^(number|num|no)$/;

function isEveryValueMatching(rows: SheetRow[], index: number, pattern: RegExp): boolean {
  const texts = rows.map((row) => getCellText(row, { index })).filter((text) => text !== '');
  return texts.length > 0 && texts.every((text) => pattern.test(text));
}

/** "Contact" and "Current owner?" read like name columns, so their values decide. */
function getPersonColumnKind(header: string, rows: SheetRow[], index: number): HeaderKind | null {
  if (isEveryValueMatching(rows, index, YES_OR_NO_PATTERN)) {
    return isOwnerFlagHeader(header) ? 'status' : null;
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
  const kind = getHeaderKind(header);
  if (kind === 'other_person' || (kind === null && isOtherPersonHeader(header))) {
    return hasNames(rows, index) ? 'other_person' : null;
  }
  return kind === 'owner_name' ? getPersonColumnKind(header, rows, index) : kind;
}
