import { randomUUID } from 'node:crypto';
import type { AgendaItem } from '@hoa/contract';
import { differenceBy } from 'es-toolkit';
import type { Member } from '../../context';
import type { Database, Transaction } from '../../db/connection';
import { insertRows } from '../../db/insert-rows';
import { listOpenItems, type OpenItem } from './agenda-sources';
import { lockDraftMeeting } from './locking';
import { selectAgendaItems } from './queries';

/** The seller and the buyer of one unit can both be overdue, so `refId` alone does not identify an account. */
function getRecordId(item: OpenItem): string | null {
  return item.ownershipId ?? item.refId;
}

/** An item keeps its id, note and confidentiality. One that is no longer open stays only if it has a note. */
function mergeItems(previousItems: AgendaItem[], openItems: OpenItem[]): AgendaItem[] {
  const previousItemsByRecordId = new Map(previousItems.map((item) => [getRecordId(item), item]));
  const currentItems = openItems.map((item) => {
    const previousItem = previousItemsByRecordId.get(getRecordId(item));
    const { id = randomUUID(), note = '', isConfidential = false } = previousItem ?? {};
    return { ...item, id, note, isConfidential: isConfidential || item.isAlwaysConfidential };
  });
  const closedItems = differenceBy(previousItems, openItems, getRecordId)
    .filter((item) => item.note !== '')
    .map((item) => ({ ...item, detail: 'No longer outstanding' }));
  return [...currentItems, ...closedItems];
}

/** Replaces every item but the custom ones. The caller has locked or just inserted the meeting. */
export async function buildAgenda(
  transaction: Transaction,
  member: Member,
  meetingId: string,
): Promise<void> {
  const previousItems = await selectAgendaItems(transaction, member, meetingId)
    .where('kind', '!=', 'custom')
    .execute();
  const items = mergeItems(previousItems, await listOpenItems(transaction, member));
  await transaction
    .deleteFrom('agendaItems')
    .where('meetingId', '=', meetingId)
    .where('kind', '!=', 'custom')
    .execute();
  const rows = items.map((item) => ({ ...item, communityId: member.communityId, meetingId }));
  await insertRows(transaction, 'agendaItems', rows);
}

export function refreshAgenda(database: Database, member: Member, meetingId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockDraftMeeting(transaction, member, meetingId);
    await buildAgenda(transaction, member, meetingId);
    await transaction
      .updateTable('meetings')
      .set({ agendaBuiltAt: member.now })
      .where('id', '=', meetingId)
      .execute();
  });
}
