import {
  getBillingPeriod,
  getFollowingDueDate,
  getScheduledDueDate,
  type CalendarDate,
  type Community,
  type RosterPreview,
} from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import type { Actor } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { listDuesInPeriod, postDuesForPeriod } from '../dues';
import type { SavedUnit } from './apply-plan';
import type { PlannedUnit } from './plan';

interface UnbilledDuesInput<Unit> {
  community: Community;
  units: Unit[];
  asOfDate: CalendarDate;
}

/** Returns the scheduled due dates after `asOfDate`, up to and including `today`. */
function listDueDatesSince(
  community: Community,
  asOfDate: CalendarDate,
  today: CalendarDate,
): CalendarDate[] {
  const dueDates: CalendarDate[] = [];
  let dueDate = getScheduledDueDate(community, asOfDate);
  while (dueDate <= today) {
    dueDates.push(dueDate);
    dueDate = getFollowingDueDate(community, dueDate);
  }
  return dueDates.filter((date) => date > asOfDate);
}

export async function previewUnbilledDues(
  database: Database,
  actor: Actor,
  { community, units, asOfDate }: UnbilledDuesInput<PlannedUnit>,
): Promise<RosterPreview['unbilledDues']> {
  const existingUnitIds = units.flatMap((unit) => unit.existing?.unitId ?? []);
  const dueDates: CalendarDate[] = [];
  let totalCents = 0;
  for (const dueDate of listDueDatesSince(community, asOfDate, actor.today)) {
    const postedDues = await listDuesInPeriod(
      database,
      existingUnitIds,
      getBillingPeriod(community, dueDate),
    );
    const billedUnitIds = new Set(postedDues.map((dues) => dues.unitId));
    const unbilledUnits = units.filter(({ existing }) => !existing || !billedUnitIds.has(existing.unitId));
    const periodCents = sumBy(unbilledUnits, (unit) => unit.duesCents);
    if (periodCents > 0) {
      dueDates.push(dueDate);
      totalCents += periodCents;
    }
  }
  return { dueDates, totalCents };
}

/** Returns the total posted. */
export async function postUnbilledDues(
  transaction: Transaction,
  actor: Actor,
  { community, units, asOfDate }: UnbilledDuesInput<SavedUnit>,
): Promise<number> {
  let totalCents = 0;
  for (const dueDate of listDueDatesSince(community, asOfDate, actor.today)) {
    const charges = await postDuesForPeriod(transaction, actor, { community, ownerships: units, dueDate });
    totalCents += sumBy(charges, (charge) => charge.amountCents);
  }
  return totalCents;
}
