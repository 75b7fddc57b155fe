import {
  MAX_REQUEST_FILTER_COUNT,
  OPEN_REQUEST_STATUSES,
  type EndpointRequest,
  type endpoints,
  type RequestFilter,
  type RequestPage,
} from '@hoa/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Member } from '../../context';
import type { Database } from '../../db/connection';
import { createPage, decodeCursor, sequenceNumberKey } from '../../db/pagination';
import { hasStatus, isVisibleTo } from './access';
import { addPhotoUrls, photoIds } from './photo-urls';
import { matchesSearch } from './search';
import { selectSummaries } from './summaries';

function matchesFilter(filter: RequestFilter): RawBuilder<SqlBool> {
  return hasStatus(filter === 'open' ? OPEN_REQUEST_STATUSES : [filter]);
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
  const lastSequenceNumber = decodeCursor(sequenceNumberKey, cursor);
  let query = selectSummaries(database)
    .select(['sequenceNumber', photoIds.as('photoIds')])
    .where(isVisibleTo(member))
    .orderBy('sequenceNumber', 'desc')
    .limit(limit + 1);
  if (filter !== undefined) {
    query = query.where(matchesFilter(filter));
  }
  if (search !== '') {
    query = query.where(matchesSearch(member.communityId, search));
  }
  if (lastSequenceNumber !== undefined) {
    query = query.where('sequenceNumber', '<', lastSequenceNumber);
  }
  const [rows, counts] = await Promise.all([query.execute(), countByFilter(database, member)]);
  const requests = rows.map((row) => addPhotoUrls(member.communityId, row));
  return { ...createPage(requests, limit, (request) => request.sequenceNumber), counts };
}
