import { randomUUID } from 'node:crypto';
import {
  formatCount,
  formatUnitName,
  LIMITS,
  UNIT_LIMIT_MESSAGE,
  type CalendarDate,
  type EndpointRequest,
  type endpoints,
} from '@hoa/contract';
import { sql } from 'kysely';
import type { Actor, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isAnyOf } from '../../../db/expressions';
import { createIdConflictError, isRepeatedCreate } from '../../../db/idempotency';
import { insertRows } from '../../../db/insert-rows';
import { ConflictError, NotFoundError } from '../../../errors';
import { recordAuditEvent } from '../../platform/audit-log';
import { describeDuesChange, updateUnitShares } from './billing-settings';
import { lockCommunity } from './communities';
import type { Ownership } from './ownerships';

type NewUnit = EndpointRequest<typeof endpoints.createUnit>;
type UnitKey = Pick<Ownership, 'unitId' | 'ownershipId'>;

/** Throws when one of `labels` repeats another or the label of an existing unit, after normalization. */
async function assertLabelsAvailable(
  transaction: Transaction,
  communityId: string,
  labels: string[],
  ignoredUnitId: string | null,
): Promise<void> {
  const { rows } = await sql<{ label: string; isArchived: boolean }>`
    select min(candidate.label) as label, count(units.archived_on) > 0 as is_archived
    from unnest(${labels}::text[]) as candidate (label)
    left join units on units.community_id = ${communityId}
      and units.normalized_label = normalize_text(candidate.label)
      and units.id is distinct from ${ignoredUnitId}
    group by normalize_text(candidate.label)
    having count(*) > 1 or count(units.id) > 0
    limit 1
  `.execute(transaction);
  const [duplicate] = rows;
  if (duplicate !== undefined) {
    const state = duplicate.isArchived
      ? 'archived. Restore or rename it under Money, below your other units'
      : 'already on the list';
    throw new ConflictError('label_in_use', `${formatUnitName(duplicate.label)} is ${state}.`, 'label');
  }
}

async function assertIdsAvailable(transaction: Transaction, units: NewUnit[]): Promise<void> {
  const ids = units.flatMap((unit) => unit.id ?? []);
  const existingUnits = await transaction
    .selectFrom('units')
    .select('id')
    .where(isAnyOf('id', ids))
    .execute();
  if (existingUnits.length > 0 || new Set(ids).size < ids.length) {
    throw createIdConflictError();
  }
}

/** Inserts `units`, each with an open ownership, and returns them with both ids. */
export async function insertUnits<Unit extends NewUnit>(
  transaction: Transaction,
  actor: Actor,
  units: Unit[],
): Promise<(Unit & { unitId: string; ownershipId: string })[]> {
  const { communityId, today } = actor;
  await lockCommunity(transaction, communityId);
  const { unitCount } = await transaction
    .selectFrom('units')
    .select(({ fn }) => fn.countAll<number>().as('unitCount'))
    .where('communityId', '=', communityId)
    .executeTakeFirstOrThrow();
  if (unitCount + units.length > LIMITS.unitCount) {
    throw new ConflictError('too_many_units', UNIT_LIMIT_MESSAGE);
  }
  const labels = units.map((unit) => unit.label);
  await assertLabelsAvailable(transaction, communityId, labels, null);

  const newUnits = units.map((unit) => ({
    ...unit,
    unitId: unit.id ?? randomUUID(),
    ownershipId: randomUUID(),
  }));
  const unitRows = newUnits.map(({ unitId, label, streetAddress, duesCents, assessmentShare }) => ({
    id: unitId,
    communityId,
    label,
    streetAddress,
    duesCents,
    assessmentShare,
    addedOn: today,
    createdBy: actor.userId,
  }));
  const ownershipRows = newUnits.map(({ unitId, ownershipId }) => ({
    id: ownershipId,
    communityId,
    unitId,
    openedOn: today,
  }));
  await insertRows(transaction, 'units', unitRows);
  await insertRows(transaction, 'ownerships', ownershipRows);
  return newUnits;
}

