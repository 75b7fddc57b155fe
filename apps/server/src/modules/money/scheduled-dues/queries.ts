import {
  listDuesSteps,
  type CalendarDate,
  type DuesStep,
  type ScheduledDuesChange,
  type UnitDuesAmounts,
} from '@hoa/contract';
import { groupBy } from 'es-toolkit';
import { sql, type Expression, type NotNull, type RawBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { Ownership } from '../../people/communities';

export interface UnitWithDues
  extends UnitDuesAmounts, Pick<Ownership, 'unitId' | 'unitLabel' | 'ownershipId' | 'archivedOn'> {}

/** A condition on a `dues_changes` row. */
export const isScheduledChange = sql<SqlBool>`dues_changes.status = 'scheduled'`;

/** The scheduled changes of the joined `units` row. */
const changesOfUnit = sql`
  dues_change_units as unit_changes join dues_changes as changes on changes.id = unit_changes.dues_change_id
  where unit_changes.unit_id = units.id and changes.status = 'scheduled'
`;

/** The `scheduledChanges` of the joined `units` row. */
export function selectScheduledChanges(): RawBuilder<ScheduledDuesChange[]> {
  return sql`(
    select coalesce(json_agg(
      json_build_object('firstMonth', changes.first_month, 'duesCents', unit_changes.new_dues_cents)
      order by changes.first_month, changes.sequence_number
    ), '[]')
    from ${changesOfUnit}
  )`;
}

/** `getPeriodDuesCents` for the joined `units` row. */
export function selectPeriodDuesCents(periodStart: Expression<unknown>): RawBuilder<number> {
  return sql`coalesce((
    select unit_changes.new_dues_cents from ${changesOfUnit} and changes.first_month <= ${periodStart}
    order by changes.first_month desc, changes.sequence_number desc limit 1
  ), units.dues_cents)`;
}

/** Returns each of `unitIds` with its open ownership, by label. */
export function listUnitDuesAmounts(
  database: Database,
  communityId: string,
  unitIds: string[],
): Promise<UnitWithDues[]> {
  return database
    .selectFrom('units')
    .innerJoin('ownerships', 'ownerships.unitId', 'units.id')
    .select(['unitId', 'label as unitLabel', 'ownerships.id as ownershipId', 'archivedOn', 'duesCents'])
    .select(selectScheduledChanges().as('scheduledChanges'))
    .where('units.communityId', '=', communityId)
    .where(isAnyOf('units.id', unitIds))
    .where('closedOn', 'is', null)
    .orderBy('label')
    .execute();
}

export async function listUnitDuesSteps(database: Database, unitId: string): Promise<DuesStep[]> {
  const unit = await database
    .selectFrom('units')
    .innerJoin('communities', 'communities.id', 'units.communityId')
    .select(['duesCents', 'nextDueDate', 'dueDay', 'billingPeriodMonths'])
    .select(selectScheduledChanges().as('scheduledChanges'))
    .where('units.id', '=', unitId)
    .executeTakeFirstOrThrow();
  return listDuesSteps(unit, unit);
}

/**
 * Returns `units` with the dues for a period that began on `periodStart`, before changes that were applied since.
 * Dues that the board corrected after such a change stay as corrected.
 */
export async function listHistoricalDues<Unit extends { unitId: string; duesCents: number }>(
  database: Database,
  communityId: string,
  units: Unit[],
  periodStart: CalendarDate,
): Promise<Unit[]> {
  const laterChanges = await database
    .selectFrom('duesChanges')
    .innerJoin('duesChangeUnits', 'duesChangeId', 'duesChanges.id')
    .select(['unitId', 'newDuesCents', 'previousDuesCents'])
    .where('duesChanges.communityId', '=', communityId)
    .where('status', '=', 'applied')
    .where('firstMonth', '>', periodStart)
    .where('previousDuesCents', 'is not', null)
    .$narrowType<{ previousDuesCents: NotNull }>()
    .orderBy('firstMonth', 'desc')
    .execute();
  const changesByUnit = groupBy(laterChanges, (change) => change.unitId);
  return units.map((unit) => ({
    ...unit,
    duesCents: (changesByUnit[unit.unitId] ?? []).reduce(
      (duesCents, change) => (duesCents === change.newDuesCents ? change.previousDuesCents : duesCents),
      unit.duesCents,
    ),
  }));
}
