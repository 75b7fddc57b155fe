import { canViewBoardRecords, type RequestSummary, type ResidentType } from '@hoa/contract';
import { sql, type RawBuilder, type Selectable, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { DB, Requests } from '../../../db/schema';
import { NotFoundError } from '../../../errors';

const unitLabel = sql<string | null>`(
  select units.label from ownerships join units on units.id = ownerships.unit_id
  where ownerships.id = requests.ownership_id
)`;

export function selectSummaries(database: Database): SelectQueryBuilder<DB, 'requests', RequestSummary> {
  return database
    .selectFrom('requests')
    .select(['id', 'title', 'category', 'status', 'isDeclined', 'assignee', 'createdAt', 'updatedAt'])
    .select(unitLabel.as('unitLabel'));
}

export type RequestRecord = Selectable<Requests>;

/** Null unless the creator of the enclosing query's `requests` row is a resident of its unit. */
export const creatorResidentType = sql<ResidentType | null>`(
  select min(residents.resident_type) from residents
  join memberships on memberships.id = residents.membership_id
  where residents.ownership_id = requests.ownership_id and memberships.user_id = requests.created_by
)`;

/** An owner sees every request of their open ownerships. A tenant sees only those that they created. */
export function isVisibleToResident(member: Member): RawBuilder<SqlBool> {
  return sql`(
    ${isAnyOf('requests.ownershipId', member.ownershipIds)}
    or (${isAnyOf('requests.ownershipId', member.rentedOwnershipIds)} and requests.created_by = ${member.userId})
  )`;
}

/** The board sees every request of its community. */
export function isVisibleTo(member: Member): RawBuilder<SqlBool> {
  const isInCommunity = sql<SqlBool>`requests.community_id = ${member.communityId}`;
  return canViewBoardRecords(member)
    ? isInCommunity
    : sql`${isInCommunity} and ${isVisibleToResident(member)}`;
}

/** Throws unless the request exists and `member` may see it. */
export function lockRequest(
  transaction: Transaction,
  member: Member,
  requestId: string,
): Promise<RequestRecord> {
  return transaction
    .selectFrom('requests')
    .selectAll()
    .where('id', '=', requestId)
    .where(isVisibleTo(member))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new NotFoundError());
}
