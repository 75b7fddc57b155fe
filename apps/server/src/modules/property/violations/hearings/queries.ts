import { getStateLimits, normalizeText, type PanelCandidate } from '@hoa/contract';
import { differenceBy, uniqBy } from 'es-toolkit';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../../../db/connection';
import type { Hearings } from '../../../../db/schema';
import { NotFoundError } from '../../../../errors';
import { isCurrentOwnership, selectActiveMembers } from '../../../people/communities';
import type { ViolationRecord } from '../record';

export function getHearingRow(
  database: Database,
  communityId: string,
  hearingId: string,
): Promise<Selectable<Hearings>> {
  return database
    .selectFrom('hearings')
    .selectAll()
    .where((builder) => builder.and({ communityId, id: hearingId }))
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

function getNameKey({ name }: { name: string }): string {
  return normalizeText(name);
}

/**
 * Returns who may hear `violation`: the board unless the state excludes it, and then the other owners.
 * Nobody from the unit may, unless they are the whole board. One person can have several rows, so names are compared.
 */
export async function listPanelCandidates(
  database: Database,
  { communityId, ownershipId, ownerNames, limitSettings }: ViolationRecord,
): Promise<PanelCandidate[]> {
  const isFromUnit = sql<boolean>`exists (
    select from residents as own where own.membership_id = memberships.id and own.ownership_id = ${ownershipId}
  )`;
  const boardMembers = await selectActiveMembers(database, communityId)
    .select(isFromUnit.as('isFromUnit'))
    .where('role', '=', 'board')
    .orderBy('users.name')
    .execute();
  const owners = await database
    .selectFrom('residents')
    .innerJoin('ownerships', 'ownerships.id', 'residents.ownershipId')
    .leftJoin('memberships', 'memberships.id', 'residents.membershipId')
    .select('residents.name')
    .where('residents.communityId', '=', communityId)
    .where('residentType', '=', 'owner')
    .where(isCurrentOwnership)
    .where(sql<boolean>`role is distinct from 'board' and not ${isFromUnit}`)
    .orderBy('residents.name')
    .execute();

  const otherBoardMembers = boardMembers.filter((member) => !member.isFromUnit);
  const eligibleBoardMembers = otherBoardMembers.length > 0 ? otherBoardMembers : boardMembers;
  const isBoardExcluded = getStateLimits(limitSettings).hearing?.panelSize !== undefined;
  const otherOwners = differenceBy(
    owners,
    [...boardMembers, ...ownerNames.map((name) => ({ name }))],
    getNameKey,
  );
  const candidates = [
    ...(isBoardExcluded ? [] : eligibleBoardMembers).map(({ name }) => ({ name, isOnBoard: true })),
    ...otherOwners.map(({ name }) => ({ name, isOnBoard: false })),
  ];
  return uniqBy(candidates, getNameKey);
}
