import type { RequestListItem, RequestSummary } from '@hoa/contract';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import type { DB } from '../../../db/schema';
import { isVisibleToResident, selectSummaries } from './record';
import { addPhotoUrls, photoIds } from './photos';

export const isOpenRequest = sql<SqlBool>`requests.status in ('submitted', 'in_progress')`;

function selectOpenRequests(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'requests', RequestSummary> {
  return selectSummaries(database)
    .where('communityId', '=', communityId)
    .where(isOpenRequest)
    .orderBy('sequenceNumber', 'desc');
}

/** Returns every open request, newest first. It checks no access. */
export function listOpenRequests(database: Database, communityId: string): Promise<RequestSummary[]> {
  return selectOpenRequests(database, communityId).execute();
}

/** Returns the newest `limit` open requests that `member` sees as a resident. */
export async function listOwnOpenRequests(
  database: Database,
  member: Member,
  limit: number,
): Promise<RequestListItem[]> {
  const rows = await selectOpenRequests(database, member.communityId)
    .select(photoIds.as('photoIds'))
    .where(isVisibleToResident(member))
    .limit(limit)
    .execute();
  return rows.map((row) => addPhotoUrls(member.communityId, row));
}
