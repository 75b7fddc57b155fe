import {
  formatCents,
  formatShare,
  formatUnitName,
  LIMITS,
  type Community,
  type DuesGroup,
} from '@hoa/contract';
import { sql } from 'kysely';
import type { Actor } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { ConflictError } from '../../../errors';
import { recordAuditEvents } from '../../platform/audit-log';
import type { Ownership } from './ownerships';

export type BillingTerms = Pick<
  Community,
  'dueDay' | 'billingPeriodMonths' | 'nextDueDate' | 'lateFeeCents' | 'gracePeriodDays'
>;

type UnitDues = Pick<Ownership, 'unitId' | 'unitLabel' | 'duesCents'>;

export interface UnitDuesChange extends UnitDues {
  newDuesCents: number;
}

interface UnitShareChange extends Pick<Ownership, 'unitId' | 'unitLabel'> {
  assessmentShare: string | null;
  newShare: string | null;
}

/** Without `unitIds`, counts every unit that is not archived. */
export function listDuesGroups(
  database: Database,
  communityId: string,
  unitIds?: string[],
): Promise<DuesGroup[]> {
  const query = database
    .selectFrom('units')
    .select(({ fn }) => ['duesCents', fn.countAll<number>().as('unitCount')])
    .where('communityId', '=', communityId)
    .where('archivedOn', 'is', null)
    .groupBy('duesCents')
    .orderBy('unitCount', 'desc')
    .orderBy('duesCents', 'desc');
  return (unitIds === undefined ? query : query.where(isAnyOf('id', unitIds))).execute();
}

/** Includes archived units, whose dues must still fit the billing period when they are restored. */
export function listUnitDues(database: Database, communityId: string): Promise<UnitDues[]> {
  return database
    .selectFrom('units')
    .select(['id as unitId', 'label as unitLabel', 'duesCents'])
    .where('communityId', '=', communityId)
    .orderBy('label')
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

export function assertDuesWithinLimit(changes: UnitDuesChange[]): void {
  const unitOverLimit = changes.find((change) => change.newDuesCents > LIMITS.amountCents);
  if (unitOverLimit !== undefined) {
    throw new ConflictError(
      'dues_exceed_limit',
      `The dues of ${formatUnitName(unitOverLimit.unitLabel)} would be over the limit of ${formatCents(LIMITS.amountCents)}.`,
    );
  }
}

/** Throws when a result of `getNewDuesCents` exceeds the amount limit. */
export function planDuesChanges(
  units: UnitDues[],
  getNewDuesCents: (duesCents: number) => number,
): UnitDuesChange[] {
  const changes = units.map(({ unitId, unitLabel, duesCents }) => ({
    unitId,
    unitLabel,
    duesCents,
    newDuesCents: getNewDuesCents(duesCents),
  }));
  assertDuesWithinLimit(changes);
  return changes;
}

export function describeDuesChange({
  unitLabel,
  duesCents,
  newDuesCents,
}: Omit<UnitDuesChange, 'unitId'>): string {
  return `Changed the dues of ${formatUnitName(unitLabel)} from ${formatCents(duesCents)} to ${formatCents(newDuesCents)}`;
}

/** Saves `changes`, and records an audit event for each new amount. The caller must hold the community lock. */
export async function updateUnitDues(
  transaction: Transaction,
  actor: Actor,
  changes: UnitDuesChange[],
): Promise<void> {
  const changedUnits = changes.filter((unit) => unit.newDuesCents !== unit.duesCents);
  const unitIds = changedUnits.map((unit) => unit.unitId);
  const amountsCents = changedUnits.map((unit) => unit.newDuesCents);
  await sql`
    update units set dues_cents = changes.dues_cents
    from unnest(${unitIds}::uuid[], ${amountsCents}::integer[]) as changes (unit_id, dues_cents)
    where units.id = changes.unit_id
  `.execute(transaction);
  await recordAuditEvents(
    transaction,
    actor,
    'money',
    changedUnits.map((unit) => ({
      summary: describeDuesChange(unit),
      record: { type: 'unit', id: unit.unitId },
    })),
  );
}

function describeShareChange({ unitLabel, assessmentShare, newShare }: UnitShareChange): string {
  const [previousText, newText] = [assessmentShare, newShare].map((share) =>
    share === null ? 'none' : formatShare(share),
  );
  return `Changed the share of ${formatUnitName(unitLabel)} from ${previousText} to ${newText}`;
}

/** Saves `changes`, and records an audit event for each new share. The caller must hold the community lock. */
export async function updateUnitShares(
  transaction: Transaction,
  actor: Actor,
  changes: UnitShareChange[],
): Promise<void> {
  const changedUnits = changes.filter((unit) => unit.newShare !== unit.assessmentShare);
  const unitIds = changedUnits.map((unit) => unit.unitId);
  const shares = changedUnits.map((unit) => unit.newShare);
  await sql`
    update units set assessment_share = changes.share
    from unnest(${unitIds}::uuid[], ${shares}::numeric[]) as changes (unit_id, share)
    where units.id = changes.unit_id
  `.execute(transaction);
  await recordAuditEvents(
    transaction,
    actor,
    'money',
    changedUnits.map((unit) => ({
      summary: describeShareChange(unit),
      record: { type: 'unit', id: unit.unitId },
    })),
  );
}
