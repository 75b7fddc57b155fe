import { addSecondsToInstant } from '@hoa/contract';
import { compact, pick, unionBy } from 'es-toolkit';
import type { Context } from '../../../context';
import type { Database } from '../../../db/connection';
import type { PaymentKey, PaymentProcessor, WebhookEvent } from '../../../interfaces/payment-processor';
import { selectAttempts, UNCONFIRMED_LIFETIME_SECONDS, type Attempt } from './attempts';
import { getNextReconcileTime } from './outcomes';
import { findProcessorAccount, getPaymentProcessor } from './processor-accounts';
import { cancelAttempt, reconcilePayment } from './reconciliation';
import { recoverMissingPayments } from './recovery';
import { reconcileRefunds } from './refunds';
import { reconcileReversals } from './reversals';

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

/** A payment that a hosted page has just created is stored under the page's reference. */
async function findAttemptOfPayment(context: Context, key: PaymentKey): Promise<Attempt | undefined> {
  const attempts = selectAttempts(context.database).where('accountRef', '=', key.accountRef);
  const attempt = await attempts.where('paymentRef', '=', key.paymentRef).executeTakeFirst();
  if (attempt !== undefined || !(await findProcessorAccount(context.database, pick(key, ['accountRef'])))) {
    return attempt;
  }
  const hostedRef = await getPaymentProcessor(context).findHostedRef(key);
  return hostedRef === null ? undefined : attempts.where('hostedRef', '=', hostedRef).executeTakeFirst();
}

/** Records the current state of the payment that a webhook names. One that this app did not start is ignored. */
export async function reconcilePaymentEvent(
  context: Context,
  event: Extract<WebhookEvent, PaymentKey>,
): Promise<void> {
  const storedAttempt = await findAttemptOfPayment(context, event);
  // The event of a refund can arrive before the event of its payment.
  const attempt = storedAttempt && (await reconcilePayment(context, storedAttempt));
  if (event.type === 'reversal' && attempt?.status === 'succeeded') {
    await reconcileReversals(context, attempt);
  }
}

async function listAccountRefs(database: Database, paymentProcessor: PaymentProcessor): Promise<string[]> {
  const rows = await database.selectFrom('paymentAccounts').select('accountRef').execute();
  return compact([paymentProcessor.defaultAccountRef, ...rows.map((row) => row.accountRef)]);
}

/** Records what neither the app nor a webhook reported. It includes archived communities, whose money still moves. */
export async function runPaymentReconciliationJob(context: Context): Promise<void> {
  if (context.paymentProcessor === null) {
    return;
  }
  for (const attempt of await listDueAttempts(context)) {
    try {
      await reconcileAttempt(context, attempt);
    } catch (error) {
      context.logger.error({ err: error, paymentRef: attempt.paymentRef }, 'Payment reconciliation failed');
    }
  }
  for (const accountRef of await listAccountRefs(context.database, context.paymentProcessor)) {
    try {
      await recoverMissingPayments(context, accountRef);
    } catch (error) {
      context.logger.error({ err: error, accountRef }, 'Payment recovery failed');
    }
  }
}
