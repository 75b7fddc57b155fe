import {
  instantField,
  type AuditCategory,
  type AuditEvent,
  type EndpointRequest,
  type endpoints,
  type Page,
} from '@hoa/contract';
import type { Actor } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { insertRows } from '../../../db/insert-rows';
import { listPage, sequenceNumberKey } from '../../../db/pagination';
import { matchesSearch } from '../../../db/search';
import { addRecords, type AuditRecord } from './records';

export interface NewAuditEvent {
  /** Shown to the board with the author's name, such as "Recorded a $200.00 payment for Unit 4B". */
  summary: string;
  /** What its line in Activity opens. */
  record?: AuditRecord;
}

export function recordAuditEvent(
  transaction: Transaction,
  actor: Actor,
  category: AuditCategory,
  summary: string,
  record?: AuditRecord,
): Promise<void> {
  return recordAuditEvents(transaction, actor, category, [{ summary, record }]);
}

/** Records any number of `events` with one insert. */
export async function recordAuditEvents(
  transaction: Transaction,
  { communityId, userId, now }: Actor,
  category: AuditCategory,
  events: NewAuditEvent[],
): Promise<void> {
  const author = await transaction
    .selectFrom('users')
    .select('name')
    .where('id', '=', userId)
    .executeTakeFirst();
  const columns = { communityId, userId, authorName: author?.name, category, createdAt: now };
  const rows = events.map(({ summary, record }) => ({
    ...columns,
    summary,
    recordType: record?.type,
    recordId: record?.id,
  }));
  await insertRows(transaction, 'auditEvents', rows);
}

export async function listAuditEvents(
  database: Database,
  communityId: string,
  { category, search, ...pageRequest }: EndpointRequest<typeof endpoints.listAuditEvents>,
): Promise<Page<AuditEvent>> {
  const query = database
    .selectFrom('auditEvents')
    .select(['id', 'category', 'summary', 'createdAt', 'authorName', 'recordType', 'recordId'])
    .where((builder) => builder.and({ communityId, category }))
    .where(matchesSearch('searchText', search));
  const { items, nextCursor } = await listPage(database, query, pageRequest, {
    direction: 'desc',
    columns: { createdAt: instantField, id: sequenceNumberKey },
  });
  const events = items.map((row) => ({ ...row, id: String(row.id) }));
  return { items: await addRecords(database, communityId, events), nextCursor };
}
