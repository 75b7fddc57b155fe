import type { RequestSummary } from '@hoa/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../../db/connection';
import type { DB } from '../../../db/schema';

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
