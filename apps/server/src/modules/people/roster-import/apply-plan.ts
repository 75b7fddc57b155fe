import { differenceWith, isEqual } from 'es-toolkit';
import type { Actor } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { postBulkCharge } from '../../money/dues';
import {
  insertResidents,
  insertUnits,
  updateResidentDetails,
  updateUnitDetails,
  updateUnitShares,
} from '../communities';
import { insertUnitNotes } from '../unit-notes';
import type { ImportPlan, PlannedUnit } from './plan';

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
  const shareChanges = units.flatMap(({ existing, assessmentShare }) =>
    existing ? { ...existing, unitLabel: existing.label, newShare: assessmentShare } : [],
  );
  await updateUnitDetails(transaction, changedUnits);
  await updateUnitShares(transaction, actor, shareChanges);
  return [...matchedUnits, ...(await insertUnits(transaction, actor, newUnits))];
}

/** Runs a fixed number of statements. The caller holds the locks of the community and of the matched ownerships. */
export async function applyPlan(
  transaction: Transaction,
  actor: Actor,
  plan: ImportPlan,
): Promise<SavedUnit[]> {
  const units = await saveUnits(transaction, actor, plan.units);
  const updatedResidents = units.flatMap(({ existing, residentChanges }) =>
    differenceWith(residentChanges.matched, existing?.residents ?? [], isEqual),
  );
  const addedResidents = units.flatMap(({ ownershipId, residentChanges }) =>
    residentChanges.added.map((resident) => ({ ...resident, ownershipId })),
  );
  const newNotes = units.flatMap(({ unitId, notes }) => notes.map((text) => ({ unitId, text })));
  await updateResidentDetails(transaction, updatedResidents);
  await insertResidents(transaction, actor, addedResidents);
  await insertUnitNotes(transaction, actor, newNotes);

  const entries = units.flatMap((unit) =>
    unit.shouldPostBalance ? { ...unit, isOpeningBalance: true } : [],
  );
  // Only dues earn late fees, so an imported debt never does.
  const charges = entries.flatMap((entry) =>
    entry.openingCharges.map((charge) => ({ ...entry, ...charge, type: 'other' as const })),
  );
  const credits = entries
    .filter((entry) => entry.openingBalanceCents < 0)
    .map((entry) => ({ ...entry, amountCents: -entry.openingBalanceCents, postedOn: plan.asOfDate }));
  await postBulkCharge(transaction, actor, {
    kind: 'opening_balances',
    date: plan.asOfDate,
    notifiesOwners: false,
    charges,
    credits,
  });
  return units;
}
