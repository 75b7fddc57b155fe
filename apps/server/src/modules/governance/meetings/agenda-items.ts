import { randomUUID } from 'node:crypto';
import type { AgendaItem, EndpointRequest, endpoints } from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError, NotFoundError } from '../../../errors';
import { lockDraftMeeting } from './locking';
import { selectAgendaItems } from './queries';

interface AgendaItemKey {
  meetingId: string;
  agendaItemId: string;
}

function getAgendaItem(database: Database, member: Member, key: AgendaItemKey): Promise<AgendaItem> {
  return selectAgendaItems(database, member, key.meetingId)
    .where('id', '=', key.agendaItemId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

function assertCustomItem(item: AgendaItem): void {
  if (item.kind !== 'custom') {
    throw new ConflictError('agenda_item_generated', 'Only items the board added can be renamed or removed.');
  }
}

export function createAgendaItem(
  database: Database,
  member: Member,
  meetingId: string,
  input: EndpointRequest<typeof endpoints.createAgendaItem>,
): Promise<AgendaItem> {
  const id = input.id ?? randomUUID();
  const { communityId, userId: createdBy } = member;
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'agendaItems', input.id))) {
      await lockDraftMeeting(transaction, member, meetingId);
      await transaction
        .insertInto('agendaItems')
        .values({ ...input, id, kind: 'custom', communityId, meetingId, createdBy })
        .execute();
    }
    return getAgendaItem(transaction, member, { meetingId, agendaItemId: id });
  });
}

export function updateAgendaItem(
  database: Database,
  member: Member,
  key: AgendaItemKey,
  { baseRevision, ...changes }: EndpointRequest<typeof endpoints.updateAgendaItem>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockDraftMeeting(transaction, member, key.meetingId);
    const item = await getAgendaItem(transaction, member, key);
    await assertNoEditConflict(transaction, 'agendaItems', { id: item.id, baseRevision, changes });
    const { summary = item.summary, note = item.note, isConfidential = item.isConfidential } = changes;
    if (summary !== item.summary) {
      assertCustomItem(item);
    }
    if (item.isAlwaysConfidential && !isConfidential) {
      throw new ConflictError('agenda_item_confidential', 'This kind of item is always confidential.');
    }
    await transaction
      .updateTable('agendaItems')
      .set({ summary, note, isConfidential })
      .where('id', '=', item.id)
      .execute();
  });
}

export function deleteAgendaItem(database: Database, member: Member, key: AgendaItemKey): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await lockDraftMeeting(transaction, member, key.meetingId);
    assertCustomItem(await getAgendaItem(transaction, member, key));
    await transaction.deleteFrom('agendaItems').where('id', '=', key.agendaItemId).execute();
  });
}
