import { randomUUID } from 'node:crypto';
import {
  formatCents,
  getRefundableCents,
  REFUND_PENDING_CODE,
  type EndpointRequest,
  type endpoints,
  type LedgerEntry,
} from '@hoa/contract';
import type { Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isRepeatedCreate } from '../../../db/idempotency';
import { ConflictError } from '../../../errors';
import { ProcessorRejectionError } from '../../../interfaces/payment-processor';
import { assertPreviewCurrent } from '../../../previews';
import { lockOwnerships } from '../../people/communities';
import { getLedgerEntry } from '../ledger';
import { getAttempt, type Attempt } from './attempts';
import { getProcessorRef } from './entry-refs';
import { enqueueRefundRejectionNotification, REFUND_REJECTED_MESSAGE } from './notifications';
import { previewReversal } from './offline-reversals';
import { getPaymentProcessor } from './processor-accounts';
import { findPendingRefundRequest } from './refund-requests';
import { reconcileReversals } from './reversals';

type RefundInput = EndpointRequest<typeof endpoints.refundPayment>;

function createPendingError(): ConflictError {
  return new ConflictError(
    REFUND_PENDING_CODE,
    "A refund of this payment is waiting for Stripe. We'll keep trying, so don't repay it another way.",
  );
}

async function assertRefundable(
  transaction: Transaction,
  payment: LedgerEntry,
  { amountCents, voidChargeIds }: RefundInput,
): Promise<void> {
  const refundableCents = getRefundableCents(payment);
  if (refundableCents === 0) {
    throw new ConflictError('already_reversed', 'This payment was already refunded or returned.');
  }
  if (amountCents > refundableCents) {
    const message = `The most you can refund is ${formatCents(refundableCents)}.`;
    throw new ConflictError('refund_exceeds_payment', message, 'amountCents');
  }
  if (payment.paymentMethod === 'bank' && amountCents < refundableCents) {
    throw new ConflictError(
      'partial_bank_refund',
      'A bank payment can only be refunded in full.',
      'amountCents',
    );
  }
  const allocations = await transaction
    .selectFrom('allocations')
    .select('chargeId')
    .where('sourceEntryId', '=', payment.id)
    .execute();
  const paidChargeIds = allocations.map((allocation) => allocation.chargeId);
  if (!voidChargeIds.every((chargeId) => paidChargeIds.includes(chargeId))) {
    throw new ConflictError('charges_changed', 'You can only void charges that this payment paid.');
  }
}

/** Notifies the board, because the rejection can reach the job long after the board was told to wait. */
function discardRefundRequest({ database, jobQueue }: Context, attempt: Attempt, id: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const request = await transaction
      .deleteFrom('refundRequests')
      .where('id', '=', id)
      .returning('amountCents')
      .executeTakeFirst();
    if (request !== undefined) {
      await enqueueRefundRejectionNotification(transaction, jobQueue, attempt, request.amountCents);
    }
  });
}

/**
 * Records the reversals of `attempt`, then sends its refund request if that is still pending. The order matters:
 * a crashed run may have sent the request with an idempotency key that has since expired.
 */
export async function reconcileRefunds(context: Context, attempt: Attempt): Promise<void> {
  const { database, logger } = context;
  const paymentProcessor = getPaymentProcessor(context);
  await reconcileReversals(context, attempt);
  const request = await findPendingRefundRequest(database, attempt.paymentRef);
  if (request === undefined) {
    return;
  }
  try {
    await paymentProcessor.createRefund(attempt, request);
  } catch (error) {
    if (!(error instanceof ProcessorRejectionError)) {
      throw error;
    }
    logger.warn({ err: error, paymentRef: attempt.paymentRef }, 'Processor rejected a refund');
    await discardRefundRequest(context, attempt, request.id);
    throw new ConflictError('refund_rejected', REFUND_REJECTED_MESSAGE);
  }
  await reconcileReversals(context, attempt);
}

/** Commits the request before calling the processor, so that the reconciliation job finishes it after a crash. */
export async function refundPayment(
  context: Context,
  member: Member,
  entryId: string,
  { previewHash, ...input }: RefundInput,
): Promise<LedgerEntry> {
  const { database, jobQueue } = context;
  const { communityId, userId } = member;
  const entry = await getLedgerEntry(database, communityId, entryId);
  if (entry.kind !== 'payment' || entry.paymentRef === null) {
    throw new ConflictError('not_refundable', 'Only an online payment can be refunded.');
  }
  if (context.paymentProcessor === null) {
    throw new ConflictError('not_refundable', "Online payments are off, so this one can't be refunded here.");
  }
  const paymentRef = getProcessorRef(entry.paymentRef);
  const attempt = await getAttempt(database, communityId, paymentRef);
  await database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'refundRequests', input.id)) {
      return;
    }
    await lockOwnerships(transaction, [entry.ownershipId]);
    if (await findPendingRefundRequest(transaction, paymentRef)) {
      throw createPendingError();
    }
    await assertRefundable(transaction, await getLedgerEntry(transaction, communityId, entryId), input);
    const refund = { ...input, type: 'refund' as const, paymentId: entryId, bankFeeCents: 0 };
    assertPreviewCurrent(await previewReversal(transaction, jobQueue, member, refund), previewHash);
    await transaction
      .insertInto('refundRequests')
      .values({ ...input, id: input.id ?? randomUUID(), communityId, paymentRef, createdBy: userId })
      .execute();
  });
  try {
    await reconcileRefunds(context, attempt);
  } catch (error) {
    if (error instanceof ConflictError) {
      throw error;
    }
    context.logger.error({ err: error, paymentRef }, 'Refund left to the reconciliation job');
    throw createPendingError();
  }
  return getLedgerEntry(database, communityId, entryId);
}
