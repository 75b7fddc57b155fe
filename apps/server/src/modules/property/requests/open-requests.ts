import type { Instant, OpenRequestCounts, RequestSummary } from '@hoa/contract';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import type { DB } from '../../../db/schema';
import { isVisibleToResident, selectSummaries } from './access';

interface OpenRequestFilter {
  communityId: string;
  /** Keeps what this member sees as a resident. Without it, every request matches, common areas included. */
  resident?: Member;
  createdBefore?: Instant;
  createdSince?: Instant;
}

export const isOpenRequest = sql<SqlBool>`requests.status in ('submitted', 'in_progress')`;

function filterOpenRequests<Row>(
  requests: SelectQueryBuilder<DB, 'requests', Row>,
  { communityId, resident, createdBefore, createdSince }: OpenRequestFilter,
): SelectQueryBuilder<DB, 'requests', Row> {
  let query = requests.where('communityId', '=', communityId).where(isOpenRequest);
  if (resident !== undefined) {
    query = query.where(isVisibleToResident(resident));
  }
  if (createdBefore !== undefined) {
    query = query.where('createdAt', '<', createdBefore);
  }
  if (createdSince !== undefined) {
    query = query.where('createdAt', '>=', createdSince);
  }
  return query;
}

/** Returns the matching open requests, newest first. Without `filter.resident`, it checks no access. */
export function listOpenRequests(
  database: Database,
  filter: OpenRequestFilter & { limit?: number },
): Promise<RequestSummary[]> {
  return filterOpenRequests(selectSummaries(database), filter)
    .orderBy('sequenceNumber', 'desc')
    .limit(filter.limit ?? null)
    .execute();
}

export function countOpenRequests(database: Database, filter: OpenRequestFilter): Promise<OpenRequestCounts> {
  return filterOpenRequests(database.selectFrom('requests'), filter)
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('status', '=', 'submitted').as('submitted'),
      fn.countAll<number>().filterWhere('status', '=', 'in_progress').as('inProgress'),
    ])
    .executeTakeFirstOrThrow();
}
