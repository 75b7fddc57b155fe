import { formatCents, formatUnitName, sumCents, type LedgerEntry } from '@hoa/contract';
import type { Actor, Context } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { ProcessorReversal } from '../../../interfaces/payment-processor';
import type { JobQueue } from '../../../jobs/job-queue';
import { lockOwnerships } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import {
  applyLateFees,
  auditReversal,
  LEDGER_ENTRY_COLUMNS,
  reinstatePayment,
  reversePayment,
  toLedgerEntry,
} from '../ledger';
import { createProcessorActor, getAttempt, type Attempt } from './attempts';
import { deriveEntryRef } from './entry-refs';
import { enqueueReinstatementNotifications, enqueueReversalNotifications } from './notifications';
import { getPaymentProcessor } from './processor-accounts';
import { completeRefundRequest } from './refund-requests';

const DEFAULT_REASONS = { refund: 'Refunded in Stripe', return: 'Taken back by the bank' };
const REINSTATEMENT_REASONS = { refund: 'Refund failed', return: 'Dispute closed' };

interface ReversalScope {
  transaction: Transaction;
  jobQueue: JobQueue;
  actor: Actor;
  attempt: Attempt;
  /** The references of the entries that can hold this payment's money: the original, and each reinstatement. */
  paymentRefs: string[];
}

/** Newest first, so that the repeat of a failed refund reverses the entry that reinstated its money. */
async function listEntriesByRef(transaction: Transaction, entryRefs: string[]): Promise<LedgerEntry[]> {
  const rows = await transaction
    .selectFrom('ledgerEntries')
    .select(LEDGER_ENTRY_COLUMNS)
    .where(isAnyOf('paymentRef', entryRefs))
    .orderBy('sequenceNumber', 'desc')
    .execute();
  return rows.map(toLedgerEntry);
}

async function isRecorded(transaction: Transaction, entryRef: string): Promise<boolean> {
  return (await listEntriesByRef(transaction, [entryRef])).length > 0;
}

/** Returns the amount reversed, which is less than a dispute's when part of the payment was already refunded. */
async function postReversalEntries(
  { transaction, actor, paymentRefs }: ReversalScope,
  { reversalRef, type, amountCents: totalCents }: ProcessorReversal,
  decision: { reason: string; isStillOwed: boolean },
): Promise<number> {
  let postedCents = 0;
  for (const payment of await listEntriesByRef(transaction, paymentRefs)) {
    const amountCents = Math.min(totalCents - postedCents, payment.amountCents - payment.reversedCents);
    if (amountCents > 0) {
      const paymentRef = postedCents === 0 ? reversalRef : deriveEntryRef(reversalRef, payment.id);
      await reversePayment(transaction, actor, {
        ...decision,
        paymentId: payment.id,
        type,
        amountCents,
        paymentRef,
      });
      postedCents += amountCents;
    }
  }
  return postedCents;
}

async function recordReversal(scope: ReversalScope, reversal: ProcessorReversal): Promise<void> {
  const { transaction, jobQueue, attempt } = scope;
  if (await isRecorded(transaction, reversal.reversalRef)) {
    return;
  }
  const request = await completeRefundRequest(transaction, scope.actor, attempt, reversal.idempotencyKey);
  const actor = { ...scope.actor, userId: request?.createdBy ?? null };
  const decision = {
    reason: request?.reason ?? DEFAULT_REASONS[reversal.type],
    isStillOwed: request?.isStillOwed ?? true,
  };
  const amountCents = await postReversalEntries({ ...scope, actor }, reversal, decision);
  if (amountCents > 0) {
    await auditReversal(transaction, actor, {
      ...decision,
      type: reversal.type,
      unitLabel: attempt.unitLabel,
      amountCents,
      record: { type: 'ledger', id: attempt.ownershipId },
    });
    // A dispute that is already won must not post a fee that its reinstatement would remove at once.
    if (!reversal.isReinstated) {
      await applyLateFees(transaction, jobQueue, actor, { ownershipIds: [attempt.ownershipId] });
    }
    await enqueueReversalNotifications(transaction, jobQueue, attempt, {
      ...reversal,
      amountCents,
      authorId: actor.userId,
    });
  }
}

async function recordReinstatement(scope: ReversalScope, reversal: ProcessorReversal): Promise<void> {
  const { transaction, jobQueue, actor, attempt } = scope;
  const paymentRef = deriveEntryRef(attempt.paymentRef, reversal.reversalRef);
  const payments = await listEntriesByRef(transaction, scope.paymentRefs);
  const reversalEntries = await listEntriesByRef(transaction, [
    reversal.reversalRef,
    ...payments.map((payment) => deriveEntryRef(reversal.reversalRef, payment.id)),
  ]);
  const [reversalEntry] = reversalEntries;
  if (reversalEntry === undefined || payments.some((payment) => payment.paymentRef === paymentRef)) {
    return;
  }
  const amountCents = sumCents(reversalEntries.map((entry) => entry.amountCents));
  await reinstatePayment(transaction, actor, { reversalId: reversalEntry.id, amountCents, paymentRef });
  const description = `${formatCents(amountCents)} paid by ${formatUnitName(attempt.unitLabel)}`;
  await recordAuditEvent(
    transaction,
    actor,
    'money',
    `Restored ${description}: ${REINSTATEMENT_REASONS[reversal.type]}`,
    { type: 'ledger', id: attempt.ownershipId },
  );
  await applyLateFees(transaction, jobQueue, actor, { ownershipIds: [attempt.ownershipId] });
  await enqueueReinstatementNotifications(transaction, jobQueue, attempt, { ...reversal, amountCents });
}

/** Records each refund and dispute of a succeeded `attempt` that the ledger does not have yet. */
export async function reconcileReversals(context: Context, attempt: Attempt): Promise<void> {
  const { database, jobQueue, clock } = context;
  const paymentProcessor = getPaymentProcessor(context);
  const reversals = await paymentProcessor.listReversals(attempt);
  if (reversals.length === 0) {
    return;
  }
  const actor = createProcessorActor(attempt, clock.getNow());
  const paymentRefs = [
    attempt.paymentRef,
    ...reversals.map(({ reversalRef }) => deriveEntryRef(attempt.paymentRef, reversalRef)),
  ];
  await database.transaction().execute(async (transaction) => {
    await lockOwnerships(transaction, [attempt.ownershipId]);
    // The board may have moved the payment to another ledger since `attempt` was read.
    const currentAttempt = await getAttempt(transaction, attempt.communityId, attempt.paymentRef);
    await lockOwnerships(transaction, [currentAttempt.ownershipId]);
    const scope = { transaction, jobQueue, actor, attempt: currentAttempt, paymentRefs };
    for (const reversal of reversals) {
      await recordReversal(scope, reversal);
      if (reversal.isReinstated) {
        await recordReinstatement(scope, reversal);
      }
    }
  });
}
