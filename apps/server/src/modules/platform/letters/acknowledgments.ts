import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { recordAuditEvent } from '../audit-log';
import { markLetterDelivered } from './mailings';
import { getReceivedLetter, recordLetterEvent, type LetterRecord } from './queries';

async function recordFirstRead(
  transaction: Transaction,
  member: Member,
  letter: LetterRecord,
): Promise<void> {
  const insertedRead = await transaction
    .insertInto('letterReads')
    .values({ communityId: member.communityId, letterId: letter.id, userId: member.userId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('letterId')
    .executeTakeFirst();
  if (insertedRead !== undefined) {
    await markLetterDelivered(transaction, letter.id);
    await recordLetterEvent(transaction, member, letter, { kind: 'read' });
  }
}

export function markLetterRead(database: Database, member: Member, letterId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await recordFirstRead(transaction, member, await getReceivedLetter(transaction, member, letterId));
  });
}

/** Only the first acknowledgment by any recipient sets `acknowledgedAt`. */
export function acknowledgeLetter(database: Database, member: Member, letterId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const letter = await getReceivedLetter(transaction, member, letterId);
    await recordFirstRead(transaction, member, letter);
    const { numUpdatedRows } = await transaction
      .updateTable('letters')
      .set({ acknowledgedAt: member.now })
      .where('id', '=', letterId)
      .where('acknowledgedAt', 'is', null)
      .executeTakeFirst();
    if (numUpdatedRows > 0) {
      await recordLetterEvent(transaction, member, letter, { kind: 'acknowledged' });
      await recordAuditEvent(transaction, member, 'notices', `Acknowledged notice ${letter.number}`);
    }
  });
}
