import { isSameText, type Resident, type RosterResident } from '@hoa/contract';
import type { ExistingUnit } from './queries';
import { addMessage, resolveDecision, resolveOverwrite, type ReportedRow } from './report';

/** The row of a unit that the community already has. */
export interface MatchedRow extends ReportedRow {
  existing: ExistingUnit;
  unitName: string;
}

export interface ResidentChanges {
  added: RosterResident[];
  /** The existing residents that the file lists, with their new details. An import never removes anyone. */
  matched: Resident[];
}

type IsMatch = (current: Resident, imported: RosterResident) => boolean;

const hasSameName: IsMatch = (current, imported) => isSameText(current.name, imported.name);
const hasSameEmail: IsMatch = (current, { email }) => email !== null && current.email === email;
const hasSameNameAndEmail: IsMatch = (...pair) => hasSameName(...pair) && hasSameEmail(...pair);

/** Someone who has joined the app keeps their name and e-mail address, and nobody's `residentType` changes. */
function mergeResident(row: MatchedRow, current: Resident, imported: RosterResident): Resident {
  const { name, email, residentType, membershipId, revision } = current;
  const mergeField = (key: Exclude<keyof RosterResident, 'residentType'>, label: string): string | null => {
    const values = { currentValue: current[key], fileValue: imported[key], isEdited: revision > 0 };
    return resolveOverwrite(row, `${row.unitName} · ${label} of ${name}`, values);
  };
  if (residentType !== imported.residentType) {
    addMessage(row, 'warnings', `${name} stays listed as ${residentType}. You can change that on the unit.`);
  }
  return {
    ...current,
    name: membershipId === null ? (mergeField('name', 'Name') ?? name) : name,
    email: membershipId === null ? mergeField('email', 'E-mail') : email,
    phone: mergeField('phone', 'Phone'),
    mailingAddress: mergeField('mailingAddress', 'Mailing address'),
  };
}

/** Asks before adding someone whom the board may have taken off the unit or replaced, or who may be its buyer. */
function confirmAddition(row: MatchedRow, person: RosterResident, unlisted: Resident[]): boolean {
  const question = { kind: 'addition' as const, title: `${row.unitName} · ${person.name}` };
  const owner = unlisted.find(({ residentType }) => residentType === 'owner');
  if (row.existing.hasDeletedResident) {
    const message = 'Someone was taken off this unit earlier. It may be this person.';
    return resolveDecision(row, { ...question, message, proposedAnswer: false });
  }
  if (person.residentType === 'owner' && owner !== undefined) {
    const message = `${owner.name} isn't in the file but stays an owner. If the home was sold, record the sale instead.`;
    return resolveDecision(row, { ...question, message, proposedAnswer: owner.revision === 0 });
  }
  return true;
}

/** Names are compared before e-mail addresses, because a couple can share one. */
export function matchResidents(row: MatchedRow, people: RosterResident[]): ResidentChanges {
  const unlisted = new Set(row.existing.residents);
  const unmatched = new Set(people);
  const matched: Resident[] = [];
  for (const isMatch of [hasSameNameAndEmail, hasSameName, hasSameEmail]) {
    for (const imported of unmatched) {
      const current = [...unlisted].find((candidate) => isMatch(candidate, imported));
      if (current !== undefined) {
        unlisted.delete(current);
        unmatched.delete(imported);
        matched.push(mergeResident(row, current, imported));
      }
    }
  }
  return { added: [...unmatched].filter((person) => confirmAddition(row, person, [...unlisted])), matched };
}
