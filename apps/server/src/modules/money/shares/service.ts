import {
  endpoints,
  formatCount,
  formatUnitName,
  type EndpointRequest,
  type ShareList,
  type ShareSummary,
} from '@hoa/contract';
import { sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { createEditConflictError } from '../../../db/edit-conflicts';
import { isAnyOf } from '../../../db/expressions';
import { NotFoundError, ValidationError } from '../../../errors';
import { lockCommunity, selectOwnerNames, updateUnitShares } from '../../people/communities';

type UnitShare = Pick<ShareList['units'][number], 'unitLabel' | 'assessmentShare'>;

export async function getShares(
  database: Database,
  communityId: string,
  unitIds?: string[],
): Promise<ShareList> {
  const units = await database
    .selectFrom('units')
    .innerJoin('ownerships', 'ownerships.unitId', 'units.id')
    .select(['unitId', 'label as unitLabel', 'duesCents', 'assessmentShare', 'revision'])
    .select(selectOwnerNames('ownerships.id').as('ownerNames'))
    .where('units.communityId', '=', communityId)
    .where('archivedOn', 'is', null)
    .where('closedOn', 'is', null)
    .$if(unitIds !== undefined, (query) => query.where(isAnyOf('units.id', unitIds ?? [])))
    .orderBy('label')
    .execute();
  return { units, revision: sumBy(units, (unit) => unit.revision) };
}

/** Leaves out archived units and `excludedUnitId`. */
export function getShareSummary(
  database: Database,
  communityId: string,
  excludedUnitId: string | null = null,
): Promise<ShareSummary> {
  return database
    .selectFrom('units')
    .select(({ fn }) => [
      sql<number>`coalesce(sum(assessment_share), 0)::float8`.as('total'),
      fn.countAll<number>().as('unitCount'),
      fn.countAll<number>().filterWhere('assessmentShare', 'is', null).as('missingCount'),
    ])
    .where('communityId', '=', communityId)
    .where('archivedOn', 'is', null)
    .where('id', 'is distinct from', excludedUnitId)
    .executeTakeFirstOrThrow();
}

/** Throws an error for the field `allocationMethod` unless `splitAmongUnits` can split by the shares of `units`. */
export function assertSharesUsable(units: UnitShare[]): void {
  const [firstUnit, ...otherUnits] = units.filter((unit) => unit.assessmentShare === null);
  if (firstUnit !== undefined) {
    const unitName = formatUnitName(firstUnit.unitLabel);
    const subject =
      otherUnits.length === 0
        ? `${unitName} has`
        : `${unitName} and ${formatCount(otherUnits.length, 'other')} have`;
    throw new ValidationError({
      allocationMethod: `${subject} no share. Enter one for every unit, or 0 for a unit that pays nothing.`,
    });
  }
  if (units.every((unit) => Number(unit.assessmentShare) === 0)) {
    throw new ValidationError({ allocationMethod: 'Every share is 0. Give at least one unit a share.' });
  }
}

export function updateShares(
  database: Database,
  member: Member,
  { units, baseRevision }: EndpointRequest<typeof endpoints.updateShares>,
): Promise<void> {
  const sharesByUnit = new Map(units.map((unit) => [unit.unitId, unit.assessmentShare]));
  return database.transaction().execute(async (transaction) => {
    await lockCommunity(transaction, member.communityId);
    const previous = await getShares(transaction, member.communityId);
    const listedUnits = previous.units.filter((unit) => sharesByUnit.has(unit.unitId));
    if (listedUnits.length < sharesByUnit.size) {
      throw new NotFoundError();
    }
    const changes = listedUnits
      .map((unit) => ({ ...unit, newShare: sharesByUnit.get(unit.unitId) ?? null }))
      .filter((unit) => unit.newShare !== unit.assessmentShare);
    if (changes.length > 0 && baseRevision !== undefined && baseRevision !== previous.revision) {
      throw createEditConflictError();
    }
    await updateUnitShares(transaction, member, changes);
  });
}
