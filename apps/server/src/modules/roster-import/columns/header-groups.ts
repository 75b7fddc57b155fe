import { range } from 'es-toolkit';
import { joinCellTexts, type SheetRow } from '../spreadsheet/sheet';
import { getHeaderKind, isOtherPersonHeader, type HeaderKind } from './headers';

const AMOUNT_KINDS: (HeaderKind | null)[] = ['dues', 'balance', 'arrears', 'credit'];
const PERSON_KINDS: (HeaderKind | null)[] = ['owner_name', 'first_name', 'last_name', 'email', 'phone'];
const GROUP_SUFFIX_PATTERN = / (info|information|details)$/i;
const OTHER_CHARGE_PATTERN = /^(late|special)$/i;

/** False for a company's name in a title, such as "Acme Management". */
function isOtherPersonGroup(group: string): boolean {
  const isCompanyName = / management/i.test(group) && getHeaderKind(group) === null;
  return isOtherPersonHeader(group) && !isCompanyName;
}

export function isKnownGroup(text: string): boolean {
  const group = text.replace(GROUP_SUFFIX_PATTERN, '');
  return getHeaderKind(group) !== null || isOtherPersonGroup(group) || OTHER_CHARGE_PATTERN.test(group);
}

/**
 * A merged cell is saved in its first column only, so the file does not show where `group` ends.
 * It applies to each `header` whose meaning it can narrow.
 */
function isInGroup(group: string, header: string, isFirstColumn: boolean): boolean {
  const kind = getHeaderKind(header);
  const joinedKind = getHeaderKind(`${group} ${header}`);
  if (isOtherPersonGroup(group)) {
    return PERSON_KINDS.includes(kind) && !/owner/i.test(header);
  }
  if (kind === null) {
    return isFirstColumn || /\d/.test(header);
  }
  if (AMOUNT_KINDS.includes(kind)) {
    return isFirstColumn && (joinedKind !== null || OTHER_CHARGE_PATTERN.test(group));
  }
  return joinedKind !== null && !AMOUNT_KINDS.includes(joinedKind);
}

/** Returns one header per column. "Owner" above "First" and "Last" gives "Owner First" and "Owner Last". */
export function joinHeaderRows(groupRow: SheetRow, headerRow: SheetRow): string[] {
  const indexes = range(Math.max(groupRow.cells.length, headerRow.cells.length));
  const groups = indexes.map((index) =>
    joinCellTexts(groupRow, [{ index }]).replace(GROUP_SUFFIX_PATTERN, ''),
  );
  return groups.map((ownGroup, index) => {
    const header = joinCellTexts(headerRow, [{ index }]);
    const group = groups.slice(0, index + 1).findLast((text) => text !== '');
    if (header === '' || group === undefined) {
      return header || ownGroup;
    }
    return isInGroup(group, header, ownGroup !== '') ? `${group} ${header}` : header;
  });
}
