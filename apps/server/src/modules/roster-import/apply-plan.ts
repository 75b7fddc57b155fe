import type { CalendarDate } from '@hoa/contract';
import { partition } from 'es-toolkit';
import type { Actor } from '../../context';
import type { Transaction } from '../../db/connection';
import { insertResidents, insertUnits, updateResidentDetails, updateUnitDetails } from '../communities';
import { postCharges, postCredits } from '../ledger';
import type { PlannedUnit } from './plan';

export type SavedUnit = PlannedUnit & { unitId: string; ownershipId: string };

async function saveUnits(transaction: Transaction, actor: Actor, units: PlannedUnit[]): Promise<SavedUnit[]> {
  const matchedUnits = units.flatMap((unit) =>
    unit.existing ? { ...unit, unitId: unit.existing.unitId, ownershipId: unit.existing.ownershipId } : [],
  );
  const changedUnits = matchedUnits.filter(
    ({ existing, duesCents, streetAddress }) =>
      duesCents !== existing?.duesCents || streetAddress !== existing.streetAddress,
  );
  const newUnits = units.filter((unit) => unit.isNew);
  await updateUnitDetails(transaction, changedUnits);
  return [...matchedUnits, ...(await insertUnits(transaction, actor, newUnits))];
}

async function saveResidents(transaction: Transaction, actor: Actor, units: SavedUnit[]): Promise<void> {
  const updatedResidents = units.flatMap((unit) => unit.residentChanges.updated);
  const addedResidents = units.flatMap(({ ownershipId, residentChanges }) =>
    residentChanges.added.map((resident) => ({ ...resident, ownershipId })),
  );
  await updateResidentDetails(transaction, updatedResidents);
  await insertResidents(transaction, actor, addedResidents);
}

async function postOpeningBalances(
  transaction: Transaction,
  actor: Actor,
  units: SavedUnit[],
  asOfDate: CalendarDate,
): Promise<void> {
  const entries = units
    .filter((unit) => unit.shouldPostBalance)
    .map(({ unitId, ownershipId, openingBalanceCents }) => ({
      unitId,
      ownershipId,
      amountCents: openingBalanceCents,
      isOpeningBalance: true,
    }));
  const [positiveEntries, negativeEntries] = partition(entries, (entry) => entry.amountCents > 0);
  const charges = positiveEntries.map((entry) => ({ ...entry, type: 'other' as const, dueDate: asOfDate }));
  const credits = negativeEntries.map((entry) => ({
    ...entry,
    amountCents: -entry.amountCents,
    postedOn: asOfDate,
  }));
  await postCharges(transaction, actor, charges);
  await postCredits(transaction, actor, credits);
}

/** Runs a fixed number of statements. The caller holds the locks of the community and of the matched ownerships. */
export async function applyPlan(
  transaction: Transaction,
  actor: Actor,
  units: PlannedUnit[],
  asOfDate: CalendarDate,
): Promise<SavedUnit[]> {
  const savedUnits = await saveUnits(transaction, actor, units);
  await saveResidents(transaction, actor, savedUnits);
  await postOpeningBalances(transaction, actor, savedUnits, asOfDate);
  return savedUnits;
}
