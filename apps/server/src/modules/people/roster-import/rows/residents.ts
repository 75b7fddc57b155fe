import {
  createTextField,
  emailField,
  isSameText,
  LIMITS,
  personNameField,
  type ResidentType,
  type RosterField,
  type RosterResident,
} from '@hoa/contract';
import { partition } from 'es-toolkit';
import { getHeaderLetters } from '../columns/headers';
import { filterByField, type MappedColumn } from '../columns/table';
import { addMessage } from '../report';
import { getCellText, quoteText } from '../../../../spreadsheets/sheet';
import { readAddress } from './addresses';
import { splitEmails, splitNames, splitPhones } from './resident-cells';
import { parseField, type RowContext } from './row-context';

const MAX_RESIDENT_COUNT = 20;
const RESIDENT_LIMIT_MESSAGE = `A unit can have at most ${MAX_RESIDENT_COUNT} people. Check which column tells the homes apart.`;

/** "Tenant occupied" describes the home of an owner. */
const TENANT_STATUS_PATTERN = /^(current )?(tenant|renter|lessee|rents?$)\b(?!.*occup)/i;
const TENANT_SUFFIX_PATTERN = /^([^;\n]+?) ?[(,–-] ?(?:tenant|renter)s?\)?$/i;

const phoneField = createTextField(LIMITS.phoneLength);

/** The cells of one person's columns, which can name several people. */
interface PersonCells extends Pick<RosterResident, 'mailingAddress' | 'residentType'> {
  names: string[];
  emails: string[];
  phones: string[];
}

export function isTenantRow(row: RowContext): boolean {
  return filterByField(row.layout.columns, 'status').some((column) => {
    const status = getCellText(row, column);
    const isOwnOrRentHeader = /^(own.*(tenant|rent)|o[tr]$)/.test(getHeaderLetters(column.header));
    return TENANT_STATUS_PATTERN.test(status) || (isOwnOrRentHeader && /^[tr]$/i.test(status));
  });
}

function readPersonCells(row: RowContext, columns: MappedColumn[], residentType: ResidentType): PersonCells {
  const getText = (field: RosterField): string =>
    filterByField(columns, field).map((column) => getCellText(row, column))[0] ?? '';
  const fullName = getText('owner_name');
  // Beside "Last name", a "Name" column can hold either the first name or the whole name.
  const parts = [getText('first_name'), getText('last_name')];
  const [firstName, lastName] = parts.map((part) => (fullName.includes(part) ? '' : part));
  const nameText = [firstName, fullName, lastName].filter(Boolean).join(' ');
  const tenantNameText = TENANT_SUFFIX_PATTERN.exec(nameText)?.[1];
  const emails = splitEmails(getText('email'));
  return {
    names: splitNames(row, tenantNameText ?? nameText, emails.length),
    emails,
    phones: splitPhones(getText('phone')),
    mailingAddress: readAddress(row, filterByField(columns, 'mailing_address')),
    residentType: tenantNameText === undefined ? residentType : 'tenant',
  };
}

/** Pairs names with contact details by position. An owner with only an e-mail address is listed under it. */
function buildResidents(row: RowContext, cells: PersonCells): RosterResident[] {
  const { names, emails, phones, ...details } = cells;
  const listedNames = names.length === 0 && details.residentType === 'owner' ? emails : names;
  if (names.length < listedNames.length) {
    addMessage(row, 'warnings', 'An owner has no name here, so their e-mail address stands in for it.');
  }
  const extraText = [...emails.slice(listedNames.length), ...phones.slice(listedNames.length)].join(', ');
  if (extraText !== '') {
    const message = `${quoteText(extraText)} is left out. Each name has one e-mail address and one phone number.`;
    addMessage(row, 'warnings', message);
  }
  return listedNames.slice(0, MAX_RESIDENT_COUNT + 1).map((name, index) => ({
    name: parseField(row, personNameField, name),
    email: emails[index] ? parseField(row, emailField, emails[index]) : null,
    phone: phones[index] ? parseField(row, phoneField, phones[index]) : null,
    ...details,
  }));
}

/** Contact details without a name of their own, such as "E-mail 2", belong to the first of `groups`. */
export function readPeople(row: RowContext, groups: MappedColumn[][], type: ResidentType): RosterResident[] {
  const [firstPerson, ...otherPeople] = groups.map((columns) => readPersonCells(row, columns, type));
  const [namedPeople, unnamedPeople] = partition(otherPeople, (person) => person.names.length > 0);
  firstPerson?.emails.push(...unnamedPeople.flatMap((person) => person.emails));
  firstPerson?.phones.push(...unnamedPeople.flatMap((person) => person.phones));
  return firstPerson ? [firstPerson, ...namedPeople].flatMap((person) => buildResidents(row, person)) : [];
}

/** Lists each person once. The same name with two e-mail addresses is two people, such as a parent and child. */
export function mergeRepeatedResidents(row: RowContext, residents: RosterResident[]): RosterResident[] {
  const people: RosterResident[] = [];
  for (const resident of residents) {
    const person = people.find(
      ({ name, email }) =>
        isSameText(name, resident.name) && (!email || !resident.email || email === resident.email),
    );
    if (person !== undefined) {
      person.email ??= resident.email;
      person.phone ??= resident.phone;
      person.mailingAddress ??= resident.mailingAddress;
    } else if (people.length < MAX_RESIDENT_COUNT) {
      people.push({ ...resident });
    } else {
      addMessage(row, 'errors', RESIDENT_LIMIT_MESSAGE);
      break;
    }
  }
  return people;
}
