import { getNextOccurrenceDate, type Deadline } from '@hoa/contract';
import { pick } from 'es-toolkit';
import type { Selectable } from 'kysely';
import type { Actor, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import type { Deadlines } from '../../../db/schema';
import { getDeadline } from './queries';
import { lockDeadline, lockDocumentKey, recordDeadlineEvent } from './service';

/** The columns that the next occurrence copies. */
const SERIES_COLUMNS = [
  'communityId',
  'seriesId',
  'title',
  'note',
  'dueDay',
  'recurrenceMonths',
  'leadDays',
  'assigneeMembershipId',
  'vendorId',
] as const;

async function hasLaterOccurrence(
  transaction: Transaction,
  { seriesId, occurrenceNumber }: Selectable<Deadlines>,
): Promise<boolean> {
  const laterDeadline = await transaction
    .selectFrom('deadlines')
    .select('id')
    .where('seriesId', '=', seriesId)
    .where('occurrenceNumber', '>', occurrenceNumber)
    .limit(1)
    .executeTakeFirst();
  return laterDeadline !== undefined;
}

/** The date follows from `deadline.dueOn`, so completing early or late does not shift the series. */
async function insertNextOccurrence(
  transaction: Transaction,
  actor: Actor,
  deadline: Selectable<Deadlines>,
): Promise<void> {
  const dueOn = getNextOccurrenceDate(deadline);
  if (dueOn === null || (await hasLaterOccurrence(transaction, deadline))) {
    return;
  }
  const { communityId, documentId, occurrenceNumber } = deadline;
  const hasDocument = documentId !== null && (await lockDocumentKey(transaction, communityId, documentId));
  await transaction
    .insertInto('deadlines')
    .values({
      ...pick(deadline, SERIES_COLUMNS),
      occurrenceNumber: occurrenceNumber + 1,
      dueOn,
      documentId: hasDocument ? documentId : null,
      createdBy: actor.userId,
    })
    .execute();
}

export function completeDeadline(database: Database, member: Member, id: string): Promise<Deadline> {
  const { communityId, userId, today } = member;
  return database.transaction().execute(async (transaction) => {
    const deadline = await lockDeadline(transaction, communityId, id);
    if (deadline.completedOn === null) {
      await insertNextOccurrence(transaction, member, deadline);
      await transaction
        .updateTable('deadlines')
        .set({ completedOn: today, completedBy: userId })
        .where('id', '=', id)
        .execute();
      await recordDeadlineEvent(transaction, member, 'Completed', deadline);
    }
    return getDeadline(transaction, communityId, id);
  });
}

export function reopenDeadline(database: Database, member: Member, id: string): Promise<Deadline> {
  const { communityId } = member;
  return database.transaction().execute(async (transaction) => {
    const deadline = await lockDeadline(transaction, communityId, id);
    if (deadline.completedOn !== null) {
      await transaction
        .deleteFrom('deadlines')
        .where('seriesId', '=', deadline.seriesId)
        .where('occurrenceNumber', '=', deadline.occurrenceNumber + 1)
        .where('completedOn', 'is', null)
        .where('revision', '=', 0)
        .execute();
      await transaction
        .updateTable('deadlines')
        .set({ completedOn: null, completedBy: null })
        .where('id', '=', id)
        .execute();
      await recordDeadlineEvent(transaction, member, 'Reopened', deadline);
    }
    return getDeadline(transaction, communityId, id);
  });
}
