import type { Resident, RosterResident } from '@hoa/contract';
import { isEqual } from 'es-toolkit';

export interface ResidentChanges {
  added: RosterResident[];
  updated: Resident[];
  /** On the unit, but not in the file. An import never removes anyone. */
  unlisted: Resident[];
}

type IsMatch = (existing: Resident, imported: RosterResident) => boolean;

const hasSameName: IsMatch = (existing, imported) =>
  existing.name.toLowerCase() === imported.name.toLowerCase();
const hasSameEmail: IsMatch = (existing, imported) =>
  imported.email !== null && existing.email === imported.email;
const hasSameNameAndEmail: IsMatch = (existing, imported) =>
  hasSameName(existing, imported) && hasSameEmail(existing, imported);

/** A blank cell erases nothing, and someone who has joined the app keeps their name and e-mail address. */
function mergeResident(existing: Resident, imported: RosterResident): Resident {
  const { name, email } = existing.membershipId === null ? imported : existing;
  return {
    ...existing,
    name,
    email: email ?? existing.email,
    phone: imported.phone ?? existing.phone,
    mailingAddress: imported.mailingAddress ?? existing.mailingAddress,
  };
}

/** Names are compared before addresses, because a couple can share an e-mail address. */
export function matchResidents(
  existingResidents: Resident[],
  importedResidents: RosterResident[],
): ResidentChanges {
  const unlisted = new Set(existingResidents);
  const addedResidents = new Set(importedResidents);
  const updated: Resident[] = [];
  for (const isMatch of [hasSameNameAndEmail, hasSameName, hasSameEmail]) {
    for (const imported of addedResidents) {
      const existing = [...unlisted].find((candidate) => isMatch(candidate, imported));
      if (existing === undefined) {
        continue;
      }
      unlisted.delete(existing);
      addedResidents.delete(imported);
      const merged = mergeResident(existing, imported);
      if (!isEqual(merged, existing)) {
        updated.push(merged);
      }
    }
  }
  return { added: [...addedResidents], updated, unlisted: [...unlisted] };
}
