import type { AuditCategory, AuditEvent, EndpointRequest, endpoints, Page } from '@hoa/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Actor } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { containsText } from '../../db/expressions';
import { createPage, decodeCursor, sequenceNumberKey } from '../../db/pagination';
import { selectAuthorName } from '../auth';

/** `summary` is shown to the board with the author's name, such as "Recorded a $200.00 payment for Unit 4B". */
export async function recordAuditEvent(
  transaction: Transaction,
  actor: Actor,
  category: AuditCategory,
  summary: string,
): Promise<void> {
  await transaction
    .insertInto('auditEvents')
    .values({ communityId: actor.communityId, userId: actor.userId, category, summary, createdAt: actor.now })
    .execute();
}

/** The author of an `audit_events` row, or null for an automatic change. */
export function selectAuditAuthorName(): RawBuilder<string | null> {
  return sql`case when audit_events.user_id is not null then ${selectAuthorName('auditEvents.userId')} end`;
}

function isOlderThanEvent(communityId: string, eventId: number): RawBuilder<SqlBool> {
  return sql`(created_at, id) < (
    select created_at, id from audit_events where id = ${eventId} and community_id = ${communityId}
  )`;
}

export async function listAuditEvents(
  database: Database,
  communityId: string,
  { category, search, cursor, limit }: EndpointRequest<typeof endpoints.listAuditEvents>,
): Promise<Page<AuditEvent>> {
  const communityEvents = database
    .selectFrom('auditEvents')
    .select(['id', 'category', 'summary', 'createdAt', selectAuditAuthorName().as('authorName')])
    .where('communityId', '=', communityId);
  let query = database.selectFrom(communityEvents.as('communityEvents')).selectAll();
  if (category !== undefined) {
    query = query.where('category', '=', category);
  }
  if (search !== '') {
    query = query.where(({ or }) =>
      or([containsText('summary', search), containsText('authorName', search)]),
    );
  }
  const lastEventId = decodeCursor(sequenceNumberKey, cursor);
  if (lastEventId !== undefined) {
    query = query.where(isOlderThanEvent(communityId, lastEventId));
  }
  const rows = await query
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = createPage(rows, limit, (row) => row.id);
  return { items: items.map((row) => ({ ...row, id: String(row.id) })), nextCursor };
}
