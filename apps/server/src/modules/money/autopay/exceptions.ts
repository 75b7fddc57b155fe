import { addCalendarDays, getLatestDate, type CalendarDate } from '@hoa/contract';
import { intersectionBy } from 'es-toolkit';
import type { NotNull } from 'kysely';
import type { Actor, Context } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { AutopayExceptionType } from '../../../db/schema';
import type { JobQueue } from '../../../jobs/job-queue';
import { lockOwnerships } from '../../people/communities';
import { enqueueNotification } from '../../platform/notifications';
import { restartGracePeriod } from '../ledger';
import { isPostedDebit, planDebits, type Excess, type PostedDebit } from './debit-plan';
import { findEnrollment, selectEnrollments, type Enrollment } from './debit-states';
import { buildDelayNotification, buildExcessNotification } from './notifications';

interface Exceptions {
  excesses: Excess[];
  /** The debits that come after their due date. */
  delayedDebits: PostedDebit[];
}

interface ExceptionScope {
  transaction: Transaction;
  jobQueue: JobQueue;
  actor: Actor;
  enrollment: Enrollment;
}

function listExceptions(enrollment: Enrollment, today: CalendarDate): Exceptions {
  const { debits, excesses } = planDebits(enrollment, today);
  return {
    excesses,
    delayedDebits: debits.filter(isPostedDebit).filter(({ date, dueDate }) => date > dueDate),
  };
}

/** Leaves out dues that a returned payment made overdue, since autopay did not cause that. */
async function restartGracePeriods(
  transaction: Transaction,
  actor: Actor,
  enrollment: Enrollment,
): Promise<void> {
  for (const { chargeId, date } of listExceptions(enrollment, actor.today).delayedDebits) {
    if (!enrollment.charges.some(({ id, isOverdueAfterReturn }) => id === chargeId && isOverdueAfterReturn)) {
      await restartGracePeriod(transaction, actor, { chargeId, startDate: date });
    }
  }
}

/** Returns those of `exceptions` that the payer has not been told of, and marks them as told. */
async function recordNewExceptions<Exception extends { chargeId: string }>(
  { transaction, actor: { communityId } }: ExceptionScope,
  type: AutopayExceptionType,
  exceptions: Exception[],
): Promise<Exception[]> {
  if (exceptions.length === 0) {
    return [];
  }
  const insertedRows = await transaction
    .insertInto('autopayExceptions')
    .values(exceptions.map(({ chargeId }) => ({ communityId, chargeId, type })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('chargeId')
    .execute();
  return intersectionBy(exceptions, insertedRows, ({ chargeId }) => chargeId);
}

async function handleExcesses(scope: ExceptionScope, excesses: Excess[]): Promise<void> {
  const { transaction, jobQueue, actor, enrollment } = scope;
  for (const excess of await recordNewExceptions(scope, 'excess', excesses)) {
    await restartGracePeriod(transaction, actor, { chargeId: excess.chargeId, startDate: actor.today });
    const { lateFeeDate } = await transaction
      .selectFrom('ledgerEntries')
      .select('lateFeeDate')
      .where('id', '=', excess.chargeId)
      .$narrowType<{ lateFeeDate: NotNull }>()
      .executeTakeFirstOrThrow();
    const notification = buildExcessNotification(enrollment, excess, addCalendarDays(lateFeeDate, -1));
    await enqueueNotification(transaction, jobQueue, notification);
  }
}

async function handleDelays(scope: ExceptionScope, debits: PostedDebit[]): Promise<void> {
  const { transaction, jobQueue, actor, enrollment } = scope;
  await restartGracePeriods(transaction, actor, enrollment);
  const unexpectedDebits = debits.filter(
    ({ date, announcedDate }) => date > getLatestDate(announcedDate, actor.today),
  );
  const newDelays = await recordNewExceptions(scope, 'delay', unexpectedDebits);
  if (newDelays.length > 0) {
    await enqueueNotification(transaction, jobQueue, buildDelayNotification(enrollment, newDelays));
  }
}

/** For dues that the board has backdated or reopened: those that autopay will now take earn no fee meanwhile. */
export async function restartGraceOfDelayedDebits(
  transaction: Transaction,
  actor: Actor,
  ownershipIds: string[],
): Promise<void> {
  const enrollments = await selectEnrollments(transaction)
    .where(isAnyOf('ownerships.id', ownershipIds))
    .execute();
  for (const enrollment of enrollments) {
    await restartGracePeriods(transaction, actor, enrollment);
  }
}

/** Tells the payer of dues that autopay takes late or only in part, and restarts their grace period. */
export async function handleExceptions(
  { database, jobQueue }: Context,
  actor: Actor,
  listedEnrollment: Enrollment,
): Promise<void> {
  const { ownershipId } = listedEnrollment;
  const listedExceptions = listExceptions(listedEnrollment, actor.today);
  if (listedExceptions.excesses.length === 0 && listedExceptions.delayedDebits.length === 0) {
    return;
  }
  await database.transaction().execute(async (transaction) => {
    await lockOwnerships(transaction, [ownershipId]);
    const enrollment = await findEnrollment(transaction, ownershipId);
    if (enrollment !== undefined) {
      const { excesses, delayedDebits } = listExceptions(enrollment, actor.today);
      const scope = { transaction, jobQueue, actor, enrollment };
      await handleDelays(scope, delayedDebits);
      await handleExcesses(scope, excesses);
    }
  });
}
