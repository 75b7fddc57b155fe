import { getHeaderLetters, isEndDateHeader, isOwnerFlagHeader } from '../columns/headers';
import type { Column } from '../columns/table';
import { getCellText, listFilledTexts, quoteText, type SheetRow } from '../spreadsheet/sheet';
import type { RowContext } from './row-context';

const PAST_OWNER_PATTERN =
  /^(past|former|previous|prior|ex|inactive|sold|moved( out)?)([ -]?(home ?owner|owner|resident|member))?[\d ()/-]*$/i;
/** "Tenant occupied" describes the home of an owner. */
const RENTER_PATTERN = /^(current |past |former )?(tenant|renter|lessee|rents?$)\b(?!.*occup)/i;
const NAME_REMARK_PATTERN =
  /(\(| [-–] )(tenant|renter|sold|(former|previous|past) owner)|\b(tenant|renter)s?:/i;
const SALE_NOTE_PATTERN = /^(sold|(former|previous|past) owner$)\b/i;

export function isPastOwner(row: SheetRow, statusColumn: Column): boolean {
  const status = getCellText(row, statusColumn);
  return (
    PAST_OWNER_PATTERN.test(status) ||
    (isOwnerFlagHeader(statusColumn.header) && /^(n|no|false)$/i.test(status)) ||
    (isEndDateHeader(statusColumn.header) && /\d/.test(status))
  );
}

export function isRenter(row: SheetRow, statusColumn: Column): boolean {
  const status = getCellText(row, statusColumn);
  const isOwnOrRentHeader = /^(own.*(tenant|rent)|o[tr]$)/.test(getHeaderLetters(statusColumn.header));
  return RENTER_PATTERN.test(status) || (isOwnOrRentHeader && /^[tr]$/i.test(status));
}

/** Reports a remark outside the status columns, such as "Bo Lund (tenant)", that puts one of `names` in doubt. */
export function checkOwnerRemarks(row: RowContext, names: string[]): void {
  for (const name of names.filter((name) => NAME_REMARK_PATTERN.test(name))) {
    row.errors.push(
      `${quoteText(name)} mentions a renter or past owner. List only current owners, because each can see the unit's ledger.`,
    );
  }
  const saleNote = listFilledTexts(row).find((text) => SALE_NOTE_PATTERN.test(text));
  if (saleNote !== undefined && names.length > 0) {
    row.warnings.push(`This row says ${quoteText(saleNote)}. Check that it lists the current owner.`);
  }
}
