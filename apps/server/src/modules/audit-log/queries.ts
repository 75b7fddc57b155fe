import {
  instantField,
  type AuditCategory,
  type AuditEvent,
  type EndpointRequest,
  type endpoints,
  type Page,
} from '@hoa/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import * as v from 'valibot';
import type { Actor } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { containsText } from '../../db/expressions';
import { createPage, decodeCursor, sequenceNumberKey } from '../../db/pagination';
import { selectAuthorName } from '../auth';

const cursorSchema = v.strictTuple([instantField, sequenceNumberKey]);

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

function hasInSummary(search: string): RawBuilder<SqlBool> {
  return sql`strpos(lowercase_summary, (select lower(${search}))) > 0`;
}

/** Tests the name of each author once. The recursion steps through the index from one author to the next. */
function isByAuthorMatching(communityId: string, search: string): RawBuilder<SqlBool> {
  const authorIds = sql`select user_id from audit_events where community_id = ${communityId}`;
  return sql`user_id in (
    with recursive distinct_authors (author_id) as (
      (${authorIds} order by user_id limit 1)
      union all
      select (${authorIds} and user_id > author_id order by user_id limit 1)
      from distinct_authors where author_id is not null
    )
    select author_id from distinct_authors, lateral (select ${selectAuthorName('authorId')} as name) as author
    where ${containsText('author.name', search)}
  )`;
}

export async function listAuditEvents(
  database: Database,
  communityId: string,
  { category, search, cursor, limit }: EndpointRequest<typeof endpoints.listAuditEvents>,
): Promise<Page<AuditEvent>> {
  let query = database
    .selectFrom('auditEvents')
    .select(['id', 'category', 'summary', 'createdAt', selectAuditAuthorName().as('authorName')])
    .where('communityId', '=', communityId);
  if (category !== undefined) {
    query = query.where('category', '=', category);
  }
  if (search !== '') {
    query = query.where(({ or }) => or([hasInSummary(search), isByAuthorMatching(communityId, search)]));
  }
  const cursorKey = decodeCursor(cursorSchema, cursor);
  if (cursorKey !== undefined) {
    query = query.where(({ eb, refTuple, tuple }) =>
      eb(refTuple('createdAt', 'id'), '<', tuple(...cursorKey)),
    );
  }
  const rows = await query
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = createPage(rows, limit, (row) => [row.createdAt, row.id]);
  return { items: items.map((row) => ({ ...row, id: String(row.id) })), nextCursor };
}
