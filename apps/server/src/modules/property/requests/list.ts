import {
  MAX_REQUEST_FILTER_COUNT,
  OPEN_REQUEST_STATUSES,
  type EndpointRequest,
  type endpoints,
  type RequestFilter,
  type RequestPage,
} from '@hoa/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { createPage, decodeCursor, sequenceNumberKey } from '../../../db/pagination';
import { matchesOwnership, matchesSearch } from '../../../db/search';
import { hasStatus, isVisibleTo, selectSummaries } from './access';
import { addPhotoUrls, photoIds } from './photos';

function matchesFilter(filter: RequestFilter | undefined): RawBuilder<SqlBool> {
  if (filter === undefined) {
    return sql`true`;
  }
  return hasStatus(filter === 'open' ? OPEN_REQUEST_STATUSES : [filter]);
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
      limit ${sql.lit(MAX_REQUEST_FILTER_COUNT)}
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
  { filter, search, cursor, limit }: EndpointRequest<typeof endpoints.listRequests>,
): Promise<RequestPage> {
  const { communityId } = member;
  const lastSequenceNumber = decodeCursor(sequenceNumberKey, cursor) ?? Number.MAX_SAFE_INTEGER;

  const query = selectSummaries(database)
    .select(['sequenceNumber', photoIds.as('photoIds')])
    .where(isVisibleTo(member))
    .where(matchesFilter(filter))
    .where('sequenceNumber', '<', lastSequenceNumber)
    .$if(search !== '', (requests) => requests.where(matchesRequest(communityId, search)))
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1);
  const [rows, counts] = await Promise.all([query.execute(), countByFilter(database, member)]);
  const requests = rows.map((row) => addPhotoUrls(communityId, row));
  return { ...createPage(requests, limit, (request) => request.sequenceNumber), counts };
}
