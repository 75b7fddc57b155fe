import { endpoints, type EndpointResponse, type Resident } from '@hoa/contract';
import { sql, type SqlBool } from 'kysely';
import type { Actor } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { isCurrentOwnership } from './ownerships';

/** A condition on joined `residents` and `ownerships` rows. A shared address that has joined cannot join again. */
export const isInvitable = sql<SqlBool>`(
  residents.email is not null and residents.membership_id is null and residents.removed_at is null
  and ${isCurrentOwnership}
  and not exists (
    select from residents as joined
    where joined.ownership_id = residents.ownership_id and joined.email = residents.email
      and joined.membership_id is not null
  )
)`;

export async function countInvitableEmails(database: Database, communityId: string): Promise<number> {
  const { emailCount } = await database
    .selectFrom('residents')
    .innerJoin('ownerships', 'ownerships.id', 'residents.ownershipId')
    .select(({ fn }) => fn.count<number>('email').distinct().as('emailCount'))
    .where('residents.communityId', '=', communityId)
    .where(isInvitable)
    .executeTakeFirstOrThrow();
  return emailCount;
}

export function countInvitedEmails(
  database: Database,
  communityId: string,
  invitationId: string,
): Promise<EndpointResponse<typeof endpoints.sendInvitations>> {
  const isHeld = sql<SqlBool>`email in (
    select destination from notification_deliveries
    where community_id = ${communityId} and kind = 'invitation' and status = 'held'
  )`;
  return database
    .selectFrom('residents')
    .select(({ fn }) => [
      fn.count<number>('email').distinct().as('sentCount'),
      fn.count<number>('email').distinct().filterWhere(isHeld).as('heldCount'),
    ])
    .where('communityId', '=', communityId)
    .where('invitationId', '=', invitationId)
    .executeTakeFirstOrThrow();
}

/**
 * Marks and returns the invitable residents among `residentIds`, or all of them when it is undefined.
 * It skips those who already have `invitationId`, so a repeated request returns nobody twice.
 */
export function markResidentsInvited(
  transaction: Transaction,
  { communityId, now }: Actor,
  invitationId: string,
  residentIds: string[] | undefined,
): Promise<Pick<Resident, 'id' | 'email' | 'residentType'>[]> {
  const query = transaction
    .updateTable('residents')
    .from('ownerships')
    .set({ invitedAt: now, invitationId })
    .whereRef('ownerships.id', '=', 'residents.ownershipId')
    .where('residents.communityId', '=', communityId)
    .where(isInvitable)
    .where('invitationId', 'is distinct from', invitationId)
    .returning(['residents.id', 'residents.email', 'residents.residentType']);
  return (residentIds === undefined ? query : query.where(isAnyOf('residents.id', residentIds))).execute();
}