export function createUnits(database: Database, member: Member, units: NewUnit[]): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    // The batch is atomic, so its first id identifies a repeat of the whole.
    const [firstUnit] = units;
    if (firstUnit === undefined || (await isRepeatedCreate(transaction, member, 'units', firstUnit.id))) {
      return;
    }
    await assertIdsAvailable(transaction, units);
    const newUnits = await insertUnits(transaction, member, units);
    const onlyUnit = newUnits.length === 1 ? newUnits[0] : undefined;
    const description = onlyUnit ? formatUnitName(onlyUnit.label) : formatCount(units.length, 'unit');
    await recordAuditEvent(
      transaction,
      member,
      'settings',
      `Added ${description}`,
      onlyUnit && { type: 'unit', id: onlyUnit.unitId },
    );
  });
}

export async function updateUnitFields(
  transaction: Transaction,
  member: Member,
  unitId: string,
  { baseRevision, ...changes }: EndpointRequest<typeof endpoints.updateUnit>,
): Promise<void> {
  await lockCommunity(transaction, member.communityId);
  const previous = await transaction
    .selectFrom('units')
    .select(['label', 'formerLabels', 'duesCents', 'streetAddress', 'assessmentShare'])
    .where('communityId', '=', member.communityId)
    .where('id', '=', unitId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
  await assertNoEditConflict(transaction, 'units', { id: unitId, baseRevision, changes });
  const { label = previous.label, duesCents = previous.duesCents, streetAddress } = changes;
  if (label !== previous.label) {
    await assertLabelsAvailable(transaction, member.communityId, [label], unitId);
  }
  const formerLabels = [...previous.formerLabels, previous.label].filter((text) => text !== label);
  await transaction
    .updateTable('units')
    .set({ label, formerLabels, duesCents, streetAddress })
    .where('id', '=', unitId)
    .execute();

  if (label !== previous.label) {
    await recordAuditEvent(
      transaction,
      member,
      'settings',
      `Renamed ${formatUnitName(previous.label)} to ${label}`,
      { type: 'unit', id: unitId },
    );
  }
  if (streetAddress !== undefined && streetAddress !== previous.streetAddress) {
    await recordAuditEvent(
      transaction,
      member,
      'settings',
      `Changed the address of ${formatUnitName(label)}`,
      { type: 'unit', id: unitId },
    );
  }
  if (duesCents !== previous.duesCents) {
    const summary = describeDuesChange({ ...previous, unitLabel: label, newDuesCents: duesCents });
    await recordAuditEvent(transaction, member, 'money', summary, { type: 'unit', id: unitId });
  }
  if (changes.assessmentShare !== undefined) {
    const shareChange = { ...previous, unitId, unitLabel: label, newShare: changes.assessmentShare };
    await updateUnitShares(transaction, member, [shareChange]);
  }
}

/**
 * Call it before the unit's members are unlinked, since it stores their links. The caller must hold the locks of the
 * community and of each of the unit's ownerships.
 */
export async function markUnitArchived(
  transaction: Transaction,
  unitId: string,
  archiving: { archivedOn: CalendarDate; archiveReason: string },
): Promise<void> {
  await transaction.updateTable('units').set(archiving).where('id', '=', unitId).execute();
}

export async function markUnitRestored(
  transaction: Transaction,
  { unitId, ownershipId }: UnitKey,
): Promise<void> {
  await transaction
    .updateTable('units')
    .set({ archivedOn: null, archiveReason: '' })
    .where('id', '=', unitId)
    .execute();
  await transaction
    .updateTable('residents')
    .set({ formerMembershipId: null })
    .where('ownershipId', '=', ownershipId)
    .execute();
}

/** Deletes the unit with its roster. Any other record of the unit makes it fail with a foreign key violation. */
export async function deleteUnit(transaction: Transaction, { unitId, ownershipId }: UnitKey): Promise<void> {
  await transaction.deleteFrom('residents').where('ownershipId', '=', ownershipId).execute();
  await transaction.deleteFrom('ownerships').where('id', '=', ownershipId).execute();
  await transaction.deleteFrom('units').where('id', '=', unitId).execute();
}
