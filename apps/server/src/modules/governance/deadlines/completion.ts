import {
  addCalendarMonths,
  BUDGET_DEADLINE_TITLE,
  getNextOccurrenceDate,
  isSameText,
  MONTHS_PER_YEAR,
  type CalendarDate,
  type Deadline,
} from '@hoa/contract';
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

async function markCompleted(
  transaction: Transaction,
  actor: Actor,
  deadline: Selectable<Deadlines>,
): Promise<void> {
  if (deadline.completedOn !== null) {
    return;
  }
  await insertNextOccurrence(transaction, actor, deadline);
  await transaction
    .updateTable('deadlines')
    .set({ completedOn: actor.today, completedBy: actor.userId })
    .where('id', '=', deadline.id)
    .execute();
  await recordDeadlineEvent(transaction, actor, 'Completed', deadline);
}

async function markOpen(
  transaction: Transaction,
  actor: Actor,
  deadline: Selectable<Deadlines>,
): Promise<void> {
  if (deadline.completedOn === null) {
    return;
  }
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
    .where('id', '=', deadline.id)
    .execute();
  await recordDeadlineEvent(transaction, actor, 'Reopened', deadline);
}

export function completeDeadline(database: Database, member: Member, id: string): Promise<Deadline> {
  return database.transaction().execute(async (transaction) => {
    await markCompleted(transaction, member, await lockDeadline(transaction, member.communityId, id));
    return getDeadline(transaction, member.communityId, id);
  });
}

export function reopenDeadline(database: Database, member: Member, id: string): Promise<Deadline> {
  return database.transaction().execute(async (transaction) => {
    await markOpen(transaction, member, await lockDeadline(transaction, member.communityId, id));
    return getDeadline(transaction, member.communityId, id);
  });
}

/** Lists the deadlines that are titled `BUDGET_DEADLINE_TITLE` and due nearer to `startDate` than to another year's. */
async function listBudgetDeadlines(
  transaction: Transaction,
  communityId: string,
  startDate: CalendarDate,
): Promise<Selectable<Deadlines>[]> {
  const deadlines = await transaction
    .selectFrom('deadlines')
    .selectAll()
    .where('communityId', '=', communityId)
    .where('dueOn', '>=', addCalendarMonths(startDate, -MONTHS_PER_YEAR / 2))
    .where('dueOn', '<', addCalendarMonths(startDate, MONTHS_PER_YEAR / 2))
    .execute();
  return deadlines.filter(({ title }) => isSameText(title, BUDGET_DEADLINE_TITLE));
}

/** For the adoption of the budget that starts on `startDate`. The caller holds the community lock. */
export async function completeBudgetDeadline(
  transaction: Transaction,
  actor: Actor,
  startDate: CalendarDate,
): Promise<void> {
  for (const deadline of await listBudgetDeadlines(transaction, actor.communityId, startDate)) {
    await markCompleted(transaction, actor, deadline);
  }
}

/** Reverses `completeBudgetDeadline`. */
export async function reopenBudgetDeadline(
  transaction: Transaction,
  actor: Actor,
  startDate: CalendarDate,
): Promise<void> {
  for (const deadline of await listBudgetDeadlines(transaction, actor.communityId, startDate)) {
    await markOpen(transaction, actor, deadline);
  }
}
