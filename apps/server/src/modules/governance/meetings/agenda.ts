import { randomUUID } from 'node:crypto';
import { isOwnerMeeting, type AgendaItem } from '@hoa/contract';
import { differenceBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { insertRows } from '../../../db/insert-rows';
import { listDeadlineItems, listOpenItems, type OpenItem } from './agenda-sources';
import { listApprovalItems } from './approval';
import { lockDraftMeeting } from './locking';
import { selectAgendaItems } from './queries';
import { listReportItems } from './report-items';

/** The seller and the buyer of one unit can both be overdue, so `refId` alone does not identify an account. */
function getRecordId(item: OpenItem): string | null {
  return item.ownershipId ?? item.refId;
}

/** The board marks a title public, so the mark does not cover a record that was renamed since. */
function isItemConfidential(item: OpenItem, previousItem: AgendaItem | undefined): boolean {
  if (item.isAlwaysConfidential || previousItem?.isConfidential) {
    return true;
  }
  return item.isConfidential && item.summary !== previousItem?.summary;
}

/** An item keeps its id, note and confidentiality. One that is no longer open stays only if it has a note. */
function mergeItems(previousItems: AgendaItem[], openItems: OpenItem[]): AgendaItem[] {
  const previousItemsByRecordId = new Map(previousItems.map((item) => [getRecordId(item), item]));
  const currentItems = openItems.map((item) => {
    const previousItem = previousItemsByRecordId.get(getRecordId(item));
    const { id = randomUUID(), note = '', revision = 0 } = previousItem ?? {};
    return { ...item, id, note, revision, isConfidential: isItemConfidential(item, previousItem) };
  });
  const closedItems = differenceBy(previousItems, openItems, getRecordId)
    .filter((item) => item.note !== '')
    .map((item) => ({ ...item, detail: 'No longer outstanding' }));
  return [...currentItems, ...closedItems];
}

/** Inserts or updates `items`, in their order. */
function saveItems(
  transaction: Transaction,
  { communityId }: Member,
  meetingId: string,
  items: AgendaItem[],
): Promise<void> {
  const rows = items.map((item) => ({ ...item, communityId, meetingId }));
  const onConflictClause = sql`
    on conflict (id) do update
    set sequence_number = default, summary = excluded.summary, detail = excluded.detail,
      is_confidential = excluded.is_confidential, is_always_confidential = excluded.is_always_confidential
  `;
  return insertRows(transaction, 'agendaItems', rows, onConflictClause);
}

async function replaceItems(
  transaction: Transaction,
  member: Member,
  meetingId: string,
  { previousItems, openItems }: { previousItems: AgendaItem[]; openItems: OpenItem[] },
): Promise<void> {
  const items = mergeItems(previousItems, openItems);
  const removedIds = differenceBy(previousItems, items, (item) => item.id).map((item) => item.id);
  await transaction.deleteFrom('agendaItems').where(isAnyOf('id', removedIds)).execute();
  await saveItems(transaction, member, meetingId, items);
}

/** Brings only the treasurer's reports up to date. The caller holds the lock of a draft meeting. */
export async function refreshReportItems(
  transaction: Transaction,
  member: Member,
  meetingId: string,
): Promise<void> {
  await replaceItems(transaction, member, meetingId, {
    previousItems: await selectAgendaItems(transaction, member, meetingId)
      .where('kind', '=', 'treasurer_report')
      .execute(),
    openItems: await listReportItems(transaction, member.communityId, meetingId),
  });
}

/**
 * Replaces the generated items with `communityItems` and those that depend on the meeting's date.
 * Open records and deadlines are the board's business, so a meeting of the owners gets neither.
 */
export async function buildAgenda(
  transaction: Transaction,
  member: Member,
  meetingId: string,
  communityItems: OpenItem[],
): Promise<void> {
  const meeting = await lockDraftMeeting(transaction, member, meetingId);
  const previousItems = await selectAgendaItems(transaction, member, meetingId)
    .where('kind', 'not in', ['custom', 'treasurer_report'])
    .execute();
  const boardItems = isOwnerMeeting(meeting)
    ? []
    : [...communityItems, ...(await listDeadlineItems(transaction, member, meeting.date))];
  const openItems = [...(await listApprovalItems(transaction, member, meeting)), ...boardItems];
  await replaceItems(transaction, member, meetingId, { previousItems, openItems });
  await refreshReportItems(transaction, member, meetingId);
}

/** Leaves the custom items as they are. */
export async function refreshAgenda(database: Database, member: Member, meetingId: string): Promise<void> {
  const openItems = await listOpenItems(database, member);
  await database.transaction().execute(async (transaction) => {
    await buildAgenda(transaction, member, meetingId, openItems);
    await transaction
      .updateTable('meetings')
      .set({ agendaBuiltAt: member.now })
      .where('id', '=', meetingId)
      .execute();
  });
}
