import { randomUUID } from 'node:crypto';
import { endpoints, formatUnitName, type EndpointRequest, type Page, type UnitNote } from '@hoa/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { Actor, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { assertNoEditConflict } from '../../../db/edit-conflicts';
import { isRepeatedCreate } from '../../../db/idempotency';
import { insertRows } from '../../../db/insert-rows';
import { DESCENDING_SEQUENCE, listPage } from '../../../db/pagination';
import type { DB } from '../../../db/schema';
import { NotFoundError } from '../../../errors';
import { recordAuditEvent, type AuditRecord } from '../../platform/audit-log';
import { selectAuthorName } from '../auth';
import { getOwnership } from '../communities';

interface UnitNoteRow extends UnitNote {
  sequenceNumber: number;
  unitId: string;
  unitLabel: string;
  ownershipId: string | null;
}

/** A note with an `ownershipId` is about that owner's debt. */
function getAuditRecord({
  unitId,
  ownershipId,
}: {
  unitId: string;
  ownershipId?: string | null;
}): AuditRecord {
  return ownershipId ? { type: 'debt_collection', id: ownershipId } : { type: 'unit', id: unitId };
}

function selectUnitNotes(
  database: Database,
  communityId: string,
): SelectQueryBuilder<DB, 'unitNotes' | 'units', UnitNoteRow> {
  return database
    .selectFrom('unitNotes')
    .innerJoin('units', 'units.id', 'unitNotes.unitId')
    .select(['unitNotes.id', 'text', 'unitNotes.createdAt', 'unitNotes.revision', 'unitNotes.sequenceNumber'])
    .select(['unitId', 'ownershipId'])
    .select(['label as unitLabel', selectAuthorName('unitNotes.createdBy').as('authorName')])
    .where('unitNotes.communityId', '=', communityId);
}

export function getUnitNote(database: Database, communityId: string, noteId: string): Promise<UnitNoteRow> {
  return selectUnitNotes(database, communityId)
    .where('unitNotes.id', '=', noteId)
    .executeTakeFirstOrThrow(() => new NotFoundError());
}

/** Lists the newest note first. */
export async function listUnitNotes(
  database: Database,
  member: Member,
  unitId: string,
  { ownershipId, ...pageRequest }: EndpointRequest<typeof endpoints.listUnitNotes>,
): Promise<Page<UnitNote>> {
  await getOwnership(database, member, { unitId, ownershipId });
  const query = selectUnitNotes(database, member.communityId).where((builder) =>
    builder.and({ unitId, ownershipId: ownershipId ?? null }),
  );
  return listPage(database, query, pageRequest, DESCENDING_SEQUENCE);
}

export function createUnitNote(
  database: Database,
  member: Member,
  unitId: string,
  input: EndpointRequest<typeof endpoints.createUnitNote>,
): Promise<UnitNote> {
  const { communityId, userId: createdBy, now: createdAt } = member;
  const { id = randomUUID(), ownershipId, text } = input;
  return database.transaction().execute(async (transaction) => {
    if (!(await isRepeatedCreate(transaction, member, 'unitNotes', input.id))) {
      const { unitLabel } = await getOwnership(transaction, member, { unitId, ownershipId });
      await transaction
        .insertInto('unitNotes')
        .values({ id, communityId, unitId, ownershipId, text, createdBy, createdAt })
        .execute();
      await recordAuditEvent(
        transaction,
        member,
        'members',
        `Added a note to ${formatUnitName(unitLabel)}`,
        getAuditRecord({ unitId, ownershipId }),
      );
    }
    return getUnitNote(transaction, communityId, id);
  });
}

export function updateUnitNote(
  database: Database,
  member: Member,
  noteId: string,
  { text, baseRevision }: EndpointRequest<typeof endpoints.updateUnitNote>,
): Promise<UnitNote> {
  return database.transaction().execute(async (transaction) => {
    const note = await getUnitNote(transaction, member.communityId, noteId);
    await assertNoEditConflict(transaction, 'unitNotes', { id: noteId, baseRevision, changes: { text } });
    if (text !== note.text) {
      await transaction.updateTable('unitNotes').set({ text }).where('id', '=', noteId).execute();
      await recordAuditEvent(
        transaction,
        member,
        'members',
        `Edited a note on ${formatUnitName(note.unitLabel)}`,
        getAuditRecord(note),
      );
    }
    return getUnitNote(transaction, member.communityId, noteId);
  });
}

export function deleteUnitNote(database: Database, member: Member, noteId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const note = await getUnitNote(transaction, member.communityId, noteId);
    await transaction.deleteFrom('unitNotes').where('id', '=', noteId).execute();
    await recordAuditEvent(
      transaction,
      member,
      'members',
      `Deleted a note on ${formatUnitName(note.unitLabel)}`,
      getAuditRecord(note),
    );
  });
}

export function insertUnitNotes(
  transaction: Transaction,
  { communityId, userId: createdBy, now: createdAt }: Actor,
  notes: { unitId: string; text: string }[],
): Promise<void> {
  const rows = notes.map((note) => ({ ...note, communityId, createdBy, createdAt }));
  return insertRows(transaction, 'unitNotes', rows);
}
