import {
  formatUnitName,
  getStateVotingRules,
  type VoterOwners,
  type VoteWeighting,
  type VotingRules,
} from '@hoa/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { ConflictError } from '../../../errors';
import { isCurrentOwnership } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { selectMailingAddress } from '../../platform/letters';

/** What a roll would have for one unit if it were made now. */
export interface RosterEntry {
  unitId: string;
  unitLabel: string;
  ownershipId: string;
  owners: VoterOwners;
  mailingAddress: string | null;
  /** A decimal. Null when votes are weighted by share and the unit has none. */
  weight: string | null;
}

/** The owners of the ownership in `ownershipIdColumn`. A resident who was removed gets no e-mail. */
export function selectRosterOwners(ownershipIdColumn: string): RawBuilder<VoterOwners> {
  return sql`(
    select coalesce(jsonb_agg(jsonb_build_object(
      'name', residents.name,
      'email', case when residents.removed_at is null then coalesce(residents.email, users.email) end,
      'userId', users.id
    ) order by residents.sequence_number), '[]')
    from residents
    left join memberships on memberships.id = residents.membership_id
    left join users on users.id = memberships.user_id
    where residents.ownership_id = ${sql.ref(ownershipIdColumn)} and residents.resident_type = 'owner'
  )`;
}

/** Lists every current ownership, or only that of `unitId`. */
export function listRosterEntries(
  database: Database,
  {
    communityId,
    voteWeighting,
    unitId,
  }: { communityId: string; voteWeighting: VoteWeighting; unitId?: string },
): Promise<RosterEntry[]> {
  const weight = voteWeighting === 'share' ? sql`units.assessment_share` : sql`1`;
  return database
    .selectFrom('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .select(['unitId', 'label as unitLabel', 'ownerships.id as ownershipId'])
    .select([selectRosterOwners('ownerships.id').as('owners'), selectMailingAddress().as('mailingAddress')])
    .select(sql<string | null>`${weight}::text`.as('weight'))
    .where((builder) => builder.and({ 'units.communityId': communityId, unitId }))
    .where(isCurrentOwnership)
    .orderBy('label')
    .execute();
}

/** Returns why `entries` cannot be a roll, or null when they can. */
export function findRosterProblem(entries: Pick<RosterEntry, 'unitLabel' | 'weight'>[]): string | null {
  const unweightedEntry = entries.find(({ weight }) => weight === null);
  if (entries.length === 0) {
    return 'There are no homes yet. Add them first.';
  }
  if (unweightedEntry !== undefined) {
    return `${formatUnitName(unweightedEntry.unitLabel)} has no share. To count votes by share, enter every home's share first.`;
  }
  return entries.every(({ weight }) => Number(weight) === 0)
    ? "Every home's share is 0. Enter the shares first."
    : null;
}

export function assertValidRoster(entries: Pick<RosterEntry, 'unitLabel' | 'weight'>[]): void {
  const problem = findRosterProblem(entries);
  if (problem !== null) {
    throw new ConflictError('roster_incomplete', problem);
  }
}

export async function getVotingRules(database: Database, communityId: string): Promise<VotingRules> {
  const { confirmedId, ...jurisdiction } = await database
    .selectFrom('communities')
    .leftJoin('tenantConfirmations', 'tenantConfirmations.communityId', 'communities.id')
    .select(['stateCode', 'associationType', 'tenantConfirmations.communityId as confirmedId'])
    .where('id', '=', communityId)
    .executeTakeFirstOrThrow();
  return { ...getStateVotingRules(jurisdiction), isTenantListConfirmed: confirmedId !== null };
}

/** A legacy roster lists its tenants as owners, so a roll made before the board's review would send them ballots. */
export async function assertTenantsIdentified(database: Database, communityId: string): Promise<void> {
  const { hasLegacyRoster } = await database
    .selectFrom('communities')
    .select('hasLegacyRoster')
    .where('id', '=', communityId)
    .executeTakeFirstOrThrow();
  if (hasLegacyRoster && !(await getVotingRules(database, communityId)).isTenantListConfirmed) {
    throw new ConflictError(
      'tenants_unconfirmed',
      'First confirm who is a tenant, so that only owners get a ballot.',
    );
  }
}

export function confirmTenants(database: Database, member: Member): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const confirmation = await transaction
      .insertInto('tenantConfirmations')
      .values({ communityId: member.communityId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('communityId')
      .executeTakeFirst();
    if (confirmation !== undefined) {
      await recordAuditEvent(transaction, member, 'votes', 'Confirmed who is an owner and who is a tenant', {
        type: 'members',
      });
    }
  });
}
