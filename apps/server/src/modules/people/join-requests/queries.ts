import type { JoinRequest, Page, PageRequest } from '@hoa/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database, Transaction } from '../../../db/connection';
import { listPage, sequenceNumberKey } from '../../../db/pagination';
import type { DB, JoinOutcome } from '../../../db/schema';
import { NotFoundError } from '../../../errors';
import { deactivateMembership, selectOwnerNames, selectResidents } from '../communities';
import { recordJoinOutcomes } from './outcomes';
import { selectWasRemoved } from './removals';

interface JoinRequestKey {
  id: string;
  communityId: string;
  userId: string;
  unitId: string;
}

export function selectJoinRequestKeys(
  database: Database,
): SelectQueryBuilder<DB, 'joinRequests' | 'memberships', JoinRequestKey> {
  return database
    .selectFrom('joinRequests')
    .innerJoin('memberships', 'memberships.id', 'joinRequests.membershipId')
    .select(['joinRequests.id', 'joinRequests.communityId', 'userId', 'unitId']);
}

/** Lists the requests that wait for the board, oldest first. */
export function listJoinRequests(
  database: Database,
  communityId: string,
  pageRequest: PageRequest,
): Promise<Page<JoinRequest>> {
  const query = database
    .selectFrom('joinRequests')
    .innerJoin('memberships', 'memberships.id', 'joinRequests.membershipId')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .innerJoin('units', 'units.id', 'joinRequests.unitId')
    .innerJoin('ownerships', 'ownerships.unitId', 'units.id')
    .select(['joinRequests.id', 'joinRequests.sequenceNumber', 'joinRequests.createdAt'])
    .select(['users.name', 'users.email', 'units.id as unitId', 'units.label as unitLabel'])
    .select([
      sql<boolean>`users.email_verified_at is not null`.as('isEmailVerified'),
      selectWasRemoved(communityId, sql.ref<string>('users.id')).as('wasRemoved'),
      selectOwnerNames('ownerships.id').as('ownerNames'),
      selectResidents('ownerships.id').as('residents'),
    ])
    .where('joinRequests.communityId', '=', communityId)
    .where('ownerships.closedOn', 'is', null);
  return listPage(database, query, pageRequest, {
    direction: 'asc',
    columns: { sequenceNumber: sequenceNumberKey },
  });
}

export async function countJoinRequests(database: Database, communityId: string): Promise<number> {
  const { requestCount } = await database
    .selectFrom('joinRequests')
    .select(({ fn }) => fn.countAll<number>().as('requestCount'))
    .where('communityId', '=', communityId)
    .executeTakeFirstOrThrow();
  return requestCount;
}

export async function hasJoinRequest(database: Database, membershipId: string): Promise<boolean> {
  const request = await database
    .selectFrom('joinRequests')
    .select('id')
    .where('membershipId', '=', membershipId)
    .executeTakeFirst();
  return request !== undefined;
}

/**
 * Deletes a request, and ends its membership if that is pending and has no other request.
 * Throws when it was already decided or canceled. The caller must hold the community lock.
 */
export async function deleteJoinRequest(
  transaction: Transaction,
  joinRequestId: string,
  decision: { outcome: JoinOutcome; createdBy: string },
): Promise<void> {
  const { communityId, membershipId } = await transaction
    .deleteFrom('joinRequests')
    .where('id', '=', joinRequestId)
    .returning(['communityId', 'membershipId'])
    .executeTakeFirstOrThrow(() => new NotFoundError());
  await recordJoinOutcomes(transaction, [{ ...decision, joinRequestId, communityId, membershipId }]);
  const unusedMembership = await transaction
    .selectFrom('memberships')
    .leftJoin('joinRequests', 'joinRequests.membershipId', 'memberships.id')
    .select('memberships.id')
    .where('memberships.id', '=', membershipId)
    .where('status', '=', 'pending')
    .where('joinRequests.id', 'is', null)
    .executeTakeFirst();
  if (unusedMembership !== undefined) {
    await deactivateMembership(transaction, membershipId);
  }
}

/** Deletes the requests of `membershipId` for the units that it now reaches. */
export async function deleteFulfilledJoinRequests(
  transaction: Transaction,
  membershipId: string,
): Promise<void> {
  const requests = await transaction
    .deleteFrom('joinRequests')
    .using(['residents', 'ownerships'])
    .where('joinRequests.membershipId', '=', membershipId)
    .where('residents.membershipId', '=', membershipId)
    .whereRef('ownerships.id', '=', 'residents.ownershipId')
    .whereRef('ownerships.unitId', '=', 'joinRequests.unitId')
    .where('ownerships.closedOn', 'is', null)
    .returning(['joinRequests.id as joinRequestId', 'joinRequests.communityId', 'joinRequests.membershipId'])
    .execute();
  await recordJoinOutcomes(
    transaction,
    requests.map((request) => ({ ...request, outcome: 'fulfilled' })),
  );
}

export async function deleteJoinRequests(
  transaction: Transaction,
  scope: { membershipId: string } | { communityId: string },
): Promise<void> {
  await transaction
    .deleteFrom('joinRequests')
    .where((builder) => builder.and(scope))
    .execute();
}
