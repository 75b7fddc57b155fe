import { addSecondsToInstant, getCalendarDate } from '@hoa/contract';
import { sql } from 'kysely';
import type { Actor } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { FailureCause } from '../../../interfaces/payment-processor';
import type { JobQueue } from '../../../jobs/job-queue';
import { listOpenCharges, restartGracePeriod } from '../ledger';
import type { Attempt } from './attempts';
import { enqueuePaymentMessage } from './notifications';

/** The processor's own message is addressed to the association, and would read as the payer's fault. */
export const PROCESSOR_FAILURE_MESSAGE = "The association couldn't accept this payment.";

const NOTIFICATION_INTERVAL_SECONDS = 7 * 24 * 60 * 60;

export interface Failure {
  cause: FailureCause;
  message: string;
}

/** Notifies the board of the first failure in a series only: one fault fails every debit, and each is retried daily. */
export async function enqueueProcessorFailureNotification(
  transaction: Transaction,
  jobQueue: JobQueue,
  { communityId, now }: Actor,
  debit: Pick<Attempt, 'id' | 'ownershipId' | 'unitId' | 'unitLabel' | 'amountCents'>,
): Promise<void> {
  const earlierFailure = await transaction
    .selectFrom('paymentAttempts')
    .select('id')
    .where('communityId', '=', communityId)
    .where('failureCause', '=', sql.lit('processor'))
    .where('autopayPeriodStart', 'is not', null)
    .where('createdAt', '>', addSecondsToInstant(now, -NOTIFICATION_INTERVAL_SECONDS))
    .where('id', '!=', debit.id)
    .limit(1)
    .executeTakeFirst();
  if (earlierFailure === undefined) {
    await enqueuePaymentMessage(
      transaction,
      jobQueue,
      { ...debit, communityId },
      {
        title: 'Stripe refused autopay',
        tone: 'danger',
        boardText:
          "The cause is at Stripe or in the association's Stripe account, such as its weekly limit on bank payments, so other homes may be affected. Autopay tries again each day, and adds no late fee meanwhile. Your Stripe dashboard has the reason.",
      },
    );
  }
}

function getOwnerAdvice(isAutopay: boolean, cause: FailureCause): string {
  if (!isAutopay) {
    return cause === 'processor'
      ? 'Your bank account is fine. Nothing was paid, so please try again later, or pay by card or check.'
      : 'Nothing was paid, so please try again online or pay by check.';
  }
  const advice = "Autopay won't try these dues again, so please pay them online or by check.";
  return cause === 'unusable_method' ? advice : `${advice} It stays on for your next dues.`;
}

/** Gives a new grace period to the dues that were still on time when the payer started `attempt`. */
async function restartGracePeriods(transaction: Transaction, actor: Actor, attempt: Attempt): Promise<void> {
  const startedOn = getCalendarDate(attempt.createdAt, attempt.timeZone);
  for (const { id, type, overdueOn } of await listOpenCharges(transaction, [attempt.ownershipId])) {
    if (type === 'dues' && overdueOn !== null && startedOn < overdueOn) {
      await restartGracePeriod(transaction, actor, { chargeId: id, startDate: actor.today });
    }
  }
}

/** Tells those who must act on the failed `attempt`. A fault of the processor causes no late fee. */
export async function handleFailure(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  attempt: Attempt & Failure,
): Promise<void> {
  const isAutopay = attempt.autopayPeriodStart !== null;
  if (isAutopay && attempt.cause === 'processor') {
    return enqueueProcessorFailureNotification(transaction, jobQueue, actor, attempt);
  }
  if (attempt.cause === 'processor') {
    await restartGracePeriods(transaction, actor, attempt);
  }
  return enqueuePaymentMessage(transaction, jobQueue, attempt, {
    title: isAutopay ? 'Autopay failed' : 'Payment failed',
    tone: 'danger',
    ownerText: `${attempt.message} ${getOwnerAdvice(isAutopay, attempt.cause)}`,
    boardText: `This payment didn't go through, so its charges are still open. The owner has been told: “${attempt.message}”`,
  });
}
