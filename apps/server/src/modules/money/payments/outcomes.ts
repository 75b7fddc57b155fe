import {
  addSecondsToInstant,
  formatCents,
  formatUnitName,
  getCalendarDate,
  type Instant,
} from '@hoa/contract';
import type { Actor, Context } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { MethodDescription } from '../../../interfaces/payment-processor';
import type { JobQueue } from '../../../jobs/job-queue';
import { lockOwnerships } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { postBilledDuesPaidBy } from '../billed-dues';
import { applyLateFees, markChargesProcessing, postPayment, unmarkProcessingCharges } from '../ledger';
import { createProcessorActor, findActiveAttempt, selectAttempts, type Attempt } from './attempts';
import { handleFailure, type Failure } from './failures';
import { issueReceipt } from './receipts';

const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 24 * SECONDS_PER_HOUR;
const REVERSAL_POLL_INTERVAL_SECONDS = 7 * SECONDS_PER_DAY;
/** A bank can return a debit for 60 days after it settles. */
const REVERSAL_POLL_DURATION_SECONDS = 70 * SECONDS_PER_DAY;

type Outcome =
  | { status: 'processing' | 'canceled' }
  | ({ status: 'failed' } & Failure)
  | ({ status: 'succeeded' } & MethodDescription);

export function getNextReconcileTime(
  { status, createdAt }: Pick<Attempt, 'status' | 'createdAt'>,
  now: Instant,
): Instant | null {
  switch (status) {
    case 'unconfirmed':
      return now;
    case 'processing':
      return addSecondsToInstant(now, SECONDS_PER_HOUR);
    case 'succeeded':
      return now < addSecondsToInstant(createdAt, REVERSAL_POLL_DURATION_SECONDS)
        ? addSecondsToInstant(now, REVERSAL_POLL_INTERVAL_SECONDS)
        : null;
    case 'canceled':
    case 'failed':
      return null;
  }
}

function getPaymentMemo({ autopayPeriodStart, hostedRef }: Attempt): string {
  if (autopayPeriodStart !== null) {
    return 'Autopay';
  }
  return hostedRef === null ? '' : 'By pay link';
}

/** Dates the payment by its start, so that a delayed outcome never costs the payer a late fee. */
async function postOnlinePayment(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  payment: Attempt & MethodDescription,
): Promise<void> {
  const { unitId, ownershipId, amountCents, paymentRef, paymentMethod, paymentDetail } = payment;
  const receivedOn = getCalendarDate(payment.createdAt, payment.timeZone);
  const entryId = await postPayment(transaction, actor, {
    unitId,
    ownershipId,
    amountCents,
    paymentRef,
    paymentMethod,
    paymentDetail,
    memo: getPaymentMemo(payment),
    receivedOn,
    selectedChargeIds: payment.chargeIds,
  });
  const unitName = formatUnitName(payment.unitLabel);
  const channel = payment.hostedRef === null ? 'online' : 'by pay link';
  const summary = `Received ${formatCents(amountCents)} ${channel} from ${unitName}`;
  await recordAuditEvent(transaction, actor, 'money', summary, { type: 'ledger_entry', id: entryId });
  await applyLateFees(transaction, jobQueue, actor, {
    ownershipIds: [ownershipId],
    payment: { id: entryId, receivedOn },
  });
  await issueReceipt(transaction, jobQueue, actor, entryId);
}

/** Captured money is recorded from any status. Every other outcome applies only to an active attempt. */
async function advanceStatus(
  transaction: Transaction,
  attempt: Attempt,
  outcome: Outcome,
  now: Instant,
): Promise<boolean> {
  const { status } = outcome;
  const row = await transaction
    .updateTable('paymentAttempts')
    .set({
      status,
      failureCause: status === 'failed' ? outcome.cause : null,
      failureMessage: status === 'failed' ? outcome.message : null,
      reconcileAt: getNextReconcileTime({ ...attempt, status }, now),
    })
    .where('id', '=', attempt.id)
    .where('status', '!=', status)
    .$if(status !== 'succeeded', (query) => query.where('status', 'in', ['unconfirmed', 'processing']))
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

async function updateProcessingCharges(
  transaction: Transaction,
  actor: Actor,
  ownershipId: string,
): Promise<void> {
  const attempt = await findActiveAttempt(transaction, ownershipId);
  if (attempt?.status === 'processing') {
    await markChargesProcessing(transaction, actor, { ...attempt, selectedChargeIds: attempt.chargeIds });
  } else {
    await unmarkProcessingCharges(transaction, ownershipId);
  }
}

/** Stores `outcome` with its ledger entry and notifications. A repeated or outdated outcome changes nothing. */
export function recordOutcome(context: Context, attempt: Attempt, outcome: Outcome): Promise<Attempt> {
  const { database, jobQueue, clock } = context;
  const actor = createProcessorActor(attempt, clock.getNow());
  return database.transaction().execute(async (transaction) => {
    await lockOwnerships(transaction, [attempt.ownershipId]);
    const isAdvanced = await advanceStatus(transaction, attempt, outcome, actor.now);
    if (isAdvanced && (outcome.status === 'processing' || outcome.status === 'succeeded')) {
      await postBilledDuesPaidBy(transaction, actor, attempt);
    }
    if (isAdvanced) {
      await updateProcessingCharges(transaction, actor, attempt.ownershipId);
    }
    if (isAdvanced && outcome.status === 'succeeded') {
      await postOnlinePayment(transaction, jobQueue, actor, { ...attempt, ...outcome });
    }
    if (isAdvanced && outcome.status === 'failed') {
      await handleFailure(transaction, jobQueue, actor, { ...attempt, ...outcome });
    }
    return selectAttempts(transaction).where('paymentAttempts.id', '=', attempt.id).executeTakeFirstOrThrow();
  });
}
