import { formatCents, formatUnitName, LIMITS, type Community, type DuesGroup } from '@hoa/contract';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../db/connection';
import { ConflictError } from '../../errors';
import type { Ownership } from './ownerships';

export type BillingTerms = Pick<
  Community,
  'dueDay' | 'billingPeriodMonths' | 'nextDueDate' | 'lateFeeCents' | 'gracePeriodDays'
>;

export function listDuesGroups(database: Database, communityId: string): Promise<DuesGroup[]> {
  return database
    .selectFrom('units')
    .select(({ fn }) => ['duesCents', fn.countAll<number>().as('unitCount')])
    .where('communityId', '=', communityId)
    .groupBy('duesCents')
    .orderBy('unitCount', 'desc')
    .orderBy('duesCents', 'desc')
    .execute();
}

/** The caller must hold the community lock. */
export async function setBillingTerms(
  transaction: Transaction,
  communityId: string,
  terms: BillingTerms,
): Promise<void> {
  await transaction.updateTable('communities').set(terms).where('id', '=', communityId).execute();
}

/** Replaces the dues of each of `units` with the result of `getNewDuesCents`. The caller must hold the community lock. */
export async function recalculateUnitDues(
  transaction: Transaction,
  units: Pick<Ownership, 'unitId' | 'unitLabel' | 'duesCents'>[],
  getNewDuesCents: (duesCents: number) => number,
): Promise<void> {
  const unitOverLimit = units.find((unit) => getNewDuesCents(unit.duesCents) > LIMITS.amountCents);
  if (unitOverLimit !== undefined) {
    throw new ConflictError(
      'dues_exceed_limit',
      `The dues of ${formatUnitName(unitOverLimit.unitLabel)} would be over the limit of ${formatCents(LIMITS.amountCents)}.`,
    );
  }
  const unitIds = units.map((unit) => unit.unitId);
  const amountsCents = units.map((unit) => getNewDuesCents(unit.duesCents));
  await sql`
    update units set dues_cents = changes.dues_cents
    from unnest(${unitIds}::uuid[], ${amountsCents}::integer[]) as changes (unit_id, dues_cents)
    where units.id = changes.unit_id
  `.execute(transaction);
}
