import { canViewBoardRecords, type RequestStatus } from '@hoa/contract';
import { sql, type RawBuilder, type Selectable, type SqlBool } from 'kysely';
import type { Member } from '../../context';
import type { Transaction } from '../../db/connection';
import { isAnyOf } from '../../db/expressions';
import type { Requests } from '../../db/schema';
import { NotFoundError } from '../../errors';

export type RequestRecord = Selectable<Requests>;

/** The board sees every request of its community; a resident sees those of their open ownerships. */
export function isVisibleTo(member: Member): RawBuilder<SqlBool> {
  const isInCommunity = sql<SqlBool>`requests.community_id = ${member.communityId}`;
  return canViewBoardRecords(member)
    ? isInCommunity
    : sql`${isInCommunity} and ${isAnyOf('requests.ownershipId', member.ownershipIds)}`;
}

/** Writes `statuses` as literals, because a prepared statement cannot match a partial index to parameters. */
export function hasStatus(statuses: readonly RequestStatus[]): RawBuilder<SqlBool> {
  return sql`requests.status in (${sql.join(statuses.map((status) => sql.lit(status)))})`;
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
