import { residentFields, type RosterResident } from '@hoa/contract';
import type { OwnerColumns } from '../columns/layout';
import type { Column } from '../columns/table';
import { getCellText, quoteText } from '../spreadsheet/sheet';
import { readAddress } from './addresses';
import { splitEmails, splitNames, splitPhones } from './owner-cells';
import { checkOwnerRemarks } from './owner-statuses';
import { validateText, type RowContext } from './row-context';

export const MAX_OWNER_COUNT = 20;
export const OWNER_LIMIT_MESSAGE = `A unit can have at most ${MAX_OWNER_COUNT} owners. Check which column tells the homes apart.`;

/** The cells of one group of owner columns, which can name several people. */
interface OwnerCells {
  nameText: string;
  emails: string[];
  phones: string[];
  mailingAddress: string | null;
}

function readOwnerCells(row: RowContext, columns: OwnerColumns): OwnerCells {
  const getText = (column: Column | undefined): string => (column ? getCellText(row, column) : '');
  const fullName = getText(columns.owner_name);
  const firstName = getText(columns.first_name);
  const lastName = getText(columns.last_name);
  // Beside "Last name", a "Name" column can hold either the first name or the whole name.
  const nameParts = [
    fullName.includes(firstName) ? '' : firstName,
    fullName,
    fullName.includes(lastName) ? '' : lastName,
  ];
  return {
    nameText: nameParts.filter(Boolean).join(' '),
    emails: splitEmails(getText(columns.email)),
    phones: splitPhones(getText(columns.phone)),
    mailingAddress: readAddress(row, columns.mailingAddress),
  };
}

/** Contact details without a name of their own, such as "E-mail 2", belong to the first group. */
function mergeUnnamedGroups([firstGroup, ...otherGroups]: OwnerCells[]): OwnerCells[] {
  if (firstGroup === undefined) {
    return [];
  }
  const namedGroups = otherGroups.filter((group) => splitNames(group.nameText, 0).length > 0);
  const mergedGroups = [firstGroup, ...otherGroups.filter((group) => !namedGroups.includes(group))];
  const emails = mergedGroups.flatMap((group) => group.emails);
  const phones = mergedGroups.flatMap((group) => group.phones);
  return [{ ...firstGroup, emails, phones }, ...namedGroups];
}

/** Pairs names with contact details by position. An owner with only an e-mail address is listed under it. */
function buildResidents(
  row: RowContext,
  { nameText, emails, phones, mailingAddress }: OwnerCells,
): RosterResident[] {
  const writtenNames = splitNames(nameText, emails.length);
  const names = writtenNames.length > 0 ? writtenNames : emails;
  if (writtenNames.length < names.length) {
    row.warnings.push('An owner has no name here, so their e-mail address stands in for it.');
  }
  const extraValues = [...emails.slice(names.length), ...phones.slice(names.length)];
  if (extraValues.length > 0) {
    row.warnings.push(
      `${quoteText(extraValues.join(', '))} is left out. Each owner has one e-mail address and one phone number.`,
    );
  }
  return names.map((name, index) => ({
    name,
    email: emails[index] ?? null,
    phone: phones[index] ?? null,
    mailingAddress,
  }));
}

export function readOwners(row: RowContext, ownerColumns: OwnerColumns[]): RosterResident[] {
  const groups = mergeUnnamedGroups(ownerColumns.map((columns) => readOwnerCells(row, columns)));
  const residents = groups.flatMap((group) => buildResidents(row, group));
  if (residents.length > MAX_OWNER_COUNT) {
    row.errors.push(OWNER_LIMIT_MESSAGE);
    return [];
  }
  for (const { name, email, phone } of residents) {
    validateText(row, residentFields.name, name);
    validateText(row, residentFields.email, email);
    validateText(row, residentFields.phone, phone);
  }
  const names = residents.map(({ name }) => name);
  checkOwnerRemarks(row, names);
  return residents;
}
