import type { CalendarDate } from '@hoa/contract';
import { isEqual, memoize, pick } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import type { Actor, Context } from '../../../context';
import type { Database } from '../../../db/connection';
import { ProcessorRejectionError } from '../../../interfaces/payment-processor';
import { runForCommunities } from '../../../jobs/run-for-communities';
import { hasOutstandingAmount } from '../ledger';
import {
  debitSavedMethod,
  getPaymentProcessor,
  recordRejectedDebit,
  recoverMissingPayments,
  type NewDebit,
} from '../payments';
import { isPostedDebit, planDebits } from './debit-plan';
import { findEnrollment, selectEnrollments, type Enrollment } from './debit-states';
import { endOrphanedEnrollments } from './enrollments';
import { handleExceptions } from './exceptions';
import { syncPayerEmails } from './payer-emails';
import { detachEndedMethods, endEnrollmentsWithFailedMethod, endUnusableEnrollment } from './saved-methods';

/** `id` is the community's, as `runForCommunities` requires. */
function listEnrollmentsWithOpenDues(
  database: Database,
): Promise<(Enrollment & { id: string; timeZone: string })[]> {
  const hasOpenDues = sql<SqlBool>`exists (
    select from ledger_entries
    where ownership_id = ownerships.id and ${hasOutstandingAmount} and type = 'dues' and due_date > enrolled_on
  )`;
  return selectEnrollments(database)
    .select(['communities.id', 'timeZone'])
    .where('communities.archivedAt', 'is', null)
    .where(hasOpenDues)
    .execute();
}

/** An ownership has one payment under way at a time, so a debit waits for one that is processing. */
function getDueDebit(enrollment: Enrollment | undefined, today: CalendarDate): NewDebit | null {
  if (enrollment === undefined || enrollment.processingPayment !== null) {
    return null;
  }
  const [debit] = planDebits(enrollment, today).debits;
  if (debit === undefined || !isPostedDebit(debit) || debit.date > today) {
    return null;
  }
  return {
    ...pick(enrollment, ['ownershipId', 'unitId', 'unitLabel', 'paymentMethod']),
    ...pick(enrollment, ['accountRef', 'setupRef', 'customerRef', 'methodRef']),
    chargeId: debit.chargeId,
    amountCents: debit.amountCents,
    autopayPeriodStart: debit.periodStart,
  };
}

async function executeDebit(
  context: Context,
  actor: Actor,
  debit: NewDebit,
  recoverPayments: (accountRef: string) => Promise<void>,
): Promise<void> {
  const isStillDue = async (database: Database): Promise<boolean> =>
    isEqual(getDueDebit(await findEnrollment(database, debit.ownershipId), actor.today), debit);
  try {
    // After a restore, the dues may have been paid, or the method detached, without the database knowing.
    await recoverPayments(debit.accountRef);
    if (!(await getPaymentProcessor(context).isSavedMethodUsable(debit))) {
      await endUnusableEnrollment(context, debit.setupRef);
    } else if (await isStillDue(context.database)) {
      await debitSavedMethod(context, actor, debit, isStillDue);
    }
  } catch (error) {
    if (!(error instanceof ProcessorRejectionError)) {
      throw error;
    }
    context.logger.warn({ err: error, communityId: actor.communityId }, 'Processor rejected an autopay call');
    await recordRejectedDebit(context, actor, debit);
  }
}

/** Takes each debit that `planDebits` dates today, and ends the enrollments that can take no more. */
export async function runAutopayJob(context: Context): Promise<void> {
  if (context.paymentProcessor === null) {
    return;
  }
  await endOrphanedEnrollments(context.database);
  await syncPayerEmails(context);
  const recoverPaymentsOnce = memoize((accountRef: string) => recoverMissingPayments(context, accountRef));
  await runForCommunities(
    context,
    await listEnrollmentsWithOpenDues(context.database),
    async (actor, enrollment) => {
      // This comes before any call to the processor, so that its outage causes no late fee.
      await handleExceptions(context, actor, enrollment);
      const debit = getDueDebit(enrollment, actor.today);
      if (debit !== null) {
        await executeDebit(context, actor, debit, recoverPaymentsOnce);
      }
    },
  );
  await endEnrollmentsWithFailedMethod(context);
  await detachEndedMethods(context);
}
