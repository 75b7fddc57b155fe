import {
  getBillingPeriod,
  getFollowingDueDate,
  getScheduledDueDate,
  type CalendarDate,
  type Community,
  type RosterPreview,
} from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import type { Actor } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { listDuesInPeriod, postDuesRun } from '../../money/dues';
import { listHistoricalDues } from '../../money/scheduled-dues';
import { getCommunity } from '../communities';
import type { SavedUnit } from './apply-plan';
import type { ImportPlan } from './plan';

/** Returns the scheduled due dates after `asOfDate`, up to and including `today`. */
function listDueDates(community: Community, asOfDate: CalendarDate, today: CalendarDate): CalendarDate[] {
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
  { units, asOfDate }: ImportPlan,
): Promise<RosterPreview['unbilledDues']> {
  const community = await getCommunity(database, actor.communityId);
  const newUnits = units.filter((unit) => unit.isNew);
  const matchedUnits = units.flatMap(({ existing, duesCents }) =>
    existing ? { unitId: existing.unitId, duesCents } : [],
  );
  const unitIds = matchedUnits.map((unit) => unit.unitId);
  const dueDates: CalendarDate[] = [];
  let totalCents = 0;
  for (const dueDate of listDueDates(community, asOfDate, actor.today)) {
    const period = getBillingPeriod(community, dueDate);
    const postedDues = await listDuesInPeriod(database, unitIds, period);
    const billedUnitIds = new Set(postedDues.map((dues) => dues.unitId));
    const unbilledUnits = matchedUnits.filter(({ unitId }) => !billedUnitIds.has(unitId));
    const pastDues = await listHistoricalDues(database, actor.communityId, unbilledUnits, period.periodStart);
    const periodCents = sumBy([...newUnits, ...pastDues], (unit) => unit.duesCents);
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
  units: SavedUnit[],
  asOfDate: CalendarDate,
): Promise<number> {
  const community = await getCommunity(transaction, actor.communityId);
  let totalCents = 0;
  for (const dueDate of listDueDates(community, asOfDate, actor.today)) {
    const run = { community, ownerships: units, dueDate, notifiesOwners: false };
    const charges = await postDuesRun(transaction, actor, run);
    totalCents += sumBy(charges, (charge) => charge.amountCents);
  }
  return totalCents;
}
