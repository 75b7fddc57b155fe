import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from '../../../db/connection';
import { isCurrentOwnership, isMatchable, lockOwnerships } from '../communities';
import type { JoinAttempt } from './join-attempt';
import { selectWasRemoved } from './removals';

/** A condition on an open `ownerships` row. A unit that was never sold has no other ownership to check. */
const hasUnitHistory = sql<boolean>`(
  ownerships.has_deleted_resident
  or exists (select from ownerships as sold where sold.unit_id = ownerships.unit_id and sold.closed_on is not null)
  or exists (select from residents where ownership_id = ownerships.id)
  or exists (select from ledger_entries where ownership_id = ownerships.id)
  or exists (select from requests where ownership_id = ownerships.id)
  or exists (select from violations where ownership_id = ownerships.id)
)`;

/** Joining an unused unit makes the user its owner, which would open minutes and finances to a tenant. */
function selectIsListedAsTenant({ communityId, user }: JoinAttempt): RawBuilder<boolean> {
  return sql`exists (
    select from residents left join memberships on memberships.id = residents.membership_id
    where residents.community_id = ${communityId} and residents.resident_type = 'tenant'
      and (residents.email = ${user.email} or memberships.user_id = ${user.id})
  )`;
}

async function listOwnershipIdsByEmail(
  transaction: Transaction,
  { communityId, user }: JoinAttempt,
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('residents')
    .innerJoin('ownerships', 'ownerships.id', 'residents.ownershipId')
    .select('ownershipId')
    .distinct()
    .where('residents.communityId', '=', communityId)
    .where('email', '=', user.email)
    .where(isMatchable)
    .where(isCurrentOwnership)
    .execute();
  return rows.map((row) => row.ownershipId);
}

/** Returns the ownerships that `attempt` links without approval. It is empty when the board must decide. */
export async function listEligibleOwnershipIds(
  transaction: Transaction,
  attempt: JoinAttempt,
): Promise<string[]> {
  const { communityId, user, ownershipId } = attempt;
  const matchingIds = user.isEmailVerified ? await listOwnershipIdsByEmail(transaction, attempt) : [];
  await lockOwnerships(transaction, [ownershipId, ...matchingIds]);
  const { wasRemoved, hasHistory, isListedAsTenant } = await transaction
    .selectFrom('ownerships')
    .select([selectWasRemoved(communityId, user.id).as('wasRemoved'), hasUnitHistory.as('hasHistory')])
    .select(selectIsListedAsTenant(attempt).as('isListedAsTenant'))
    .where('id', '=', ownershipId)
    .executeTakeFirstOrThrow();
  if (wasRemoved) {
    return [];
  }
  if (matchingIds.includes(ownershipId)) {
    return matchingIds;
  }
  return hasHistory || isListedAsTenant ? [] : [ownershipId];
}

/** True when the roster lists the user's unverified address for the unit, so that verifying it ends the wait. */
export async function canJoinByVerifying(transaction: Transaction, attempt: JoinAttempt): Promise<boolean> {
  const matchingIds = attempt.user.isEmailVerified ? [] : await listOwnershipIdsByEmail(transaction, attempt);
  return matchingIds.includes(attempt.ownershipId);
}
