import type { RequestSummary } from '@hoa/contract';
import { sql, type SqlBool } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { isVisibleToResident, selectSummaries } from './access';

interface OpenRequestFilter {
  communityId: string;
  /** Keeps what this member sees as a resident. Without it, every request matches, common areas included. */
  resident?: Member;
  limit?: number;
}

export const isOpenRequest = sql<SqlBool>`requests.status in ('submitted', 'in_progress')`;

/** Returns the matching open requests, newest first. Without `resident`, it checks no access. */
export function listOpenRequests(
  database: Database,
  { communityId, resident, limit }: OpenRequestFilter,
): Promise<RequestSummary[]> {
  let query = selectSummaries(database).where('communityId', '=', communityId).where(isOpenRequest);
  if (resident !== undefined) {
    query = query.where(isVisibleToResident(resident));
  }
  return query
    .orderBy('sequenceNumber', 'desc')
    .limit(limit ?? null)
    .execute();
}
