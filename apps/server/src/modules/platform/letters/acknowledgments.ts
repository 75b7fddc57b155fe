import type { Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { recordLetterAuditEvent, recordLetterEvents, type LetterActor } from './history';
import { getAccessibleLetter } from './lists';
import { getReceivedLetter, type LetterRecord } from './queries';

export async function markLetterOpened(
  transaction: Transaction,
  actor: LetterActor,
  letterId: string,
): Promise<void> {
  await transaction
    .updateTable('letters')
    .set({ openedOn: actor.today })
    .where('id', '=', letterId)
    .where('openedOn', 'is', null)
    .execute();
}

async function recordRead(transaction: Transaction, member: Member, letter: LetterRecord): Promise<void> {
  await markLetterOpened(transaction, member, letter.id);
  const insertedRead = await transaction
    .insertInto('letterReads')
    .values({ communityId: member.communityId, letterId: letter.id, userId: member.userId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('letterId')
    .executeTakeFirst();
  if (insertedRead !== undefined) {
    await recordLetterEvents(transaction, member, [letter], { kind: 'read' });
  }
}

/** A tenant's reading marks only their copy: it does not deliver the letter to the owners. */
export function markLetterRead(database: Database, member: Member, letterId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { copyId } = await getAccessibleLetter(transaction, member, letterId);
    if (copyId === null) {
      await recordRead(transaction, member, await getReceivedLetter(transaction, member, letterId));
      return;
    }
    await transaction
      .updateTable('letterCopies')
      .set({ readAt: member.now })
      .where('id', '=', copyId)
      .where('readAt', 'is', null)
      .execute();
  });
}

/** Only the first acknowledgment by any recipient sets `acknowledgedAt`. */
export async function recordAcknowledgment(
  transaction: Transaction,
  actor: LetterActor,
  letter: LetterRecord,
): Promise<void> {
  await markLetterOpened(transaction, actor, letter.id);
  const { numUpdatedRows } = await transaction
    .updateTable('letters')
    .set({ acknowledgedAt: actor.now })
    .where('id', '=', letter.id)
    .where('acknowledgedAt', 'is', null)
    .executeTakeFirst();
  if (numUpdatedRows > 0) {
    await recordLetterEvents(transaction, actor, [letter], { kind: 'acknowledged' });
    await recordLetterAuditEvent(transaction, actor, [letter], { verb: 'Acknowledged' });
  }
}

export function acknowledgeLetter(database: Database, member: Member, letterId: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const letter = await getReceivedLetter(transaction, member, letterId);
    await recordRead(transaction, member, letter);
    await recordAcknowledgment(transaction, member, letter);
  });
}
