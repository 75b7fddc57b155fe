// The caller of each function in this file holds the community lock.

import type { CalendarDate } from '@hoa/contract';
import { groupBy, sortBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Actor } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { insertRows } from '../../../db/insert-rows';
import { planDuesChanges, updateUnitDues, type UnitDuesChange } from '../../people/communities';
import { isScheduledChange } from './queries';

interface NewDuesChange {
  id: string;
  firstMonth: CalendarDate;
  note: string;
  units: { unitId: string; duesCents: number }[];
}

export async function insertDuesChange(
  transaction: Transaction,
  { communityId, userId, now }: Actor,
  { id, firstMonth, note, units }: NewDuesChange,
): Promise<void> {
  await transaction
    .insertInto('duesChanges')
    .values({ id, communityId, firstMonth, note, createdBy: userId, createdAt: now })
    .execute();
  const rows = units.map(({ unitId, duesCents }) => ({
    duesChangeId: id,
    communityId,
    unitId,
    newDuesCents: duesCents,
  }));
  await insertRows(transaction, 'duesChangeUnits', rows);
}

export async function markDuesChangeCanceled(
  transaction: Transaction,
  id: string,
  cancelReason: string,
): Promise<void> {
  await transaction
    .updateTable('duesChanges')
    .set({ status: 'canceled', cancelReason })
    .where('id', '=', id)
    .execute();
}

/** Stores each unit's present dues with the newest of `changeIds` that has the unit, and returns those changes. */
async function storePreviousDues(transaction: Transaction, changeIds: string[]): Promise<UnitDuesChange[]> {
  const { rows } = await sql<UnitDuesChange>`
    with newest_changes as (
      select distinct on (unit_id) unit_id, dues_change_id
      from dues_change_units join dues_changes on dues_changes.id = dues_change_id
      where ${isAnyOf('duesChangeId', changeIds)}
      order by unit_id, sequence_number desc
    ), unit_changes as (
      update dues_change_units set previous_dues_cents = units.dues_cents
      from units
      where units.id = unit_id and (unit_id, dues_change_id) in (table newest_changes)
      returning unit_id, label as unit_label, units.dues_cents, new_dues_cents
    )
    select * from unit_changes order by unit_label
  `.execute(transaction);
  return rows;
}

/** Makes the changes that have begun by `periodStart` the dues of their units. */
export async function applyDuesChanges(
  transaction: Transaction,
  actor: Actor,
  periodStart: CalendarDate,
): Promise<void> {
  const changes = await transaction
    .updateTable('duesChanges')
    .set({ status: 'applied' })
    .where('communityId', '=', actor.communityId)
    .where(isScheduledChange)
    .where('firstMonth', '<=', periodStart)
    .returning(['id', 'firstMonth'])
    .execute();
  const changesByMonth = groupBy(sortBy(changes, ['firstMonth']), (change) => change.firstMonth);
  for (const monthChanges of Object.values(changesByMonth)) {
    const changeIds = monthChanges.map((change) => change.id);
    await updateUnitDues(transaction, actor, await storePreviousDues(transaction, changeIds));
  }
}

/** Replaces every scheduled amount with its result of `convertCents`. Throws when one exceeds the amount limit. */
export async function convertScheduledDues(
  transaction: Transaction,
  communityId: string,
  convertCents: (duesCents: number) => number,
): Promise<void> {
  const rows = await transaction
    .selectFrom('duesChanges')
    .innerJoin('duesChangeUnits', 'duesChangeId', 'duesChanges.id')
    .innerJoin('units', 'units.id', 'unitId')
    .select(['duesChangeId', 'unitId', 'label as unitLabel', 'newDuesCents as duesCents'])
    .where('duesChanges.communityId', '=', communityId)
    .where(isScheduledChange)
    .execute();
  await sql`
    update dues_change_units set new_dues_cents = converted.dues_cents
    from unnest(
      ${rows.map((row) => row.duesChangeId)}::uuid[],
      ${rows.map((row) => row.unitId)}::uuid[],
      ${planDuesChanges(rows, convertCents).map((change) => change.newDuesCents)}::integer[]
    ) as converted (change_id, unit_id, dues_cents)
    where dues_change_id = converted.change_id and dues_change_units.unit_id = converted.unit_id
  `.execute(transaction);
}
