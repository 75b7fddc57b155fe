import { addSecondsToInstant } from '@hoa/contract';
import { unionBy } from 'es-toolkit';
import type { Context } from '../../context';
import { selectAttempts, type Attempt } from './attempts';
import { getNextReconcileTime } from './outcomes';
import { cancelAttempt, reconcilePayment } from './reconciliation';
import { reconcileRefunds } from './refunds';

const UNCONFIRMED_LIFETIME_SECONDS = 6 * 60 * 60;

async function listDueAttempts({ database, clock }: Context): Promise<Attempt[]> {
  const scheduledAttempts = await selectAttempts(database)
    .where('reconcileAt', '<=', clock.getNow())
    .orderBy('reconcileAt')
    .execute();
  const pendingRefunds = database
    .selectFrom('refundRequests')
    .select('paymentRef')
    .where('recordedAt', 'is', null);
  const refundedAttempts = await selectAttempts(database).where('paymentRef', 'in', pendingRefunds).execute();
  return unionBy(scheduledAttempts, refundedAttempts, (attempt) => attempt.id);
}

async function reconcileAttempt(context: Context, dueAttempt: Attempt): Promise<void> {
  const now = context.clock.getNow();
  const attempt = await reconcilePayment(context, dueAttempt);
  if (attempt.status === 'unconfirmed') {
    if (addSecondsToInstant(attempt.createdAt, UNCONFIRMED_LIFETIME_SECONDS) <= now) {
      await cancelAttempt(context, attempt);
    }
    return;
  }
  if (attempt.status === 'succeeded') {
    await reconcileRefunds(context, attempt);
  }
  await context.database
    .updateTable('paymentAttempts')
    .set({ reconcileAt: getNextReconcileTime(attempt, now) })
    .where('id', '=', attempt.id)
    .where('status', '=', attempt.status)
    .execute();
}

/** Records what neither the app nor a webhook reported. It includes archived communities, whose money still moves. */
export async function runPaymentReconciliationJob(context: Context): Promise<void> {
  for (const attempt of await listDueAttempts(context)) {
    try {
      await reconcileAttempt(context, attempt);
    } catch (error) {
      context.logger.error({ err: error, paymentRef: attempt.paymentRef }, 'Payment reconciliation failed');
    }
  }
}
