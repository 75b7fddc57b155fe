import {
  MAX_REQUEST_FILTER_COUNT,
  type EndpointRequest,
  type endpoints,
  type RequestFilter,
  type RequestPage,
} from '@hoa/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { DESCENDING_SEQUENCE, listPage } from '../../../db/pagination';
import { matchesOwnership, matchesSearch } from '../../../db/search';
import { isVisibleTo, selectSummaries } from './record';
import { isOpenRequest } from './open-requests';
import { addPhotoUrls, photoIds } from './photos';

/** The status is a literal, because a reused plan cannot choose a partial index by a parameter. */
function matchesFilter(filter: RequestFilter | undefined): RawBuilder<SqlBool> {
  if (filter === undefined) {
    return sql`true`;
  }
  return filter === 'open' ? isOpenRequest : sql`requests.status = ${sql.lit(filter)}`;
}

function matchesCreator(communityId: string, search: string): RawBuilder<SqlBool> {
  return sql`requests.created_by in (
    select users.id from memberships join users on users.id = memberships.user_id
    where memberships.community_id = ${communityId} and ${matchesSearch('users.normalizedName', search)}
  )`;
}

function matchesRequest(communityId: string, search: string): RawBuilder<SqlBool> {
  return sql`(
    ${matchesSearch('requests.searchText', search)}
    or ${matchesOwnership('requests.ownershipId', communityId, search)}
    or ${matchesCreator(communityId, search)}
  )`;
}

function countByFilter(database: Database, member: Member): Promise<RequestPage['counts']> {
  const selectCount = (filter: RequestFilter): RawBuilder<number> => sql`(
    select count(*) from (
      select from requests where ${isVisibleTo(member)} and ${matchesFilter(filter)}
      limit ${MAX_REQUEST_FILTER_COUNT}
    ) as matches
  )`;
  return database
    .selectNoFrom([
      selectCount('open').as('open'),
      selectCount('resolved').as('resolved'),
      selectCount('closed').as('closed'),
    ])
    .executeTakeFirstOrThrow();
}

/** Returns the requests that `member` may see, newest first. */
export async function listRequests(
  database: Database,
  member: Member,
  { filter, search, ...pageRequest }: EndpointRequest<typeof endpoints.listRequests>,
): Promise<RequestPage> {
  const { communityId } = member;
  const query = selectSummaries(database)
    .select(['sequenceNumber', photoIds.as('photoIds')])
    .where(isVisibleTo(member))
    .where(matchesFilter(filter))
    .where(matchesRequest(communityId, search));
  const [{ items, nextCursor }, counts] = await Promise.all([
    listPage(database, query, pageRequest, DESCENDING_SEQUENCE),
    countByFilter(database, member),
  ]);
  return { items: items.map((row) => addPhotoUrls(communityId, row)), nextCursor, counts };
}
